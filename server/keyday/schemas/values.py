"""Field types of the synced records."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, JsonValue, StrictFloat, StrictInt, StringConstraints
from pydantic_core import PydanticCustomError, to_json

from keyday.clock import format_timestamp
from keyday.schemas.base import Schema, limit_text

MAX_OLDER_VALUES_BYTES = 64 * 1024
ZONED_TIMESTAMP_PATTERN = (
    r"^[0-9]{4}-[0-9]{2}-[0-9]{2}"
    r"T[0-9]{2}:[0-9]{2}(:[0-9]{2}(\.[0-9]{1,9})?)?"
    r"(Z|[+-][0-9]{2}(:?[0-9]{2})?)$"
)

Severity = Literal["minor", "major", "critical"]
Verdict = Literal["accepted", "accepted_with_defects", "rejected"]
RoomType = Literal[
    "kitchen", "living_room", "bedroom", "bathroom", "toilet", "hall", "balcony", "storage", "other"
]
ConflictRecordType = Literal[
    "projects",
    "rooms",
    "visits",
    "defects",
    "photos",
    "visitResults",
    "floorPlans",
    "meterReadings",
    "handoverItems",
    "signatures",
    "documentExports",
    "savedDefects",
    "companyProfiles",
]


def _normalize_timestamp(text: str) -> str:
    moment = datetime.fromisoformat(text)
    if len(text) == len("2000-01-01T00:00:00.000Z") and text.endswith("Z"):
        return text
    try:
        return format_timestamp(moment)
    except OverflowError as error:
        raise ValueError("The timestamp's year in UTC is outside 1..9999") from error


# Ids and timestamps stay strings: converting them to objects and back doubles a record's cost.
RecordTimestamp = Annotated[
    str,
    StringConstraints(pattern=ZONED_TIMESTAMP_PATTERN),
    AfterValidator(_normalize_timestamp),
    Field(json_schema_extra={"format": "date-time"}),
]
Id = Annotated[
    str,
    StringConstraints(
        pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$", to_lower=True
    ),
    Field(json_schema_extra={"format": "uuid"}),
]
Name = Annotated[str, limit_text(120)]
Note = Annotated[str, limit_text(1000)]
CategoryId = Annotated[str, limit_text(40, min_length=1)]
DefectText = Annotated[str, limit_text(300, min_length=1)]
DefectLabel = Annotated[str, StringConstraints(pattern=r"^D-[0-9]{1,7}\.[0-9]{1,7}$")]
ContentHash = Annotated[str, limit_text(64)]
# The two prefixes are the JPEG and PNG signatures in base64.
Logo = Annotated[
    str, StringConstraints(max_length=200_000, pattern=r"^(/9j/|iVBORw0KGg)[A-Za-z0-9+/]*={0,2}$")
]

Area = Annotated[StrictFloat, Field(gt=0, le=100_000)]
Measurement = Annotated[StrictFloat, Field(ge=-1e9, le=1e9)]
ImageDimension = Annotated[StrictInt, Field(ge=1, le=20_000)]
PartNumber = Annotated[StrictInt, Field(ge=1, le=1000)]

# A fraction of an image's width or height.
Coordinate = Annotated[StrictFloat, Field(ge=0, le=1)]
Point = Annotated[list[Coordinate], Field(min_length=2, max_length=2, fail_fast=True)]
Stroke = Annotated[list[Point], Field(min_length=1, max_length=300, fail_fast=True)]


class Translations(Schema):
    en: Annotated[str, limit_text(300)] = ""
    ru: Annotated[str, limit_text(300)] = ""


class Pin(Schema):
    x: Coordinate
    y: Coordinate


class MarkupShape(Schema):
    kind: Literal["arrow", "ellipse", "freehand"]
    color: Literal["red", "yellow", "blue", "white"]
    points: Annotated[list[Point], Field(min_length=2, max_length=300, fail_fast=True)]


def _check_older_values(values: dict[str, JsonValue]) -> dict[str, JsonValue]:
    encoded_values = to_json(values)
    if len(encoded_values) > MAX_OLDER_VALUES_BYTES:
        raise PydanticCustomError("too_long", "olderValues exceeds MAX_OLDER_VALUES_BYTES")
    # Escaped backslashes are removed first, so that only a real NUL matches.
    if rb"\u0000" in encoded_values.replace(rb"\\", b""):
        raise PydanticCustomError("string_pattern_mismatch", "olderValues contains NUL")
    return values


OlderValues = Annotated[dict[str, JsonValue], AfterValidator(_check_older_values)]
