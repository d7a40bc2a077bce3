def create_library_stop(**overrides):
    return {
        "kind": "library",
        "libraryId": "lib-001",
        "library": {
            "nameI18n": {"ko": "샘플 도서관", "en": "Sample Library"},
            "lat": 37.589,
            "lng": 126.966,
        },
        **overrides,
    }


def create_place_stop(number=1, name="샘플 국숫집", leg_path=None):
    """The leg is an estimate unless leg_path is given."""
    return {
        "kind": "place",
        "place": {
            "externalId": f"place-{number}",
            "name": name,
            "category": "restaurant",
            "address": "서울 종로구",
            "lat": 37.584,
            "lng": round(126.97 + number / 1000, 3),
        },
        "legWalkMinutes": 9,
        "legDistanceMeters": 700,
        "isLegEstimated": leg_path is None,
        **({} if leg_path is None else {"legPath": leg_path}),
    }


def create_course(**overrides):
    return {
        "title": "서촌 토요일",
        "date": "2027-01-16",
        "stops": [create_library_stop(), create_place_stop()],
        **overrides,
    }


def share_course(client, **overrides):
    response = client.post("/courses", json=create_course(**overrides))
    assert response.status_code == 201, response.text
    return response.json()["shareId"]
