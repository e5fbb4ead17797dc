"""Adds the error codes and request limits to the OpenAPI file, which the app is generated from."""

from typing import Any

from fastapi import FastAPI

from goctom.core import limits
from goctom.core.errors import ErrorReply, list_error_codes

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorReply, "description": "The request is refused"},
    "5XX": {"model": ErrorReply, "description": "The request failed and may be retried"},
}


class GocTomApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        document["components"]["schemas"]["ErrorCode"] = {
            "title": "ErrorCode",
            "type": "string",
            "enum": list_error_codes(),
        }
        document["x-limits"] = {
            "maxPhotoBytes": limits.MAX_PHOTO_BYTES,
            "maxPhotoPixels": limits.MAX_PHOTO_PIXELS,
            "maxPhotosPerRecord": limits.MAX_PHOTOS_PER_RECORD,
            "maxNameLength": limits.MAX_NAME_LENGTH,
            "maxNoteLength": limits.MAX_NOTE_LENGTH,
            "maxPageSize": limits.MAX_PAGE_SIZE,
            "shortfallNotePercent": limits.SHORTFALL_NOTE_PERCENT,
            "signInCodeLength": limits.SIGN_IN_CODE_LENGTH,
            "inviteCodeLength": limits.INVITE_CODE_LENGTH,
            "traceCodeLength": limits.TRACE_CODE_LENGTH,
        }
        return document
