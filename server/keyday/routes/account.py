from fastapi import APIRouter

from keyday.routes.dependencies import AppResources, CurrentPrincipal
from keyday.routes.responses import describe_errors
from keyday.schemas.accounts import DeletionRequestResponse, ProfileUpdate, UserProfile
from keyday.services import accounts, erasure

router = APIRouter(tags=["account"], responses=describe_errors("invalid_token"))


@router.get("/account")
def get_profile(resources: AppResources, principal: CurrentPrincipal) -> UserProfile:
    return accounts.get_profile(resources, principal.user_id)


@router.patch("/account")
def update_profile(
    body: ProfileUpdate, resources: AppResources, principal: CurrentPrincipal
) -> UserProfile:
    return accounts.update_profile(resources, principal.user_id, body)


@router.post("/account/delete-request", status_code=202)
def request_account_deletion(
    resources: AppResources, principal: CurrentPrincipal
) -> DeletionRequestResponse:
    """Revokes all sessions and shares. A job then erases the account and mails a confirmation."""
    return erasure.request_deletion(resources, principal.user_id)
