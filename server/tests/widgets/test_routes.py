from datetime import timedelta
from uuid import uuid4

import pytest

from enxuto.estimates.service import refresh_estimates
from enxuto.spots.models import SpotStatus
from tests.estimates.factories import SUNNY_WEATHER, create_station_history, get_time
from tests.factories import create_report, create_spot
from tests.photos.images import create_jpeg
from tests.reports.requests import post_report
from tests.weather.factories import create_ensemble
from tests.widgets.factories import NOW


@pytest.fixture
def spot(session, time_machine):
    time_machine.move_to(NOW, tick=False)
    spot = create_spot(session)
    create_station_history(session, **SUNNY_WEATHER)
    create_ensemble(session, get_time(0))
    refresh_estimates(session)
    return spot


@pytest.fixture
def upload_photo(client, session, spot, time_machine):
    def upload_photo(age, size=(40, 20)):
        time_machine.move_to(NOW - age, tick=False)
        response = post_report(client, spot, photos=[create_jpeg(size), create_jpeg((10, 10))])
        time_machine.move_to(NOW, tick=False)
        refresh_estimates(session)
        return response.json()

    return upload_photo


def fetch_timeline(client, spot):
    return client.get(f"/spots/{spot.id}/widget-timeline").json()


def get_conditions_by_time(timeline):
    return {entry["startsAt"]: entry["condition"] for entry in timeline["entries"]}


def test_timeline_has_both_names_and_times_in_unix_seconds(client, spot):
    timeline = fetch_timeline(client, spot)

    assert (timeline["name"], timeline["nameShort"]) == ("Skatepark de Monsanto", "Monsanto")
    assert timeline["entries"][0]["startsAt"] == 1815661800


def test_stored_report_applies_until_its_expiry(client, session, spot):
    create_report(session, spot, state="soaked", observed_at=get_time(14, 10))
    refresh_estimates(session)

    conditions = get_conditions_by_time(fetch_timeline(client, spot))

    assert conditions[get_time(16).timestamp()]["state"] == "soaked"
    assert conditions[get_time(16, 10).timestamp()]["state"] == "dry"


def test_photo_is_the_first_of_the_newest_report(client, spot, upload_photo):
    upload_photo(timedelta(hours=5))
    report = upload_photo(timedelta(hours=3), size=(30, 40))

    photo = fetch_timeline(client, spot)["photo"]

    assert photo["thumbnailUrl"] == report["photos"][0]["thumbnailUrl"]
    assert (photo["reportId"], photo["aspectRatio"]) == (report["id"], 0.75)


def test_photo_disappears_in_an_entry_at_its_expiry(client, spot, upload_photo):
    upload_photo(timedelta(hours=23, minutes=50))

    conditions = get_conditions_by_time(fetch_timeline(client, spot))

    before, after = conditions[NOW.timestamp()], conditions[get_time(14, 40).timestamp()]
    assert (before["hasPhoto"], before["photoCaption"]["phrase"]) == (True, "photoAt")
    assert (after["hasPhoto"], after["photoCaption"]["phrase"]) == (False, "photoExpired")


def test_expired_photo_is_not_linked(client, spot, upload_photo):
    upload_photo(timedelta(hours=25))

    timeline = fetch_timeline(client, spot)

    assert timeline["photo"] is None
    assert timeline["entries"][0]["condition"]["photoCaption"]["phrase"] == "photoExpired"


def test_photo_of_another_spot_is_not_shown(client, session, spot):
    post_report(client, create_spot(session), photos=[create_jpeg((10, 10))])

    timeline = fetch_timeline(client, spot)

    assert timeline["entries"][0]["condition"]["photoCaption"]["phrase"] == "noPhoto"


def test_spot_without_an_estimate_is_out_of_date(client, session):
    timeline = fetch_timeline(client, create_spot(session))

    assert [entry["condition"] for entry in timeline["entries"]] == [None]


def test_removed_spot_is_not_found(client, session):
    spot = create_spot(session, status=SpotStatus.REJECTED)

    assert fetch_timeline(client, spot)["code"] == "spot_not_found"


@pytest.mark.parametrize(
    ("spot_id", "expected_status"), [(uuid4(), 404), ("abc", 422)], ids=["unknown", "malformed"]
)
def test_invalid_spot_id_is_refused(client, spot_id, expected_status):
    assert client.get(f"/spots/{spot_id}/widget-timeline").status_code == expected_status
