"""The tables."""

from keyday.models.accounts import DeletionRequest, User, UserSession, VerificationCode
from keyday.models.base import Base
from keyday.models.operations import PendingMail, RateLimitCounter
from keyday.models.records import AppliedBatch, Record
from keyday.models.shares import Share, ShareFile

__all__ = [
    "AppliedBatch",
    "Base",
    "DeletionRequest",
    "PendingMail",
    "RateLimitCounter",
    "Record",
    "Share",
    "ShareFile",
    "User",
    "UserSession",
    "VerificationCode",
]
