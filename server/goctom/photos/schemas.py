from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from goctom.core.schemas import ApiModel


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class PhotoReply(ApiModel):
    """URIs are relative to the API's origin.

    `uri` needs a bearer token until the product is released. `displayUri` and `thumbnailUri` are
    signed, need no token, and expire after one to two days.
    """

    id: UUID
    sha256: str
    taken_at: datetime
    uri: str
    display_uri: str
    thumbnail_uri: str
