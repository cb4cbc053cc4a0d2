"""Bearer tokens: signed JWTs that name a revocable session row."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy.orm import Session

from keyday.clock import get_now
from keyday.errors import InvalidTokenError
from keyday.models import User
from keyday.repositories import user_sessions
from keyday.resources import Resources
from keyday.schemas.accounts import SessionResponse, UserProfile
from keyday.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    session_id: UUID


def start_session(session: Session, settings: Settings, user: User) -> SessionResponse:
    expires_at = get_now() + timedelta(days=settings.session_lifetime_days)
    session_id = user_sessions.insert_user_session(session, user.id, expires_at)
    claims = {"sub": str(user.id), "jti": str(session_id), "exp": expires_at}
    token = jwt.encode(claims, _load_key(settings), ALGORITHM)
    return SessionResponse(token=token, user=UserProfile.model_validate(user))


def authenticate_token(resources: Resources, token: str) -> Principal:
    key = _load_key(resources.settings)
    try:
        claims = jwt.decode(token, key, [ALGORITHM], options={"require": ["exp", "jti"]})
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    session_id = UUID(claims["jti"])
    with resources.autocommit_engine.connect() as connection:
        user_id = user_sessions.find_session_user_id(connection, session_id)
    if user_id is None:
        raise InvalidTokenError
    return Principal(user_id, session_id)


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.signing_secret.get_secret_value(), ALGORITHM)
