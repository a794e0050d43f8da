import asyncio

import httpx
import pytest

CHUNK_BYTES = 16 * 1024


def post_chunks(app, path, chunk_count, headers):
    """Stream a body to `app`, and return the response and the number of chunks that were read."""
    read_count = 0

    async def generate_chunks():
        nonlocal read_count
        while read_count < chunk_count:
            read_count += 1
            yield b" " * CHUNK_BYTES

    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api.test")
    response = asyncio.run(client.post(path, content=generate_chunks(), headers=headers))
    return response, read_count


@pytest.mark.parametrize(
    ("method", "path", "max_bytes"),
    [
        ("POST", "/reports", 4_161_536),
        ("POST", "/suggestions", 65_536),
        ("POST", "/admin/spots", 65_536),
        ("GET", "/spots", 65_536),
    ],
)
def test_oversized_body_is_refused(client, method, path, max_bytes):
    response = client.request(method, path, content=bytes(max_bytes + 1))

    assert response.status_code == 413
    assert response.json() == {
        "code": "body_too_large",
        "message": f"request body must be at most {max_bytes} bytes",
        "fields": [],
    }


def test_body_at_the_limit_reaches_the_route(client):
    assert client.request("GET", "/spots", content=bytes(65_536)).status_code == 200


def test_body_with_an_oversized_content_length_is_not_read(app):
    headers = {"Content-Length": str(1000 * CHUNK_BYTES)}

    response, read_count = post_chunks(app, "/reports", 1000, headers)

    assert (response.status_code, read_count) == (413, 0)


@pytest.mark.parametrize(
    ("path", "content_type", "expected_read_count"),
    [
        ("/suggestions", "application/json", 5),
        ("/reports", "multipart/form-data; boundary=x", 255),
    ],
)
def test_chunked_body_is_read_only_up_to_the_limit(app, path, content_type, expected_read_count):
    response, read_count = post_chunks(app, path, 1000, {"Content-Type": content_type})

    assert (response.json()["code"], read_count) == ("body_too_large", expected_read_count)
