"""The engine, the declarative base and the request-scoped session."""

from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Annotated, Any, ClassVar

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import (
    URL,
    ColumnElement,
    DateTime,
    Engine,
    MetaData,
    SQLColumnExpression,
    Text,
    any_,
    create_engine,
    literal,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from chaekgil.settings import Settings

POOL_SIZE = 10
# Connections beyond POOL_SIZE serve scheduled jobs and SessionFactoryDependency.
POOL_OVERFLOW = 5
POOL_TIMEOUT_SECONDS = 5
CONNECT_TIMEOUT_SECONDS = 3

SessionFactory = sessionmaker[Session]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


def match_any(column: SQLColumnExpression[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Like IN, but with one array parameter, because a statement takes at most 65,535."""
    return column == any_(literal(list(values), ARRAY(Text)))


def parse_database_url(database_url: str | URL) -> URL:
    """Select the psycopg driver for a postgresql:// or postgres:// URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str | URL) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Bound parameters include users' coordinates and must not appear in exception text.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)


@contextmanager
def open_session() -> Iterator[Session]:
    """Open a session on DATABASE_URL for a CLI command. The caller commits."""
    engine = create_database_engine(Settings().database_url)
    try:
        with create_session_factory(engine)() as session:
            yield session
    finally:
        engine.dispose()


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


# For endpoints that wait on another service: they open short sessions around that wait.
SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]


async def get_session(session_factory: SessionFactoryDependency) -> AsyncIterator[Session]:
    session = session_factory()
    try:
        yield session
    finally:
        await run_in_threadpool(session.close)


# max_concurrency makes excess requests wait in the event loop. Without it they would fill the
# thread pool while waiting for a connection, and block the requests that hold the connections.
SessionDependency = Annotated[
    Session, Depends(get_session, scope="function", max_concurrency=POOL_SIZE)
]
