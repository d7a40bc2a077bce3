import pytest

from chaekgil.books.store import save_holdings
from tests.books.factories import create_entry, create_isbn, get_books, get_ranking, store_ranking
from tests.factories import create_library

pytestmark = pytest.mark.usefixtures("catalog")

ISBN = create_isbn(1)


@pytest.fixture
def store_holdings(session, clock):
    def store(library_ids, region="seoul"):
        is_held_by_key = {(ISBN, library_id): True for library_id in library_ids}
        save_holdings(session, is_held_by_key, [(ISBN, region)], clock.now)
        session.commit()

    return store


def test_get_books_returns_the_period_the_credit_and_the_records(client, session, store_holdings):
    entry = create_entry(
        title="달빛 :소설", author="김시험 지음", cover_url="http://example.com/c.jpg"
    )
    store_ranking(session, [entry])
    store_holdings(["lib-002", "lib-001"])

    assert get_ranking(client) == {
        "period": {"startDate": "2026-12-01", "endDate": "2026-12-31"},
        "source": "data4library",
        "credit": "출처: 도서관 정보나루 (국립중앙도서관)",
        "books": [
            {
                "isbn": ISBN,
                "rank": 1,
                "title": "달빛",
                "subtitle": "소설",
                "author": "김시험",
                "coverUrl": "https://example.com/c.jpg",
                "holdingLibraryIds": ["lib-001", "lib-002"],
                "holdingsCheckedOn": "2027-01-12",
            }
        ],
    }


@pytest.mark.parametrize(("region", "age"), [("busan", "child"), ("seoul", "teen")])
def test_get_books_returns_no_books_without_a_ranking(client, session, region, age):
    store_ranking(session, [create_entry()], "seoul", "child")

    assert get_ranking(client, region, age) == {"books": []}


def test_get_books_returns_the_best_50(client, session):
    store_ranking(session, [create_entry(number) for number in range(60, 0, -1)])

    assert [book["rank"] for book in get_books(client)] == list(range(1, 51))


def test_tied_books_share_a_rank_and_keep_their_order(client, session):
    store_ranking(session, [create_entry(9, rank=1), create_entry(2, rank=1), create_entry(3)])

    books = [(book["rank"], book["isbn"]) for book in get_books(client)]

    assert books == [(1, create_isbn(9)), (1, create_isbn(2)), (3, create_isbn(3))]


def test_volumes_that_share_a_title_are_separate_books(client, session):
    store_ranking(session, [create_entry(n, title="탐정단", volume=str(n)) for n in (1, 2)])

    assert [book["volume"] for book in get_books(client)] == ["1", "2"]


def test_repeated_isbn_keeps_its_best_rank(client, session):
    store_ranking(session, [create_entry(1), create_entry(2, isbn=ISBN)])

    assert [book["rank"] for book in get_books(client)] == [1]


def test_unchecked_book_has_no_check_date(client, session):
    store_ranking(session, [create_entry()])

    (book,) = get_books(client)

    assert (book["holdingLibraryIds"], book.get("holdingsCheckedOn")) == ([], None)


def test_book_without_holders_has_a_check_date(client, session, store_holdings):
    store_ranking(session, [create_entry()])
    store_holdings([])

    (book,) = get_books(client)

    assert (book["holdingLibraryIds"], book["holdingsCheckedOn"]) == ([], "2027-01-12")


def test_holder_in_another_region_is_listed_without_a_check_date(client, session, store_holdings):
    store_ranking(session, [create_entry()])
    store_holdings(["lib-004"], "busan")

    (book,) = get_books(client)

    assert (book["holdingLibraryIds"], book.get("holdingsCheckedOn")) == (["lib-004"], None)


def test_sample_ranking_does_not_credit_the_provider(client, session):
    store_ranking(session, [create_entry()], source="sample")

    ranking = get_ranking(client)

    assert (ranking["source"], ranking.get("credit")) == ("sample", None)


def test_cached_response_follows_a_new_ranking(client, session):
    store_ranking(session, [create_entry(1)])
    get_books(client)

    store_ranking(session, [create_entry(2)])

    assert [book["isbn"] for book in get_books(client)] == [create_isbn(2)]


def test_cached_response_follows_new_holdings(client, session, store_holdings):
    store_ranking(session, [create_entry()])
    get_books(client)

    store_holdings(["lib-001"])

    assert get_books(client)[0]["holdingLibraryIds"] == ["lib-001"]


def test_cached_response_drops_a_library_that_left_the_catalog(
    client, session, store_holdings, publish_libraries
):
    store_ranking(session, [create_entry()])
    store_holdings(["lib-001", "lib-002"])
    get_books(client)

    publish_libraries([create_library(id="lib-002")])

    assert get_books(client)[0]["holdingLibraryIds"] == ["lib-002"]


@pytest.mark.parametrize("query", ["region=seoul", "region=11&age=child", "region=seoul&age=6"])
def test_get_books_returns_422_for_an_invalid_query(client, query):
    assert client.get(f"/books?{query}").status_code == 422
