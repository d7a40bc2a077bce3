from datetime import date

import pytest

from chaekgil.assistant.conditions import TimeCondition
from chaekgil.assistant.query import build_query
from chaekgil.assistant.schemas import AssistantRequest
from chaekgil.catalog.schemas import Dataset
from tests.assistant.evaluation import NOW
from tests.factories import create_library

DATASET = Dataset(version=1, libraries=[create_library()], programs=[], public_holidays=[])


def parse_schedule(text):
    """Ask on Thursday 2027-01-14."""
    request = AssistantRequest(text=text, language="en", date=NOW.date(), device_id="device-1")
    question = build_query(request, DATASET, NOW).question
    assert question.is_fully_understood
    return question.conditions.schedule


def list_january_dates(days):
    return tuple(date(2027, 1, day) for day in days)


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("Libraries open Monday to Friday", range(18, 23)),
        ("Libraries open Mon-Wed", range(18, 21)),
        ("Libraries open from today until Sunday", range(14, 18)),
        ("다음 주 금요일부터 일요일까지 여는 도서관", range(22, 25)),
        ("1월 20일부터 23일까지 여는 도서관", range(20, 24)),
        ("月曜日から水曜日まで開いている図書館", range(18, 21)),
        ("从周五到周日开门的图书馆", range(15, 18)),
    ],
)
def test_range_includes_the_days_between_its_ends(text, expected_days):
    assert parse_schedule(text).dates == list_january_dates(expected_days)


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("Libraries open this Friday and next Monday", [15, 18]),
        ("Libraries open on Friday next week", [22]),
        ("이번 주 토요일이랑 다음 주 월요일에 여는 도서관", [16, 18]),
        ("다다음주 토요일에 여는 도서관", [30]),
        ("再来週の日曜日に開いている図書館", [31]),
        ("下下周末开门的图书馆", [30, 31]),
    ],
)
def test_weekday_is_in_the_week_stated_for_it(text, expected_days):
    assert parse_schedule(text).dates == list_january_dates(expected_days)


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("Libraries open this weekend but not on Sunday", [16]),
        ("Libraries open next week except Friday", [18, 19, 20, 21, 23, 24]),
    ],
)
def test_negated_day_is_removed_from_a_span(text, expected_days):
    assert parse_schedule(text).dates == list_january_dates(expected_days)


@pytest.mark.parametrize(
    "text",
    [
        "Libraries open until 12 at night",
        "Libraries open until 12 tonight",
        "밤 12시까지 하는 도서관",
        "夜12時まで開いている図書館",
        "开到晚上12点的图书馆",
    ],
)
def test_twelve_at_night_is_midnight(text):
    assert parse_schedule(text).times == (TimeCondition("until", "24:00"),)
