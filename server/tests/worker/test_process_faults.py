"""Faults that interrupt a model run while it is writing its estimates."""

import pytest
from sqlalchemy import text

from enxuto.estimates.service import refresh_estimates
from tests.estimates.factories import find_estimate
from tests.factories import create_report, create_spot
from tests.worker.polling import wait_until

OTHER_CONNECTIONS = """
    FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
    AND pid <> pg_backend_pid()
"""


@pytest.fixture
def spot(session):
    """A spot whose stored estimate is unknown, and whose next one is damp."""
    spot = create_spot(session)
    refresh_estimates(session)
    create_report(session, spot, state="damp")
    return spot


def block_estimate_writes(session):
    session.execute(text("LOCK TABLE estimates IN SHARE MODE"))


def count_blocked_connections(session):
    session.execute(text("SELECT pg_stat_clear_snapshot()"))
    return session.scalar(text(f"SELECT count(*) {OTHER_CONNECTIONS} AND wait_event_type = 'Lock'"))


def drop_other_connections(session):
    session.execute(text(f"SELECT pg_terminate_backend(pid, 10000) {OTHER_CONNECTIONS}"))


def kill_job_during_write(session, start_command):
    block_estimate_writes(session)
    process = start_command("refresh-estimates")
    wait_until(lambda: count_blocked_connections(session) == 1)
    process.kill()
    process.wait()
    session.rollback()


def test_killed_job_leaves_the_previous_estimate(session, spot, start_command):
    kill_job_during_write(session, start_command)

    assert find_estimate(session, spot.id).state == "unknown"


def test_killed_job_leaves_no_lock_that_stops_the_next_one(session, spot, start_command):
    kill_job_during_write(session, start_command)

    start_command("refresh-estimates").communicate(timeout=60)

    assert find_estimate(session, spot.id).state == "damp"


def test_two_workers_run_the_same_job_in_sequence(session, spot, start_command):
    block_estimate_writes(session)
    processes = [start_command("refresh-estimates") for _ in range(2)]
    wait_until(lambda: count_blocked_connections(session) == 2)

    session.rollback()

    logs = [process.communicate(timeout=60)[1] for process in processes]
    assert [log.endswith("Refreshed 1 estimates\n") for log in logs] == [True, True]


def test_worker_survives_connections_dropped_during_a_job(session, spot, start_command):
    block_estimate_writes(session)
    process = start_command("run-worker")
    wait_until(lambda: count_blocked_connections(session) == 1)

    drop_other_connections(session)

    assert any("raised an exception" in line for line in process.stderr)
    assert process.poll() is None


def test_model_run_reconnects_after_idle_connections_are_dropped(session, session_factory, spot):
    session.connection()
    with session_factory() as worker_session:
        find_estimate(worker_session, spot.id)

    drop_other_connections(session)

    with session_factory() as worker_session:
        assert refresh_estimates(worker_session) == 1


def test_api_reconnects_after_idle_connections_are_dropped(client, session, spot):
    session.connection()
    client.get("/estimates")

    drop_other_connections(session)

    assert client.get("/estimates").status_code == 200
