"""`python -m keyday.openapi` writes openapi.json. It needs no settings and no services."""

import json
from pathlib import Path

from keyday.app import create_unconfigured_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_unconfigured_app().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document())
