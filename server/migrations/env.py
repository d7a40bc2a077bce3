from alembic import context
from sqlalchemy import Connection

# Importing the application imports every model, which registers its table in Base.metadata.
import chaekgil.main  # noqa: F401
from chaekgil.database import Base, create_database_engine
from chaekgil.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Serializes instances that are deployed, and therefore migrate, at the same time.
        connection.exec_driver_sql("SELECT pg_advisory_xact_lock(hashtext('migrations'))")
        context.run_migrations()


if provided_connection := context.config.attributes.get("connection"):
    run_migrations(provided_connection)
else:
    with create_database_engine(Settings().database_url).begin() as new_connection:
        run_migrations(new_connection)
