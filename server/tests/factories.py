"""Catalog objects with valid defaults. Keyword arguments override fields."""

from chaekgil.catalog.schemas import Library, Program, PublicHoliday


def create_library(**overrides):
    """A Seoul library that is open 09:00-18:00 every day, with unknown holiday hours."""
    fields = {
        "id": "lib-001",
        "name_i18n": {"ko": "시험도서관", "en": "Test Library"},
        "summary_i18n": {"ko": "시험용 도서관입니다.", "en": "A library for tests."},
        "address_i18n": {"ko": "서울특별시 중구 시험로 1", "en": "1 Test-ro, Jung-gu, Seoul"},
        "district_i18n": {"ko": "중구", "en": "Jung-gu"},
        "kind_tags": ["neighborhood"],
        "region": "seoul",
        "lat": 37.5665,
        "lng": 126.978,
        "weekly_hours": {str(day): {"open": "09:00", "close": "18:00"} for day in range(7)},
        "closing_rules": [],
        "holiday_closures": [],
        "special_openings": [],
        "hours_source": "libraryWebsite",
        "parking": None,
        "amenities": [],
        "photos": [],
        "transit_stops": [],
        "source": "public",
        "updated_at": "2027-01-01",
    }
    return Library.model_validate(fields | overrides)


def create_program(**overrides):
    fields = {
        "id": "program-1",
        "library_id": "lib-001",
        "title": {"ko": "그림책 읽기"},
        "start_date": "2027-01-10",
        "end_date": "2027-01-31",
        "audience": "child",
    }
    return Program.model_validate(fields | overrides)


def create_public_holiday(**overrides):
    fields = {
        "date": "2027-03-01",
        "kind": "independenceMovement",
        "name_i18n": {"ko": "삼일절", "en": "Independence Movement Day"},
    }
    return PublicHoliday.model_validate(fields | overrides)
