from datetime import timedelta

import pytest
from sqlalchemy import func, select

from enxuto.photos.models import PhotoFile
from enxuto.reports.models import Report, ReportFlag
from enxuto.retention import delete_expired_data
from tests.photos.images import create_jpeg
from tests.reports.requests import list_reports, post_flag, post_report

SECOND = timedelta(seconds=1)


@pytest.fixture(autouse=True)
def report(client, spot):
    report = post_report(client, spot, note="Dry", photos=[create_jpeg()]).json()
    post_flag(client, report["id"])
    return report


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(hours=24) - SECOND, 1), (timedelta(hours=24), 0)]
)
def test_photo_file_is_deleted_at_24_hours(session, now, age, expected_count):
    delete_expired_data(session, now + age)

    assert session.scalar(select(func.count()).select_from(PhotoFile)) == expected_count


def test_expired_photo_keeps_its_slot(client, session, spot, now, report):
    delete_expired_data(session, now + timedelta(hours=25))

    assert list_reports(client, spot) == [report]


def test_photo_without_a_file_is_expired(client, session, now, report):
    delete_expired_data(session, now + timedelta(hours=25))

    assert client.get(report["photos"][0]["url"]).status_code == 410


@pytest.mark.parametrize("model", [Report, ReportFlag])
@pytest.mark.parametrize(
    ("age", "expected"), [(timedelta(hours=25) - SECOND, "device-1"), (timedelta(hours=25), None)]
)
def test_device_hash_is_erased_at_25_hours(session, now, model, age, expected):
    delete_expired_data(session, now + age)

    assert session.scalars(select(model.device_hash)).all() == [expected]


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(days=30) - SECOND, 1), (timedelta(days=30), 0)]
)
def test_report_is_deleted_at_30_days(client, session, spot, now, age, expected_count):
    delete_expired_data(session, now + age)

    assert len(list_reports(client, spot)) == expected_count
