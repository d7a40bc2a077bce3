import re
from enum import StrEnum
from typing import Annotated

from pydantic import Field, field_validator

from chaekgil.imports.cells import LatitudeCell, LongitudeCell, Text, accept_synonyms
from chaekgil.imports.rows import CsvRow
from chaekgil.places.models import PlaceRecord
from chaekgil.schemas import Schema


class PlaceCategory(StrEnum):
    RESTAURANT = "restaurant"
    ATTRACTION = "attraction"


CATEGORY_SYNONYMS = {"음식점": PlaceCategory.RESTAURANT, "관광지": PlaceCategory.ATTRACTION}


class NearbyPlace(Schema):
    external_id: str
    name: str
    category: PlaceCategory
    lat: float
    lng: float
    address: str
    distance_meters: int


class PlaceRow(CsvRow):
    record_type = PlaceRecord

    external_id: Annotated[Text, Field(exclude=True)]
    name: Text
    category: Annotated[PlaceCategory, accept_synonyms(CATEGORY_SYNONYMS)]
    lat: LatitudeCell
    lng: LongitudeCell
    address: Text

    @field_validator("external_id")
    @classmethod
    def refuse_formatted_number(cls, external_id: str) -> str:
        # Such an id would add a second copy of the place instead of updating it.
        if re.fullmatch(r"\d+([.,]\d+)+(E\+\d+)?", external_id, re.IGNORECASE):
            raise ValueError("the id is formatted as a number; format the column as text")
        return external_id

    def get_id(self) -> str:
        return self.external_id
