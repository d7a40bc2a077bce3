import httpx
import pytest

from tests.books.fake_provider import FakeProvider
from tests.factories import create_library


@pytest.fixture
def provider(monkeypatch):
    """Answers every request of the refresh's HTTP client."""
    provider = FakeProvider()
    monkeypatch.setattr(
        httpx.HTTPTransport, "handle_request", lambda _, request: provider.handle_request(request)
    )
    return provider


@pytest.fixture
def catalog(publish_libraries):
    """Three libraries in Seoul, of which two have a 정보나루 code, and one in Busan without."""
    return publish_libraries(
        [
            create_library(id="lib-001", data4library_code="111001"),
            create_library(id="lib-002", data4library_code="111002"),
            create_library(id="lib-003"),
            create_library(id="lib-004", region="busan"),
        ]
    )
