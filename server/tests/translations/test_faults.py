from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, Event
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import select

from enxuto.translations.models import Translation
from tests.concurrency import run_concurrently
from tests.reports.requests import get_translated_notes, post_report
from tests.translations.responses import create_selective_failure, respond_with_translation

TIMEOUT_SECONDS = 30

pytestmark = pytest.mark.usefixtures("provider")


@pytest.fixture
def post_during_outage(client, spot, provider):
    def post_note(note):
        provider["languages"].side_effect = httpx.ConnectError
        post_report(client, spot, note=note, device_hash=uuid4().hex)
        provider["languages"].side_effect = None

    return post_note


@pytest.mark.parametrize(
    "failure",
    [
        pytest.param(httpx.ConnectError("refused"), id="down"),
        pytest.param(httpx.ReadTimeout("timeout"), id="slow"),
        pytest.param(httpx.Response(429), id="rate-limited"),
        pytest.param(httpx.Response(200, text='{"translatedText": "Se'), id="truncated"),
    ],
)
def test_original_is_shown_until_a_retry_succeeds(
    client, spot, provider, run_worker_job, time_machine, failure
):
    provider["translate"].side_effect = [failure]
    post_report(client, spot, note="Dry")
    notes_before_retry = get_translated_notes(client, spot)
    provider["translate"].side_effect = respond_with_translation
    time_machine.shift(30)

    run_worker_job()

    assert notes_before_retry == {"Dry": None}
    assert get_translated_notes(client, spot) == {"Dry": "en>pt: Dry"}


def test_retries_back_off_to_one_hour(client, spot, provider, run_worker_job, time_machine):
    provider["languages"].respond(503)
    post_report(client, spot, note="Dry")
    retry_minutes = []

    for minute in range(1, 180):
        provider.reset()
        time_machine.shift(60)
        run_worker_job()
        if provider.calls:
            retry_minutes.append(minute)

    assert retry_minutes == [1, 2, 4, 9, 24, 54, 114, 174]


def test_failing_language_does_not_block_the_others(client, session, spot, provider):
    provider["translate"].side_effect = create_selective_failure("target", "ar")

    post_report(client, spot, note="Dry")

    assert len(session.scalars(select(Translation)).all()) == 23


def test_retry_requests_only_missing_languages(
    client, spot, provider, run_worker_job, time_machine
):
    provider["translate"].side_effect = create_selective_failure("target", "ar")
    post_report(client, spot, note="Dry")
    provider.reset()
    time_machine.shift(30)

    run_worker_job()

    assert provider["translate"].call_count == 1


def test_untranslatable_note_does_not_block_later_notes(
    client, spot, provider, post_during_outage, run_worker_job, time_machine
):
    provider["translate"].side_effect = create_selective_failure("q", "???")
    for note in ("???", "Dry"):
        post_during_outage(note)
        time_machine.shift(30)

    run_worker_job()

    assert get_translated_notes(client, spot) == {"???": None, "Dry": "en>pt: Dry"}


def test_outage_ends_the_run(provider, post_during_outage, run_worker_job, time_machine):
    post_during_outage("Dry")
    post_during_outage("Damp")
    provider["translate"].respond(429)
    time_machine.shift(30)

    run_worker_job()

    assert provider["translate"].call_count == 1


def test_two_workers_run_a_job_once(provider, post_during_outage, run_worker_job, time_machine):
    post_during_outage("Dry")
    time_machine.shift(30)

    run_concurrently(run_worker_job, 2)

    assert provider["translate"].call_count == 24


def test_job_of_a_killed_worker_is_retried(
    client, spot, provider, post_during_outage, run_worker_job, time_machine
):
    def exit_process(_):
        raise SystemExit

    post_during_outage("Dry")
    time_machine.shift(30)
    provider["translate"].side_effect = exit_process
    with pytest.raises(SystemExit):
        run_worker_job()
    provider["translate"].side_effect = respond_with_translation
    time_machine.shift(60)

    run_worker_job()

    assert get_translated_notes(client, spot) == {"Dry": "en>pt: Dry"}


def test_report_deleted_during_translation_stores_no_translation(
    client, admin_client, session, spot, provider
):
    report_id = uuid4()

    def delete_report(_):
        admin_client.delete(f"/admin/reports/{report_id}")
        return httpx.Response(200, json=[])

    provider["detect"].side_effect = delete_report

    post_report(client, spot, id=report_id, note="Dry")

    assert session.scalars(select(Translation)).all() == []


def test_report_is_accepted_while_all_translation_threads_are_blocked(client, spot, provider):
    threads_blocked = Barrier(5, timeout=TIMEOUT_SECONDS)
    provider_released = Event()

    def block_request(_):
        threads_blocked.wait()
        provider_released.wait(TIMEOUT_SECONDS)
        return httpx.Response(503)

    provider["languages"].side_effect = block_request
    with ThreadPoolExecutor(4) as executor:
        for _ in range(4):
            executor.submit(post_report, client, spot, note="Dry", device_hash=uuid4().hex)
        threads_blocked.wait()

        response = post_report(client, spot, note="Dry")
        provider_released.set()

    assert (response.status_code, provider["languages"].call_count) == (201, 4)
