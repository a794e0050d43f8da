import pytest

from enxuto.radar.client import parse_index
from tests.weather.responses import NOON, build_radar_index, encode_json


@pytest.mark.parametrize("path", [None, "", "../frame.png", "//radar.test/a.png", "a.png?b.png"])
def test_entry_without_a_plain_file_name_is_skipped(path):
    index = build_radar_index("12:05", "12:00")
    index["Portugal"][0]["path"] = path

    assert parse_index(encode_json(index)) == {NOON: "pcr-2027-07-10T1200.png"}
