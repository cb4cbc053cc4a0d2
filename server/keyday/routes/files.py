from fastapi import APIRouter, Response

from keyday.record_types import FILE_TYPES, FileType, RecordKey
from keyday.routes.dependencies import (
    AppResources,
    CurrentPrincipal,
    IpAddress,
    RecordId,
    ShareId,
    UploadedContent,
)
from keyday.routes.responses import (
    BINARY_SCHEMA,
    build_file_response,
    describe_download,
    describe_errors,
)
from keyday.services import files, share_access

router = APIRouter(tags=["files"])

UPLOAD_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": BINARY_SCHEMA}}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
UPLOAD_ERRORS = describe_errors(
    "invalid_token",
    "not_found",
    "file_too_large",
    "image_too_large",
    "quota_exceeded",
    "validation_failed",
    "invalid_file",
    "database_unavailable",
    "storage_unavailable",
)


def add_file_routes(file_type: FileType) -> None:
    path = f"/{file_type.path_segment}/{{id}}"

    def build_key(record_id: RecordId) -> RecordKey:
        return RecordKey(file_type.record_type, str(record_id))

    @router.put(
        path,
        name=f"upload_{file_type.singular_name}",
        status_code=204,
        responses=UPLOAD_ERRORS,
        openapi_extra={"requestBody": UPLOAD_BODY},
    )
    def upload_file(
        record_id: RecordId,
        content: UploadedContent,
        resources: AppResources,
        principal: CurrentPrincipal,
    ) -> None:
        """Stores the file of a pushed record. A repeat succeeds and changes nothing."""
        files.upload_file(resources, principal, build_key(record_id), content)

    @router.get(
        path,
        name=f"download_{file_type.singular_name}",
        response_class=Response,
        responses=describe_download(file_type) | describe_errors("invalid_token"),
    )
    def download_file(
        record_id: RecordId, resources: AppResources, principal: CurrentPrincipal
    ) -> Response:
        download = files.get_owned_file(resources, principal.user_id, build_key(record_id))
        return build_file_response(download)

    @router.get(
        "/shares/{shareId}" + path,
        name=f"download_shared_{file_type.singular_name}",
        response_class=Response,
        responses=describe_download(file_type) | describe_errors("share_gone", "rate_limited"),
    )
    def download_shared_file(
        share_id: ShareId, record_id: RecordId, resources: AppResources, ip_address: IpAddress
    ) -> Response:
        key = build_key(record_id)
        download = share_access.get_shared_file(resources, share_id, ip_address, key)
        return build_file_response(download)


for file_type in FILE_TYPES.values():
    add_file_routes(file_type)
