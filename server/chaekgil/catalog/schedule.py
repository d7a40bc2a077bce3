"""A library's schedule on one date.

The app has the same logic in src/domain/schedule.ts; test-cases/schedule.json tests both.
"""

from calendar import monthrange
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Literal, cast

from chaekgil.catalog.schemas import ClosingRule, DayHours, Library, PublicHoliday, WeekdayKey

ClosureReason = Literal["closureDate", "holiday", "weekly", "nthWeekday"]


@dataclass(frozen=True)
class DaySchedule:
    """`hours` is set when open, `reason` when closed, and `holiday` when one decided the day."""

    state: Literal["open", "closed", "unknown"]
    hours: DayHours | None = None
    reason: ClosureReason | None = None
    holiday: PublicHoliday | None = None


def get_day_schedule(
    library: Library, public_holidays: Sequence[PublicHoliday], day: date
) -> DaySchedule:
    """The first match decides, in the order of the checks below."""
    for opening in library.special_openings:
        if opening.date == day:
            return DaySchedule("open", hours=DayHours(open=opening.open, close=opening.close))
    if day in library.holiday_closures:
        return DaySchedule("closed", reason="closureDate")

    day_holidays = [holiday for holiday in public_holidays if holiday.date == day]
    for rule in library.closing_rules:
        if closure := _match_closing_rule(rule, day, day_holidays):
            return closure

    weekday_key = cast(WeekdayKey, str(get_weekday(day)))
    hours = library.weekly_hours.get(weekday_key)
    if hours is None and weekday_key in library.weekly_hours:
        return DaySchedule("closed", reason="weekly")
    if day_holidays:
        state: Literal["open", "unknown"] = "open" if library.holiday_hours else "unknown"
        return DaySchedule(state, hours=library.holiday_hours, holiday=day_holidays[0])

    is_past_calendar = all(holiday.date.year < day.year for holiday in public_holidays)
    if hours is None or (is_past_calendar and _depends_on_calendar(library, hours)):
        return DaySchedule("unknown")
    return DaySchedule("open", hours=hours)


def get_weekday(day: date) -> int:
    """Return 0 for Sunday to 6 for Saturday, as the dataset counts."""
    return day.isoweekday() % 7


def _match_closing_rule(
    rule: ClosingRule, day: date, day_holidays: Sequence[PublicHoliday]
) -> DaySchedule | None:
    if rule.type == "publicHoliday":
        for holiday in day_holidays:
            if rule.holiday_kinds is None or holiday.kind in rule.holiday_kinds:
                return DaySchedule("closed", reason="holiday", holiday=holiday)
        return None
    if rule.weekday != get_weekday(day):
        return None
    if rule.type == "weekly":
        return DaySchedule("closed", reason="weekly")

    occurrence = (day.day - 1) // 7 + 1
    is_last_occurrence = day.day + 7 > monthrange(day.year, day.month)[1]
    if rule.nth == occurrence or (rule.nth == -1 and is_last_occurrence):
        return DaySchedule("closed", reason="nthWeekday")
    return None


def _depends_on_calendar(library: Library, weekday_hours: DayHours) -> bool:
    # Annual closures count too: publishing expands them only for the calendar's years.
    return (
        bool(library.holiday_closures)
        or any(rule.type == "publicHoliday" for rule in library.closing_rules)
        or library.holiday_hours != weekday_hours
    )
