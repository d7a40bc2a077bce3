from datetime import timedelta

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from chaekgil.assistant.model_client import HttpClientDependency, ModelUnavailableError
from chaekgil.assistant.schemas import AssistantAnswer, AssistantRequest
from chaekgil.assistant.service import answer_request
from chaekgil.catalog.schemas import Dataset
from chaekgil.catalog.store import DatasetNotPublishedError, get_published_dataset
from chaekgil.clock import NowDependency
from chaekgil.database import SessionFactoryDependency
from chaekgil.errors import DatabaseUnavailableError, declare_errors
from chaekgil.rate_limit import RateLimit, RateLimitExceededError, enforce_rate_limit
from chaekgil.settings import SettingsDependency

MESSAGE_RATE_LIMIT = RateLimit("assistant", 20, timedelta(hours=1))
MAX_BODY_BYTES = 64 * 1024

router = APIRouter(tags=["assistant"])


@router.post(
    "/assistant",
    max_body_size=MAX_BODY_BYTES,
    responses=declare_errors(
        RateLimitExceededError,
        ModelUnavailableError,
        DatasetNotPublishedError,
        DatabaseUnavailableError,
    ),
)
async def ask_assistant(
    request: AssistantRequest,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    client: HttpClientDependency,
    now: NowDependency,
) -> AssistantAnswer:
    # The session closes here, so no connection is held while the model responds.
    def admit_request() -> Dataset:
        with session_factory() as session:
            dataset = get_published_dataset(session)
            enforce_rate_limit(session, MESSAGE_RATE_LIMIT, request.device_id, now)
            return dataset

    dataset = await run_in_threadpool(admit_request)
    return await answer_request(request, dataset, now, settings, client)
