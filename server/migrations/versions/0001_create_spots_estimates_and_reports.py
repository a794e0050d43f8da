"""Create spots, estimates and reports."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "spots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_short", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column(
            "area",
            sa.Enum("city", "coast", "southBank", name="area", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "surface",
            sa.Enum(
                "concrete",
                "asphalt",
                "wood",
                "tile",
                "mixed",
                name="surface",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "covered",
            sa.Enum("no", "partial", "full", name="cover", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("access", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "pending", "rejected", name="spotstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("drying_factor", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spots")),
    )
    op.create_table(
        "estimates",
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.Column("modelled_json", sa.Text(), nullable=False),
        sa.Column("reported_json", sa.Text(), nullable=True),
        sa.Column("report_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_estimates_spot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("spot_id", name=op.f("pk_estimates")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "dry", "damp", "puddles", "soaked", name="groundstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("note_lang", sa.Text(), nullable=False),
        sa.Column("device_hash", sa.Text(), nullable=True),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_reports_spot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_observed_at"), "reports", ["observed_at"], unique=False)
    op.create_index(
        "ix_reports_spot_id_observed_at", "reports", ["spot_id", "observed_at", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_index("ix_reports_spot_id_observed_at", table_name="reports")
    op.drop_index(op.f("ix_reports_observed_at"), table_name="reports")
    op.drop_table("reports")
    op.drop_table("estimates")
    op.drop_table("spots")
