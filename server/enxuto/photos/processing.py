"""Validates an uploaded JPEG and re-encodes its pixels, which discards all metadata."""

from io import BytesIO

from PIL import Image, ImageOps

from enxuto.photos.models import PhotoFile

MAX_PHOTO_BYTES = 400 * 1024
MAX_PHOTO_SIDE_PX = 1600
THUMBNAIL_SIDE_PX = 480
JPEG_QUALITIES = (85, 75, 60, 45, 30, 15, 5)

# The decoder traverses the whole image once per scan. Ordinary encoders write at most 18 scans.
MAX_SCAN_COUNT = 100
START_OF_SCAN_MARKER = b"\xff\xda"


class InvalidPhotoError(Exception):
    pass


def _decode_upright_image(jpeg: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(jpeg), formats=["JPEG"]) as image:
            # `open` has read only the header, so an oversized image is never decoded.
            if max(image.size) > MAX_PHOTO_SIDE_PX:
                raise Image.DecompressionBombError
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError:
        raise InvalidPhotoError(f"must be at most {MAX_PHOTO_SIDE_PX} px on each side") from None
    except Exception as error:
        # Pillow's header and EXIF parsers raise many exception types on corrupt data.
        raise InvalidPhotoError("must be a valid JPEG file") from error
    upright_image.info.clear()
    return upright_image


def _encode_jpeg(image: Image.Image) -> bytes:
    """Encode `image` at the highest of JPEG_QUALITIES that fits in MAX_PHOTO_BYTES."""
    for quality in JPEG_QUALITIES:
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=quality)
        if buffer.tell() <= MAX_PHOTO_BYTES:
            return buffer.getvalue()
    raise InvalidPhotoError(f"must be at most {MAX_PHOTO_BYTES} bytes after re-encoding")


def build_photo_file(jpeg: bytes) -> PhotoFile:
    """Return the upright photo and its thumbnail, or raise InvalidPhotoError."""
    if len(jpeg) > MAX_PHOTO_BYTES:
        raise InvalidPhotoError(f"must be at most {MAX_PHOTO_BYTES} bytes, got {len(jpeg)}")
    if jpeg.count(START_OF_SCAN_MARKER) > MAX_SCAN_COUNT:
        raise InvalidPhotoError(f"must have at most {MAX_SCAN_COUNT} scans")
    image = _decode_upright_image(jpeg)
    full_size_jpeg = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
    return PhotoFile(jpeg=full_size_jpeg, thumbnail_jpeg=_encode_jpeg(image))
