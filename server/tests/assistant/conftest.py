import pytest

from chaekgil.catalog.schemas import Dataset
from chaekgil.catalog.store import compute_digest, save_dataset
from chaekgil.settings import Settings
from tests.factories import create_library


@pytest.fixture
def isolated_settings(isolated_database_url, isolated_session_factory):
    """Settings for an app with its own connection pool, on a database with a catalog."""
    dataset = Dataset(version=1, libraries=[create_library()], programs=[], public_holidays=[])
    with isolated_session_factory.begin() as session:
        save_dataset(session, dataset, compute_digest(dataset))
    return Settings(_env_file=None, database_url=isolated_database_url)


@pytest.fixture
def request_body():
    return {"text": "Open today?", "language": "en", "date": "2027-01-12", "deviceId": "device-1"}


@pytest.fixture
def post_question(client, request_body):
    """Ask on Tuesday 2027-01-12. Keyword arguments override fields of the request."""

    def post(text, **overrides):
        return client.post("/assistant", json=request_body | {"text": text} | overrides)

    return post


@pytest.fixture
def ask_question(post_question):
    def ask(text, **overrides):
        response = post_question(text, **overrides)
        assert response.status_code == 200, response.text
        return response.json()

    return ask
