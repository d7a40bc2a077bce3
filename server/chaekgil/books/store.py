"""Writes rankings and holdings. The caller commits."""

from collections.abc import Collection, Iterable, Mapping
from datetime import datetime
from uuid import uuid4

from sqlalchemy import delete, func, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from chaekgil.books.bibliography import format_authors, split_title
from chaekgil.books.entries import RankingEntry, select_top_entries
from chaekgil.books.models import (
    HoldingRecord,
    HoldingsCheckRecord,
    RankedBookRecord,
    RankingRecord,
)
from chaekgil.books.schemas import AgeGroup, LoanPeriod, RankingSource
from chaekgil.catalog.enums import Region
from chaekgil.clock import get_korean_date
from chaekgil.imports.records import BATCH_SIZE
from chaekgil.locks import acquire_lock

# An ISBN and a library id.
HoldingKey = tuple[str, str]
# An ISBN and the region whose libraries are checked.
CheckKey = tuple[str, Region]


def lock_books(session: Session) -> None:
    """Serialize imports and refresh steps, which write the same rows."""
    acquire_lock(session, "books")


def replace_ranking(
    session: Session,
    region: Region,
    age_group: AgeGroup,
    entries: Iterable[RankingEntry],
    *,
    period: LoanPeriod,
    source: RankingSource = RankingSource.DATA4LIBRARY,
) -> int:
    """Store the top of entries, which must not be empty, and return the number of books."""
    key = {"region": region, "age_group": age_group}
    books = []
    for position, entry in enumerate(select_top_entries(entries)):
        title, subtitle = split_title(entry.title)
        books.append(
            entry.model_dump(include=set(RankingEntry.model_fields))
            | {"title": title, "subtitle": subtitle, "author": format_authors(entry.author or "")}
            | {"position": position, **key}
        )

    lock_books(session)
    session.execute(delete(RankingRecord).filter_by(**key))
    session.execute(
        insert(RankingRecord).values(
            **key, **period.model_dump(by_alias=False), source=source, revision=uuid4()
        )
    )
    session.execute(insert(RankedBookRecord).execution_options(render_nulls=True), books)
    return len(books)


def save_holdings(
    session: Session,
    is_held_by_key: Mapping[HoldingKey, bool],
    checked_keys: Collection[CheckKey],
    now: datetime,
) -> None:
    """Add or remove each holding and mark checked_keys as checked. Other holdings stay."""
    lock_books(session)
    added = [
        {"isbn": isbn, "library_id": library_id}
        for (isbn, library_id), is_held in is_held_by_key.items()
        if is_held
    ]
    if added:
        session.execute(insert(HoldingRecord).on_conflict_do_nothing(), added)

    removed = [key for key, is_held in is_held_by_key.items() if not is_held]
    key_columns = tuple_(HoldingRecord.isbn, HoldingRecord.library_id)
    for start in range(0, len(removed), BATCH_SIZE):
        batch = removed[start : start + BATCH_SIZE]
        session.execute(delete(HoldingRecord).where(key_columns.in_(batch)))

    checked_on = get_korean_date(now)
    if checked_keys:
        session.execute(
            insert(HoldingsCheckRecord)
            .values(checked_on=checked_on, next_check_at=now)
            .on_conflict_do_update(
                index_elements=["isbn", "region"], set_={"checked_on": checked_on}
            ),
            [{"isbn": isbn, "region": region} for isbn, region in checked_keys],
        )
    session.execute(update(RankingRecord).values(revision=func.gen_random_uuid()))


def schedule_holdings_check(session: Session, key: CheckKey, next_check_at: datetime) -> None:
    isbn, region = key
    lock_books(session)
    session.execute(
        insert(HoldingsCheckRecord)
        .values(isbn=isbn, region=region, next_check_at=next_check_at)
        .on_conflict_do_update(
            index_elements=["isbn", "region"], set_={"next_check_at": next_check_at}
        )
    )
