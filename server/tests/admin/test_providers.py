from datetime import UTC, datetime

from enxuto.providers.models import Provider
from enxuto.providers.status import record_error, record_success


def test_all_providers_are_listed_before_any_call(admin_client):
    statuses = admin_client.get("/admin/providers").json()

    assert [(status["provider"], status["lastSuccessAt"]) for status in statuses] == [
        ("stations", None),
        ("radar", None),
        ("ensemble", None),
        ("translation", None),
    ]


def test_outage_shows_the_last_success_and_error(admin_client, session):
    record_success(session, Provider.RADAR, datetime(2027, 7, 1, 12, tzinfo=UTC))
    record_error(session, Provider.RADAR, datetime(2027, 7, 1, 13, tzinfo=UTC), "status 503")
    session.commit()

    assert admin_client.get("/admin/providers").json()[1] == {
        "provider": "radar",
        "lastSuccessAt": "2027-07-01T12:00:00Z",
        "lastErrorAt": "2027-07-01T13:00:00Z",
        "lastErrorMessage": "status 503",
    }
