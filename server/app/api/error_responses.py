"""Turns every API failure into `{code, message}`, and declares those responses for OpenAPI."""

import logging
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, Response
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from app.api.cache_control import NO_STORE_HEADERS
from app.api.pages import PAGE_PATH_PREFIX, render_error_page
from app.core.errors import ApiError, ErrorCode
from app.schemas.common import ErrorResponse

MAX_REPORTED_FIELDS = 5

STATUS_BY_CODE = {
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.INVALID_IDENTITY_TOKEN: 401,
    ErrorCode.INVALID_REFRESH_TOKEN: 401,
    ErrorCode.OWNER_REQUIRED: 403,
    ErrorCode.ACCOUNT_REQUIRED: 403,
    ErrorCode.LIST_NOT_SHARED: 404,
    ErrorCode.INVITATION_NOT_FOUND: 404,
    ErrorCode.ROUTE_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ITEM_LIMIT_REACHED: 409,
    ErrorCode.STORE_LIMIT_REACHED: 409,
    ErrorCode.LIST_LIMIT_REACHED: 409,
    ErrorCode.PARTICIPANT_LIMIT_REACHED: 409,
    ErrorCode.STALE_CURSOR: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}
HEADERS_BY_STATUS = {401: {"WWW-Authenticate": "Bearer"}, 429: {"Retry-After": "60"}}
CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.ROUTE_NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route or router that can fail with `codes`."""
    return {
        status: {
            "model": ErrorResponse,
            "description": ", ".join(code for code in codes if STATUS_BY_CODE[code] == status),
        }
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }


def build_error_response(request: Request, code: ErrorCode, message: str) -> Response:
    status = STATUS_BY_CODE[code]
    if request.scope["path"].startswith(PAGE_PATH_PREFIX):
        return render_error_page(status)
    body = ErrorResponse(code=code, message=message)
    headers = NO_STORE_HEADERS | HEADERS_BY_STATUS.get(status, {})
    return JSONResponse(body.model_dump(), status, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(request, error.code, error.message)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_FIELDS]
        )
        return build_error_response(request, ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = build_error_response(request, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OSError)
    @app.exception_handler(database_errors.InterfaceError)
    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> Response:
        logger.error("The database is unavailable: %r", error)
        return build_error_response(
            request, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable"
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> Response:
        return build_error_response(request, ErrorCode.INTERNAL_ERROR, "Internal server error")
