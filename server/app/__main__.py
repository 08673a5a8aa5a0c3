"""The production entry: `python -m app`."""

import sys

import uvicorn
from pydantic import ValidationError

from app.core.settings import Settings
from app.core.uvicorn_options import UVICORN_OPTIONS


def main() -> None:
    try:
        settings = Settings()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        sys.exit("\n".join(lines))
    uvicorn.run(
        "app.main:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        **UVICORN_OPTIONS,
    )


if __name__ == "__main__":
    main()
