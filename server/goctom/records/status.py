"""The status of each sealed record as a function of what has happened to it."""

from decimal import Decimal

from goctom.models.record import RecordStatus


def derive_seed_batch_status(is_closed: bool, available_qty: Decimal | int) -> RecordStatus:
    if is_closed:
        return RecordStatus.CLOSED
    return RecordStatus.SEALED if available_qty > 0 else RecordStatus.HANDED_OVER


def derive_cycle_status(has_logs: bool, has_harvests: bool, holds_harvest: bool) -> RecordStatus:
    if has_harvests:
        return RecordStatus.HARVESTED if holds_harvest else RecordStatus.HANDED_OVER
    return RecordStatus.GROWING if has_logs else RecordStatus.SEALED


def derive_lot_status(
    has_open_handover: bool, is_received: bool, available_kg: Decimal
) -> RecordStatus:
    if has_open_handover:
        return RecordStatus.IN_TRANSIT
    if available_kg <= 0:
        return RecordStatus.PROCESSED
    return RecordStatus.RECEIVED if is_received else RecordStatus.SEALED


def derive_trip_status(has_arrived: bool) -> RecordStatus:
    return RecordStatus.ARRIVED if has_arrived else RecordStatus.SEALED


def derive_product_status(is_released: bool) -> RecordStatus:
    return RecordStatus.RELEASED if is_released else RecordStatus.SEALED
