from fastapi import APIRouter
from sqlmodel import select

from app.api.dependencies import Context, Database
from app.core.errors import ApiError, ErrorCode
from app.schemas.common import ACKNOWLEDGEMENT, Acknowledgement

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(database: Database, context: Context) -> Acknowledgement:
    """Succeed if this worker can query the database and receives change notifications."""
    if not await context.socket_registry.wait_until_delivering():
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The LISTEN connection is down")
    await database.exec(select(1))
    return ACKNOWLEDGEMENT
