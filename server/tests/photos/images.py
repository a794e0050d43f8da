"""Synthetic image files."""

from io import BytesIO

import numpy as np
from PIL import ExifTags, Image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def decode_image(data):
    return Image.open(BytesIO(data))


def create_jpeg(size=(64, 48), mode="RGB", **options):
    return encode_image(Image.new(mode, size, "grey"), **options)


def create_noise_jpeg(size, quality):
    pixels = np.random.default_rng(1).integers(0, 256, (size[1], size[0], 3), dtype=np.uint8)
    return encode_image(Image.fromarray(pixels), quality=quality)


def create_geotagged_rotated_jpeg():
    """Return 80x40 pixels that display as 40x80, white above black, with all kinds of metadata."""
    image = Image.new("RGB", (80, 40), "black")
    image.paste("white", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (38.0, 43.0, 17.0)}
    options = {"comment": "private", "xmp": b"<x>private</x>", "icc_profile": b"private"}
    return encode_image(image, exif=exif, **options) + b"private trailer"


def create_jpeg_with_declared_size(width, height):
    jpeg = create_jpeg()
    size_offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:size_offset] + height.to_bytes(2) + width.to_bytes(2) + jpeg[size_offset + 4 :]
