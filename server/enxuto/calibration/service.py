"""Refits the spots' drying factors to their reports."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.orm import Session

from enxuto.calibration.observations import load_observations
from enxuto.drying.calibration import fit_drying_factors
from enxuto.estimates.history import build_weather_history
from enxuto.estimates.parameters import build_model_weather, build_spot_parameters, list_positions
from enxuto.estimates.sources import load_weather_sources
from enxuto.spots.queries import list_active_spots

CALIBRATION_PERIOD = timedelta(days=30)


def calibrate_spots(session: Session) -> int:
    """Refit every active spot, commit, and return the number of factors that changed."""
    spots = list_active_spots(session)
    if not spots:
        return 0
    now = datetime.now(UTC)
    history = build_weather_history(
        load_weather_sources(session, list_positions(spots), CALIBRATION_PERIOD, now)
    )
    drying_factors = fit_drying_factors(
        build_model_weather(history.hourly),
        build_spot_parameters(spots),
        load_observations(session, spots, history, now),
    )
    for spot, drying_factor in zip(spots, drying_factors.tolist(), strict=True):
        spot.drying_factor = drying_factor
    changed_count = sum(session.is_modified(spot) for spot in spots)
    # SQLAlchemy updates rows in primary key order, the lock order of `recompute_estimates`.
    session.commit()
    return changed_count
