"""Scheduled jobs. Every worker schedules them, and an advisory lock admits one at a time."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy.orm import Session

from chaekgil.clock import KOREAN_TIME_ZONE
from chaekgil.database import SessionFactory
from chaekgil.locks import try_acquire_lock

MISFIRE_GRACE_SECONDS = 300


@dataclass(frozen=True)
class Job:
    """`run` receives a session and the current time. It must be idempotent and not commit."""

    name: str
    crontab: str
    run: Callable[[Session, datetime], object]


def run_job(job: Job, session_factory: SessionFactory) -> None:
    with session_factory.begin() as session:
        if try_acquire_lock(session, f"job:{job.name}"):
            job.run(session, datetime.now(UTC))


def create_scheduler(jobs: Iterable[Job], session_factory: SessionFactory) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=KOREAN_TIME_ZONE)
    for job in jobs:
        scheduler.add_job(
            run_job,
            CronTrigger.from_crontab(job.crontab, timezone=KOREAN_TIME_ZONE),
            args=(job, session_factory),
            name=job.name,
            misfire_grace_time=MISFIRE_GRACE_SECONDS,
        )
    return scheduler
