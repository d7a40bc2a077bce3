"""Turns the expected failures of a CLI command into a message that names the fix."""

from typing import Any

import typer
from psycopg.errors import InsufficientPrivilege, UndefinedTable
from pydantic import ValidationError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError, ProgrammingError
from typer.core import TyperGroup

from chaekgil.errors import ApiError, CommandError
from chaekgil.settings import Settings


class ErrorReportingGroup(TyperGroup):
    def invoke(self, ctx: Any) -> Any:
        try:
            return super().invoke(ctx)
        except Exception as error:
            message = describe_failure(error)
            if message is None:
                raise
            typer.echo(message, err=True)
            raise typer.Exit(1) from error


def describe_failure(error: Exception) -> str | None:
    """Return None for a failure that is a bug and needs its traceback."""
    match error:
        case CommandError() | ApiError() | OSError():
            return str(error)
        case ValidationError() if error.title == Settings.__name__:
            return "\n".join(
                f"Invalid setting {'.'.join(map(str, item['loc'])).upper()}: {item['msg']}"
                for item in error.errors()
            )
        case OperationalError():
            return _describe_connection_failure(error)
        case ProgrammingError(orig=UndefinedTable()):
            return "The database schema is missing or outdated. Run `chaekgil database migrate`."
        case ProgrammingError(orig=InsufficientPrivilege()):
            return f"PostgreSQL: {error.orig}. Grant the privilege to the role in DATABASE_URL."
    return None


def _describe_connection_failure(error: OperationalError) -> str:
    url = make_url(Settings().database_url)
    cause = str(error.orig).partition("\n")[0]
    if f'database "{url.database}" does not exist' in cause:
        fix = "Run `chaekgil database create`, then `chaekgil database migrate`."
    else:
        fix = (
            "Start PostgreSQL, or set DATABASE_URL to a running server and a role that can log in, "
            "such as postgresql://user:password@localhost:5432/chaekgil."
        )
    return f"Cannot use PostgreSQL at {url.render_as_string(hide_password=True)}: {cause}\n{fix}"
