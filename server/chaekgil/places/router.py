from fastapi import APIRouter
from sqlalchemy import bindparam

from chaekgil.database import SessionDependency
from chaekgil.geo import Latitude, Longitude
from chaekgil.nearby import RadiusParameter, get_circle_parameters, select_nearby
from chaekgil.places.models import PlaceRecord
from chaekgil.places.schemas import NearbyPlace, PlaceCategory

router = APIRouter(tags=["places"])

NEARBY_PLACES_QUERY = select_nearby(PlaceRecord).add_columns(PlaceRecord.id.label("external_id"))
NEARBY_CATEGORY_QUERY = NEARBY_PLACES_QUERY.where(PlaceRecord.category == bindparam("category"))


@router.get("/places")
def list_nearby_places(
    session: SessionDependency,
    lat: Latitude,
    lng: Longitude,
    radius: RadiusParameter = 1500,
    category: PlaceCategory | None = None,
) -> list[NearbyPlace]:
    """The nearest 100 places, nearest first. Without `category`, both categories."""
    query = NEARBY_CATEGORY_QUERY if category else NEARBY_PLACES_QUERY
    parameters = {**get_circle_parameters(lat, lng, radius), "category": category}
    result = session.execute(query, parameters)
    return [NearbyPlace.model_validate(record) for record in result.mappings()]
