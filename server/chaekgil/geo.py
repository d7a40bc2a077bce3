"""Coordinates in Korea and distances between them."""

import math
from typing import Annotated

from pydantic import Field

EARTH_RADIUS_METERS = 6_371_000

# The bounding box of South Korea with its islands.
Latitude = Annotated[float, Field(ge=33, le=39, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=124, le=132, allow_inf_nan=False)]


def get_distance_meters(lat1: float, lng1: float, lat2: float, lng2: float) -> float:
    """Return the haversine distance."""
    haversine = (
        math.sin(math.radians(lat2 - lat1) / 2) ** 2
        + math.cos(math.radians(lat1))
        * math.cos(math.radians(lat2))
        * math.sin(math.radians(lng2 - lng1) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(math.sqrt(haversine))
