from datetime import timedelta
from uuid import uuid4

import pytest

from enxuto.spots.models import SpotStatus
from tests.factories import create_spot
from tests.photos.images import create_jpeg
from tests.reports.requests import list_reports, post_report

REPORT_ID = "0b1f6f0e-5c53-4f0b-9a55-3f6c0d1f2a10"


def test_new_report_is_returned_without_its_device_hash(client, spot):
    response = post_report(
        client,
        spot,
        id=REPORT_ID,
        state="damp",
        ageSeconds=90,
        tags=["wind", "wetPatches"],
        note="Quase seco",
        noteLang="pt",
    )

    assert response.status_code == 201
    assert response.json() == {
        "id": REPORT_ID,
        "spotId": str(spot.id),
        "state": "damp",
        "tags": ["wind", "wetPatches"],
        "note": "Quase seco",
        "noteLang": "pt",
        "translatedNote": None,
        "observedAt": "2027-07-10T13:58:30Z",
        "createdAt": "2027-07-10T14:00:00Z",
        "photos": [],
    }


def test_repeated_tag_is_stored_once(client, spot):
    response = post_report(client, spot, tags=["sand", "wind", "sand"])

    assert response.json()["tags"] == ["sand", "wind"]


@pytest.mark.parametrize("note", [None, "", " \r\n "])
def test_blank_note_is_null(client, spot, note):
    assert post_report(client, spot, note=note).json()["note"] is None


def test_note_of_280_code_points_with_emoji_and_crlf_is_accepted(client, spot):
    response = post_report(client, spot, note="🛹\r\n" * 139 + "🛹ã")

    assert response.json()["note"] == "🛹\n" * 139 + "🛹ã"


@pytest.mark.parametrize("note", ["'); DROP TABLE reports; --", "<b>100% %s</b> &amp;", "جاف"])
def test_note_is_stored_verbatim(client, spot, note):
    post_report(client, spot, note=note)

    assert list_reports(client, spot)[0]["note"] == note


def test_ten_photos_of_the_maximum_size_are_accepted(client, spot):
    response = post_report(client, spot, photos=[create_jpeg().ljust(409_600, b"\0")] * 10)

    assert len(response.json()["photos"]) == 10


def test_retry_after_a_lost_response_stores_no_duplicate(client, spot, time_machine):
    lost_response = post_report(client, spot, id=REPORT_ID, photos=[create_jpeg()])
    time_machine.shift(30)

    response = post_report(client, spot, id=REPORT_ID, photos=[create_jpeg()], ageSeconds=30)

    assert response.status_code == 200
    assert list_reports(client, spot) == [response.json()] == [lost_response.json()]


def test_repeated_id_does_not_change_the_stored_report(client, spot):
    post_report(client, spot, id=REPORT_ID, state="dry")

    response = post_report(client, spot, id=REPORT_ID, state="soaked", device_hash="device-2")

    assert response.json()["state"] == "dry"


def test_repeated_id_is_answered_after_24_hours(client, spot):
    post_report(client, spot, id=REPORT_ID)

    assert post_report(client, spot, id=REPORT_ID, ageSeconds=90_000).status_code == 200


def test_repeated_id_is_answered_after_the_spot_is_hidden(client, session, spot):
    post_report(client, spot, id=REPORT_ID)
    spot.status = SpotStatus.REJECTED
    session.commit()

    assert post_report(client, spot, id=REPORT_ID).status_code == 200


def test_second_report_within_ten_minutes_is_refused(client, spot, time_machine):
    post_report(client, spot)
    time_machine.shift(timedelta(minutes=4))

    response = post_report(client, spot)

    assert (response.status_code, response.json()["code"]) == (429, "report_too_soon")
    assert response.headers["Retry-After"] == "360"


@pytest.mark.parametrize(
    ("age_seconds", "expected_status"), [(3000, 201), (3001, 429), (4199, 429), (4200, 201)]
)
def test_report_limit_compares_observation_times(client, spot, age_seconds, expected_status):
    post_report(client, spot, ageSeconds=3600)

    assert post_report(client, spot, ageSeconds=age_seconds).status_code == expected_status


def test_report_limit_does_not_apply_to_another_device(client, spot):
    post_report(client, spot, device_hash="device-1")

    assert post_report(client, spot, device_hash=str(uuid4())).status_code == 201


def test_report_limit_does_not_apply_to_another_spot(client, session, spot):
    post_report(client, spot)

    assert post_report(client, create_spot(session, name="Expo")).status_code == 201


def test_rejected_photo_stores_nothing(client, spot):
    post_report(client, spot, photos=[create_jpeg(), b"not a JPEG"])

    assert list_reports(client, spot) == []


def test_report_with_a_rejected_photo_can_be_sent_again_without_photos(client, spot):
    post_report(client, spot, id=REPORT_ID, photos=[b"not a JPEG"])

    assert post_report(client, spot, id=REPORT_ID).status_code == 201
