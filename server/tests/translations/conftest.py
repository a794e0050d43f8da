from datetime import UTC, datetime

import pytest
from pydantic import HttpUrl

from enxuto.translations.jobs import retry_translations
from enxuto.translations.models import Language
from tests.factories import create_spot
from tests.translations.responses import respond_with_translation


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


@pytest.fixture
def provider(respx_mock):
    """A synthetic server with all languages loaded that detects no language."""
    languages = [{"code": code} for code in [*Language, "gl"]]
    respx_mock.get(path="/languages", name="languages").respond(json=languages)
    respx_mock.post(path="/detect", name="detect").respond(
        json=[{"language": "en", "confidence": 0}]
    )
    respx_mock.post(path="/translate", name="translate").mock(side_effect=respond_with_translation)
    return respx_mock


@pytest.fixture
def run_worker_job(app):
    return lambda: retry_translations(app.state.session_factory, app.state.settings)
