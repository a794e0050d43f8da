"""The SQLAlchemy engine, session factory and declarative base."""

import enum
from datetime import datetime
from pathlib import Path

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine, func, make_url, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import DeclarativeBase, Session, registry, sessionmaker

CONNECT_TIMEOUT_SECONDS = 5
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

SessionFactory = sessionmaker[Session]


def _get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "pk": "pk_%(table_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Enums are stored as text, so a new member needs no migration.
            enum.StrEnum: Enum(
                enum.StrEnum, native_enum=False, length=32, values_callable=_get_enum_values
            ),
        },
    )


def create_database_engine(database_url: str) -> Engine:
    """Create an engine for `database_url`, or exit with one line if the server is unreachable."""
    url = make_url(database_url)
    engine = create_engine(
        url.set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        pool_pre_ping=True,
        # Statement parameters include device hashes and notes, which must not reach the log.
        hide_parameters=True,
    )
    try:
        engine.connect().close()
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        # The message omits the rest of `url`, whose query string can hold a password.
        raise SystemExit(
            f"Cannot connect to database {url.database} ({reason}): start PostgreSQL, "
            "or set DATABASE_URL to a running server and an existing role."
        ) from None
    return engine


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


def connect_to_database(database_url: str) -> SessionFactory:
    """Return a session factory, or exit with one line unless the database is fully migrated."""
    engine = create_database_engine(database_url)
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    head_revision = ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
    if revision != head_revision:
        raise SystemExit(
            f"The database is at revision {revision or 'base'}, expected {head_revision}: "
            "run `alembic upgrade head`."
        )
    return create_session_factory(engine)


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Wait for the lock named `key`, and hold it until the session's transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
