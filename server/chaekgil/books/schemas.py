from datetime import date
from enum import StrEnum

from pydantic import Field

from chaekgil.schemas import Omittable, Schema

MAX_RANKED_BOOKS = 50


class AgeGroup(StrEnum):
    INFANT = "infant"
    CHILD = "child"
    TEEN = "teen"
    ADULT = "adult"


class RankingSource(StrEnum):
    DATA4LIBRARY = "data4library"
    SAMPLE = "sample"


class LoanPeriod(Schema):
    start_date: date
    end_date: date


class PopularBook(Schema):
    isbn: str = Field(description="13 digits, unique within a ranking.")
    rank: int = Field(description="Books with equal loan counts share a rank.")
    title: str
    subtitle: Omittable[str] = None
    volume: Omittable[str] = None
    author: str = Field(description="Empty when the source names none.")
    publisher: Omittable[str] = None
    publication_year: Omittable[str] = None
    cover_url: Omittable[str] = None
    holding_library_ids: list[str] = Field(description="Known holders in any region.")
    holdings_checked_on: Omittable[date] = Field(
        default=None,
        description="Absent until the libraries of the requested region have been checked.",
    )


class BookRanking(Schema):
    """Until a ranking is loaded, `books` is empty and the other fields are absent."""

    period: Omittable[LoanPeriod] = None
    source: Omittable[RankingSource] = None
    credit: Omittable[str] = None
    books: list[PopularBook]
