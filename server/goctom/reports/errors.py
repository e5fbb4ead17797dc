"""Error codes of the reports."""

from enum import auto

from goctom.core.errors import ErrorCode


class ReportErrorCode(ErrorCode):
    CHAIN_MISMATCH = auto()
