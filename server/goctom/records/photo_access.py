"""Uploads, reads and deletes photos under the access rules of their record."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from goctom.auth.caller import Member
from goctom.auth.rate_limits import RateLimit, increment_attempt_count
from goctom.core.database import get_settings
from goctom.core.errors import ConflictError, NotFoundError
from goctom.facilities.access import require_writable
from goctom.models.photo import Photo
from goctom.models.record import Record, RecordStatus
from goctom.photos.attachments import add_photo, build_photo_reply
from goctom.photos.encoding import EncodedPhoto, encode_thumbnail
from goctom.photos.errors import PhotoErrorCode
from goctom.photos.schemas import PhotoReply, PhotoSize
from goctom.photos.signatures import is_signature_valid
from goctom.photos.storage import read_photo
from goctom.records.access import is_record_readable
from goctom.records.errors import RecordErrorCode
from goctom.records.storage.client_ids import lock_client_id
from goctom.records.storage.repository import RecordNotFoundError, lock_records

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
    record = _lock_own_record(session, member, record_id)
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
    _mark_draft_changed(_lock_own_record(session, member, photo.subject_id))
    session.delete(photo)


def get_photo_content(
    session: Session, viewer: Member | None, photo_id: UUID, size: PhotoSize, signature: str | None
) -> bytes:
    photo = session.get(Photo, photo_id)
    if photo is None or not _can_read_photo(session, viewer, photo, signature):
        raise PhotoNotFoundError(photo_id)
    content = read_photo(get_settings(session).photo_directory, photo.sha256)
    return encode_thumbnail(content) if size == PhotoSize.THUMBNAIL else content


def _lock_own_record(session: Session, member: Member, record_id: UUID) -> Record | None:
    """Keep the record from being created or sealed until the transaction ends."""
    require_writable(member)
    lock_client_id(session, record_id)
    record = lock_records(session, [record_id]).get(record_id)
    if record is not None and record.facility_id != member.facility_id:
        raise RecordNotFoundError(record_id)
    return record


def _mark_draft_changed(record: Record | None) -> None:
    if record is None:
        return
    if record.status != RecordStatus.DRAFT:
        raise ConflictError(
            RecordErrorCode.RECORD_SEALED if record.is_sealed else RecordErrorCode.RECORD_ARCHIVED,
            f"The photos of record {record.id} cannot change, because it is {record.status}",
        )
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
