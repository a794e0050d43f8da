"""Chooses the report that sets a spot's state."""

from collections import Counter
from collections.abc import Sequence
from datetime import timedelta

from enxuto.reports.models import Report

CONFLICT_WINDOW = timedelta(minutes=30)


def select_winning_report(newest_first: Sequence[Report]) -> Report:
    """Return the newest report of the most frequent state in the newest one's conflict window.

    A tie goes to the newer state, so at least two reports are needed to overrule the newest.
    """
    window_start = newest_first[0].observed_at - CONFLICT_WINDOW
    candidates = [report for report in newest_first if report.observed_at >= window_start]
    counts_by_state = Counter(report.state for report in candidates)
    return max(candidates, key=lambda report: counts_by_state[report.state])
