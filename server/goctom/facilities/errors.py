from enum import auto

from goctom.core.errors import ErrorCode


class FacilityErrorCode(ErrorCode):
    FACILITY_NOT_FOUND = auto()
    FACILITY_NOT_APPROVED = auto()
    FACILITY_SUSPENDED = auto()
    FACILITY_CODE_TAKEN = auto()
    WRONG_ROLE = auto()
    ALREADY_MEMBER = auto()
    MEMBER_NOT_FOUND = auto()
    OWNER_CANNOT_LEAVE = auto()
    INVITE_NOT_FOUND = auto()
    INVITE_EXPIRED = auto()
    INVITE_USED = auto()
    POND_NOT_FOUND = auto()
