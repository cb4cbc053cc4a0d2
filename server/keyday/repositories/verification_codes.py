from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keyday.models import VerificationCode


def replace_code(
    session: Session, email: str, purpose: str, code_digest: str, expires_at: datetime
) -> None:
    values = {"code_digest": code_digest, "attempt_count": 0, "expires_at": expires_at}
    session.execute(
        insert(VerificationCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
    )


def lock_code(session: Session, email: str, purpose: str) -> VerificationCode | None:
    return session.get(VerificationCode, (email, purpose), with_for_update=True)


def delete_codes(session: Session, email: str) -> None:
    session.execute(delete(VerificationCode).where(VerificationCode.email == email))
