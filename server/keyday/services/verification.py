"""Mailed codes that prove ownership of an email address."""

import hmac
import secrets

from sqlalchemy.orm import Session

from keyday import limits
from keyday.clock import get_now
from keyday.models import PendingMail
from keyday.repositories import pending_mails, users, verification_codes
from keyday.resources import Resources
from keyday.schemas.accounts import CodePurpose, VerificationCodeRequest
from keyday.services import rate_limits
from keyday.services.hashing import compute_digest
from keyday.settings import Settings

# The mail that replaces the code when the purpose does not apply to the address.
NOTICE_BY_PURPOSE = {"registration": "account_exists", "password_reset": "account_missing"}


def request_code(resources: Resources, request: VerificationCodeRequest, ip_address: str) -> None:
    """Runs the same statements whether or not the account exists; only the mail differs."""
    email, purpose = request.email, request.purpose
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_digest = compute_digest(resources.settings, purpose, email, code)
    expires_at = get_now() + limits.CODE_LIFETIME
    subjects = {
        limits.CODES_PER_EMAIL: email,
        limits.DAILY_CODES_PER_EMAIL: email,
        limits.CODES_PER_ADDRESS: ip_address,
    }
    with resources.database.begin() as session:
        rate_limits.count_hit(session, resources.settings, subjects)
        has_account = users.find_user_by_email(session, email) is not None
        is_applicable = has_account if purpose == "password_reset" else not has_account
        verification_codes.replace_code(session, email, purpose, code_digest, expires_at)
        mail = PendingMail(
            recipient=email,
            message_key=purpose if is_applicable else NOTICE_BY_PURPOSE[purpose],
            language=request.language,
            code=code if is_applicable else None,
            expires_at=expires_at,
        )
        pending_mails.insert_mail(session, mail)
    resources.notifier.start_job("send_pending_mail")


def consume_code(
    session: Session, settings: Settings, email: str, purpose: CodePurpose, code: str
) -> bool:
    """Returns whether `code` is valid. The caller commits either way, to count the attempt."""
    stored_code = verification_codes.lock_code(session, email, purpose)
    if (
        stored_code is None
        or stored_code.expires_at <= get_now()
        or stored_code.attempt_count >= limits.MAX_CODE_ATTEMPTS
    ):
        return False
    if hmac.compare_digest(stored_code.code_digest, compute_digest(settings, purpose, email, code)):
        verification_codes.delete_codes(session, email)
        return True
    stored_code.attempt_count += 1
    return False
