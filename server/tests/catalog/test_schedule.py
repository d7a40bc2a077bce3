import json
from datetime import date

import pytest

from chaekgil.catalog.schedule import get_day_schedule
from chaekgil.catalog.schemas import Library, PublicHoliday
from chaekgil.settings import SERVER_DIRECTORY
from tests.factories import create_library, create_public_holiday

CASE_TABLE = json.loads((SERVER_DIRECTORY.parent / "test-cases/schedule.json").read_text("utf-8"))
PUBLIC_HOLIDAYS = [PublicHoliday.model_validate(item) for item in CASE_TABLE["publicHolidays"]]


@pytest.mark.parametrize("case", CASE_TABLE["cases"], ids=lambda case: case["name"])
def test_get_day_schedule_matches_the_shared_case_table(case):
    opening_hours = CASE_TABLE["libraries"][case["library"]]
    library = Library.model_validate(create_library().model_dump() | opening_hours)

    schedule = get_day_schedule(library, PUBLIC_HOLIDAYS, date.fromisoformat(case["date"]))

    assert schedule.state == case["expected"]["state"]
    assert (schedule.hours and schedule.hours.model_dump()) == case["expected"].get("hours")


def test_get_day_schedule_names_the_holiday_that_closes_the_library():
    holiday = create_public_holiday()
    library = create_library(closing_rules=[{"type": "publicHoliday"}])

    schedule = get_day_schedule(library, [holiday], holiday.date)

    assert (schedule.reason, schedule.holiday) == ("holiday", holiday)
