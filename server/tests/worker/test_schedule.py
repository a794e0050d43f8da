from datetime import UTC, datetime, timedelta

import pytest

from enxuto.worker import create_scheduler

START_TIME = datetime(2027, 7, 15, 14, 32, tzinfo=UTC)


@pytest.fixture
def jobs(session_factory, settings, time_machine):
    time_machine.move_to(START_TIME, tick=False)
    return {job.name: job for job in create_scheduler(session_factory, settings).get_jobs()}


@pytest.mark.parametrize(
    ("name", "expected_interval"),
    [
        ("run_refresh_job", timedelta(minutes=5)),
        ("run_cleanup_job", timedelta(minutes=15)),
        ("retry_translations", timedelta(seconds=15)),
    ],
)
def test_job_runs_at_start_and_then_at_its_interval(jobs, name, expected_interval):
    job = jobs[name]

    assert (job.next_run_time, job.trigger.interval) == (START_TIME, expected_interval)


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        pytest.param("2027-01-14T12:00Z", "2027-01-15T03:30Z", id="winter"),
        pytest.param("2027-07-14T12:00Z", "2027-07-15T02:30Z", id="july"),
        pytest.param("2027-03-27T12:00Z", "2027-03-28T02:30Z", id="spring change"),
        pytest.param("2027-10-30T12:00Z", "2027-10-31T03:30Z", id="autumn change"),
    ],
)
def test_calibration_runs_at_03_30_lisbon_time(jobs, now, expected):
    trigger = jobs["run_calibration_job"].trigger

    fire_time = trigger.get_next_fire_time(None, datetime.fromisoformat(now))

    assert fire_time == datetime.fromisoformat(expected)
