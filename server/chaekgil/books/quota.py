"""Counts 정보나루 calls per Korean day in PostgreSQL, so that all processes share the quota."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from chaekgil.books.models import ApiUsageRecord
from chaekgil.clock import get_korean_date
from chaekgil.database import SessionFactory


@dataclass(frozen=True)
class DailyQuota:
    session_factory: SessionFactory
    max_call_count: int
    get_now: Callable[[], datetime]

    def reserve_call(self) -> bool:
        """Commit the count before the call is made, so that a failure or a crash counts too."""
        statement = (
            insert(ApiUsageRecord)
            .values(day=get_korean_date(self.get_now()), call_count=1)
            .on_conflict_do_update(
                index_elements=["day"],
                set_={"call_count": ApiUsageRecord.call_count + 1},
                where=ApiUsageRecord.call_count < self.max_call_count,
            )
            .returning(ApiUsageRecord.call_count)
        )
        with self.session_factory.begin() as session:
            return session.scalar(statement) is not None

    def mark_exhausted(self) -> None:
        """The provider's count is higher than ours when another program uses the same key."""
        with self.session_factory.begin() as session:
            session.execute(
                update(ApiUsageRecord)
                .where(ApiUsageRecord.day == get_korean_date(self.get_now()))
                .values(call_count=self.max_call_count)
            )
