import hashlib
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.factories.responses import get_refusal
from tests.support.photos import build_image, upload_photo

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


@pytest.fixture
def farm(accounts):
    return accounts.create_member("farm")


def get_stored_content(farm, content, uri_field="uri"):
    return farm.get(upload_photo(farm, uuid4(), content).json()[uri_field]).content


def test_reply_has_hash_of_stored_file(farm):
    photo = upload_photo(farm, uuid4()).json()

    assert hashlib.sha256(farm.get(photo["uri"]).content).hexdigest() == photo["sha256"]


def test_photo_is_rotated_upright(farm):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = get_stored_content(farm, build_image(size=(64, 48), exif=exif))

    assert Image.open(BytesIO(content)).size == (48, 64)


def test_metadata_is_removed(farm):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"private"}

    content = get_stored_content(farm, build_image(exif=exif, comment="private", xmp=b"private"))

    assert Image.open(BytesIO(content)).getexif() == {}
    assert b"private" not in content


@pytest.mark.parametrize(
    ("uri_field", "expected_size"), [("displayUri", (2560, 1920)), ("thumbnailUri", (480, 360))]
)
def test_large_photo_is_downscaled(farm, uri_field, expected_size):
    content = get_stored_content(farm, build_image(size=(4000, 3000)), uri_field)

    assert Image.open(BytesIO(content)).size == expected_size


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_format_is_detected_from_content(farm, image_format):
    content = build_image(image_format=image_format)

    assert upload_photo(farm, uuid4(), content, content_type="image/jpg").status_code == 200


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (HEIC_HEADER, "photo_format_unsupported"),
        (b"<svg onload='alert(1)'/>", "photo_format_unsupported"),
        (b"", "photo_format_unsupported"),
        (build_image(size=(640, 480))[:-1000], "photo_corrupt"),
    ],
    ids=["heic", "svg", "empty", "truncated"],
)
def test_unreadable_file_is_refused(farm, content, expected_code):
    assert get_refusal(upload_photo(farm, uuid4(), content)) == (422, expected_code, "file")


def test_upload_with_incorrect_hash_is_refused(farm):
    response = upload_photo(farm, uuid4(), sha256="0" * 64)

    assert get_refusal(response) == (422, "photo_hash_mismatch", "sha256")
