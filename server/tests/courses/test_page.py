import base64
import hashlib
import io
import re
import socket
from datetime import timedelta

import pytest
from PIL import Image
from sqlalchemy.orm import sessionmaker

from chaekgil.database import create_database_engine, get_session_factory
from tests.courses.factories import create_library_stop, create_place_stop, share_course

ENGLISH = {"Accept-Language": "en-US,en;q=0.9"}
KAKAOTALK_IOS = "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) KAKAOTALK/25.1.0 (INAPP)"
KAKAOTALK_ANDROID = "Mozilla/5.0 (Linux; Android 15; wv) KAKAOTALK/25.1.0 (INAPP)"
ROUTED_PATH = [{"lat": 37.589, "lng": 126.966}, {"lat": 37.584, "lng": 126.971}]


def get_page(client, headers=ENGLISH, **course_overrides):
    return client.get(f"/c/{share_course(client, **course_overrides)}", headers=headers)


def get_open_graph_tags(page):
    return dict(re.findall(r'<meta property="og:([\w:]+)" content="([^"]*)"', page))


def test_page_lists_stops_in_order(client):
    assert re.findall("<h2>(.*)</h2>", get_page(client).text) == ["Sample Library", "샘플 국숫집"]


def test_page_marks_estimated_leg_and_total(client):
    page = get_page(client).text

    assert "≈ 9 min on foot · 700 m" in page
    assert "Sat, Jan 16, 2027 · 2 stops · ≈ 9 min on foot" in page
    assert '<polyline class="estimated"' in page


def test_page_does_not_mark_routed_leg(client):
    stops = [create_library_stop(), create_place_stop(leg_path=ROUTED_PATH)]

    assert "≈" not in get_page(client, stops=stops).text


def test_page_draws_each_point_of_routed_leg_between_markers(client):
    path = [ROUTED_PATH[0], {"lat": 37.584, "lng": 126.966}, ROUTED_PATH[1]]

    page = get_page(client, stops=[create_library_stop(), create_place_stop(leg_path=path)]).text

    assert 'points="114.8,34.0 114.8,186.0 235.2,186.0"' in page
    assert re.findall(r"translate\((.*)\)", page) == ["235.2,186.0", "114.8,34.0"]


def test_page_shows_course_of_one_stop_without_walk(client):
    page = get_page(client, stops=[create_library_stop()], date=None).text

    assert '<p class="muted">1 stop</p>' in page


@pytest.mark.parametrize(
    ("accept_language", "expected_label"),
    [
        ("", "앱에서 열기"),
        ("en-GB", "Open in app"),
        ("fr-FR,ja;q=0.8,en;q=0.5", "アプリで開く"),
        ("zh-Hans-CN", "在应用中打开"),
        ("de", "앱에서 열기"),
    ],
)
def test_page_follows_accept_language(client, accept_language, expected_label):
    assert expected_label in get_page(client, {"Accept-Language": accept_language}).text


def test_page_prefers_lang_parameter_to_accept_language(client):
    response = client.get(f"/c/{share_course(client)}?lang=ja", headers=ENGLISH)

    assert '<html lang="ja">' in response.text


def test_page_shows_korean_name_without_translation(client):
    assert "<h2>샘플 도서관</h2>" in get_page(client, {"Accept-Language": "ja"}).text


def test_page_escapes_title_and_names(client):
    markup = '"><script>alert(1)</script>'
    stops = [create_library_stop(), create_place_stop(name=markup)]

    page = get_page(client, title=markup, stops=stops).text

    assert "<script" not in page
    assert "<h1>&#34;&gt;&lt;script&gt;alert(1)&lt;/script&gt;</h1>" in page


def test_page_policy_allows_only_its_stylesheet(client):
    response = get_page(client)

    stylesheet = re.search("<style>(.*)</style>", response.text, re.DOTALL)[1]
    digest = base64.b64encode(hashlib.sha256(stylesheet.encode()).digest()).decode()
    policy = response.headers["Content-Security-Policy"]
    assert policy.startswith(f"default-src 'none'; style-src 'sha256-{digest}';")


