import base64
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.device import get_error
from tests.factories import build_image
from workshops.models import Upload


def upload_and_read(client, body):
    data_uri = client.get(client.post("/uploads", body).json()["uri"]).json()["dataUri"]
    return Image.open(BytesIO(base64.b64decode(data_uri.partition(",")[2])))


def test_large_photo_is_downscaled(client):
    image = upload_and_read(client, build_image(size=(4000, 3000), image_format="JPEG"))

    assert (image.format, image.size) == ("JPEG", (800, 600))


def test_transparent_logo_stays_transparent(client):
    image = upload_and_read(client, build_image(mode="RGBA"))

    assert (image.format, image.getpixel((0, 0))[3]) == ("PNG", 0)


def test_photo_is_turned_upright_and_loses_its_metadata(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "An"

    image = upload_and_read(client, build_image(size=(40, 20), image_format="JPEG", exif=exif))

    assert (image.size, dict(image.getexif())) == ((20, 40), {})


@pytest.mark.parametrize(
    "base64_text",
    [
        base64.b64encode(b'<svg xmlns="http://www.w3.org/2000/svg"/>').decode(),
        build_image(size=(300, 300))["base64"][:120],
        "không phải base64",
    ],
    ids=["svg", "truncated", "text"],
)
def test_content_that_is_not_an_image_is_refused(client, base64_text):
    response = client.post("/uploads", {"base64": base64_text})

    assert (get_error(response), Upload.objects.count()) == ((422, "invalid_image"), 0)


def test_small_file_with_too_many_pixels_is_refused(client):
    response = client.post("/uploads", build_image(size=(6000, 5000), mode="1"))

    assert get_error(response) == (413, "image_too_large")


def test_upload_can_be_the_workshops_logo(client, stored):
    client.save("/workshop/settings", {**stored.settings, "logoUri": stored.upload_uri})

    assert client.pull()["workshop"]["logoUri"] == stored.upload_uri
