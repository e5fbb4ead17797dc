"""The part of a facility that is sealed. It is public, so a farm's position is rounded."""

from decimal import Decimal

from goctom.ledger.canonical import format_decimal
from goctom.models.facility import Facility

COORDINATE_SCALE = 6


def build_facility_profile(facility: Facility) -> dict[str, object]:
    """Return the `data` of an approval, and of a later correction of the profile."""
    return {
        "code": facility.code,
        "name": facility.name,
        "role": facility.role,
        "district": facility.district,
        "lat": format_coordinate(facility.public_lat),
        "lng": format_coordinate(facility.public_lng),
    }


def format_coordinate(value: Decimal | None) -> str | None:
    return None if value is None else format_decimal(value, COORDINATE_SCALE)
