"""Builds responses and their OpenAPI descriptions."""

from collections import defaultdict
from typing import Any

from fastapi import Response
from fastapi.responses import FileResponse

from keyday.errors import STATUS_BY_ERROR_CODE, ErrorCode, ErrorResponse
from keyday.record_types import FileType
from keyday.services.files import Download

ResponseDescriptions = dict[int | str, dict[str, Any]]

JSON = "application/json"
BINARY_SCHEMA = {"type": "string", "format": "binary"}


def describe_errors(*error_codes: ErrorCode) -> ResponseDescriptions:
    codes_by_status = defaultdict(list)
    for error_code in error_codes:
        codes_by_status[STATUS_BY_ERROR_CODE[error_code]].append(error_code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }


def describe_download(file_type: FileType) -> ResponseDescriptions:
    return {
        200: {"content": {file_type.media_type: {"schema": BINARY_SCHEMA}}},
        **describe_errors("not_found", "file_missing"),
    }


def build_file_response(download: Download) -> Response:
    return FileResponse(download.path, media_type=download.media_type, filename=download.file_name)
