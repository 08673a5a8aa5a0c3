"""The files that let iOS and Android open invitation links in the app."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from app.api.dependencies import Context
from app.core.constants import ANDROID_PACKAGE, APPLE_BUNDLE_ID
from app.core.errors import ApiError, ErrorCode

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(context: Context) -> JSONResponse:
    team_id = context.settings.apple_team_id
    if team_id is None:
        raise ApiError(ErrorCode.ROUTE_NOT_FOUND, "APPLE_TEAM_ID is not set")
    details = {"appIDs": [f"{team_id}.{APPLE_BUNDLE_ID}"], "components": [{"/": "/i/*"}]}
    return JSONResponse({"applinks": {"details": [details]}})


@router.get("/assetlinks.json")
async def get_android_asset_links(context: Context) -> JSONResponse:
    fingerprints = context.settings.android_certificate_fingerprints
    if not fingerprints:
        raise ApiError(ErrorCode.ROUTE_NOT_FOUND, "ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": ANDROID_PACKAGE,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JSONResponse([statement])
