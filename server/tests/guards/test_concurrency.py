from collections import Counter
from uuid import uuid4

from tests.concurrency import run_concurrently
from tests.factories import create_spot
from tests.reports.requests import post_report


def test_burst_larger_than_the_thread_and_connection_pools_is_served(client, session):
    spot = create_spot(session)

    responses = run_concurrently(lambda: post_report(client, spot, device_hash=uuid4().hex), 80)

    assert Counter(response.status_code for response in responses) == {201: 80}
