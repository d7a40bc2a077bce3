"""Resolves the day and time tokens of a question to a ScheduleCondition."""

from dataclasses import replace
from datetime import date, datetime
from itertools import groupby

from chaekgil.assistant.conditions import ScheduleCondition, TimeCondition, TimeRelation
from chaekgil.assistant.date_parser import DAY_CATEGORIES, DateParser, list_dates
from chaekgil.assistant.negation import LOCATION_CATEGORIES
from chaekgil.assistant.scanner import (
    Sentence,
    Token,
    UnresolvableTokenError,
    has_category,
    list_values,
)
from chaekgil.catalog.schemas import PublicHoliday

TIME_CATEGORIES = {"clock", "period", "unsupportedSchedule"}
PERIOD_CONDITIONS = {
    "early": [TimeCondition("at", "09:00")],
    "morning": [TimeCondition("before", "12:00")],
    "afternoon": [TimeCondition("after", "13:00")],
    "late": [TimeCondition("until", "20:00")],
    "allDay": [TimeCondition("at", "00:00"), TimeCondition("until", "24:00")],
}
# Without am or pm, an earlier hour than this is in the afternoon.
FIRST_MORNING_HOUR = 8


def parse_schedule(
    tokens: list[Token],
    sentence: Sentence,
    now: datetime,
    default_date: date | None,
    public_holidays: list[PublicHoliday],
) -> ScheduleCondition | None:
    """default_date applies when the question asks about opening without naming a day."""
    _refuse_unsupported_schedule(tokens)
    dates = DateParser(sentence, now.date(), public_holidays).parse_dates(tokens)
    times = _parse_times(tokens, sentence, now)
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
        dates = list_dates(now.date(), 7) if accepts_any_date else [default_date or now.date()]
    return ScheduleCondition(tuple(dates), accepts_any_date, expects_closed, tuple(times))


def _refuse_unsupported_schedule(tokens: list[Token]) -> None:
    """Ignoring "next month" would return the libraries of another day, so it is refused."""
    for token in tokens:
        if token.category == "unsupportedSchedule":
            raise UnresolvableTokenError(token)

    # The query has one schedule for all its areas, unlike "Seoul on Friday or Busan on Sunday".
    days_and_areas = [
        token
        for token in tokens
        if token.category in DAY_CATEGORIES | LOCATION_CATEGORIES and not token.is_negated
    ]
    groups = groupby(days_and_areas, lambda token: token.category in DAY_CATEGORIES)
    first_tokens = [next(group) for _, group in groups]
    if len(first_tokens) >= 4:
        raise UnresolvableTokenError(replace(first_tokens[2], end=days_and_areas[-1].end))


def _accepts_any_date(tokens: list[Token]) -> bool:
    categories = {token.category for token in tokens} & DAY_CATEGORIES
    return has_category(tokens, "or", "workweek") or categories == {"week"}


def _parse_times(tokens: list[Token], sentence: Sentence, now: datetime) -> list[TimeCondition]:
    periods = list_values(tokens, "period")
    clock_times = [
        _parse_clock(token, sentence, periods) for token in tokens if token.category == "clock"
    ]
    if clock_times:
        return clock_times
    if has_category(tokens, "now") and not periods:
        return [TimeCondition("at", now.strftime("%H:%M"))]
    return [condition for period in periods for condition in PERIOD_CONDITIONS[period]]


def _parse_clock(token: Token, sentence: Sentence, periods: list[str]) -> TimeCondition:
    groups = token.groups
    hour = sentence.parse_number(groups["hour"])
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
    elif hour == 12 and ("am" in groups or "late" in periods):
        hour = 24
    if minute >= 60 or (hour, minute) > (24, 0):
        raise UnresolvableTokenError(token)
    return TimeCondition(relation, f"{hour:02}:{minute:02}")
