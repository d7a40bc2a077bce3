"""Imports a staff CSV that says which catalog libraries hold which books."""

from collections import Counter
from datetime import datetime
from typing import Annotated, Self

from pydantic import BeforeValidator, model_validator
from sqlalchemy import select
from sqlalchemy.orm import Session

from chaekgil.books.entries import Isbn, NumericText
from chaekgil.books.models import HoldingRecord
from chaekgil.books.store import HoldingKey, lock_books, save_holdings
from chaekgil.catalog.store import get_published_dataset
from chaekgil.database import match_any
from chaekgil.imports.cells import Text
from chaekgil.imports.records import Outcome
from chaekgil.imports.rows import CsvRow, ParsedFile, RowStatus

COLUMN_ALIASES = {"isbn13": "isbn", "data4library_code": "lib_code", "소장여부": "has_book"}
BOOLEAN_SYNONYMS = {"소장": True, "미소장": False, "o": True, "x": False}


def resolve_boolean_synonym(value: object) -> object:
    return BOOLEAN_SYNONYMS.get(str(value).casefold(), value)


class HoldingRow(CsvRow):
    isbn: Isbn
    library_id: Text | None = None
    lib_code: NumericText | None = None
    has_book: Annotated[bool, BeforeValidator(resolve_boolean_synonym)] = True

    @model_validator(mode="after")
    def check_library_is_named(self) -> Self:
        if not self.get_library_key():
            raise ValueError("library_id or lib_code is required")
        return self

    def get_library_key(self) -> str:
        return (self.library_id or self.lib_code or "").casefold()

    def get_id(self) -> str:
        return f"{self.isbn} {self.get_library_key()}"


def import_holdings(
    session: Session, parsed: ParsedFile[HoldingRow], now: datetime
) -> Counter[Outcome]:
    """Add or remove the holding of each row, and mark its book as checked in that region."""
    libraries_by_key = {
        key: library
        for library in get_published_dataset(session).libraries
        for key in (library.id, library.data4library_code)
    }
    # The default of has_book applies to a file without that column, not to an empty cell.
    is_has_book_required = any(
        "has_book" in row.model_fields_set for row in parsed.rows_by_line.values()
    )

    def get_skip_cause(row: HoldingRow) -> str | None:
        if row.get_library_key() not in libraries_by_key:
            return f"no catalog library has the id or code {row.get_library_key()!r}"
        if is_has_book_required and "has_book" not in row.model_fields_set:
            return "has_book: a value is required"
        return None

    parsed.skip_rows(get_skip_cause)

    is_held_by_key: dict[HoldingKey, bool] = {}
    checked_keys = set()
    for row in parsed.rows_by_line.values():
        library = libraries_by_key[row.get_library_key()]
        is_held_by_key[row.isbn, library.id] = row.has_book and row.status == RowStatus.ACTIVE
        checked_keys.add((row.isbn, library.region))

    lock_books(session)
    stored_keys = _load_holding_keys(session, {isbn for isbn, _ in is_held_by_key})
    save_holdings(session, is_held_by_key, checked_keys, now)
    return Counter(
        "unchanged" if is_held == (key in stored_keys) else "added" if is_held else "cancelled"
        for key, is_held in is_held_by_key.items()
    )


def _load_holding_keys(session: Session, isbns: set[str]) -> set[HoldingKey]:
    query = select(HoldingRecord.isbn, HoldingRecord.library_id).where(
        match_any(HoldingRecord.isbn, isbns)
    )
    return {(isbn, library_id) for isbn, library_id in session.execute(query)}
