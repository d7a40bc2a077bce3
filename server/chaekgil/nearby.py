"""The indexed search for records within a radius, shared by events and places."""

import math
from typing import Annotated, Any

from fastapi import Query
from sqlalchemy import Double, Index, Select, Text, bindparam, cast, func, select, text
from sqlalchemy.orm import Mapped

from chaekgil.geo import EARTH_RADIUS_METERS
from chaekgil.imports.models import ImportedRecord
from chaekgil.schemas import Schema

MAX_RADIUS_METERS = 5000
MAX_RESULT_COUNT = 200

RadiusParameter = Annotated[int, Query(ge=1, le=MAX_RADIUS_METERS, description="In meters.")]


class LocatedRecord(ImportedRecord):
    __abstract__ = True

    lat: Mapped[float]
    lng: Mapped[float]


def create_location_index(name: str) -> Index:
    """A GiST index on PostgreSQL's built-in point type, which needs no extension."""
    return Index(name, text("point(lng, lat)"), postgresql_using="gist")


def select_nearby(record_type: type[LocatedRecord]) -> Select[*tuple[Any, ...]]:
    """Select the records in a circle with their `distance_meters`, nearest first.

    Execute it with get_circle_parameters. The index finds the records in the circle's bounding
    box, and the haversine distance removes those in its corners.
    """
    lat, lng, radius, south, west, north, east = (
        bindparam(name, type_=Double)
        for name in ("lat", "lng", "radius", "south", "west", "north", "east")
    )
    lat_term = func.power(func.sind((record_type.lat - lat) * 0.5), 2)
    lng_term = func.power(func.sind((record_type.lng - lng) * 0.5), 2)
    haversine = lat_term + func.cosd(lat) * func.cosd(record_type.lat) * lng_term
    distance = 2 * EARTH_RADIUS_METERS * func.asin(func.sqrt(haversine))
    bounding_box = func.box(func.point(west, south), func.point(east, north))
    return (
        select(record_type.__table__, func.round(distance).label("distance_meters"))
        .where(
            func.point(record_type.lng, record_type.lat).bool_op("<@")(bounding_box),
            distance <= radius,
            ~record_type.is_cancelled,
        )
        .order_by("distance_meters", record_type.id)
        .limit(MAX_RESULT_COUNT)
    )


def select_json_array(query: Select[*tuple[Any, ...]], schema: type[Schema]) -> Select[str]:
    """Select the rows of query, in their order, as the JSON text of a list of schema.

    PostgreSQL serializes 100 rows in a fraction of the time that Python needs to load, validate
    and serialize them.
    """
    records = query.subquery()
    columns = [records.c[name].label(field.alias) for name, field in schema.model_fields.items()]
    items = select(*columns).order_by(records.c.distance_meters, records.c.id).subquery()
    array = func.json_strip_nulls(func.json_agg(items.table_valued()))
    return select(func.coalesce(cast(array, Text), "[]"))


def get_circle_parameters(lat: float, lng: float, radius_meters: float) -> dict[str, float]:
    angular_radius = radius_meters / EARTH_RADIUS_METERS
    lat_delta = math.degrees(angular_radius)
    lng_delta = math.degrees(math.asin(math.sin(angular_radius) / math.cos(math.radians(lat))))
    return {
        "lat": lat,
        "lng": lng,
        "radius": radius_meters,
        "south": lat - lat_delta,
        "west": lng - lng_delta,
        "north": lat + lat_delta,
        "east": lng + lng_delta,
    }