def test_page_has_open_graph_tags_on_public_base_url(create_client):
    client = create_client(public_base_url="https://links.example")
    share_id = share_course(client)

    tags = get_open_graph_tags(client.get(f"/c/{share_id}").text)

    assert tags["title"] == "서촌 토요일"
    assert tags["description"].endswith("샘플 도서관 → 샘플 국숫집")
    assert tags["url"] == f"https://links.example/c/{share_id}"
    assert tags["image"] == f"https://links.example/c/{share_id}/preview.png"


@pytest.mark.parametrize(
    "stops",
    [
        [create_library_stop()],
        [create_library_stop(), create_place_stop(1, leg_path=ROUTED_PATH), create_place_stop(2)],
    ],
)
def test_open_graph_image_is_png_of_800_by_400(client, stops):
    image_url = get_open_graph_tags(get_page(client, stops=stops).text)["image"]

    image = Image.open(io.BytesIO(client.get(image_url).content))

    assert (image.format, image.size) == ("PNG", (800, 400))


def test_open_in_app_uses_custom_scheme_on_ios(client):
    share_id = share_course(client)

    page = client.get(f"/c/{share_id}", headers={"User-Agent": KAKAOTALK_IOS}).text

    assert f'href="chaekgil://c/{share_id}"' in page


def test_open_in_app_uses_intent_with_store_fallback_on_android(create_client):
    client = create_client(play_store_url="https://store.example/app?id=1")
    share_id = share_course(client)

    page = client.get(f"/c/{share_id}", headers={"User-Agent": KAKAOTALK_ANDROID}).text

    assert (
        f'href="intent://c/{share_id}#Intent;scheme=chaekgil;package=app.chaekgil;'
        'S.browser_fallback_url=https%3A%2F%2Fstore.example%2Fapp%3Fid%3D1;end"'
    ) in page


def test_page_links_to_configured_store(create_client):
    page = get_page(create_client(app_store_url="https://store.example/app")).text

    assert '<a href="https://store.example/app">App Store</a>' in page
    assert "Google Play" not in page


def test_directions_link_keeps_destination_for_name_with_comma_and_slash(client):
    page = get_page(client, stops=[create_library_stop(), create_place_stop(name="A,B/C")]).text

    assert "https://map.kakao.com/link/to/A%20B%20C,37.584,126.971" in page


def test_page_of_expired_course_shows_notice_and_no_content(client, clock):
    share_id = share_course(client)
    client.get(f"/c/{share_id}", headers=ENGLISH)
    clock.now += timedelta(days=90)

    response = client.get(f"/c/{share_id}", headers=ENGLISH)

    assert response.status_code == 404
    assert "This course is no longer available" in response.text
    assert "서촌" not in response.text


def test_image_of_expired_course_returns_404(client, clock):
    share_id = share_course(client)
    client.get(f"/c/{share_id}/preview.png")
    clock.now += timedelta(days=90)

    assert client.get(f"/c/{share_id}/preview.png").status_code == 404


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [
        ("ko", "지금은 코스를 불러올 수 없어요"),
        ("en", "We can’t load this course right now"),
        ("ja", "現在コースを読み込めません"),
        ("zh", "暂时无法加载此路线"),
    ],
)
def test_page_shows_localized_notice_during_database_outage(client, language, expected_title):
    share_id = share_course(client)
    # A bound socket that does not listen refuses connections.
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        engine = create_database_engine(f"postgresql://127.0.0.1:{server.getsockname()[1]}/test")
        client.app.dependency_overrides[get_session_factory] = lambda: sessionmaker(engine)

        response = client.get(f"/c/{share_id}", headers={"Accept-Language": language})

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")
    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
    assert response.headers["Content-Security-Policy"].startswith("default-src 'none'")
    assert f"<h1>{expected_title}</h1>" in response.text
