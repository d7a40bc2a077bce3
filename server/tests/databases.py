"""Temporary databases on the PostgreSQL server at DATABASE_URL."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from chaekgil.database import parse_database_url
from chaekgil.schema_management import (
    MAINTENANCE_DATABASE,
    connect_with_autocommit,
    create_database,
    migrate_database,
)
from chaekgil.settings import Settings


def execute_maintenance_statement(statement: str) -> None:
    url = parse_database_url(Settings().database_url).set(database=MAINTENANCE_DATABASE)
    with connect_with_autocommit(url) as connection:
        connection.exec_driver_sql(statement)


@contextmanager
def reserve_database_url() -> Iterator[str]:
    """Yield the URL of a database that does not exist yet, and drop that database on exit."""
    name = f"chaekgil_test_{uuid.uuid4().hex}"
    url = parse_database_url(Settings().database_url).set(database=name)
    try:
        yield url.render_as_string(hide_password=False)
    finally:
        execute_maintenance_statement(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    with reserve_database_url() as database_url:
        create_database(database_url)
        migrate_database(database_url)
        yield database_url
