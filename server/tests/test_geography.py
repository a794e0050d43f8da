from numpy.testing import assert_allclose

from enxuto.geography import Position, compute_distances_km

LISBON = Position(38.7191, -9.1497)
CABO_RASO = Position(38.7090, -9.4854)


def test_distances_have_one_row_per_origin():
    distances_km = compute_distances_km([LISBON], [LISBON, CABO_RASO])

    assert_allclose(distances_km, [[0.0, 29.1]], atol=0.1)


def test_distances_to_no_destination_are_empty():
    assert compute_distances_km([LISBON], []).shape == (1, 0)
