import pytest

from chaekgil.books.bibliography import format_authors, normalize_cover_url, split_title


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("달빛 우체국", ("달빛 우체국", None)),
        ("달빛 우체국 :김시험 장편소설", ("달빛 우체국", "김시험 장편소설")),
        ("달빛 우체국:김시험 연작소설", ("달빛 우체국", "김시험 연작소설")),
        ("달빛 탐정 : 사라진 편지", ("달빛 탐정", "사라진 편지")),
        ("우체국 =김시험 소설 /The post office", ("우체국", "김시험 소설 / The post office")),
        ("새벽 3:15", ("새벽 3:15", None)),
        ("E=mc2", ("E=mc2", None)),
    ],
)
def test_split_title_separates_the_subtitle(text, expected):
    assert split_title(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("지은이: 김시험", "김시험"),
        ("김시험 글 ;이시험 그림", "김시험, 이시험"),
        ("김시험 글·그림", "김시험"),
        ("글: 김시험,정보글: 이시험", "김시험, 이시험"),
        ("글·그림: 김시험,이시험", "김시험, 이시험"),
        ("Alice|Bob", "Alice, Bob"),
        ("김시험, 이시험 (지은이), 박시험 (그림)", "김시험, 이시험, 박시험"),
        ("김시험 글 ;김시험 그림", "김시험"),
        ("Test, Alice", "Test, Alice"),
        ("한그림", "한그림"),
        ("", ""),
    ],
)
def test_format_authors_removes_role_labels(text, expected):
    assert format_authors(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "앨리스 지음;김번역 옮김",
        "지은이: 앨리스 ;옮긴이: 김번역",
        "앨리스 (지은이), 김번역 (옮긴이)",
    ],
)
def test_format_authors_omits_translators(text):
    assert format_authors(text) == "앨리스"


def test_format_authors_keeps_a_translator_who_is_the_only_name():
    assert format_authors("김번역 옮김") == "김번역"


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("https://example.com/cover.jpg", "https://example.com/cover.jpg"),
        ("http://example.com/cover.jpg", "https://example.com/cover.jpg"),
        ("https://example.com/img/noimg_b.gif", None),
        ("cover.jpg", None),
        ("https://example.com/\x00.jpg", None),
    ],
)
def test_normalize_cover_url_returns_https_or_none(url, expected):
    assert normalize_cover_url(url) == expected
