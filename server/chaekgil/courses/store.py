"""Storage and expiry of shared courses."""

import re
import secrets
from datetime import datetime, timedelta
from typing import TypeVarTuple

from sqlalchemy import Row, Select, Text, and_, bindparam, cast, delete, select
from sqlalchemy.orm import Session

from chaekgil.courses.models import SharedCourseRecord
from chaekgil.courses.page_data import PageData, build_page_data
from chaekgil.courses.preview_image import render_preview_image
from chaekgil.courses.schemas import CourseContent
from chaekgil.errors import NotFoundError
from chaekgil.jobs import Job

RETENTION_PERIOD = timedelta(days=90)
# Hexadecimal, because chat apps cut a trailing "-" or "_" off a link.
SHARE_ID_BYTE_COUNT = 16
SHARE_ID_PATTERN = re.compile(r"[0-9a-f]{32}")


class CourseNotFoundError(NotFoundError):
    code = "courseNotFound"
    description = "The course does not exist or has expired."


IS_AVAILABLE = and_(
    SharedCourseRecord.share_id == bindparam("share_id"),
    SharedCourseRecord.expires_at > bindparam("now"),
)
CONTENT_QUERY = select(cast(SharedCourseRecord.content, Text)).where(IS_AVAILABLE)
PAGE_DATA_QUERY = select(SharedCourseRecord.page_data_json, SharedCourseRecord.expires_at).where(
    IS_AVAILABLE
)
PREVIEW_QUERY = select(SharedCourseRecord.preview_png).where(IS_AVAILABLE)

Columns = TypeVarTuple("Columns")


def save_shared_course(session: Session, content: CourseContent, now: datetime) -> str:
    share_id = secrets.token_hex(SHARE_ID_BYTE_COUNT)
    session.add(
        SharedCourseRecord(
            share_id=share_id,
            content=content.model_dump(mode="json"),
            page_data_json=build_page_data(content).model_dump_json(),
            preview_png=render_preview_image(content),
            expires_at=now + RETENTION_PERIOD,
        )
    )
    return share_id


def load_content_json(session: Session, share_id: str, now: datetime) -> str:
    return _load_row(session, CONTENT_QUERY, share_id, now)[0]


def load_page_data(session: Session, share_id: str, now: datetime) -> tuple[PageData, datetime]:
    """Return the page's data and the course's expiry time."""
    page_data_json, expires_at = _load_row(session, PAGE_DATA_QUERY, share_id, now)
    return PageData.model_validate_json(page_data_json), expires_at


def load_preview_png(session: Session, share_id: str, now: datetime) -> bytes:
    return _load_row(session, PREVIEW_QUERY, share_id, now)[0]


def _load_row(
    session: Session, query: Select[*Columns], share_id: str, now: datetime
) -> Row[*Columns]:
    """Raise CourseNotFoundError for an expired course, whether or not it has been deleted."""
    if not SHARE_ID_PATTERN.fullmatch(share_id):
        raise CourseNotFoundError
    row = session.connection().execute(query, {"share_id": share_id, "now": now}).one_or_none()
    if row is None:
        raise CourseNotFoundError
    return row


def delete_expired_courses(session: Session, now: datetime) -> None:
    session.execute(delete(SharedCourseRecord).where(SharedCourseRecord.expires_at <= now))


COURSE_CLEANUP_JOB = Job("course-cleanup", "17 * * * *", delete_expired_courses)
