"""The `chaekgil` command."""

import json

import typer

from chaekgil.books.commands import app as books_app
from chaekgil.catalog.commands import catalog_app, programs_app
from chaekgil.command_errors import ErrorReportingGroup
from chaekgil.events.commands import app as events_app
from chaekgil.main import create_app
from chaekgil.places.commands import app as places_app
from chaekgil.schema_management import create_database, migrate_database
from chaekgil.settings import Settings

app = typer.Typer(
    help="Chaekgil staff and operator commands.", no_args_is_help=True, cls=ErrorReportingGroup
)

database_app = typer.Typer(help="Manage the database at DATABASE_URL.", no_args_is_help=True)

app.add_typer(database_app, name="database")
app.add_typer(catalog_app, name="catalog")
app.add_typer(programs_app, name="programs")
app.add_typer(events_app, name="events")
app.add_typer(places_app, name="places")
app.add_typer(books_app, name="books")


@database_app.command("create")
def run_create() -> None:
    """Create the database if it does not exist."""
    is_created = create_database(Settings().database_url)
    typer.echo("Created the database." if is_created else "The database already exists.")


@database_app.command("migrate")
def run_migrate() -> None:
    """Apply all pending migrations."""
    migrate_database(Settings().database_url)
    typer.echo("The database schema is up to date.")


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI schema."""
    typer.echo(json.dumps(create_app().openapi(), ensure_ascii=False, indent=2))
