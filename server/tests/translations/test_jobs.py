import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier, Event
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import select

from enxuto.providers.models import Provider, ProviderStatus
from enxuto.translations.jobs import retry_translations
from enxuto.translations.models import Language, Translation
from tests.concurrency import run_concurrently
from tests.reports.requests import list_reports, post_flag, post_report

TIMEOUT_SECONDS = 30


def respond_with_translation(request):
    body = json.loads(request.content)
    return httpx.Response(200, json={"translatedText": "{source}>{target}: {q}".format(**body)})


def create_selective_failure(field, value):
    def handle_request(request):
        is_failure = json.loads(request.content)[field] == value
        return httpx.Response(500) if is_failure else respond_with_translation(request)

    return handle_request


@pytest.fixture(autouse=True)
def provider(respx_mock):
    """A synthetic server with all languages loaded that detects no language."""
    languages = [{"code": code} for code in [*Language, "gl"]]
    respx_mock.get(path="/languages", name="languages").respond(json=languages)
    respx_mock.post(path="/detect", name="detect").respond(
        json=[{"language": "en", "confidence": 0}]
    )
    respx_mock.post(path="/translate", name="translate").mock(side_effect=respond_with_translation)
    return respx_mock


@pytest.fixture
def run_worker_job(app):
    return lambda: retry_translations(app.state.session_factory, app.state.settings)


@pytest.fixture
def post_during_outage(client, spot, provider):
    def post_note(note):
        provider["languages"].side_effect = httpx.ConnectError
        post_report(client, spot, note=note, device_hash=uuid4().hex)
        provider["languages"].side_effect = None

    return post_note


def get_translated_notes(client, spot, lang="pt"):
    return {item["note"]: item["translatedNote"] for item in list_reports(client, spot, lang=lang)}


def test_note_is_translated_into_the_other_24_languages(client, session, spot):
    post_report(client, spot, note="Dry")

    assert len(session.scalars(select(Translation)).all()) == 24


def test_app_language_is_the_source_of_an_undetectable_note(client, spot):
    post_report(client, spot, note="Sec", noteLang="fr")

    assert get_translated_notes(client, spot, "zh-Hans") == {"Sec": "fr>zh-Hans: Sec"}


@pytest.mark.parametrize("language", ["en", "gl"])
def test_detected_language_overrides_the_app_language(client, spot, provider, language):
    provider["detect"].respond(json=[{"language": language, "confidence": 90}])

    post_report(client, spot, note="Dry", noteLang="pt")

    [report] = list_reports(client, spot, lang="pt")
    assert (report["noteLang"], report["translatedNote"]) == (language, f"{language}>pt: Dry")


def test_note_in_the_requested_language_has_no_translation(client, spot):
    post_report(client, spot, note="Seco", noteLang="pt")

    assert get_translated_notes(client, spot) == {"Seco": None}


def test_translation_equal_to_the_note_is_omitted(client, spot, provider):
    provider["translate"].respond(json={"translatedText": "🛹"})

    post_report(client, spot, note="🛹")

    assert get_translated_notes(client, spot) == {"🛹": None}


def test_curator_sees_the_translation_of_a_flagged_note(client, admin_client, spot):
    post_flag(client, post_report(client, spot, note="Dry").json()["id"])

    [report] = admin_client.get("/admin/flagged-reports?lang=pt").json()

    assert report["translatedNote"] == "en>pt: Dry"


def test_report_without_a_note_causes_no_request(client, spot, provider, run_worker_job):
    post_report(client, spot)
    run_worker_job()

    assert provider.calls.call_count == 0


def test_unset_api_url_causes_no_request(app, client, settings, spot, provider, run_worker_job):
    app.state.settings = settings

    post_report(client, spot, note="Dry")
    run_worker_job()

    assert provider.calls.call_count == 0


def test_finished_job_is_not_repeated(client, spot, provider, run_worker_job, time_machine):
    post_report(client, spot, note="Dry")
    time_machine.shift(timedelta(hours=2))

    run_worker_job()

    assert provider["detect"].call_count == 1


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


def test_success_is_recorded_in_the_provider_status(client, session, spot):
    post_report(client, spot, note="Dry")

    status = session.get(ProviderStatus, Provider.TRANSLATION)
    assert status.last_success_at.isoformat() == "2027-07-10T14:00:00+00:00"


def test_error_is_recorded_in_the_provider_status(client, session, spot, provider):
    provider["detect"].respond(503)

    post_report(client, spot, note="Dry")

    status = session.get(ProviderStatus, Provider.TRANSLATION)
    assert status.last_error_message == "/detect returned status 503"
