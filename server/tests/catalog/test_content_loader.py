import pytest

from chaekgil.catalog.content.loader import load_content
from chaekgil.errors import CommandError
from tests.content_files import create_library_entry, write_content, write_yaml

WEEKLY_MONDAY = {"type": "weekly", "weekday": "mon"}
SECOND_MONDAY = {"type": "nthWeekday", "weekday": "mon", "nth": 2}
OPENING = {"date": "2027-05-05", "hours": "10:00-17:00"}


def load_library(directory, **overrides):
    write_content(directory, libraries=[create_library_entry(**overrides)])
    return load_content(directory).dataset.libraries[0]


def get_error_message(directory):
    with pytest.raises(CommandError) as error:
        load_content(directory)
    return str(error.value)


def append_to_library(directory, yaml_text):
    write_content(directory)
    with (directory / "libraries/seoul.yaml").open("a", encoding="utf-8") as file:
        file.write(yaml_text)


def test_hours_distinguish_open_closed_and_unknown_days(tmp_path):
    library = load_library(tmp_path, hours={"sun": "9:00~24:00", "mon": "closed"})

    assert library.model_dump()["weeklyHours"] == {
        "0": {"open": "09:00", "close": "24:00"},
        "1": None,
    }


def test_two_ranges_give_a_break(tmp_path):
    library = load_library(tmp_path, hours={"holiday": "09:00-12:00, 13:00-18:00"})

    assert library.holiday_hours.model_dump() == {
        "open": "09:00",
        "close": "18:00",
        "breakTime": {"start": "12:00", "end": "13:00"},
    }


def test_closing_rules_number_weekdays_from_sunday(tmp_path):
    rules = [
        {"type": "weekly", "weekday": "sun"},
        SECOND_MONDAY,
        {"type": "publicHoliday", "kinds": ["seollal"]},
    ]

    assert load_library(tmp_path, closing_rules=rules).model_dump()["closingRules"] == [
        {"type": "weekly", "weekday": 0},
        {"type": "nthWeekday", "weekday": 1, "nth": 2},
        {"type": "publicHoliday", "holidayKinds": ["seollal"]},
    ]


@pytest.mark.parametrize(
    ("closures", "expected_dates"),
    [
        (["2027-03-02"], ["2027-03-02"]),
        (["2027-07-31..2027-08-02"], ["2027-07-31", "2027-08-01", "2027-08-02"]),
        (["12-31", "2027-12-31"], ["2027-12-31", "2028-12-31"]),
        (["02-29"], ["2028-02-29"]),
        (["02-28..02-29"], ["2027-02-28", "2028-02-28", "2028-02-29"]),
        (["12-31..01-01"], ["2027-01-01", "2027-12-31", "2028-01-01", "2028-12-31"]),
        (["seollalDay"], ["2027-02-07", "2028-01-27"]),
        (["chuseokDay"], ["2027-09-15", "2028-10-03"]),
    ],
)
def test_closures_expand_to_dates(tmp_path, closures, expected_dates):
    library = load_library(tmp_path, closures=closures)

    assert [day.isoformat() for day in library.holiday_closures] == expected_dates


@pytest.mark.parametrize(
    ("overrides", "expected_problem"),
    [
        ({"webiste": "https://example.com"}, "webiste: unknown key"),
        ({"name": {"ko": "시험도서관"}}, "name.en: a value is required"),
        ({"name": {"ko": "시\x00험", "en": "Test"}}, "name.ko: the text contains a control"),
        ({"lat": 126.978, "lng": 37.5665}, "lat: Input should be less than or equal to 39"),
        ({"lng": "nan"}, "lng: Input should be a finite number"),
        ({"kinds": ["art", "art"]}, "kinds: duplicate entry: art"),
        ({"parking": "no"}, "parking: Input should be 'none', 'free' or 'paid'"),
        ({"website": "javascript:alert(1)"}, "website: expected an http"),
        ({"photos": ["http://example.com/a.jpg"]}, "photos.0: expected an https"),
        ({"photos": ["https://example.com/a.jpg"]}, "photo_credit: a value is required"),
        ({"hours": {"monday": "closed"}}, "hours.monday"),
        ({"hours": {"mon": None}}, "hours.mon: expected hours"),
        ({"hours": {"mon": "09:00-25:00"}}, "hours.mon: expected hours"),
        ({"hours": {"mon": "18:00-09:00"}}, "hours.mon: each time must be later"),
        ({"hours": {"mon": "09:00-13:00, 12:00-18:00"}}, "hours.mon: each time must be later"),
        ({"hours": {"holiday": "closed"}}, "hours.holiday: use a publicHoliday closing rule"),
        (
            {"hours": {"mon": "09:00-18:00"}, "closing_rules": [WEEKLY_MONDAY]},
            "hours.mon: has hours, but closing_rules",
        ),
        (
            {"hours": {"mon": "closed"}, "closing_rules": [SECOND_MONDAY]},
            "hours.mon: is closed every week",
        ),
        (
            {"hours": {"holiday": "09:00-18:00"}, "closing_rules": [{"type": "publicHoliday"}]},
            "hours.holiday: has hours, but closing_rules",
        ),
        ({"closing_rules": [{"type": "weekly"}]}, "closing_rules.0: a weekly rule requires"),
        ({"closing_rules": [WEEKLY_MONDAY | {"nth": 1}]}, "closing_rules.0: a weekly rule takes"),
        ({"closing_rules": [SECOND_MONDAY | {"nth": 0}]}, "closing_rules.0: nth must be"),
        ({"closures": ["02-30"]}, "closures.0: day "),
        ({"closures": ["2027-08-31..2027-07-31"]}, "closures.0: the range ends before"),
        ({"closures": ["2027-01-01..2207-01-01"]}, "closures.0: the range is longer"),
        ({"closures": ["every monday"]}, "closures.0: expected YYYY-MM-DD"),
        ({"special_openings": [OPENING, OPENING]}, "special_openings: two entries"),
        (
            {"special_openings": [OPENING | {"hours": "10:00-12:00, 13:00-17:00"}]},
            "special_openings.0.hours: a special opening takes one",
        ),
    ],
)
def test_invalid_field_names_the_file_library_and_field(tmp_path, overrides, expected_problem):
    write_content(tmp_path, libraries=[create_library_entry(**overrides)])

    assert f"seoul.yaml: lib-001: {expected_problem}" in get_error_message(tmp_path)


