import csv

import pytest
from typer.testing import CliRunner

from enxuto.__main__ import cli

HEADER = "time,precipitation_mm,temperature_c,relative_humidity_pct,wind_speed_kmh,shortwave_w_m2"
RAIN_ROW = "2027-01-09T09:00Z,5,12,65,30,300"


@pytest.fixture
def run_simulation(tmp_path):
    def run_command(*rows, header=HEADER, options=()):
        path = tmp_path / "weather.csv"
        path.write_text("\n".join([header, *rows]), encoding="utf-8")
        return CliRunner().invoke(
            cli,
            ["simulate-drying", str(path), *options],
            env={"DATABASE_URL": None, "ADMIN_SECRET": None, "ENSEMBLE_API_URL": None},
            catch_exceptions=False,
        )

    return run_command


def parse_depths_mm(result):
    return [float(row["water_depth_mm"]) for row in csv.DictReader(result.stdout.splitlines())]


def test_prints_one_row_per_input_row_without_settings(run_simulation):
    result = run_simulation("2027-01-09T08:00Z,0,12,65,30,300", RAIN_ROW)

    assert result.exit_code == 0
    assert result.output.splitlines() == [
        "time,water_depth_mm,state",
        "2027-01-09T08:00Z,0.0000,dry",
        "2027-01-09T09:00Z,0.2960,soaked",
    ]


def test_surface_option_sets_drying_rate(run_simulation):
    rows = [RAIN_ROW, "2027-01-09T10:00Z,0,12,65,30,300"]

    asphalt = run_simulation(*rows, options=["--surface", "asphalt"])
    wood = run_simulation(*rows, options=["--surface", "wood"])

    assert parse_depths_mm(asphalt)[1] < parse_depths_mm(wood)[1]


def test_covered_option_reduces_rain(run_simulation):
    assert parse_depths_mm(run_simulation(RAIN_ROW, options=["--covered", "full"])) == [0.0296]


def test_reads_semicolons_and_decimal_commas(run_simulation):
    result = run_simulation("2027-01-09 09:00;0,15;12,5;65;30;300", header=HEADER.replace(",", ";"))

    assert result.stdout.splitlines()[1] == "2027-01-09 09:00,0.1500,damp"


def test_accepts_offsets_across_a_clock_change(run_simulation):
    result = run_simulation(
        "2027-10-31T01:00+01:00,0,12,65,30,0", "2027-10-31T01:00+00:00,0.1,12,65,30,0"
    )

    assert parse_depths_mm(result) == [0, 0.1]


def test_interpolates_empty_weather_cells(run_simulation):
    last_row = "2027-01-09T11:00Z,0,10,95,10,100"

    with_gaps = run_simulation(RAIN_ROW, "2027-01-09T10:00Z,0,,,,", last_row)
    complete = run_simulation(RAIN_ROW, "2027-01-09T10:00Z,0,11,80,20,200", last_row)

    assert with_gaps.exit_code == 0
    assert with_gaps.stdout == complete.stdout


def test_reports_empty_precipitation_that_it_reads_as_zero(run_simulation):
    result = run_simulation("2027-01-09T08:00Z,,12,65,30,300", RAIN_ROW)

    assert parse_depths_mm(result) == [0, 0.296]
    assert result.stderr.startswith("Rows with empty cells: 1.")


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("2027-01-09T10:00Z,-99,12,65,30,300", "row 3, column precipitation_mm: "),
        ("2027-01-09T10:00Z,0,285,65,30,300", "row 3, column temperature_c: "),
        ("2027-01-09T10:00Z,0,12,650,30,300", "row 3, column relative_humidity_pct: "),
        ("2027-01-09T10:00Z,0,12,65,calm,300", "row 3, column wind_speed_kmh: "),
        ("2027-01-09T10:00Z,0,12,65,30,nan", "row 3, column shortwave_w_m2: "),
        (",0,12,65,30,300", "row 3, column time: a value is required"),
        ("09/01/2027 10:00,0,12,65,30,300", "row 3, column time: expected an ISO 8601 time"),
        ("2027-01-09T09:00Z,0,12,65,30,300", "row 3, column time: rows must be consecutive hours"),
        ("2027-01-09T11:00Z,0,12,65,30,300", "row 3, column time: rows must be consecutive hours"),
    ],
)
def test_invalid_cell_is_refused_by_row_and_column(run_simulation, row, expected_message):
    result = run_simulation(RAIN_ROW, row)

    assert result.exit_code == 1
    assert result.output.startswith(expected_message)


def test_column_without_values_is_refused(run_simulation):
    result = run_simulation("2027-01-09T09:00Z,,12,65,30,300")

    assert result.exit_code == 1
    assert result.output == "column precipitation_mm: every cell is empty\n"
