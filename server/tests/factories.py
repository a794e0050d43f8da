"""Factories that commit a row with defaults for every column that a test does not set."""

from datetime import UTC, datetime
from uuid import uuid4

from enxuto.enums import Cover, GroundState, Surface
from enxuto.reports.models import Report
from enxuto.spots.models import Area, Spot
from enxuto.suggestions.models import Suggestion


def create_spot(session, **overrides):
    defaults = {
        "name": "Skatepark de Monsanto",
        "name_short": "Monsanto",
        "lat": 38.7215,
        "lon": -9.19002,
        "area": Area.CITY,
        "surface": Surface.CONCRETE,
        "covered": Cover.NO,
        "access": "In Monsanto forest park.",
    }
    spot = Spot(**defaults | overrides)
    session.add(spot)
    session.commit()
    return spot


def create_suggestion(session, **overrides):
    defaults = {
        "id": uuid4(),
        "name": "Curbs do Cais",
        "lat": 38.7055,
        "lon": -9.1445,
        "surface": Surface.TILE,
        "covered": Cover.NO,
        "device_hash": uuid4().hex,
    }
    suggestion = Suggestion(**defaults | overrides)
    session.add(suggestion)
    session.commit()
    return suggestion


def create_report(session, spot, **overrides):
    defaults = {
        "id": uuid4(),
        "spot_id": spot.id,
        "state": GroundState.DRY,
        "note_lang": "en",
        "device_hash": uuid4().hex,
        "observed_at": datetime.now(UTC),
    }
    report = Report(**defaults | overrides)
    session.add(report)
    session.commit()
    return report
