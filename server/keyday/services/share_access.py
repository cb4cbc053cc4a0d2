"""What a recipient does with a share id. Every call checks expiry and revocation."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from keyday.clock import format_timestamp, get_now
from keyday.errors import ApiError, NotFoundError
from keyday.limits import UNKNOWN_SHARES_PER_ADDRESS
from keyday.models.shares import Share, Snapshot
from keyday.record_types import RecordKey
from keyday.repositories import shares
from keyday.resources import Resources
from keyday.schemas.events import ShareOpenedEvent
from keyday.services import rate_limits
from keyday.services.files import Download, prepare_download


def open_share(
    resources: Resources, share_id: str, ip_address: str, is_link_preview: bool = False
) -> Snapshot:
    """Returns a `ShareSnapshot` in its wire form, and tells the owner of the first opening."""
    opened_at = get_now()
    with _access_live_share(resources, share_id, ip_address) as (session, share):
        is_first_opening = not is_link_preview and shares.mark_share_opened(
            session, share.id, opened_at
        )
        snapshot = {"expiresAt": format_timestamp(share.expires_at), **share.snapshot}
    if is_first_opening:
        event = ShareOpenedEvent(
            share_id=share.id, project_id=share.project_id, opened_at=opened_at
        )
        resources.notifier.publish_event(share.owner_id, event)
    return snapshot


def get_shared_file(
    resources: Resources, share_id: str, ip_address: str, key: RecordKey
) -> Download:
    with _access_live_share(resources, share_id, ip_address) as (session, share):
        share_file = shares.find_share_file(session, share.id, key)
    if share_file is None:
        raise NotFoundError("file")
    return prepare_download(resources, share.owner_id, key, share_file.download_name)


@contextmanager
def _access_live_share(
    resources: Resources, share_id: str, ip_address: str
) -> Iterator[tuple[Session, Share]]:
    """A limited address is refused valid ids too, or its guesses would still be answered."""
    subjects = {UNKNOWN_SHARES_PER_ADDRESS: ip_address}
    with resources.database.begin() as session:
        rate_limits.check_limits(session, resources.settings, subjects)
        if share := shares.find_live_share(session, share_id):
            yield session, share
            return
        # The downloads of an import that a revocation interrupts are not guesses.
        if not shares.has_share(session, share_id):
            rate_limits.count_hit(session, resources.settings, subjects)
    raise ApiError("share_gone", "The share is expired, revoked or unknown")
