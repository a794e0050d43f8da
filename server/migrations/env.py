"""Runs migrations on the caller's engine, or else on DATABASE_URL."""

import importlib
import pkgutil

from alembic import context

import enxuto
from enxuto.database import Base, create_database_engine
from enxuto.settings import DatabaseSettings, load_settings


def import_models() -> None:
    """Register the tables of every `models` module in `Base.metadata`."""
    for module in pkgutil.walk_packages(enxuto.__path__, "enxuto."):
        if module.name.endswith(".models"):
            importlib.import_module(module.name)


def run_migrations() -> None:
    engine = context.config.attributes.get("engine") or create_database_engine(
        load_settings(DatabaseSettings).database_url
    )
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()


import_models()
run_migrations()
