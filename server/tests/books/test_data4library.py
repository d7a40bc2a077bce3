import traceback
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import httpx
import pytest
from pydantic import SecretStr

from chaekgil.books.data4library import (
    Data4LibraryClient,
    KeyRejectedError,
    QuotaExhaustedError,
    RequestFailedError,
)
from chaekgil.books.quota import DailyQuota
from tests.books.factories import DECEMBER, create_isbn
from tests.books.fake_provider import (
    API_KEY,
    FakeProvider,
    create_doc,
    create_json_error,
    create_xml_error,
)

ISBN = create_isbn(1)
ERROR_FORMATS = [create_json_error, create_xml_error]


@pytest.fixture
def provider():
    return FakeProvider()


@pytest.fixture
def quota(session_factory, clock):
    return DailyQuota(session_factory, 5, lambda: clock.now)


@pytest.fixture
def api(provider, quota):
    transport = httpx.MockTransport(provider.handle_request)
    with httpx.Client(base_url="https://provider.test/api/", transport=transport) as http_client:
        yield Data4LibraryClient(http_client, SecretStr(API_KEY), quota)


def fetch_ranking(api, region="seoul", age_group="child"):
    return api.fetch_ranking(region, age_group, DECEMBER)


def raise_timeout(parameters):
    raise httpx.ReadTimeout(f"Timed out for {parameters}")


def test_ranking_request_names_the_region_code_the_ages_and_the_period(api, provider):
    fetch_ranking(api, "sejong", "teen")

    assert provider.requests == [
        {
            "authKey": API_KEY,
            "format": "json",
            "startDt": "2026-12-01",
            "endDt": "2026-12-31",
            "region": "29",
            "from_age": "13",
            "to_age": "18",
            "pageNo": "1",
            "pageSize": "100",
        }
    ]


def test_holders_request_names_the_isbn_and_the_region_code(api, provider):
    api.fetch_holder_codes(ISBN, "jeju")

    assert provider.requests[0].items() >= {"isbn": ISBN, "region": "39"}.items()


@pytest.mark.parametrize(("ranking", "expected_rank"), [("7", 7), ("1,024", 1024), (7, 7)])
def test_rank_is_parsed_from_a_string_or_a_number(api, provider, ranking, expected_rank):
    provider.docs = [create_doc(ranking=ranking)]

    assert fetch_ranking(api)[0].rank == expected_rank


@pytest.mark.parametrize("missing_value", ["", "-", " ", None])
def test_missing_values_become_none(api, provider, missing_value):
    provider.docs = [create_doc(vol=missing_value, bookImageURL=missing_value)]

    (entry,) = fetch_ranking(api)

    assert (entry.volume, entry.cover_url) == (None, None)


def test_record_without_an_isbn_is_dropped(api, provider):
    provider.docs = [create_doc(1, isbn13=""), create_doc(2)]

    assert [entry.rank for entry in fetch_ranking(api)] == [2]


def test_long_ranking_costs_one_call(api, provider):
    provider.docs = [create_doc(number) for number in range(1, 5001)]

    fetch_ranking(api)

    assert len(provider.requests) == 1


def test_ranking_is_paged_when_the_provider_limits_the_page_size(api, provider):
    provider.docs = [create_doc(number) for number in range(1, 61)]
    provider.max_page_size = 25

    assert [entry.rank for entry in fetch_ranking(api)] == list(range(1, 61))


def test_holders_are_paged_up_to_the_total(api, provider):
    provider.holder_codes = [str(code) for code in range(400)]

    assert api.fetch_holder_codes(ISBN, "seoul") == set(provider.holder_codes)
    assert [request["pageNo"] for request in provider.requests] == ["1", "2"]


def test_list_that_ends_before_its_total_fails(api, provider):
    provider.intercept = lambda _: httpx.Response(200, json={"response": {"numFound": "1,200"}})

    with pytest.raises(RequestFailedError, match="incomplete after 0 records"):
        api.fetch_holder_codes(ISBN, "seoul")


@pytest.mark.parametrize("response", [{}, {"libs": []}, {"numFound": "0"}, {"libs": None}])
def test_missing_or_empty_list_has_no_holders(api, provider, response):
    provider.intercept = lambda _: httpx.Response(200, json={"response": response})

    assert api.fetch_holder_codes(ISBN, "seoul") == set()


@pytest.mark.parametrize("create_error", ERROR_FORMATS)
@pytest.mark.parametrize("code", ["authErr", "vitalizationErr"])
def test_key_error_with_status_200_names_the_setting(api, provider, create_error, code):
    provider.intercept = lambda _: create_error(code)

    with pytest.raises(KeyRejectedError, match=rf"DATA4LIBRARY_API_KEY \({code}\)"):
        fetch_ranking(api)


@pytest.mark.parametrize("create_error", ERROR_FORMATS)
def test_quota_error_with_status_200_ends_the_day(api, provider, quota, create_error):
    provider.intercept = lambda _: create_error("outOflimit")

    with pytest.raises(QuotaExhaustedError):
        fetch_ranking(api)
    assert not quota.reserve_call()


@pytest.mark.parametrize(
    "intercept",
    [
        raise_timeout,
        lambda _: create_json_error("otherErr", f"authKey={API_KEY}"),
        lambda _: create_xml_error("otherErr", f"authKey={API_KEY}"),
        lambda _: httpx.Response(200, json={"response": {"error": API_KEY}}),
        lambda _: httpx.Response(500, text=API_KEY),
        lambda _: httpx.Response(302, headers={"Location": f"/?authKey={API_KEY}"}),
        lambda _: httpx.Response(200, text=f"<html><body>{API_KEY}</body></html>"),
        lambda _: httpx.Response(200, text=f"<response>{API_KEY}"),
        lambda _: httpx.Response(200, text=""),
        lambda _: httpx.Response(200, json=[API_KEY]),
        lambda _: httpx.Response(200, json={"response": {"libs": API_KEY}}),
        lambda _: httpx.Response(200, json={"response": {"libs": [{"lib": {"name": API_KEY}}]}}),
    ],
)
def test_unusable_response_fails_without_revealing_the_key(api, provider, intercept):
    provider.intercept = intercept

    with pytest.raises(RequestFailedError) as error_info:
        api.fetch_holder_codes(ISBN, "seoul")

    assert API_KEY not in "".join(traceback.format_exception(error_info.value))


def test_no_request_is_sent_beyond_the_quota(api, provider, quota):
    for _ in range(quota.max_call_count):
        fetch_ranking(api)

    with pytest.raises(QuotaExhaustedError):
        fetch_ranking(api)
    assert len(provider.requests) == quota.max_call_count


def test_quota_resets_at_midnight_in_korea(session_factory, clock):
    quota = DailyQuota(session_factory, 1, lambda: clock.now)
    clock.now = clock.now.replace(hour=23, minute=59)
    quota.reserve_call()

    clock.now += timedelta(minutes=1)

    assert quota.reserve_call()


def test_quota_holds_under_concurrent_reservations(isolated_session_factory, clock):
    quota = DailyQuota(isolated_session_factory, 20, lambda: clock.now)

    with ThreadPoolExecutor(8) as executor:
        results = list(executor.map(lambda _: quota.reserve_call(), range(40)))

    assert sum(results) == 20
