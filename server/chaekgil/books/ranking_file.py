"""Reads the 인기대출도서 CSV download: search conditions, then a table with Korean headers."""

import re
from dataclasses import dataclass
from pathlib import Path

from chaekgil.books.entries import RankingEntry
from chaekgil.books.schemas import LoanPeriod
from chaekgil.errors import CommandError
from chaekgil.imports.cells import parse_date
from chaekgil.imports.rows import CsvRow, ParsedFile, RowStatus, hash_identity, parse_file
from chaekgil.imports.table import DELIMITERS, MAX_HEADER_LINE
from chaekgil.text_files import read_text_file

COLUMN_ALIASES = {
    "순위": "rank",
    "서명": "title",
    "저자": "author",
    "출판사": "publisher",
    "출판년도": "publication_year",
    "권": "volume",
    "isbn13": "isbn",
}
UNUSED_COLUMNS = {"isbn부가기호", "kdc", "대출건수"}
PERIOD_LABEL = "대출기간"
FILTER_LABELS = ("지역", "세부지역", "연령")


class RankingRow(RankingEntry, CsvRow):
    def get_id(self) -> str:
        # The site repeats an ISBN that libraries catalog differently, which is not an error.
        return hash_identity(*self.model_dump().values())


@dataclass(frozen=True)
class RankingFile:
    parsed: ParsedFile[RankingRow]
    entries: list[RankingRow]
    period: LoanPeriod
    filters: dict[str, str]


def read_ranking_file(path: Path, period_text: str | None) -> RankingFile:
    """period_text, as `START..END`, overrides the period that the file states."""
    parsed = parse_file(path, RankingRow, COLUMN_ALIASES, _escape_inner_quotes)
    parsed.unknown_columns = [name for name in parsed.unknown_columns if name not in UNUSED_COLUMNS]
    entries = [row for row in parsed.rows_by_line.values() if row.status == RowStatus.ACTIVE]
    if not entries:
        first_cause = "".join(f"; {row}" for row in parsed.skipped_rows[:1])
        raise CommandError(f"{path}: no valid book, so the ranking is unchanged{first_cause}")

    conditions = _read_conditions(path)
    period_text = period_text or conditions.pop(PERIOD_LABEL, None)
    if not period_text:
        raise CommandError(f"{path}: no {PERIOD_LABEL} line; pass --period 2026-12-01..2026-12-31")
    filters = {label: conditions[label] for label in FILTER_LABELS if label in conditions}
    return RankingFile(parsed, entries, _parse_period(period_text), filters)


def _escape_inner_quotes(line: str) -> str:
    """The site quotes every cell, but does not double the quotation marks inside one."""
    match = re.fullmatch(r'"(\d+",".*)",\n?', line)
    cells = match[1].split('","') if match else []
    if not any('"' in cell.replace('""', "") for cell in cells):
        return line
    return '"' + '","'.join(cell.replace('"', '""') for cell in cells) + '",\n'


def _read_conditions(path: Path) -> dict[str, str]:
    conditions = {}
    for line in read_text_file(path).splitlines()[:MAX_HEADER_LINE]:
        cells = re.split(f"[{DELIMITERS}]", line.replace('"', ""))
        label, *values = [cell.strip() for cell in cells if cell.strip()] or [""]
        conditions[label] = ", ".join(values)
    return conditions


def _parse_period(text: str) -> LoanPeriod:
    try:
        start_date, end_date = (parse_date(part.strip()) for part in re.split(r"[~～]|\.\.", text))
        period = LoanPeriod.model_validate({"start_date": start_date, "end_date": end_date})
    except ValueError as error:
        raise CommandError(
            f"Invalid period {text[:60]!r}; pass it as --period 2026-12-01..2026-12-31"
        ) from error
    if period.end_date < period.start_date:
        raise CommandError(f"Invalid period {text[:60]!r}: the end is before the start")
    return period
