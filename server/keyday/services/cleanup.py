"""Removes data that is already unreachable."""

from keyday.clock import get_now
from keyday.limits import DELETED_FILE_RETENTION
from keyday.repositories import expired_rows, file_records, users
from keyday.resources import Resources


def purge_expired_data(resources: Resources) -> None:
    deleted_before = get_now() - DELETED_FILE_RETENTION
    with resources.database.begin() as session:
        expired_rows.delete_expired_rows(session)
        owner_ids = file_records.list_owners_with_purgeable_files(session, deleted_before)

    for owner_id in owner_ids:
        with resources.database.begin() as session:
            # The lock keeps a push from restoring a record while its file is being removed.
            users.lock_user(session, owner_id)
            for record in file_records.list_purgeable_records(session, owner_id, deleted_before):
                resources.media.delete_file(owner_id, record.key)
                record.file_size_bytes = None
