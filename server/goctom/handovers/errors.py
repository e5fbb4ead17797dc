"""Error codes of the handover rules."""

from enum import auto

from goctom.core.errors import ErrorCode


class HandoverErrorCode(ErrorCode):
    HANDOVER_NOT_FOUND = auto()
    HANDOVER_DECIDED = auto()
    RECEIVER_NOT_APPROVED = auto()
    SENDER_NOT_APPROVED = auto()
    RECEIVER_ROLE_INVALID = auto()
    QUANTITY_NOT_WHOLE = auto()
    LOT_MOVES_WHOLE = auto()
    EXCEEDS_SENT = auto()
    SHORTFALL_NOTE_REQUIRED = auto()
