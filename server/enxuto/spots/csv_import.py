"""Imports a spot list. A row that matches a stored spot never modifies it."""

from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import select, text, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from enxuto.csv_table import CsvError, CsvRow, format_cell_error, read_csv_table
from enxuto.spots.models import Spot, SpotImportKey
from enxuto.spots.schemas import SpotFields
from enxuto.spots.service import insert_spots

# About 1 km, which covers coordinates that a spreadsheet has rounded to two decimals.
SAME_NAME_TOLERANCE_DEGREES = 0.01
# About 1 m.
SAME_POSITION_TOLERANCE_DEGREES = 0.00001


@dataclass(frozen=True)
class ImportResult:
    added_count: int
    existing_count: int


@dataclass(frozen=True)
class SpotKey:
    spot_id: UUID
    name: str
    lat: float
    lon: float


def import_spots(session: Session, path: Path) -> ImportResult:
    """Add and commit the new spots in `path`, or raise CsvError and add none."""
    rows = read_csv_table(path, SpotFields)
    _check_duplicate_rows(rows)
    # Serialises concurrent imports, which would each see the same rows as new.
    session.execute(text("LOCK TABLE spot_import_keys IN EXCLUSIVE MODE"))
    existing_ids = _match_rows(rows, _list_spot_keys(session))
    new_ids = {row.number: uuid4() for row in rows if row.number not in existing_ids}
    insert_spots(
        session, {new_ids[row.number]: row.record for row in rows if row.number in new_ids}
    )
    _store_import_keys(session, rows, existing_ids | new_ids)
    session.commit()
    return ImportResult(added_count=len(new_ids), existing_count=len(existing_ids))


def _compute_offset_degrees(fields: SpotFields, other: SpotFields | SpotKey) -> float:
    return max(abs(fields.lat - other.lat), abs(fields.lon - other.lon))


def _is_name_match(fields: SpotFields, other: SpotFields | SpotKey) -> bool:
    return (
        fields.name.casefold() == other.name.casefold()
        and _compute_offset_degrees(fields, other) <= SAME_NAME_TOLERANCE_DEGREES
    )


def _is_position_match(fields: SpotFields, other: SpotKey) -> bool:
    return _compute_offset_degrees(fields, other) <= SAME_POSITION_TOLERANCE_DEGREES


def _check_duplicate_rows(rows: list[CsvRow[SpotFields]]) -> None:
    errors = []
    for row in rows:
        first_row = next(other for other in rows if _is_name_match(row.record, other.record))
        if first_row is not row:
            message = f"{row.record.name!r} duplicates row {first_row.number}"
            errors.append(format_cell_error(row.number, "name", message))
    if errors:
        raise CsvError("\n".join(errors))


def _list_spot_keys(session: Session) -> list[SpotKey]:
    """Return every spot's current name and position, and each one that it was imported with."""
    query = union(
        select(Spot.id, Spot.name, Spot.lat, Spot.lon),
        select(SpotImportKey.spot_id, SpotImportKey.name, SpotImportKey.lat, SpotImportKey.lon),
    )
    return [SpotKey(*columns) for columns in session.execute(query)]


def _match_rows(rows: list[CsvRow[SpotFields]], keys: list[SpotKey]) -> dict[int, UUID]:
    """Return the ids of stored spots by row number.

    A row without a name match was renamed in the file if it has the position of a spot that no
    other row matches.
    """
    spot_ids = {
        row.number: key.spot_id for row in rows for key in keys if _is_name_match(row.record, key)
    }
    for row in [row for row in rows if row.number not in spot_ids]:
        for key in keys:
            if _is_position_match(row.record, key) and key.spot_id not in spot_ids.values():
                spot_ids[row.number] = key.spot_id
                break
    return spot_ids


def _store_import_keys(
    session: Session, rows: Iterable[CsvRow[SpotFields]], spot_ids: dict[int, UUID]
) -> None:
    keys = [
        row.record.model_dump(include={"name", "lat", "lon"}) | {"spot_id": spot_ids[row.number]}
        for row in rows
    ]
    session.execute(insert(SpotImportKey).on_conflict_do_nothing(), keys)
