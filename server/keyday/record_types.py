"""The lists of a sync batch: each one's parent, mergeable fields and file."""

from dataclasses import dataclass
from typing import Any, NamedTuple

from keyday.limits import MAX_IMAGE_BYTES, MAX_PDF_BYTES

# A validated record in its wire form: camelCase keys and JSON values.
Fields = dict[str, Any]


class RecordKey(NamedTuple):
    record_type: str
    id: str


class Parent(NamedTuple):
    record_type: str
    id_field: str


@dataclass(frozen=True)
class RecordType:
    name: str
    parent: Parent | None = None
    # Text that a user typed. A value that loses a merge is kept in a conflict record.
    typed_fields: tuple[str, ...] = ()
    # Numbers stored by an export. Changing one is not an edit, and null never replaces one.
    numbering_fields: tuple[str, ...] = ()


@dataclass(frozen=True)
class FileType:
    record_type: str
    singular_name: str
    path_segment: str
    media_type: str
    extension: str
    max_bytes: int


PROJECT = Parent("projects", "projectId")
ROOM = Parent("rooms", "roomId")
DEFECT = Parent("defects", "defectId")

PROJECT_TYPED_FIELDS = (
    "title",
    "address",
    "clientName",
    "contractorName",
    "contractNumber",
    "representativeName",
    "attendees",
    "instruments",
    "untestedItems",
    "developerObjections",
    "rejectionReasons",
)
DEFECT_TYPED_FIELDS = ("text", "comment", "locationNote", "normRef")

# Parents precede their children.
RECORD_TYPES = {
    record_type.name: record_type
    for record_type in (
        RecordType("projects", None, PROJECT_TYPED_FIELDS),
        RecordType("rooms", PROJECT, ("name", "zone"), numbering_fields=("number",)),
        RecordType("visits", PROJECT),
        RecordType("defects", ROOM, DEFECT_TYPED_FIELDS, numbering_fields=("label", "formerLabel")),
        RecordType("photos", DEFECT),
        RecordType("visitResults", DEFECT, ("note",)),
        RecordType("floorPlans", PROJECT),
        RecordType("meterReadings", PROJECT, ("serialNumber",)),
        RecordType("handoverItems", PROJECT, ("name",)),
        RecordType("signatures", PROJECT, ("signerName", "witnessName")),
        RecordType("documentExports", PROJECT),
        RecordType("savedDefects", None, ("text",)),
        RecordType("companyProfiles", None, ("name", "contacts", "qualification")),
        RecordType("conflicts"),
    )
}

JPEG = "image/jpeg"
PDF = "application/pdf"

FILE_TYPES = {
    file_type.record_type: file_type
    for file_type in (
        FileType("photos", "photo", "photos", JPEG, "jpg", MAX_IMAGE_BYTES),
        FileType("floorPlans", "floor_plan", "floor-plans", JPEG, "jpg", MAX_IMAGE_BYTES),
        FileType(
            "documentExports", "document_export", "document-exports", PDF, "pdf", MAX_PDF_BYTES
        ),
    )
}
