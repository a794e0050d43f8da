import pytest

from tests.factories import create_spot


@pytest.mark.parametrize("path", ["/spots/{id}/reports", "/health", "/radar/frames/0.png"])
def test_response_without_a_cache_policy_is_not_stored(client, session, path):
    response = client.get(path.format(id=create_spot(session).id))

    assert response.headers["Cache-Control"] == "no-store"
