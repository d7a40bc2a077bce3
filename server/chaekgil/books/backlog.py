"""Finds the work that a refresh has left. It is derived from the tables, so a refresh resumes."""

from collections.abc import Collection
from datetime import date, datetime, timedelta
from itertools import product

from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import Session

from chaekgil.books.models import HoldingsCheckRecord, RankedBookRecord, RankingRecord
from chaekgil.books.schemas import AgeGroup, LoanPeriod, RankingSource
from chaekgil.books.store import CheckKey
from chaekgil.catalog.enums import Region


def get_previous_month(today: date) -> LoanPeriod:
    end_date = today.replace(day=1) - timedelta(days=1)
    return LoanPeriod(start_date=end_date.replace(day=1), end_date=end_date)


def find_due_rankings(session: Session, period: LoanPeriod) -> list[tuple[Region, AgeGroup]]:
    """A ranking that reaches the end of period is current, even if staff imported it."""
    query = select(RankingRecord.region, RankingRecord.age_group).where(
        RankingRecord.source == RankingSource.DATA4LIBRARY,
        RankingRecord.end_date >= period.end_date,
    )
    current_keys = {(region, age_group) for region, age_group in session.execute(query)}
    return [key for key in product(Region, AgeGroup) if key not in current_keys]


def find_due_checks(session: Session, regions: Collection[Region], now: datetime) -> list[CheckKey]:
    """Books never tried come first, from the top of each list, and then the longest overdue."""
    book, check = RankedBookRecord, HoldingsCheckRecord
    query = (
        select(book.isbn, book.region)
        .join_from(book, RankingRecord)
        .outerjoin(check, and_(check.isbn == book.isbn, check.region == book.region))
        .where(
            RankingRecord.source == RankingSource.DATA4LIBRARY,
            book.region.in_(regions),
            or_(check.next_check_at.is_(None), check.next_check_at <= now),
        )
        .group_by(book.isbn, book.region, check.next_check_at)
        .order_by(
            check.next_check_at.nulls_first(), func.min(book.position), book.isbn, book.region
        )
    )
    return [(isbn, Region(region)) for isbn, region in session.execute(query)]
