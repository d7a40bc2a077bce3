import pytest

from tests.content_files import PLACE_CELLS, write_csv

CENTER = {"lat": 37.5665, "lng": 126.978}


@pytest.fixture
def add_places(run_cli, tmp_path):
    def add(*rows):
        result = run_cli("places", "import", write_csv(tmp_path / "places.csv", PLACE_CELLS, rows))
        assert result.exit_code == 0

    return add


def get_ids(client, **parameters):
    places = client.get("/places", params=CENTER | parameters).json()
    return [place["externalId"] for place in places]


def test_place_has_its_external_id_and_distance(add_places, client):
    add_places({"external_id": "007", "lat": 37.5675})

    assert client.get("/places", params=CENTER).json() == [
        {
            "externalId": "007",
            "name": "시험 국수",
            "category": "restaurant",
            "lat": 37.5675,
            "lng": 126.978,
            "address": "서울특별시 중구 시험로 2",
            "distanceMeters": 111,
        }
    ]


def test_default_radius_is_1500_meters(add_places, client):
    add_places({"external_id": "1490m", "lat": 37.5799}, {"external_id": "1512m", "lat": 37.5801})

    assert get_ids(client) == ["1490m"]


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [
        ({}, ["park", "noodles"]),
        ({"category": "restaurant"}, ["noodles"]),
        ({"category": "attraction"}, ["park"]),
    ],
)
def test_category_filters_the_places(add_places, client, parameters, expected_ids):
    add_places(
        {"external_id": "noodles", "lat": 37.57}, {"external_id": "park", "category": "attraction"}
    )

    assert get_ids(client, **parameters) == expected_ids


def test_unknown_category_returns_422(client):
    assert client.get("/places", params=CENTER | {"category": "hotel"}).status_code == 422


def test_import_renames_the_place_with_the_same_external_id(add_places, client):
    add_places({})
    add_places({"name": "새 이름"})

    assert [place["name"] for place in client.get("/places", params=CENTER).json()] == ["새 이름"]


def test_cancelled_place_is_not_listed(add_places, client):
    add_places({})
    add_places({"status": "폐업"})

    assert get_ids(client) == []
