"""The synced records. A field added later needs a default, so that older apps keep working."""

from datetime import date
from typing import Annotated, Literal

from pydantic import Field, StrictBool, StrictFloat, StrictInt, field_validator

from keyday.limits import MAX_COMMENT_LENGTH
from keyday.schemas import values
from keyday.schemas.base import Language, Schema, limit_text


class SyncedRecord(Schema):
    id: values.Id
    updated_at: values.RecordTimestamp
    deleted: StrictBool = False


class Project(SyncedRecord):
    title: Annotated[str, limit_text(80, min_length=1)]
    address: Annotated[str, limit_text(200)] = ""
    property_type: Literal["apartment", "studio", "other"]
    inspection_date: date
    client_name: values.Name = ""
    contractor_name: values.Name = ""
    area_m2: values.Area | None = None
    status: Literal["draft", "in_progress", "completed", "archived"]
    finish_level: Literal["shell", "pre_finish", "finished"] = "finished"
    reference_set: Literal["none", "RU", "UK", "DE"] = "none"
    contract_number: Annotated[str, limit_text(60)] = ""
    contract_date: date | None = None
    representative_name: values.Name = ""
    attendees: Annotated[str, limit_text(500)] = ""
    measured_area_m2: values.Area | None = None
    instruments: values.Note = ""
    untested_items: values.Note = ""
    remedy_deadline: date | None = None
    developer_objections: Annotated[str, limit_text(2000)] = ""
    rejected: StrictBool = False
    rejection_reasons: Annotated[str, limit_text(4000)] = ""


class Room(SyncedRecord):
    project_id: values.Id
    name: Annotated[str, limit_text(40, min_length=1)]
    zone: Annotated[str, limit_text(40)] = ""
    order: Annotated[StrictInt, Field(ge=0, le=1_000_000)]
    done: StrictBool = False
    room_type: values.RoomType = "other"
    hidden_category_ids: list[Annotated[str, limit_text(40)]] = Field(
        default=[], max_length=20, fail_fast=True
    )
    number: Annotated[StrictInt, Field(ge=1, le=1_000_000)] | None = None
    created_at: values.RecordTimestamp | None = None


class Visit(SyncedRecord):
    project_id: values.Id
    visit_date: date
    completed: StrictBool = False
    created_at: values.RecordTimestamp


class DefectRecord(SyncedRecord):
    room_id: values.Id
    category_id: values.CategoryId
    catalog_defect_id: Annotated[str, limit_text(80)] | None = None
    text: values.DefectText
    severity: values.Severity
    comment: Annotated[str, limit_text(MAX_COMMENT_LENGTH)] = ""
    location_note: Annotated[str, limit_text(200)] = ""
    status: Literal["open", "fixed", "disputed"]
    created_at: values.RecordTimestamp
    text_translations: values.Translations | None = None
    saved_defect_id: values.Id | None = None
    label: values.DefectLabel | None = None
    former_label: values.DefectLabel | None = None
    measured_value: values.Measurement | None = None
    measured_unit: Annotated[str, limit_text(20)] = ""
    limit_min: values.Measurement | None = None
    limit_max: values.Measurement | None = None
    limit_exclusive: StrictBool = False
    limit_basis: values.Translations | None = None
    limit_caveat: values.Translations | None = None
    norm_ref: Annotated[str, limit_text(200)] | None = ""
    reference_edited: StrictBool = False
    pin: values.Pin | None = None
    visit_id: values.Id | None = None

    @field_validator("norm_ref")
    @classmethod
    def replace_null_norm_ref(cls, norm_ref: str | None) -> str:
        return norm_ref or ""


class Photo(SyncedRecord):
    defect_id: values.Id
    width: values.ImageDimension
    height: values.ImageDimension
    taken_at: values.RecordTimestamp
    markup: list[values.MarkupShape] = Field(default=[], max_length=30, fail_fast=True)
    visit_id: values.Id | None = None


class VisitResult(SyncedRecord):
    defect_id: values.Id
    visit_id: values.Id
    result: Literal["fixed", "not_fixed"] | None = None
    note: values.Note = ""
    previous_status: Literal["open", "disputed"] = "open"


class FloorPlan(SyncedRecord):
    project_id: values.Id
    width: values.ImageDimension
    height: values.ImageDimension
    created_at: values.RecordTimestamp


class MeterReading(SyncedRecord):
    project_id: values.Id
    kind: Literal["electricity", "cold_water", "hot_water", "heat", "gas", "other"]
    serial_number: Annotated[str, limit_text(40)] = ""
    reading: Annotated[StrictFloat, Field(ge=0, le=1e9)] | None = None
    created_at: values.RecordTimestamp


class HandoverItem(SyncedRecord):
    project_id: values.Id
    name: Annotated[str, limit_text(80, min_length=1)]
    quantity: Annotated[StrictInt, Field(ge=1, le=9999)]
    created_at: values.RecordTimestamp


class Signature(SyncedRecord):
    project_id: values.Id
    document_type: Literal["certificate", "reinspection"]
    visit_id: values.Id | None = None
    party: Literal["client", "developer", "inspector"]
    signer_name: values.Name = ""
    refused: StrictBool = False
    witness_name: values.Name = ""
    strokes: list[values.Stroke] = Field(default=[], max_length=40, fail_fast=True)
    signed_at: values.RecordTimestamp
    content_hash: values.ContentHash = ""


class DocumentExport(SyncedRecord):
    project_id: values.Id
    type: Literal["report", "certificate", "reinspection"]
    created_at: values.RecordTimestamp
    verdict: values.Verdict | None = None
    document_number: Annotated[str, limit_text(40)] = ""
    file_name: Annotated[str, limit_text(200)] = ""
    language: Language = "en"
    part_number: values.PartNumber = 1
    part_count: values.PartNumber = 1
    content_hash: values.ContentHash = ""
    visit_id: values.Id | None = None
    signature_count: Annotated[StrictInt, Field(ge=0, le=3)] = 0


class SavedDefect(SyncedRecord):
    category_id: values.CategoryId
    text: values.DefectText
    severity: values.Severity


class CompanyProfile(SyncedRecord):
    name: values.Name = ""
    contacts: Annotated[str, limit_text(300)] = ""
    qualification: Annotated[str, limit_text(300)] = ""
    logo: values.Logo | None = None


class Conflict(SyncedRecord):
    project_id: values.Id | None = None
    record_type: values.ConflictRecordType
    record_id: values.Id
    older_values: values.OlderValues
    created_at: values.RecordTimestamp
    resolved: StrictBool = False
