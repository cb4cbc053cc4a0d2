from fastapi import APIRouter

from keyday.routes.dependencies import AppResources, CurrentPrincipal, IpAddress
from keyday.routes.responses import describe_errors
from keyday.schemas.accounts import (
    PasswordResetRequest,
    RegistrationRequest,
    SessionResponse,
    SignInRequest,
    VerificationCodeRequest,
)
from keyday.services import accounts, verification

router = APIRouter(tags=["auth"])


@router.post("/auth/verification-codes", status_code=204, responses=describe_errors("rate_limited"))
def request_verification_code(
    body: VerificationCodeRequest, resources: AppResources, ip_address: IpAddress
) -> None:
    """Mails a code. The response is the same whether or not the email has an account."""
    verification.request_code(resources, body, ip_address)


@router.post("/auth/registration", status_code=201, responses=describe_errors("invalid_code"))
def register_account(body: RegistrationRequest, resources: AppResources) -> SessionResponse:
    return accounts.register_account(resources, body)


@router.post("/auth/password-reset", responses=describe_errors("invalid_code"))
def reset_password(body: PasswordResetRequest, resources: AppResources) -> SessionResponse:
    """Sets the password, ends every session and starts a new one."""
    return accounts.reset_password(resources, body)


@router.post("/auth/session", responses=describe_errors("invalid_credentials", "rate_limited"))
def sign_in(body: SignInRequest, resources: AppResources, ip_address: IpAddress) -> SessionResponse:
    return accounts.sign_in(resources, body, ip_address)


@router.delete("/auth/session", status_code=204, responses=describe_errors("invalid_token"))
def sign_out(resources: AppResources, principal: CurrentPrincipal) -> None:
    accounts.sign_out(resources, principal)
