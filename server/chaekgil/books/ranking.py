"""Reads a ranking with its holdings, with a per-worker cache of the serialized response."""

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.orm import Session

from chaekgil.books.models import (
    HoldingRecord,
    HoldingsCheckRecord,
    RankedBookRecord,
    RankingRecord,
)
from chaekgil.books.schemas import AgeGroup, BookRanking, LoanPeriod, PopularBook, RankingSource
from chaekgil.catalog.enums import Region
from chaekgil.catalog.models import PublishedDatasetRecord
from chaekgil.catalog.store import get_published_dataset

CREDITS = {RankingSource.DATA4LIBRARY: "출처: 도서관 정보나루 (국립중앙도서관)"}

_IS_REQUESTED_RANKING = and_(
    RankingRecord.region == bindparam("region"), RankingRecord.age_group == bindparam("age_group")
)
_VERSION_QUERY = select(
    select(RankingRecord.revision).where(_IS_REQUESTED_RANKING).scalar_subquery(),
    select(PublishedDatasetRecord.payload_digest).scalar_subquery(),
)
_HOLDER_IDS = (
    select(func.array_agg(HoldingRecord.library_id))
    .where(HoldingRecord.isbn == RankedBookRecord.isbn)
    .scalar_subquery()
)
# One statement, so that a concurrent refresh cannot pair one period with another's books.
_BOOKS_QUERY = (
    select(RankingRecord, RankedBookRecord, HoldingsCheckRecord.checked_on, _HOLDER_IDS)
    .join_from(RankingRecord, RankedBookRecord)
    .outerjoin(
        HoldingsCheckRecord,
        and_(
            HoldingsCheckRecord.isbn == RankedBookRecord.isbn,
            HoldingsCheckRecord.region == RankedBookRecord.region,
        ),
    )
    .where(_IS_REQUESTED_RANKING)
    .order_by(RankedBookRecord.position)
)

_cached_payloads: dict[tuple[Region, AgeGroup], tuple[object, bytes]] = {}


def get_ranking_payload(session: Session, region: Region, age_group: AgeGroup) -> bytes:
    """Every call compares the stored revision, so a change reaches all workers at once."""
    version = session.execute(_VERSION_QUERY, {"region": region, "age_group": age_group}).one()
    cached_version, payload = _cached_payloads.get((region, age_group), (None, b""))
    if cached_version != version:
        payload = load_ranking(session, region, age_group).model_dump_json().encode()
        _cached_payloads[region, age_group] = (version, payload)
    return payload


def load_ranking(session: Session, region: Region, age_group: AgeGroup) -> BookRanking:
    rows = session.execute(_BOOKS_QUERY, {"region": region, "age_group": age_group}).all()
    if not rows:
        return BookRanking(books=[])

    catalog_ids = {library.id for library in get_published_dataset(session).libraries}
    ranking = rows[0][0]
    source = RankingSource(ranking.source)
    return BookRanking(
        period=LoanPeriod(start_date=ranking.start_date, end_date=ranking.end_date),
        source=source,
        credit=CREDITS.get(source),
        books=[
            PopularBook(
                isbn=book.isbn,
                rank=book.rank,
                title=book.title,
                subtitle=book.subtitle,
                volume=book.volume,
                author=book.author,
                publisher=book.publisher,
                publication_year=book.publication_year,
                cover_url=book.cover_url,
                holding_library_ids=sorted(catalog_ids.intersection(holder_ids or [])),
                holdings_checked_on=checked_on,
            )
            for _, book, checked_on, holder_ids in rows
        ],
    )
