"""Reads a delimited text file as spreadsheets save it."""

import csv
import io
import re
from collections.abc import Callable, Collection, Iterator, Mapping
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from chaekgil.errors import CommandError
from chaekgil.text_files import read_text_file

DELIMITERS = ",;\t|"
MAX_HEADER_LINE = 30


@dataclass(frozen=True)
class TableRow:
    """`has_surplus_cells` marks values beyond the header, typically from an unquoted delimiter."""

    line_number: int
    cells: dict[str, str]
    has_surplus_cells: bool = False


@dataclass(frozen=True)
class Table:
    columns: list[str]
    rows: list[TableRow]


@dataclass(frozen=True)
class _Header:
    line_number: int
    delimiter: str
    columns: list[str]


def normalize_column_name(name: str) -> str:
    """Convert `Start Date`, `startDate` and `START-DATE` to `start_date`."""
    words = re.findall(r"[^\W_]+", re.sub(r"(?<=[a-z])(?=[A-Z])", " ", name))
    return "_".join(words).casefold()


def read_table(
    path: Path,
    required_columns: Collection[str],
    aliases: Mapping[str, str] | None = None,
    repair_line: Callable[[str], str] = str,
) -> Table:
    """Read the rows below the first line that has all required_columns.

    aliases maps other header spellings to column names, and repair_line corrects a known defect
    of the program that wrote the file. Cells are trimmed, and empty rows and repeated headers are
    dropped. A file that cannot be read as a whole raises CommandError.
    """
    lines = list(map(repair_line, io.StringIO(read_text_file(path), newline=None)))
    aliases = {normalize_column_name(alias): name for alias, name in (aliases or {}).items()}
    header = _find_header(path, lines, required_columns, aliases)
    columns = [column for column in header.columns if column]
    for column in columns:
        if columns.count(column) > 1:
            raise CommandError(f"{path}: line {header.line_number}: duplicate column {column!r}")

    rows = []
    records = _read_records(path, lines, header)
    _, header_values = next(records)
    for line_number, values in records:
        if not any(values) or values == header_values:
            continue
        padded_values = values + [""] * (len(header.columns) - len(values))
        cells = dict(zip(header.columns, padded_values, strict=False))
        cells.pop("", None)
        rows.append(TableRow(line_number, cells, any(values[len(header.columns) :])))
    return Table(columns, rows)


def _find_header(
    path: Path, lines: list[str], required_columns: Collection[str], aliases: Mapping[str, str]
) -> _Header:
    fewest_missing = list(required_columns)
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE), start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line[: csv.field_size_limit()]], delimiter=delimiter), [])
            names = map(normalize_column_name, cells)
            columns = [aliases.get(name, name) for name in names]
            missing = [column for column in required_columns if column not in columns]
            if not missing:
                return _Header(line_number, delimiter, columns)
            fewest_missing = min(fewest_missing, missing, key=len)
    raise CommandError(
        f"{path}: no header with the required columns in the first {MAX_HEADER_LINE} lines; "
        f"missing: {', '.join(fewest_missing)}"
    )


def _read_records(path: Path, lines: list[str], header: _Header) -> Iterator[tuple[int, list[str]]]:
    """Yield each record, from the header on, with the number of its first line."""
    # Without strict, an unclosed quote would silently consume all following rows.
    reader = csv.reader(
        lines[header.line_number - 1 :],
        delimiter=header.delimiter,
        skipinitialspace=True,
        strict=True,
    )
    line_number = header.line_number
    try:
        for values in reader:
            yield line_number, [value.strip() for value in values]
            line_number = header.line_number + reader.line_num
    except csv.Error as error:
        raise CommandError(
            f"{path}: line {line_number}: invalid CSV ({error}); check the quotation marks"
        ) from error
