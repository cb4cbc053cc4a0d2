from typing import Annotated, NamedTuple, Self
from uuid import UUID

from pydantic import StringConstraints

# The empty string, as in `?since=`, means that the device has no cursor.
EncodedCursor = Annotated[str, StringConstraints(pattern=r"^([0-9a-f]{32}-[0-9]{1,18})?$")]


class Cursor(NamedTuple):
    """A position in one account's history. Restoring a backup starts a new epoch."""

    epoch: UUID
    revision: int

    @classmethod
    def decode(cls, encoded_cursor: str) -> Self:
        epoch, revision = encoded_cursor.split("-")
        return cls(UUID(epoch), int(revision))

    def encode(self) -> str:
        return f"{self.epoch.hex}-{self.revision}"
