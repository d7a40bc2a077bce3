import logging
from datetime import date, timedelta
from itertools import product
from unittest.mock import patch

import httpx
import pytest

from chaekgil.books.refresh import MAX_CONSECUTIVE_FAILURES, create_refresh_jobs, refresh_books
from chaekgil.books.schemas import AgeGroup, LoanPeriod
from chaekgil.books.store import save_holdings
from chaekgil.catalog.enums import Region
from chaekgil.errors import CommandError
from chaekgil.jobs import run_job
from chaekgil.settings import Settings
from tests.books.factories import create_entry, create_isbn, get_books, get_ranking, store_ranking
from tests.books.fake_provider import API_KEY, create_doc, create_json_error

pytestmark = pytest.mark.usefixtures("catalog", "provider")

PROVIDER_URL = "https://provider.test/api/"
RANKING_COUNT = 68
NOVEMBER = LoanPeriod(start_date=date(2026, 11, 1), end_date=date(2026, 11, 30))
ISBN = create_isbn(1)


@pytest.fixture
def session_factory(isolated_session_factory):
    """The refresh commits while another of its transactions holds the lock."""
    return isolated_session_factory


@pytest.fixture
def refresh(session_factory, clock):
    def run(**overrides):
        return refresh_books(session_factory, create_settings(**overrides), lambda: clock.now)

    return run


@pytest.fixture
def current_rankings(session):
    """All 68 rankings have the same three books, so only three checks in Seoul are due."""
    for region, age_group in product(Region, AgeGroup):
        store_ranking(session, [create_entry(number) for number in (1, 2, 3)], region, age_group)


@pytest.fixture
def provider_environment(monkeypatch):
    monkeypatch.setenv("DATA4LIBRARY_API_KEY", API_KEY)
    monkeypatch.setenv("DATA4LIBRARY_URL", PROVIDER_URL)


def create_settings(**overrides):
    fields = {"data4library_api_key": API_KEY, "data4library_url": PROVIDER_URL}
    return Settings(_env_file=None, **(fields | overrides))


def fail_when(**expected):
    return lambda parameters: (
        httpx.Response(500) if parameters.items() >= expected.items() else None
    )


def test_refresh_fills_every_ranking_for_the_previous_month(refresh, client):
    report = refresh()

    assert (report.ranking_count, report.failures) == (RANKING_COUNT, [])
    assert get_ranking(client, "jeju", "adult")["period"] == {
        "startDate": "2026-12-01",
        "endDate": "2026-12-31",
    }


def test_refresh_replaces_a_sample_ranking(refresh, client, session):
    store_ranking(session, [create_entry(9)], source="sample")

    refresh()

    assert [book["isbn"] for book in get_books(client)] == [ISBN]


@pytest.mark.usefixtures("current_rankings")
def test_second_refresh_makes_no_call(refresh, provider):
    refresh()
    provider.requests.clear()

    refresh()

    assert provider.requests == []


@pytest.mark.usefixtures("current_rankings")
def test_holder_codes_become_catalog_ids(refresh, provider, client):
    provider.holder_codes = ["111002", "999999"]

    refresh()

    book = get_books(client)[0]
    assert (book["holdingLibraryIds"], book["holdingsCheckedOn"]) == (["lib-002"], "2027-01-12")


@pytest.mark.usefixtures("current_rankings")
def test_book_is_checked_once_and_only_in_regions_with_library_codes(refresh, provider):
    refresh()

    assert provider.get_checked_isbns() == [create_isbn(number) for number in (1, 2, 3)]


@pytest.mark.usefixtures("current_rankings")
def test_check_replaces_only_holdings_of_libraries_with_a_code(refresh, client, session, clock):
    save_holdings(session, {(ISBN, "lib-001"): True, (ISBN, "lib-003"): True}, [], clock.now)
    session.commit()

    refresh()

    assert get_books(client)[0]["holdingLibraryIds"] == ["lib-003"]


def test_holdings_are_checked_again_after_30_days(refresh, provider, clock):
    refresh()
    clock.now += timedelta(days=29)
    refresh()
    assert provider.get_checked_isbns() == [ISBN]

    clock.now += timedelta(days=1)
    refresh()

    assert provider.get_checked_isbns() == [ISBN, ISBN]


def test_default_quota_stops_the_refresh_at_500_calls(refresh, provider):
    provider.docs = [create_doc(number) for number in range(1, 51)]
    provider.max_page_size = 5

    report = refresh()

    assert (len(provider.requests), report.is_quota_exhausted) == (500, True)


def test_rankings_resume_on_the_next_day(refresh, clock):
    first_report = refresh(data4library_daily_quota=60)
    clock.now += timedelta(days=1)

    second_report = refresh(data4library_daily_quota=60)

    assert (first_report.remaining_ranking_count, second_report.ranking_count) == (8, 8)


