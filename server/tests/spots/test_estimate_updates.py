from uuid import uuid4

import pytest

from dev.database import LAUNCH_SPOTS_PATH
from enxuto.spots.csv_import import import_spots
from tests.estimates.factories import HUMID_WEATHER, create_station_history, get_time
from tests.spots.forms import build_spot_form


@pytest.fixture(autouse=True)
def store_recent_rain(session, time_machine):
    time_machine.move_to(get_time(14, 30), tick=False)
    create_station_history(session, rain_by_hour={12: 2.0}, **HUMID_WEATHER)


@pytest.fixture
def spot(admin_client):
    return admin_client.post("/admin/spots", json=build_spot_form(id=str(uuid4()))).json()


def put_spot(admin_client, spot, **edits):
    admin_client.put(f"/admin/spots/{spot['id']}", json=spot | edits).raise_for_status()


def get_estimate(client, spot):
    [estimate] = client.get("/estimates", params={"spotIds": spot["id"]}).json()
    return estimate


def test_created_spot_has_an_estimate(client, spot):
    assert get_estimate(client, spot)["state"] == "damp"


def test_approved_suggestion_becomes_a_spot_with_an_estimate(client, admin_client):
    suggestion_form = build_spot_form(id=str(uuid4()))
    client.post("/suggestions", json=suggestion_form, headers={"X-Device-Hash": "device"})
    [suggestion] = admin_client.get("/admin/suggestions").json()

    admin_client.post(f"/admin/suggestions/{suggestion['id']}/approve", json=build_spot_form())

    [spot] = client.get("/spots").json()
    assert get_estimate(client, spot)["state"] == "damp"


def test_imported_spots_have_estimates(client, session):
    import_spots(session, LAUNCH_SPOTS_PATH)

    assert len(client.get("/estimates").json()) == 50


def test_estimate_uses_the_edited_position(admin_client, spot):
    put_spot(admin_client, spot, lat=38.41, lon=-8.81)

    # The only station is too far from the new position to be a rain source.
    assert get_estimate(admin_client, spot)["state"] == "unknown"


@pytest.mark.parametrize(
    ("edits", "expected_time"),
    [
        ({"lat": 38.71}, "2027-07-15T14:40:00Z"),
        ({"lon": -9.15}, "2027-07-15T14:40:00Z"),
        ({"surface": "wood"}, "2027-07-15T14:40:00Z"),
        ({"covered": "full"}, "2027-07-15T14:40:00Z"),
        ({"name": "Ribeira"}, "2027-07-15T14:30:00Z"),
    ],
)
def test_only_a_changed_model_input_recomputes_the_estimate(
    admin_client, spot, time_machine, edits, expected_time
):
    time_machine.move_to(get_time(14, 40))

    put_spot(admin_client, spot, **edits)

    assert get_estimate(admin_client, spot)["computedAt"] == expected_time


def test_restored_spot_has_a_current_estimate(admin_client, spot, time_machine):
    put_spot(admin_client, spot, status="rejected")
    time_machine.move_to(get_time(14, 40))

    put_spot(admin_client, spot, status="active")

    assert get_estimate(admin_client, spot)["computedAt"] == "2027-07-15T14:40:00Z"
