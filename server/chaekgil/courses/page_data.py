"""The input of the share page, computed once when a course is stored.

Parsing and projecting the leg paths costs more than the rest of a page request.
"""

import datetime

from pydantic import BaseModel

from chaekgil.courses.outline import Point, Size, project_outline
from chaekgil.courses.schemas import CourseContent, CourseStop

OUTLINE_SIZE = Size(350, 220)
OUTLINE_MARGIN = 34


class SvgMarker(BaseModel):
    number: int
    position: str
    is_library: bool


class SvgPolyline(BaseModel):
    points: str
    is_estimated: bool


class SvgOutline(BaseModel):
    view_box: str
    markers: list[SvgMarker]
    polylines: list[SvgPolyline]


class PageData(BaseModel):
    """`stops` have no leg_path. Rows stay for 90 days, so a new field needs a default."""

    title: str
    date: datetime.date | None
    stops: list[CourseStop]
    outline: SvgOutline


def build_page_data(course: CourseContent) -> PageData:
    return PageData(
        title=course.title,
        date=course.date,
        stops=[stop.model_copy(update={"leg_path": None}) for stop in course.stops],
        outline=_build_svg_outline(course),
    )


def _build_svg_outline(course: CourseContent) -> SvgOutline:
    outline = project_outline(course, OUTLINE_SIZE, OUTLINE_MARGIN)
    return SvgOutline(
        view_box=f"0 0 {OUTLINE_SIZE.width} {OUTLINE_SIZE.height}",
        markers=[
            SvgMarker(
                number=stop.number, position=_format_point(stop.point), is_library=stop.is_library
            )
            for stop in outline.stops
        ],
        polylines=[
            SvgPolyline(
                points=" ".join(map(_format_point, leg.points)), is_estimated=leg.is_estimated
            )
            for leg in outline.legs
        ],
    )


def _format_point(point: Point) -> str:
    return f"{point[0]:.1f},{point[1]:.1f}"
