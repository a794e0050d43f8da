from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select

from enxuto.geography import Position
from enxuto.providers.models import ProviderStatus
from enxuto.radar.models import RadarFrame, RadarOverlay
from enxuto.radar.queries import load_radar_series
from tests.weather.responses import NOON, build_palette_png, build_radar_index


def list_clock_times(session, model=RadarFrame):
    return [f"{time:%H:%M}" for time in session.scalars(select(model.time).order_by(model.time))]


def test_frame_is_stored_as_a_rate_at_its_utc_time(providers, run_ingestion_after, session):
    providers["radar"].respond(json=build_radar_index("12:00"))
    lisbon_and_setubal = [Position(38.7191, -9.1497), Position(38.5485, -8.8908)]

    run_ingestion_after(minutes=0)

    series = load_radar_series(session, lisbon_and_setubal, NOON - timedelta(minutes=5), NOON)
    assert series.rates_mm_h.tolist() == [[6.0, 0.0]]


def test_only_missing_frames_are_fetched_newest_first(providers, run_ingestion_after):
    run_ingestion_after(minutes=0)
    providers.reset()
    providers["radar"].respond(json=build_radar_index("12:20", "12:25", "12:30"))

    run_ingestion_after(minutes=5)

    assert [call.request.url.path for call in providers["frame"].calls] == [
        "/por/pcr-2027-07-10T1230.png",
        "/por/pcr-2027-07-10T1220.png",
    ]


def test_frame_older_than_an_hour_has_no_overlay(providers, run_ingestion_after, session):
    providers["radar"].respond(json=build_radar_index("12:25", "11:35"))

    run_ingestion_after(minutes=0)

    assert list_clock_times(session, RadarOverlay) == ["12:25"]


def test_future_frame_is_skipped(providers, run_ingestion_after, session):
    providers["radar"].respond(json=build_radar_index("13:25", "12:25"))

    run_ingestion_after(minutes=0)

    assert list_clock_times(session) == ["12:25"]


@pytest.mark.parametrize(("status_code", "byte_count"), [(404, 0), (200, 500)])
def test_absent_or_truncated_frame_does_not_stop_older_frames(
    providers, run_ingestion_after, session, status_code, byte_count
):
    providers["radar"].respond(json=build_radar_index("12:25", "12:20"))
    providers["frame"].side_effect = [
        httpx.Response(status_code, content=build_palette_png()[:byte_count]),
        httpx.Response(200, content=build_palette_png()),
    ]

    run_ingestion_after(minutes=0)

    assert list_clock_times(session) == ["12:20"]


def test_rate_limit_stops_the_backfill_and_keeps_newer_frames(
    providers, run_ingestion_after, session
):
    providers["radar"].respond(json=build_radar_index("12:25", "12:20", "12:15"))
    providers["frame"].side_effect = [
        httpx.Response(status_code, content=build_palette_png()) for status_code in (200, 429, 200)
    ]

    run_ingestion_after(minutes=0)

    assert list_clock_times(session) == ["12:25"]


def test_slow_backfill_stops_after_a_minute(providers, run_ingestion_after, session, time_machine):
    def respond_slowly(_):
        time_machine.shift(timedelta(seconds=19))
        return httpx.Response(200, content=build_palette_png())

    providers["radar"].respond(json=build_radar_index("12:25", "12:20", "12:15", "12:10", "12:05"))
    providers["frame"].side_effect = respond_slowly

    run_ingestion_after(minutes=0)

    assert list_clock_times(session) == ["12:10", "12:15", "12:20", "12:25"]


def test_index_with_only_null_paths_is_an_error(providers, run_ingestion_after, session):
    providers["radar"].respond(json={"Portugal": [{"date": "2027-07-10 12:25", "path": None}]})

    run_ingestion_after(minutes=0)

    assert "no frame within" in session.get(ProviderStatus, "radar").last_error_message
