"""The photo rows of a record. Callers check that the record may be read or changed."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from goctom.core.database import get_settings
from goctom.core.errors import RuleError
from goctom.core.limits import MAX_PHOTOS_PER_RECORD
from goctom.core.sql import match_any
from goctom.core.urls import build_photo_uri
from goctom.models.photo import Photo
from goctom.photos.cleanup import mark_file_removed, unmark_file_removed
from goctom.photos.encoding import EncodedPhoto
from goctom.photos.errors import PhotoErrorCode
from goctom.photos.schemas import PhotoReply, PhotoSize
from goctom.photos.signatures import sign_photo_id
from goctom.photos.storage import store_photo

_SELECT_PHOTOS = (
    select(Photo).where(match_any(Photo.subject_id)).order_by(Photo.created_at, Photo.id)
)


def add_photo(
    session: Session, facility_id: UUID, subject_id: UUID, encoded: EncodedPhoto, taken_at: datetime
) -> Photo:
    photo_count = session.scalars(
        select(func.count()).where(Photo.subject_id == subject_id, Photo.facility_id == facility_id)
    ).one()
    if photo_count >= MAX_PHOTOS_PER_RECORD:
        raise RuleError(
            PhotoErrorCode.TOO_MANY_PHOTOS,
            f"A record has at most {MAX_PHOTOS_PER_RECORD} photos",
            field="file",
            params={"limit": MAX_PHOTOS_PER_RECORD},
        )
    unmark_file_removed(session, encoded.sha256)
    store_photo(get_settings(session).photo_directory, encoded)
    photo = Photo(
        facility_id=facility_id, subject_id=subject_id, sha256=encoded.sha256, taken_at=taken_at
    )
    session.add(photo)
    session.flush()
    return photo


def remove_photo(session: Session, photo: Photo) -> None:
    session.delete(photo)
    mark_file_removed(session, photo.sha256)


def retain_photos(
    session: Session, facility_id: UUID, subject_id: UUID, photo_ids: Collection[UUID] | None
) -> None:
    """Delete a draft's photos except `photo_ids`. None retains all that its facility uploaded."""
    photos = session.scalars(_SELECT_PHOTOS, {"ids": [subject_id]}).all()
    uploaded_ids = {photo.id for photo in photos if photo.facility_id == facility_id}
    retained_ids = uploaded_ids if photo_ids is None else set(photo_ids)
    if missing_ids := retained_ids - uploaded_ids:
        raise RuleError(
            PhotoErrorCode.PHOTO_MISSING,
            f"Photo {min(missing_ids)} was not uploaded for record {subject_id}",
            field="photoIds",
        )
    for photo in photos:
        if photo.id not in retained_ids:
            remove_photo(session, photo)


def load_photo_replies(
    session: Session, subject_ids: Iterable[UUID]
) -> dict[UUID, list[PhotoReply]]:
    """Return each subject's photos in upload order. A subject without photos maps to []."""
    photos = session.scalars(_SELECT_PHOTOS, {"ids": subject_ids})
    photos_by_subject: dict[UUID, list[PhotoReply]] = defaultdict(list)
    for photo in photos:
        photos_by_subject[photo.subject_id].append(build_photo_reply(session, photo))
    return photos_by_subject


def build_photo_reply(session: Session, photo: Photo) -> PhotoReply:
    uri = build_photo_uri(photo.id)
    signed_uri = f"{uri}?signature={sign_photo_id(get_settings(session), photo.id)}"
    return PhotoReply(
        id=photo.id,
        sha256=photo.sha256,
        taken_at=photo.taken_at,
        uri=uri,
        display_uri=signed_uri,
        thumbnail_uri=f"{signed_uri}&size={PhotoSize.THUMBNAIL}",
    )
