"""Converts every exception to an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from keyday.errors import ApiError, ErrorCode, FieldError, ValidationFailedError
from keyday.record_types import RECORD_TYPES

logger = logging.getLogger(__name__)

FRAMEWORK_ERRORS: dict[int, tuple[ErrorCode, str]] = {
    400: ("bad_request", "The request body could not be parsed"),
    404: ("not_found", "The route does not exist"),
    405: ("method_not_allowed", "The route does not support this method"),
}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return _build_response(error)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        error_code, message = FRAMEWORK_ERRORS.get(error.status_code, FRAMEWORK_ERRORS[400])
        return _build_response(ApiError(error_code, message, dict(error.headers or {})))

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(request: Request, error: ClientDisconnect) -> Response:
        return _build_response(ApiError("bad_request", "The request body is incomplete"))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
        field_errors = [_build_field_error(detail, error.body) for detail in error.errors()]
        return _build_response(ValidationFailedError(field_errors))

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> Response:
        logger.error("PostgreSQL is unavailable: %s", error)
        return _build_response(ApiError("database_unavailable", "PostgreSQL is unavailable"))

    @app.exception_handler(OSError)
    async def handle_storage_failure(request: Request, error: OSError) -> Response:
        logger.error("File storage is unavailable: %s", error)
        return _build_response(ApiError("storage_unavailable", "File storage is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        # Starlette re-raises the error after this response, and uvicorn logs its traceback.
        return _build_response(ApiError("internal_error", "Internal server error"))


def _build_response(error: ApiError) -> Response:
    content = error.body.model_dump(include=error.body.model_fields_set)
    return JSONResponse(content, error.status_code, error.headers)


def _build_field_error(detail: Mapping[str, Any], body: Any) -> FieldError:
    """Keeps only pydantic's location and error type, since its other keys quote the input."""
    match detail["loc"]:
        case ("body", str(record_type), int(index), *path) if record_type in RECORD_TYPES:
            return FieldError(
                record_type=record_type,
                index=index,
                id=_find_record_id(body[record_type][index]),
                field=".".join(path[:2]).removeprefix("record.") or "record",
                reason=detail["type"],
            )
        case (_, str(field), *_):
            return FieldError(field=field, reason=detail["type"])
    return FieldError(field="body", reason=detail["type"])


def _find_record_id(change: Any) -> str | None:
    try:
        return str(UUID(change["record"]["id"]))
    except (AttributeError, KeyError, TypeError, ValueError):
        return None
