"""Limits that the app also needs. The OpenAPI file publishes most of them."""

MAX_JSON_BYTES = 1024 * 1024
MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
MAX_PHOTOS_PER_RECORD = 6
MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 2000
MAX_PAGE_SIZE = 200

# A handover received more than this percentage short needs a note.
SHORTFALL_NOTE_PERCENT = 5

SIGN_IN_CODE_LENGTH = 8
INVITE_CODE_LENGTH = 8
TRACE_CODE_LENGTH = 10
