"""Fills the rankings and their holdings from 정보나루. Each ranking and check commits alone."""

import logging
from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import httpx
from sqlalchemy.orm import Session

from chaekgil.books.backlog import find_due_checks, find_due_rankings, get_previous_month
from chaekgil.books.data4library import (
    TIMEOUT_SECONDS,
    Data4LibraryClient,
    QuotaExhaustedError,
    RequestFailedError,
)
from chaekgil.books.quota import DailyQuota
from chaekgil.books.store import CheckKey, replace_ranking, save_holdings, schedule_holdings_check
from chaekgil.catalog.enums import Region
from chaekgil.catalog.schemas import Library
from chaekgil.catalog.store import get_published_dataset
from chaekgil.clock import get_korean_date
from chaekgil.database import SessionFactory
from chaekgil.errors import ApiError, CommandError
from chaekgil.jobs import Job
from chaekgil.locks import try_acquire_lock
from chaekgil.log_privacy import configure_log_privacy
from chaekgil.settings import Settings

logger = logging.getLogger(__name__)

CHECK_INTERVAL = timedelta(days=30)
# More than the four rankings of one region, so that one failing region does not block the rest.
MAX_CONSECUTIVE_FAILURES = 10


@dataclass
class RefreshReport:
    ranking_count: int = 0
    check_count: int = 0
    remaining_ranking_count: int = 0
    remaining_check_count: int = 0
    is_quota_exhausted: bool = False
    failures: list[str] = field(default_factory=list)

    def format_summary(self) -> str:
        summary = (
            f"Refreshed {self.ranking_count} rankings and {self.check_count} holdings checks; "
            f"{self.remaining_ranking_count} rankings and {self.remaining_check_count} checks "
            f"remain, {len(self.failures)} failed."
        )
        quota_note = " The daily quota is exhausted; the refresh resumes on the next Korean day."
        return summary + quota_note if self.is_quota_exhausted else summary


class _ProviderUnavailableError(Exception):
    """MAX_CONSECUTIVE_FAILURES requests failed, so further calls would waste the quota."""


@dataclass
class _Refresh:
    session_factory: SessionFactory
    client: Data4LibraryClient
    libraries_by_region: dict[Region, list[Library]]
    get_now: Callable[[], datetime]
    report: RefreshReport = field(default_factory=RefreshReport)
    consecutive_failure_count: int = 0

    def run(self) -> RefreshReport:
        try:
            self._refresh_rankings()
            self._refresh_holdings()
        except QuotaExhaustedError:
            self.report.is_quota_exhausted = True
        except _ProviderUnavailableError:
            logger.warning("Stopped after %d consecutive failures.", MAX_CONSECUTIVE_FAILURES)
        self.report.remaining_check_count = len(self._find_due_checks())
        return self.report

    def _refresh_rankings(self) -> None:
        period = get_previous_month(get_korean_date(self.get_now()))
        with self.session_factory() as session:
            due_rankings = find_due_rankings(session, period)
        self.report.remaining_ranking_count = len(due_rankings)

        for region, age_group in due_rankings:
            with self._record_failure(f"ranking {region}/{age_group}"):
                entries = self.client.fetch_ranking(region, age_group, period)
                if not entries:
                    raise RequestFailedError("the response has no valid book")
                with self.session_factory.begin() as session:
                    replace_ranking(session, region, age_group, entries, period=period)
                self.report.ranking_count += 1
                self.report.remaining_ranking_count -= 1

    def _refresh_holdings(self) -> None:
        for isbn, region in self._find_due_checks():
            with self._record_failure(f"holdings of {isbn} in {region}"):
                self._check_holdings(isbn, region)
                self.report.check_count += 1

    def _check_holdings(self, isbn: str, region: Region) -> None:
        try:
            holder_codes = self.client.fetch_holder_codes(isbn, region)
        except RequestFailedError:
            # The check stays due, but moves to the end of the backlog.
            with self.session_factory.begin() as session:
                schedule_holdings_check(session, (isbn, region), self.get_now())
            raise

        is_held_by_key = {
            (isbn, library.id): library.data4library_code in holder_codes
            for library in self.libraries_by_region[region]
        }
        now = self.get_now()
        with self.session_factory.begin() as session:
            save_holdings(session, is_held_by_key, [(isbn, region)], now)
            schedule_holdings_check(session, (isbn, region), now + CHECK_INTERVAL)

    def _find_due_checks(self) -> list[CheckKey]:
        with self.session_factory() as session:
            return find_due_checks(session, list(self.libraries_by_region), self.get_now())

    @contextmanager
    def _record_failure(self, step_name: str) -> Iterator[None]:
        try:
            yield
        except RequestFailedError as error:
            self.report.failures.append(f"{step_name}: {error}")
            self.consecutive_failure_count += 1
            if self.consecutive_failure_count >= MAX_CONSECUTIVE_FAILURES:
                raise _ProviderUnavailableError from error
        else:
            self.consecutive_failure_count = 0


def refresh_books(
    session_factory: SessionFactory,
    settings: Settings,
    get_now: Callable[[], datetime] = lambda: datetime.now(UTC),
) -> RefreshReport:
    """Do the due work that today's quota allows. Raises CommandError if it cannot start."""
    if settings.data4library_api_key is None:
        raise CommandError("Set DATA4LIBRARY_API_KEY to a key from https://data4library.kr.")
    configure_log_privacy()
    quota = DailyQuota(session_factory, settings.data4library_daily_quota, get_now)

    # This transaction only holds the lock. The steps commit in their own.
    with session_factory() as lock_session, create_http_client(settings) as http_client:
        if not try_acquire_lock(lock_session, "book-refresh"):
            raise CommandError("Another process is refreshing the books. Wait until it finishes.")
        client = Data4LibraryClient(http_client, settings.data4library_api_key, quota)
        libraries_by_region = _group_participating_libraries(lock_session)
        return _Refresh(session_factory, client, libraries_by_region, get_now).run()


def create_http_client(settings: Settings) -> httpx.Client:
    return httpx.Client(base_url=str(settings.data4library_url), timeout=TIMEOUT_SECONDS)


def create_refresh_jobs(session_factory: SessionFactory, settings: Settings) -> list[Job]:
    """Return the daily refresh, or no job without DATA4LIBRARY_API_KEY."""

    def run_refresh(_session: Session, _now: datetime) -> None:
        try:
            report = refresh_books(session_factory, settings)
        except (CommandError, ApiError) as error:
            logger.error("Book refresh failed: %s", error)
            return
        for failure in report.failures:
            logger.warning("Book refresh failed for %s", failure)
        logger.info(report.format_summary())

    return [Job("book-refresh", "10 5 * * *", run_refresh)] if settings.data4library_api_key else []


def _group_participating_libraries(session: Session) -> dict[Region, list[Library]]:
    libraries_by_region = defaultdict(list)
    for library in get_published_dataset(session).libraries:
        if library.data4library_code:
            libraries_by_region[library.region].append(library)
    return dict(libraries_by_region)
