import re
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, EmailStr, StringConstraints

from keyday.schemas.base import Language, Schema, Timestamp, limit_text

CodePurpose = Literal["registration", "password_reset"]

TRIMMED = StringConstraints(strip_whitespace=True)

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, limit_text(128, min_length=8)]
DisplayName = Annotated[str, TRIMMED, limit_text(120, min_length=1)]
SignerName = Annotated[str, TRIMMED, limit_text(120)]
Code = Annotated[str, limit_text(20), AfterValidator(lambda code: re.sub(r"[\s-]", "", code))]


class VerificationCodeRequest(Schema):
    email: Email
    purpose: CodePurpose
    language: Language = "en"


class RegistrationRequest(Schema):
    email: Email
    code: Code
    password: NewPassword
    display_name: DisplayName
    language: Language = "en"


class PasswordResetRequest(Schema):
    email: Email
    code: Code
    password: NewPassword


class SignInRequest(Schema):
    email: Email
    password: Annotated[str, limit_text(128)]


class ProfileUpdate(Schema):
    """A field that is absent or null stays unchanged."""

    display_name: DisplayName | None = None
    signer_name: SignerName | None = None
    language: Language | None = None


class UserProfile(Schema):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    email: str
    display_name: str
    signer_name: str
    language: Language
    created_at: Timestamp


class SessionResponse(Schema):
    token: str
    user: UserProfile


class DeletionRequestResponse(Schema):
    requested_at: Timestamp
