from typing import Annotated
from uuid import UUID

from pydantic import Field

from keyday.schemas import records
from keyday.schemas.base import Schema, Timestamp


class ShareRequest(Schema):
    """Without `documentExportIds`, the share has every part of the latest export of each type."""

    project_id: UUID
    document_export_ids: Annotated[list[UUID], Field(max_length=500, fail_fast=True)] | None = None


class ShareResponse(Schema):
    """`projectChanged` is true when the synced project no longer matches the snapshot."""

    id: str
    project_id: UUID
    share_url: str
    created_at: Timestamp
    expires_at: Timestamp
    opened_at: Timestamp | None
    document_export_ids: list[UUID]
    room_count: int
    defect_count: int
    photo_count: int
    project_changed: bool


class ShareSnapshot(Schema):
    expires_at: Timestamp
    project: records.Project
    rooms: list[records.Room]
    visits: list[records.Visit]
    defects: list[records.DefectRecord]
    photos: list[records.Photo]
    visit_results: list[records.VisitResult]
    floor_plans: list[records.FloorPlan]
    meter_readings: list[records.MeterReading]
    handover_items: list[records.HandoverItem]
    document_exports: list[records.DocumentExport]
