"""Reduces reports to the observations that the drying-factor fit scores."""

from collections.abc import Sequence
from datetime import datetime

import numpy as np
from sqlalchemy import Integer, func, select
from sqlalchemy.orm import Session

from enxuto.drying.calibration import DrynessObservations
from enxuto.enums import GroundState
from enxuto.estimates.history import WeatherHistory
from enxuto.reports.models import Report
from enxuto.spots.models import Spot
from enxuto.weather.series import HOUR


def load_observations(
    session: Session, spots: Sequence[Spot], history: WeatherHistory, now: datetime
) -> DrynessObservations:
    """Return the majority of each spot's reports around each top of an hour, omitting ties.

    Hours without enough rain history are omitted too: a mismatch there is not the factor's fault.
    """
    nearest_hour = func.date_trunc("hour", Report.observed_at + HOUR / 2).label("nearest_hour")
    dry_share = func.avg((Report.state == GroundState.DRY).cast(Integer))
    indices_by_spot_id = {spot.id: index for index, spot in enumerate(spots)}
    rows = session.execute(
        select(Report.spot_id, nearest_hour, (dry_share > 0.5).label("is_dry"))
        .where(Report.spot_id.in_(indices_by_spot_id), nearest_hour.between(history.start, now))
        .group_by(Report.spot_id, nearest_hour)
        .having(dry_share != 0.5)
    ).all()

    spot_indices = np.array([indices_by_spot_id[row.spot_id] for row in rows], dtype=np.intp)
    offsets = np.array([history.get_offset(row.nearest_hour) for row in rows])
    is_dry = np.array([row.is_dry for row in rows], dtype=np.bool_)
    is_scored = history.has_enough_history(spot_indices, offsets)
    return DrynessObservations(
        hour_indices=offsets[is_scored].astype(np.intp) - 1,
        spot_indices=spot_indices[is_scored],
        is_dry=is_dry[is_scored],
    )
