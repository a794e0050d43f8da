import csv
from collections import Counter

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from typer.testing import CliRunner

from dev.database import (
    LAUNCH_SPOTS_PATH,
)
from enxuto.__main__ import cli
from enxuto.csv_table import CsvError
from enxuto.spots.csv_import import ImportResult, import_spots
from enxuto.spots.models import SpotStatus
from enxuto.spots.queries import list_all_spots
from tests.concurrency import run_concurrently
from tests.factories import create_spot
from tests.spots.forms import build_spot_form


@pytest.fixture
def write_rows(tmp_path):
    def write_file(*rows, delimiter=","):
        path = tmp_path / "spots.csv"
        with path.open("w", encoding="utf-8-sig", newline="") as file:
            writer = csv.DictWriter(file, rows[0], delimiter=delimiter)
            writer.writeheader()
            writer.writerows(rows)
        return path

    return write_file


@pytest.fixture
def run_command(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "ADMIN_SECRET": None,
        "ENSEMBLE_API_URL": None,
    }
    return lambda path: CliRunner().invoke(cli, ["import-spots", str(path)], env=environment)


def list_spot_names(session):
    session.expire_all()
    return [spot.name for spot in list_all_spots(session)]


def test_command_imports_the_launch_list_with_only_a_database_url(run_command, session):
    result = run_command(LAUNCH_SPOTS_PATH)

    assert (result.exit_code, result.output) == (0, "Spots added: 50. Already present: 0.\n")
    areas = Counter(spot.area for spot in list_all_spots(session))
    assert areas == {"city": 19, "coast": 12, "southBank": 19}


def test_command_names_an_invalid_cell_and_imports_nothing(run_command, write_rows, session):
    result = run_command(write_rows(build_spot_form(), build_spot_form(lat="41,15")))

    assert result.exit_code == 1
    assert result.output.splitlines() == [
        "row 3, column lat: Input should be less than or equal to 38.95, got '41,15'",
        "No spots were imported.",
    ]
    assert list_spot_names(session) == []


@pytest.mark.parametrize(
    ("overrides", "expected_column"),
    [({"nameShort": "a" * 13}, "name_short"), ({"lon": "nan"}, "lon"), ({"name": "Rua\0"}, "name")],
)
def test_spot_field_rules_apply_to_rows(session, write_rows, overrides, expected_column):
    with pytest.raises(CsvError, match=f"row 2, column {expected_column}: "):
        import_spots(session, write_rows(build_spot_form(**overrides)))


def test_duplicate_row_is_refused(session, write_rows):
    path = write_rows(build_spot_form(name="Bowl"), build_spot_form(name="BOWL"))

    with pytest.raises(CsvError, match="row 3, column name: 'BOWL' duplicates row 2"):
        import_spots(session, path)


@pytest.mark.parametrize(
    "edits",
    [
        {},
        {"name": "Ribeira"},
        {"lat": 38.6},
        {"status": "rejected"},
        {"name": "Ribeira", "lat": 38.6, "surface": "wood", "status": "rejected"},
    ],
)
def test_repeat_keeps_the_curators_edits(session, admin_client, write_rows, edits):
    path = write_rows(build_spot_form())
    import_spots(session, path)
    edited_spot = admin_client.get("/admin/spots").json()[0] | edits
    admin_client.put(f"/admin/spots/{edited_spot['id']}", json=edited_spot)

    import_spots(session, path)

    assert admin_client.get("/admin/spots").json() == [edited_spot]


@pytest.mark.parametrize("edits", [{"name": "Ribeira"}, {"lat": 38.709}, {"surface": "wood"}])
def test_row_edited_in_the_file_changes_nothing(session, client, write_rows, edits):
    import_spots(session, write_rows(build_spot_form()))
    expected_spots = client.get("/spots").json()

    import_spots(session, write_rows(build_spot_form(**edits)))

    assert client.get("/spots").json() == expected_spots


@pytest.mark.parametrize("overrides", [{"name": "Bowl"}, {"lat": 38.6}])
def test_added_row_may_share_a_position_or_a_name(session, write_rows, overrides):
    import_spots(session, write_rows(build_spot_form()))

    result = import_spots(session, write_rows(build_spot_form(**overrides), build_spot_form()))

    assert result == ImportResult(added_count=1, existing_count=1)
    assert len(list_spot_names(session)) == 2


def test_spot_created_in_the_app_stays_matched_after_an_edit(session, write_rows):
    spot = create_spot(session, name="Cais do Sodré", lat=38.7051, lon=-9.1441)
    path = write_rows(build_spot_form())
    import_spots(session, path)
    spot.name, spot.status = "Ribeira", SpotStatus.REJECTED
    session.commit()

    import_spots(session, path)

    assert list_spot_names(session) == ["Ribeira"]


def test_concurrent_imports_add_each_spot_once(session_factory):
    def import_launch_list():
        with session_factory() as session:
            return import_spots(session, LAUNCH_SPOTS_PATH).added_count

    assert sorted(run_concurrently(import_launch_list, 3)) == [0, 0, 50]


@pytest.fixture
def imported_launch_rows(session):
    import_spots(session, LAUNCH_SPOTS_PATH)
    return list(csv.DictReader(LAUNCH_SPOTS_PATH.read_text(encoding="utf-8").splitlines()))


# The examples share one database, which is valid because none of them may add a spot.
@hypothesis_settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    row_indices=st.permutations(range(50)),
    delimiter=st.sampled_from(",;\t"),
    decimal_separator=st.sampled_from(".,"),
    decimal_count=st.integers(2, 8),
    convert_case=st.sampled_from([str, str.upper, str.lower]),
)
def test_list_saved_again_by_a_spreadsheet_adds_nothing(
    session,
    write_rows,
    imported_launch_rows,
    row_indices,
    delimiter,
    decimal_separator,
    decimal_count,
    convert_case,
):
    def format_cell(column, cell):
        if column in ("lat", "lon"):
            return f"{float(cell):.{decimal_count}f}".replace(".", decimal_separator)
        return convert_case(cell)

    rows = [
        {column: format_cell(column, cell) for column, cell in imported_launch_rows[index].items()}
        for index in row_indices
    ]

    result = import_spots(session, write_rows(*rows, delimiter=delimiter))

    assert result == ImportResult(added_count=0, existing_count=50)
