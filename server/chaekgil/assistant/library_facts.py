"""Answers a question about one library from its catalog entry."""

from collections.abc import Iterator
from datetime import date, timedelta
from itertools import groupby
from typing import cast

from chaekgil.assistant.conditions import Conditions, is_for_children
from chaekgil.assistant.phrasebook import Phrasebook
from chaekgil.catalog.enums import HolidayKind
from chaekgil.catalog.schedule import get_day_schedule
from chaekgil.catalog.schemas import DayHours, Library, PublicHoliday, WeekdayKey

WEEKDAYS_FROM_MONDAY = (1, 2, 3, 4, 5, 6, 0)
CLOSING_DAY_SEARCH_DAYS = 62


def describe_library(
    library: Library,
    topics: tuple[str, ...],
    conditions: Conditions,
    public_holidays: list[PublicHoliday],
    phrasebook: Phrasebook,
) -> str:
    """The name, then one bullet a fact. A question with no topic gets the summary."""
    lines: list[str] = []
    if "hours" in topics:
        lines += _describe_hours(library, conditions, public_holidays, phrasebook)
    if "closingDays" in topics:
        lines += _describe_closing_days(library, public_holidays, phrasebook)
    if library.hours_note and {"hours", "closingDays"} & set(topics):
        lines.append(phrasebook.localize_text(library.hours_note))
    if "parking" in topics:
        lines.append(phrasebook.format_phrase(f"facts.parking.{library.parking or 'unknown'}"))
    if "address" in topics:
        address = phrasebook.localize_text(library.address_i18n)
        lines.append(phrasebook.format_phrase("facts.address", address=address))
    if "phone" in topics:
        key = "facts.phone" if library.phone else "facts.phoneUnknown"
        lines.append(phrasebook.format_phrase(key, phone=library.phone))
    lines += _describe_facilities(library, conditions, phrasebook)

    name = phrasebook.localize_text(library.name_i18n)
    if not lines:
        return f"{name}\n{phrasebook.localize_text(library.summary_i18n)}"
    return "\n• ".join([name, *lines])


def _describe_hours(
    library: Library,
    conditions: Conditions,
    public_holidays: list[PublicHoliday],
    phrasebook: Phrasebook,
) -> Iterator[str]:
    if conditions.schedule and not conditions.schedule.accepts_any_date:
        for day in conditions.schedule.dates:
            yield _describe_day(library, day, public_holidays, phrasebook)
        return

    def describe_weekday(weekday: int) -> str:
        if weekday in _list_closed_weekdays(library):
            return phrasebook.format_phrase("facts.closed")
        if hours := library.weekly_hours.get(cast(WeekdayKey, str(weekday))):
            return _format_hours(hours, phrasebook)
        return phrasebook.format_phrase("facts.unknown")

    for hours_text, weekdays in groupby(WEEKDAYS_FROM_MONDAY, describe_weekday):
        first, *others = [phrasebook.format_phrase(f"weekdays.{weekday}") for weekday in weekdays]
        if others:
            first = phrasebook.format_phrase("facts.weekdayRange", first=first, last=others[-1])
        yield phrasebook.format_phrase("facts.weeklyHours", weekdays=first, hours=hours_text)


def _describe_day(
    library: Library, day: date, public_holidays: list[PublicHoliday], phrasebook: Phrasebook
) -> str:
    schedule = get_day_schedule(library, public_holidays, day)
    return phrasebook.format_phrase(
        f"facts.day{schedule.state.capitalize()}",
        date=phrasebook.format_date(day),
        hours=schedule.hours and _format_hours(schedule.hours, phrasebook),
    )


def _format_hours(hours: DayHours, phrasebook: Phrasebook) -> str:
    text = f"{hours.open}–{hours.close}"
    if hours.break_time is None:
        return text
    return phrasebook.format_phrase("facts.withBreak", hours=text, **hours.break_time.model_dump())


def _list_closed_weekdays(library: Library) -> list[int]:
    weekdays = {rule.weekday for rule in library.closing_rules if rule.type == "weekly"}
    weekdays |= {int(key) for key, hours in library.weekly_hours.items() if hours is None}
    return [weekday for weekday in WEEKDAYS_FROM_MONDAY if weekday in weekdays]


def _describe_closing_days(
    library: Library, public_holidays: list[PublicHoliday], phrasebook: Phrasebook
) -> Iterator[str]:
    if rules := list(_describe_closing_rules(library, public_holidays, phrasebook)):
        text = phrasebook.join_items("list", rules)
        yield phrasebook.format_phrase("facts.closingDays", rules=text)
    else:
        yield phrasebook.format_phrase("facts.closingDaysUnknown")
    for offset in range(CLOSING_DAY_SEARCH_DAYS):
        day = phrasebook.today + timedelta(days=offset)
        if get_day_schedule(library, public_holidays, day).state == "closed":
            yield phrasebook.format_phrase("facts.nextClosingDay", date=phrasebook.format_date(day))
            return


def _describe_closing_rules(
    library: Library, public_holidays: list[PublicHoliday], phrasebook: Phrasebook
) -> Iterator[str]:
    for weekday in _list_closed_weekdays(library):
        name = phrasebook.format_phrase(f"weekdays.{weekday}")
        yield phrasebook.format_phrase("facts.weekly", weekday=name)
    monthly_rules = [rule for rule in library.closing_rules if rule.type == "nthWeekday"]
    for rule_weekday, rules in groupby(monthly_rules, lambda rule: rule.weekday):
        yield phrasebook.format_phrase(
            "facts.nthWeekday",
            ordinals=phrasebook.join_phrases(
                "ordinal", "facts.ordinals", (rule.nth for rule in rules)
            ),
            weekday=phrasebook.format_phrase(f"weekdays.{rule_weekday}"),
        )
    for rule in library.closing_rules:
        if rule.type == "publicHoliday" and rule.holiday_kinds is None:
            yield phrasebook.format_phrase("facts.publicHolidays")
        elif rule.holiday_kinds:
            names = _list_holiday_names(rule.holiday_kinds, public_holidays, phrasebook)
            text = phrasebook.join_items("list", names)
            yield phrasebook.format_phrase("facts.namedHolidays", holidays=text)


def _list_holiday_names(
    kinds: list[HolidayKind], public_holidays: list[PublicHoliday], phrasebook: Phrasebook
) -> Iterator[str]:
    for kind in kinds:
        names = [
            phrasebook.localize_text(holiday.name_i18n)
            for holiday in public_holidays
            if holiday.kind == kind
        ]
        # The longer names are those of substitute days.
        if names:
            yield min(names, key=len)


def _describe_facilities(
    library: Library, conditions: Conditions, phrasebook: Phrasebook
) -> Iterator[str]:
    if conditions.is_for_children:
        is_listed = is_for_children(library)
        yield phrasebook.format_phrase(f"facts.children{'Listed' if is_listed else 'NotListed'}")
    amenities = conditions.amenities + conditions.excluded_amenities
    for key, selected in (
        ("amenitiesListed", [item for item in amenities if item in library.amenities]),
        ("amenitiesNotListed", [item for item in amenities if item not in library.amenities]),
    ):
        if selected:
            text = phrasebook.join_phrases("all", "amenities", selected)
            yield phrasebook.format_phrase(f"facts.{key}", amenities=text)
