"""Error codes of recalls."""

from enum import auto

from goctom.core.errors import ErrorCode


class RecallErrorCode(ErrorCode):
    RECALL_NOT_FOUND = auto()
    ALREADY_RECALLED = auto()
