import json
import re
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from chaekgil.settings import SERVER_DIRECTORY
from tests.courses.factories import (
    create_course,
    create_library_stop,
    create_place_stop,
    share_course,
)

TITLE_CASES = json.loads(
    (SERVER_DIRECTORY.parent / "test-cases" / "course-titles.json").read_text(encoding="utf-8")
)


def test_get_course_returns_shared_content(client):
    share_id = share_course(client)

    assert client.get(f"/courses/{share_id}").json() == create_course()


def test_share_course_returns_new_128_bit_id_each_time(client):
    first_id, second_id = share_course(client), share_course(client)

    assert first_id != second_id
    assert re.fullmatch("[0-9a-f]{32}", first_id)


def test_share_course_drops_fields_outside_content(client):
    share_id = share_course(client, id="local-id", deviceId="device-1")

    assert client.get(f"/courses/{share_id}").json().keys() == {"title", "date", "stops"}


@pytest.mark.parametrize("case", TITLE_CASES, ids=lambda case: case["name"])
def test_share_course_counts_title_length_like_the_app(client, case):
    course = create_course(title=case["text"] * case["repeatCount"])

    assert client.post("/courses", json=course).status_code == (201 if case["isValid"] else 422)


def test_share_course_replaces_nul_with_space(client):
    share_id = share_course(client, stops=[create_library_stop(), create_place_stop(name="a\0b")])

    assert client.get(f"/courses/{share_id}").json()["stops"][1]["place"]["name"] == "a b"


def test_share_course_rejects_lone_surrogate(client):
    body = json.dumps(create_course(title="\ud83d"))

    response = client.post("/courses", content=body, headers={"Content-Type": "application/json"})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("stops", "expected_detail"),
    [
        ([], "at least 1"),
        ([create_library_stop(), *map(create_place_stop, range(10))], "at most 10"),
        ([create_place_stop()], "kind 'library'"),
        ([create_library_stop(), create_place_stop(), create_place_stop()], "twice"),
        ([create_place_stop(), create_library_stop()], "legWalkMinutes"),
        ([create_library_stop(), {**create_place_stop(), "isLegEstimated": False}], "legPath"),
        ([create_library_stop(library={"nameI18n": {"ko": "a"}, "lat": 0, "lng": 0})], "lat"),
    ],
)
def test_share_course_rejects_invalid_stops(client, stops, expected_detail):
    response = client.post("/courses", json=create_course(stops=stops))

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]


def test_share_course_accepts_ten_stops_with_longest_paths(client):
    path = [{"lat": 37.123456, "lng": 126.123456}] * 300
    stops = [create_library_stop(), *(create_place_stop(n, leg_path=path) for n in range(9))]

    assert client.post("/courses", json=create_course(stops=stops)).status_code == 201


def test_share_course_returns_413_above_128_kib(client):
    course = create_course(padding="x" * 128 * 1024)

    assert client.post("/courses", json=course).status_code == 413


def exhaust_rate_limit(client):
    for _ in range(60):
        share_course(client)


def test_share_course_returns_429_for_61st_request_in_an_hour(client):
    exhaust_rate_limit(client)

    assert client.post("/courses", json=create_course()).status_code == 429


def test_share_course_limits_each_client_address_separately(client):
    exhaust_rate_limit(client)
    other_client = TestClient(client.app, client=("192.0.2.7", 50000))

    assert other_client.post("/courses", json=create_course()).status_code == 201


def test_get_course_returns_course_until_expiry(client, clock):
    share_id = share_course(client)
    clock.now += timedelta(days=90, microseconds=-1)

    assert client.get(f"/courses/{share_id}").status_code == 200


def test_get_course_returns_404_from_expiry_without_cleanup(client, clock):
    share_id = share_course(client)
    clock.now += timedelta(days=90)

    response = client.get(f"/courses/{share_id}")

    assert (response.status_code, response.json()["code"]) == (404, "courseNotFound")


@pytest.mark.parametrize("share_id", ["0" * 32, "abc", "%00", "x" * 5000])
def test_get_course_returns_404_for_unknown_id(client, share_id):
    assert client.get(f"/courses/{share_id}").status_code == 404
