from datetime import UTC, datetime

import pytest

from tests.factories import create_spot


@pytest.fixture(autouse=True)
def now(time_machine):
    now = datetime(2027, 7, 10, 14, tzinfo=UTC)
    time_machine.move_to(now, tick=False)
    return now


@pytest.fixture
def spot(session):
    return create_spot(session)
