"""Expansion of the `closures` entries of a library into dates."""

import re
from datetime import date, timedelta

from chaekgil.catalog.holiday_calendar import find_holiday_dates

MAX_RANGE_DAYS = 3 * 366
# Validates annual dates, so that 02-29 is accepted.
LEAP_YEAR = 2000

HOLIDAY_NAMES_BY_KEYWORD = {"seollalDay": "Korean New Year", "chuseokDay": "Chuseok"}

_DATE_RANGE = re.compile(r"(\d{4}-\d\d-\d\d)(?:\.\.(\d{4}-\d\d-\d\d))?")
_ANNUAL_RANGE = re.compile(r"(\d\d-\d\d)(?:\.\.(\d\d-\d\d))?")


def expand_closure(entry: str, years: range) -> list[date]:
    """Return the dates of one entry; annual entries repeat in years. Raises ValueError."""
    if entry in HOLIDAY_NAMES_BY_KEYWORD:
        return find_holiday_dates(HOLIDAY_NAMES_BY_KEYWORD[entry], years)
    if match := _DATE_RANGE.fullmatch(entry):
        return _expand_range(date.fromisoformat(match[1]), date.fromisoformat(match[2] or match[1]))
    if match := _ANNUAL_RANGE.fullmatch(entry):
        return _expand_annual_range(match[1], match[2] or match[1], years)
    raise ValueError(
        "expected YYYY-MM-DD, MM-DD, a range of either joined by '..', seollalDay or chuseokDay"
    )


def _expand_range(first: date, last: date) -> list[date]:
    day_count = (last - first).days + 1
    if day_count < 1:
        raise ValueError("the range ends before it starts")
    if day_count > MAX_RANGE_DAYS:
        raise ValueError(f"the range is longer than {MAX_RANGE_DAYS} days")
    return [first + timedelta(days=offset) for offset in range(day_count)]


def _expand_annual_range(first: str, last: str, years: range) -> list[date]:
    for month_day in (first, last):
        date.fromisoformat(f"{LEAP_YEAR}-{month_day}")

    def is_in_range(month_day: str) -> bool:
        if first <= last:
            return first <= month_day <= last
        # The range wraps around the new year, as 12-30..01-02 does.
        return month_day >= first or month_day <= last

    days = (day for year in years for day in _expand_range(date(year, 1, 1), date(year, 12, 31)))
    return [day for day in days if is_in_range(day.isoformat()[5:])]
