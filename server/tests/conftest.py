import os
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.database import (
    connect_to_maintenance_database,
    create_database_if_missing,
    drop_database,
    get_database_url,
    migrate_database,
)
from enxuto.database import Base, create_database_engine, create_session_factory
from enxuto.main import build_api, initialize_state
from enxuto.settings import Settings

TEST_DATABASE_NAME = f"enxuto_test_{os.getpid()}"

hypothesis_settings.register_profile(
    "seeded", derandomize=True, max_examples=50, deadline=None, database=None
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    return Settings(
        database_url=get_database_url(TEST_DATABASE_NAME),
        admin_secret=os.urandom(16).hex(),
        ipma_stations_url="https://stations.test/",
        ipma_radar_url="https://radar.test/",
        ensemble_api_url="https://ensemble.test",
        translation_api_url=None,
    )


@pytest.fixture(scope="session")
def engine(settings):
    create_database_if_missing(TEST_DATABASE_NAME)
    with connect_to_maintenance_database() as connection:
        connection.execute(
            text(f"ALTER DATABASE {TEST_DATABASE_NAME} SET synchronous_commit = off")
        )
    engine = create_database_engine(settings.database_url)
    migrate_database(engine)
    yield engine
    engine.dispose()
    drop_database(TEST_DATABASE_NAME)


@pytest.fixture
def session_factory(engine):
    """Sessions commit for real, so tests can exercise locks. Each test ends with empty tables."""
    yield create_session_factory(engine)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture(scope="session")
def shared_app():
    """FastAPI compiles an app's routes on first use, which takes longer than most tests."""
    return build_api()


@pytest.fixture
def app(shared_app, settings, session_factory):
    initialize_state(shared_app, settings, session_factory)
    return shared_app


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def admin_client(app, settings):
    headers = {"Authorization": f"Bearer {settings.admin_secret.get_secret_value()}"}
    with TestClient(app, headers=headers) as client:
        yield client


@pytest.fixture(scope="session")
def recordings_directory():
    if not os.environ.get("RECORDINGS_DIRECTORY"):
        pytest.skip("RECORDINGS_DIRECTORY is not set")
    return Path(os.environ["RECORDINGS_DIRECTORY"])
