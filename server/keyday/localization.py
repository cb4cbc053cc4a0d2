import json
from functools import cache
from pathlib import Path
from typing import Any

from keyday.schemas.base import Language

LOCALE_DIRECTORY = Path(__file__).parent / "locales"
TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


@cache
def load_messages(language: str) -> dict[str, Any]:
    messages: dict[str, Any] = json.loads((LOCALE_DIRECTORY / f"{language}.json").read_bytes())
    return messages


def negotiate_language(accept_language: str) -> Language:
    """Returns the first supported language; browsers list them in order of preference."""
    for language_range in accept_language.lower().split(","):
        match language_range.split(";")[0].split("-")[0].strip():
            case "en":
                return "en"
            case "ru":
                return "ru"
    return "en"
