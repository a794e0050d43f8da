from datetime import UTC, datetime, timedelta

import pytest

from enxuto.worker import run_cleanup_job
from tests.factories import create_suggestion


@pytest.mark.parametrize(
    ("age", "expected_hash"),
    [(timedelta(hours=24, minutes=59), "device"), (timedelta(hours=25), None)],
)
def test_cleanup_job_erases_the_device_hash_after_25_hours(
    session, session_factory, time_machine, age, expected_hash
):
    time_machine.move_to(datetime(2027, 7, 1, 12, tzinfo=UTC), tick=False)
    suggestion = create_suggestion(session, device_hash="device")
    time_machine.shift(age)

    run_cleanup_job(session_factory)

    session.refresh(suggestion)
    assert suggestion.device_hash == expected_hash
