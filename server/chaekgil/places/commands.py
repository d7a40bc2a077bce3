import typer

from chaekgil.imports.commands import DryRunOption, FileArgument, import_file
from chaekgil.places.schemas import PlaceRow

app = typer.Typer(help="Manage restaurants and attractions.", no_args_is_help=True)


@app.command("import")
def import_places(path: FileArgument, is_dry_run: DryRunOption = False) -> None:
    """Add, update or cancel the places in a CSV file."""
    import_file(path, PlaceRow, is_dry_run=is_dry_run)
