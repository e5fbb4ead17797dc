"""Checks an uploaded image by its content and re-encodes it upright, without metadata."""

import hashlib
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from goctom.core.errors import RuleError, TooLargeError
from goctom.core.limits import MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS
from goctom.photos.errors import PhotoErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_DIMENSIONS = (2560, 2560)
THUMBNAIL_DIMENSIONS = (480, 480)
JPEG_QUALITY = 85


@dataclass(frozen=True)
class EncodedPhoto:
    content: bytes
    sha256: str


def encode_photo(upload: bytes, upload_sha256: str) -> EncodedPhoto:
    """Return `upload` as a JPEG. `upload_sha256` is the client's hash of the bytes that it sent."""
    if len(upload) > MAX_PHOTO_BYTES:
        raise TooLargeError(
            PhotoErrorCode.PHOTO_TOO_LARGE,
            f"The photo has {len(upload)} bytes; the limit is {MAX_PHOTO_BYTES}",
            field="file",
            params={"limit": MAX_PHOTO_BYTES},
        )
    if hashlib.sha256(upload).hexdigest() != upload_sha256.lower():
        raise RuleError(
            PhotoErrorCode.PHOTO_HASH_MISMATCH,
            "sha256 does not match the uploaded file",
            field="sha256",
        )
    image = _decode_image(upload)
    content = _encode_jpeg(image)
    return EncodedPhoto(content, hashlib.sha256(content).hexdigest())


def encode_thumbnail(content: bytes) -> bytes:
    """Downscale a stored photo. Thumbnails are not stored, because no sealed hash covers them."""
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        # A reducing gap of 1 lets the JPEG decoder skip most of the pixels.
        image.thumbnail(THUMBNAIL_DIMENSIONS, reducing_gap=1)
        return _encode_jpeg(image)


def _decode_image(upload: bytes) -> Image.Image:
    try:
        # Image.open reads only the header, so the dimensions are checked before any decoding.
        with Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PHOTO_PIXELS:
                raise Image.DecompressionBombError
            image.thumbnail(MAX_DIMENSIONS)
            return _copy_pixels(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise TooLargeError(
            PhotoErrorCode.PHOTO_TOO_MANY_PIXELS,
            f"The photo has more than {MAX_PHOTO_PIXELS} pixels",
            field="file",
            params={"limit": MAX_PHOTO_PIXELS},
        ) from error
    except UnidentifiedImageError as error:
        raise RuleError(
            PhotoErrorCode.PHOTO_FORMAT_UNSUPPORTED,
            "The file is not a JPEG, PNG or WebP image",
            field="file",
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise RuleError(
            PhotoErrorCode.PHOTO_CORRUPT, "The image is truncated or corrupt", field="file"
        ) from error


def _copy_pixels(image: Image.Image) -> Image.Image:
    """Draw `image` on a new white image, which has no EXIF, XMP, comment or transparency."""
    pixels = image.convert("RGBA")
    copy = Image.new("RGB", image.size, "white")
    copy.paste(pixels, mask=pixels)
    return copy


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
