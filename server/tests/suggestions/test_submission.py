import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from enxuto.suggestions.models import Suggestion, SuggestionStatus
from tests.concurrency import run_concurrently
from tests.factories import create_suggestion

NOW = datetime(2027, 7, 1, 12, tzinfo=UTC)
SUGGESTION_ID = "0b0e6c2e-6f3b-4a53-9a55-0d1f6f1c7a01"


def post_suggestion(client, device_hash=None, **overrides):
    defaults = {
        "id": str(uuid4()),
        "name": "Curbs do Cais",
        "lat": 38.7055,
        "lon": -9.1445,
        "surface": "tile",
        "covered": "no",
    }
    headers = {"X-Device-Hash": device_hash or uuid4().hex, "Content-Type": "application/json"}
    # httpx's own encoder refuses NaN and lone surrogates.
    return client.post("/suggestions", content=json.dumps(defaults | overrides), headers=headers)


def list_stored_names(session):
    return session.scalars(select(Suggestion.name)).all()


def test_new_suggestion_is_returned_without_the_device_hash(client, time_machine):
    time_machine.move_to(NOW, tick=False)

    response = post_suggestion(client, id=SUGGESTION_ID, note="Smooth marble")

    assert response.status_code == 201
    assert response.json() == {
        "id": SUGGESTION_ID,
        "name": "Curbs do Cais",
        "lat": 38.7055,
        "lon": -9.1445,
        "surface": "tile",
        "covered": "no",
        "note": "Smooth marble",
        "status": "pending",
        "createdAt": "2027-07-01T12:00:00Z",
    }


def test_client_cannot_set_the_status(client):
    assert post_suggestion(client, status="approved").json()["status"] == "pending"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "Rua"),
        ("name", "ç" * 60),
        ("name", "'); DROP TABLE spots; --"),
        ("note", "🛹" * 280),
        ("lat", 38.40),
        ("lon", -8.80),
    ],
)
def test_valid_value_is_stored_verbatim(client, field, value):
    assert post_suggestion(client, **{field: value}).json()[field] == value


@pytest.mark.parametrize("note", [None, "", " \n "])
def test_blank_note_is_stored_as_null(client, note):
    assert post_suggestion(client, note=note).json()["note"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "42"),
        ("name", " ab "),
        ("name", "a" * 61),
        ("name", "Rua\ud800"),
        ("name", 123),
        ("note", "a" * 281),
        ("note", "a\x00"),
        ("lat", 41.15),
        ("lat", float("nan")),
        ("lat", 10**400),
        ("lon", 9.14),
        ("surface", "grass"),
        ("covered", True),
    ],
)
def test_invalid_value_is_refused_by_field_name(client, field, value):
    response = post_suggestion(client, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


def test_device_hash_is_required(client):
    assert "X-Device-Hash" in client.post("/suggestions", json={}).json()["fields"]


def test_retry_updates_the_pending_suggestion(client, session):
    post_suggestion(client, id=SUGGESTION_ID, name="Curbs do Cias")

    response = post_suggestion(client, id=SUGGESTION_ID, name="Curbs do Cais")

    assert response.status_code == 200
    assert list_stored_names(session) == ["Curbs do Cais"]


def test_retry_does_not_modify_a_reviewed_suggestion(client, session):
    suggestion = create_suggestion(session, name="Original", status=SuggestionStatus.REJECTED)

    body = post_suggestion(client, id=str(suggestion.id), name="Changed").json()

    assert (body["name"], body["status"]) == ("Original", "rejected")


@pytest.mark.parametrize("device_hash", ["same-device", None])
def test_concurrent_retries_create_one_suggestion(client, device_hash):
    responses = run_concurrently(lambda: post_suggestion(client, device_hash, id=SUGGESTION_ID), 6)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]


def test_device_limit_holds_under_concurrency(client):
    responses = run_concurrently(lambda: post_suggestion(client, "same-device"), 12)

    assert sorted(response.status_code for response in responses) == [201] * 10 + [429] * 2


class TestDeviceAtItsLimit:
    @pytest.fixture(autouse=True)
    def suggestions(self, session, time_machine):
        time_machine.move_to(NOW, tick=False)
        return [create_suggestion(session, device_hash="limited") for _ in range(10)]

    def test_next_suggestion_is_refused_with_retry_after(self, client, time_machine):
        time_machine.shift(timedelta(hours=23))

        response = post_suggestion(client, "limited")

        assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")

    def test_limit_expires_after_24_hours(self, client, time_machine):
        time_machine.shift(timedelta(hours=24))

        assert post_suggestion(client, "limited").status_code == 201

    def test_retry_succeeds(self, client, suggestions):
        assert post_suggestion(client, "limited", id=str(suggestions[0].id)).status_code == 200

    def test_other_device_is_unaffected(self, client):
        assert post_suggestion(client, "other").status_code == 201


def test_address_limit_applies_across_device_hashes(client):
    status_codes = [post_suggestion(client).status_code for _ in range(61)]

    assert status_codes == [201] * 60 + [429]


def test_address_limit_does_not_affect_another_address(app, client):
    for _ in range(60):
        post_suggestion(client)

    assert post_suggestion(TestClient(app, client=("192.0.2.7", 1))).status_code == 201


def test_limits_are_published_in_the_openapi_document(app):
    properties = app.openapi()["components"]["schemas"]["SuggestionRequest"]["properties"]

    assert (properties["name"]["minLength"], properties["name"]["maxLength"]) == (3, 60)
    assert (properties["lat"]["minimum"], properties["lat"]["maximum"]) == (38.40, 38.95)
    assert (properties["lon"]["minimum"], properties["lon"]["maximum"]) == (-9.55, -8.80)
    assert properties["note"]["anyOf"][0]["maxLength"] == 280
