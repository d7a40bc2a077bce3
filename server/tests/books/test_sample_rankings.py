import subprocess
import sys
from itertools import product

import pytest

from chaekgil.books.ranking import load_ranking
from chaekgil.books.schemas import AgeGroup
from chaekgil.catalog.enums import Region
from chaekgil.settings import SERVER_DIRECTORY
from tests.books.factories import create_entry, store_ranking

LOADER_PATH = SERVER_DIRECTORY.parent / "dev" / "sample_content" / "load.py"


@pytest.fixture
def session_factory(isolated_session_factory):
    return isolated_session_factory


def load_sample_content():
    subprocess.run([sys.executable, LOADER_PATH], check=True)


def test_every_ranking_gets_50_sample_books_in_each_holdings_state(session):
    load_sample_content()

    for region, age_group in product(Region, AgeGroup):
        ranking = load_ranking(session, region, age_group)
        states = {
            (bool(book.holding_library_ids), bool(book.holdings_checked_on))
            for book in ranking.books
        }
        assert (ranking.source, len(ranking.books)) == ("sample", 50)
        assert states == {(True, True), (False, True), (False, False)}


def test_samples_do_not_replace_a_real_ranking(session):
    store_ranking(session, [create_entry()])

    load_sample_content()

    assert load_ranking(session, "seoul", "child").source == "data4library"
