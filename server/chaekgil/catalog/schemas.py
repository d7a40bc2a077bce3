"""The dataset that GET /data/libraries serves and that the app bundles."""

from datetime import date
from typing import Literal

from chaekgil.catalog.enums import Amenity, Audience, HolidayKind, HoursSource, KindTag, Region
from chaekgil.schemas import Omittable, Schema

# "0" is Sunday.
WeekdayKey = Literal["0", "1", "2", "3", "4", "5", "6"]


class LocalizedText(Schema):
    ko: str
    en: Omittable[str] = None
    ja: Omittable[str] = None
    zh: Omittable[str] = None


class BreakTime(Schema):
    start: str
    end: str


class DayHours(Schema):
    """Times are HH:MM in Korean time; `close` is at most 24:00."""

    open: str
    close: str
    break_time: Omittable[BreakTime] = None


class ClosingRule(Schema):
    """`weekday` 0 is Sunday; `nth` is 1 to 5, or -1 for the last occurrence in the month."""

    type: Literal["weekly", "nthWeekday", "publicHoliday"]
    weekday: Omittable[int] = None
    nth: Omittable[int] = None
    holiday_kinds: Omittable[list[HolidayKind]] = None


class SpecialOpening(Schema):
    date: date
    open: str
    close: str


class TransitStop(Schema):
    name: str
    name_i18n: Omittable[LocalizedText] = None
    mode: Literal["bus", "subway"]
    routes: list[str]
    walk_minutes: int
    is_walk_estimated: bool


class Library(Schema):
    """In `weeklyHours`, null is a closed day and an absent key is a day with unknown hours."""

    id: str
    name_i18n: LocalizedText
    summary_i18n: LocalizedText
    address_i18n: LocalizedText
    district_i18n: LocalizedText
    kind_tags: list[KindTag]
    region: Region
    lat: float
    lng: float
    phone: Omittable[str] = None
    website_url: Omittable[str] = None
    weekly_hours: dict[WeekdayKey, DayHours | None]
    closing_rules: list[ClosingRule]
    holiday_closures: list[date]
    holiday_hours: Omittable[DayHours] = None
    special_openings: list[SpecialOpening]
    hours_note: Omittable[LocalizedText] = None
    hours_source: HoursSource
    hours_source_date: Omittable[date] = None
    parking: Literal["none", "free", "paid"] | None
    amenities: list[Amenity]
    photos: list[str]
    photo_credit: Omittable[str] = None
    transit_stops: list[TransitStop]
    data4library_code: Omittable[str] = None
    source: Literal["guidebook", "public"]
    updated_at: date


class Program(Schema):
    id: str
    library_id: str
    title: LocalizedText
    start_date: date
    end_date: date
    audience: Audience
    schedule: Omittable[str] = None
    sign_up_url: Omittable[str] = None


class PublicHoliday(Schema):
    """A date that is two holidays at once has two entries."""

    date: date
    kind: HolidayKind
    name_i18n: LocalizedText


class Dataset(Schema):
    version: int
    libraries: list[Library]
    programs: list[Program]
    public_holidays: list[PublicHoliday]


class DatasetVersion(Schema):
    version: int
