"""A client for the chat-completions protocol of llama.cpp, Ollama and vLLM."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

import httpx
from fastapi import Depends
from pydantic import BaseModel, Field, ValidationError

from chaekgil.assistant.schemas import CalendarDate
from chaekgil.errors import ApiError
from chaekgil.schemas import Schema
from chaekgil.settings import Settings

MAX_RESPONSE_BYTES = 256 * 1024
# Enough for three sentences and the id of every library.
MAX_COMPLETION_TOKENS = 2048

# Written out because the servers' grammar compilers support only part of JSON Schema.
RESPONSE_FORMAT = {
    "type": "json_schema",
    "json_schema": {
        "name": "library_answer",
        "strict": True,
        "schema": {
            "type": "object",
            "properties": {
                "targetDate": {"type": ["string", "null"]},
                "libraryIds": {"type": "array", "items": {"type": "string"}},
                "text": {"type": "string"},
            },
            "required": ["targetDate", "libraryIds", "text"],
            "additionalProperties": False,
        },
    },
}


class ModelUnavailableError(ApiError):
    status_code = 502
    code = "modelUnavailable"
    description = "The assistant's model gave no usable response."


class ModelReply(Schema):
    text: str
    library_ids: list[str]
    target_date: CalendarDate | None = None


class _CompletionMessage(BaseModel):
    content: str


class _CompletionChoice(BaseModel):
    message: _CompletionMessage


class _Completion(BaseModel):
    choices: list[_CompletionChoice] = Field(min_length=1)


async def open_http_client() -> AsyncIterator[httpx.AsyncClient]:
    # request_reply sets one deadline for the whole exchange; httpx's timeouts apply to each read.
    async with httpx.AsyncClient(timeout=None, trust_env=False) as client:
        yield client


HttpClientDependency = Annotated[httpx.AsyncClient, Depends(open_http_client, scope="lifespan")]


async def request_reply(
    client: httpx.AsyncClient, settings: Settings, messages: list[dict[str, str]]
) -> ModelReply:
    """Raise ModelUnavailableError, whose detail never quotes the question or the response."""
    try:
        async with asyncio.timeout(settings.assistant_model_timeout_seconds):
            body = await _post_completion(client, settings, messages)
        completion = _Completion.model_validate_json(body)
        return ModelReply.model_validate_json(completion.choices[0].message.content)
    except (TimeoutError, httpx.HTTPError, ValidationError) as error:
        raise ModelUnavailableError(f"The model request failed: {type(error).__name__}.") from None


def build_completions_url(model_url: str) -> str:
    """Accept the server's root, its /v1 base or the full endpoint."""
    root = model_url.rstrip("/").removesuffix("/chat/completions").removesuffix("/v1")
    return f"{root}/v1/chat/completions"


async def _post_completion(
    client: httpx.AsyncClient, settings: Settings, messages: list[dict[str, str]]
) -> bytes:
    api_key = settings.assistant_model_api_key
    async with client.stream(
        "POST",
        build_completions_url(str(settings.assistant_model_url)),
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else None,
        json={
            "model": settings.assistant_model_name,
            "messages": messages,
            "response_format": RESPONSE_FORMAT,
            "temperature": 0,
            "max_tokens": MAX_COMPLETION_TOKENS,
        },
    ) as response:
        if response.status_code != httpx.codes.OK:
            raise ModelUnavailableError(f"The model responded with HTTP {response.status_code}.")
        body = bytearray()
        async for chunk in response.aiter_bytes():
            body += chunk
            if len(body) > MAX_RESPONSE_BYTES:
                raise ModelUnavailableError(
                    f"The model's response exceeds {MAX_RESPONSE_BYTES} bytes."
                )
        return bytes(body)
