"""The `hours`, `closing_rules` and `special_openings` fields of a library."""

import re
from typing import Annotated, Literal, Self, cast, get_args

from pydantic import Field, PlainValidator, field_validator, model_validator

from chaekgil.catalog.content.yaml_files import SourceModel
from chaekgil.catalog.enums import HolidayKind
from chaekgil.catalog.schemas import BreakTime, ClosingRule, DayHours, SpecialOpening, WeekdayKey
from chaekgil.imports.cells import DateCell

WeekdayName = Literal["sun", "mon", "tue", "wed", "thu", "fri", "sat"]
WEEKDAY_NAMES: tuple[WeekdayName, ...] = get_args(WeekdayName)

FIELDS_BY_RULE_TYPE = {
    "weekly": {"weekday"},
    "nthWeekday": {"weekday", "nth"},
    "publicHoliday": {"kinds"},
}

_TIME = r"([01]?\d:[0-5]\d|2[0-3]:[0-5]\d|24:00)"
_TIME_RANGE = rf"{_TIME} *[-–~] *{_TIME}"
_DAY_HOURS = re.compile(rf"{_TIME_RANGE}(?: *, *{_TIME_RANGE})?", re.ASCII)


def parse_hours(value: object) -> DayHours:
    match = _DAY_HOURS.fullmatch(value) if isinstance(value, str) else None
    if match is None:
        raise ValueError("expected hours such as 09:00-18:00 or 09:00-12:00, 13:00-18:00")
    times = [time.zfill(5) for time in match.groups() if time]
    if times != sorted(set(times)):
        raise ValueError("each time must be later than the one before it; midnight is 24:00")
    break_time = BreakTime(start=times[1], end=times[2]) if len(times) == 4 else None
    return DayHours(open=times[0], close=times[-1], break_time=break_time)


def parse_hours_or_closed(value: object) -> DayHours | None:
    return None if value == "closed" else parse_hours(value)


# None is a closed day; a day with unknown hours has no key.
HoursByDay = dict[
    Literal[WeekdayName, "holiday"],
    Annotated[DayHours | None, PlainValidator(parse_hours_or_closed)],
]


class ClosingRuleSource(SourceModel):
    type: Literal["weekly", "nthWeekday", "publicHoliday"]
    weekday: WeekdayName | None = None
    nth: int | None = None
    kinds: Annotated[list[HolidayKind], Field(min_length=1)] | None = None

    @model_validator(mode="after")
    def check_fields_of_type(self) -> Self:
        given_fields = set(self.model_dump(exclude={"type"}, exclude_none=True))
        allowed_fields = FIELDS_BY_RULE_TYPE[self.type]
        if surplus_fields := given_fields - allowed_fields:
            raise ValueError(f"a {self.type} rule takes no {' or '.join(sorted(surplus_fields))}")
        if missing_fields := allowed_fields - given_fields - {"kinds"}:
            raise ValueError(f"a {self.type} rule requires {' and '.join(sorted(missing_fields))}")
        if self.nth not in {None, 1, 2, 3, 4, 5, -1}:
            raise ValueError(f"nth must be 1 to 5, or -1 for the last (got {self.nth})")
        return self

    def build_rule(self) -> ClosingRule:
        weekday = WEEKDAY_NAMES.index(self.weekday) if self.weekday else None
        return ClosingRule(type=self.type, weekday=weekday, nth=self.nth, holiday_kinds=self.kinds)


class SpecialOpeningSource(SourceModel):
    date: DateCell
    hours: Annotated[DayHours, PlainValidator(parse_hours)]

    @field_validator("hours")
    @classmethod
    def refuse_break(cls, hours: DayHours) -> DayHours:
        if hours.break_time:
            raise ValueError("a special opening takes one time range")
        return hours

    def build_opening(self) -> SpecialOpening:
        return SpecialOpening(date=self.date, open=self.hours.open, close=self.hours.close)


def check_hours_against_rules(hours: HoursByDay, rules: list[ClosingRuleSource]) -> None:
    closed_days = {day for day, day_hours in hours.items() if day_hours is None}
    open_days = hours.keys() - closed_days
    if "holiday" in closed_days:
        raise ValueError("hours.holiday: use a publicHoliday closing rule instead of 'closed'")
    for rule in rules:
        if rule.type == "weekly" and rule.weekday in open_days:
            raise ValueError(f"hours.{rule.weekday}: has hours, but closing_rules closes it weekly")
        if rule.type == "nthWeekday" and rule.weekday in closed_days:
            raise ValueError(
                f"hours.{rule.weekday}: is closed every week, but closing_rules closes it only "
                f"on occurrence {rule.nth} of the month"
            )
        if rule.type == "publicHoliday" and rule.kinds is None and "holiday" in open_days:
            raise ValueError("hours.holiday: has hours, but closing_rules closes every holiday")


def build_weekly_hours(hours: HoursByDay) -> dict[WeekdayKey, DayHours | None]:
    return {
        cast(WeekdayKey, str(index)): hours[name]
        for index, name in enumerate(WEEKDAY_NAMES)
        if name in hours
    }
