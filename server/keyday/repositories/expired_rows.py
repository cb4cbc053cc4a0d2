from sqlalchemy import delete
from sqlalchemy.orm import Session

from keyday.clock import get_now
from keyday.models import PendingMail, RateLimitCounter, Share, UserSession, VerificationCode


def delete_expired_rows(session: Session) -> None:
    now = get_now()
    for model in (RateLimitCounter, VerificationCode, PendingMail, UserSession, Share):
        session.execute(delete(model).where(model.expires_at <= now))