def test_problems_of_all_libraries_are_reported_together(tmp_path):
    libraries = [create_library_entry(lat=0), create_library_entry(id="lib-002", lng=0)]

    message = get_error_message(write_content(tmp_path, libraries=libraries))

    assert "lib-001: lat" in message
    assert "lib-002: lng" in message


def test_duplicate_id_in_two_files_is_refused(tmp_path):
    write_content(tmp_path)
    write_yaml(tmp_path / "libraries/busan.yaml", [create_library_entry()])

    assert "seoul.yaml: lib-001: id: already used in busan.yaml" in get_error_message(tmp_path)


def test_duplicate_key_is_refused(tmp_path):
    append_to_library(tmp_path, "  lat: 37.0\n")

    message = get_error_message(tmp_path)

    assert "seoul.yaml: lib-001: line " in message
    assert "duplicate key 'lat'" in message


def test_syntax_error_names_the_file_and_library(tmp_path):
    append_to_library(tmp_path, "  hours_note: a: b\n")

    assert "seoul.yaml: lib-001: line " in get_error_message(tmp_path)


def test_unquoted_comma_in_braces_is_explained(tmp_path):
    append_to_library(tmp_path, "  hours_note: { ko: 예약제, en: Weekdays, by reservation }\n")

    assert "quote a value that contains a comma" in get_error_message(tmp_path)


def test_unquoted_scalars_stay_text(tmp_path):
    append_to_library(tmp_path, "  data4library_code: 011000\n  hours_note: {ko: 10:30, en: no}\n")

    library = load_content(tmp_path).dataset.libraries[0]

    assert library.data4library_code == "011000"
    assert library.hours_note.model_dump() == {"ko": "10:30", "en": "no"}


def test_misnamed_region_file_is_refused(tmp_path):
    write_content(tmp_path)
    write_yaml(tmp_path / "libraries/busan.yml", [create_library_entry(id="lib-002")])

    assert "busan.yml: expected <region>.yaml" in get_error_message(tmp_path)


def test_transit_stops_join_their_library(tmp_path):
    write_content(tmp_path)
    stop = {"name": {"ko": "시청"}, "mode": "bus", "routes": [7022], "walk_minutes": 3}
    write_yaml(tmp_path / "transit.yaml", {"lib-001": [stop | {"estimated": True}]})

    assert load_content(tmp_path).dataset.libraries[0].model_dump()["transitStops"] == [
        {
            "name": "시청",
            "mode": "bus",
            "routes": ["7022"],
            "walkMinutes": 3,
            "isWalkEstimated": True,
        }
    ]


def test_transit_for_an_unknown_library_is_refused(tmp_path):
    write_content(tmp_path)
    write_yaml(tmp_path / "transit.yaml", {"lib-999": []})

    assert "transit.yaml: lib-999: not in the catalog" in get_error_message(tmp_path)


def test_program_of_an_unknown_library_is_refused(tmp_path):
    write_content(tmp_path, programs=[{"library_id": "lib-999"}])

    assert "programs.csv: line 2: library_id: 'lib-999'" in get_error_message(tmp_path)


def test_cancelled_row_is_left_out(tmp_path):
    write_content(tmp_path, programs=[{"status": "cancelled"}])

    assert load_content(tmp_path).dataset.programs == []


def test_additional_holiday_joins_the_calendar(tmp_path):
    name = {"ko": "임시공휴일", "en": "Temporary holiday", "ja": "臨時公休日", "zh": "临时公休日"}
    holiday = {"date": "2027-10-08", "kind": "temporary", "name": name}
    write_content(tmp_path, additional_holidays=[holiday])

    holidays = load_content(tmp_path).dataset.model_dump(mode="json")["publicHolidays"]

    assert {"date": "2027-10-08", "kind": "temporary", "nameI18n": name} in holidays
