from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keyday.models import AppliedBatch


def insert_batch(session: Session, owner_id: UUID, batch_id: str) -> bool:
    """Returns False if the account has already applied `batch_id`."""
    inserted_id = session.scalar(
        insert(AppliedBatch)
        .values(owner_id=owner_id, batch_id=batch_id)
        .on_conflict_do_nothing()
        .returning(AppliedBatch.batch_id)
    )
    return inserted_id is not None
