"""Typed errors, their OpenAPI declarations and their exception handlers."""

import logging
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from chaekgil.schemas import Schema, convert_to_camel_case

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError)
DATABASE_OUTAGE_HEADERS = {"Retry-After": "5"}


class CommandError(Exception):
    """A failure that the CLI reports as a message and exit code 1, without a traceback."""


class ErrorResponse(Schema):
    code: str
    detail: str


class ApiError(Exception):
    """An error response. A subclass sets its status, its code and its default detail."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    description: ClassVar[str]

    def __init__(self, detail: str | None = None, headers: dict[str, str] | None = None) -> None:
        self.detail = detail or self.description
        self.headers = headers
        super().__init__(self.detail)

    def build_response(self) -> Response:
        body = ErrorResponse(code=self.code, detail=self.detail)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


class NotFoundError(ApiError):
    status_code = 404
    code = "notFound"
    description = "The resource does not exist."


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalidRequest"
    description = "A parameter or the body is invalid."


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "databaseUnavailable"
    description = "The database is unavailable."


class InternalError(ApiError):
    status_code = 500
    code = "internalError"
    description = "The server failed to handle the request."


def declare_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route that can raise error_types."""
    responses: dict[int | str, dict[str, Any]] = {}
    for status_code in sorted({error_type.status_code for error_type in error_types}):
        description = " ".join(
            f"`{error_type.code}`: {error_type.description}"
            for error_type in error_types
            if error_type.status_code == status_code
        )
        responses[status_code] = {"model": ErrorResponse, "description": description}
    return responses


def log_database_outage(error: Exception) -> None:
    cause = str(getattr(error, "orig", error)).partition("\n")[0]
    logger.error("Database unavailable: %s", cause)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return error.build_response()

    # FastAPI's default handler echoes the input, which fails to serialize for NaN.
    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return InvalidRequestError(detail.encode(errors="replace").decode()).build_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        # FastAPI reports most unparsable bodies as 422, but undecodable ones as 400.
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return InvalidRequestError(error.detail).build_response()
        code = convert_to_camel_case(HTTPStatus(error.status_code).name.lower())
        body = ErrorResponse(code=code, detail=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    async def handle_database_outage(request: Request, error: Exception) -> Response:
        log_database_outage(error)
        return DatabaseUnavailableError(headers=DATABASE_OUTAGE_HEADERS).build_response()

    for error_type in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)

    # PostgreSQL's message can quote the failing value or row, so only its class is logged.
    @app.exception_handler(exc.StatementError)
    async def handle_statement_error(request: Request, error: exc.StatementError) -> Response:
        logger.error("%s in statement: %s", type(error.orig).__name__, error.statement)
        return InternalError().build_response()
