from datetime import UTC, datetime
from uuid import uuid4

import pytest

from enxuto.suggestions.models import SuggestionStatus
from tests.concurrency import run_concurrently
from tests.factories import create_suggestion
from tests.spots.forms import build_spot_form


@pytest.fixture
def suggestion_id(session):
    return create_suggestion(session).id


def post_approval(admin_client, suggestion_id, **overrides):
    form = build_spot_form(**overrides)
    return admin_client.post(f"/admin/suggestions/{suggestion_id}/approve", json=form)


def post_rejection(admin_client, suggestion_id):
    return admin_client.post(f"/admin/suggestions/{suggestion_id}/reject")


def list_names(client, path):
    return [item["name"] for item in client.get(path).json()]


def test_queue_lists_pending_suggestions_oldest_first(admin_client, session):
    create_suggestion(session, name="Newer", created_at=datetime(2027, 7, 2, tzinfo=UTC))
    create_suggestion(session, name="Older", created_at=datetime(2027, 7, 1, tzinfo=UTC))
    create_suggestion(session, name="Rejected", status=SuggestionStatus.REJECTED)

    assert list_names(admin_client, "/admin/suggestions") == ["Older", "Newer"]


def test_queue_omits_the_device_hash(admin_client, session):
    create_suggestion(session, device_hash="private-hash")

    [item] = admin_client.get("/admin/suggestions").json()

    assert "private-hash" not in item.values()


def test_approval_publishes_the_completed_form(admin_client, client, suggestion_id):
    response = post_approval(admin_client, suggestion_id, name="Ribeira das Naus")

    assert response.json()["name"] == "Ribeira das Naus"
    assert client.get("/spots").json() == [response.json()]


def test_rejection_creates_no_spot(admin_client, suggestion_id):
    response = post_rejection(admin_client, suggestion_id)

    assert response.status_code == 204
    assert list_names(admin_client, "/admin/spots") == []


@pytest.mark.parametrize("post_review", [post_approval, post_rejection])
def test_reviewed_suggestion_leaves_the_queue(admin_client, suggestion_id, post_review):
    post_review(admin_client, suggestion_id)

    assert list_names(admin_client, "/admin/suggestions") == []


def test_second_approval_returns_the_first_spot(admin_client, suggestion_id):
    first_response = post_approval(admin_client, suggestion_id, name="First")

    second_response = post_approval(admin_client, suggestion_id, name="Second")

    assert second_response.json() == first_response.json()
    assert list_names(admin_client, "/admin/spots") == ["First"]


def test_concurrent_approvals_create_one_spot(admin_client, suggestion_id):
    responses = run_concurrently(lambda: post_approval(admin_client, suggestion_id), 6)

    assert [response.status_code for response in responses] == [200] * 6
    assert list_names(admin_client, "/admin/spots") == ["Cais do Sodré"]


def test_second_rejection_succeeds(admin_client, suggestion_id):
    post_rejection(admin_client, suggestion_id)

    assert post_rejection(admin_client, suggestion_id).status_code == 204


@pytest.mark.parametrize(
    ("post_review", "post_opposite_review"),
    [(post_approval, post_rejection), (post_rejection, post_approval)],
)
def test_opposite_review_conflicts(admin_client, suggestion_id, post_review, post_opposite_review):
    post_review(admin_client, suggestion_id)

    response = post_opposite_review(admin_client, suggestion_id)

    assert (response.status_code, response.json()["code"]) == (409, "suggestion_already_reviewed")


def test_invalid_form_leaves_the_suggestion_pending(admin_client, suggestion_id):
    response = post_approval(admin_client, suggestion_id, nameShort="")

    assert (response.status_code, response.json()["fields"]) == (422, ["nameShort"])
    assert list_names(admin_client, "/admin/suggestions") == ["Curbs do Cais"]


@pytest.mark.parametrize("post_review", [post_approval, post_rejection])
def test_unknown_suggestion_is_not_found(admin_client, post_review):
    response = post_review(admin_client, uuid4())

    assert (response.status_code, response.json()["fields"]) == (404, ["id"])
