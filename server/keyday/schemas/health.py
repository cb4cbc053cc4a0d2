from typing import Literal

from keyday.schemas.base import Schema


class HealthResponse(Schema):
    """`degraded` means that sync and sign-in work, but Redis or the media directory does not."""

    status: Literal["ok", "degraded"]
    redis_reachable: bool
    media_writable: bool
