"""Resolves the day and time tokens of a question to a ScheduleCondition."""

from datetime import date, datetime, timedelta

from chaekgil.assistant.conditions import ScheduleCondition, TimeCondition, TimeRelation
from chaekgil.assistant.scanner import Token, has_category, list_values
from chaekgil.catalog.schemas import PublicHoliday

DAY_CATEGORIES = {
    *("dayOffset", "now", "weekday", "weekend", "workweek", "everyDay", "week", "date", "holiday")
}
TIME_CATEGORIES = {"clock", "period"}
PERIOD_CONDITIONS = {
    "early": [TimeCondition("at", "09:00")],
    "morning": [TimeCondition("before", "12:00")],
    "afternoon": [TimeCondition("after", "13:00")],
    "late": [TimeCondition("until", "20:00")],
    "allDay": [TimeCondition("at", "00:00"), TimeCondition("until", "24:00")],
}
WEEK = timedelta(days=7)
SATURDAY_INDEX = 5
# Without am or pm, an earlier hour than this is in the afternoon.
FIRST_MORNING_HOUR = 8


class UnresolvableTokenError(Exception):
    """A token states a condition that has no meaning, such as February 30."""

    def __init__(self, token: Token) -> None:
        self.token = token


def parse_schedule(
    tokens: list[Token],
    numbers: dict[str, int],
    now: datetime,
    default_date: date | None,
    public_holidays: list[PublicHoliday],
) -> ScheduleCondition | None:
    """default_date applies when the question asks about opening without naming a day."""
    dates = _parse_dates(tokens, numbers, now.date(), public_holidays)
    times = _parse_times(tokens, numbers, now)
    negated = [
        token
        for token in tokens
        if token.is_negated
        and (token.category in TIME_CATEGORIES or (token.category in DAY_CATEGORIES and not dates))
    ]
    if negated:
        raise UnresolvableTokenError(negated[0])

    state_tokens = [token for token in tokens if token.category in {"open", "closed"}]
    if not (dates or times or state_tokens):
        return None
    closed_tokens = [
        token for token in state_tokens if (token.category == "closed") != token.is_negated
    ]
    # The query has one state for all its dates, and no form for "closed at 20:00".
    has_mixed_states = len(closed_tokens) < len(state_tokens) and len(dates) > 1
    if closed_tokens and (times or has_mixed_states):
        raise UnresolvableTokenError(closed_tokens[0])

    expects_closed = bool(closed_tokens) and closed_tokens == state_tokens
    accepts_any_date = len(dates) > 1 and _accepts_any_date(tokens)
    if not dates:
        is_habitual = bool(times) and all(time.relation != "at" for time in times)
        accepts_any_date = is_habitual and default_date is None
        dates = _list_dates(now.date(), 7) if accepts_any_date else [default_date or now.date()]
    return ScheduleCondition(tuple(dates), accepts_any_date, expects_closed, tuple(times))


def _accepts_any_date(tokens: list[Token]) -> bool:
    categories = {token.category for token in tokens} & DAY_CATEGORIES
    return has_category(tokens, "or", "workweek") or categories == {"week"}


