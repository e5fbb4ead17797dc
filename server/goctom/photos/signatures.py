"""Signs photo URLs, so that an image view can load a private photo without a token."""

import hmac
from uuid import UUID

from goctom.core.calendar import get_current_time
from goctom.core.settings import Settings


def sign_photo_id(settings: Settings, photo_id: UUID) -> str:
    """Return today's signature. It is the same all day, so that clients can cache the image."""
    return _compute_signature(settings, photo_id, get_current_time().toordinal())


def is_signature_valid(settings: Settings, photo_id: UUID, signature: str) -> bool:
    """Accept today's and yesterday's signatures."""
    today = get_current_time().toordinal()
    return any(
        hmac.compare_digest(signature, _compute_signature(settings, photo_id, day_number))
        for day_number in (today, today - 1)
    )


def _compute_signature(settings: Settings, photo_id: UUID, day_number: int) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"photo:{photo_id}:{day_number}".encode(), "sha256").hex()
