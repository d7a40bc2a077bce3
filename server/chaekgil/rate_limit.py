"""A sliding-window rate limiter whose state is in PostgreSQL, so all workers share it."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import BigInteger, Identity, Index, delete, func, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from chaekgil.database import Base
from chaekgil.errors import ApiError
from chaekgil.jobs import Job
from chaekgil.locks import acquire_lock


class RateLimitHit(Base):
    __tablename__ = "rate_limit_hits"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    key_hash: Mapped[str]
    expires_at: Mapped[datetime]


class RateLimitExceededError(ApiError):
    status_code = 429
    code = "rateLimitExceeded"
    description = "Too many requests. The Retry-After header gives the delay in seconds."


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


def enforce_rate_limit(session: Session, limit: RateLimit, key: str, now: datetime) -> None:
    """Count one request for key or raise RateLimitExceededError. Commits the session.

    A refused request is not counted, so retrying does not extend the delay.
    """
    key_hash = hashlib.sha256(f"{limit.name}:{key}".encode(errors="replace")).hexdigest()
    acquire_lock(session, key_hash)
    hit_count, first_expiry = session.execute(
        select(func.count(), func.min(RateLimitHit.expires_at)).where(
            RateLimitHit.key_hash == key_hash, RateLimitHit.expires_at > now
        )
    ).one()
    is_allowed = hit_count < limit.max_requests
    if is_allowed:
        session.add(RateLimitHit(key_hash=key_hash, expires_at=now + limit.window))
    session.commit()

    if not is_allowed:
        delay_seconds = math.ceil((first_expiry - now).total_seconds())
        raise RateLimitExceededError(headers={"Retry-After": str(delay_seconds)})


def delete_expired_hits(session: Session, now: datetime) -> None:
    session.execute(delete(RateLimitHit).where(RateLimitHit.expires_at <= now))


RATE_LIMIT_CLEANUP_JOB = Job("rate-limit-cleanup", "*/10 * * * *", delete_expired_hits)
