from typing import Annotated, Literal

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from keyday.clock import format_timestamp


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


def limit_text(max_length: int, min_length: int = 0) -> StringConstraints:
    """Limits a string in code points. PostgreSQL can store neither NUL nor a lone surrogate;
    the pattern rejects the former, and pydantic rejects the latter in any constrained string.
    """
    return StringConstraints(min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$")


Language = Literal["en", "ru"]

Timestamp = Annotated[
    AwareDatetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
