from pathlib import Path

import pytest

from tests.books.factories import create_entry, create_isbn, get_books, get_ranking, store_ranking

pytestmark = pytest.mark.usefixtures("catalog")

DOWNLOAD = (Path(__file__).parent / "fixtures" / "ranking.csv").read_text(encoding="utf-8")
TABLE = DOWNLOAD[DOWNLOAD.index("순위") :]


@pytest.fixture
def import_ranking(run_cli, tmp_path):
    def run(text, *options, encoding="utf-8-sig"):
        path = tmp_path / "ranking.csv"
        path.write_text(text, encoding=encoding)
        return run_cli("books", "import-ranking", path, "--region=seoul", "--age=child", *options)

    return run


@pytest.mark.parametrize("encoding", ["utf-8-sig", "euc-kr"])
def test_download_is_imported_in_either_encoding(import_ranking, client, encoding):
    assert import_ranking(DOWNLOAD, encoding=encoding).exit_code == 0

    books = [(b["rank"], b["title"], b.get("volume"), b["author"]) for b in get_books(client)]
    assert books == [
        (1, "달빛 우체국", None, "김시험"),
        (2, "구름골 탐정단", "2", "이시험, 박시험"),
        (2, "구름골 탐정단", "3", "이시험, 박시험"),
        (4, "Moon, Tide and Harbor", None, ""),
    ]


@pytest.mark.parametrize("cell", ['It said, "Tide!"', 'It said, "Tide!" ', 'It said, ""Tide!""'])
def test_title_keeps_its_quotation_marks_whether_or_not_they_are_escaped(
    import_ranking, client, cell
):
    import_ranking(DOWNLOAD.replace("Moon, Tide and Harbor", cell))

    assert get_books(client)[3]["title"] == 'It said, "Tide!"'


def test_report_shows_the_conditions_of_the_download(import_ranking):
    assert import_ranking(DOWNLOAD).stdout.splitlines() == [
        "Ranking seoul/child, 2026-11-01 to 2026-11-30",
        "The file was downloaded for: 지역 서울, 연령 초등(8~13세)",
        "Imported: 4 added, 0 updated, 0 cancelled, 0 unchanged, 0 skipped",
    ]


@pytest.mark.parametrize(
    "line",
    [
        "대출기간,2026-11-01 ~ 2026-11-30",
        '"대출기간","2026-11-01 ~ 2026-11-30",,,,',
        "대출기간\t2026.11.1~2026.11.30",
    ],
)
def test_period_is_read_from_the_conditions(import_ranking, client, line):
    import_ranking(f"{line}\n{TABLE}")

    assert get_ranking(client)["period"] == {"startDate": "2026-11-01", "endDate": "2026-11-30"}


def test_period_option_overrides_the_file(import_ranking, client):
    import_ranking(DOWNLOAD, "--period=2026-12-01..2026-12-31")

    assert get_ranking(client)["period"]["startDate"] == "2026-12-01"


@pytest.mark.parametrize(
    ("options", "message"),
    [
        ([], "pass --period"),
        (["--period=December"], "Invalid period 'December'"),
        (["--period=2026-12-31..2026-12-01"], "the end is before the start"),
    ],
)
def test_missing_or_invalid_period_is_refused(import_ranking, options, message):
    result = import_ranking(TABLE, *options)

    assert result.exit_code == 1
    assert message in result.stderr


def test_import_replaces_the_previous_ranking(import_ranking, client, session):
    store_ranking(session, [create_entry(99)])

    import_ranking(DOWNLOAD)

    assert create_isbn(99) not in [book["isbn"] for book in get_books(client)]


def test_invalid_row_is_skipped_with_its_line_number(import_ranking, client):
    result = import_ranking(DOWNLOAD.replace("2000000000001", "2.00E+12"))

    assert (result.exit_code, len(get_books(client))) == (3, 3)
    assert "Skipped line 13: isbn: a spreadsheet rounded the ISBN" in result.stdout


@pytest.mark.parametrize("text", ["", "title\n달빛", DOWNLOAD.replace('"200000', '"')])
def test_file_without_a_valid_book_keeps_the_ranking(import_ranking, client, session, text):
    store_ranking(session, [create_entry(99)])

    assert import_ranking(text).exit_code == 1
    assert [book["isbn"] for book in get_books(client)] == [create_isbn(99)]


def test_dry_run_saves_nothing(import_ranking, client):
    import_ranking(DOWNLOAD, "--dry-run")

    assert get_books(client) == []
