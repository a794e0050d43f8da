import asyncio
import gzip
from datetime import timedelta

import httpx
import pytest
from pydantic import HttpUrl

from enxuto.providers.http import ProviderError, fetch_body, join_url, parse_retry_after

URL = "https://provider.test/data.json"


async def stream_forever(chunk):
    while True:
        yield chunk
        await asyncio.sleep(0)  # Yields to the event loop, as a socket read does.


def test_response_that_never_ends_times_out(respx_mock):
    respx_mock.get(URL).side_effect = lambda _: httpx.Response(200, content=stream_forever(b" "))

    with pytest.raises(ProviderError, match=r"timed out after 0\.05 s"):
        fetch_body(URL, timeout_seconds=0.05)


def test_download_stops_at_the_size_limit(respx_mock):
    chunks = stream_forever(bytes(1_000_000))
    respx_mock.get(URL).side_effect = lambda _: httpx.Response(200, content=chunks)

    with pytest.raises(ProviderError, match="more than 8000000 bytes"):
        fetch_body(URL)


def test_size_limit_applies_after_decompression(respx_mock):
    body = gzip.compress(bytes(2000))
    respx_mock.get(URL).respond(content=body, headers={"Content-Encoding": "gzip"})

    with pytest.raises(ProviderError, match="more than 1000 bytes"):
        fetch_body(URL, max_body_bytes=1000)


def test_redirect_is_an_error(respx_mock):
    respx_mock.get(URL).respond(302, headers={"Location": "https://other.test/"})

    with pytest.raises(ProviderError, match="status 302"):
        fetch_body(URL)


def test_error_message_omits_credentials(respx_mock):
    respx_mock.get(host="provider.test").respond(500)

    with pytest.raises(ProviderError, match=r"\A/data\.json returned status 500\Z"):
        fetch_body("https://user:hunter2@provider.test/data.json")


@pytest.mark.parametrize(
    ("header", "expected_seconds"), [("120", 120), ("", 0), ("-5", 0), ("9" * 400, 86_400)]
)
def test_retry_after_is_between_zero_and_one_day(header, expected_seconds):
    assert parse_retry_after(header) == timedelta(seconds=expected_seconds)


@pytest.mark.parametrize(
    "base_url", ["https://provider.test/radar", "https://provider.test/radar/"]
)
def test_trailing_slash_of_a_base_url_is_optional(base_url):
    assert join_url(HttpUrl(base_url), "index.json") == "https://provider.test/radar/index.json"
