from enxuto.providers.models import Provider, ProviderStatus
from enxuto.providers.status import claim_poll, record_error, record_success
from enxuto.weather.series import HOUR
from tests.weather.responses import NOON


def test_error_keeps_the_time_of_the_last_success(session):
    record_success(session, Provider.RADAR, NOON)
    record_error(session, Provider.RADAR, NOON + HOUR, "status 500")

    status = session.get(ProviderStatus, Provider.RADAR)

    assert (status.last_success_at, status.last_error_at) == (NOON, NOON + HOUR)


def test_long_error_message_is_truncated(session):
    record_error(session, Provider.RADAR, NOON, "x" * 1000)

    assert session.get(ProviderStatus, Provider.RADAR).last_error_message == "x" * 300


def test_poll_is_claimed_only_once(session):
    claims = [claim_poll(session, Provider.ENSEMBLE, NOON, NOON + HOUR) for _ in range(2)]

    assert claims == [True, False]
