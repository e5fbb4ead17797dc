"""Error codes of the record rules."""

from enum import auto

from goctom.core.errors import ErrorCode


class RecordErrorCode(ErrorCode):
    RECORD_NOT_FOUND = auto()
    RECORD_SEALED = auto()
    RECORD_ARCHIVED = auto()
    RECORD_NOT_SEALED = auto()
    RECORD_RECALLED = auto()
    DRAFT_CHANGED = auto()
    KIND_CHANGED = auto()
    ACTION_NOT_AVAILABLE = auto()
    SOURCE_NOT_FOUND = auto()
    SOURCE_NOT_SEALED = auto()
    DUPLICATE_SOURCE = auto()
    BATCH_CODE_TAKEN = auto()
    BATCH_CLOSED = auto()
    BATCH_IN_HANDOVER = auto()
    SEED_TEST_FAILED = auto()
    EXCEEDS_AVAILABLE = auto()
    EXCEEDS_INPUTS = auto()
    BELOW_USED = auto()
    WEIGHT_LOCKED = auto()
    LOT_NOT_HELD = auto()
    LOT_IN_HANDOVER = auto()
    MIXED_SPECIES = auto()
    MIXED_PONDS = auto()
    SPECIES_IN_USE = auto()
    DATE_IN_FUTURE = auto()
    DATE_TOO_EARLY = auto()
    DATE_TOO_LATE = auto()
    ARRIVAL_BEFORE_DEPARTURE = auto()
    ALREADY_ARRIVED = auto()
    ARRIVAL_REQUIRED = auto()
    NO_CHANGES = auto()
    FIELD_NOT_CORRECTABLE = auto()
    PRODUCT_NOT_RELEASED = auto()
