import base64
from io import BytesIO
from uuid import UUID

from django.core.files.base import ContentFile
from PIL import Image, ImageOps

from config.limits import MAX_REQUEST_BYTES
from core.errors import InvalidInputError, TooLargeError
from workshops.models import Upload

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF", "AVIF"]
MAX_DECODED_PIXELS = 25_000_000
# Devices cache an upload for offline documents, in storage values under 1 MB.
MAX_SIDE_PX = 800
MAX_TRANSPARENT_SIDE_PX = 400


def create_upload(*, workshop_id: UUID, base64_text: str) -> Upload:
    content, image_format = encode_image(decode_image(base64_text))
    upload = Upload(workshop_id=workshop_id, content_type=f"image/{image_format}")
    upload.file.save(f"{upload.id}.{image_format}", ContentFile(content))
    return upload


def decode_image(base64_text: str) -> Image.Image:
    try:
        content = base64.b64decode(base64_text)
        if len(content) > MAX_REQUEST_BYTES:
            raise TooLargeError("image_too_large", f"The image exceeds {MAX_REQUEST_BYTES} bytes.")
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        # A JPEG then decodes at a reduced scale, so a camera's full resolution is accepted.
        image.draft(None, (MAX_SIDE_PX, MAX_SIDE_PX))
        if image.width * image.height > MAX_DECODED_PIXELS:
            raise Image.DecompressionBombError
        return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        message = f"The image exceeds {MAX_DECODED_PIXELS} pixels."
        raise TooLargeError("image_too_large", message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = f"The content is not an image in one of {', '.join(ACCEPTED_FORMATS)}."
        raise InvalidInputError("invalid_image", message, field="base64") from error


def encode_image(image: Image.Image) -> tuple[bytes, str]:
    """Return the downscaled pixels without metadata, as PNG if any is transparent, else JPEG."""
    output = BytesIO()
    image.info.clear()
    if image.getchannel("A").getextrema() == (255, 255):
        image.thumbnail((MAX_SIDE_PX, MAX_SIDE_PX))
        image.convert("RGB").save(output, "JPEG", quality=88)
        return output.getvalue(), "jpeg"
    image.thumbnail((MAX_TRANSPARENT_SIDE_PX, MAX_TRANSPARENT_SIDE_PX))
    image.save(output, "PNG")
    return output.getvalue(), "png"


def read_data_uri(upload: Upload) -> str:
    with upload.file.open("rb") as file:
        return f"data:{upload.content_type};base64,{base64.b64encode(file.read()).decode()}"
