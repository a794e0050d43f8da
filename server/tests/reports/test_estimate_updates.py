from uuid import uuid4

from tests.concurrency import run_concurrently
from tests.reports.requests import post_report


def get_estimate(client):
    [estimate] = client.get("/estimates").json()
    return estimate


def test_next_estimates_request_shows_the_report(client, spot):
    post_report(client, spot, state="soaked", ageSeconds=3600)
    cached_estimate = get_estimate(client)

    post_report(client, spot, state="dry")

    estimate = get_estimate(client)
    assert cached_estimate["state"] == "soaked"
    assert (estimate["state"], estimate["source"]) == ("dry", "report")


def test_report_queued_for_three_hours_does_not_set_the_state(client, spot):
    post_report(client, spot, state="soaked", ageSeconds=3 * 3600)

    assert get_estimate(client)["source"] == "model"


def test_estimate_follows_the_newest_of_20_concurrent_reports(client, spot):
    ages_seconds = iter(range(20))

    run_concurrently(
        lambda: post_report(client, spot, ageSeconds=next(ages_seconds), device_hash=uuid4().hex),
        20,
    )

    assert get_estimate(client)["reportedAt"] == "2027-07-10T14:00:00Z"


def test_deleting_the_newest_report_restores_the_previous_state(client, admin_client, spot):
    post_report(client, spot, state="soaked", ageSeconds=3600)
    report = post_report(client, spot, state="dry").json()

    admin_client.delete(f"/admin/reports/{report['id']}")

    assert get_estimate(client)["state"] == "soaked"


def test_deleting_the_only_report_restores_the_model_state(client, admin_client, spot):
    report = post_report(client, spot).json()

    admin_client.delete(f"/admin/reports/{report['id']}")

    assert get_estimate(client)["source"] == "model"
