"""Makes a restored backup safe to serve."""

from uuid import UUID, uuid4

from keyday.repositories import file_records, shares, user_sessions, users
from keyday.resources import Resources


def recover_all_accounts(resources: Resources, end_sessions: bool) -> int:
    """Returns the number of accounts."""
    with resources.database.begin() as session:
        user_ids = users.list_user_ids(session)
    for user_id in user_ids:
        recover_account(resources, user_id, end_sessions)
    return len(user_ids)


def recover_account(resources: Resources, user_id: UUID, end_sessions: bool = False) -> None:
    """Changes the epoch and makes `hasFile` match the media directory.

    Shares are revoked, because the backup may predate their revocation.
    """
    with resources.database.begin() as session:
        user = users.lock_user(session, user_id)
        user.epoch = uuid4()
        shares.revoke_all_shares(session, user_id)
        if end_sessions:
            user_sessions.delete_all_user_sessions(session, user_id)
        for record in file_records.list_file_records(session, user_id):
            file_size_bytes = resources.media.get_file_size(user_id, record.key)
            if file_size_bytes != record.file_size_bytes:
                file_records.set_file_size(user, record, file_size_bytes)
