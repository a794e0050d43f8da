from uuid import uuid4

import pytest

from tests.factories import create_report
from tests.photos.images import create_jpeg
from tests.reports.requests import list_reports, post_flag, post_report


@pytest.fixture
def flagged_report(client, spot):
    report = post_report(client, spot, note="Buy now", photos=[create_jpeg()]).json()
    post_flag(client, report["id"]).raise_for_status()
    return report


def list_flagged_reports(admin_client):
    return admin_client.get("/admin/flagged-reports").json()


def test_queue_holds_only_flagged_reports(admin_client, session, spot, flagged_report):
    create_report(session, spot)

    assert list_flagged_reports(admin_client) == [
        flagged_report | {"spotName": "Skatepark de Monsanto", "flagCount": 1}
    ]


def test_flagged_report_stays_public(client, spot, flagged_report):
    assert list_reports(client, spot) == [flagged_report]


def test_repeated_flag_from_one_device_counts_once(client, admin_client, flagged_report):
    response = post_flag(client, flagged_report["id"])

    assert response.status_code == 204
    assert list_flagged_reports(admin_client)[0]["flagCount"] == 1


def test_most_flagged_report_is_first(client, admin_client, session, spot):
    for flag_count in (1, 3, 2):
        report = create_report(session, spot)
        for index in range(flag_count):
            post_flag(client, report.id, f"device-{index}")

    assert [report["flagCount"] for report in list_flagged_reports(admin_client)] == [3, 2, 1]


def test_dismissal_removes_a_report_from_the_queue_only(client, admin_client, spot, flagged_report):
    admin_client.delete(f"/admin/reports/{flagged_report['id']}/flags")

    assert list_flagged_reports(admin_client) == []
    assert list_reports(client, spot) == [flagged_report]


def test_deletion_removes_a_report_from_all_lists(client, admin_client, spot, flagged_report):
    admin_client.delete(f"/admin/reports/{flagged_report['id']}")

    assert list_flagged_reports(admin_client) == []
    assert list_reports(client, spot) == []


def test_photo_of_a_deleted_report_is_not_found(client, admin_client, flagged_report):
    admin_client.delete(f"/admin/reports/{flagged_report['id']}")

    assert client.get(flagged_report["photos"][0]["url"]).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/reports/{id}/flags"),
        ("DELETE", "/admin/reports/{id}/flags"),
        ("DELETE", "/admin/reports/{id}"),
    ],
)
def test_unknown_report_is_not_found(admin_client, method, path):
    headers = {"X-Device-Hash": "device-1"}

    response = admin_client.request(method, path.format(id=uuid4()), headers=headers)

    assert (response.status_code, response.json()["fields"]) == (404, ["id"])
