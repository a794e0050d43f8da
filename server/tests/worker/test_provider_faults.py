import httpx
import pytest

from enxuto.estimates.service import refresh_estimates
from enxuto.worker import run_refresh_job
from tests.estimates.factories import create_station_history, find_estimate, get_time
from tests.factories import create_spot
from tests.weather.factories import create_ensemble


@pytest.fixture
def dry_spot(session, time_machine):
    """A spot whose estimate was last computed at 14:30, from complete data."""
    time_machine.move_to(get_time(14, 30), tick=False)
    spot = create_spot(session)
    create_station_history(session)
    create_ensemble(session, get_time(0))
    refresh_estimates(session)
    return spot


@pytest.fixture(
    params=[
        pytest.param({"side_effect": httpx.ConnectError}, id="down"),
        pytest.param({"side_effect": httpx.ReadTimeout}, id="slow"),
        pytest.param({"return_value": httpx.Response(429)}, id="rate limited"),
        pytest.param({"return_value": httpx.Response(200, text='[{"hourly": {')}, id="truncated"),
    ]
)
def failing_providers(request, respx_mock):
    respx_mock.route().mock(**request.param)


@pytest.mark.usefixtures("failing_providers")
def test_first_run_without_any_provider_is_unknown(session, session_factory, settings):
    spot = create_spot(session)

    run_refresh_job(session_factory, settings)

    assert find_estimate(session, spot.id).state == "unknown"


@pytest.mark.usefixtures("failing_providers")
@pytest.mark.parametrize(("hour", "expected"), [(16, ("dry", 48)), (23, ("unknown", 0))])
def test_stored_weather_covers_only_a_short_outage_of_all_providers(
    session, session_factory, settings, dry_spot, time_machine, hour, expected
):
    time_machine.move_to(get_time(hour))

    run_refresh_job(session_factory, settings)

    estimate = find_estimate(session, dry_spot.id)
    assert (estimate.state, len(estimate.hourly)) == expected


def test_estimates_are_refreshed_after_an_unexpected_ingestion_error(
    session, session_factory, settings, dry_spot, time_machine, respx_mock
):
    respx_mock.route().mock(side_effect=RuntimeError("unexpected"))
    time_machine.move_to(get_time(23))

    with pytest.raises(RuntimeError, match="unexpected"):
        run_refresh_job(session_factory, settings)

    assert find_estimate(session, dry_spot.id).state == "unknown"
