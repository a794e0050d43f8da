from datetime import timedelta

import pytest

from tests.weather.factories import create_radar_overlay
from tests.weather.responses import NOON, NOW


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


def test_frames_are_listed_oldest_first(client, session):
    create_radar_overlay(session, NOON + timedelta(minutes=5), has_rain=False)
    create_radar_overlay(session, NOON, has_rain=True)

    assert client.get("/radar/frames").json()["frames"] == [
        {"time": "2027-07-10T12:00:00Z", "url": "/radar/frames/1815220800.png", "hasRain": True},
        {"time": "2027-07-10T12:05:00Z", "url": "/radar/frames/1815221100.png", "hasRain": False},
    ]


def test_frame_older_than_an_hour_is_not_listed(client, session):
    create_radar_overlay(session, NOW - timedelta(minutes=65))

    assert client.get("/radar/frames").json()["frames"] == []


def test_bounds_cover_the_region_and_the_sea_to_its_west(client):
    assert client.get("/radar/frames").json()["bounds"] == pytest.approx(
        {"south": 38.1, "west": -10.2, "north": 39.3, "east": -8.65}, abs=0.006
    )


def test_image_is_served_as_png(client, session):
    create_radar_overlay(session, NOON, png=b"overlay")

    response = client.get("/radar/frames/1815220800.png")

    assert (response.content, response.headers["Content-Type"]) == (b"overlay", "image/png")


def test_image_is_cached_as_immutable(client, session):
    create_radar_overlay(session, NOON)

    response = client.get("/radar/frames/1815220800.png")

    assert response.headers["Cache-Control"] == "public, max-age=86400, immutable"


@pytest.mark.parametrize(
    ("timestamp", "status_code"), [("1815220800", 404), ("latest", 422), ("9" * 20, 422)]
)
def test_unknown_image_is_a_client_error(client, timestamp, status_code):
    assert client.get(f"/radar/frames/{timestamp}.png").status_code == status_code
