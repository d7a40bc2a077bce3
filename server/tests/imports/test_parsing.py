import unicodedata
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from chaekgil.errors import CommandError
from chaekgil.events.schemas import EventRow
from chaekgil.imports.rows import parse_file
from chaekgil.places.schemas import PlaceRow
from chaekgil.text_files import MAX_FILE_BYTES, read_text_file
from tests.content_files import EVENT_CELLS, PLACE_CELLS, write_csv

HEADER = "title,kind,venue,lat,lng,start_date,end_date"
ROW = "겨울 사진전,exhibition,시험 미술관,37.5665,126.978,2027-01-05,2027-01-31"
PLAIN_TEXT = f"{HEADER}\n{ROW}\n"
EXPECTED_ROW = EventRow(
    title="겨울 사진전",
    kind="exhibition",
    venue="시험 미술관",
    lat=37.5665,
    lng=126.978,
    start_date=date(2027, 1, 5),
    end_date=date(2027, 1, 31),
)

EQUIVALENT_FILES = {
    "UTF-8": PLAIN_TEXT.encode(),
    "UTF-8 with BOM": PLAIN_TEXT.encode("utf-8-sig"),
    "CP949": PLAIN_TEXT.encode("cp949"),
    "NFD": unicodedata.normalize("NFD", PLAIN_TEXT).encode(),
    "CRLF": PLAIN_TEXT.replace("\n", "\r\n").encode(),
    "CR": PLAIN_TEXT.replace("\n", "\r").encode(),
    "tabs": PLAIN_TEXT.replace(",", "\t").encode(),
    "semicolons, decimal commas": PLAIN_TEXT.replace(",", ";").replace(".", ",").encode(),
    "padded cells": PLAIN_TEXT.replace(",", " , ").encode(),
    "title rows": f"1월 행사, 2027\n\n{PLAIN_TEXT}".encode(),
    "empty rows": f"{HEADER}\n,,,,,,\n\n{ROW}\n,,,,,,\n".encode(),
    "empty columns": f",{HEADER},,\n,{ROW},,\n".encode(),
    "repeated header": f"{PLAIN_TEXT}{HEADER}\n".encode(),
    "header spelling": f"Title,KIND,Venue,Lat,Lng,Start Date,endDate\n{ROW}".encode(),
    "Korean kind": PLAIN_TEXT.replace("exhibition", "전시").encode(),
    "capitalized kind": PLAIN_TEXT.replace("exhibition", "Exhibition").encode(),
    "full-width kind": PLAIN_TEXT.replace("exhibition", "ｅｘｈｉｂｉｔｉｏｎ").encode(),
    "line break in a cell": PLAIN_TEXT.replace("겨울 사진전", '"겨울\n사진전"').encode(),
    "empty markers": f"{HEADER},price,url\n{ROW},-,N/A\n".encode(),
}


def parse_bytes(tmp_path, content):
    path = tmp_path / "events.csv"
    path.write_bytes(content)
    return parse_file(path, EventRow)


def parse_events(tmp_path, *rows):
    return parse_file(write_csv(tmp_path / "events.csv", EVENT_CELLS, rows), EventRow)


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_spreadsheet_forms_give_the_same_row(tmp_path, name):
    parsed = parse_bytes(tmp_path, EQUIVALENT_FILES[name])

    assert (list(parsed.rows_by_line.values()), parsed.skipped_rows) == ([EXPECTED_ROW], [])


@pytest.mark.parametrize(
    "spelling",
    [
        "2027.01.05",
        "2027. 1. 5.",
        "2027/1/5",
        "20270105",
        "5-Jan-2027",
        "January 5, 2027",
        "2027년 1월 5일",
        "2027-01-05(화)",
        "2027년 1월 5일 화요일",
        "2027-01-05 0:00",
        "2027-01-05T00:00:00",
        "2027-01-05 오전 12:00:00",
    ],
)
def test_unambiguous_dates_are_read(tmp_path, spelling):
    assert parse_events(tmp_path, {"start_date": spelling}).rows_by_line == {2: EXPECTED_ROW}


