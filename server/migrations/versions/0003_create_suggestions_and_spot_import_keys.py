"""Create suggestions and spot import keys."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "suggestions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("surface", sa.String(32), nullable=False),
        sa.Column("covered", sa.String(32), nullable=False),
        sa.Column("note", sa.Text()),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("spot_id", sa.Uuid(), sa.ForeignKey("spots.id", ondelete="CASCADE")),
        sa.Column("device_hash", sa.Text(), index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "spot_import_keys",
        sa.Column("name", sa.Text(), primary_key=True),
        sa.Column("lat", sa.Double(), primary_key=True),
        sa.Column("lon", sa.Double(), primary_key=True),
        sa.Column(
            "spot_id", sa.Uuid(), sa.ForeignKey("spots.id", ondelete="CASCADE"), nullable=False
        ),
    )


def downgrade() -> None:
    op.drop_table("spot_import_keys")
    op.drop_table("suggestions")
