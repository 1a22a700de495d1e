"""Attempt limits per subject: an email address or user id.

No limit is per IP address, because a whole crew can share one hotspot.
"""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.auth.errors import TooManyAttemptsError
from crewlight.auth.models import AttemptCounter
from crewlight.core.clock import get_current_time


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_attempts: int
    window: timedelta


def _build_key(rate_limit: RateLimit, subject: str) -> str:
    return hashlib.sha256(f"{rate_limit.action}:{subject}".encode()).hexdigest()


async def record_attempt(session: AsyncSession, rate_limit: RateLimit, subject: str) -> None:
    """Count one attempt, or raise TooManyAttemptsError. The row lock serializes attempts."""
    key, now = _build_key(rate_limit, subject), get_current_time()
    await session.execute(
        delete(AttemptCounter).where(AttemptCounter.key == key, AttemptCounter.expires_at <= now)
    )
    result = await session.execute(
        insert(AttemptCounter)
        .values(key=key, attempt_count=1, expires_at=now + rate_limit.window)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key],
            set_={"attempt_count": AttemptCounter.attempt_count + 1},
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > rate_limit.max_attempts:
        raise TooManyAttemptsError(minutes=math.ceil((expires_at - now) / timedelta(minutes=1)))


async def reset_attempts(session: AsyncSession, rate_limit: RateLimit, subject: str) -> None:
    key = _build_key(rate_limit, subject)
    await session.execute(delete(AttemptCounter).where(AttemptCounter.key == key))
