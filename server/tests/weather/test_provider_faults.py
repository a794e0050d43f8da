import ssl

import httpx
import pytest
from sqlalchemy import func, select

from enxuto.providers.models import ProviderStatus
from enxuto.radar.models import RadarFrame
from enxuto.weather.models import EnsembleForecast, StationReading
from tests.weather.responses import build_observations

MODELS = {"stations": StationReading, "radar": RadarFrame, "ensemble": EnsembleForecast}
FAULTS = {
    "down": httpx.ConnectError,
    "slow": TimeoutError,
    "disconnected": httpx.RemoteProtocolError,
    "corrupt TLS record": ssl.SSLError,
    "rate limited": lambda _: httpx.Response(429, json={"error": True, "reason": "Limit"}),
    "bad gateway": lambda _: httpx.Response(502, html="<h1>Bad Gateway</h1>"),
    "truncated": lambda _: httpx.Response(200, text='[{"hourly": {"time": ["2027-07-'),
}


def list_providers_with_data(session):
    return {
        name
        for name, model in MODELS.items()
        if session.scalar(select(func.count()).select_from(model))
    }


@pytest.mark.parametrize("fault", FAULTS)
@pytest.mark.parametrize("provider", MODELS)
def test_fault_does_not_stop_the_other_providers(
    providers, run_ingestion_after, session, provider, fault
):
    providers[provider].side_effect = FAULTS[fault]

    run_ingestion_after(minutes=0)

    assert list_providers_with_data(session) == set(MODELS) - {provider}


@pytest.mark.parametrize("fault", FAULTS)
def test_fault_of_all_providers_keeps_stored_data(providers, run_ingestion_after, session, fault):
    run_ingestion_after(minutes=0)
    for route in providers.routes:
        route.side_effect = FAULTS[fault]

    run_ingestion_after(minutes=24 * 60)

    assert list_providers_with_data(session) == {"stations", "radar", "ensemble"}


@pytest.mark.parametrize(
    ("fault", "expected_prefix"),
    [
        ("down", "/v1/ensemble is unreachable"),
        ("slow", "/v1/ensemble timed out after 60 s"),
        ("disconnected", "/v1/ensemble failed with RemoteProtocolError"),
        ("rate limited", "/v1/ensemble returned status 429"),
        ("truncated", "invalid response at []: Invalid JSON"),
    ],
)
def test_fault_is_recorded(providers, run_ingestion_after, session, fault, expected_prefix):
    providers["ensemble"].side_effect = FAULTS[fault]

    run_ingestion_after(minutes=0)

    assert session.get(ProviderStatus, "ensemble").last_error_message.startswith(expected_prefix)


@pytest.mark.parametrize(
    "document", [build_observations("2027-07-10T09:00"), build_observations(precAcumulada=-99.0)]
)
def test_observations_without_recent_rain_values_are_an_error(
    providers, run_ingestion_after, session, document
):
    providers["stations"].respond(json=document)

    run_ingestion_after(minutes=0)

    assert "no rain value" in session.get(ProviderStatus, "stations").last_error_message


@pytest.mark.parametrize(
    ("fault", "delay_minutes"),
    [("rate limited", 15), ("slow", 90), ("disconnected", 90), ("truncated", 90)],
)
def test_ensemble_is_retried_after_a_delay(providers, run_ingestion_after, fault, delay_minutes):
    providers["ensemble"].side_effect = FAULTS[fault]
    call_counts = []

    for minutes in (0, delay_minutes - 1, delay_minutes):
        run_ingestion_after(minutes)
        call_counts.append(providers["ensemble"].call_count)

    assert call_counts == [1, 1, 2]


@pytest.mark.parametrize("fault", ["down", "bad gateway"])
def test_uncharged_ensemble_failure_is_retried_on_the_next_run(
    providers, run_ingestion_after, fault
):
    providers["ensemble"].side_effect = FAULTS[fault]

    run_ingestion_after(minutes=0)
    run_ingestion_after(minutes=5)

    assert providers["ensemble"].call_count == 2


@pytest.mark.parametrize("provider", MODELS)
def test_retry_after_header_postpones_the_next_request(providers, run_ingestion_after, provider):
    providers[provider].respond(429, headers={"Retry-After": "3600"})

    run_ingestion_after(minutes=0)
    run_ingestion_after(minutes=55)

    assert providers[provider].call_count == 1


def test_worker_killed_during_an_ensemble_request_does_not_repeat_it(
    providers, run_ingestion_after
):
    def exit_process(_):
        raise SystemExit

    providers["ensemble"].side_effect = exit_process
    with pytest.raises(SystemExit):
        run_ingestion_after(minutes=0)
    providers.reset()

    run_ingestion_after(minutes=5)

    assert providers["ensemble"].call_count == 0
