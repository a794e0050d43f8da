import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import BaseModel

from enxuto.csv_table import CsvError, read_csv_table
from enxuto.spots.models import Area


class Reading(BaseModel):
    name: str
    rain_mm: float | None
    area: Area = Area.CITY


@pytest.fixture(scope="module")
def read_table(tmp_path_factory):
    path = tmp_path_factory.mktemp("csv") / "table.csv"

    def parse_text(text, encoding="utf-8"):
        path.write_bytes(text.encode(encoding))
        return read_csv_table(path, Reading)

    return parse_text


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("name,rain_mm\nSé,-1.5\n", id="commas"),
        pytest.param("name;rain_mm\nSé;-1,5", id="semicolons"),
        pytest.param("name\train_mm\nSé\t-1,5", id="tabs"),
        pytest.param('"name","rain_mm"\n"Sé","-1,5"', id="quoted decimal comma"),
        pytest.param("name,rain_mm\nSé,\N{MINUS SIGN}1.5", id="minus sign"),
        pytest.param("\ufeffname,rain_mm\r\nSé,-1.5\r\n", id="byte order mark and CRLF"),
        pytest.param("name,rain_mm\rSé,-1.5\r", id="CR"),
        pytest.param(' NAME , Rain (mm) \n "Sé", -1.5 ', id="case and spacing"),
        pytest.param("rainMm,source,name\n-1.5,gauge,Sé", id="reordered and unknown columns"),
        pytest.param("\n;;\n;name;rain_mm;\n\n;Sé;-1,5;;\n;;\n", id="blank rows and columns"),
        pytest.param("Rain, by name, 2027;\nname;rain_mm\nSé;-1,5", id="title row"),
    ],
)
def test_spreadsheet_formats_give_the_same_record(read_table, text):
    assert [row.record for row in read_table(text)] == [Reading(name="Sé", rain_mm=-1.5)]


@pytest.mark.parametrize("cell", ["southBank", "South Bank", "SOUTH_BANK"])
def test_enum_value_ignores_case_and_spacing(read_table, cell):
    [row] = read_table(f"name,rain_mm,area\nSé,1,{cell}")

    assert row.record.area == Area.SOUTH_BANK


@pytest.mark.parametrize("line", ["Sé,,", "Sé"])
def test_empty_cell_is_the_default_or_none(read_table, line):
    [row] = read_table(f"name,rain_mm,area\n{line}")

    assert (row.record.rain_mm, row.record.area) == (None, Area.CITY)


def test_row_numbers_match_the_spreadsheet(read_table):
    rows = read_table('Title\n\nname,rain_mm\n"Two\nlines",1\n\nSé,2')

    assert [row.number for row in rows] == [4, 6]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("\n\n", "the file is empty"),
        ("name,rain_mm\n", "no rows below the header in row 1"),
        ("Title\nname;area\nSé;city", "row 2: missing columns: rain_mm"),
        ("Sé,1", "row 1: missing columns: name, rain_mm"),
        ("name,rain_mm,Name\nSé,1,Sé", "row 1, column name: the header is repeated"),
        ("name,rain_mm\n,1", "row 2, column name: a value is required"),
        ("name;rain_mm\nSé;1.234,5", "row 2, column rain_mm: .* got '1.234,5'"),
        ("name,rain_mm\nSé,1,5", "row 2, column 3: the value has no header"),
        ('name,rain_mm\nSé,1\n"Ajuda,2\nBelém,3', "row 3: .*quotation marks"),
        ('name,rain_mm\n"Ajuda,2\n"Belém",3', "row 2: .*quotation marks"),
    ],
)
def test_invalid_file_is_refused_with_its_cause(read_table, text, expected_message):
    with pytest.raises(CsvError, match=expected_message):
        read_table(text)


def test_every_invalid_cell_is_reported(read_table):
    with pytest.raises(CsvError) as error:
        read_table("name,rain_mm,area\nSé,wet,north\nAjuda,1,city\n,1,city")

    assert [line.partition(":")[0] for line in str(error.value).splitlines()] == [
        "row 2, column rain_mm",
        "row 2, column area",
        "row 4, column name",
    ]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_refused(read_table, encoding):
    with pytest.raises(CsvError, match='save it as "CSV UTF-8"'):
        read_table("name,rain_mm\nSé,1", encoding)


def test_missing_file_is_named(tmp_path):
    with pytest.raises(CsvError, match=r"missing\.csv: No such file"):
        read_csv_table(tmp_path / "missing.csv", Reading)


@given(
    records=st.lists(
        st.tuples(
            st.text("aç🛹,;\t\n\"' ").map(lambda text: f"<{text}>"),
            st.floats(allow_nan=False, allow_infinity=False),
        ),
        min_size=1,
    ),
    delimiter=st.sampled_from(",;\t"),
    decimal_separator=st.sampled_from(".,"),
    quoting=st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
)
def test_written_records_are_read_back(read_table, records, delimiter, decimal_separator, quoting):
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter, quoting=quoting)
    writer.writerow(["name", "rain_mm"])
    writer.writerows((name, str(rain).replace(".", decimal_separator)) for name, rain in records)

    rows = read_table(output.getvalue())

    assert [(row.record.name, row.record.rain_mm) for row in rows] == records


@given(body=st.text('a1.,;\t\r\n"\x00 '))
def test_arbitrary_text_before_an_invalid_row_gives_a_numbered_error(read_table, body):
    with pytest.raises(CsvError, match=r"^row \d+"):
        read_table(f"name,rain_mm\n{body}\nSé,wet")
