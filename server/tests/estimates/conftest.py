import pytest

from tests.estimates.factories import get_time
from tests.factories import create_spot


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(get_time(14, 30), tick=False)


@pytest.fixture
def spot(session):
    return create_spot(session)
