"""The LibreTranslate client. Every function blocks, and raises ProviderError on failure."""

import re
from typing import TypeVar

from pydantic import HttpUrl, TypeAdapter

from enxuto.guards.inputs import UserText
from enxuto.providers.http import fetch_body, join_url, parse_json
from enxuto.schemas import Schema

MAX_RESPONSE_BYTES = 100_000

# On a scale of 0 to 100. Undetectable text is reported as English with confidence 0.
MIN_DETECTION_CONFIDENCE = 50

# Server codes that differ from the app's. Older servers know only `zh` and `pb`.
APP_CODES_BY_SERVER_CODE = {"zh": "zh-Hans", "pb": "pt", "pt-BR": "pt"}

HANGUL_SYLLABLE = re.compile(r"[\uac00-\ud7a3]")

BodyT = TypeVar("BodyT")


class ServerLanguage(Schema):
    code: UserText


class Detection(Schema):
    language: UserText
    confidence: float


class TranslationResult(Schema):
    translated_text: UserText


LANGUAGES_ADAPTER = TypeAdapter(list[ServerLanguage])
DETECTIONS_ADAPTER = TypeAdapter(list[Detection])
TRANSLATION_ADAPTER = TypeAdapter(TranslationResult)


def _convert_to_app_code(server_code: str) -> str:
    return APP_CODES_BY_SERVER_CODE.get(server_code, server_code)


def _fetch_json(
    api_url: HttpUrl, path: str, adapter: TypeAdapter[BodyT], body: dict[str, str] | None = None
) -> BodyT:
    response_body = fetch_body(
        join_url(api_url, path),
        method="POST" if body else "GET",
        json=body,
        max_body_bytes=MAX_RESPONSE_BYTES,
    )
    return parse_json(response_body, adapter)


def fetch_server_codes(api_url: HttpUrl) -> dict[str, str]:
    """Map the app's code of each language that the server has loaded to the server's code."""
    codes = [language.code for language in _fetch_json(api_url, "languages", LANGUAGES_ADAPTER)]
    # Aliases come first, so that an exact match such as `pt` overwrites `pt-BR`.
    codes.sort(key=lambda code: code not in APP_CODES_BY_SERVER_CODE)
    return {_convert_to_app_code(code): code for code in codes}


def detect_language(api_url: HttpUrl, text: str) -> str | None:
    """Return the app's code for the language of `text`, or None if detection is unreliable."""
    for detection in _fetch_json(api_url, "detect", DETECTIONS_ADAPTER, {"q": text}):
        # The detector reports some Chinese text as Korean with high confidence.
        is_false_korean = detection.language == "ko" and not HANGUL_SYLLABLE.search(text)
        if detection.confidence >= MIN_DETECTION_CONFIDENCE and not is_false_korean:
            return _convert_to_app_code(detection.language)
    return None


def translate_text(api_url: HttpUrl, text: str, source_code: str, target_code: str) -> str:
    """Translate between two server codes. A blank result is replaced by `text`."""
    body = {"q": text, "source": source_code, "target": target_code, "format": "text"}
    return _fetch_json(api_url, "translate", TRANSLATION_ADAPTER, body).translated_text or text
