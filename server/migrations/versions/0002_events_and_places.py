"""Create events and places."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "events",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("origin", sa.Text, nullable=False),
        sa.Column("is_cancelled", sa.Boolean, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("venue", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("end_date", sa.Date, nullable=False),
        sa.Column("price", sa.Text),
        sa.Column("url", sa.Text),
        sa.Column("poster_url", sa.Text),
    )
    op.create_index(
        "ix_events_location", "events", [sa.text("point(lng, lat)")], postgresql_using="gist"
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("origin", sa.Text, nullable=False),
        sa.Column("is_cancelled", sa.Boolean, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
    )
    op.create_index(
        "ix_places_location", "places", [sa.text("point(lng, lat)")], postgresql_using="gist"
    )


def downgrade() -> None:
    op.drop_table("places")
    op.drop_table("events")
