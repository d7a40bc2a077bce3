from fastapi import APIRouter, Response
from sqlalchemy import bindparam

from chaekgil.database import SessionDependency
from chaekgil.geo import Latitude, Longitude
from chaekgil.nearby import RadiusParameter, get_circle_parameters, select_json_array, select_nearby
from chaekgil.places.models import PlaceRecord
from chaekgil.places.schemas import NearbyPlace, PlaceCategory

router = APIRouter(tags=["places"])

NEARBY_PLACES_QUERY = select_nearby(PlaceRecord).add_columns(PlaceRecord.id.label("external_id"))
JSON_QUERY = select_json_array(NEARBY_PLACES_QUERY, NearbyPlace)
CATEGORY_JSON_QUERY = select_json_array(
    NEARBY_PLACES_QUERY.where(PlaceRecord.category == bindparam("category")), NearbyPlace
)


@router.get("/places", response_model=list[NearbyPlace])
def list_nearby_places(
    session: SessionDependency,
    lat: Latitude,
    lng: Longitude,
    radius: RadiusParameter = 1500,
    category: PlaceCategory | None = None,
) -> Response:
    """The nearest 200 places, nearest first. Without `category`, both categories."""
    query = CATEGORY_JSON_QUERY if category else JSON_QUERY
    parameters = {**get_circle_parameters(lat, lng, radius), "category": category}
    return Response(session.scalar(query, parameters), media_type="application/json")