@pytest.mark.parametrize(
    ("overrides", "expected_cause"),
    [
        ({"title": ""}, "title: a value is required"),
        ({"title": "가" * 501}, "title: "),
        ({"title": "겨울\x00"}, "title: the text contains a control character"),
        ({"venue": "#REF!"}, "venue: the cell contains a spreadsheet formula error"),
        ({"kind": "festival"}, "kind: Input should be 'performance' or 'exhibition'"),
        ({"lat": "126.978", "lng": "37.5665"}, "lat: Input should be less than or equal to 39"),
        ({"start_date": "01/05/2027"}, "start_date: expected a date that starts with its"),
        ({"start_date": "46392"}, "start_date: expected a date that starts with its"),
        ({"start_date": "2027-02-30"}, "start_date: day "),
        ({"end_date": "2027-01-04"}, "end_date 2027-01-04 is before start_date 2027-01-05"),
        ({"url": "javascript:alert(1)"}, "url: expected an http"),
        ({"status": "postponed"}, "status: Input should be 'active' or 'cancelled'"),
    ],
)
def test_invalid_row_is_skipped_with_its_cause(tmp_path, overrides, expected_cause):
    (skipped_row,) = parse_events(tmp_path, overrides).skipped_rows

    assert str(skipped_row).startswith(f"line 2: {expected_cause}")


def test_duplicate_row_names_the_first_line(tmp_path):
    (skipped_row,) = parse_events(tmp_path, {}, {"price": "무료"}).skipped_rows

    assert str(skipped_row) == "line 3: duplicate of line 2"


def test_line_numbers_count_title_rows_and_line_breaks_in_cells(tmp_path):
    two_line_row = ROW.replace("겨울 사진전", '"겨울\n사진전"')

    parsed = parse_bytes(tmp_path, f"제목\n{HEADER}\n{two_line_row}\n\ninvalid\n".encode())

    assert [row.line_number for row in parsed.skipped_rows] == [6]


def test_unquoted_delimiter_skips_the_row_instead_of_truncating_the_cell(tmp_path):
    parsed = parse_bytes(tmp_path, f"{HEADER},price\n{ROW},10,000원\n".encode())

    assert "more cells than columns" in parsed.skipped_rows[0].cause


def test_id_in_scientific_notation_is_skipped(tmp_path):
    path = write_csv(tmp_path / "places.csv", PLACE_CELLS, [{"external_id": "1.23457E+11"}])

    assert "format the column as text" in parse_file(path, PlaceRow).skipped_rows[0].cause


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "no header with the required columns"),
        (PLAIN_TEXT.replace("venue", "location").encode(), "missing: venue"),
        (f"{HEADER},Title\n".encode(), "duplicate column 'title'"),
        (f'{HEADER}\n"{ROW}\n{ROW}\n'.encode(), "line 2: invalid CSV"),
        (PLAIN_TEXT.encode("utf-16"), "not UTF-8 or CP949"),
        (b"a" * (MAX_FILE_BYTES + 1), "exceeds 20 MiB"),
    ],
    ids=["empty", "missing column", "duplicate column", "unclosed quote", "UTF-16", "oversized"],
)
def test_unreadable_file_is_refused(tmp_path, content, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        parse_bytes(tmp_path, content)


@settings(derandomize=True, deadline=None, database=None)
@given(
    title=st.text(st.characters(min_codepoint=0xAC00, max_codepoint=0xD7A3), min_size=1),
    encoding=st.sampled_from(["utf-8", "cp949"]),
)
def test_korean_text_decodes_in_both_encodings(tmp_path_factory, title, encoding):
    text = PLAIN_TEXT.replace("겨울 사진전", title)
    path = tmp_path_factory.getbasetemp() / "encoded.csv"
    path.write_bytes(text.encode(encoding))

    assert read_text_file(path) == text
