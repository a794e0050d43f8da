from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import create_report, create_spot
from tests.reports.requests import list_reports, post_report


def test_spot_without_reports_has_an_empty_page(client, session, spot):
    create_report(session, create_spot(session, name="Expo"))

    assert client.get(f"/spots/{spot.id}/reports").json() == {"items": [], "nextCursor": None}


def test_newest_observation_is_first_regardless_of_arrival(client, spot):
    for age_seconds, state in [(3600, "damp"), (0, "dry"), (7200, "soaked")]:
        post_report(client, spot, ageSeconds=age_seconds, state=state)

    assert [report["state"] for report in list_reports(client, spot)] == ["dry", "damp", "soaked"]


def test_full_last_page_has_no_cursor(client, session, spot):
    for _ in range(20):
        create_report(session, spot)

    assert client.get(f"/spots/{spot.id}/reports").json()["nextCursor"] is None


def test_pages_hold_each_simultaneous_report_once(client, session, spot, now):
    observed_at = now - timedelta(microseconds=1)
    reports = [create_report(session, spot, observed_at=observed_at) for _ in range(25)]

    page = client.get(f"/spots/{spot.id}/reports").json()
    items = page["items"] + list_reports(client, spot, cursor=page["nextCursor"])

    assert sorted(item["id"] for item in items) == sorted(str(report.id) for report in reports)


def test_new_report_does_not_shift_the_next_page(client, session, spot, now):
    for age_hours in range(1, 23):
        observed_at = now - timedelta(hours=age_hours)
        create_report(session, spot, observed_at=observed_at, note=f"{age_hours} h")
    cursor = client.get(f"/spots/{spot.id}/reports").json()["nextCursor"]
    create_report(session, spot)

    assert [item["note"] for item in list_reports(client, spot, cursor=cursor)] == ["21 h", "22 h"]


def test_largest_valid_cursor_lists_from_the_start(client, session, spot):
    create_report(session, spot)

    assert len(list_reports(client, spot, cursor=f"{'9' * 17}_{'f' * 32}")) == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("cursor", "abc"),
        ("cursor", "\x00"),
        ("cursor", f"{'9' * 30}_{'f' * 32}"),
        ("cursor", f"1_{'f' * 32}\n"),
        ("lang", "xx"),
    ],
)
def test_invalid_query_parameter_is_named(client, spot, field, value):
    response = client.get(f"/spots/{spot.id}/reports", params={field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


def test_reports_of_an_unknown_spot_are_not_found(client):
    response = client.get(f"/spots/{uuid4()}/reports")

    assert (response.status_code, response.json()["code"]) == (404, "spot_not_found")
