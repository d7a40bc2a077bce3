"""The conditions of a catalog query, and the test of a library against them."""

from dataclasses import dataclass
from datetime import date
from typing import Literal

from chaekgil.catalog.enums import Amenity, KindTag
from chaekgil.catalog.schedule import get_day_schedule
from chaekgil.catalog.schemas import DayHours, Library, PublicHoliday

CHILDREN_KINDS = (KindTag.CHILDREN, KindTag.PICTURE_BOOK)

TimeRelation = Literal["at", "until", "after", "before"]


@dataclass(frozen=True)
class TimeCondition:
    relation: TimeRelation
    time: str


@dataclass(frozen=True)
class ScheduleCondition:
    dates: tuple[date, ...]
    accepts_any_date: bool = False
    expects_closed: bool = False
    times: tuple[TimeCondition, ...] = ()

    @property
    def target_date(self) -> date | None:
        """A date on which every match meets this condition."""
        return None if self.accepts_any_date else self.dates[0]


@dataclass(frozen=True)
class Area:
    """A region, a district by its Korean name, or a district within a region."""

    region: str | None = None
    district: str | None = None


@dataclass(frozen=True)
class Conditions:
    schedule: ScheduleCondition | None = None
    areas: tuple[Area, ...] = ()
    excluded_areas: tuple[Area, ...] = ()
    kinds: tuple[str, ...] = ()
    accepts_any_kind: bool = False
    excluded_kinds: tuple[str, ...] = ()
    is_for_children: bool = False
    parking_values: tuple[str, ...] = ()
    amenities: tuple[str, ...] = ()
    excluded_amenities: tuple[str, ...] = ()
    excluded_ids: tuple[str, ...] = ()


def meets_conditions(
    library: Library, conditions: Conditions, public_holidays: list[PublicHoliday]
) -> bool:
    """Unknown hours or parking never meet a condition on them."""
    combine_kinds = any if conditions.accepts_any_kind else all
    return (
        library.id not in conditions.excluded_ids
        and (not conditions.areas or is_in_any_area(library, conditions.areas))
        and not is_in_any_area(library, conditions.excluded_areas)
        and combine_kinds(kind in library.kind_tags for kind in conditions.kinds)
        and not any(kind in library.kind_tags for kind in conditions.excluded_kinds)
        and (not conditions.is_for_children or is_for_children(library))
        and (not conditions.parking_values or library.parking in conditions.parking_values)
        and all(amenity in library.amenities for amenity in conditions.amenities)
        and not any(amenity in library.amenities for amenity in conditions.excluded_amenities)
        and (
            not conditions.schedule or meets_schedule(library, conditions.schedule, public_holidays)
        )
    )


def is_for_children(library: Library) -> bool:
    return Amenity.CHILDREN_ROOM in library.amenities or any(
        kind in CHILDREN_KINDS for kind in library.kind_tags
    )


def is_in_any_area(library: Library, areas: tuple[Area, ...]) -> bool:
    return any(
        area.region in (None, library.region) and area.district in (None, library.district_i18n.ko)
        for area in areas
    )


def meets_schedule(
    library: Library, condition: ScheduleCondition, public_holidays: list[PublicHoliday]
) -> bool:
    def meets_on_date(day: date) -> bool:
        schedule = get_day_schedule(library, public_holidays, day)
        if condition.expects_closed:
            return schedule.state == "closed"
        hours = schedule.hours
        return hours is not None and all(_meets_time(hours, time) for time in condition.times)

    combine_dates = any if condition.accepts_any_date else all
    return combine_dates(meets_on_date(day) for day in condition.dates)


def _meets_time(hours: DayHours, condition: TimeCondition) -> bool:
    time = condition.time
    match condition.relation:
        case "at":
            is_on_break = hours.break_time and hours.break_time.start <= time < hours.break_time.end
            return hours.open <= time < hours.close and not is_on_break
        case "until":
            return hours.open < time <= hours.close
        case "after":
            return time < hours.close
        case "before":
            return hours.open < time
