from pathlib import Path
from typing import Annotated

import typer

from chaekgil.catalog.content.loader import Content, load_content
from chaekgil.catalog.programs import ProgramRow, skip_unknown_libraries
from chaekgil.catalog.publishing import publish_content, refresh_programs
from chaekgil.catalog.store import get_published_dataset
from chaekgil.database import open_session
from chaekgil.errors import CommandError
from chaekgil.imports.commands import DryRunOption, FileArgument, finish_import, print_progress
from chaekgil.imports.records import import_rows, lock_content
from chaekgil.imports.rows import parse_file
from chaekgil.settings import CONTENT_DIRECTORY, SERVER_DIRECTORY

BUNDLED_DATASET_PATH = SERVER_DIRECTORY.parent / "assets" / "data" / "dataset.json"

catalog_app = typer.Typer(help="Validate, publish and export the content.", no_args_is_help=True)
programs_app = typer.Typer(help="Manage library programs.", no_args_is_help=True)

ContentOption = Annotated[
    Path, typer.Option("--content", help="The content directory.", show_default="server/content")
]
OutputOption = Annotated[
    Path, typer.Option("--output", help="The file.", show_default="assets/data/dataset.json")
]
CheckOption = Annotated[bool, typer.Option("--check", help="Fail if the file is stale.")]


def describe_content(content: Content) -> str:
    return (
        f"{len(content.dataset.libraries)} libraries, {len(content.program_rows)} programs, "
        f"{len(content.event_rows)} events, {len(content.place_rows)} places"
    )


@catalog_app.command("validate")
def validate_catalog(directory: ContentOption = CONTENT_DIRECTORY) -> None:
    """Check every content file. Needs no database."""
    typer.echo(f"Valid: {describe_content(load_content(directory))}")


@catalog_app.command("publish")
def publish_catalog(directory: ContentOption = CONTENT_DIRECTORY) -> None:
    """Validate the content and publish all of it in one transaction."""
    content = load_content(directory)
    with open_session() as session:
        version = publish_content(session, content)
        session.commit()
    typer.echo(f"Published dataset {version}: {describe_content(content)}")


@catalog_app.command("export")
def export_catalog(
    directory: ContentOption = CONTENT_DIRECTORY,
    output_path: OutputOption = BUNDLED_DATASET_PATH,
    is_check: CheckOption = False,
) -> None:
    """Write the dataset that the app bundles. Needs no database."""
    dataset = load_content(directory).dataset
    # Indented, so that a review shows which fields changed.
    text = dataset.model_dump_json(indent=1) + "\n"
    if is_check:
        if not output_path.is_file() or output_path.read_text("utf-8") != text:
            raise CommandError(f"{output_path} is stale. Run `chaekgil catalog export`.")
        typer.echo(f"{output_path} is up to date.")
        return
    output_path.parent.mkdir(parents=True, exist_ok=True)
    output_path.write_text(text, "utf-8", newline="\n")
    typer.echo(f"Exported dataset {dataset.version} to {output_path}")


@programs_app.command("import")
def import_programs(path: FileArgument, is_dry_run: DryRunOption = False) -> None:
    """Add, update or cancel the programs in a CSV file, and publish them to phones."""
    parsed = parse_file(path, ProgramRow)
    with open_session() as session:
        lock_content(session)
        skip_unknown_libraries(parsed, get_published_dataset(session).libraries)
        outcomes = import_rows(session, ProgramRow, parsed, print_progress)
        refresh_programs(session)
        finish_import(session, parsed, outcomes, is_dry_run=is_dry_run)
