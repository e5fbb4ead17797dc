from enum import auto

from goctom.core.errors import ErrorCode, NotFoundError


class TraceErrorCode(ErrorCode):
    PRODUCT_NOT_FOUND = auto()


class ProductNotFoundError(NotFoundError):
    """Malformed, unknown and unreleased codes are indistinguishable."""

    def __init__(self) -> None:
        super().__init__(TraceErrorCode.PRODUCT_NOT_FOUND, "No product found for this code")
