import pytest

from enxuto.spots.models import SpotStatus
from tests.concurrency import run_concurrently
from tests.factories import create_spot
from tests.spots.forms import build_spot_form

SPOT_ID = "5d2f1c0a-7b1e-4c58-8a3d-2e9f4b6a1c02"


def post_spot(admin_client, **overrides):
    return admin_client.post("/admin/spots", json=build_spot_form(id=SPOT_ID, **overrides))


def put_spot(admin_client, spot_id=SPOT_ID, status="active", **overrides):
    form = build_spot_form(status=status, **overrides)
    return admin_client.put(f"/admin/spots/{spot_id}", json=form)


def test_admin_list_includes_hidden_spots(admin_client, session):
    create_spot(session, name="Benfica", status=SpotStatus.REJECTED)
    create_spot(session, name="Almada")

    spots = admin_client.get("/admin/spots").json()

    assert [(spot["name"], spot["status"]) for spot in spots] == [
        ("Almada", "active"),
        ("Benfica", "rejected"),
    ]


def test_created_spot_is_public(admin_client, client):
    response = post_spot(admin_client)

    assert (response.status_code, response.json()["id"]) == (201, SPOT_ID)
    assert client.get("/spots").json() == [response.json()]


def test_retried_creation_updates_the_spot(admin_client, client):
    post_spot(admin_client, name="Cias do Sodré")

    response = post_spot(admin_client, name="Cais do Sodré")

    assert response.status_code == 200
    assert [spot["name"] for spot in client.get("/spots").json()] == ["Cais do Sodré"]


def test_concurrent_retries_create_one_spot(admin_client):
    responses = run_concurrently(lambda: post_spot(admin_client), 6)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]


def test_edit_stores_every_form_field(admin_client, client, session):
    expected_fields = build_spot_form(area="southBank", covered="partial")

    put_spot(admin_client, create_spot(session).id, **expected_fields)

    [spot] = client.get("/spots").json()
    assert {field: spot[field] for field in expected_fields} == expected_fields


def test_edit_keeps_the_fitted_drying_factor(admin_client, session):
    spot = create_spot(session, drying_factor=1.4)

    assert put_spot(admin_client, spot.id, dryingFactor=9).json()["dryingFactor"] == 1.4


def test_hidden_spot_leaves_the_public_list(admin_client, client, session):
    put_spot(admin_client, create_spot(session).id, status="rejected")

    assert client.get("/spots").json() == []


def test_restored_spot_is_public(admin_client, client, session):
    spot = create_spot(session, status=SpotStatus.REJECTED)

    response = put_spot(admin_client, spot.id, status="active")

    assert client.get("/spots").json() == [response.json()]


@pytest.mark.parametrize(("spot_id", "expected_status"), [(SPOT_ID, 404), ("monsanto", 422)])
def test_edit_of_an_unknown_id_is_refused(admin_client, spot_id, expected_status):
    response = put_spot(admin_client, spot_id)

    assert (response.status_code, response.json()["fields"]) == (expected_status, ["id"])


def test_whitespace_in_a_name_is_collapsed(admin_client):
    assert post_spot(admin_client, name=" Cais \n do\tSodré ").json()["name"] == "Cais do Sodré"


def test_decomposed_accent_counts_as_one_character(admin_client):
    response = post_spot(admin_client, nameShort="S. Sebastia\N{COMBINING TILDE}o")

    assert response.json()["nameShort"] == "S. Sebastião"


@pytest.mark.parametrize("send_form", [post_spot, put_spot])
@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "ab"),
        ("name", "Cais\x00"),
        ("nameShort", " "),
        ("nameShort", "a" * 13),
        ("lat", 38.39),
        ("lat", None),
        ("lon", -8.79),
        ("area", "north"),
        ("surface", "grass"),
        ("covered", "yes"),
        ("access", ""),
        ("access", "a" * 501),
    ],
)
def test_invalid_value_is_refused_by_field_name(admin_client, send_form, field, value):
    response = send_form(admin_client, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])
