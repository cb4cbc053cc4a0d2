import hmac
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

from keyday.settings import Settings

_password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# Each hash allocates 19 MB. Two dedicated threads bound the memory of a burst of sign-ins.
_executor = ThreadPoolExecutor(2, "argon2")


def hash_password(password: str) -> str:
    return _executor.submit(_password_context.hash, _normalize_password(password)).result()


def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash=None`, passlib verifies a dummy hash, which takes the same time."""
    return _executor.submit(
        _password_context.verify, _normalize_password(password), password_hash
    ).result()


def compute_digest(settings: Settings, *parts: str) -> str:
    """Returns a keyed digest, for values too short to be stored as a plain hash."""
    key = settings.signing_secret.get_secret_value().encode()
    return hmac.new(key, "\n".join(parts).encode(), "sha256").hexdigest()


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether an accented letter is one code point or two.
    return unicodedata.normalize("NFC", password)
