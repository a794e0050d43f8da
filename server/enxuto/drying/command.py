import csv
import sys
from pathlib import Path
from typing import Annotated

import typer

from enxuto.csv_table import CsvError
from enxuto.drying.inputs import SpotParameters
from enxuto.drying.model import simulate_hours
from enxuto.drying.state import GROUND_STATES, SurfaceState
from enxuto.drying.weather_csv import build_hourly_weather, read_weather_records
from enxuto.enums import Cover, Surface


def run_drying_simulation(
    file: Annotated[Path, typer.Argument(help="A UTF-8 CSV file with one row per hour.")],
    surface: Annotated[Surface, typer.Option(case_sensitive=False)] = Surface.CONCRETE,
    covered: Annotated[Cover, typer.Option(case_sensitive=False)] = Cover.NO,
) -> None:
    """Replay hourly weather through the drying model and print each hour's depth and state.

    FILE needs the columns time, precipitation_mm, temperature_c, relative_humidity_pct,
    wind_speed_kmh and shortwave_w_m2.
    """
    try:
        records = read_weather_records(file)
        hourly_weather = build_hourly_weather(records)
    except CsvError as error:
        raise SystemExit(str(error)) from None

    incomplete_row_count = sum(None in record.model_dump().values() for record in records)
    if incomplete_row_count:
        typer.echo(
            f"Rows with empty cells: {incomplete_row_count}."
            " Empty precipitation_mm is read as 0; other columns are interpolated.",
            err=True,
        )

    spots = SpotParameters.from_attributes([surface], [covered], drying_factors=[1.0])
    states = simulate_hours(SurfaceState.create_dry(spot_count=1), hourly_weather, spots)
    writer = csv.writer(sys.stdout, lineterminator="\n")
    writer.writerow(["time", "water_depth_mm", "state"])
    for record, state in zip(records, states, strict=True):
        ground_state = GROUND_STATES[state.compute_state_indices().item()]
        writer.writerow([record.time, f"{state.water_depth_mm.item():.4f}", ground_state])
