"""Creates accounts directly in the database, without a mailed code."""

import json
from functools import cache
from uuid import uuid4

from keyday.models import User
from keyday.repositories import users
from keyday.resources import Resources
from keyday.schemas.accounts import UserProfile
from keyday.schemas.base import Schema
from keyday.services.hashing import hash_password
from keyday.services.tokens import start_session
from keyday_dev.environment import DEV_DIRECTORY

GENERATED_ACCOUNT_PASSWORD = "keyday-test-password"

_hash_password_once = cache(hash_password)


class GeneratedAccount(Schema):
    email: str
    password: str
    user: UserProfile
    token: str
    tokens: list[str]


def add_dev_accounts(resources: Resources) -> None:
    """Adds the logins of dev/accounts.json that the database does not have yet."""
    with resources.database.begin() as session:
        for account in json.loads((DEV_DIRECTORY / "accounts.json").read_bytes()):
            email = account["email"].lower()
            if users.find_user_by_email(session, email) is None:
                user = _build_user(email, account["password"], account["displayName"])
                users.insert_user(session, user)


def generate_account(resources: Resources, session_count: int = 1) -> GeneratedAccount:
    user = _build_user(f"{uuid4().hex[:12]}@example.com", GENERATED_ACCOUNT_PASSWORD, "Inspector")
    with resources.database.begin() as session:
        users.insert_user(session, user)
        tokens = [
            start_session(session, resources.settings, user).token for _ in range(session_count)
        ]
    return GeneratedAccount(
        email=user.email,
        password=GENERATED_ACCOUNT_PASSWORD,
        user=UserProfile.model_validate(user),
        token=tokens[0],
        tokens=tokens,
    )


def _build_user(email: str, password: str, display_name: str) -> User:
    return User(email=email, password_hash=_hash_password_once(password), display_name=display_name)
