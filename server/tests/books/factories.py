from datetime import date

from chaekgil.books.entries import RankingEntry
from chaekgil.books.schemas import LoanPeriod
from chaekgil.books.store import replace_ranking

DECEMBER = LoanPeriod(start_date=date(2026, 12, 1), end_date=date(2026, 12, 31))


def create_isbn(number):
    return f"200{number:010}"


def create_entry(number=1, **overrides):
    fields = {"rank": number, "isbn": create_isbn(number), "title": f"시험 도서 {number}"}
    return RankingEntry.model_validate(fields | overrides)


def store_ranking(session, entries, region="seoul", age_group="child", **options):
    replace_ranking(session, region, age_group, entries, **({"period": DECEMBER} | options))
    session.commit()


def get_ranking(client, region="seoul", age="child"):
    return client.get("/books", params={"region": region, "age": age}).json()


def get_books(client, region="seoul", age="child"):
    return get_ranking(client, region, age)["books"]
