from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from enxuto.spots.models import SpotStatus
from tests.factories import create_spot
from tests.photos.images import create_jpeg
from tests.reports.requests import build_report_parts, build_report_request, post_report


def summarize_error(response):
    return response.status_code, response.json()["code"], response.json()["fields"]


def post_body(client, body, content_type):
    headers = {"Content-Type": content_type, "X-Device-Hash": uuid4().hex}
    return client.post("/reports", content=body, headers=headers)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", None),
        ("id", "1"),
        ("spotId", "\x00"),
        ("state", None),
        ("state", "unknown"),
        ("ageSeconds", None),
        ("ageSeconds", -1),
        ("ageSeconds", "nan"),
        ("ageSeconds", "1e400"),
        pytest.param("ageSeconds", "9" * 5000, id="ageSeconds-5000-digits"),
        ("noteLang", "xx"),
        ("noteLang", "en\x00"),
        ("note", "dry\x00"),
        pytest.param("note", "🛹" * 281, id="note-281-code-points"),
        ("tags", ["wind", "snow"]),
        ("photos", [create_jpeg()] * 11),
    ],
)
def test_invalid_field_is_named(client, spot, field, value):
    response = post_report(client, spot, **{field: value})

    assert summarize_error(response) == (422, "invalid_request", [field])


@pytest.mark.parametrize(
    ("field", "part"),
    [("photos", (None, "text")), ("note", ("note.txt", b"dry")), ("tags", ("tag.txt", b"wind"))],
)
def test_part_of_the_wrong_kind_is_named(client, spot, field, part):
    parts = [*build_report_parts(spot), (field, part)]

    response = client.post("/reports", files=parts, headers={"X-Device-Hash": "device-1"})

    assert summarize_error(response) == (422, "invalid_request", [field])


@pytest.mark.parametrize("headers", [{}, {"X-Device-Hash": ""}, {"X-Device-Hash": "a" * 129}])
def test_invalid_device_hash_is_named(client, spot, headers):
    response = client.post("/reports", files=build_report_parts(spot), headers=headers)

    assert summarize_error(response) == (422, "invalid_request", ["X-Device-Hash"])


def test_unknown_spot_is_refused(client, spot):
    response = post_report(client, spot, spotId=uuid4())

    assert summarize_error(response) == (404, "spot_not_found", ["spotId"])


def test_hidden_spot_is_refused(client, session):
    response = post_report(client, create_spot(session, status=SpotStatus.REJECTED))

    assert summarize_error(response) == (404, "spot_not_found", ["spotId"])


def test_report_of_exactly_24_hours_is_accepted(client, spot):
    assert post_report(client, spot, ageSeconds=86_400).status_code == 201


@pytest.mark.parametrize("age_seconds", [86_401, 10**30])
def test_report_older_than_24_hours_is_refused(client, spot, age_seconds):
    response = post_report(client, spot, ageSeconds=age_seconds)

    assert summarize_error(response) == (422, "report_too_old", ["ageSeconds"])


def test_rejected_photo_is_named_by_index(client, spot):
    response = post_report(client, spot, photos=[create_jpeg(), create_jpeg((1601, 10))])

    assert summarize_error(response) == (422, "photo_rejected", ["photos"])
    assert response.json()["message"] == "photos[1] must be at most 1600 px on each side"


def test_body_that_ends_within_the_note_is_refused(client, spot):
    request = build_report_request(client, spot, note="Dry, but closed")
    body = request.read().partition(b"closed")[0]

    response = post_body(client, body, request.headers["Content-Type"])

    assert summarize_error(response) == (422, "invalid_request", ["body"])


def test_note_that_decodes_to_a_lone_surrogate_is_refused(client, spot):
    request = build_report_request(client, spot, note="+2D0-")
    content_type = f"{request.headers['Content-Type']}; charset=utf-7"

    response = post_body(client, request.read(), content_type)

    assert summarize_error(response) == (422, "invalid_request", ["note"])


@pytest.mark.parametrize(
    ("content_type", "body", "expected_status"),
    [
        ("multipart/form-data", b"", 400),
        ("multipart/form-data; boundary=x", b"", 422),
        ("multipart/form-data; boundary=x", b"--x\r\nno colon\r\n\r\n--x--", 400),
        ("multipart/form-data; boundary=x", b"--x\r\nA: b\r\n\r\nno name\r\n--x--", 400),
        ("multipart/form-data; boundary*=x; boundary*0=y", b"", 400),
        ("application/json", b'{"state": "dry"}', 422),
    ],
)
def test_malformed_body_is_refused(client, content_type, body, expected_status):
    response = post_body(client, body, content_type)

    assert (response.status_code, response.json()["code"]) == (expected_status, "invalid_request")


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(offset=st.integers(0, 1500), replacement=st.binary(max_size=8))
def test_corrupted_body_never_causes_a_server_error(client, spot, offset, replacement):
    request = build_report_request(client, spot, note="Dry", tags=["wind"], photos=[create_jpeg()])
    body = request.read()[:offset] + replacement + request.read()[offset + 4 :]

    assert post_body(client, body, request.headers["Content-Type"]).status_code < 500


def test_openapi_document_publishes_the_limits(app):
    properties = app.openapi()["components"]["schemas"]["ReportForm"]["properties"]

    assert properties["note"]["anyOf"][0]["maxLength"] == 280
    assert properties["photos"]["maxItems"] == 10
    assert properties["ageSeconds"]["maximum"] == 86_400
