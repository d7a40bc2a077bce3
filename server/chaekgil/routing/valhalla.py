"""The client of Valhalla's HTTP /route action.

It uses aiohttp because an httpx request costs as much CPU as the rest of GET /route.
"""

import logging
import math
from collections.abc import AsyncIterator
from http import HTTPStatus
from typing import Annotated

import aiohttp
import polyline
from fastapi import Depends
from pydantic import BaseModel, Field, FiniteFloat

from chaekgil.errors import ApiError
from chaekgil.geo import get_distance_meters
from chaekgil.routing.schemas import MAX_PATH_POINT_COUNT, Coordinate, WalkingRoute

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 4
WALKING_METERS_PER_MINUTE = 80
MAX_STRAIGHT_LINE_METERS = 20_000
# Valhalla's default is 35 km, with which a point outside the graph yields a wrong route.
SEARCH_CUTOFF_METERS = 200
SHAPE_PRECISION = 6
# 154: too far apart, 170: unconnected regions, 171: no edge near a location, 442: no path.
NO_ROUTE_ERROR_CODES = {154, 170, 171, 442}


class RouteNotFoundError(ApiError):
    status_code = 404
    code = "routeNotFound"
    description = "No walking route connects the two points."


class RouterUnavailableError(ApiError):
    status_code = 503
    code = "routerUnavailable"
    description = "The walking router is not configured or did not answer."


class _TripSummary(BaseModel):
    seconds: FiniteFloat = Field(alias="time", ge=0)
    kilometers: FiniteFloat = Field(alias="length", ge=0)


class _TripLeg(BaseModel):
    shape: str


class _Trip(BaseModel):
    summary: _TripSummary
    legs: tuple[_TripLeg]


class _RouteResponse(BaseModel):
    trip: _Trip


class _ErrorResponse(BaseModel):
    error_code: int


async def get_valhalla_client() -> AsyncIterator[aiohttp.ClientSession]:
    async with aiohttp.ClientSession(timeout=aiohttp.ClientTimeout(TIMEOUT_SECONDS)) as client:
        yield client


ValhallaClientDependency = Annotated[
    aiohttp.ClientSession, Depends(get_valhalla_client, scope="lifespan")
]


async def fetch_walking_route(
    client: aiohttp.ClientSession, base_url: str, origin: Coordinate, destination: Coordinate
) -> WalkingRoute:
    if _measure_meters(origin, destination) > MAX_STRAIGHT_LINE_METERS:
        raise RouteNotFoundError(f"The points are more than {MAX_STRAIGHT_LINE_METERS} m apart.")
    try:
        async with client.post(
            f"{base_url.rstrip('/')}/route",
            json=_build_request(origin, destination),
            allow_redirects=False,
        ) as response:
            body = await response.read()
        if _is_no_route_response(response.status, body):
            raise RouteNotFoundError
        response.raise_for_status()
        return _convert_trip(_RouteResponse.model_validate_json(body).trip, origin, destination)
    except (aiohttp.ClientError, TimeoutError, ValueError, IndexError) as error:
        # Only the type is logged, because a validation message would quote coordinates.
        logger.warning("Valhalla request failed: %s", type(error).__name__)
        raise RouterUnavailableError from None


def _build_request(origin: Coordinate, destination: Coordinate) -> dict[str, object]:
    return {
        "locations": [
            {"lat": point.lat, "lon": point.lng, "search_cutoff": SEARCH_CUTOFF_METERS}
            for point in (origin, destination)
        ],
        "costing": "pedestrian",
        "costing_options": {
            "pedestrian": {"walking_speed": WALKING_METERS_PER_MINUTE * 60 / 1000, "use_ferry": 0}
        },
        "directions_type": "none",
    }


def _is_no_route_response(status_code: int, body: bytes) -> bool:
    return (
        status_code == HTTPStatus.BAD_REQUEST
        and _ErrorResponse.model_validate_json(body).error_code in NO_ROUTE_ERROR_CODES
    )


def _convert_trip(trip: _Trip, origin: Coordinate, destination: Coordinate) -> WalkingRoute:
    shape = [
        Coordinate(lat=lat, lng=lng)
        for lat, lng in polyline.decode(trip.legs[0].shape, SHAPE_PRECISION)
    ]
    # Valhalla measures between the nearest points on the street network, not between the stops.
    access_meters = _measure_meters(origin, shape[0]) + _measure_meters(shape[-1], destination)
    minutes = trip.summary.seconds / 60 + access_meters / WALKING_METERS_PER_MINUTE
    sampling_step = math.ceil(len(shape) / (MAX_PATH_POINT_COUNT - 3))
    return WalkingRoute(
        minutes=max(1, round(minutes)),
        distance_meters=round(trip.summary.kilometers * 1000 + access_meters),
        path=[origin, *shape[:-1:sampling_step], shape[-1], destination],
    )


def _measure_meters(start: Coordinate, end: Coordinate) -> float:
    return get_distance_meters(start.lat, start.lng, end.lat, end.lng)
