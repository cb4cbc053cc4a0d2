"""Errors that reach the client as `{errorCode, message}`. Messages never contain client input."""

from collections.abc import Sequence
from typing import Literal

from fastapi import HTTPException

from keyday.schemas.base import Schema

ErrorCode = Literal[
    "bad_request",
    "invalid_code",
    "invalid_credentials",
    "invalid_token",
    "not_found",
    "file_missing",
    "method_not_allowed",
    "epoch_changed",
    "files_missing",
    "share_gone",
    "body_too_large",
    "batch_too_large",
    "file_too_large",
    "image_too_large",
    "quota_exceeded",
    "validation_failed",
    "invalid_file",
    "rate_limited",
    "internal_error",
    "database_unavailable",
    "storage_unavailable",
]

STATUS_BY_ERROR_CODE: dict[ErrorCode, int] = {
    "bad_request": 400,
    "invalid_code": 400,
    "invalid_credentials": 401,
    "invalid_token": 401,
    "not_found": 404,
    "file_missing": 404,
    "method_not_allowed": 405,
    "epoch_changed": 409,
    "files_missing": 409,
    "share_gone": 410,
    "body_too_large": 413,
    "batch_too_large": 413,
    "file_too_large": 413,
    "image_too_large": 413,
    "quota_exceeded": 413,
    "validation_failed": 422,
    "invalid_file": 422,
    "rate_limited": 429,
    "internal_error": 500,
    "database_unavailable": 503,
    "storage_unavailable": 503,
}


class FieldError(Schema):
    """`recordType`, `index` and `id` are null unless the field belongs to a pushed record."""

    record_type: str | None = None
    index: int | None = None
    id: str | None = None
    field: str
    reason: str


class ErrorResponse(Schema):
    """`errors` is present when `errorCode` is `validation_failed`."""

    error_code: ErrorCode
    message: str
    errors: list[FieldError] | None = None


class ApiError(HTTPException):
    def __init__(
        self, error_code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(STATUS_BY_ERROR_CODE[error_code], message, headers)
        self.body = ErrorResponse(error_code=error_code, message=message)


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            "invalid_token",
            "The bearer token is missing, invalid, expired or revoked",
            {"WWW-Authenticate": "Bearer"},
        )


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"The {resource_name} does not exist")


class ValidationFailedError(ApiError):
    def __init__(self, errors: Sequence[FieldError]) -> None:
        super().__init__("validation_failed", f"The request has {len(errors)} invalid field(s)")
        self.body.errors = list(errors)
