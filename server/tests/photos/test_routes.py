from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.factories import create_spot
from tests.photos.images import create_geotagged_rotated_jpeg, create_jpeg, decode_image
from tests.reports.requests import post_report

each_url_field = pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])


@pytest.fixture
def upload_photos(client, session, time_machine):
    time_machine.move_to(datetime(2027, 7, 10, 14, tzinfo=UTC), tick=False)
    return lambda *photos: post_report(client, create_spot(session), photos=photos).json()["photos"]


def test_photos_keep_their_order_and_size(client, upload_photos):
    sizes = [(30, 10), (1600, 1600), (20, 10)]
    photos = upload_photos(*(create_jpeg(size) for size in sizes))

    assert [decode_image(client.get(photo["url"]).content).size for photo in photos] == sizes


def test_thumbnail_is_at_most_480_px(client, upload_photos):
    [photo] = upload_photos(create_jpeg((1600, 1200)))

    assert decode_image(client.get(photo["thumbnailUrl"]).content).size == (480, 360)


@each_url_field
def test_rotated_photo_arrives_upright(client, upload_photos, url_field):
    [photo] = upload_photos(create_geotagged_rotated_jpeg())

    image = decode_image(client.get(photo[url_field]).content)

    assert image.size == (40, 80)
    assert [image.getpixel((20, y)) for y in (10, 70)] == [(255, 255, 255), (0, 0, 0)]


@each_url_field
def test_geotagged_photo_arrives_without_metadata(client, upload_photos, url_field):
    [photo] = upload_photos(create_geotagged_rotated_jpeg())

    jpeg = client.get(photo[url_field]).content

    assert [segment_name for segment_name, _ in decode_image(jpeg).applist] == ["APP0"]
    assert b"private" not in jpeg


def test_photo_expires_24_hours_after_upload(upload_photos):
    assert upload_photos(create_jpeg())[0]["expiresAt"] == "2027-07-11T14:00:00Z"


@each_url_field
def test_photo_is_served_with_no_store_until_expiry(client, upload_photos, time_machine, url_field):
    [photo] = upload_photos(create_jpeg())
    time_machine.shift(timedelta(hours=23, minutes=59))

    headers = client.get(photo[url_field]).headers

    assert headers["Content-Type"] == "image/jpeg"
    assert headers["Cache-Control"] == "no-store"


@each_url_field
def test_photo_is_unreadable_at_expiry_before_cleanup(
    client, upload_photos, time_machine, url_field
):
    [photo] = upload_photos(create_jpeg())
    time_machine.shift(timedelta(hours=24))

    response = client.get(photo[url_field])

    assert (response.status_code, response.json()["code"]) == (410, "photo_expired")


def test_unknown_photo_is_not_found(client):
    assert client.get(f"/photos/{uuid4()}").status_code == 404
