"""The page that an invitation link shows in a browser."""

from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from app.api.dependencies import RATE_LIMIT, Context, Database, PublicUrl
from app.core.constants import APP_URL_SCHEME, INVITATION_LIFETIME
from app.core.errors import ApiError
from app.services import invitations

# The URL contains the code, so the page is never cached, indexed or sent as a referrer.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

templates = Environment(loader=PackageLoader("app"), autoescape=True, undefined=StrictUndefined)
router = APIRouter(include_in_schema=False)


@router.get("/i/{code}", dependencies=[RATE_LIMIT])
async def show_invitation(
    code: str, database: Database, context: Context, public_url: PublicUrl
) -> HTMLResponse:
    code = invitations.normalize_code(code)
    try:
        preview = await invitations.preview_invitation(database, code)
    except ApiError:
        page = templates.get_template("expired.html.jinja").render(
            lifetime_days=INVITATION_LIFETIME.days
        )
        return HTMLResponse(page, HTTPStatus.NOT_FOUND, PAGE_HEADERS)
    page = templates.get_template("invitation.html.jinja").render(
        preview=preview,
        app_url=f"{APP_URL_SCHEME}://i/{code}",
        invitation_url=invitations.build_invitation_url(public_url, code),
        app_store_url=context.settings.app_store_url,
        play_store_url=context.settings.play_store_url,
    )
    return HTMLResponse(page, headers=PAGE_HEADERS)
