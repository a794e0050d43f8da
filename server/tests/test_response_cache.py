import pytest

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
