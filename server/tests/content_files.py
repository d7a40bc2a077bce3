"""Builders of staff files."""

import csv
import io

import yaml

EVENT_CELLS = {
    "title": "겨울 사진전",
    "kind": "exhibition",
    "venue": "시험 미술관",
    "lat": "37.5665",
    "lng": "126.978",
    "start_date": "2027-01-05",
    "end_date": "2027-01-31",
    "price": "",
    "url": "",
    "poster_url": "",
    "status": "",
}
PLACE_CELLS = {
    "external_id": "place-1",
    "name": "시험 국수",
    "category": "restaurant",
    "lat": "37.5665",
    "lng": "126.978",
    "address": "서울특별시 중구 시험로 2",
    "status": "",
}
PROGRAM_CELLS = {
    "library_id": "lib-001",
    "title": "그림책 읽기",
    "title_en": "",
    "start_date": "2027-01-10",
    "end_date": "2027-01-31",
    "audience": "child",
    "status": "",
}


def write_csv(path, default_cells, rows):
    """Write one row for each mapping of overrides in rows."""
    output = io.StringIO()
    writer = csv.DictWriter(output, list(default_cells))
    writer.writeheader()
    writer.writerows(default_cells | row for row in rows)
    path.write_bytes(output.getvalue().encode())
    return path


def create_library_entry(**overrides):
    entry = {
        "id": "lib-001",
        "name": {"ko": "시험도서관", "en": "Test Library"},
        "summary": {"ko": "시험용.", "en": "For tests.", "ja": "テスト用。", "zh": "测试用。"},
        "kinds": ["neighborhood"],
        "district": {"ko": "중구", "en": "Jung-gu"},
        "address": {"ko": "서울특별시 중구 시험로 1", "en": "1 Test-ro, Jung-gu, Seoul"},
        "lat": 37.5665,
        "lng": 126.978,
        "hours_source": "libraryWebsite",
        "source": "public",
        "updated_at": "2027-01-01",
    }
    return entry | overrides


def write_yaml(path, value):
    path.write_text(yaml.safe_dump(value, allow_unicode=True, sort_keys=False), "utf-8")


def write_content(directory, *, libraries=None, programs=(), events=(), places=(), **dataset):
    """Write a valid content directory. Other keyword arguments are keys of dataset.yaml."""
    (directory / "libraries").mkdir(parents=True, exist_ok=True)
    defaults = {"version": 1, "first_calendar_year": 2027, "last_calendar_year": 2028}
    write_yaml(directory / "dataset.yaml", defaults | dataset)
    write_yaml(directory / "libraries/seoul.yaml", libraries or [create_library_entry()])
    write_yaml(directory / "transit.yaml", {})
    write_csv(directory / "programs.csv", PROGRAM_CELLS, programs)
    write_csv(directory / "events.csv", EVENT_CELLS, events)
    write_csv(directory / "places.csv", PLACE_CELLS, places)
    return directory
