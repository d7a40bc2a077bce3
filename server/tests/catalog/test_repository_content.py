"""Checks of the real files in server/content."""

from collections import Counter

import pytest

from chaekgil.catalog.content.loader import load_content
from chaekgil.catalog.enums import Region
from chaekgil.settings import CONTENT_DIRECTORY


@pytest.fixture(scope="module")
def libraries():
    return load_content(CONTENT_DIRECTORY).dataset.libraries


def test_catalog_has_127_libraries(libraries):
    assert len(libraries) == 127


def test_each_of_the_17_regions_has_at_least_two_libraries(libraries):
    library_counts = Counter(library.region for library in libraries)

    assert len(Region) == 17
    assert [region for region in Region if library_counts[region] < 2] == []


def test_at_least_110_libraries_state_all_seven_days(libraries):
    assert sum(len(library.weekly_hours) == 7 for library in libraries) >= 110


def test_no_two_libraries_share_an_address(libraries):
    address_counts = Counter(library.address_i18n.ko for library in libraries)

    assert [address for address, count in address_counts.items() if count > 1] == []
