from datetime import timedelta
from itertools import count

import pytest
from sqlalchemy import event, text

from enxuto.estimates.service import recompute_estimates, refresh_estimates
from enxuto.spots.models import SpotStatus
from enxuto.weather.models import EnsembleForecast
from tests.concurrency import run_concurrently
from tests.estimates.factories import find_estimate, get_time
from tests.factories import create_report, create_spot


@pytest.fixture
def other_session(session_factory):
    """A second transaction, which fails instead of waiting for a lock."""
    with session_factory() as session:
        event.listen(
            session,
            "after_begin",
            lambda _, __, connection: connection.execute(text("SET LOCAL lock_timeout = '1s'")),
        )
        yield session


def store_report_and_estimate(session, spot, **overrides):
    create_report(session, spot, **overrides)
    recompute_estimates(session, [spot.id])
    session.commit()


def test_recomputation_is_rolled_back_with_the_callers_transaction(session, spot):
    recompute_estimates(session, [spot.id])
    session.rollback()

    assert find_estimate(session, spot.id) is None


def test_recomputation_sees_the_callers_unflushed_changes(session, spot):
    report = create_report(session, spot, state="dry")

    report.state = "soaked"
    recompute_estimates(session, [spot.id])

    assert find_estimate(session, spot.id).state == "soaked"


def test_recomputation_does_not_touch_other_spots(session, spot):
    recompute_estimates(session, [create_spot(session).id])

    assert find_estimate(session, spot.id) is None


def test_model_run_omits_hidden_spots(session):
    create_spot(session, status=SpotStatus.REJECTED)

    assert refresh_estimates(session) == 0


@pytest.mark.parametrize("earlier_run_count", [0, 1])
def test_model_run_neither_blocks_nor_overwrites_a_concurrent_report(
    session, other_session, spot, earlier_run_count
):
    for _ in range(earlier_run_count):
        refresh_estimates(session)

    # The model run reads the ensemble after the reports.
    @event.listens_for(session, "do_orm_execute")
    def store_report_during_run(execution):
        if EnsembleForecast.__mapper__ in execution.all_mappers:
            store_report_and_estimate(other_session, spot, state="puddles")

    refresh_estimates(session)

    assert find_estimate(session, spot.id).state == "puddles"


def test_model_run_skips_only_the_spot_of_an_open_transaction(session, other_session, spot):
    create_spot(session)
    recompute_estimates(session, [spot.id])

    assert refresh_estimates(other_session) == 1


def test_newest_of_concurrent_reports_sets_the_stored_estimate(session, session_factory, spot):
    ages_minutes = count()

    def store_report():
        observed_at = get_time(14, 30) - timedelta(minutes=next(ages_minutes))
        with session_factory() as thread_session:
            store_report_and_estimate(thread_session, spot, observed_at=observed_at)

    run_concurrently(store_report, thread_count=8)

    assert find_estimate(session, spot.id).reported_at == get_time(14, 30)


def test_overlapping_writers_do_not_deadlock(session, session_factory):
    spot_ids = [create_spot(session).id for _ in range(8)]
    rotations = count()

    def write_estimates():
        rotation = next(rotations)
        with session_factory() as thread_session:
            recompute_estimates(thread_session, spot_ids[rotation:] + spot_ids[:rotation])
            thread_session.commit()
            refresh_estimates(thread_session)

    run_concurrently(write_estimates, thread_count=8)

    assert [find_estimate(session, spot_id).state for spot_id in spot_ids] == ["unknown"] * 8
