from io import BytesIO

import pytest
from PIL import ExifTags, Image, UnidentifiedImageError

from portolan.core.storage import open_file
from portolan.kyc.photos import read_photo
from portolan.kyc.service import get_onboarding_submission
from tests.support.kyc import create_photo, submit_kyc

MEGABYTE = 1024 * 1024
ROTATE_90_ORIENTATION = 6


def read_stored_photo(user):
    return read_photo(get_onboarding_submission(user).photo_ref)


def open_stored_photo(user):
    return Image.open(BytesIO(read_stored_photo(user)))


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")],
)
def test_photo_is_stored_as_jpeg(client, user, image_format, mode):
    submit_kyc(client, create_photo(image_format=image_format, mode=mode))

    assert open_stored_photo(user).format == "JPEG"


def test_photo_is_encrypted_at_rest(client, user):
    submit_kyc(client)

    photo_ref = get_onboarding_submission(user).photo_ref
    with open_file(photo_ref, "rb") as file, pytest.raises(UnidentifiedImageError):
        Image.open(file)


def test_metadata_is_removed(client, user):
    exif = create_exif(ExifTags.Base.ImageDescription, "private")

    submit_kyc(client, create_photo(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in read_stored_photo(user)


def test_exif_orientation_is_applied(client, user):
    exif = create_exif(ExifTags.Base.Orientation, ROTATE_90_ORIENTATION)

    submit_kyc(client, create_photo(size=(640, 400), exif=exif))

    assert open_stored_photo(user).size == (400, 640)


@pytest.mark.parametrize(
    "photo",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"%PDF-1.7", id="pdf"),
        pytest.param(create_photo(image_format="GIF"), id="gif"),
        pytest.param(create_photo()[:-1000], id="truncated"),
    ],
)
def test_unreadable_photo_is_a_field_error(client, photo):
    response = submit_kyc(client, photo)

    assert response.json["details"]["fields"] == {"photo": "photo_invalid"}


def test_photo_over_25_megapixels_is_a_field_error(client):
    response = submit_kyc(client, create_photo((5001, 5000), "PNG", mode="1"))

    assert response.json["details"]["fields"] == {"photo": "photo_too_large"}


@pytest.mark.parametrize(("megabytes", "expected_status"), [(9, 202), (10, 413)])
def test_body_limit_is_10_megabytes(client, megabytes, expected_status):
    padded_photo = create_photo() + bytes(megabytes * MEGABYTE)

    assert submit_kyc(client, padded_photo).status_code == expected_status


def test_other_routes_keep_the_default_body_limit(client):
    response = client.patch("/me", json={"displayCurrency": "x" * MEGABYTE})

    assert response.status_code == 413
