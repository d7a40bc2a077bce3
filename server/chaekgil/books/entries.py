"""One entry of a ranking, as the API and the CSV download both provide it."""

import re
import unicodedata
from collections.abc import Iterable
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field

from chaekgil.books.bibliography import normalize_cover_url
from chaekgil.books.schemas import MAX_RANKED_BOOKS
from chaekgil.imports.cells import Text

MAX_RANK = 1_000_000


def parse_isbn(value: object) -> str:
    """The check digit is not verified, because libraries catalog some books under a wrong one."""
    text = re.sub(r"[\s'=\"-]|\.0+$", "", unicodedata.normalize("NFKC", str(value)))
    if re.fullmatch(r"[\d.,]+[eE]\+\d+", text):
        raise ValueError(
            "a spreadsheet rounded the ISBN; format the column as text and re-enter it"
        )
    if not re.fullmatch(r"[0-9]{13}", text):
        raise ValueError("expected 13 digits")
    return text


def parse_integer(value: object) -> object:
    """Accept thousands separators and full-width digits."""
    if isinstance(value, str):
        return re.sub(r"(?<=\d),(?=\d{3}(?!\d))", "", unicodedata.normalize("NFKC", value))
    return value


Isbn = Annotated[str, BeforeValidator(parse_isbn)]
Integer = Annotated[int, BeforeValidator(parse_integer)]


class RankingEntry(BaseModel):
    """`title` and `author` are in the source's cataloging notation."""

    rank: Annotated[Integer, Field(ge=1, le=MAX_RANK)]
    isbn: Isbn
    title: Text
    author: Text | None = None
    volume: Text | None = None
    publisher: Text | None = None
    publication_year: Text | None = None
    cover_url: Annotated[str, AfterValidator(normalize_cover_url)] | None = None


def select_top_entries(entries: Iterable[RankingEntry]) -> list[RankingEntry]:
    """Tied entries keep their order. A repeated ISBN keeps its best rank."""
    entries_by_isbn: dict[str, RankingEntry] = {}
    for entry in sorted(entries, key=lambda entry: entry.rank):
        entries_by_isbn.setdefault(entry.isbn, entry)
    return list(entries_by_isbn.values())[:MAX_RANKED_BOOKS]
