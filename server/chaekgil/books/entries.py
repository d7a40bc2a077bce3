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


def remove_number_format(value: object) -> object:
    """Turn `1,204` and `2024.0` into plain digits. Other text is unchanged."""
    if not isinstance(value, str):
        return value
    match = re.fullmatch(r"(\d+(?:,\d{3})*)(?:\.0+)?", unicodedata.normalize("NFKC", value))
    return match[1].replace(",", "") if match else value


def parse_isbn(value: object) -> str:
    """The check digit is not verified, because libraries catalog some books under a wrong one."""
    text = unicodedata.normalize("NFKC", str(value))
    # Scientific notation is exact when its mantissa still has all 13 digits.
    digits = re.sub(r"\.0{1,2}$|[eE]\+?12$|[\s'=\",.-]", "", text)
    if re.fullmatch(r"[0-9]{13}", digits):
        return digits
    if re.fullmatch(r"[\d.,]+[eE]\+?\d+", text):
        raise ValueError("a spreadsheet rounded the ISBN; re-enter it in a text column")
    raise ValueError("expected 13 digits")


Isbn = Annotated[str, BeforeValidator(parse_isbn)]
Integer = Annotated[int, BeforeValidator(remove_number_format)]
# Text that is usually a number, so that a spreadsheet reformats it.
NumericText = Annotated[Text, BeforeValidator(remove_number_format)]


class RankingEntry(BaseModel):
    """`title` and `author` are in the source's cataloging notation."""

    rank: Annotated[Integer, Field(ge=1, le=MAX_RANK)]
    isbn: Isbn
    title: Text
    author: Text | None = None
    volume: NumericText | None = None
    publisher: Text | None = None
    publication_year: NumericText | None = None
    cover_url: Annotated[str, AfterValidator(normalize_cover_url)] | None = None


def select_top_entries(entries: Iterable[RankingEntry]) -> list[RankingEntry]:
    """Tied entries keep their order. A repeated ISBN keeps its best rank."""
    entries_by_isbn: dict[str, RankingEntry] = {}
    for entry in sorted(entries, key=lambda entry: entry.rank):
        entries_by_isbn.setdefault(entry.isbn, entry)
    return list(entries_by_isbn.values())[:MAX_RANKED_BOOKS]
