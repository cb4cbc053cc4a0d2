"""What the owner does with shares."""

import re
from uuid import UUID

from keyday.clock import get_now
from keyday.errors import ApiError, NotFoundError
from keyday.limits import SHARE_LIFETIME
from keyday.models import Share
from keyday.record_types import FILE_TYPES
from keyday.repositories import shares, users
from keyday.repositories.records import StoredRecord
from keyday.resources import Resources
from keyday.schemas.shares import ShareRequest, ShareResponse
from keyday.services import snapshots
from keyday.services.share_ids import generate_share_id
from keyday.settings import Settings


def create_share(resources: Resources, owner_id: UUID, request: ShareRequest) -> ShareResponse:
    with resources.database.begin() as session:
        # The lock keeps out a push that would change or delete the project meanwhile.
        users.lock_user(session, owner_id)
        shared_records = snapshots.select_shared_records(
            snapshots.load_shareable_records(session, owner_id, request.project_id),
            request.document_export_ids,
        )
        file_records = [record for record in shared_records if record.key.record_type in FILE_TYPES]
        if missing_count := sum(not record.has_file for record in file_records):
            raise ApiError("files_missing", f"{missing_count} included file(s) are not uploaded")
        now = get_now()
        share = Share(
            id=generate_share_id(),
            owner_id=owner_id,
            project_id=request.project_id,
            snapshot=snapshots.build_snapshot(shared_records),
            created_at=now,
            expires_at=now + SHARE_LIFETIME,
        )
        download_names = {record.key: _get_download_name(record) for record in file_records}
        shares.insert_share(session, share, download_names)
        return _build_response(resources.settings, share, project_changed=False)


def list_shares(resources: Resources, owner_id: UUID, project_id: UUID) -> list[ShareResponse]:
    with resources.database.begin() as session:
        current_snapshot = snapshots.build_snapshot(
            snapshots.load_shareable_records(session, owner_id, project_id)
        )
        return [
            _build_response(
                resources.settings,
                share,
                project_changed=not snapshots.has_same_inspection(share.snapshot, current_snapshot),
            )
            for share in shares.list_live_shares(session, owner_id, project_id)
        ]


def revoke_share(resources: Resources, owner_id: UUID, share_id: str) -> None:
    with resources.database.begin() as session:
        share = shares.find_owned_share(session, owner_id, share_id)
        if share is None:
            raise NotFoundError("share")
        share.revoked = True


def _get_download_name(record: StoredRecord) -> str | None:
    if record.key.record_type != "documentExports":
        return None
    stem = re.sub(r"[^\w ().,-]", "_", record.fields["fileName"].removesuffix(".pdf")).strip(". ")
    return f"{stem or record.fields['type']}.pdf"


def _build_response(settings: Settings, share: Share, project_changed: bool) -> ShareResponse:
    return ShareResponse(
        id=share.id,
        project_id=share.project_id,
        share_url=f"{settings.public_base_url}/s/{share.id}",
        created_at=share.created_at,
        expires_at=share.expires_at,
        opened_at=share.opened_at,
        document_export_ids=[export["id"] for export in share.snapshot["documentExports"]],
        room_count=len(share.snapshot["rooms"]),
        defect_count=len(share.snapshot["defects"]),
        photo_count=len(share.snapshot["photos"]),
        project_changed=project_changed,
    )
