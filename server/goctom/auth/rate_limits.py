"""Hourly attempt limits, counted in PostgreSQL so that all workers and hosts share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from goctom.core.calendar import get_current_time
from goctom.core.errors import CommonErrorCode, RateLimitError
from goctom.models.account import RateLimitCounter

WINDOW = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    """At most `max_attempts` of `action` by `subject` in the hour after the first attempt."""

    action: str
    subject: str
    max_attempts: int

    @property
    def key(self) -> str:
        # Hashed, because the subject can be an email or IP address.
        return f"{self.action}:{hashlib.sha256(self.subject.encode()).hexdigest()}"


def increment_attempt_count(session: Session, limit: RateLimit) -> None:
    """Count one attempt, or raise RateLimitError.

    To count an attempt that may fail, commit before making it: a rollback would undo the count.
    """
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    attempt_count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(key=limit.key, attempt_count=1, expires_at=now + WINDOW)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + WINDOW), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    ).one()
    if attempt_count > limit.max_attempts:
        raise RateLimitError(
            CommonErrorCode.RATE_LIMITED,
            f"The limit of {limit.max_attempts} attempts per hour is reached",
            retry_after_seconds=get_seconds_until(expires_at),
        )


def decrement_attempt_count(session: Session, limit: RateLimit) -> None:
    session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == limit.key)
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


def get_seconds_until(instant: datetime) -> int:
    return max(1, math.ceil((instant - get_current_time()).total_seconds()))
