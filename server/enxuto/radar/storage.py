from dataclasses import asdict
from datetime import datetime

from PIL import Image
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from enxuto.radar.decoding import extract_rates
from enxuto.radar.grid import GRID_WINDOW, encode_rate_grid
from enxuto.radar.models import RadarFrame, RadarOverlay
from enxuto.radar.overlay import render_overlay


def store_frame(session: Session, time: datetime, frame: Image.Image) -> None:
    rate_grid = encode_rate_grid(extract_rates(frame, GRID_WINDOW))
    statement = insert(RadarFrame).values(time=time, rate_grid=rate_grid)
    session.execute(statement.on_conflict_do_nothing())


def store_overlay(session: Session, time: datetime, frame: Image.Image) -> None:
    statement = insert(RadarOverlay).values(time=time, **asdict(render_overlay(frame)))
    session.execute(statement.on_conflict_do_nothing())
