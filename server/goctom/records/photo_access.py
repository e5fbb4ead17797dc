"""Uploads, reads and deletes photos under the access rules of their record."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.auth.rate_limits import RateLimit, increment_attempt_count
from goctom.core.database import get_settings
from goctom.core.errors import NotFoundError
from goctom.facilities.access import require_writable
from goctom.models.photo import Photo
from goctom.models.record import Record, RecordStatus
from goctom.photos.attachments import add_photo, build_photo_reply, remove_photo
from goctom.photos.encoding import EncodedPhoto, encode_thumbnail
from goctom.photos.errors import PhotoErrorCode
from goctom.photos.schemas import PhotoReply, PhotoSize
from goctom.photos.signatures import is_signature_valid
from goctom.photos.storage import read_photo
from goctom.records.access import is_record_readable, lock_own_record, require_draft

# Bounds the disk space that one account can take. A full offline queue stays below it.
HOURLY_UPLOADS_PER_USER = 1200


class PhotoNotFoundError(NotFoundError):
    def __init__(self, photo_id: UUID) -> None:
        super().__init__(PhotoErrorCode.PHOTO_NOT_FOUND, f"Photo {photo_id} not found")


def attach_photo(
    session: Session, member: Member, record_id: UUID, encoded: EncodedPhoto, taken_at: datetime
) -> PhotoReply:
    """Attach a photo to a draft, which need not have reached the server yet.

    Uploading the same file again returns the first photo, even after the record is sealed.
    """
    require_writable(member)
    record = lock_own_record(session, member, record_id)
    photo = session.scalar(
        select(Photo).filter_by(
            subject_id=record_id, facility_id=member.facility_id, sha256=encoded.sha256
        )
    )
    if photo is None:
        _mark_draft_changed(record)
        increment_attempt_count(
            session, RateLimit("photo", member.user_id, HOURLY_UPLOADS_PER_USER)
        )
        photo = add_photo(session, member.facility_id, record_id, encoded, taken_at)
    return build_photo_reply(session, photo)


def delete_photo(session: Session, member: Member, photo_id: UUID) -> None:
    photo = session.get(Photo, photo_id)
    if photo is None or photo.facility_id != member.facility_id:
        raise PhotoNotFoundError(photo_id)
    require_writable(member)
    _mark_draft_changed(lock_own_record(session, member, photo.subject_id))
    remove_photo(session, photo)


def get_photo_content(
    session: Session, viewer: Member | None, photo_id: UUID, size: PhotoSize, signature: str | None
) -> bytes:
    photo = session.get(Photo, photo_id)
    if photo is None or not _can_read_photo(session, viewer, photo, signature):
        raise PhotoNotFoundError(photo_id)
    content = read_photo(get_settings(session).photo_directory, photo.sha256)
    return encode_thumbnail(content) if size == PhotoSize.THUMBNAIL else content


def _mark_draft_changed(record: Record | None) -> None:
    if record is not None:
        require_draft(record)
        record.version += 1


def _can_read_photo(
    session: Session, viewer: Member | None, photo: Photo, signature: str | None
) -> bool:
    if signature and is_signature_valid(get_settings(session), photo.id, signature):
        return True
    if viewer and viewer.facility_id == photo.facility_id:
        return True
    if viewer and is_record_readable(session, viewer, photo.subject_id):
        return True
    status = session.scalar(select(Record.status).where(Record.id == photo.subject_id))
    return status == RecordStatus.RELEASED
