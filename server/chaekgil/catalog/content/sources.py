"""The models of dataset.yaml, libraries/<region>.yaml and transit.yaml."""

from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, StringConstraints, field_validator, model_validator

from chaekgil.catalog.content.closures import LEAP_YEAR, expand_closure
from chaekgil.catalog.content.opening_hours import (
    ClosingRuleSource,
    HoursByDay,
    SpecialOpeningSource,
    build_weekly_hours,
    check_hours_against_rules,
)
from chaekgil.catalog.content.yaml_files import SourceModel
from chaekgil.catalog.enums import Amenity, HolidayKind, HoursSource, KindTag, Region
from chaekgil.catalog.schemas import Library, LocalizedText, PublicHoliday, TransitStop
from chaekgil.geo import Latitude, Longitude
from chaekgil.imports.cells import DateCell, Text, WebUrl

MAX_CALENDAR_YEARS = 10


def check_closure(entry: str) -> str:
    expand_closure(entry, range(LEAP_YEAR, LEAP_YEAR + 1))
    return entry


def check_https(url: str) -> str:
    if not url.startswith("https://"):
        raise ValueError("expected an https:// URL, because phones block http:// images")
    return url


CalendarYear = Annotated[int, Field(ge=2020, le=2099)]
PhoneNumber = Annotated[str, StringConstraints(pattern=r"^[0-9]{2,4}(-[0-9]{3,4}){1,2}$")]
Closure = Annotated[str, AfterValidator(check_closure)]
PhotoUrl = Annotated[WebUrl, AfterValidator(check_https)]


class KoreanText(SourceModel):
    ko: Text
    en: Text | None = None
    ja: Text | None = None
    zh: Text | None = None

    def build_text(self) -> LocalizedText:
        return LocalizedText(ko=self.ko, en=self.en, ja=self.ja, zh=self.zh)


class BilingualText(KoreanText):
    en: Text


class FourLanguageText(BilingualText):
    ja: Text
    zh: Text


class HolidaySource(SourceModel):
    date: DateCell
    kind: HolidayKind
    name: FourLanguageText

    def build_holiday(self) -> PublicHoliday:
        return PublicHoliday(date=self.date, kind=self.kind, name_i18n=self.name.build_text())


class DatasetSource(SourceModel):
    version: Annotated[int, Field(ge=1, le=1_000_000)]
    first_calendar_year: CalendarYear
    last_calendar_year: CalendarYear
    additional_holidays: list[HolidaySource] = Field(default_factory=list)

    @property
    def years(self) -> range:
        return range(self.first_calendar_year, self.last_calendar_year + 1)

    @model_validator(mode="after")
    def check_years(self) -> Self:
        if not 1 <= len(self.years) <= MAX_CALENDAR_YEARS:
            raise ValueError(
                f"last_calendar_year: the calendar must cover 1 to {MAX_CALENDAR_YEARS} years"
            )
        for holiday in self.additional_holidays:
            if holiday.date.year not in self.years:
                raise ValueError(f"additional_holidays: {holiday.date} is outside the calendar")
        return self


class TransitStopSource(SourceModel):
    name: KoreanText
    mode: Literal["bus", "subway"]
    routes: list[Text] = Field(default_factory=list)
    walk_minutes: Annotated[int, Field(ge=1, le=120)]
    estimated: bool = False

    def build_stop(self) -> TransitStop:
        is_translated = self.name.en or self.name.ja or self.name.zh
        return TransitStop(
            name=self.name.ko,
            name_i18n=self.name.build_text() if is_translated else None,
            mode=self.mode,
            routes=self.routes,
            walk_minutes=self.walk_minutes,
            is_walk_estimated=self.estimated,
        )


class LibrarySource(SourceModel):
    id: Annotated[str, StringConstraints(pattern=r"^lib-[0-9]{3,6}$")]
    name: BilingualText
    summary: FourLanguageText
    kinds: Annotated[list[KindTag], Field(min_length=1, max_length=3)]
    district: BilingualText
    address: BilingualText
    lat: Latitude
    lng: Longitude
    phone: PhoneNumber | None = None
    website: WebUrl | None = None
    data4library_code: Annotated[str, StringConstraints(pattern=r"^[0-9]{1,10}$")] | None = None
    hours: HoursByDay = Field(default_factory=dict)
    closing_rules: list[ClosingRuleSource] = Field(default_factory=list)
    closures: list[Closure] = Field(default_factory=list)
    special_openings: list[SpecialOpeningSource] = Field(default_factory=list)
    hours_note: KoreanText | None = None
    hours_source: HoursSource
    hours_source_date: DateCell | None = None
    parking: Literal["none", "free", "paid"] | None = None
    amenities: list[Amenity] = Field(default_factory=list)
    photos: list[PhotoUrl] = Field(default_factory=list)
    photo_credit: Text | None = None
    source: Literal["guidebook", "public"]
    references: list[str] = Field(default_factory=list)
    updated_at: DateCell

    @field_validator("kinds", "closing_rules", "amenities", "photos")
    @classmethod
    def refuse_duplicates(cls, items: list[object]) -> list[object]:
        for index, item in enumerate(items):
            if item in items[:index]:
                raise ValueError(f"duplicate entry: {item}")
        return items

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        check_hours_against_rules(self.hours, self.closing_rules)
        if len({opening.date for opening in self.special_openings}) < len(self.special_openings):
            raise ValueError("special_openings: two entries have the same date")
        if self.photos and not self.photo_credit:
            raise ValueError("photo_credit: a value is required when there are photos")
        return self

    def build_library(self, region: Region, years: range, stops: list[TransitStop]) -> Library:
        closure_dates = {day for entry in self.closures for day in expand_closure(entry, years)}
        return Library(
            id=self.id,
            name_i18n=self.name.build_text(),
            summary_i18n=self.summary.build_text(),
            address_i18n=self.address.build_text(),
            district_i18n=self.district.build_text(),
            kind_tags=self.kinds,
            region=region,
            lat=self.lat,
            lng=self.lng,
            phone=self.phone,
            website_url=self.website,
            weekly_hours=build_weekly_hours(self.hours),
            closing_rules=[rule.build_rule() for rule in self.closing_rules],
            holiday_closures=sorted(closure_dates),
            holiday_hours=self.hours.get("holiday"),
            special_openings=[opening.build_opening() for opening in self.special_openings],
            hours_note=self.hours_note.build_text() if self.hours_note else None,
            hours_source=self.hours_source,
            hours_source_date=self.hours_source_date,
            parking=self.parking,
            amenities=self.amenities,
            photos=self.photos,
            photo_credit=self.photo_credit,
            transit_stops=stops,
            data4library_code=self.data4library_code,
            source=self.source,
            updated_at=self.updated_at,
        )
