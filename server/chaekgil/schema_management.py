"""Creation and migration of the database at a URL."""

from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import URL, NullPool, create_engine, text

from chaekgil.database import CONNECT_TIMEOUT_SECONDS, create_database_engine, parse_database_url
from chaekgil.settings import SERVER_DIRECTORY

MAINTENANCE_DATABASE = "postgres"


def create_database(database_url: str | URL) -> bool:
    """Create the database named in database_url. Return False if it already exists."""
    url = parse_database_url(database_url)
    engine = create_engine(
        url.set(database=MAINTENANCE_DATABASE),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    with engine.connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}):
            return False
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        connection.exec_driver_sql(statement.format(sql.Identifier(url.database or "")).as_string())
    return True


def create_alembic_config() -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")


def migrate_database(database_url: str | URL) -> None:
    config = create_alembic_config()
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
    engine.dispose()
