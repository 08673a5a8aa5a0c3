from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from app.api.dependencies import RATE_LIMIT, Context, Database, PublicUrl
from app.api.pages import render_page
from app.core.constants import APP_URL_SCHEME
from app.services import invitations

router = APIRouter(include_in_schema=False, dependencies=[RATE_LIMIT])


@router.get("/i/{code}")
@router.get("/i/{code}/")
async def show_invitation(
    code: str, database: Database, context: Context, public_url: PublicUrl
) -> HTMLResponse:
    """Joins nobody: messaging apps fetch this page for their link previews."""
    code = invitations.normalize_code(code)
    return render_page(
        "invitation",
        preview=await invitations.preview_invitation(database, code),
        app_url=f"{APP_URL_SCHEME}://i/{code}",
        invitation_url=invitations.build_invitation_url(public_url, code),
        app_store_url=context.settings.app_store_url,
        play_store_url=context.settings.play_store_url,
    )
