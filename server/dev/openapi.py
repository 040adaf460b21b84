"""Writes openapi.json from the routes."""

import json
from pathlib import Path

from apiflask import APIFlask

from dev.settings import create_dev_settings
from portolan.app import create_app
from portolan.partners.registry import create_partners

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi(app: APIFlask) -> str:
    return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    settings = create_dev_settings()
    OPENAPI_PATH.write_text(
        render_openapi(create_app(settings, create_partners(settings)))
    )
