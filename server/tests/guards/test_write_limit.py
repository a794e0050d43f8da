from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient


@pytest.fixture(autouse=True)
def first_600_statuses(client, time_machine):
    time_machine.move_to(datetime(2027, 7, 10, 14, tzinfo=UTC), tick=False)
    return {client.post("/health").status_code for _ in range(600)}


def test_600_writes_from_one_address_reach_the_router(first_600_statuses):
    assert first_600_statuses == {405}


def test_next_write_from_that_address_is_refused(client):
    response = client.post("/reports")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


def test_another_address_can_still_write(app):
    assert TestClient(app, client=("192.0.2.1", 1)).post("/reports").status_code == 422


def test_limited_address_can_still_read(client):
    assert client.get("/spots").status_code == 200


def test_curator_at_the_limited_address_can_still_write(admin_client):
    assert admin_client.post("/admin/spots").status_code == 422
