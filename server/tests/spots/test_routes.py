import pytest

from enxuto.spots.models import Area, SpotStatus
from tests.factories import create_spot


def test_new_database_has_no_spots(client):
    assert client.get("/spots").json() == []


def test_spot_is_serialized_in_camel_case(client, session):
    create_spot(session, name_short="Sobreda", area=Area.SOUTH_BANK)

    [spot] = client.get("/spots").json()

    assert (spot["nameShort"], spot["area"]) == ("Sobreda", "southBank")


@pytest.mark.parametrize("status", [SpotStatus.PENDING, SpotStatus.REJECTED])
def test_inactive_spot_is_not_listed(client, session, status):
    create_spot(session, status=status)

    assert client.get("/spots").json() == []
