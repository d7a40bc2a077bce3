"""Chooses between the model and the catalog query."""

import logging
from datetime import datetime

import httpx
from fastapi.concurrency import run_in_threadpool

from chaekgil.assistant.catalog_answer import answer_from_catalog
from chaekgil.assistant.model_answer import check_model_reply
from chaekgil.assistant.model_client import ModelUnavailableError, request_reply
from chaekgil.assistant.model_prompt import build_messages
from chaekgil.assistant.query import build_query
from chaekgil.assistant.schemas import AssistantAnswer, AssistantRequest
from chaekgil.catalog.schemas import Dataset
from chaekgil.settings import Settings

logger = logging.getLogger(__name__)


async def answer_request(
    request: AssistantRequest,
    dataset: Dataset,
    now: datetime,
    settings: Settings,
    client: httpx.AsyncClient,
) -> AssistantAnswer:
    query = await run_in_threadpool(build_query, request, dataset, now)
    if settings.assistant_model_url:
        try:
            messages = await run_in_threadpool(build_messages, query)
            reply = await request_reply(client, settings, messages)
            return await run_in_threadpool(check_model_reply, reply, query)
        except ModelUnavailableError as error:
            logger.warning("%s", error.detail)
            # A retry may reach the model, which is more useful than the query's refusal.
            if query.question.refusal:
                raise
    return await run_in_threadpool(answer_from_catalog, query)
