import pytest

from tests.factories import create_library


def test_get_version_returns_the_published_version(client, publish_libraries):
    publish_libraries([create_library()], version=30_002)

    assert client.get("/data/version").json() == {"version": 30_002}


@pytest.mark.parametrize("path", ["/data/version", "/data/libraries"])
def test_dataset_endpoints_return_503_before_the_first_publish(client, path):
    response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "datasetNotPublished")


def test_get_dataset_omits_absent_fields_but_keeps_meaningful_nulls(client, publish_libraries):
    publish_libraries([create_library(name_i18n={"ko": "숲도서관"}, weekly_hours={"1": None})])

    library = client.get("/data/libraries").json()["libraries"][0]

    assert library["nameI18n"] == {"ko": "숲도서관"}
    assert "phone" not in library
    assert library["parking"] is None
    assert library["weeklyHours"] == {"1": None}


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("gzip", "gzip"), ("br, GZIP;q=0.5", "gzip"), ("identity", None), ("gzip; q=0", None)],
)
def test_get_dataset_negotiates_gzip(client, publish_libraries, accept_encoding, expected_encoding):
    publish_libraries([create_library()])

    response = client.get("/data/libraries", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["libraries"][0]["id"] == "lib-001"


def test_get_dataset_returns_304_for_the_current_etag(client, publish_libraries):
    publish_libraries([create_library()])
    etag = client.get("/data/libraries").headers["ETag"]

    assert client.get("/data/libraries", headers={"If-None-Match": etag}).status_code == 304


def test_get_dataset_returns_a_new_publish_to_a_client_with_the_old_etag(client, publish_libraries):
    publish_libraries([create_library()])
    etag = client.get("/data/libraries").headers["ETag"]
    publish_libraries([create_library(id="lib-002")], version=20_000)

    response = client.get("/data/libraries", headers={"If-None-Match": etag})

    assert response.json()["libraries"][0]["id"] == "lib-002"
