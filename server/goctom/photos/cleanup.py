"""Deletes the files of photos that were removed from drafts.

Several photos can share one file, so a file is only marked at first and deleted by a later job.
"""

from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from goctom.core.calendar import get_current_time
from goctom.core.database import get_settings
from goctom.models.ledger import LedgerEvent
from goctom.models.photo import Photo, RemovedPhoto
from goctom.photos.storage import get_photo_path

# Far longer than a backup takes, so that every photo in a database dump still has its file.
REMOVED_FILE_RETENTION = timedelta(days=7)


def mark_file_removed(session: Session, sha256: str) -> None:
    values = {"removed_at": get_current_time()}
    session.execute(
        insert(RemovedPhoto)
        .values(sha256=sha256, **values)
        .on_conflict_do_update(index_elements=[RemovedPhoto.sha256], set_=values)
    )


def unmark_file_removed(session: Session, sha256: str) -> None:
    """Call this before writing the file: it waits for a job that is deleting the same file."""
    session.execute(delete(RemovedPhoto).where(RemovedPhoto.sha256 == sha256))


def delete_removed_files(session: Session) -> None:
    """Delete each file whose mark has expired, unless a photo row or a ledger event names it."""
    is_expired = RemovedPhoto.removed_at < get_current_time() - REMOVED_FILE_RETENTION
    expired_marks = delete(RemovedPhoto).where(is_expired).returning(RemovedPhoto.sha256)
    hashes = set(session.scalars(expired_marks))
    if not hashes:
        return
    for sha256 in hashes - _find_used_hashes(session, hashes):
        get_photo_path(get_settings(session).photo_directory, sha256).unlink(missing_ok=True)


def _find_used_hashes(session: Session, hashes: set[str]) -> set[str]:
    # The ledger is read too, because the row of a sealed photo may have been tampered with.
    hash_list = func.substring(LedgerEvent.payload, r'"photos":\["([^\]]+)"\]')
    used = (
        select(func.unnest(func.string_to_array(hash_list, '","')).label("sha256"))
        .where(LedgerEvent.payload.contains('"photos":["'))
        .union_all(select(Photo.sha256))
        .subquery()
    )
    return set(session.scalars(select(used).where(used.c.sha256.in_(hashes))))
