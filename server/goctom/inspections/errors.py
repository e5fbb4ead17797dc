from enum import auto

from goctom.core.errors import ErrorCode


class InspectionErrorCode(ErrorCode):
    ALREADY_APPROVED = auto()
    ALREADY_SUSPENDED = auto()
    OPERATOR_REQUIRED = auto()
