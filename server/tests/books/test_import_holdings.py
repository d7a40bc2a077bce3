import pytest

from tests.books.factories import create_entry, create_isbn, get_books, store_ranking

ISBN = create_isbn(1)


@pytest.fixture
def import_holdings(run_cli, tmp_path, session, catalog):
    store_ranking(session, [create_entry()])

    def run(lines, *options):
        path = tmp_path / "holdings.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        return run_cli("books", "import-holdings", path, *options)

    return run


def get_holder_ids(client):
    return get_books(client)[0]["holdingLibraryIds"]


@pytest.mark.parametrize(
    "lines",
    [
        ["isbn,library_id", f"{ISBN},lib-002"],
        ["ISBN;Library ID", "200-0-00-000000-1;LIB-002"],
        ["libCode,isbn13,has_book,loan_available", f"111002,{ISBN},Y,N"],
        ["isbn,library_id,소장여부", f"{ISBN},lib-002,소장"],
    ],
)
def test_row_adds_a_holder_by_id_or_code(import_holdings, client, lines):
    assert import_holdings(lines).exit_code == 0
    assert get_holder_ids(client) == ["lib-002"]


def test_import_keeps_holdings_that_the_file_does_not_list(import_holdings, client):
    import_holdings(["isbn,library_id", f"{ISBN},lib-001"])
    import_holdings(["isbn,library_id", f"{ISBN},lib-003"])

    assert get_holder_ids(client) == ["lib-001", "lib-003"]


@pytest.mark.parametrize(("column", "value"), [("has_book", "N"), ("status", "cancelled")])
def test_negative_row_removes_a_holder(import_holdings, client, column, value):
    import_holdings(["isbn,library_id", f"{ISBN},lib-001"])

    result = import_holdings([f"isbn,library_id,{column}", f"{ISBN},lib-001,{value}"])

    assert "1 cancelled" in result.stdout
    assert get_holder_ids(client) == []


def test_negative_row_marks_the_book_as_checked(import_holdings, client):
    import_holdings(["isbn,library_id,has_book", f"{ISBN},lib-001,N"])

    assert "holdingsCheckedOn" in get_books(client)[0]


def test_repeated_import_changes_nothing(import_holdings):
    lines = ["isbn,library_id", f"{ISBN},lib-001"]
    import_holdings(lines)

    assert "0 added, 0 updated, 0 cancelled, 1 unchanged" in import_holdings(lines).stdout


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        (f"{ISBN},lib-999,Y", "no catalog library has the id or code 'lib-999'"),
        (f"{ISBN},,Y", "library_id or lib_code is required"),
        (f"{ISBN},lib-002,", "has_book: a value is required"),
        (f"{ISBN},lib-002,maybe", "has_book: Input should be a valid boolean"),
        ("8936434128,lib-002,Y", "isbn: expected 13 digits"),
        (f"{ISBN},lib-001,N", "duplicate of line 2"),
    ],
)
def test_invalid_row_is_skipped_with_its_cause(import_holdings, client, row, cause):
    result = import_holdings(["isbn,library_id,has_book", f"{ISBN},lib-001,Y", row])

    assert (result.exit_code, get_holder_ids(client)) == (3, ["lib-001"])
    assert f"Skipped line 3: {cause}" in result.stdout


def test_dry_run_saves_nothing(import_holdings, client):
    import_holdings(["isbn,library_id", f"{ISBN},lib-001"], "--dry-run")

    assert get_holder_ids(client) == []
