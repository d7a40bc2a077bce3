"""Creation and migration of the database at a URL."""

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from chaekgil.database import CONNECT_TIMEOUT_SECONDS, create_database_engine, parse_database_url
from chaekgil.settings import SERVER_DIRECTORY

MAINTENANCE_DATABASE = "postgres"


def connect_with_autocommit(url: URL) -> Connection:
    engine = create_engine(
        url,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    return engine.connect()


def create_database(database_url: str | URL) -> bool:
    """Create the database named in database_url. Return False if it already exists."""
    url = parse_database_url(database_url)
    try:
        # Tried first, because a role that owns its database may lack access to any other.
        connect_with_autocommit(url).close()
    except OperationalError:
        with connect_with_autocommit(url.set(database=MAINTENANCE_DATABASE)) as connection:
            query = text("SELECT 1 FROM pg_database WHERE datname = :name")
            if connection.scalar(query, {"name": url.database}):
                raise
            name = connection.dialect.identifier_preparer.quote(url.database or "")
            connection.exec_driver_sql(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
        return True
    return False


def create_alembic_config() -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")


def migrate_database(database_url: str | URL) -> None:
    config = create_alembic_config()
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
    engine.dispose()
