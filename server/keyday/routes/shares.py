import orjson
from fastapi import APIRouter, Response

from keyday.routes.dependencies import AppResources, CurrentPrincipal, IpAddress, RecordId, ShareId
from keyday.routes.responses import JSON, describe_errors
from keyday.schemas.shares import ShareRequest, ShareResponse, ShareSnapshot
from keyday.services import share_access, shares

router = APIRouter(tags=["shares"])

OWNER_ERRORS = describe_errors("invalid_token", "not_found")


@router.post("/shares", status_code=201, responses=OWNER_ERRORS | describe_errors("files_missing"))
def create_share(
    body: ShareRequest, resources: AppResources, principal: CurrentPrincipal
) -> ShareResponse:
    return shares.create_share(resources, principal.user_id, body)


@router.get("/projects/{id}/shares", responses=OWNER_ERRORS)
def list_project_shares(
    project_id: RecordId, resources: AppResources, principal: CurrentPrincipal
) -> list[ShareResponse]:
    """Returns the project's live shares, newest first."""
    return shares.list_shares(resources, principal.user_id, project_id)


@router.delete("/shares/{shareId}", status_code=204, responses=OWNER_ERRORS)
def revoke_share(share_id: ShareId, resources: AppResources, principal: CurrentPrincipal) -> None:
    shares.revoke_share(resources, principal.user_id, share_id)


@router.get(
    "/shares/{shareId}",
    response_model=ShareSnapshot,
    responses=describe_errors("share_gone", "rate_limited"),
)
def get_share_snapshot(
    share_id: ShareId, resources: AppResources, ip_address: IpAddress
) -> Response:
    snapshot = share_access.open_share(resources, share_id, ip_address)
    return Response(orjson.dumps(snapshot), media_type=JSON)
