import pytest
from sqlalchemy import select

from enxuto.providers.status import list_provider_statuses
from enxuto.weather.ingestion import ingest_weather
from enxuto.weather.models import StationReading
from tests.weather.responses import NOW, build_observations, build_reading, build_station_feature

pytestmark = pytest.mark.usefixtures("providers")


def test_success_is_recorded_for_each_weather_provider(session_factory, session, settings):
    ingest_weather(session_factory, settings)

    assert {
        status.provider: status.last_success_at for status in list_provider_statuses(session)
    } == {"stations": NOW, "radar": NOW, "ensemble": NOW, "translation": None}


@pytest.mark.parametrize(
    ("route_name", "elapsed_minutes", "expected_call_count"),
    [
        ("stations", 45, 1),
        ("stations", 50, 2),
        ("station_list", 23 * 60, 1),
        ("station_list", 24 * 60, 2),
        ("ensemble", 175, 1),
        ("ensemble", 180, 2),
        ("radar", 5, 2),
    ],
)
def test_request_is_repeated_only_when_due(
    providers, run_ingestion_after, route_name, elapsed_minutes, expected_call_count
):
    run_ingestion_after(minutes=0)
    run_ingestion_after(minutes=elapsed_minutes)

    assert providers[route_name].call_count == expected_call_count


@pytest.mark.parametrize(
    ("first_mm", "second_mm", "expected_mm"),
    [(-99.0, 2.0, 2.0), (1.0, 2.0, 2.0), (1.0, -99.0, 1.0), (-99.0, -99.0, None)],
)
def test_reading_keeps_its_latest_valid_value(
    providers, run_ingestion_after, session, first_mm, second_mm, expected_mm
):
    providers["stations"].respond(json=build_observations(precAcumulada=first_mm))
    run_ingestion_after(minutes=0)
    providers["stations"].respond(json=build_observations(precAcumulada=second_mm))
    run_ingestion_after(minutes=60)

    assert session.scalars(select(StationReading.precipitation_mm)).all() == [expected_mm]


def test_station_with_a_changed_id_keeps_its_history(providers, run_ingestion_after, session):
    run_ingestion_after(minutes=0)
    providers["station_list"].respond(json=[build_station_feature(77)])
    providers["stations"].respond(json={"2027-07-11T12:00": {"77": build_reading()}})
    run_ingestion_after(minutes=24 * 60)

    assert set(session.scalars(select(StationReading.station_id))) == {1200535, 77}


def test_failed_station_list_does_not_stop_observations(providers, run_ingestion_after, session):
    run_ingestion_after(minutes=0)
    providers["station_list"].respond(500)
    providers["stations"].respond(json=build_observations("2027-07-11T12:00", precAcumulada=3.0))
    run_ingestion_after(minutes=24 * 60)

    assert set(session.scalars(select(StationReading.precipitation_mm))) == {1.2, 3.0}
