from contextlib import ExitStack
from dataclasses import dataclass
from datetime import datetime

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import sessionmaker
from typer.testing import CliRunner

from chaekgil.catalog.schemas import Dataset
from chaekgil.catalog.store import compute_digest, save_dataset
from chaekgil.cli import app as cli_app
from chaekgil.clock import KOREAN_TIME_ZONE, get_now
from chaekgil.database import create_database_engine, create_session_factory, get_session_factory
from chaekgil.main import create_app
from chaekgil.settings import Settings
from tests.databases import create_temporary_database
from tests.factories import create_public_holiday


@dataclass
class FakeClock:
    now: datetime


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    """Sessions that share one transaction, which is rolled back after the test."""
    with engine.connect() as connection, connection.begin() as transaction:
        yield sessionmaker(
            connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        transaction.rollback()


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture
def isolated_database_url(monkeypatch):
    """A database for one test, with real commits. DATABASE_URL points to it, for CLI tests."""
    with create_temporary_database() as url:
        monkeypatch.setenv("DATABASE_URL", url)
        yield url


@pytest.fixture
def isolated_session_factory(isolated_database_url):
    engine = create_database_engine(isolated_database_url)
    yield create_session_factory(engine)
    engine.dispose()


@pytest.fixture
def clock():
    """The API's clock, at noon on Tuesday 2027-01-12 in Korea. Assign `now` to change it."""
    return FakeClock(datetime(2027, 1, 12, 12, 0, tzinfo=KOREAN_TIME_ZONE))


@pytest.fixture
def create_client(database_url, session_factory, clock, monkeypatch):
    """Start the API. Keyword arguments override settings."""
    # A job that fell due would wait for a lock of the test's transaction, and block the shutdown.
    monkeypatch.setattr("chaekgil.jobs.run_job", lambda *_: None)
    with ExitStack() as stack:

        def create(**overrides):
            app = create_app(Settings(_env_file=None, database_url=database_url, **overrides))
            app.dependency_overrides[get_session_factory] = lambda: session_factory
            app.dependency_overrides[get_now] = lambda: clock.now
            return stack.enter_context(TestClient(app))

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def publish_libraries(session):
    """Publish a dataset. The default calendar covers 2027 with one holiday, March 1."""

    def publish(libraries, *, programs=(), public_holidays=None, version=10_000):
        dataset = Dataset(
            version=version,
            libraries=libraries,
            programs=programs,
            public_holidays=(
                [create_public_holiday()] if public_holidays is None else public_holidays
            ),
        )
        save_dataset(session, dataset, compute_digest(dataset))
        session.commit()
        return dataset

    return publish


@pytest.fixture
def run_cli(session_factory, monkeypatch):
    """Run a `chaekgil` command in the test's transaction, so that `client` sees its changes."""
    monkeypatch.setattr("chaekgil.database.create_session_factory", lambda engine: session_factory)

    def run(*arguments):
        return CliRunner().invoke(cli_app, list(map(str, arguments)), catch_exceptions=False)

    return run
