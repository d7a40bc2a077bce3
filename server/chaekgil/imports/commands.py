"""The parts that the `import` commands of events, places and programs share."""

from collections import Counter
from pathlib import Path
from typing import Annotated, get_args

import typer
from sqlalchemy.orm import Session

from chaekgil.database import open_session
from chaekgil.imports.records import Outcome, import_rows, lock_content
from chaekgil.imports.rows import ParsedFile, RowT, parse_file

SKIPPED_ROWS_EXIT_CODE = 3

FileArgument = Annotated[Path, typer.Argument(metavar="FILE", help="A UTF-8 or CP949 CSV file.")]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Report without changing anything.")]


def print_progress(row_count: int, total_row_count: int) -> None:
    typer.echo(f"Processed {row_count} of {total_row_count} rows", err=True)


def import_file(path: Path, row_type: type[RowT], *, is_dry_run: bool) -> None:
    parsed = parse_file(path, row_type)
    with open_session() as session:
        lock_content(session)
        outcomes = import_rows(session, row_type, parsed, print_progress)
        finish_import(session, parsed, outcomes, is_dry_run=is_dry_run)


def finish_import(
    session: Session, parsed: ParsedFile[RowT], outcomes: Counter[Outcome], *, is_dry_run: bool
) -> None:
    """Commit or roll back, print the report, and exit nonzero if rows were skipped."""
    if is_dry_run:
        session.rollback()
    else:
        session.commit()

    if parsed.unknown_columns:
        typer.echo(f"Ignored unknown columns: {', '.join(parsed.unknown_columns)}")
    for skipped_row in parsed.skipped_rows:
        typer.echo(f"Skipped {skipped_row}")
    counts = ", ".join(f"{outcomes[outcome]} {outcome}" for outcome in get_args(Outcome))
    prefix = "Dry run, nothing saved" if is_dry_run else "Imported"
    typer.echo(f"{prefix}: {counts}, {len(parsed.skipped_rows)} skipped")
    if parsed.skipped_rows:
        raise typer.Exit(SKIPPED_ROWS_EXIT_CODE)
