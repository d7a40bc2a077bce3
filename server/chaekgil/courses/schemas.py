import datetime
import re
import unicodedata
from typing import Annotated, Literal, Self

from pydantic import BeforeValidator, Field, StringConstraints, model_validator

from chaekgil.routing.schemas import Coordinate, WalkingPath
from chaekgil.schemas import Omittable, Schema

MAX_TITLE_LENGTH = 40
MAX_STOP_COUNT = 10

# White space and control characters. The app's courseTitle.ts uses the same set.
SEPARATOR_PATTERN = re.compile(r"[\s\ufeff\x00-\x1f\x7f-\x9f]+")


def normalize_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    return SEPARATOR_PATTERN.sub(" ", unicodedata.normalize("NFC", value)).strip()


# Lengths count Unicode code points after normalization.
Title = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH),
    BeforeValidator(normalize_text),
]
Name = Annotated[
    str, StringConstraints(min_length=1, max_length=300), BeforeValidator(normalize_text)
]
Address = Annotated[str, StringConstraints(max_length=500), BeforeValidator(normalize_text)]


class LibraryName(Schema):
    ko: Name
    en: Omittable[Name] = None
    ja: Omittable[Name] = None
    zh: Omittable[Name] = None


class LibrarySnapshot(Coordinate):
    """A copy of the library's name and position, so that a course outlives its catalog entry."""

    name_i18n: LibraryName


class Place(Coordinate):
    external_id: Name
    name: Name
    category: Literal["restaurant", "attraction"]
    address: Address


class StopLeg(Schema):
    """The walk from the previous stop. The first stop has none, and an estimate has no path."""

    leg_walk_minutes: Omittable[Annotated[int, Field(ge=1, le=20_000)]] = None
    leg_distance_meters: Omittable[Annotated[int, Field(ge=0, le=1_600_000)]] = None
    leg_path: Omittable[WalkingPath] = None
    is_leg_estimated: Omittable[bool] = None


class LibraryStop(StopLeg):
    kind: Literal["library"]
    library_id: Name
    library: LibrarySnapshot

    @property
    def key(self) -> tuple[str, str]:
        return self.kind, self.library_id

    @property
    def coordinate(self) -> Coordinate:
        return self.library


class PlaceStop(StopLeg):
    kind: Literal["place"]
    place: Place

    @property
    def key(self) -> tuple[str, str]:
        return self.kind, self.place.external_id

    @property
    def coordinate(self) -> Coordinate:
        return self.place


CourseStop = Annotated[LibraryStop | PlaceStop, Field(discriminator="kind")]


class CourseContent(Schema):
    """`stops` is in visiting order, has a library, and has no stop twice."""

    title: Title
    date: Omittable[datetime.date] = None
    stops: list[CourseStop] = Field(min_length=1, max_length=MAX_STOP_COUNT)

    @model_validator(mode="after")
    def validate_stops(self) -> Self:
        if not any(stop.kind == "library" for stop in self.stops):
            raise ValueError("stops must contain a stop of kind 'library'")
        if len({stop.key for stop in self.stops}) < len(self.stops):
            raise ValueError("stops must not contain a library or a place twice")
        for index, stop in enumerate(self.stops[1:], start=1):
            if stop.leg_walk_minutes is None or stop.leg_distance_meters is None:
                raise ValueError(f"stops[{index}] must have legWalkMinutes and legDistanceMeters")
            if (stop.leg_path is None) != bool(stop.is_leg_estimated):
                raise ValueError(f"stops[{index}] must have either legPath or isLegEstimated")
        return self


class CourseShare(Schema):
    share_id: str
