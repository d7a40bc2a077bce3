"""Projects a course into a box, for the share page and its preview image."""

import math
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

from chaekgil.courses.schemas import CourseContent
from chaekgil.routing.schemas import Coordinate

Point = tuple[float, float]

# About 100 m. It keeps the scale finite when all stops coincide.
MIN_SPAN_DEGREES = 0.001


class Size(NamedTuple):
    width: int
    height: int


@dataclass(frozen=True)
class OutlineStop:
    number: int
    point: Point
    is_library: bool


@dataclass(frozen=True)
class OutlineLeg:
    points: list[Point]
    is_estimated: bool


@dataclass(frozen=True)
class Outline:
    stops: list[OutlineStop]
    legs: list[OutlineLeg]


def project_outline(course: CourseContent, size: Size, margin: int) -> Outline:
    """Use an equirectangular projection, which is accurate enough over a day's walk."""
    paths = [
        end.leg_path or [start.coordinate, end.coordinate] for start, end in pairwise(course.stops)
    ]
    coordinates = [course.stops[0].coordinate, *(point for path in paths for point in path)]
    lats, lngs = [point.lat for point in coordinates], [point.lng for point in coordinates]
    south, north, west, east = min(lats), max(lats), min(lngs), max(lngs)
    lng_factor = math.cos(math.radians(south))
    scale = min(
        (size.width - 2 * margin) / max((east - west) * lng_factor, MIN_SPAN_DEGREES),
        (size.height - 2 * margin) / max(north - south, MIN_SPAN_DEGREES),
    )

    def project_point(coordinate: Coordinate) -> Point:
        x = size.width / 2 + (coordinate.lng - (west + east) / 2) * lng_factor * scale
        y = size.height / 2 - (coordinate.lat - (south + north) / 2) * scale
        return x, y

    return Outline(
        stops=[
            OutlineStop(number, project_point(stop.coordinate), stop.kind == "library")
            for number, stop in enumerate(course.stops, start=1)
        ],
        legs=[
            OutlineLeg([project_point(point) for point in path], bool(stop.is_leg_estimated))
            for stop, path in zip(course.stops[1:], paths, strict=True)
        ],
    )
