from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import ValidationError

from chaekgil.errors import InvalidRequestError, declare_errors
from chaekgil.routing.schemas import Coordinate, WalkingRoute
from chaekgil.routing.valhalla import (
    RouteNotFoundError,
    RouterUnavailableError,
    ValhallaClientDependency,
    fetch_walking_route,
)
from chaekgil.settings import SettingsDependency

router = APIRouter(tags=["routing"])

COORDINATE_DESCRIPTION = "A point in Korea as `lat,lng`."


@router.get("/route", responses=declare_errors(RouteNotFoundError, RouterUnavailableError))
async def get_walking_route(
    from_text: Annotated[
        str, Query(alias="from", description=COORDINATE_DESCRIPTION, examples=["35.1556,129.0637"])
    ],
    to_text: Annotated[
        str, Query(alias="to", description=COORDINATE_DESCRIPTION, examples=["35.1578,129.0592"])
    ],
    settings: SettingsDependency,
    client: ValhallaClientDependency,
) -> WalkingRoute:
    origin = _parse_coordinate("from", from_text)
    destination = _parse_coordinate("to", to_text)
    if settings.valhalla_url is None:
        raise RouterUnavailableError("VALHALLA_URL is not set.")
    return await fetch_walking_route(client, str(settings.valhalla_url), origin, destination)


def _parse_coordinate(parameter_name: str, text: str) -> Coordinate:
    lat, _, lng = text.partition(",")
    try:
        return Coordinate.model_validate({"lat": lat, "lng": lng})
    except ValidationError:
        raise InvalidRequestError(
            f"query.{parameter_name}: Input should be a point in Korea as lat,lng"
        ) from None
