from typing import Annotated

from fastapi import APIRouter, Header, Request, Response
from fastapi.responses import HTMLResponse

from chaekgil.clock import NowDependency
from chaekgil.courses.app_links import build_app_url, get_store_links
from chaekgil.courses.page import (
    CONTENT_SECURITY_POLICY,
    render_course_page,
    render_not_found_page,
    render_outage_page,
)
from chaekgil.courses.page_text import select_language
from chaekgil.courses.store import CourseNotFoundError, load_page_data, load_preview_png
from chaekgil.database import SessionDependency
from chaekgil.errors import DATABASE_OUTAGE_ERRORS, DATABASE_OUTAGE_HEADERS, log_database_outage
from chaekgil.settings import SettingsDependency

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    # The URL is the only secret, so it must not reach the sites that the page links to.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/c", include_in_schema=False)


@router.get("/{share_id}")
def get_course_page(
    share_id: str,
    request: Request,
    session: SessionDependency,
    settings: SettingsDependency,
    now: NowDependency,
    lang: str = "",
    accept_language: Annotated[str, Header()] = "",
    user_agent: Annotated[str, Header()] = "",
) -> HTMLResponse:
    language = select_language(lang, accept_language)
    store_links = get_store_links(settings)
    try:
        course, expires_at = load_page_data(session, share_id, now)
    except CourseNotFoundError:
        return HTMLResponse(render_not_found_page(language, store_links), 404, PAGE_HEADERS)
    except DATABASE_OUTAGE_ERRORS as error:
        log_database_outage(error)
        headers = PAGE_HEADERS | DATABASE_OUTAGE_HEADERS
        return HTMLResponse(render_outage_page(language, store_links), 503, headers)
    base_url = str(settings.public_base_url or request.base_url).rstrip("/")
    page_url = f"{base_url}/c/{share_id}"
    app_url = build_app_url(share_id, user_agent, str(settings.play_store_url or page_url))
    page = render_course_page(course, expires_at, language, page_url, app_url, store_links)
    return HTMLResponse(page, headers=PAGE_HEADERS)


@router.get("/{share_id}/preview.png")
def get_preview_image(share_id: str, session: SessionDependency, now: NowDependency) -> Response:
    return Response(
        load_preview_png(session, share_id, now),
        headers={"Cache-Control": "public, max-age=3600"},
        media_type="image/png",
    )
