from fastapi import APIRouter, Depends

from app.api.cache_control import disable_caching
from app.api.error_responses import declare_errors
from app.api.routes import (
    account,
    app_links,
    changes,
    events,
    health,
    invitations,
    landing_page,
    sessions,
    sharing,
)
from app.core.errors import ErrorCode

router = APIRouter(
    dependencies=[Depends(disable_caching)],
    responses=declare_errors(
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.INTERNAL_ERROR,
        ErrorCode.SERVICE_UNAVAILABLE,
    ),
)
router.include_router(changes.router)
router.include_router(sharing.router)
router.include_router(events.router)
router.include_router(sessions.router)
router.include_router(account.router)
router.include_router(invitations.router)
router.include_router(landing_page.router)
router.include_router(app_links.router)
router.include_router(health.router)
