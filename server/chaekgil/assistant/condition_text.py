"""Puts the conditions that a query applied into words."""

from collections.abc import Iterator

from chaekgil.assistant.catalog_index import CatalogIndex
from chaekgil.assistant.conditions import Area, ScheduleCondition
from chaekgil.assistant.phrasebook import Phrasebook
from chaekgil.assistant.query import Query


def describe_conditions(query: Query) -> str:
    return query.phrasebook.join_items("condition", _list_descriptions(query))


def describe_dates(schedule: ScheduleCondition, phrasebook: Phrasebook) -> str:
    dates = schedule.dates
    mode = "any" if schedule.accepts_any_date else "all"
    texts = [phrasebook.format_date(day) for day in dates]
    is_consecutive = (dates[-1] - dates[0]).days == len(dates) - 1
    if len(dates) > 2 and is_consecutive:
        return phrasebook.format_phrase(f"dateRange.{mode}", first=texts[0], last=texts[-1])
    if schedule.accepts_any_date and {day.isoweekday() for day in dates} == {1, 2, 3, 4, 5}:
        return phrasebook.format_phrase("dateRange.weekday", first=texts[0], last=texts[-1])
    return phrasebook.join_items(mode, texts)


def _list_descriptions(query: Query) -> Iterator[str]:
    question, index, phrasebook = query.question, query.index, query.phrasebook
    conditions = question.conditions

    def describe(key: str, **values: str) -> str:
        return phrasebook.format_phrase(f"conditions.{key}", **values)

    if question.name_fragment:
        yield describe("name", name=phrasebook.format_phrase("quote", text=question.name_fragment))
    if conditions.areas:
        areas = _list_area_names(conditions.areas, index, phrasebook)
        yield describe("areas", areas=phrasebook.join_items("any", areas))
    if conditions.excluded_areas:
        areas = _list_area_names(conditions.excluded_areas, index, phrasebook)
        yield describe("excludedAreas", areas=phrasebook.join_items("all", areas))
    if conditions.kinds:
        separator = "any" if conditions.accepts_any_kind else "condition"
        yield phrasebook.join_phrases(separator, "kinds", conditions.kinds)
    if conditions.excluded_kinds:
        kinds = phrasebook.join_phrases("any", "kinds", conditions.excluded_kinds)
        yield describe("excluded", items=kinds)
    for library_id in conditions.excluded_ids:
        name = phrasebook.localize_text(index.libraries_by_id[library_id].name_i18n)
        yield describe("excluded", items=name)
    if conditions.is_for_children:
        yield describe("children")
    if values := conditions.parking_values:
        yield describe(f"parking.{values[0] if len(values) == 1 else 'any'}")
    if conditions.amenities:
        amenities = phrasebook.join_phrases("all", "amenities", conditions.amenities)
        yield describe("amenities", amenities=amenities)
    if conditions.excluded_amenities:
        amenities = phrasebook.join_phrases("any", "amenities", conditions.excluded_amenities)
        yield describe("excludedAmenities", amenities=amenities)
    if schedule := conditions.schedule:
        times = (describe(f"times.{item.relation}", time=item.time) for item in schedule.times)
        key = "closed" if schedule.expects_closed else "openAtTimes" if schedule.times else "open"
        dates = describe_dates(schedule, phrasebook)
        yield describe(key, dates=dates, times=phrasebook.join_items("list", times))


def _list_area_names(
    areas: tuple[Area, ...], index: CatalogIndex, phrasebook: Phrasebook
) -> Iterator[str]:
    for area in areas:
        region = phrasebook.format_phrase(f"regions.{area.region}") if area.region else ""
        district = area.district or ""
        if district in index.districts_by_name:
            district = phrasebook.localize_text(index.districts_by_name[district])
        if region and district:
            yield phrasebook.format_phrase("area", region=region, district=district)
        else:
            yield region or district
