from fastapi import APIRouter, Response
from sqlalchemy import bindparam

from chaekgil.clock import TodayDependency
from chaekgil.database import SessionDependency
from chaekgil.events.models import EventRecord
from chaekgil.events.schemas import NearbyEvent
from chaekgil.geo import Latitude, Longitude
from chaekgil.nearby import RadiusParameter, get_circle_parameters, select_json_array, select_nearby

router = APIRouter(tags=["events"])

NEARBY_EVENTS_QUERY = select_nearby(EventRecord).where(EventRecord.end_date >= bindparam("today"))
JSON_QUERY = select_json_array(NEARBY_EVENTS_QUERY, NearbyEvent)


@router.get("/events", response_model=list[NearbyEvent])
def list_nearby_events(
    session: SessionDependency,
    today: TodayDependency,
    lat: Latitude,
    lng: Longitude,
    radius: RadiusParameter = 2000,
) -> Response:
    """The nearest 200 events that have not ended in Korean time, nearest first."""
    parameters = {**get_circle_parameters(lat, lng, radius), "today": today}
    return Response(session.scalar(JSON_QUERY, parameters), media_type="application/json")
