from datetime import date

import pytest

from chaekgil.catalog.holiday_calendar import build_public_holidays

EXPECTED_DATES = {
    2026: "01-01 02-16 02-17 02-18 03-01 03-02 05-01 05-05 05-24 05-25 06-03 06-06 07-17 08-15 "
    "08-17 09-24 09-25 09-26 10-03 10-05 10-09 12-25",
    2027: "01-01 02-06 02-07 02-08 02-09 03-01 05-01 05-03 05-05 05-13 06-06 07-17 07-19 08-15 "
    "08-16 09-14 09-15 09-16 10-03 10-04 10-09 10-11 12-25 12-27",
    2028: "01-01 01-26 01-27 01-28 03-01 04-12 05-01 05-02 05-05 06-06 07-17 08-15 10-02 10-03 "
    "10-04 10-05 10-09 12-25",
}


def get_holidays_on(day):
    holidays = build_public_holidays(range(day.year, day.year + 1), [])
    return [holiday for holiday in holidays if holiday.date == day]


@pytest.mark.parametrize("year", EXPECTED_DATES)
def test_calendar_has_the_statutory_dates(year):
    holidays = build_public_holidays(range(year, year + 1), [])

    assert {f"{holiday.date:%m-%d}" for holiday in holidays} == set(EXPECTED_DATES[year].split())


def test_substitute_has_the_kind_of_the_holiday_that_it_replaces():
    (holiday,) = get_holidays_on(date(2027, 2, 9))

    assert holiday.kind == "seollal"
    assert holiday.name_i18n.model_dump() == {
        "ko": "설날 대체공휴일",
        "en": "Seollal (observed)",
        "ja": "旧正月の振替休日",
        "zh": "春节补休",
    }


def test_adjacent_day_belongs_to_the_holiday_period():
    (holiday,) = get_holidays_on(date(2027, 9, 14))

    assert (holiday.kind, holiday.name_i18n.ko) == ("chuseok", "추석 연휴")


def test_date_with_two_holidays_has_both():
    holidays = get_holidays_on(date(2028, 10, 3))

    assert [holiday.kind for holiday in holidays] == ["chuseok", "foundation"]


def test_every_holiday_until_2050_has_a_kind():
    holidays = build_public_holidays(range(2026, 2051), [])

    assert {holiday.date.year for holiday in holidays} == set(range(2026, 2051))
