from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from chaekgil.rate_limit import (
    RateLimit,
    RateLimitExceededError,
    RateLimitHit,
    delete_expired_hits,
    enforce_rate_limit,
)

START = datetime(2027, 1, 12, tzinfo=UTC)
LIMIT = RateLimit("test", 2, timedelta(minutes=60))


def send_request(session, minute=0, key="device", limit=LIMIT):
    """Return whether the request was allowed."""
    try:
        enforce_rate_limit(session, limit, key, START + timedelta(minutes=minute))
    except RateLimitExceededError:
        return False
    return True


def test_window_slides_and_refused_requests_do_not_count(session):
    results = [send_request(session, minute) for minute in (0, 30, 59, 60, 89, 90)]

    assert results == [True, True, False, True, False, True]


def test_retry_after_is_the_time_until_the_oldest_request_expires(session):
    send_request(session, 0)
    send_request(session, 30)

    with pytest.raises(RateLimitExceededError) as error:
        enforce_rate_limit(session, LIMIT, "device", START + timedelta(minutes=50))

    assert error.value.headers == {"Retry-After": "600"}


@pytest.mark.parametrize(
    "arguments", [{"key": "other"}, {"limit": RateLimit("other", 2, LIMIT.window)}]
)
def test_keys_and_limits_count_separately(session, arguments):
    send_request(session)
    send_request(session)

    assert send_request(session, **arguments)


def test_key_is_not_stored(session):
    send_request(session, key="device-1234")

    assert "device-1234" not in str(session.execute(select(RateLimitHit.__table__)).one())


def test_limit_is_exact_under_concurrency(isolated_session_factory):
    limit = RateLimit("test", 20, LIMIT.window)

    def send_in_own_session(request_index):
        with isolated_session_factory() as session:
            return send_request(session, limit=limit)

    with ThreadPoolExecutor(8) as executor:
        assert sum(executor.map(send_in_own_session, range(60))) == 20


def test_cleanup_deletes_only_expired_hits(session):
    send_request(session, 0)
    send_request(session, 30)

    delete_expired_hits(session, START + timedelta(minutes=60))

    assert list(session.scalars(select(RateLimitHit.expires_at))) == [START + timedelta(minutes=90)]
