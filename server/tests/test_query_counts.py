from datetime import UTC, datetime

import pytest

from benchmarks.load.dataset import insert_reports, insert_spots
from benchmarks.load.operations import run_operations
from benchmarks.load.recorder import Recorder
from enxuto.radar.models import RadarOverlay
from enxuto.weather.series import HOUR
from tests.factories import create_suggestion
from tests.weather.factories import create_ensemble, create_radar_frame

NOW = datetime(2027, 7, 15, 14, tzinfo=UTC)


@pytest.fixture
def count_queries(app, session, respx_mock, time_machine):
    """Return a function that adds rows, runs every operation and returns its query count."""
    time_machine.move_to(NOW)
    respx_mock.route().respond(503)
    create_ensemble(session, NOW - 24 * HOUR)
    create_radar_frame(session, NOW)
    session.add(RadarOverlay(time=NOW, png=b"", has_rain=False))

    def add_rows_and_count(spot_count, report_count):
        spot_ids = insert_spots(session, spot_count)
        insert_reports(session, spot_ids, report_count)
        for _ in spot_ids:
            create_suggestion(session)
        recorder = Recorder()
        run_operations(app, spot_ids[0], recorder)
        return dict(recorder.query_counts)

    return add_rows_and_count


def test_query_counts_do_not_grow_with_rows(count_queries):
    initial_counts = count_queries(spot_count=2, report_count=10)

    assert count_queries(spot_count=30, report_count=1000) == initial_counts


def test_growth_benchmark_calls_every_route(app, count_queries):
    routes = {
        (method.upper(), path) for path, item in app.openapi()["paths"].items() for method in item
    }

    operation_names = count_queries(spot_count=1, report_count=1)

    assert routes - {tuple(name.split()[:2]) for name in operation_names} == set()
