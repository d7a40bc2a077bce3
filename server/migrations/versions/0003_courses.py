"""Create the shared courses table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "shared_courses",
        sa.Column("share_id", sa.Text, primary_key=True),
        sa.Column("content", JSONB, nullable=False),
        sa.Column("page_data_json", sa.Text, nullable=False),
        sa.Column("preview_png", sa.LargeBinary, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("shared_courses")
