"""Create weather, radar and provider tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "ensemble_forecasts",
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("first_end_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("values_npy", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("fetched_at", name=op.f("pk_ensemble_forecasts")),
    )
    op.create_table(
        "provider_statuses",
        sa.Column(
            "provider",
            sa.Enum(
                "stations",
                "radar",
                "ensemble",
                "translation",
                name="provider",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error_message", sa.Text(), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("provider", name=op.f("pk_provider_statuses")),
    )
    op.create_table(
        "radar_frames",
        sa.Column("time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rate_grid", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("time", name=op.f("pk_radar_frames")),
    )
    op.create_table(
        "stations",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stations")),
    )
    op.create_table(
        "radar_overlays",
        sa.Column("time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("png", sa.LargeBinary(), nullable=False),
        sa.Column("has_rain", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["time"], ["radar_frames.time"], name=op.f("fk_radar_overlays_time"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("time", name=op.f("pk_radar_overlays")),
    )
    op.create_table(
        "station_readings",
        sa.Column("end_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("station_id", sa.BigInteger(), nullable=False),
        sa.Column("precipitation_mm", sa.Double(), nullable=True),
        sa.Column("temperature_c", sa.Double(), nullable=True),
        sa.Column("humidity_percent", sa.Double(), nullable=True),
        sa.Column("wind_speed_m_s", sa.Double(), nullable=True),
        sa.Column("radiation_w_m2", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["station_id"],
            ["stations.id"],
            name=op.f("fk_station_readings_station_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("end_time", "station_id", name=op.f("pk_station_readings")),
    )


def downgrade() -> None:
    op.drop_table("station_readings")
    op.drop_table("radar_overlays")
    op.drop_table("stations")
    op.drop_table("radar_frames")
    op.drop_table("provider_statuses")
    op.drop_table("ensemble_forecasts")
