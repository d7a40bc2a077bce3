from collections import Counter
from datetime import UTC, datetime
from typing import Annotated

import typer

from chaekgil.books.holdings_import import COLUMN_ALIASES, HoldingRow, import_holdings
from chaekgil.books.ranking_file import read_ranking_file
from chaekgil.books.refresh import refresh_books
from chaekgil.books.schemas import AgeGroup
from chaekgil.books.store import replace_ranking
from chaekgil.catalog.enums import Region
from chaekgil.database import create_session_factory, open_session
from chaekgil.imports.commands import DryRunOption, FileArgument, finish_import
from chaekgil.imports.rows import parse_file
from chaekgil.settings import Settings

app = typer.Typer(help="Manage popular books and their holdings.", no_args_is_help=True)


@app.command("refresh")
def run_refresh() -> None:
    """Fetch due rankings and holdings from 도서관 정보나루, within today's quota."""
    with open_session() as session:
        report = refresh_books(create_session_factory(session.get_bind().engine), Settings())
    for failure in report.failures:
        typer.echo(f"Failed {failure}", err=True)
    typer.echo(report.format_summary())
    if report.failures:
        raise typer.Exit(1)


@app.command("import-ranking")
def run_import_ranking(
    path: FileArgument,
    region: Annotated[Region, typer.Option(case_sensitive=False, help="The list's region.")],
    age: Annotated[AgeGroup, typer.Option(case_sensitive=False, help="The list's age group.")],
    period: Annotated[
        str | None,
        typer.Option(metavar="START..END", help="The loan period. Default: the file's 대출기간."),
    ] = None,
    is_dry_run: DryRunOption = False,
) -> None:
    """Replace one ranking with the top 50 of an 인기대출도서 CSV file from 도서관 정보나루."""
    file = read_ranking_file(path, period)
    with open_session() as session:
        book_count = replace_ranking(session, region, age, file.entries, period=file.period)
        typer.echo(f"Ranking {region}/{age}, {file.period.start_date} to {file.period.end_date}")
        if file.filters:
            filters = ", ".join(f"{label} {value}" for label, value in file.filters.items())
            typer.echo(f"The file was downloaded for: {filters}")
        finish_import(session, file.parsed, Counter({"added": book_count}), is_dry_run=is_dry_run)


@app.command("import-holdings")
def run_import_holdings(path: FileArgument, is_dry_run: DryRunOption = False) -> None:
    """Add or remove the holdings in a CSV file: isbn, library_id or lib_code, and has_book."""
    parsed = parse_file(path, HoldingRow, COLUMN_ALIASES)
    with open_session() as session:
        outcomes = import_holdings(session, parsed, datetime.now(UTC))
        finish_import(session, parsed, outcomes, is_dry_run=is_dry_run)
