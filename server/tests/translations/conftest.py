from datetime import UTC, datetime

import pytest
from pydantic import HttpUrl

from tests.factories import create_spot


@pytest.fixture
def api_url():
    return HttpUrl("https://translation.test")


@pytest.fixture
def app(app, api_url, respx_mock, time_machine):
    time_machine.move_to(datetime(2027, 7, 10, 14, tzinfo=UTC), tick=False)
    app.state.settings = app.state.settings.model_copy(update={"translation_api_url": api_url})
    return app


@pytest.fixture
def spot(session):
    return create_spot(session)
