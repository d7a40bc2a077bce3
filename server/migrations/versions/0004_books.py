"""Create the book rankings, their holdings and the 정보나루 call counter."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "book_rankings",
        sa.Column("region", sa.Text, primary_key=True),
        sa.Column("age_group", sa.Text, primary_key=True),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("end_date", sa.Date, nullable=False),
        sa.Column("revision", sa.Uuid, nullable=False),
    )
    op.create_table(
        "ranked_books",
        sa.Column("region", sa.Text, primary_key=True),
        sa.Column("age_group", sa.Text, primary_key=True),
        sa.Column("position", sa.Integer, primary_key=True),
        sa.Column("rank", sa.Integer, nullable=False),
        sa.Column("isbn", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("subtitle", sa.Text),
        sa.Column("volume", sa.Text),
        sa.Column("author", sa.Text, nullable=False),
        sa.Column("publisher", sa.Text),
        sa.Column("publication_year", sa.Text),
        sa.Column("cover_url", sa.Text),
        sa.ForeignKeyConstraint(
            ["region", "age_group"],
            ["book_rankings.region", "book_rankings.age_group"],
            ondelete="CASCADE",
        ),
    )
    op.create_table(
        "book_holdings",
        sa.Column("isbn", sa.Text, primary_key=True),
        sa.Column("library_id", sa.Text, primary_key=True),
    )
    op.create_table(
        "book_holdings_checks",
        sa.Column("isbn", sa.Text, primary_key=True),
        sa.Column("region", sa.Text, primary_key=True),
        sa.Column("checked_on", sa.Date),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "data4library_usage",
        sa.Column("day", sa.Date, primary_key=True),
        sa.Column("call_count", sa.Integer, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("data4library_usage")
    op.drop_table("book_holdings_checks")
    op.drop_table("book_holdings")
    op.drop_table("ranked_books")
    op.drop_table("book_rankings")
