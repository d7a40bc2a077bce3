"""The application factory. Run it with `uvicorn --factory chaekgil.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute

from chaekgil.assistant.router import router as assistant_router
from chaekgil.assistant.vocabulary import preload_vocabularies
from chaekgil.books.refresh import create_refresh_jobs
from chaekgil.books.router import router as books_router
from chaekgil.catalog.router import router as catalog_router
from chaekgil.courses.app_links import router as app_links_router
from chaekgil.courses.page_router import router as course_page_router
from chaekgil.courses.router import router as courses_router
from chaekgil.courses.store import COURSE_CLEANUP_JOB
from chaekgil.database import create_database_engine, create_session_factory
from chaekgil.errors import (
    DatabaseUnavailableError,
    InvalidRequestError,
    declare_errors,
    register_error_handlers,
)
from chaekgil.events.router import router as events_router
from chaekgil.health import router as health_router
from chaekgil.imports.cleanup import IMPORT_CLEANUP_JOB
from chaekgil.jobs import Job, create_scheduler
from chaekgil.log_privacy import configure_log_privacy
from chaekgil.places.router import router as places_router
from chaekgil.rate_limit import RATE_LIMIT_CLEANUP_JOB
from chaekgil.routing.router import router as routing_router
from chaekgil.schemas import convert_to_camel_case
from chaekgil.settings import Settings

MAX_BODY_BYTES = 256 * 1024

ROUTERS: list[APIRouter] = [
    health_router,
    catalog_router,
    events_router,
    places_router,
    routing_router,
    courses_router,
    course_page_router,
    app_links_router,
    books_router,
    assistant_router,
]

JOBS: list[Job] = [
    COURSE_CLEANUP_JOB,
    RATE_LIMIT_CLEANUP_JOB,
    IMPORT_CLEANUP_JOB,
]


def get_operation_id(route: APIRoute) -> str:
    return convert_to_camel_case(route.name)


def create_app(settings: Settings | None = None) -> FastAPI:
    configure_log_privacy()
    settings = settings or Settings()
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        preload_vocabularies()
        jobs = [*JOBS, *create_refresh_jobs(session_factory, settings)]
        scheduler = create_scheduler(jobs, session_factory)
        scheduler.start()
        yield
        scheduler.shutdown()
        engine.dispose()

    app = FastAPI(
        title="Chaekgil API",
        version="1.0.0",
        lifespan=manage_lifespan,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        responses={
            413: {"description": "The request body exceeds the limit of the endpoint."},
            **declare_errors(InvalidRequestError, DatabaseUnavailableError),
        },
        # The interactive pages load scripts from third-party hosts.
        docs=None,
    )
    app.state.settings = settings
    app.state.session_factory = session_factory

    register_error_handlers(app)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "POST"],
            expose_headers=["ETag", "Retry-After"],
        )
    for router in ROUTERS:
        app.include_router(router)
    return app
