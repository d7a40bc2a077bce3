from fastapi import APIRouter
from sqlalchemy import bindparam

from chaekgil.clock import TodayDependency
from chaekgil.database import SessionDependency
from chaekgil.events.models import EventRecord
from chaekgil.events.schemas import NearbyEvent
from chaekgil.geo import Latitude, Longitude
from chaekgil.nearby import RadiusParameter, get_circle_parameters, select_nearby

router = APIRouter(tags=["events"])

NEARBY_EVENTS_QUERY = select_nearby(EventRecord).where(EventRecord.end_date >= bindparam("today"))


@router.get("/events")
def list_nearby_events(
    session: SessionDependency,
    today: TodayDependency,
    lat: Latitude,
    lng: Longitude,
    radius: RadiusParameter = 2000,
) -> list[NearbyEvent]:
    """The nearest 100 events that have not ended in Korean time, nearest first."""
    parameters = {**get_circle_parameters(lat, lng, radius), "today": today}
    result = session.execute(NEARBY_EVENTS_QUERY, parameters)
    return [NearbyEvent.model_validate(record) for record in result.mappings()]
