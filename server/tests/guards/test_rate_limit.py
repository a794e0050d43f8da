from datetime import UTC, datetime, timedelta

import pytest

from enxuto.errors import RateLimitedError
from enxuto.guards.rate_limit import RateLimiter
from enxuto.guards.scope import get_address_key


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime(2027, 7, 10, 14, tzinfo=UTC), tick=False)


def count_events(rate_limiter, keys):
    """Return whether the event of each key was accepted."""
    results = []
    for key in keys:
        try:
            rate_limiter.count_event(key)
            results.append(True)
        except RateLimitedError:
            results.append(False)
    return results


def test_each_key_has_its_own_limit():
    rate_limiter = RateLimiter(2, timedelta(minutes=1))

    assert count_events(rate_limiter, "aaab") == [True, True, False, True]


def test_retry_after_is_the_time_until_the_oldest_event_leaves_the_window(time_machine):
    rate_limiter = RateLimiter(1, timedelta(minutes=1))
    rate_limiter.count_event("a")
    time_machine.shift(20)

    with pytest.raises(RateLimitedError) as error:
        rate_limiter.check_limit("a")

    assert error.value.headers == {"Retry-After": "40"}


def test_key_is_accepted_again_after_the_window(time_machine):
    rate_limiter = RateLimiter(1, timedelta(minutes=1))
    rate_limiter.count_event("a")
    time_machine.shift(61)

    assert count_events(rate_limiter, "aa") == [True, False]


def test_checking_the_limit_counts_no_event():
    rate_limiter = RateLimiter(1, timedelta(minutes=1))
    rate_limiter.check_limit("a")

    assert count_events(rate_limiter, "a") == [True]


def test_least_recently_counted_key_is_evicted_beyond_max_key_count():
    rate_limiter = RateLimiter(1, timedelta(minutes=1), max_key_count=2)
    count_events(rate_limiter, "abc")

    assert count_events(rate_limiter, "cba") == [False, False, True]


@pytest.mark.parametrize(
    ("client", "expected"),
    [
        (("192.0.2.1", 1), "192.0.2.1"),
        (("::ffff:192.0.2.1", 1), "192.0.2.1"),
        (("2001:db8:0:1:a:b:c:d", 1), "2001:db8:0:1::/64"),
        (None, ""),
    ],
)
def test_address_key_identifies_the_subscriber(client, expected):
    assert get_address_key({"client": client}) == expected
