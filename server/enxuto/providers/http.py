"""HTTP requests to providers, bounded in time and size, with one error type for all failures."""

import asyncio
import ssl
from collections.abc import Mapping
from datetime import timedelta
from functools import cache
from typing import TypeVar

import httpx
from pydantic import HttpUrl, TypeAdapter, ValidationError

CONNECT_TIMEOUT_SECONDS = 5.0
DEFAULT_TIMEOUT_SECONDS = 20.0
DEFAULT_MAX_BODY_BYTES = 8_000_000
MAX_RETRY_AFTER = timedelta(days=1)

BodyT = TypeVar("BodyT")


class ProviderError(Exception):
    """A provider was unreachable or too slow, or sent an unusable response."""


class ProviderConnectError(ProviderError):
    """No connection was established, so the provider never received the request."""


class ProviderStatusError(ProviderError):
    """A provider answered with a status other than 2xx."""

    def __init__(self, response: httpx.Response) -> None:
        super().__init__(f"{response.url.path} returned status {response.status_code}")
        self.status_code = response.status_code
        self.retry_after = parse_retry_after(response.headers.get("Retry-After", ""))


def parse_retry_after(header: str) -> timedelta:
    """Return the delay if `header` is a number of seconds, else zero."""
    seconds = float(header) if header.isdecimal() else 0
    return timedelta(seconds=min(seconds, MAX_RETRY_AFTER.total_seconds()))


def join_url(base_url: HttpUrl, path: str) -> str:
    return f"{str(base_url).rstrip('/')}/{path}"


@cache
def _get_ssl_context() -> ssl.SSLContext:
    return httpx.create_ssl_context()


async def _read_body(response: httpx.Response, max_body_bytes: int) -> bytes:
    if not response.is_success:
        raise ProviderStatusError(response)
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > max_body_bytes:
            raise ProviderError(f"{response.url.path} returned more than {max_body_bytes} bytes")
    return bytes(body)


def fetch_body(
    url: str,
    *,
    method: str = "GET",
    params: Mapping[str, str | int] | None = None,
    json: object = None,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    max_body_bytes: int = DEFAULT_MAX_BODY_BYTES,
) -> bytes:
    """Send one request and return its 2xx body, or raise ProviderError. Blocks the calling thread.

    `timeout_seconds` covers the whole exchange. httpx's own timeouts apply to each read, so they
    never stop a response that arrives one byte at a time; cancelling an asyncio task does.
    """

    async def send_request() -> bytes:
        async with (
            asyncio.timeout(timeout_seconds),
            httpx.AsyncClient(
                headers={"User-Agent": "Enxuto/1.0"},
                timeout=httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
                verify=_get_ssl_context(),
            ) as client,
            client.stream(method, url, params=params, json=json) as response,
        ):
            return await _read_body(response, max_body_bytes)

    # Messages name only the path, because the rest of `url` can hold credentials.
    path = httpx.URL(url).path
    try:
        return asyncio.run(send_request())
    except TimeoutError as error:
        raise ProviderError(f"{path} timed out after {timeout_seconds:g} s") from error
    except (httpx.ConnectError, httpx.ConnectTimeout) as error:
        raise ProviderConnectError(f"{path} is unreachable: {error!r}") from error
    except (httpx.HTTPError, ssl.SSLError) as error:
        # httpx does not wrap a TLS error that occurs after the handshake.
        raise ProviderError(f"{path} failed with {error!r}") from error


def parse_json(body: bytes, adapter: TypeAdapter[BodyT]) -> BodyT:
    """Validate `body` as JSON of `adapter`'s type, or raise ProviderError."""
    try:
        return adapter.validate_json(body)
    except ValidationError as error:
        issue = error.errors()[0]
        raise ProviderError(f"invalid response at {list(issue['loc'])}: {issue['msg']}") from None
