"""Scores `simulate-drying` against measured road wetness."""

import pytest

from benchmarks.drying_accuracy import score_region


@pytest.mark.usefixtures("recordings_directory")
@pytest.mark.parametrize(
    ("region", "max_dry_time_error_h", "max_false_dry_pct"),
    [("stockholm", 0.9, 18), ("finland", 5.3, 14)],
)
def test_error_stays_within_its_limit(region, max_dry_time_error_h, max_false_dry_pct):
    score = score_region(region)

    assert score.dry_time_error_h.item() <= max_dry_time_error_h
    assert score.false_dry_pct.item() <= max_false_dry_pct
