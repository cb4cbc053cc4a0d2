"""Renders the page that a recipient without the app sees."""

from collections import Counter
from datetime import date, datetime
from textwrap import wrap
from typing import Any

from babel.dates import format_date, format_timedelta
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from keyday.clock import get_now
from keyday.errors import ErrorCode
from keyday.localization import TEMPLATE_DIRECTORY, load_messages
from keyday.models.shares import Snapshot
from keyday.schemas.base import Language

_environment = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_share_page(share_id: str, snapshot: Snapshot, language: Language) -> str:
    inspection_date = date.fromisoformat(snapshot["project"]["inspectionDate"])
    remaining_time = datetime.fromisoformat(snapshot["expiresAt"]) - get_now()
    return _render_template(
        "share.html",
        language,
        share_id=share_id,
        grouped_share_id=" ".join(wrap(share_id, 4)),
        snapshot=snapshot,
        inspection_date=format_date(inspection_date, "d MMMM y", locale=language),
        severity_counts=Counter(defect["severity"] for defect in snapshot["defects"]),
        # A relative time needs neither the recipient's time zone nor a script.
        expires_in=format_timedelta(
            remaining_time, threshold=1.5, granularity="minute", add_direction=True, locale=language
        ),
    )


def render_error_page(error_code: ErrorCode, language: Language) -> str:
    return _render_template("share_error.html", language, error_code=error_code)


def _render_template(template_name: str, language: Language, **context: Any) -> str:
    texts = load_messages(language)["share_page"]
    return _environment.get_template(template_name).render(
        language=language, texts=texts, **context
    )
