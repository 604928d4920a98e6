"""Re-encoding of an uploaded photo."""

from io import BytesIO

from PIL import Image, ImageOps

from markwell.errors import ApiError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_EDGE_PIXELS = 1600
JPEG_QUALITY = 80
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


class PhotoTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"file exceeds {MAX_PHOTO_BYTES} bytes or {MAX_PIXEL_COUNT} pixels."
        super().__init__(413, "photo_too_large", message)


def reencode_photo(content: bytes) -> bytes:
    """Return an upright JPEG of at most `MAX_EDGE_PIXELS`, without the source's metadata."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError
    try:
        source = _decode_image(content)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        message = f"file is not a readable image in one of {', '.join(ACCEPTED_FORMATS)}."
        raise ApiError(422, "photo_unreadable", message) from error
    # A new image has none of the source's EXIF, XMP or comments, and flattens transparency.
    photo = Image.new("RGB", source.size, "white")
    photo.paste(source, mask=source)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise PhotoTooLargeError
        image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        return ImageOps.exif_transpose(image).convert("RGBA")
