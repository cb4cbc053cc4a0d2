"""Builds the immutable copy of a project that a share exposes."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from keyday.errors import NotFoundError
from keyday.models.shares import Snapshot
from keyday.record_types import Fields, RecordKey
from keyday.repositories import records
from keyday.repositories.records import StoredRecord

# The allowlist. A record type or field that is not named here never reaches a recipient.
COMMON_FIELDS = ("id", "updatedAt", "deleted")
SHARED_FIELDS = {
    "projects": (
        "title", "address", "propertyType", "inspectionDate", "clientName", "contractorName",
        "areaM2", "status", "finishLevel", "referenceSet", "contractNumber", "contractDate",
        "representativeName", "attendees", "measuredAreaM2", "instruments", "untestedItems",
        "remedyDeadline", "developerObjections", "rejected", "rejectionReasons",
    ),
    "rooms": (
        "projectId", "name", "zone", "order", "done", "roomType", "hiddenCategoryIds", "number",
        "createdAt",
    ),
    "visits": ("projectId", "visitDate", "completed", "createdAt"),
    "defects": (
        "roomId", "categoryId", "catalogDefectId", "text", "severity", "comment", "locationNote",
        "status", "createdAt", "textTranslations", "savedDefectId", "label", "formerLabel",
        "measuredValue", "measuredUnit", "limitMin", "limitMax", "limitExclusive", "limitBasis",
        "limitCaveat", "normRef", "referenceEdited", "pin", "visitId",
    ),
    "photos": ("defectId", "width", "height", "takenAt", "markup", "visitId"),
    "visitResults": ("defectId", "visitId", "result", "note", "previousStatus"),
    "floorPlans": ("projectId", "width", "height", "createdAt"),
    "meterReadings": ("projectId", "kind", "serialNumber", "reading", "createdAt"),
    "handoverItems": ("projectId", "name", "quantity", "createdAt"),
    "documentExports": (
        "projectId", "type", "createdAt", "verdict", "documentNumber", "fileName", "language",
        "partNumber", "partCount", "contentHash", "visitId", "signatureCount",
    ),
}  # fmt: skip


def load_shareable_records(
    session: Session, owner_id: UUID, project_id: UUID
) -> list[StoredRecord]:
    """Returns the live project and those of its live descendants that the allowlist names."""
    level = records.load_records(session, owner_id, {RecordKey("projects", str(project_id))})
    shareable_records: list[StoredRecord] = []
    while level:
        selected = {
            key: record
            for key, record in sorted(level.items())
            if record.is_live and key.record_type in SHARED_FIELDS
        }
        shareable_records += selected.values()
        level = records.load_children(session, owner_id, selected)
    if not shareable_records:
        raise NotFoundError("project")
    return shareable_records


def select_shared_records(
    shareable_records: Sequence[StoredRecord], export_ids: Collection[UUID] | None
) -> list[StoredRecord]:
    """Keeps the exports in `export_ids`, or by default all parts of the latest of each type."""
    exports = [record for record in shareable_records if _is_export(record)]
    exports.sort(key=lambda export: (_get_document_identity(export), export.fields["partNumber"]))
    if export_ids is None:
        latest = {export.fields["type"]: _get_document_identity(export) for export in exports}
        selected = [
            export
            for export in exports
            if _get_document_identity(export) == latest[export.fields["type"]]
        ]
    else:
        selected = [export for export in exports if UUID(export.key.id) in export_ids]
        if len(selected) < len(set(export_ids)):
            raise NotFoundError("document export")
    return [record for record in shareable_records if not _is_export(record)] + selected


def build_snapshot(shared_records: Sequence[StoredRecord]) -> Snapshot:
    lists: dict[str, list[Fields]] = {record_type: [] for record_type in SHARED_FIELDS}
    for record in shared_records:
        field_names = COMMON_FIELDS + SHARED_FIELDS[record.key.record_type]
        lists[record.key.record_type].append({name: record.fields[name] for name in field_names})
    [project] = lists.pop("projects")
    return {"project": project, **lists}


def has_same_inspection(first: Snapshot, second: Snapshot) -> bool:
    """Ignores the exports, of which a share holds only the sender's selection."""
    return first | {"documentExports": []} == second | {"documentExports": []}


def _is_export(record: StoredRecord) -> bool:
    return record.key.record_type == "documentExports"


def _get_document_identity(export: StoredRecord) -> tuple[str, str]:
    """The parts of one document have the same identity, and later documents sort last."""
    return export.fields["createdAt"], export.fields["documentNumber"]
