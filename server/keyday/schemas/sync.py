from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, model_validator
from pydantic.alias_generators import to_snake

from keyday.errors import ApiError
from keyday.limits import MAX_BATCH_RECORDS
from keyday.record_types import RECORD_TYPES
from keyday.schemas import records
from keyday.schemas.base import Schema, limit_text
from keyday.schemas.cursor import EncodedCursor

RecordT = TypeVar("RecordT", bound=records.SyncedRecord)


class Change(Schema, Generic[RecordT]):
    """`baseRecord` is the version that the edit started from, or null for a new record."""

    record: RecordT
    base_record: RecordT | None = None

    @classmethod
    def model_parametrized_name(cls, params: tuple[Any, ...]) -> str:
        return f"{params[0].__name__}Change"


class PushRequest(Schema):
    batch_id: Annotated[str, limit_text(64, min_length=1)]
    cursor: EncodedCursor | None = None
    projects: list[Change[records.Project]] = Field(default_factory=list)
    rooms: list[Change[records.Room]] = Field(default_factory=list)
    visits: list[Change[records.Visit]] = Field(default_factory=list)
    defects: list[Change[records.DefectRecord]] = Field(default_factory=list)
    photos: list[Change[records.Photo]] = Field(default_factory=list)
    visit_results: list[Change[records.VisitResult]] = Field(default_factory=list)
    floor_plans: list[Change[records.FloorPlan]] = Field(default_factory=list)
    meter_readings: list[Change[records.MeterReading]] = Field(default_factory=list)
    handover_items: list[Change[records.HandoverItem]] = Field(default_factory=list)
    signatures: list[Change[records.Signature]] = Field(default_factory=list)
    document_exports: list[Change[records.DocumentExport]] = Field(default_factory=list)
    saved_defects: list[Change[records.SavedDefect]] = Field(default_factory=list)
    company_profiles: list[Change[records.CompanyProfile]] = Field(default_factory=list)
    conflicts: list[Change[records.Conflict]] = Field(default_factory=list)

    @model_validator(mode="before")
    @classmethod
    def check_record_count(cls, body: Any) -> Any:
        """Refuses an oversized batch before any of its records is validated."""
        if isinstance(body, dict):
            record_count = sum(len(value) for value in body.values() if isinstance(value, list))
            if record_count > MAX_BATCH_RECORDS:
                raise ApiError("batch_too_large", f"{record_count=} exceeds {MAX_BATCH_RECORDS=}")
        return body

    def get_changes_by_type(self) -> dict[str, list[Change[records.SyncedRecord]]]:
        """Returns the lists with parents first."""
        return {name: getattr(self, to_snake(name)) for name in RECORD_TYPES}


class PushResponse(Schema):
    batch_id: str


class PulledPhoto(records.Photo):
    has_file: bool


class PulledFloorPlan(records.FloorPlan):
    has_file: bool


class PulledDocumentExport(records.DocumentExport):
    has_file: bool


class PullResponse(Schema):
    cursor: str
    has_more: bool
    projects: list[records.Project]
    rooms: list[records.Room]
    visits: list[records.Visit]
    defects: list[records.DefectRecord]
    photos: list[PulledPhoto]
    visit_results: list[records.VisitResult]
    floor_plans: list[PulledFloorPlan]
    meter_readings: list[records.MeterReading]
    handover_items: list[records.HandoverItem]
    signatures: list[records.Signature]
    document_exports: list[PulledDocumentExport]
    saved_defects: list[records.SavedDefect]
    company_profiles: list[records.CompanyProfile]
    conflicts: list[records.Conflict]
