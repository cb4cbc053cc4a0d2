from collections.abc import AsyncIterator
from typing import Annotated, BinaryIO
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import AfterValidator
from starlette.datastructures import UploadFile

from keyday.errors import FieldError, InvalidTokenError, ValidationFailedError
from keyday.resources import Resources
from keyday.services.share_ids import normalize_share_id
from keyday.services.tokens import Principal, authenticate_token

ShareId = Annotated[str, Path(alias="shareId"), AfterValidator(normalize_share_id)]
RecordId = Annotated[UUID, Path(alias="id")]


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def get_ip_address(request: Request) -> str:
    """Behind a trusted proxy, uvicorn takes the address from X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


IpAddress = Annotated[str, Depends(get_ip_address)]

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_principal(resources: AppResources, credentials: Credentials) -> Principal:
    if credentials is None:
        raise InvalidTokenError
    return authenticate_token(resources, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def read_upload(request: Request, _principal: CurrentPrincipal) -> AsyncIterator[BinaryIO]:
    """Reads the body after authentication. FastAPI would read an `UploadFile` parameter before."""
    async with request.form(max_files=1, max_fields=10) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise ValidationFailedError([FieldError(field="file", reason="missing")])
        yield upload.file


UploadedContent = Annotated[BinaryIO, Depends(read_upload)]
