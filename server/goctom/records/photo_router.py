from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query, Response, UploadFile

from goctom.auth.dependencies import CurrentMember, OptionalMember
from goctom.core.dependencies import DatabaseSession
from goctom.core.fields import SHA256_PATTERN, Timestamp
from goctom.photos.encoding import encode_photo
from goctom.photos.schemas import PhotoReply, PhotoSize
from goctom.records import photo_access

router = APIRouter(tags=["photos"])


async def acquire_upload_slot() -> AsyncIterator[None]:
    yield


# A worker decodes one upload at a time, because the largest takes hundreds of megabytes. The other
# uploads wait here, before they take a database connection from other requests.
UPLOAD_SLOT = Depends(acquire_upload_slot, scope="function", max_concurrency=1)


@router.post("/photos", dependencies=[UPLOAD_SLOT])
def upload_photo(
    file: UploadFile,
    subject_id: Annotated[UUID, Form(alias="subjectId")],
    sha256: Annotated[str, Form(pattern=SHA256_PATTERN)],
    taken_at: Annotated[Timestamp, Form(alias="takenAt")],
    session: DatabaseSession,
    member: CurrentMember,
) -> PhotoReply:
    """Attach a JPEG, PNG or WebP image to a draft. The reply has the stored file's hash."""
    encoded = encode_photo(file.file.read(), sha256)
    return photo_access.attach_photo(session, member, subject_id, encoded, taken_at)


@router.get(
    "/photos/{photo_id}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
def get_photo(
    photo_id: UUID,
    session: DatabaseSession,
    viewer: OptionalMember,
    size: PhotoSize = PhotoSize.FULL,
    signature: Annotated[str | None, Query(pattern=SHA256_PATTERN)] = None,
) -> Response:
    """Public for a released product lot. Other photos need a reader's token or a signature."""
    content = photo_access.get_photo_content(session, viewer, photo_id, size, signature)
    headers = {"Cache-Control": "private, max-age=86400, immutable"}
    return Response(content, headers=headers, media_type="image/jpeg")


@router.delete("/photos/{photo_id}", status_code=204)
def delete_photo(photo_id: UUID, session: DatabaseSession, member: CurrentMember) -> None:
    """Remove a photo from a draft."""
    photo_access.delete_photo(session, member, photo_id)
