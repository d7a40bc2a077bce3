"""Resolves the day tokens of a question to dates."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from itertools import pairwise

from chaekgil.assistant.scanner import Sentence, Token, UnresolvableTokenError, has_category
from chaekgil.catalog.schedule import get_weekday
from chaekgil.catalog.schemas import PublicHoliday

SPAN_CATEGORIES = {"weekend", "workweek", "everyDay", "holiday"}
DAY_CATEGORIES = SPAN_CATEGORIES | {"dayOffset", "now", "weekday", "week", "date"}
SATURDAY_INDEX = 5
MAX_RANGE_DAYS = 31


@dataclass(frozen=True)
class DateParser:
    sentence: Sentence
    today: date
    public_holidays: list[PublicHoliday]

    def parse_dates(self, tokens: list[Token]) -> list[date]:
        day_tokens = [token for token in tokens if token.category in DAY_CATEGORIES]
        stated_tokens = [token for token in day_tokens if not token.is_negated]
        exact_dates: set[date] = set()
        weekday_dates: set[date] = set()
        span_dates: set[date] = set()

        # A week applies to the days after it, or to all of them as in "Monday next week".
        week_tokens = [token for token in stated_tokens if token.category == "week"]
        is_week_last = len(week_tokens) == 1 and stated_tokens[-1] is week_tokens[0]
        week_start = self._get_week_start(week_tokens[0]) if is_week_last else self.today
        for token, range_end in self._pair_range_ends(day_tokens):
            if token.is_negated:
                continue
            if token.category == "week":
                week_start = self._get_week_start(token)
            elif range_end:
                span_dates.update(self._resolve_range(token, range_end, week_start))
            elif token.category in SPAN_CATEGORIES:
                span_dates.update(self._resolve_token(token, week_start))
            elif token.category == "weekday":
                weekday_dates.update(self._resolve_token(token, week_start))
            else:
                exact_dates.update(self._resolve_token(token, week_start))

        # In "Sunday, January 24" the weekday only describes the date.
        exact_weekdays = {day.weekday() for day in exact_dates}
        dates = exact_dates | {day for day in weekday_dates if day.weekday() not in exact_weekdays}
        if not dates and not span_dates and has_category(stated_tokens, "week"):
            span_dates.update(_list_remaining_week(week_start))
        # In "this weekend, on Saturday" the day narrows the span.
        if not dates or not dates <= span_dates:
            negated_tokens = [token for token in day_tokens if token.is_negated]
            dates |= {day for day in span_dates if not self._is_excluded(day, negated_tokens)}
        return sorted(dates)

    def _get_week_start(self, token: Token) -> date:
        """The current week starts today, and a later one on its Monday."""
        monday = self.today - timedelta(days=self.today.weekday())
        return max(self.today, monday + timedelta(weeks=int(token.value)))

    def _pair_range_ends(self, tokens: list[Token]) -> list[tuple[Token, Token | None]]:
        """Pair the start of each range with its end, and every other token with None."""
        ends_by_start = {
            first.start: last for first, last in pairwise(tokens) if self._is_range(first, last)
        }
        ends = list(ends_by_start.values())
        return [(token, ends_by_start.get(token.start)) for token in tokens if token not in ends]

    def _is_range(self, first: Token, last: Token) -> bool:
        connector = self.sentence.text[first.end : last.start].strip()
        patterns = self.sentence.vocabulary.range_patterns
        is_connected = any(pattern.fullmatch(connector) for pattern in patterns)
        is_negated = first.is_negated or last.is_negated
        if is_connected and (is_negated or has_category([first, last], "week")):
            raise UnresolvableTokenError(replace(first, end=last.end))
        return is_connected

    def _resolve_range(self, first: Token, last: Token, week_start: date) -> list[date]:
        first_date = min(self._resolve_token(first, week_start))
        # The end counts from the start: on a Thursday, "Monday to Friday" does not end tomorrow.
        parser = replace(self, today=first_date) if last.category == "date" else self
        day_count = (max(parser._resolve_token(last, first_date)) - first_date).days + 1
        if not 1 <= day_count <= MAX_RANGE_DAYS:
            raise UnresolvableTokenError(replace(first, end=last.end))
        return list_dates(first_date, day_count)

    def _is_excluded(self, day: date, negated_tokens: list[Token]) -> bool:
        # Counting from day makes "except Monday" exclude a Monday of any week.
        return any(day in self._resolve_token(token, day) for token in negated_tokens)

    def _resolve_token(self, token: Token, week_start: date) -> list[date]:
        """Return at least one date. Weekdays and spans of weekdays count from week_start."""
        week = list_dates(week_start, 7)
        match token.category:
            case "now":
                return [self.today]
            case "dayOffset":
                offset = self.sentence.parse_number(token.value or token.groups["count"])
                return [self.today + timedelta(days=offset)]
            case "date":
                return [self._find_calendar_date(token)]
            case "holiday":
                return self._find_holiday_dates(token)
            case "weekday":
                return [day for day in week if get_weekday(day) == int(token.value)]
            case "weekend":
                remaining_week = _list_remaining_week(week_start)
                return [day for day in remaining_week if day.weekday() >= SATURDAY_INDEX]
            case "workweek":
                return [day for day in week if day.weekday() < SATURDAY_INDEX]
            case "week":
                return _list_remaining_week(self._get_week_start(token))
            case _:
                return week

    def _find_calendar_date(self, token: Token) -> date:
        """Return the first date from today on that has the stated day and month."""
        parts = {name: self.sentence.parse_number(text) for name, text in token.groups.items()}
        first_date = date(parts["year"], 1, 1) if "year" in parts else self.today
        for day in list_dates(first_date, 366):
            if all(getattr(day, name) == number for name, number in parts.items()):
                return day
        raise UnresolvableTokenError(token)

    def _find_holiday_dates(self, token: Token) -> list[date]:
        """Return the next holiday, with the adjacent days of the same holiday."""
        upcoming = [
            holiday
            for holiday in self.public_holidays
            if holiday.date >= self.today and token.value in ("", holiday.kind)
        ]
        if not upcoming:
            raise UnresolvableTokenError(token)
        first = min(upcoming, key=lambda holiday: holiday.date)
        dates_of_kind = {holiday.date for holiday in upcoming if holiday.kind == first.kind}
        dates = [first.date]
        while (next_date := dates[-1] + timedelta(days=1)) in dates_of_kind:
            dates.append(next_date)
        return dates


def list_dates(first_date: date, count: int) -> list[date]:
    return [first_date + timedelta(days=offset) for offset in range(count)]


def _list_remaining_week(first_date: date) -> list[date]:
    return list_dates(first_date, 7 - first_date.weekday())
