from pathlib import Path
from typing import Annotated

import typer

from enxuto.csv_table import CsvError
from enxuto.database import connect_to_database
from enxuto.settings import DatabaseSettings, load_settings
from enxuto.spots.csv_import import import_spots


def run_spot_import(file: Annotated[Path, typer.Argument(help="A UTF-8 CSV file.")]) -> None:
    """Add the spots in a CSV file, all or none. Existing spots are left unchanged."""
    session_factory = connect_to_database(load_settings(DatabaseSettings).database_url)
    try:
        with session_factory() as session:
            result = import_spots(session, file)
    except CsvError as error:
        raise SystemExit(f"{error}\nNo spots were imported.") from None
    typer.echo(f"Spots added: {result.added_count}. Already present: {result.existing_count}.")
