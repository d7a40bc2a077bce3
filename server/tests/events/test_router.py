import math
import random
from datetime import UTC, datetime

import pytest
from sqlalchemy import text

from chaekgil.events.router import JSON_QUERY
from chaekgil.geo import EARTH_RADIUS_METERS, get_distance_meters
from chaekgil.nearby import get_circle_parameters
from tests.content_files import EVENT_CELLS, write_csv

CENTER = {"lat": 37.5665, "lng": 126.978}


@pytest.fixture
def add_events(run_cli, tmp_path):
    def add(*rows):
        result = run_cli("events", "import", write_csv(tmp_path / "events.csv", EVENT_CELLS, rows))
        assert result.exit_code == 0

    return add


def get_lat_north_of_center(meters):
    return CENTER["lat"] + math.degrees(meters / EARTH_RADIUS_METERS)


def get_titles(client, **parameters):
    return [event["title"] for event in client.get("/events", params=CENTER | parameters).json()]


def create_scattered_rows(count, spread_degrees):
    generator = random.Random(1)
    return [
        {"title": f"전시 {index}"}
        | {
            axis: value + generator.uniform(-1, 1) * spread_degrees
            for axis, value in CENTER.items()
        }
        for index in range(count)
    ]


def test_event_has_its_distance_and_no_empty_optional_fields(add_events, client):
    lat = get_lat_north_of_center(500)
    add_events({"lat": lat, "price": "무료"})

    (event,) = client.get("/events", params=CENTER).json()

    assert event == {
        "id": event["id"],
        "title": "겨울 사진전",
        "kind": "exhibition",
        "venue": "시험 미술관",
        "lat": lat,
        "lng": 126.978,
        "startDate": "2027-01-05",
        "endDate": "2027-01-31",
        "distanceMeters": 500,
        "price": "무료",
    }


def test_default_radius_is_2000_meters(add_events, client):
    add_events(
        {"title": "안", "lat": get_lat_north_of_center(1999)},
        {"title": "밖", "lat": get_lat_north_of_center(2001)},
    )

    assert get_titles(client) == ["안"]


def test_result_equals_a_haversine_scan_nearest_first(add_events, client):
    rows = create_scattered_rows(200, 0.03)
    add_events(*rows)
    distances = {
        row["title"]: get_distance_meters(*CENTER.values(), row["lat"], row["lng"]) for row in rows
    }
    expected_distances = sorted(round(meters) for meters in distances.values() if meters <= 2000)

    events = client.get("/events", params=CENTER).json()

    assert [event["distanceMeters"] for event in events] == expected_distances
    assert [round(distances[event["title"]]) for event in events] == expected_distances


def test_result_is_limited_to_the_nearest_200(add_events, client):
    add_events(*({"title": index, "lat": get_lat_north_of_center(index)} for index in range(201)))

    assert get_titles(client) == [str(index) for index in range(200)]


@pytest.mark.parametrize(
    ("now", "expected_titles"),
    [
        (datetime(2027, 1, 31, 14, 59, tzinfo=UTC), ["겨울 사진전"]),
        (datetime(2027, 1, 31, 15, 0, tzinfo=UTC), []),
    ],
)
def test_event_ends_at_korean_midnight(add_events, client, clock, now, expected_titles):
    add_events({"end_date": "2027-01-31"})
    clock.now = now

    assert get_titles(client) == expected_titles


def test_upcoming_event_is_listed(add_events, client):
    add_events({"start_date": "2027-06-01", "end_date": "2027-06-30"})

    assert get_titles(client) == ["겨울 사진전"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("lat", 32.9),
        ("lat", "nan"),
        ("lng", 132.1),
        ("lng", "inf"),
        ("lng", ""),
        ("radius", 0),
        ("radius", 5001),
    ],
)
def test_parameter_outside_its_limits_returns_422(client, name, value):
    response = client.get("/events", params=CENTER | {name: value})

    assert response.status_code == 422
    assert response.json()["detail"].startswith(f"query.{name}: ")


def test_query_plan_uses_the_location_index(add_events, session, clock):
    add_events(*create_scattered_rows(3000, 1))
    session.execute(text("ANALYZE events"))
    parameters = get_circle_parameters(*CENTER.values(), 2000) | {"today": clock.now.date()}
    query = JSON_QUERY.compile(session.get_bind())

    plan = session.connection().exec_driver_sql(
        f"EXPLAIN {query}", query.construct_params(parameters)
    )

    assert "ix_events_location" in "\n".join(plan.scalars())
