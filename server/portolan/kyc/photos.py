"""ID photos: validated, re-encoded without metadata, and encrypted at rest."""

from io import BytesIO

from PIL import Image, ImageOps

from portolan.core.encryption import get_cipher
from portolan.core.errors import FieldError
from portolan.core.storage import open_file
from portolan.core.thread_pool import run_in_thread

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIZE = (2400, 2400)
JPEG_QUALITY = 90
# Pillow reports a corrupt file with any of these.
DECODING_ERRORS = (OSError, SyntaxError, ValueError)


class InvalidPhotoError(FieldError):
    def __init__(self) -> None:
        super().__init__("photo", "photo_invalid", "expected a JPEG, PNG or WebP image")


class PhotoTooLargeError(FieldError):
    def __init__(self) -> None:
        super().__init__(
            "photo", "photo_too_large", f"expected at most {MAX_PIXEL_COUNT} pixels"
        )


def sanitize_photo(upload: bytes) -> bytes:
    """Return upload as an upright JPEG that contains only its pixels."""
    try:
        # This reads only the header, so an oversized image is never decoded.
        image = Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except DECODING_ERRORS as error:
        raise InvalidPhotoError from error
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise PhotoTooLargeError
    photo = run_in_thread(lambda: encode_jpeg(image))
    if photo is None:
        raise InvalidPhotoError
    return photo


def encode_jpeg(image: Image.Image) -> bytes | None:
    """Return None if the pixel data of image is corrupt."""
    try:
        upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except DECODING_ERRORS:
        return None
    upright_image.thumbnail(MAX_STORED_SIZE)
    upright_image.info.clear()
    output = BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def write_photo(photo_ref: str, photo: bytes) -> None:
    with open_file(photo_ref, "wb") as file:
        file.write(get_cipher().encrypt(photo))


def read_photo(photo_ref: str) -> bytes:
    with open_file(photo_ref, "rb") as file:
        return get_cipher().decrypt(file.read())
