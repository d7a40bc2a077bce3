from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from chaekgil.courses.models import SharedCourseRecord
from chaekgil.courses.schemas import CourseContent
from chaekgil.courses.store import COURSE_CLEANUP_JOB, delete_expired_courses, save_shared_course
from chaekgil.jobs import run_job
from chaekgil.main import JOBS
from tests.courses.factories import create_course


def save_course(session, shared_at):
    return save_shared_course(session, CourseContent.model_validate(create_course()), shared_at)


def get_share_ids(session):
    return session.scalars(select(SharedCourseRecord.share_id)).all()


def test_cleanup_deletes_only_expired_courses(session, clock):
    save_course(session, clock.now - timedelta(days=90))
    recent_id = save_course(session, clock.now - timedelta(days=90, seconds=-1))

    delete_expired_courses(session, clock.now)

    assert get_share_ids(session) == [recent_id]


def test_cleanup_runs_in_several_workers_at_once(isolated_session_factory):
    now = datetime.now(UTC)
    with isolated_session_factory.begin() as session:
        recent_id = save_course(session, now)
        for _ in range(50):
            save_course(session, now - timedelta(days=91))

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_job, [COURSE_CLEANUP_JOB] * 4, [isolated_session_factory] * 4))

    with isolated_session_factory() as session:
        assert get_share_ids(session) == [recent_id]


def test_cleanup_is_scheduled():
    assert COURSE_CLEANUP_JOB in JOBS
