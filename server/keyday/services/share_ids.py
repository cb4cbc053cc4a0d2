import secrets

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
SHARE_ID_LENGTH = 12
# Crockford base32 reads O as 0, and I and L as 1. NUL is dropped because PostgreSQL rejects it.
CANONICAL_CHARACTERS = str.maketrans("OIL", "011", "- \0")


def generate_share_id() -> str:
    return "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(SHARE_ID_LENGTH))


def normalize_share_id(typed_id: str) -> str:
    return typed_id.upper().translate(CANONICAL_CHARACTERS)
