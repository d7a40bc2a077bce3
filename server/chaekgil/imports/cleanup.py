"""Deletes imported events and programs some time after they end."""

from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from chaekgil.catalog.models import ProgramRecord
from chaekgil.clock import get_korean_date
from chaekgil.events.models import EventRecord
from chaekgil.imports.models import IMPORT_ORIGIN
from chaekgil.imports.records import lock_content
from chaekgil.jobs import Job

RETENTION = timedelta(days=30)


def delete_ended_imports(session: Session, now: datetime) -> None:
    """The dataset drops these programs at its next change; the app already hides them."""
    lock_content(session)
    cutoff_date = get_korean_date(now) - RETENTION
    for record_type in (EventRecord, ProgramRecord):
        session.execute(
            delete(record_type).where(
                record_type.origin == IMPORT_ORIGIN, record_type.end_date < cutoff_date
            )
        )


IMPORT_CLEANUP_JOB = Job("import-cleanup", "30 4 * * *", delete_ended_imports)
