from typing import Annotated

from pydantic import Field

from chaekgil.geo import Latitude, Longitude
from chaekgil.schemas import Schema

MAX_PATH_POINT_COUNT = 300


class Coordinate(Schema):
    lat: Latitude
    lng: Longitude


WalkingPath = Annotated[list[Coordinate], Field(min_length=2, max_length=MAX_PATH_POINT_COUNT)]


class WalkingRoute(Schema):
    """`path` starts at `from` and ends at `to`."""

    minutes: int
    distance_meters: int
    path: WalkingPath
