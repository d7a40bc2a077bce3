from datetime import date
from enum import StrEnum
from typing import Annotated

from chaekgil.events.models import EventRecord
from chaekgil.imports.cells import LatitudeCell, LongitudeCell, Text, WebUrl, accept_synonyms
from chaekgil.imports.rows import DatedCsvRow, hash_identity
from chaekgil.schemas import Omittable, Schema


class EventKind(StrEnum):
    PERFORMANCE = "performance"
    EXHIBITION = "exhibition"


KIND_SYNONYMS = {"공연": EventKind.PERFORMANCE, "전시": EventKind.EXHIBITION}


class NearbyEvent(Schema):
    id: str
    title: str
    kind: EventKind
    venue: str
    lat: float
    lng: float
    start_date: date
    end_date: date
    distance_meters: int
    poster_url: Omittable[str] = None
    price: Omittable[str] = None
    url: Omittable[str] = None


class EventRow(DatedCsvRow):
    record_type = EventRecord

    title: Text
    kind: Annotated[EventKind, accept_synonyms(KIND_SYNONYMS)]
    venue: Text
    lat: LatitudeCell
    lng: LongitudeCell
    price: Text | None = None
    url: WebUrl | None = None
    poster_url: WebUrl | None = None

    def get_id(self) -> str:
        return hash_identity(self.title, self.venue, self.start_date)
