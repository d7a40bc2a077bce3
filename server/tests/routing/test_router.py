"""The files in responses/ were recorded from Valhalla 3.9.1 on a graph of Seomyeon, Busan.

Their geometry is © OpenStreetMap contributors (ODbL).
"""

import json
from pathlib import Path

import httpx
import polyline
import pytest

RESPONSE_DIRECTORY = Path(__file__).parent / "responses"
ORIGIN = "35.1556,129.0637"
DESTINATION = "35.1578,129.0592"
OUTSIDE_GRAPH = "35.1587,129.1604"


def load_response(name):
    body = json.loads((RESPONSE_DIRECTORY / f"{name}.json").read_text())
    return httpx.Response(body.get("status_code", 200), json=body)


@pytest.fixture
def get_route(create_client, monkeypatch):
    """Call GET /route while `handle_request` answers for Valhalla."""

    def get(handle_request, origin=ORIGIN, destination=DESTINATION):
        mock_handler = httpx.MockTransport(handle_request).handle_async_request
        monkeypatch.setattr(httpx.AsyncHTTPTransport, "handle_async_request", mock_handler)
        client = create_client(valhalla_url="http://valhalla.test")
        return client.get("/route", params={"from": origin, "to": destination})

    return get


def test_get_route_returns_minutes_and_distance(get_route):
    route = get_route(lambda request: load_response("route_found")).json()

    assert (route["minutes"], route["distanceMeters"]) == (9, 690)


def test_get_route_returns_path_from_origin_along_streets_to_destination(get_route):
    path = get_route(lambda request: load_response("route_found")).json()["path"]

    assert path[:2] == [{"lat": 35.1556, "lng": 129.0637}, {"lat": 35.155601, "lng": 129.063857}]
    assert path[-1] == {"lat": 35.1578, "lng": 129.0592}


def test_get_route_includes_walk_from_street_to_destination(get_route):
    response = get_route(
        lambda request: load_response("destination_off_road"), destination="35.1715,129.0515"
    )

    # Valhalla reports 36 minutes and 2,858 m, between street points 14 m and 197 m away.
    assert (response.json()["minutes"], response.json()["distanceMeters"]) == (39, 3069)


def test_get_route_returns_one_minute_between_equal_points(get_route):
    response = get_route(lambda request: load_response("same_point"), destination=ORIGIN)

    assert response.json()["minutes"] == 1


def test_get_route_requests_pedestrian_route_at_80_meters_a_minute(get_route):
    requests = []

    get_route(lambda request: requests.append(request) or load_response("route_found"))

    body = json.loads(requests[0].content)
    assert str(requests[0].url) == "http://valhalla.test/route"
    assert body["costing"] == "pedestrian"
    assert body["costing_options"]["pedestrian"]["walking_speed"] == 4.8


def test_get_route_returns_404_for_point_outside_graph(get_route):
    def answer_as_valhalla(request):
        locations = json.loads(request.content)["locations"]
        has_cutoff = all("search_cutoff" in location for location in locations)
        return load_response("outside_graph" if has_cutoff else "outside_graph_without_cutoff")

    response = get_route(answer_as_valhalla, destination=OUTSIDE_GRAPH)

    assert (response.status_code, response.json()["code"]) == (404, "routeNotFound")


@pytest.mark.parametrize("response_name", ["no_path", "too_far"])
def test_get_route_returns_404_when_valhalla_finds_no_route(get_route, response_name):
    assert get_route(lambda request: load_response(response_name)).status_code == 404


def test_get_route_returns_404_beyond_20_km_without_calling_valhalla(get_route):
    requests = []

    response = get_route(requests.append, destination="37.58,126.97")

    assert (response.status_code, requests) == (404, [])


@pytest.mark.parametrize("point_count", [297, 298, 594, 2000])
def test_get_route_limits_path_to_300_points(get_route, point_count):
    body = load_response("route_found").json()
    shape = [(35.1556 + index / 1e6, 129.0637) for index in range(point_count)]
    body["trip"]["legs"][0]["shape"] = polyline.encode(shape, 6)

    path = get_route(lambda request: httpx.Response(200, json=body)).json()["path"]

    assert len(path) <= 300
    assert path[-2]["lat"] == pytest.approx(shape[-1][0], abs=1e-7)


def test_get_route_returns_503_without_valhalla_url(create_client):
    client = create_client(valhalla_url=None)

    response = client.get("/route", params={"from": ORIGIN, "to": DESTINATION})

    assert (response.status_code, response.json()["code"]) == (503, "routerUnavailable")


@pytest.mark.parametrize("error_type", [httpx.ConnectError, httpx.ReadTimeout])
def test_get_route_returns_503_when_valhalla_does_not_answer(get_route, error_type):
    def raise_error(request):
        raise error_type("no response")

    assert get_route(raise_error).status_code == 503


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (500, "Internal Server Error"),
        (400, "<html>"),
        (400, '{"error_code": 125}'),
        (200, "<html>"),
        (200, '{"trip": {"summary": {"time": 1, "length": 1}, "legs": []}}'),
        (200, '{"trip": {"summary": {"time": 1, "length": 1}, "legs": [{"shape": ""}]}}'),
        (200, '{"trip": {"summary": {"time": 1, "length": 1}, "legs": [{"shape": "ahv"}]}}'),
    ],
)
def test_get_route_returns_503_for_unusable_response(get_route, status_code, body):
    assert get_route(lambda request: httpx.Response(status_code, text=body)).status_code == 503


def test_get_route_logs_no_coordinates(get_route, caplog):
    get_route(lambda request: httpx.Response(200, text=request.content.decode()))

    assert "Valhalla request failed" in caplog.text
    assert "35.15" not in caplog.text


@pytest.mark.parametrize("origin", ["", "35.1", "nan,nan", "129.06,35.15", "35.1,129.0,1", "\0"])
def test_get_route_rejects_invalid_coordinate(get_route, origin):
    response = get_route(lambda request: load_response("route_found"), origin=origin)

    assert response.status_code == 422
    assert "query.from" in response.json()["detail"]
