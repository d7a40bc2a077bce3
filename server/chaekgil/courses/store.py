"""Storage and expiry of shared courses."""

import re
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Text, bindparam, cast, delete, select
from sqlalchemy.orm import Session

from chaekgil.courses.models import SharedCourseRecord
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


@dataclass(frozen=True)
class SharedCourse:
    """Immutable and hashable, so that what is rendered from it can be cached."""

    share_id: str
    content_json: str
    expires_at: datetime

    def parse_content(self) -> CourseContent:
        return CourseContent.model_validate_json(self.content_json)


SHARED_COURSE_QUERY = select(
    cast(SharedCourseRecord.content, Text), SharedCourseRecord.expires_at
).where(
    SharedCourseRecord.share_id == bindparam("share_id"),
    SharedCourseRecord.expires_at > bindparam("now"),
)


def save_shared_course(session: Session, content: CourseContent, now: datetime) -> str:
    share_id = secrets.token_hex(SHARE_ID_BYTE_COUNT)
    session.add(
        SharedCourseRecord(
            share_id=share_id,
            content=content.model_dump(mode="json"),
            expires_at=now + RETENTION_PERIOD,
        )
    )
    return share_id


def load_shared_course(session: Session, share_id: str, now: datetime) -> SharedCourse:
    """Raise CourseNotFoundError for an expired course, whether or not it has been deleted."""
    if not SHARE_ID_PATTERN.fullmatch(share_id):
        raise CourseNotFoundError
    row = session.execute(SHARED_COURSE_QUERY, {"share_id": share_id, "now": now}).one_or_none()
    if row is None:
        raise CourseNotFoundError
    return SharedCourse(share_id, *row)


def delete_expired_courses(session: Session, now: datetime) -> None:
    session.execute(delete(SharedCourseRecord).where(SharedCourseRecord.expires_at <= now))


COURSE_CLEANUP_JOB = Job("course-cleanup", "17 * * * *", delete_expired_courses)
