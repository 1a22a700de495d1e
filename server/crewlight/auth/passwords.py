import bcrypt

from crewlight.core.concurrency import run_cpu_bound
from crewlight.core.settings import get_settings
from crewlight.core.text import normalize_unicode

# bcrypt raises on longer input.
MAX_PASSWORD_BYTES = 72


def encode_password(password: str) -> bytes:
    """Encode in NFC, because keyboards differ in how they compose accented letters."""
    return normalize_unicode(password).encode()


async def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_settings().password_hash_rounds)
    return (await run_cpu_bound(bcrypt.hashpw, encode_password(password), salt)).decode()


async def verify_password(password: str, password_hash: str) -> bool:
    return await run_cpu_bound(bcrypt.checkpw, encode_password(password), password_hash.encode())
