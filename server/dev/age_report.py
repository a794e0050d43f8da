"""Moves a stored report and its photos into the past, so that a test need not wait for expiry."""

from datetime import timedelta
from uuid import UUID

import typer
from sqlalchemy import update

from dev.database import get_database_url
from enxuto.database import create_database_engine
from enxuto.photos.models import Photo
from enxuto.reports.models import Report


def age_report(database_name: str, report_id: UUID, hour_count: int) -> None:
    offset = timedelta(hours=hour_count)
    with create_database_engine(get_database_url(database_name)).begin() as connection:
        connection.execute(
            update(Report)
            .where(Report.id == report_id)
            .values(observed_at=Report.observed_at - offset, created_at=Report.created_at - offset)
        )
        connection.execute(
            update(Photo)
            .where(Photo.report_id == report_id)
            .values(expires_at=Photo.expires_at - offset)
        )


if __name__ == "__main__":
    typer.run(age_report)
