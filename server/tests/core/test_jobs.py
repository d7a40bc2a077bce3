from sqlalchemy import func, select

from chaekgil.jobs import Job, create_scheduler, run_job
from chaekgil.main import JOBS
from chaekgil.rate_limit import RateLimitHit


def test_job_is_skipped_while_another_worker_runs_it(isolated_session_factory):
    runs = []
    second_worker_job = Job("cleanup", "* * * * *", lambda session, now: runs.append("second"))

    def run_first_worker(session, now):
        runs.append("first")
        run_job(second_worker_job, isolated_session_factory)

    run_job(Job("cleanup", "* * * * *", run_first_worker), isolated_session_factory)

    assert runs == ["first"]


def test_job_changes_are_committed(isolated_session_factory):
    def add_hit(session, now):
        session.add(RateLimitHit(key_hash="key", expires_at=now))

    run_job(Job("insert", "* * * * *", add_hit), isolated_session_factory)

    with isolated_session_factory() as session:
        assert session.scalar(select(func.count()).select_from(RateLimitHit)) == 1


def test_every_registered_job_is_scheduled(session_factory):
    scheduler = create_scheduler(JOBS, session_factory)

    assert [job.name for job in scheduler.get_jobs()] == [job.name for job in JOBS]
