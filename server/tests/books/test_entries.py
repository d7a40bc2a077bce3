import pytest
from pydantic import ValidationError

from tests.books.factories import create_entry


@pytest.mark.parametrize(
    "cell",
    [
        "200-0-00-000123-4",
        "２０００００００01234",
        '="2000000001234"',
        "2000000001234.0",
        "2,000,000,001,234",
        "2.000000001234E+12",
    ],
)
def test_isbn_survives_spreadsheet_formatting(cell):
    assert create_entry(isbn=cell).isbn == "2000000001234"


@pytest.mark.parametrize("cell", ["2.00000E+12", "2000001234", "20000000012345", "200000000123X"])
def test_incomplete_isbn_is_refused(cell):
    with pytest.raises(ValidationError, match="isbn"):
        create_entry(isbn=cell)


@pytest.mark.parametrize(("cell", "volume"), [("2.0", "2"), ("2.5", "2.5"), ("상", "상")])
def test_volume_loses_only_a_zero_fraction(cell, volume):
    assert create_entry(volume=cell).volume == volume
