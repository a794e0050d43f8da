"""Reads a CSV file, as spreadsheets save it, into validated Pydantic models."""

import csv
import io
import re
from dataclasses import dataclass
from enum import StrEnum
from itertools import islice
from pathlib import Path
from typing import Generic, TypeVar, get_args

from pydantic import BaseModel, ValidationError

DELIMITERS = ",;\t"
# The header is searched for within this many leading rows.
HEADER_SEARCH_ROW_COUNT = 100

RowT = TypeVar("RowT", bound=BaseModel)


class CsvError(Exception):
    """An unreadable or invalid file. The message has one line per error."""


@dataclass(frozen=True)
class CsvRow(Generic[RowT]):
    # The row number that a spreadsheet shows: 1-based, counting title and blank rows.
    number: int
    record: RowT


def read_csv_table(path: Path, row_model: type[RowT]) -> list[CsvRow[RowT]]:
    """Validate each data row of `path` as `row_model`, or raise CsvError with every error.

    Each required field of `row_model` needs a column; unknown columns are ignored. An empty cell
    takes the field's default, or None if it has none. Headers and StrEnum values match regardless
    of case, spacing and punctuation, and float fields accept a decimal comma.
    """
    text = _read_text(path)
    delimiter = max(DELIMITERS, key=lambda option: _count_header_matches(text, option, row_model))
    rows = _split_rows(text, delimiter)
    if not rows:
        raise CsvError("the file is empty")
    header_number = max(
        islice(rows, HEADER_SEARCH_ROW_COUNT),
        key=lambda number: _count_known_columns(rows[number], row_model),
    )
    header = rows[header_number]
    column_indices = _find_column_indices(header_number, header, row_model)

    table, errors = [], []
    for number, cells in rows.items():
        if number <= header_number:
            continue
        try:
            _check_cell_count(number, cells, len(header))
            cells += [""] * (len(header) - len(cells))
            cells_by_column = {column: cells[index] for column, index in column_indices.items()}
            table.append(CsvRow(number, _validate_row(number, cells_by_column, row_model)))
        except CsvError as error:
            errors.append(str(error))
    if errors:
        raise CsvError("\n".join(errors))
    if not table:
        raise CsvError(f"the file has no rows below the header in row {header_number}")
    return table


def format_cell_error(row_number: int, column: str, message: str) -> str:
    return f"row {row_number}, column {column}: {message}"


def _read_text(path: Path) -> str:
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError:
        raise CsvError('the file is not UTF-8 text: save it as "CSV UTF-8"') from None
    except OSError as error:
        raise CsvError(f"cannot read {path}: {error.strerror}") from None


def _normalize_label(label: str) -> str:
    return re.sub(r"[\W_]", "", label).casefold()


def _count_known_columns(cells: list[str], row_model: type[BaseModel]) -> int:
    labels = {_normalize_label(cell) for cell in cells}
    return sum(_normalize_label(column) in labels for column in row_model.model_fields)


def _count_header_matches(text: str, delimiter: str, row_model: type[BaseModel]) -> int:
    lines = text.split("\n")[:HEADER_SEARCH_ROW_COUNT]
    return max(_count_known_columns(line.split(delimiter), row_model) for line in lines)


def _split_rows(text: str, delimiter: str) -> dict[int, list[str]]:
    """Return the stripped cells of each non-blank row by row number."""
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    rows = []
    try:
        for cells in reader:
            rows.append([cell.strip() for cell in cells])
    except csv.Error as error:
        raise CsvError(f"row {len(rows) + 1}: {error}; check its quotation marks") from None
    return {number: cells for number, cells in enumerate(rows, start=1) if any(cells)}


def _find_column_indices(
    header_number: int, header: list[str], row_model: type[BaseModel]
) -> dict[str, int]:
    labels = [_normalize_label(cell) for cell in header]
    column_indices, missing_columns = {}, []
    for column, field in row_model.model_fields.items():
        label = _normalize_label(column)
        if labels.count(label) > 1:
            raise CsvError(format_cell_error(header_number, column, "the header is repeated"))
        if label in labels:
            column_indices[column] = labels.index(label)
        elif field.is_required():
            missing_columns.append(column)
    if missing_columns:
        raise CsvError(f"row {header_number}: missing columns: {', '.join(missing_columns)}")
    return column_indices


def _check_cell_count(row_number: int, cells: list[str], column_count: int) -> None:
    """Refuse values beyond the last column, since an unquoted delimiter has shifted the row."""
    if any(cells[column_count:]):
        message = "the value has no header; quote any cell that contains the delimiter"
        raise CsvError(format_cell_error(row_number, str(column_count + 1), message))


def _convert_cell(cell: str, annotation: object) -> str:
    """Rewrite a spreadsheet's spelling of a value as the one that Pydantic parses."""
    for cell_type in get_args(annotation) or [annotation]:
        if cell_type is float or float in get_args(cell_type):
            return cell.replace(",", ".").replace("\N{MINUS SIGN}", "-")
        if isinstance(cell_type, type) and issubclass(cell_type, StrEnum):
            members = {_normalize_label(member): member.value for member in cell_type}
            return members.get(_normalize_label(cell), cell)
    return cell


def _validate_row(row_number: int, cells: dict[str, str], row_model: type[RowT]) -> RowT:
    fields = row_model.model_fields
    values = {
        column: _convert_cell(cell, fields[column].annotation) or None
        for column, cell in cells.items()
        if cell or fields[column].is_required()
    }
    try:
        return row_model.model_validate(values, by_alias=False, by_name=True)
    except ValidationError as error:
        messages = []
        for issue in error.errors():
            column = str(issue["loc"][0])
            cell = cells.get(column)
            message = f"{issue['msg']}, got {cell!r}" if cell else "a value is required"
            messages.append(format_cell_error(row_number, column, message))
        raise CsvError("\n".join(messages)) from None
