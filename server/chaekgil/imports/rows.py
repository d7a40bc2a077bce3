"""Validation of CSV rows, shared by events, places and programs."""

import hashlib
from abc import abstractmethod
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path
from typing import Annotated, ClassVar, Generic, Self, TypeVar

from pydantic import BaseModel, ValidationError, model_validator

from chaekgil.imports.cells import DateCell, accept_synonyms, describe_error
from chaekgil.imports.models import ImportedRecord
from chaekgil.imports.table import TableRow, read_table

# What staff and data exports put in a cell that has no value.
EMPTY_MARKERS = {"", "-", "n/a", "#n/a", "null"}


class RowStatus(StrEnum):
    ACTIVE = "active"
    CANCELLED = "cancelled"


STATUS_SYNONYMS = dict.fromkeys(("canceled", "취소", "폐업"), RowStatus.CANCELLED)


class CsvRow(BaseModel):
    """One valid row. Its fields are the CSV columns, and all but `status` are table columns."""

    record_type: ClassVar[type[ImportedRecord]]

    status: Annotated[RowStatus, accept_synonyms(STATUS_SYNONYMS)] = RowStatus.ACTIVE

    @abstractmethod
    def get_id(self) -> str:
        """Return the identity that makes a repeated import update instead of duplicate."""

    def get_column_values(self) -> dict[str, object]:
        return {"id": self.get_id(), **self.model_dump(exclude={"status"})}


class DatedCsvRow(CsvRow):
    start_date: DateCell
    end_date: DateCell

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError(f"end_date {self.end_date} is before start_date {self.start_date}")
        return self


RowT = TypeVar("RowT", bound=CsvRow)


@dataclass(frozen=True, order=True)
class SkippedRow:
    line_number: int
    cause: str

    def __str__(self) -> str:
        return f"line {self.line_number}: {self.cause}"


@dataclass
class ParsedFile(Generic[RowT]):
    rows_by_line: dict[int, RowT]
    skipped_rows: list[SkippedRow]
    unknown_columns: list[str]

    def skip_rows(self, get_cause: Callable[[RowT], str | None]) -> None:
        """Move each row for which get_cause returns a cause to skipped_rows."""
        for line_number, row in list(self.rows_by_line.items()):
            if cause := get_cause(row):
                del self.rows_by_line[line_number]
                self.skipped_rows.append(SkippedRow(line_number, cause))
        self.skipped_rows.sort()


def hash_identity(*parts: object) -> str:
    identity = "\n".join(str(part).casefold() for part in parts)
    return hashlib.sha256(identity.encode()).hexdigest()[:16]


def parse_file(
    path: Path,
    row_type: type[RowT],
    aliases: Mapping[str, str] | None = None,
    repair_line: Callable[[str], str] = str,
) -> ParsedFile[RowT]:
    fields = row_type.model_fields
    required_columns = [name for name, field in fields.items() if field.is_required()]
    table = read_table(path, required_columns, aliases, repair_line)
    parsed = ParsedFile[RowT]({}, [], [name for name in table.columns if name not in fields])

    line_numbers_by_id: dict[str, int] = {}
    for table_row in table.rows:
        try:
            row = _parse_row(table_row, row_type)
            first_line_number = line_numbers_by_id.setdefault(row.get_id(), table_row.line_number)
            if first_line_number != table_row.line_number:
                raise ValueError(f"duplicate of line {first_line_number}")
        except ValueError as error:
            parsed.skipped_rows.append(SkippedRow(table_row.line_number, str(error)))
        else:
            parsed.rows_by_line[table_row.line_number] = row
    return parsed


def _parse_row(table_row: TableRow, row_type: type[RowT]) -> RowT:
    if table_row.has_surplus_cells:
        raise ValueError("more cells than columns; quote a value that contains the delimiter")
    cells = {
        column: value
        for column, value in table_row.cells.items()
        if value.casefold() not in EMPTY_MARKERS
    }
    try:
        return row_type.model_validate(cells)
    except ValidationError as error:
        raise ValueError("; ".join(map(describe_error, error.errors()))) from error
