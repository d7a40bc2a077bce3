"""Korean public holidays with their kinds and names in four languages."""

from collections.abc import Iterable
from datetime import date
from functools import cache

from holidays import HolidayBase, country_holidays

from chaekgil.catalog.enums import HolidayKind
from chaekgil.catalog.schemas import LocalizedText, PublicHoliday
from chaekgil.errors import CommandError

# Keyed by the en_US name in the `holidays` package. Names are in the order ko, en, ja, zh.
HOLIDAYS: dict[str, tuple[HolidayKind, tuple[str, str, str, str]]] = {
    "New Year's Day": (HolidayKind.NEW_YEAR, ("신정", "New Year's Day", "元日", "元旦")),
    "Korean New Year": (HolidayKind.SEOLLAL, ("설날", "Seollal", "旧正月", "春节")),
    "Independence Movement Day": (
        HolidayKind.INDEPENDENCE_MOVEMENT,
        ("삼일절", "Independence Movement Day", "三一節", "三一节"),
    ),
    "Labor Day": (HolidayKind.LABOR, ("노동절", "Labor Day", "労働節", "劳动节")),
    "Children's Day": (
        HolidayKind.CHILDREN,
        ("어린이날", "Children's Day", "こどもの日", "儿童节"),
    ),
    "Buddha's Birthday": (
        HolidayKind.BUDDHA,
        ("부처님오신날", "Buddha's Birthday", "釈迦誕生日", "佛诞节"),
    ),
    "Memorial Day": (HolidayKind.MEMORIAL, ("현충일", "Memorial Day", "顕忠日", "显忠日")),
    "Constitution Day": (
        HolidayKind.CONSTITUTION,
        ("제헌절", "Constitution Day", "制憲節", "制宪节"),
    ),
    "Liberation Day": (HolidayKind.LIBERATION, ("광복절", "Liberation Day", "光復節", "光复节")),
    "Chuseok": (HolidayKind.CHUSEOK, ("추석", "Chuseok", "秋夕", "中秋节")),
    "National Foundation Day": (
        HolidayKind.FOUNDATION,
        ("개천절", "National Foundation Day", "開天節", "开天节"),
    ),
    "Hangul Day": (HolidayKind.HANGUL, ("한글날", "Hangul Day", "ハングルの日", "韩文日")),
    "Christmas Day": (HolidayKind.CHRISTMAS, ("성탄절", "Christmas Day", "クリスマス", "圣诞节")),
    "Local Election Day": (
        HolidayKind.ELECTION,
        ("지방선거일", "Local Election Day", "地方選挙日", "地方选举日"),
    ),
    "National Assembly Election Day": (
        HolidayKind.ELECTION,
        ("국회의원 선거일", "National Assembly Election Day", "国会議員選挙日", "国会议员选举日"),
    ),
    "Presidential Election Day": (
        HolidayKind.ELECTION,
        ("대통령 선거일", "Presidential Election Day", "大統領選挙日", "总统选举日"),
    ),
    "Temporary Public Holiday": (
        HolidayKind.TEMPORARY,
        ("임시공휴일", "Temporary Public Holiday", "臨時公休日", "临时公休日"),
    ),
}

_PERIOD_TEMPLATES = ("{} 연휴", "{} holiday", "{}連休", "{}假期")

# The package derives other names by adding a prefix to the name of the holiday itself.
NAME_TEMPLATES_BY_PREFIX = {
    "": ("{}", "{}", "{}", "{}"),
    "The day preceding ": _PERIOD_TEMPLATES,
    "The second day of ": _PERIOD_TEMPLATES,
    "Alternative holiday for ": ("{} 대체공휴일", "{} (observed)", "{}の振替休日", "{}补休"),
}


def build_public_holidays(years: range, additions: Iterable[PublicHoliday]) -> list[PublicHoliday]:
    calendar = _get_calendar(years)
    holidays = [_build_holiday(day, name) for day in calendar for name in calendar.get_list(day)]
    # A later release of the package may list a holiday that staff already added.
    holidays_by_key = {(holiday.date, holiday.kind): holiday for holiday in [*holidays, *additions]}
    return [holidays_by_key[key] for key in sorted(holidays_by_key)]


def find_holiday_dates(package_name: str, years: range) -> list[date]:
    """Return the dates of the holiday itself, without adjacent days and substitutes."""
    return sorted(_get_calendar(years).get_named(package_name, "exact"))


@cache
def _get_calendar(years: range) -> HolidayBase:
    return country_holidays("KR", years=years, expand=False, language="en_US")


def _build_holiday(day: date, package_name: str) -> PublicHoliday:
    for prefix, templates in NAME_TEMPLATES_BY_PREFIX.items():
        if entry := HOLIDAYS.get(package_name.removeprefix(prefix)):
            kind, names = entry
            ko, en, ja, zh = map(str.format, templates, names)
            name = LocalizedText(ko=ko, en=en, ja=ja, zh=zh)
            return PublicHoliday(date=day, kind=kind, name_i18n=name)
    raise CommandError(f"The holiday {package_name!r} on {day} has no entry in HOLIDAYS")
