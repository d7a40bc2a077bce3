from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from chaekgil.database import Base
from chaekgil.schema_management import create_alembic_config


def test_migrations_match_the_models(session):
    context = MigrationContext.configure(session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table(session):
    config = create_alembic_config()
    config.attributes["connection"] = session.connection()

    command.downgrade(config, "base")

    assert inspect(session.connection()).get_table_names() == ["alembic_version"]
