from sqlalchemy import select
from sqlalchemy.orm import Session

from keyday.clock import get_now
from keyday.models import PendingMail


def insert_mail(session: Session, mail: PendingMail) -> None:
    session.add(mail)


def lock_next_due_mail(session: Session) -> PendingMail | None:
    now = get_now()
    return session.scalar(
        select(PendingMail)
        .where(PendingMail.next_attempt_at <= now, PendingMail.expires_at > now)
        .order_by(PendingMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def delete_mail(session: Session, mail: PendingMail) -> None:
    session.delete(mail)
