"""Registration, sign-in and the profile.

A refusal is raised after its transaction commits, so that the failed attempt stays counted.
"""

from uuid import UUID

from keyday import limits
from keyday.errors import ApiError
from keyday.models import User
from keyday.repositories import user_sessions, users
from keyday.resources import Resources
from keyday.schemas.accounts import (
    PasswordResetRequest,
    ProfileUpdate,
    RegistrationRequest,
    SessionResponse,
    SignInRequest,
    UserProfile,
)
from keyday.schemas.events import SessionEndedEvent
from keyday.services import rate_limits
from keyday.services.hashing import hash_password, verify_password
from keyday.services.tokens import Principal, start_session
from keyday.services.verification import consume_code

INVALID_CODE_MESSAGE = "The verification code is wrong, expired, used, or out of attempts"


def register_account(resources: Resources, request: RegistrationRequest) -> SessionResponse:
    settings = resources.settings
    with resources.database.begin() as session:
        is_verified = consume_code(session, settings, request.email, "registration", request.code)
        if is_verified and users.find_user_by_email(session, request.email) is None:
            user = User(
                email=request.email,
                password_hash=hash_password(request.password),
                display_name=request.display_name,
                language=request.language,
            )
            return start_session(session, settings, users.insert_user(session, user))
    raise ApiError("invalid_code", INVALID_CODE_MESSAGE)


def reset_password(resources: Resources, request: PasswordResetRequest) -> SessionResponse:
    settings = resources.settings
    response = None
    with resources.database.begin() as session:
        is_verified = consume_code(session, settings, request.email, "password_reset", request.code)
        if is_verified and (user := users.find_user_by_email(session, request.email)):
            users.lock_user(session, user.id).password_hash = hash_password(request.password)
            user_sessions.delete_all_user_sessions(session, user.id)
            response = start_session(session, settings, user)
    if response is None:
        raise ApiError("invalid_code", INVALID_CODE_MESSAGE)
    resources.notifier.publish_event(response.user.id, SessionEndedEvent())
    return response


def sign_in(resources: Resources, request: SignInRequest, ip_address: str) -> SessionResponse:
    settings = resources.settings
    subjects = {
        limits.SIGN_IN_FAILURES_PER_CLIENT: f"{request.email} {ip_address}",
        limits.SIGN_IN_FAILURES_PER_EMAIL: request.email,
        limits.SIGN_IN_FAILURES_PER_ADDRESS: ip_address,
    }
    with resources.database.begin() as session:
        rate_limits.check_limits(session, settings, subjects)
        user = users.find_user_by_email(session, request.email)

    # Hashing is slow, so it runs without a database connection.
    is_correct = verify_password(request.password, user.password_hash if user else None)

    with resources.database.begin() as session:
        # Concurrent requests may have exhausted a limit or reset the password in the meantime.
        rate_limits.check_limits(session, settings, subjects)
        if user and is_correct:
            locked_user = users.lock_user(session, user.id)
            if locked_user.password_hash == user.password_hash:
                return start_session(session, settings, locked_user)
        rate_limits.count_hit(session, settings, subjects)
    raise ApiError("invalid_credentials", "The email or the password is wrong")


def sign_out(resources: Resources, principal: Principal) -> None:
    with resources.database.begin() as session:
        user_sessions.delete_user_session(session, principal.session_id)
    resources.notifier.publish_event(principal.user_id, SessionEndedEvent())


def get_profile(resources: Resources, user_id: UUID) -> UserProfile:
    with resources.database.begin() as session:
        return UserProfile.model_validate(users.get_user(session, user_id))


def update_profile(resources: Resources, user_id: UUID, update: ProfileUpdate) -> UserProfile:
    with resources.database.begin() as session:
        user = users.lock_user(session, user_id)
        for name, value in update.model_dump(by_alias=False, exclude_none=True).items():
            setattr(user, name, value)
        return UserProfile.model_validate(user)
