"""For any input, a parser returns valid data or raises ProviderError."""

from contextlib import suppress

import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from enxuto.providers.http import ProviderError
from enxuto.radar.client import parse_index
from enxuto.radar.decoding import decode_frame, extract_rates
from enxuto.radar.grid import GRID_WINDOW
from enxuto.weather.ensemble_client import parse_ensemble
from enxuto.weather.station_client import parse_observations, parse_stations
from tests.weather.responses import (
    NOW,
    STATION_ID,
    build_ensemble,
    build_observations,
    build_palette_png,
    build_radar_index,
    build_station_feature,
    encode_json,
)

EDGE_CASES = [
    -99.0,
    10**400,
    "0001-01-01T00:00",
    "9999-12-31T23:00",
    "2027-07-10T12:00Z",
    "../a.png",
]
json_values = st.recursive(
    st.sampled_from(EDGE_CASES) | st.none() | st.booleans() | st.floats() | st.text(max_size=5),
    lambda children: st.lists(children) | st.dictionaries(st.text(max_size=5), children),
    max_leaves=3,
)
with_more_examples = settings(max_examples=200)


@st.composite
def mutate_document(draw, document):
    """Replace or remove one node of a JSON document."""
    if not isinstance(document, dict | list) or draw(st.integers(0, 9)) == 9:
        return draw(json_values)
    mutated = document.copy()
    key = draw(st.sampled_from(list(mutated) if isinstance(mutated, dict) else range(len(mutated))))
    if draw(st.integers(0, 9)) == 9:
        del mutated[key]
    else:
        mutated[key] = draw(mutate_document(mutated[key]))
    return mutated


@with_more_examples
@given(mutate_document(build_station_feature(1)))
def test_mutated_feature_never_hides_a_valid_station(feature):
    stations = parse_stations(encode_json([feature, build_station_feature()]))

    assert stations[-1].id == 1200535


@with_more_examples
@given(mutate_document(build_observations()))
def test_parsed_station_rain_is_missing_or_plausible(document):
    with suppress(ProviderError):
        [reading] = parse_observations(encode_json(document), [STATION_ID], NOW)

        assert reading.precipitation_mm is None or 0 <= reading.precipitation_mm <= 200


@given(st.floats(0, 200))
def test_plausible_station_rain_is_unchanged(rain_mm):
    body = encode_json(build_observations(precAcumulada=rain_mm))

    assert parse_observations(body, [STATION_ID], NOW)[0].precipitation_mm == rain_mm


@with_more_examples
@given(mutate_document(build_ensemble()[0]))
def test_parsed_member_rain_is_missing_or_plausible(location):
    with suppress(ProviderError):
        rain_mm = parse_ensemble(encode_json([location] * 6)).variables.precipitation_mm

        assert np.all(np.isnan(rain_mm) | ((rain_mm >= 0) & (rain_mm <= 200)))


@with_more_examples
@given(mutate_document(build_radar_index("12:25")))
def test_parsed_radar_index_holds_only_plain_file_names(document):
    with suppress(ProviderError):
        assert set(parse_index(encode_json(document)).values()) <= {"pcr-2027-07-10T1225.png"}


@given(st.integers(0, 200), st.binary(min_size=1, max_size=4))
def test_corrupt_frame_is_rejected_or_has_valid_rates(offset, replacement):
    png = bytearray(build_palette_png())
    png[offset : offset + len(replacement)] = replacement

    with suppress(ProviderError):
        assert not np.any(extract_rates(decode_frame(bytes(png)), GRID_WINDOW) < 0)
