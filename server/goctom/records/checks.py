"""Comparisons that refuse a value and name its request field."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal

from goctom.core.calendar import get_vietnam_today
from goctom.core.errors import RuleError
from goctom.models.record import Species
from goctom.records.errors import RecordErrorCode


def require_date_between(
    field: str, value: date, *, earliest: date | None = None, latest: date | None = None
) -> None:
    """Refuse a `value` in the future or outside the inclusive bounds."""
    if value > get_vietnam_today():
        raise RuleError(
            RecordErrorCode.DATE_IN_FUTURE, f"{field} {value} is in the future", field=field
        )
    if earliest is not None:
        require_date_from(field, value, earliest)
    if latest is not None and value > latest:
        raise RuleError(
            RecordErrorCode.DATE_TOO_LATE,
            f"{field} {value} must be on or before {latest}",
            field=field,
            params={"latest": latest},
        )


def require_date_from(field: str, value: date, earliest: date) -> None:
    if value < earliest:
        raise RuleError(
            RecordErrorCode.DATE_TOO_EARLY,
            f"{field} {value} must be on or after {earliest}",
            field=field,
            params={"earliest": earliest},
        )


def require_available(field: str, quantity: Decimal | int, available: Decimal) -> None:
    if quantity > available:
        raise RuleError(
            RecordErrorCode.EXCEEDS_AVAILABLE,
            f"{field} {quantity} exceeds the available balance of {available.normalize():f}",
            field=field,
            params={"available": available},
        )


def require_not_below_used(field: str, quantity: Decimal | int, used: Decimal) -> None:
    if quantity < used:
        raise RuleError(
            RecordErrorCode.BELOW_USED,
            f"{field} {quantity} is below the {used.normalize():f} already used or sent",
            field=field,
            params={"minimum": used},
        )


def get_single_species(field: str, source_species: Iterable[Species]) -> Species:
    distinct_species = sorted(set(source_species))
    if len(distinct_species) > 1:
        raise RuleError(
            RecordErrorCode.MIXED_SPECIES,
            f"{field} must be of one species, got {' and '.join(distinct_species)}",
            field=field,
        )
    return distinct_species[0]
