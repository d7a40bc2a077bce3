import pytest

from chaekgil.main import MAX_BODY_BYTES

ORIGIN = "http://localhost:8082"
JSON_HEADERS = {"Content-Type": "application/json"}
POST_PATHS = ["/courses", "/assistant"]


def test_no_origin_is_allowed_by_default(client):
    response = client.get("/health", headers={"Origin": ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_configured_origin_may_post_json(create_client):
    client = create_client(cors_origins=f"https://example.com, {ORIGIN}")
    headers = {
        "Origin": ORIGIN,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "content-type",
    }

    response = client.options("/courses", headers=headers)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, ORIGIN)


@pytest.mark.parametrize("path", POST_PATHS)
@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_returns_413(client, path, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = client.post(path, content=iter([body]) if is_chunked else body, headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize("path", POST_PATHS)
@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"\xff\xfe\x00",
        b"NaN",
        b'{"title": NaN, "text": Infinity}',
        b'{"title": "\\ud800", "text": "\\ud800", "stops": [{"kind": "\\ud800"}]}',
        b'{"title": ' + b"9" * 5000 + b"}",
        b"[" * 20_000,
    ],
    ids=["empty", "cut", "binary", "NaN", "NaN field", "surrogate", "long number", "deep nesting"],
)
def test_malformed_body_returns_422_with_the_error_schema(client, path, body):
    response = client.post(path, content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")


@pytest.mark.parametrize("path", ["/unknown", "/courses/%00", "/c/%00/preview.png"])
def test_unknown_path_returns_404_with_the_error_schema(client, path):
    response = client.get(path)

    assert (response.status_code, set(response.json())) == (404, {"code", "detail"})
