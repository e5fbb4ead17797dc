"""The addresses that replies link to."""

from uuid import UUID

from goctom.core.settings import Settings


def build_trace_url(settings: Settings, trace_code: str) -> str:
    """Return the address of the public page, which is also the content of the QR code."""
    return f"{settings.public_url}/t/{trace_code}"


def build_photo_uri(photo_id: UUID | str) -> str:
    return f"/photos/{photo_id}"
