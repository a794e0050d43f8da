"""Reads stored radar rain and overlays."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import select
from sqlalchemy.orm import Session, defer

from enxuto.errors import NotFoundError
from enxuto.geography import REGION, Position
from enxuto.radar.grid import FRAME_INTERVAL, GRID_WINDOW, decode_rate_grid
from enxuto.radar.models import RadarFrame, RadarOverlay
from enxuto.radar.projection import locate_pixel
from enxuto.weather.series import list_interval_ends

FRAME_BATCH_SIZE = 500


@dataclass(frozen=True)
class RadarSeries:
    """`rates_mm_h` has shape (times, positions), includes clutter, and is NaN where missing."""

    times: list[datetime]
    rates_mm_h: NDArray[np.float64]


def load_radar_series(
    session: Session, positions: Sequence[Position], start: datetime, end: datetime
) -> RadarSeries:
    """Return the rain rate at `positions` for every 5 minutes after `start` and not after `end`."""
    times = list_interval_ends(start, end, FRAME_INTERVAL)
    time_indices = {time: index for index, time in enumerate(times)}
    is_in_region = np.array([REGION.contains(position) for position in positions], dtype=bool)
    pixels = np.array([locate_pixel(position) for position in positions], dtype=int).reshape(-1, 2)
    columns, rows = (pixels[is_in_region] - (GRID_WINDOW.left, GRID_WINDOW.top)).T

    rates_mm_h = np.full((len(times), len(positions)), np.nan)
    query = (
        select(RadarFrame.time, RadarFrame.rate_grid)
        .where(RadarFrame.time > start, RadarFrame.time <= end)
        .execution_options(yield_per=FRAME_BATCH_SIZE)
    )
    for time, rate_grid in session.execute(query):
        rates_mm_h[time_indices[time], is_in_region] = decode_rate_grid(rate_grid)[rows, columns]
    return RadarSeries(times, rates_mm_h)


def list_overlays(session: Session, start: datetime) -> Sequence[RadarOverlay]:
    query = select(RadarOverlay).where(RadarOverlay.time >= start).order_by(RadarOverlay.time)
    return session.scalars(query.options(defer(RadarOverlay.png))).all()


def get_overlay(session: Session, time: datetime) -> RadarOverlay:
    overlay = session.get(RadarOverlay, time)
    if overlay is None:
        raise NotFoundError(f"no radar frame at {time.isoformat()}", field="timestamp")
    return overlay
