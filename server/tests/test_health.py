import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_answers_204(client, method):
    assert client.request(method, "/health").status_code == 204
