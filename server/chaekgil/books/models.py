from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chaekgil.database import Base


class RankingRecord(Base):
    __tablename__ = "book_rankings"

    region: Mapped[str] = mapped_column(primary_key=True)
    age_group: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
    # Changes with the ranking's books and their holdings, which invalidates cached responses.
    revision: Mapped[UUID]


class RankedBookRecord(Base):
    __tablename__ = "ranked_books"
    __table_args__ = (
        ForeignKeyConstraint(
            ["region", "age_group"],
            [RankingRecord.region, RankingRecord.age_group],
            ondelete="CASCADE",
        ),
    )

    region: Mapped[str] = mapped_column(primary_key=True)
    age_group: Mapped[str] = mapped_column(primary_key=True)
    # The order in the list. Unlike rank, it has no ties.
    position: Mapped[int] = mapped_column(primary_key=True)
    rank: Mapped[int]
    isbn: Mapped[str]
    title: Mapped[str]
    subtitle: Mapped[str | None]
    volume: Mapped[str | None]
    author: Mapped[str]
    publisher: Mapped[str | None]
    publication_year: Mapped[str | None]
    cover_url: Mapped[str | None]


class HoldingRecord(Base):
    __tablename__ = "book_holdings"

    isbn: Mapped[str] = mapped_column(primary_key=True)
    library_id: Mapped[str] = mapped_column(primary_key=True)


class HoldingsCheckRecord(Base):
    __tablename__ = "book_holdings_checks"

    isbn: Mapped[str] = mapped_column(primary_key=True)
    region: Mapped[str] = mapped_column(primary_key=True)
    # Null while every attempt has failed.
    checked_on: Mapped[date | None]
    next_check_at: Mapped[datetime]


class ApiUsageRecord(Base):
    __tablename__ = "data4library_usage"

    day: Mapped[date] = mapped_column(primary_key=True)
    call_count: Mapped[int]
