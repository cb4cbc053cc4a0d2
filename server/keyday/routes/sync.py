from fastapi import APIRouter, Response

from keyday.routes.dependencies import AppResources, CurrentPrincipal
from keyday.routes.responses import JSON, describe_errors
from keyday.schemas.cursor import EncodedCursor
from keyday.schemas.sync import PullResponse, PushRequest, PushResponse
from keyday.services import sync

router = APIRouter(tags=["sync"], responses=describe_errors("invalid_token", "epoch_changed"))


@router.post("/sync/push", responses=describe_errors("body_too_large", "batch_too_large"))
def push_batch(
    body: PushRequest, resources: AppResources, principal: CurrentPrincipal
) -> PushResponse:
    """Merges the whole batch or none of it. A repeated `batchId` is only acknowledged."""
    sync.push_batch(resources, principal, body)
    return PushResponse(batch_id=body.batch_id)


@router.post("/sync/pull", response_model=PullResponse)
def pull_changes(
    resources: AppResources, principal: CurrentPrincipal, since: EncodedCursor = ""
) -> Response:
    """Returns the next page of records changed after the cursor `since`."""
    return Response(sync.pull_page(resources, principal.user_id, since), media_type=JSON)
