import json

import pytest

from enxuto.providers.http import ProviderError
from enxuto.translations.client import detect_language, fetch_server_codes, translate_text


@pytest.fixture
def replay_recording(recordings_directory, respx_mock):
    recordings = json.loads((recordings_directory / "libretranslate/server-1.9.6.json").read_text())
    return lambda path, name: respx_mock.route(path=path).respond(
        recordings[name]["status"], json=recordings[name]["body"]
    )


def test_recorded_languages_are_parsed(api_url, replay_recording):
    replay_recording("/languages", "languages")

    assert fetch_server_codes(api_url) == {"en": "en", "fr": "fr", "de": "de", "es": "es"}


def test_recorded_detection_is_parsed(api_url, replay_recording):
    replay_recording("/detect", "detect_de")

    assert detect_language(api_url, "Guten Tag") == "de"


def test_recorded_translation_is_parsed(api_url, replay_recording):
    replay_recording("/translate", "translate_en_de")

    text = translate_text(api_url, "The washing machine is done.", "en", "de")

    assert text == "Die Waschmaschine ist fertig."


@pytest.mark.parametrize(
    ("name", "status"),
    [("translate_target_not_loaded", 400), ("key_missing", 400), ("key_wrong", 403)],
)
def test_recorded_error_is_raised(api_url, replay_recording, name, status):
    replay_recording("/translate", name)

    with pytest.raises(ProviderError, match=f"status {status}"):
        translate_text(api_url, "Dry", "en", "it")


def test_note_is_sent_as_plain_text(api_url, respx_mock):
    route = respx_mock.post(path="/translate").respond(json={"translatedText": "Seco"})

    translate_text(api_url, "<b>Dry</b> & fast", "en", "pt")

    assert json.loads(route.calls.last.request.content) == {
        "q": "<b>Dry</b> & fast",
        "source": "en",
        "target": "pt",
        "format": "text",
    }


@pytest.mark.parametrize(
    ("codes", "expected"),
    [
        (["zh", "pb"], {"zh-Hans": "zh", "pt": "pb"}),
        (["zh-Hans", "pt", "pt-BR"], {"zh-Hans": "zh-Hans", "pt": "pt"}),
    ],
)
def test_app_codes_map_to_the_closest_server_code(api_url, respx_mock, codes, expected):
    respx_mock.get(path="/languages").respond(json=[{"code": code} for code in codes])

    assert fetch_server_codes(api_url) == expected


@pytest.mark.parametrize(
    ("text", "language", "confidence", "expected"),
    [
        ("🛹", "en", 0, None),
        ("seco", "es", 49, None),
        ("Está seco", "pt-BR", 50, "pt"),
        ("地面干了", "ko", 86, None),
        ("말랐어요", "ko", 86, "ko"),
    ],
)
def test_only_a_reliable_detection_is_used(
    api_url, respx_mock, text, language, confidence, expected
):
    respx_mock.post(path="/detect").respond(json=[{"language": language, "confidence": confidence}])

    assert detect_language(api_url, text) == expected


@pytest.mark.parametrize("body", ['{"translatedText": "Se', "{}", r'{"translatedText": "\u0000"}'])
def test_unusable_response_is_a_provider_error(api_url, respx_mock, body):
    respx_mock.post(path="/translate").respond(text=body)

    with pytest.raises(ProviderError, match="invalid response"):
        translate_text(api_url, "Dry", "en", "pt")


def test_blank_translation_is_replaced_by_the_original(api_url, respx_mock):
    respx_mock.post(path="/translate").respond(json={"translatedText": " "})

    assert translate_text(api_url, "Dry", "en", "pt") == "Dry"
