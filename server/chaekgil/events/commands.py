import typer

from chaekgil.events.schemas import EventRow
from chaekgil.imports.commands import DryRunOption, FileArgument, import_file

app = typer.Typer(help="Manage performances and exhibitions.", no_args_is_help=True)


@app.command("import")
def import_events(path: FileArgument, is_dry_run: DryRunOption = False) -> None:
    """Add, update or cancel the events in a CSV file."""
    import_file(path, EventRow, is_dry_run=is_dry_run)
