"""Writes openapi.json: `python -m app.export_openapi`."""

import json
from pathlib import Path
from typing import Any

from pydantic.json_schema import models_json_schema

from app.main import build_api
from app.schemas.events import ClientMessage, ServerMessage

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def build_openapi() -> dict[str, Any]:
    document = build_api().openapi()
    # OpenAPI has no WebSocket operations, so the messages are declared as components.
    _, socket_schemas = models_json_schema(
        [(ClientMessage, "validation"), (ServerMessage, "validation")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"].update(socket_schemas["$defs"])
    return document


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi(), indent=2) + "\n")
