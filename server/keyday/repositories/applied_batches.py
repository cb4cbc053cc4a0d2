from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from keyday.models import AppliedBatch

INSERT_BATCH = insert(AppliedBatch).on_conflict_do_nothing().returning(AppliedBatch.batch_id)


def insert_batch(session: Session, owner_id: UUID, batch_id: str) -> bool:
    """Returns False if the account has already applied `batch_id`."""
    values = {"owner_id": owner_id, "batch_id": batch_id}
    return session.connection().scalar(INSERT_BATCH, values) is not None