@pytest.mark.usefixtures("current_rankings")
def test_holdings_resume_where_the_quota_stopped_them(refresh, provider, clock):
    assert refresh(data4library_daily_quota=2).remaining_check_count == 1
    assert refresh(data4library_daily_quota=2).check_count == 0
    clock.now += timedelta(days=1)

    refresh(data4library_daily_quota=2)

    assert provider.get_checked_isbns() == [create_isbn(number) for number in (1, 2, 3)]


@pytest.mark.usefixtures("current_rankings")
def test_check_that_the_quota_interrupts_between_pages_saves_nothing(refresh, provider, client):
    provider.holder_codes = ["111001", "111002"]
    provider.max_page_size = 1

    refresh(data4library_daily_quota=1)

    book = get_books(client)[0]
    assert (book["holdingLibraryIds"], book.get("holdingsCheckedOn")) == ([], None)


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(503),
        httpx.Response(200, json={"response": {"numFound": 0, "docs": []}}),
        httpx.Response(200, json={"response": {"docs": [{"doc": {"renamed": "field"}}]}}),
        create_json_error("outOflimit"),
    ],
)
def test_failed_refresh_keeps_the_previous_ranking(refresh, provider, client, session, response):
    store_ranking(session, [create_entry(9)], "seoul", "infant", period=NOVEMBER)
    previous_ranking = get_ranking(client, "seoul", "infant")
    provider.intercept = lambda _: response

    refresh()

    assert get_ranking(client, "seoul", "infant") == previous_ranking


@pytest.mark.usefixtures("current_rankings")
def test_failed_check_leaves_the_book_unchecked(refresh, provider, client):
    provider.intercept = fail_when(isbn=ISBN)

    report = refresh()

    assert report.failures == [f"holdings of {ISBN} in seoul: HTTP status 500"]
    assert "holdingsCheckedOn" not in get_books(client)[0]


@pytest.mark.usefixtures("current_rankings")
def test_failed_check_moves_to_the_end_of_the_backlog(refresh, provider, clock):
    provider.intercept = fail_when(isbn=ISBN)
    refresh(data4library_daily_quota=1)
    clock.now += timedelta(days=1)

    refresh()

    assert provider.get_checked_isbns() == [create_isbn(number) for number in (1, 2, 3, 1)]


def test_failing_region_does_not_block_the_others(refresh, provider):
    provider.intercept = fail_when(region="24")

    assert refresh().ranking_count == RANKING_COUNT - len(AgeGroup)


def test_outage_stops_the_refresh_early(refresh, provider):
    provider.intercept = fail_when()

    refresh()

    assert len(provider.requests) == MAX_CONSECUTIVE_FAILURES


@pytest.mark.usefixtures("current_rankings")
def test_refresh_is_refused_while_another_runs(refresh, provider):
    def start_second_refresh(_):
        with pytest.raises(CommandError, match="Another process"):
            refresh()

    provider.intercept = start_second_refresh

    assert refresh().check_count == 3


@pytest.mark.parametrize(("api_key", "is_scheduled"), [(API_KEY, True), (None, False)])
def test_server_schedules_the_job_only_with_a_key(create_client, api_key, is_scheduled):
    with patch("chaekgil.main.create_scheduler") as create_scheduler:
        create_client(data4library_api_key=api_key)

    jobs, _ = create_scheduler.call_args.args
    assert ("book-refresh" in [job.name for job in jobs]) == is_scheduled


@pytest.mark.parametrize("error_code", ["authErr", "otherErr"])
def test_job_logs_a_failure_without_the_key(session_factory, provider, caplog, error_code):
    provider.intercept = lambda _: create_json_error(error_code, f"authKey={API_KEY}")
    caplog.set_level(logging.DEBUG)
    logging.getLogger("httpx").setLevel(logging.NOTSET)
    (job,) = create_refresh_jobs(session_factory, create_settings())

    run_job(job, session_factory)

    assert error_code in caplog.text
    assert API_KEY not in caplog.text


@pytest.mark.usefixtures("provider_environment")
def test_command_prints_the_counts(run_cli):
    result = run_cli("books", "refresh")

    assert result.exit_code == 0
    assert result.stdout.startswith("Refreshed 68 rankings and 1 holdings checks;")


@pytest.mark.usefixtures("provider_environment")
def test_command_exits_1_and_names_each_failure(run_cli, provider):
    provider.intercept = fail_when(region="39", from_age="19")

    result = run_cli("books", "refresh")

    assert (result.exit_code, result.stderr) == (1, "Failed ranking jeju/adult: HTTP status 500\n")


@pytest.mark.usefixtures("provider_environment")
def test_command_stops_at_a_rejected_key_without_printing_it(run_cli, provider, monkeypatch):
    monkeypatch.setenv("DATA4LIBRARY_API_KEY", "expired-key")

    result = run_cli("books", "refresh")

    assert (result.exit_code, len(provider.requests)) == (1, 1)
    assert "expired-key" not in result.output


def test_refresh_without_a_key_names_the_setting(refresh):
    with pytest.raises(CommandError, match="Set DATA4LIBRARY_API_KEY"):
        refresh(data4library_api_key=None)
