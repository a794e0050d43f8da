import pytest

from enxuto.estimates.conflicts import select_winning_report
from enxuto.reports.models import Report
from tests.estimates.factories import get_time


def select_winning_state(states_by_age_minutes):
    reports = [
        Report(state=state, observed_at=get_time(14, -age_minutes))
        for age_minutes, state in states_by_age_minutes.items()
    ]
    return select_winning_report(reports).state


@pytest.mark.parametrize(
    "earlier_states",
    [
        pytest.param({}, id="no earlier report"),
        pytest.param({5: "soaked"}, id="one disagrees"),
        pytest.param({5: "soaked", 10: "damp"}, id="two disagree with each other"),
        pytest.param({5: "soaked", 31: "soaked"}, id="one of two is outside the window"),
        pytest.param({5: "soaked", 10: "soaked", 15: "dry"}, id="tie"),
    ],
)
def test_newest_report_wins(earlier_states):
    assert select_winning_state({0: "dry"} | earlier_states) == "dry"


@pytest.mark.parametrize(
    "earlier_states",
    [
        pytest.param({5: "soaked", 30: "soaked"}, id="two against one"),
        pytest.param({5: "dry", 10: "soaked", 15: "soaked", 20: "soaked"}, id="three against two"),
        pytest.param({5: "soaked", 10: "damp", 15: "damp", 20: "soaked"}, id="newer of two groups"),
    ],
)
def test_larger_group_from_the_previous_30_minutes_overrules_the_newest(earlier_states):
    assert select_winning_state({0: "dry"} | earlier_states) == "soaked"
