from datetime import timedelta

import pytest
from sqlalchemy import select

from chaekgil.events.models import EventRecord
from chaekgil.imports.cleanup import delete_ended_imports
from tests.content_files import EVENT_CELLS, write_content, write_csv


@pytest.fixture
def import_events(run_cli, tmp_path):
    def run(rows, *options):
        path = write_csv(tmp_path / "import.csv", EVENT_CELLS, rows)
        return run_cli("events", "import", path, *options)

    return run


def get_events(client):
    return client.get("/events?lat=37.5665&lng=126.978").json()


def test_import_reports_progress_and_counts(import_events):
    result = import_events([{"title": f"전시 {index}"} for index in range(1001)])

    assert result.exit_code == 0
    assert result.stderr == "Processed 1000 of 1001 rows\nProcessed 1001 of 1001 rows\n"
    assert result.stdout == "Imported: 1001 added, 0 updated, 0 cancelled, 0 unchanged, 0 skipped\n"


def test_repeated_import_changes_nothing(import_events, client):
    import_events([{}])

    assert "0 added, 0 updated, 0 cancelled, 1 unchanged" in import_events([{}]).stdout
    assert len(get_events(client)) == 1


def test_import_updates_the_event_with_the_same_identity(import_events, client):
    import_events([{"price": "무료"}])
    import_events([{"end_date": "2027-02-28"}])

    (event,) = get_events(client)

    assert (event["endDate"], event.get("price")) == ("2027-02-28", None)


def test_import_keeps_events_that_the_file_does_not_list(import_events, client):
    import_events([{"title": "첫째"}])
    import_events([{"title": "둘째"}])

    assert {event["title"] for event in get_events(client)} == {"첫째", "둘째"}


def test_dry_run_reports_but_saves_nothing(import_events, client):
    assert "Dry run, nothing saved: 1 added" in import_events([{}], "--dry-run").stdout
    assert get_events(client) == []


def test_skipped_row_is_reported_and_the_others_are_imported(import_events, client):
    result = import_events([{"lat": "0"}, {"title": "둘째"}])

    assert result.exit_code == 3
    assert "Skipped line 2: lat: " in result.stdout
    assert [event["title"] for event in get_events(client)] == ["둘째"]


def test_interrupted_import_saves_nothing(import_events, client, monkeypatch):
    def interrupt_import(row_count, total_row_count):
        raise KeyboardInterrupt

    monkeypatch.setattr("chaekgil.imports.commands.print_progress", interrupt_import)

    assert import_events([{}]).exit_code != 0
    assert get_events(client) == []


def test_cancelled_status_removes_the_event(import_events, client):
    import_events([{}])

    assert "1 cancelled" in import_events([{"status": "취소"}]).stdout
    assert get_events(client) == []


def test_import_without_the_status_restores_a_cancelled_event(import_events, client):
    import_events([{}])
    import_events([{"status": "cancelled"}])
    import_events([{}])

    assert len(get_events(client)) == 1


def test_cancelling_an_unknown_event_is_reported(import_events):
    assert "no stored record matches" in import_events([{"status": "cancelled"}]).stdout


def test_unknown_column_is_reported(run_cli, tmp_path):
    path = write_csv(tmp_path / "events.csv", EVENT_CELLS | {"prise": "무료"}, [{}])

    assert "Ignored unknown columns: prise" in run_cli("events", "import", path).stdout


def test_missing_file_is_reported(run_cli, tmp_path):
    result = run_cli("events", "import", tmp_path / "absent.csv")

    assert result.exit_code == 1
    assert "absent.csv: cannot read the file" in result.stderr


def test_publish_keeps_imported_events(import_events, run_cli, client, tmp_path):
    import_events([{}])
    run_cli("catalog", "publish", "--content", write_content(tmp_path))

    assert len(get_events(client)) == 1


def test_cleanup_deletes_only_imports_that_ended_over_30_days_ago(import_events, session, clock):
    import_events(
        [{"title": "오래된", "end_date": "2027-01-11"}, {"title": "최근", "end_date": "2027-01-12"}]
    )

    delete_ended_imports(session, clock.now + timedelta(days=30))

    assert list(session.scalars(select(EventRecord.title))) == ["최근"]
