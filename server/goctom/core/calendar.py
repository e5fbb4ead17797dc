"""The clock, and calendar dates in Vietnam, where every date rule is evaluated."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

VIETNAM_TIME_ZONE = ZoneInfo("Asia/Ho_Chi_Minh")


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))


def truncate_to_milliseconds(instant: datetime) -> datetime:
    """Return `instant` in UTC at the precision that the ledger seals."""
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


def to_vietnam_date(instant: datetime) -> date:
    return instant.astimezone(VIETNAM_TIME_ZONE).date()


def get_vietnam_today() -> date:
    return to_vietnam_date(get_current_time())


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, VIETNAM_TIME_ZONE)
