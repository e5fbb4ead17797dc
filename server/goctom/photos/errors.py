from enum import auto

from goctom.core.errors import ErrorCode


class PhotoErrorCode(ErrorCode):
    PHOTO_NOT_FOUND = auto()
    PHOTO_MISSING = auto()
    PHOTO_TOO_LARGE = auto()
    PHOTO_TOO_MANY_PIXELS = auto()
    PHOTO_FORMAT_UNSUPPORTED = auto()
    PHOTO_CORRUPT = auto()
    PHOTO_HASH_MISMATCH = auto()
    PHOTO_STORAGE_UNAVAILABLE = auto()
    TOO_MANY_PHOTOS = auto()
