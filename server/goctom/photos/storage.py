"""Photo files, named by the SHA-256 of their content."""

import hashlib
import os
from pathlib import Path
from uuid import uuid4

import structlog

from goctom.core.errors import NotFoundError, UnavailableError
from goctom.photos.encoding import EncodedPhoto
from goctom.photos.errors import PhotoErrorCode

logger = structlog.get_logger()


class PhotoStorageError(UnavailableError):
    def __init__(self) -> None:
        super().__init__(
            PhotoErrorCode.PHOTO_STORAGE_UNAVAILABLE,
            "Photo storage is unavailable; try again shortly",
        )


def get_photo_path(directory: Path, sha256: str) -> Path:
    return directory / sha256[:2] / f"{sha256}.jpg"


def store_photo(directory: Path, photo: EncodedPhoto) -> None:
    try:
        _write_file(get_photo_path(directory, photo.sha256), photo.content)
    except OSError as error:
        logger.exception("photo_not_stored", directory=str(directory), reason=error.strerror)
        raise PhotoStorageError from error


def read_photo(directory: Path, sha256: str) -> bytes:
    """Return the file's content, unless it has been replaced since it was stored."""
    path = get_photo_path(directory, sha256)
    try:
        content = path.read_bytes()
    except OSError as error:
        logger.exception("photo_not_read", path=str(path), reason=error.strerror)
        raise PhotoStorageError from error
    if hashlib.sha256(content).hexdigest() != sha256:
        logger.error("photo_altered", path=str(path))
        raise NotFoundError(PhotoErrorCode.PHOTO_NOT_FOUND, f"No stored file has the hash {sha256}")
    return content


def _write_file(path: Path, content: bytes) -> None:
    """Write atomically and durably: after a crash, a sealed hash must still have its file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        temporary_path.write_bytes(content)
        _sync_path(temporary_path)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    _sync_path(path.parent)


def _sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
