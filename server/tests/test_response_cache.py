import asyncio
from threading import Event
from unittest.mock import Mock

import pytest

from enxuto.response_cache import ResponseCache
from tests.factories import create_spot

cached_paths = pytest.mark.parametrize("path", ["/spots", "/estimates"])


@cached_paths
@pytest.mark.parametrize(("accepted", "expected"), [("br, gzip", "gzip"), ("identity", None)])
def test_response_is_compressed_only_if_the_client_accepts_gzip(client, path, accepted, expected):
    response = client.get(path, headers={"Accept-Encoding": accepted})

    assert (response.headers.get("Content-Encoding"), response.json()) == (expected, [])


@cached_paths
@pytest.mark.parametrize("template", ["W/{}", "{}", '"other", W/{}'])
def test_unchanged_response_is_304_without_a_body(client, path, template):
    entity_tag = client.get(path).headers["ETag"].removeprefix("W/")

    response = client.get(path, headers={"If-None-Match": template.format(entity_tag)})

    assert (response.status_code, response.content) == (304, b"")


@cached_paths
def test_shared_cache_must_revalidate_each_request(client, path):
    headers = client.get(path).headers

    assert (headers["Cache-Control"], headers["Vary"]) == ("no-cache", "Accept-Encoding")


def test_edit_by_another_process_is_visible_on_the_next_request(client, session):
    spot = create_spot(session)
    entity_tag = client.get("/spots").headers["ETag"]

    spot.access = "Behind the station."
    session.commit()

    [listed_spot] = client.get("/spots", headers={"If-None-Match": entity_tag}).json()
    assert listed_spot["access"] == "Behind the station."


def test_requests_that_arrive_during_a_validation_share_the_next_one(session_factory):
    cache = ResponseCache()
    load_version = Mock(return_value="1")
    load_json = Mock(return_value=b"[]")

    async def send_requests():
        await asyncio.gather(
            *(cache.load_body(session_factory, load_version, load_json) for _ in range(20))
        )

    asyncio.run(send_requests())

    assert load_version.call_count == 2


def test_request_does_not_reuse_a_validation_that_started_before_it(session_factory):
    cache = ResponseCache()
    load_json = Mock(return_value=b"[]")
    is_old_version_read, has_second_request_arrived = Event(), Event()

    def load_old_version(session):
        is_old_version_read.set()
        has_second_request_arrived.wait()
        return "old"

    async def send_second_request():
        await asyncio.to_thread(is_old_version_read.wait)
        has_second_request_arrived.set()
        return await cache.load_body(session_factory, Mock(return_value="new"), load_json)

    async def send_requests():
        first_request = cache.load_body(session_factory, load_old_version, load_json)
        return await asyncio.gather(first_request, send_second_request())

    first_body, second_body = asyncio.run(send_requests())

    assert second_body is not first_body
