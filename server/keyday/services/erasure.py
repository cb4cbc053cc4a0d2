from datetime import timedelta
from uuid import UUID

from keyday.clock import get_now
from keyday.models import PendingMail
from keyday.repositories import pending_mails, records, shares, user_sessions, users
from keyday.resources import Resources
from keyday.schemas.accounts import DeletionRequestResponse
from keyday.schemas.events import SessionEndedEvent

CONFIRMATION_RETRY_PERIOD = timedelta(days=3)


def request_deletion(resources: Resources, user_id: UUID) -> DeletionRequestResponse:
    """Makes the account's data unreachable at once. `erase_accounts` removes it."""
    requested_at = get_now()
    with resources.database.begin() as session:
        users.lock_user(session, user_id).active = False
        users.insert_deletion_request(session, user_id, requested_at)
        user_sessions.delete_all_user_sessions(session, user_id)
        shares.revoke_all_shares(session, user_id)
    resources.notifier.publish_event(user_id, SessionEndedEvent())
    resources.notifier.start_job("erase_accounts")
    return DeletionRequestResponse(requested_at=requested_at)


def erase_accounts(resources: Resources) -> None:
    while _erase_next_account(resources):
        resources.notifier.start_job("send_pending_mail")


def _erase_next_account(resources: Resources) -> bool:
    with resources.database.begin() as session:
        deletion_request = users.lock_next_deletion_request(session)
        if deletion_request is None:
            return False
        # Files go before the commit: if this fails, the request stays open and is retried.
        resources.media.delete_account_files(deletion_request.user_id)
        records.delete_all_records(session, deletion_request.user_id)
        user = users.delete_user(session, deletion_request.user_id)
        deletion_request.completed_at = get_now()
        confirmation = PendingMail(
            recipient=user.email,
            message_key="account_erased",
            language=user.language,
            expires_at=get_now() + CONFIRMATION_RETRY_PERIOD,
        )
        pending_mails.insert_mail(session, confirmation)
    return True
