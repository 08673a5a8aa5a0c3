"""Application factories."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from app.api.body_limit import BodyLimitMiddleware
from app.api.context import AppContext, PublicUrlResolver
from app.api.error_responses import add_error_handlers
from app.api.rate_limiter import RateLimiter
from app.api.router import router
from app.api.socket_registry import SocketRegistry
from app.core.database import open_database
from app.core.settings import Settings
from app.services.events import subscribe_to_changes
from app.services.identity import APPLE_JWKS_URL, AppleIdentityVerifier, IdentityVerifier


def build_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the routes and middleware, which need neither settings nor a database."""
    app = FastAPI(
        title="Punnet",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
    )
    app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("app", "static")]))
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    add_error_handlers(app)
    return app


def create_app(
    settings: Settings, identity_verifier: IdentityVerifier, resolve_public_url: PublicUrlResolver
) -> FastAPI:
    @asynccontextmanager
    async def open_context(app: FastAPI) -> AsyncIterator[None]:
        socket_registry = SocketRegistry()
        async with (
            open_database(settings) as session_factory,
            subscribe_to_changes(settings.database_url, socket_registry),
        ):
            app.state.context = AppContext(
                settings=settings,
                identity_verifier=identity_verifier,
                resolve_public_url=resolve_public_url,
                session_factory=session_factory,
                socket_registry=socket_registry,
                rate_limiter=RateLimiter(settings.rate_limit_per_minute),
            )
            yield

    return build_api(open_context)


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(
        settings,
        AppleIdentityVerifier(APPLE_JWKS_URL),
        resolve_public_url=lambda _request: str(settings.public_url),
    )
