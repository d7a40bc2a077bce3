"""The files in responses/ were recorded from Valhalla 3.9.1 on a graph of Seomyeon, Busan.

Their geometry is © OpenStreetMap contributors (ODbL).
"""

import json
import socket
from http.server import BaseHTTPRequestHandler, HTTPServer
from pathlib import Path
from threading import Thread

import polyline
import pytest

RESPONSE_DIRECTORY = Path(__file__).parent / "responses"
ORIGIN = "35.1556,129.0637"
DESTINATION = "35.1578,129.0592"
OUTSIDE_GRAPH = "35.1587,129.1604"


def load_response(name):
    body = json.loads((RESPONSE_DIRECTORY / f"{name}.json").read_text())
    return body.get("status_code", 200), json.dumps(body)


class ValhallaHandler(BaseHTTPRequestHandler):
    """Responds with the status code and body of `server.handle_route(request_body)`."""

    def do_POST(self):
        request = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        response = self.server.handle_route(request) if self.path == "/route" else (404, "")
        if response is not None:
            status_code, body = response
            self.send_response(status_code)
            self.end_headers()
            self.wfile.write(body.encode())


def request_route(client, origin=ORIGIN, destination=DESTINATION):
    return client.get("/route", params={"from": origin, "to": destination})


@pytest.fixture
def get_route(create_client):
    """Call GET /route while `handle_route` responds for Valhalla. None closes the connection."""
    with HTTPServer(("127.0.0.1", 0), ValhallaHandler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()

        def get(handle_route, **points):
            server.handle_route = handle_route
            client = create_client(valhalla_url=f"http://127.0.0.1:{server.server_port}")
            return request_route(client, **points)

        yield get
        server.shutdown()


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

    [body] = requests
    assert body["costing"] == "pedestrian"
    assert body["costing_options"]["pedestrian"]["walking_speed"] == 4.8


def test_get_route_returns_404_for_point_outside_graph(get_route):
    def answer_as_valhalla(request):
        has_cutoff = all("search_cutoff" in location for location in request["locations"])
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
    body = json.loads(load_response("route_found")[1])
    shape = [(35.1556 + index / 1e6, 129.0637) for index in range(point_count)]
    body["trip"]["legs"][0]["shape"] = polyline.encode(shape, 6)

    path = get_route(lambda request: (200, json.dumps(body))).json()["path"]

    assert len(path) <= 300
    assert path[-2]["lat"] == pytest.approx(shape[-1][0], abs=1e-7)


def test_get_route_returns_503_without_valhalla_url(create_client):
    response = request_route(create_client(valhalla_url=None))

    assert (response.status_code, response.json()["code"]) == (503, "routerUnavailable")


def test_get_route_returns_503_when_valhalla_closes_connection(get_route):
    assert get_route(lambda request: None).status_code == 503


@pytest.mark.parametrize("is_listening", [False, True], ids=["refused", "timeout"])
def test_get_route_returns_503_without_response(create_client, monkeypatch, is_listening):
    monkeypatch.setattr("chaekgil.routing.valhalla.TIMEOUT_SECONDS", 0.1)
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        if is_listening:
            server.listen()
        client = create_client(valhalla_url=f"http://127.0.0.1:{server.getsockname()[1]}")

        assert request_route(client).status_code == 503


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
    assert get_route(lambda request: (status_code, body)).status_code == 503


def test_get_route_logs_no_coordinates(get_route, caplog):
    get_route(lambda request: (200, json.dumps(request)))

    assert "Valhalla request failed" in caplog.text
    assert "35.15" not in caplog.text


@pytest.mark.parametrize("origin", ["", "35.1", "nan,nan", "129.06,35.15", "35.1,129.0,1", "\0"])
def test_get_route_rejects_invalid_coordinate(get_route, origin):
    response = get_route(lambda request: load_response("route_found"), origin=origin)

    assert response.status_code == 422
    assert "query.from" in response.json()["detail"]
