"""Renders the web page of a shared course, for a recipient without the app."""

import base64
import hashlib
import re
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from urllib.parse import quote

from jinja2 import Environment, FileSystemLoader, StrictUndefined
from markupsafe import Markup

from chaekgil.clock import get_korean_date
from chaekgil.courses.app_links import StoreLinks
from chaekgil.courses.page_data import PageData
from chaekgil.courses.page_text import PAGE_TEXTS, PageText
from chaekgil.courses.preview_image import IMAGE_SIZE
from chaekgil.courses.schemas import CourseStop
from chaekgil.routing.schemas import Coordinate

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"

STYLESHEET = (TEMPLATE_DIRECTORY / "page.css").read_text(encoding="utf-8")
STYLESHEET_HASH = base64.b64encode(hashlib.sha256(STYLESHEET.encode()).digest()).decode()
CONTENT_SECURITY_POLICY = (
    f"default-src 'none'; style-src 'sha256-{STYLESHEET_HASH}'; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)

environment = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY),
    autoescape=True,
    undefined=StrictUndefined,
    auto_reload=False,
)
environment.globals.update(stylesheet=Markup(STYLESHEET), page_texts=PAGE_TEXTS)


@dataclass(frozen=True)
class StopRow:
    name: str
    detail: str
    is_library: bool
    walk: str | None
    directions_url: str


def render_course_page(
    course: PageData,
    expires_at: datetime,
    language: str,
    page_url: str,
    app_url: str,
    store_links: StoreLinks,
) -> str:
    text = PAGE_TEXTS[language]
    rows = [
        _build_row(stop, language, has_leg=index > 0) for index, stop in enumerate(course.stops)
    ]
    summary = _format_summary(course, text)
    last_full_day = get_korean_date(expires_at) - timedelta(days=1)
    return environment.get_template("course.html").render(
        text=text,
        title=course.title,
        description=f"{summary} | {' → '.join(row.name for row in rows)}",
        summary=summary,
        rows=rows,
        is_estimated=_has_estimated_leg(course),
        outline=course.outline,
        expiry=text.expiry.format(text.format_date(last_full_day)),
        page_url=page_url,
        image_size=IMAGE_SIZE,
        app_url=app_url,
        store_links=store_links,
    )


def render_not_found_page(language: str, store_links: StoreLinks) -> str:
    text = PAGE_TEXTS[language]
    return _render_error_page(text, text.not_found_title, text.not_found_description, store_links)


def render_outage_page(language: str, store_links: StoreLinks) -> str:
    text = PAGE_TEXTS[language]
    return _render_error_page(text, text.outage_title, text.outage_description, store_links)


def _render_error_page(
    text: PageText, title: str, description: str, store_links: StoreLinks
) -> str:
    return environment.get_template("unavailable.html").render(
        text=text, title=title, description=description, store_links=store_links
    )


def _has_estimated_leg(course: PageData) -> bool:
    return any(stop.is_leg_estimated for stop in course.stops[1:])


def _format_summary(course: PageData, text: PageText) -> str:
    parts = [text.format_date(course.date)] if course.date else []
    parts.append(text.format_stop_count(len(course.stops)))
    if total_minutes := sum(stop.leg_walk_minutes or 0 for stop in course.stops[1:]):
        parts.append(text.format_walk(total_minutes, _has_estimated_leg(course)))
    return " · ".join(parts)


def _build_row(stop: CourseStop, language: str, has_leg: bool) -> StopRow:
    text = PAGE_TEXTS[language]
    if stop.kind == "library":
        names = stop.library.name_i18n
        name = getattr(names, language) or names.ko
        # The Korean name is the one on the building's sign.
        details = [text.stop_kinds["library"], "" if name == names.ko else names.ko]
    else:
        name = stop.place.name
        details = [text.stop_kinds[stop.place.category], stop.place.address]
    return StopRow(
        name=name,
        detail=" · ".join(filter(None, details)),
        is_library=stop.kind == "library",
        walk=_format_leg(stop, text) if has_leg else None,
        directions_url=_build_directions_url(name, stop.coordinate),
    )


def _format_leg(stop: CourseStop, text: PageText) -> str:
    meters = round(stop.leg_distance_meters or 0, -1)
    distance = f"{meters} m" if meters < 1000 else f"{meters / 1000:.1f} km"
    walk = text.format_walk(stop.leg_walk_minutes or 0, bool(stop.is_leg_estimated))
    return f"{walk} · {distance}"


def _build_directions_url(name: str, coordinate: Coordinate) -> str:
    # Kakao Map splits the path at commas and slashes, and documents no escape for them.
    label = quote(re.sub(r"[,/]", " ", name), safe="")
    return f"https://map.kakao.com/link/to/{label},{coordinate.lat},{coordinate.lng}"
