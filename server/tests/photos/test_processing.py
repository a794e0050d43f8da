import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image

from enxuto.photos.processing import InvalidPhotoError, build_photo_file
from tests.photos.images import (
    create_geotagged_rotated_jpeg,
    create_jpeg,
    create_jpeg_with_declared_size,
    create_noise_jpeg,
    decode_image,
    encode_image,
)


@pytest.mark.parametrize("progressive", [False, True])
@pytest.mark.parametrize("mode", ["RGB", "L", "CMYK"])
def test_every_jpeg_variant_is_stored_as_rgb(mode, progressive):
    photo_file = build_photo_file(create_jpeg(mode=mode, progressive=progressive))

    assert decode_image(photo_file.jpeg).mode == "RGB"


def test_highly_compressed_photo_stays_within_the_byte_limit():
    photo_file = build_photo_file(create_noise_jpeg((1600, 1200), quality=15))

    assert len(photo_file.jpeg) <= 409_600


def test_photo_over_the_byte_limit_is_refused():
    with pytest.raises(InvalidPhotoError, match="at most 409600 bytes, got 409601"):
        build_photo_file(create_jpeg().ljust(409_601, b"\0"))


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(1601, 1), (1, 1601), (10_000, 10_000), (65_000, 65_000)])
def test_oversized_dimensions_are_refused_from_the_header(size):
    undecodable_jpeg = create_jpeg_with_declared_size(*size)[:-20]

    with pytest.raises(InvalidPhotoError, match="at most 1600 px"):
        build_photo_file(undecodable_jpeg)


def test_progressive_jpeg_with_thousands_of_scans_is_refused():
    jpeg = create_jpeg(progressive=True)
    last_scan = jpeg[jpeg.rindex(b"\xff\xda") : -2]

    with pytest.raises(InvalidPhotoError, match="at most 100 scans"):
        build_photo_file(jpeg[:-2] + last_scan * 5000 + jpeg[-2:])


@pytest.mark.parametrize(
    "data",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg/>", id="svg"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "PNG"), id="png"),
        pytest.param(create_noise_jpeg((64, 64), quality=90)[:2000], id="truncated"),
    ],
)
def test_file_that_is_not_a_complete_jpeg_is_refused(data):
    with pytest.raises(InvalidPhotoError, match="valid JPEG"):
        build_photo_file(data)


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(offset=st.integers(0, 500), replacement=st.binary(min_size=2, max_size=2))
def test_photo_with_a_corrupted_header_is_refused_or_loses_its_metadata(offset, replacement):
    jpeg = create_geotagged_rotated_jpeg()

    try:
        photo_file = build_photo_file(jpeg[:offset] + replacement + jpeg[offset + 2 :])
    except InvalidPhotoError:
        return

    assert b"private" not in photo_file.jpeg
