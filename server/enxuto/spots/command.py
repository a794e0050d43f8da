from pathlib import Path
from typing import Annotated

import typer
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import ProgrammingError

from enxuto.csv_table import CsvError
from enxuto.database import create_database_engine, create_session_factory
from enxuto.settings import DatabaseSettings, load_settings
from enxuto.spots.csv_import import import_spots


def run_spot_import(file: Annotated[Path, typer.Argument(help="A UTF-8 CSV file.")]) -> None:
    """Add the spots in a CSV file, all or none. Existing spots are left unchanged."""
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        with create_session_factory(engine)() as session:
            result = import_spots(session, file)
    except CsvError as error:
        raise SystemExit(f"{error}\nNo spots were imported.") from None
    except ProgrammingError as error:
        if isinstance(error.orig, UndefinedTable):
            raise SystemExit("The database is not migrated: run `alembic upgrade head`.") from None
        raise
    finally:
        engine.dispose()
    typer.echo(f"Spots added: {result.added_count}. Already present: {result.existing_count}.")
