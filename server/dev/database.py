"""Creates, migrates and drops the development and test databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, Engine, make_url, text
from sqlalchemy.exc import ProgrammingError

from enxuto.database import create_database_engine

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
LAUNCH_SPOTS_PATH = SERVER_DIRECTORY / "data" / "spots.csv"

# The local server's socket, as the operating system user. PGHOST, PGUSER and PGPASSWORD apply.
DEFAULT_DATABASE_URL = "postgresql:///enxuto_dev"


def get_database_url(database_name: str | None = None) -> str:
    """Return the development database's URL, or that of `database_name` on the same server."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_to_maintenance_database() -> Iterator[Connection]:
    engine = create_database_engine(get_database_url("postgres"))
    with engine.connect() as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")
    engine.dispose()


def create_database_if_missing(database_name: str) -> None:
    with connect_to_maintenance_database() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": database_name}):
            return
        identifier = connection.dialect.identifier_preparer.quote(database_name)
        try:
            connection.execute(
                text(f"CREATE DATABASE {identifier} ENCODING 'UTF8' TEMPLATE template0")
            )
        except ProgrammingError as error:
            raise SystemExit(
                f"Cannot create database {database_name} ({error.orig}): "
                "grant CREATEDB to the role, or set DATABASE_URL to a role that has it."
            ) from None


def drop_database(database_name: str) -> None:
    with connect_to_maintenance_database() as connection:
        identifier = connection.dialect.identifier_preparer.quote(database_name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)"))


def create_alembic_config(engine: Engine) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"engine": engine})


def migrate_database(engine: Engine) -> None:
    command.upgrade(create_alembic_config(engine), "head")
