"""PostgreSQL advisory locks, which coordinate workers and last until the transaction ends."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session


def acquire_lock(session: Session, name: str) -> None:
    """Block until this transaction holds the lock."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def try_acquire_lock(session: Session, name: str) -> bool:
    """Return False at once if another transaction holds the lock."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
    return bool(session.scalar(statement))
