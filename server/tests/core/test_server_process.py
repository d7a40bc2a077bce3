"""Tests against uvicorn in its own process, with its real logging and connection pool."""

import socket
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path

import httpx
import pytest
from sqlalchemy import text

from chaekgil.catalog.content.loader import load_content
from chaekgil.catalog.publishing import publish_content
from tests.content_files import write_content

LAT = "37.123456"
LNG = "127.654321"
QUESTION = "private-question"
DEVICE_ID = "0b5e7c1a-5a0e-4c57-9d3c-2f1f6f0c9a11"

# Ignores server/.env, so that a developer's router or model is never contacted.
SERVER_SCRIPT = """
import sys, uvicorn
from chaekgil.main import create_app
from chaekgil.settings import Settings

settings = Settings(_env_file=None, valhalla_url=None, assistant_model_url=None)
uvicorn.run(create_app(settings), fd=int(sys.argv[1]))
"""


@dataclass
class Server:
    client: httpx.Client
    log_path: Path


@pytest.fixture
def server(isolated_session_factory, tmp_path):
    with isolated_session_factory.begin() as session:
        publish_content(session, load_content(write_content(tmp_path)))

    log_path = tmp_path / "server.log"
    with socket.create_server(("127.0.0.1", 0), backlog=128) as listener, log_path.open("w") as log:
        process = subprocess.Popen(
            [sys.executable, "-c", SERVER_SCRIPT, str(listener.fileno())],
            pass_fds=[listener.fileno()],
            stdout=log,
            stderr=log,
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        try:
            with httpx.Client(base_url=base_url, timeout=60, trust_env=False) as client:
                yield Server(client, log_path)
        finally:
            process.terminate()
            process.wait()


def send_private_requests(client):
    question = {"text": QUESTION, "language": "en", "date": "2027-01-12", "deviceId": DEVICE_ID}
    return [
        client.get("/events", params={"lat": LAT, "lng": LNG}).status_code,
        client.get("/route", params={"from": f"{LAT},{LNG}", "to": "invalid"}).status_code,
        client.post("/assistant", json=question).status_code,
    ]


def find_private_values(log_text):
    return [value for value in (LAT, LNG, QUESTION, DEVICE_ID) if value in log_text]


def test_access_log_has_no_private_values(server):
    assert send_private_requests(server.client) == [200, 422, 200]

    log_text = server.log_path.read_text()
    assert "GET /events HTTP" in log_text
    assert find_private_values(log_text) == []


def test_database_error_log_has_no_private_values(server, isolated_session_factory):
    with isolated_session_factory.begin() as session:
        session.execute(text("DROP TABLE events, rate_limit_hits"))

    assert send_private_requests(server.client) == [500, 422, 500]

    log_text = server.log_path.read_text()
    assert "UndefinedTable" in log_text
    assert find_private_values(log_text) == []


def test_more_concurrent_requests_than_threads_and_connections_all_succeed(server):
    def get_status_code(request_index):
        return server.client.get("/places", params={"lat": LAT, "lng": LNG}).status_code

    with ThreadPoolExecutor(80) as executor:
        assert set(executor.map(get_status_code, range(400))) == {200}
