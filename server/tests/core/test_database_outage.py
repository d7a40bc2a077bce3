import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from chaekgil.main import create_app
from chaekgil.settings import Settings
from tests.databases import execute_maintenance_statement


@pytest.fixture
def database_name(isolated_database_url):
    return make_url(isolated_database_url).database


@pytest.fixture
def connected_client(isolated_database_url):
    """A client of an API that has an open connection in its pool."""
    settings = Settings(_env_file=None, database_url=isolated_database_url)
    with TestClient(create_app(settings)) as client:
        assert client.get("/health").json() == {"status": "ok"}
        yield client


def terminate_connections(database_name):
    execute_maintenance_statement(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        f"WHERE datname = '{database_name}'"
    )


def stop_database(database_name):
    execute_maintenance_statement(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
    terminate_connections(database_name)


def test_first_request_after_a_restart_succeeds(connected_client, database_name):
    terminate_connections(database_name)

    assert connected_client.get("/health").status_code == 200


@pytest.mark.parametrize("path", ["/health", "/data/version", "/events?lat=37.5&lng=127"])
def test_request_during_an_outage_returns_503(connected_client, database_name, path):
    stop_database(database_name)

    response = connected_client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "databaseUnavailable")


def test_api_recovers_after_more_failed_requests_than_pool_connections(
    connected_client, database_name
):
    stop_database(database_name)
    statuses = {connected_client.get("/health").status_code for _ in range(20)}
    execute_maintenance_statement(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")

    assert statuses == {503}
    assert connected_client.get("/health").status_code == 200