def _parse_dates(
    tokens: list[Token], numbers: dict[str, int], today: date, holidays: list[PublicHoliday]
) -> list[date]:
    day_tokens = [
        token for token in tokens if token.category in DAY_CATEGORIES and not token.is_negated
    ]
    week_offset = max(map(int, list_values(day_tokens, "week")), default=0)
    start = today if week_offset == 0 else today - timedelta(days=today.weekday()) + WEEK
    remaining_week = _list_dates(start, 7 - start.weekday())

    exact_dates: set[date] = set()
    weekday_dates: set[date] = set()
    span_dates: set[date] = set()
    for token in day_tokens:
        match token.category:
            case "now":
                exact_dates.add(today)
            case "dayOffset":
                offset = _parse_number(token.value or token.groups["count"], numbers)
                exact_dates.add(today + timedelta(days=offset))
            case "date":
                exact_dates.add(_parse_calendar_date(token, numbers, today))
            case "holiday":
                span_dates.update(_find_holiday_dates(token, holidays, today))
            case "weekday":
                days_ahead = (int(token.value) - start.isoweekday()) % 7
                weekday_dates.add(start + timedelta(days=days_ahead))
            case "weekend":
                span_dates.update(day for day in remaining_week if day.weekday() >= SATURDAY_INDEX)
            case "workweek":
                span_dates.update(
                    day for day in _list_dates(start, 7) if day.weekday() < SATURDAY_INDEX
                )
            case "everyDay":
                span_dates.update(_list_dates(start, 7))

    # In "Sunday, January 24" the weekday only describes the date.
    exact_weekdays = {day.weekday() for day in exact_dates}
    dates = exact_dates | {day for day in weekday_dates if day.weekday() not in exact_weekdays}
    # In "this weekend, on Saturday" the day narrows the span.
    if not dates or not dates <= span_dates:
        dates |= span_dates
    return sorted(dates) or (remaining_week if has_category(day_tokens, "week") else [])


def _parse_calendar_date(token: Token, numbers: dict[str, int], today: date) -> date:
    """Return the first date from today on that has the stated day and month."""
    parts = {name: _parse_number(text, numbers) for name, text in token.groups.items()}
    first_date = date(parts["year"], 1, 1) if "year" in parts else today
    for day in _list_dates(first_date, 366):
        if all(getattr(day, name) == number for name, number in parts.items()):
            return day
    raise UnresolvableTokenError(token)


def _find_holiday_dates(token: Token, holidays: list[PublicHoliday], today: date) -> list[date]:
    """Return the next holiday, with the adjacent days of the same holiday."""
    upcoming = [
        holiday
        for holiday in holidays
        if holiday.date >= today and token.value in ("", holiday.kind)
    ]
    if not upcoming:
        raise UnresolvableTokenError(token)
    first = min(upcoming, key=lambda holiday: holiday.date)
    dates_of_kind = {holiday.date for holiday in upcoming if holiday.kind == first.kind}
    dates = [first.date]
    while (next_date := dates[-1] + timedelta(days=1)) in dates_of_kind:
        dates.append(next_date)
    return dates


def _parse_times(
    tokens: list[Token], numbers: dict[str, int], now: datetime
) -> list[TimeCondition]:
    periods = list_values(tokens, "period")
    clock_times = [
        _parse_clock(token, numbers, periods) for token in tokens if token.category == "clock"
    ]
    if clock_times:
        return clock_times
    if has_category(tokens, "now") and not periods:
        return [TimeCondition("at", now.strftime("%H:%M"))]
    return [condition for period in periods for condition in PERIOD_CONDITIONS[period]]


def _parse_clock(token: Token, numbers: dict[str, int], periods: list[str]) -> TimeCondition:
    groups = token.groups
    hour = _parse_number(groups["hour"], numbers)
    minute = 30 if "half" in groups else int(groups.get("minute", 0))
    relations: tuple[TimeRelation, ...] = ("until", "after", "before")
    relation: TimeRelation = next((name for name in relations if name in groups), "at")

    is_morning = "am" in groups or groups["hour"].startswith("0") or "morning" in periods
    is_afternoon = "pm" in groups or (
        not is_morning
        and (hour < FIRST_MORNING_HOUR or relation in {"until", "after"} or "late" in periods)
    )
    if hour < 12 and is_afternoon:
        hour += 12
    elif hour == 12 and "am" in groups:
        hour = 24
    if minute >= 60 or (hour, minute) > (24, 0):
        raise UnresolvableTokenError(token)
    return TimeCondition(relation, f"{hour:02}:{minute:02}")


def _parse_number(text: str, numbers: dict[str, int]) -> int:
    return numbers.get(text.casefold()) or int(text)


def _list_dates(first_date: date, count: int) -> list[date]:
    return [first_date + timedelta(days=offset) for offset in range(count)]
