"""Property-based requests, valid and invalid, generated from the whole OpenAPI schema."""

from datetime import timedelta

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from chaekgil.main import create_app
from chaekgil.settings import Settings
from tests.content_files import write_content

schema = schemathesis.openapi.from_dict(create_app(Settings(_env_file=None)).openapi())


@pytest.fixture
def published_client(create_client, run_cli, tmp_path):
    directory = write_content(tmp_path, programs=[{}], events=[{}], places=[{}])
    assert run_cli("catalog", "publish", "--content", directory).exit_code == 0
    return create_client(valhalla_url=None, assistant_model_url=None)


@schema.parametrize()
@settings(
    max_examples=100,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_is_declared_and_is_never_500(case, published_client, clock):
    # Otherwise the rate limits would refuse most examples before they reach the endpoint.
    clock.now += timedelta(hours=2)

    response = case.call(app=published_client.app)

    assert response.status_code != 500
    case.validate_response(
        response,
        checks=[status_code_conformance, content_type_conformance, response_schema_conformance],
    )
