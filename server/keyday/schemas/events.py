"""Messages of the WebSocket at /events."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from keyday.schemas.base import Schema, Timestamp
from keyday.schemas.cursor import EncodedCursor


class AuthenticateMessage(Schema):
    type: Literal["authenticate"]
    token: str
    cursor: EncodedCursor | None = None


class ReadyMessage(Schema):
    type: Literal["ready"] = "ready"


class ChangesWaitingEvent(Schema):
    type: Literal["changes_waiting"] = "changes_waiting"
    cursor: str


class ShareOpenedEvent(Schema):
    type: Literal["share_opened"] = "share_opened"
    share_id: str
    project_id: UUID
    opened_at: Timestamp


class SessionEndedEvent(Schema):
    """Makes each of the account's sockets check its token. It is not sent to the client."""

    type: Literal["session_ended"] = "session_ended"


AccountEvent = ChangesWaitingEvent | ShareOpenedEvent | SessionEndedEvent


class EventEnvelope(Schema):
    """The message on an account's Redis channel."""

    event: AccountEvent = Field(discriminator="type")
    origin_session_id: UUID | None
