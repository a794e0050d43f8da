from datetime import timedelta

import pytest
from sqlalchemy import select

from enxuto.providers.models import Provider, ProviderStatus
from enxuto.translations.models import Translation
from tests.reports.requests import get_translated_notes, list_reports, post_flag, post_report

pytestmark = pytest.mark.usefixtures("provider")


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


def test_success_is_recorded_in_the_provider_status(client, session, spot):
    post_report(client, spot, note="Dry")

    status = session.get(ProviderStatus, Provider.TRANSLATION)
    assert status.last_success_at.isoformat() == "2027-07-10T14:00:00+00:00"


def test_error_is_recorded_in_the_provider_status(client, session, spot, provider):
    provider["detect"].respond(503)

    post_report(client, spot, note="Dry")

    status = session.get(ProviderStatus, Provider.TRANSLATION)
    assert status.last_error_message == "/detect returned status 503"
