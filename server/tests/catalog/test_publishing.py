import json

import pytest

from chaekgil.catalog.content.loader import load_content
from chaekgil.catalog.publishing import store_content
from chaekgil.catalog.versions import get_next_revision
from chaekgil.errors import CommandError
from tests.content_files import PROGRAM_CELLS, create_library_entry, write_content, write_csv

EDITED_LIBRARIES = [create_library_entry(parking="paid")]
EVENTS_URL = "/events?lat=37.5665&lng=126.978"


@pytest.fixture
def publish(run_cli, tmp_path):
    def run(**content):
        directory = write_content(tmp_path / "content", **content)
        return run_cli("catalog", "publish", "--content", directory)

    return run


@pytest.fixture
def import_programs(run_cli, tmp_path):
    def run(rows, *options):
        path = write_csv(tmp_path / "import.csv", PROGRAM_CELLS, rows)
        return run_cli("programs", "import", path, *options)

    return run


def get_version(client):
    return client.get("/data/version").json()["version"]


def get_program_titles(client):
    return [program["title"]["ko"] for program in client.get("/data/libraries").json()["programs"]]


def test_published_dataset_equals_the_export(publish, run_cli, client, tmp_path):
    publish(programs=[{"title_en": "Story time"}, {"title": "독서 모임"}])
    output_path = tmp_path / "dataset.json"
    run_cli("catalog", "export", "--content", tmp_path / "content", "--output", output_path)

    assert client.get("/data/libraries").json() == json.loads(output_path.read_bytes())


def test_publishing_unchanged_content_keeps_the_version(publish, client):
    publish(programs=[{}])

    assert publish(programs=[{}]).exit_code == 0
    assert get_version(client) == 10_000


@pytest.mark.parametrize("version", [1, 2])
def test_changed_content_without_a_higher_version_is_refused(publish, client, version):
    publish(version=2)

    result = publish(version=version, libraries=EDITED_LIBRARIES)

    assert result.exit_code == 1
    assert "Set `version` in dataset.yaml to 3 or higher" in result.stderr
    assert client.get("/data/libraries").json()["libraries"][0]["parking"] is None


def test_changed_content_with_a_higher_version_is_published(publish, client):
    publish()
    publish(version=2, libraries=EDITED_LIBRARIES)

    dataset = client.get("/data/libraries").json()

    assert (dataset["version"], dataset["libraries"][0]["parking"]) == (20_000, "paid")


def test_one_invalid_file_publishes_nothing(publish, client):
    publish()

    result = publish(version=2, events=[{}], places=[{"lat": "north"}])

    assert "places.csv: line 2: lat" in result.stderr
    assert (get_version(client), client.get(EVENTS_URL).json()) == (10_000, [])


def test_failure_after_the_first_write_publishes_nothing(publish, client, monkeypatch):
    def fail_save(*arguments):
        raise CommandError("failed")

    monkeypatch.setattr("chaekgil.catalog.publishing.save_dataset", fail_save)

    assert publish(events=[{}]).exit_code == 1
    assert client.get(EVENTS_URL).json() == []


def test_event_removed_from_the_content_disappears_without_a_new_version(publish, client):
    publish(events=[{"title": "남는 전시"}, {"title": "빠진 전시"}])
    publish(events=[{"title": "남는 전시"}])

    assert [event["title"] for event in client.get(EVENTS_URL).json()] == ["남는 전시"]


def test_program_import_publishes_a_revision(publish, import_programs, client):
    publish()
    import_programs([{"title": "새 강좌"}])

    assert (get_version(client), get_program_titles(client)) == (10_001, ["새 강좌"])


def test_repeated_program_import_keeps_the_version(publish, import_programs, client):
    publish()
    import_programs([{}])
    import_programs([{}])

    assert get_version(client) == 10_001


def test_program_dry_run_keeps_the_dataset(publish, import_programs, client):
    publish()
    import_programs([{}], "--dry-run")

    assert (get_version(client), get_program_titles(client)) == (10_000, [])


def test_program_import_skips_an_unknown_library(publish, import_programs):
    publish()

    result = import_programs([{"library_id": "lib-999"}])

    assert "Skipped line 2: library_id: 'lib-999' is not in the catalog" in result.stdout


def test_program_import_before_the_first_publish_names_the_fix(import_programs):
    assert "chaekgil catalog publish" in import_programs([{}]).stderr


def test_unchanged_content_can_be_published_after_an_import(publish, import_programs, client):
    publish()
    import_programs([{}])

    assert publish().exit_code == 0
    assert get_version(client) == 10_001


def test_new_version_with_imported_programs_is_above_its_bundle(publish, import_programs, client):
    publish()
    import_programs([{"title": "새 강좌"}])
    publish(version=2)

    assert (get_version(client), get_program_titles(client)) == (20_001, ["새 강좌"])


def test_cancelled_program_stays_cancelled_after_a_publish(publish, import_programs, client):
    publish(programs=[{}])
    import_programs([{"status": "cancelled"}])
    publish(version=2, programs=[{}])

    assert get_program_titles(client) == []


def test_programs_leave_the_dataset_with_their_library(publish, import_programs, client):
    publish()
    import_programs([{}])
    publish(version=2, libraries=[create_library_entry(id="lib-002")])

    assert get_program_titles(client) == []


def test_store_content_publishes_edited_content_as_a_revision(publish, session, tmp_path):
    publish()
    content = load_content(write_content(tmp_path, libraries=EDITED_LIBRARIES))

    assert store_content(session, content) == 10_001


def test_revision_never_reaches_the_next_content_version():
    with pytest.raises(CommandError, match="no revision left"):
        get_next_revision(19_999)


@pytest.mark.parametrize(("libraries", "expected_exit_code"), [(None, 0), (EDITED_LIBRARIES, 1)])
def test_export_check_detects_a_stale_file(run_cli, tmp_path, libraries, expected_exit_code):
    arguments = ("catalog", "export", "--content", tmp_path, "--output", tmp_path / "dataset.json")
    write_content(tmp_path)
    run_cli(*arguments)
    write_content(tmp_path, libraries=libraries)

    assert run_cli(*arguments, "--check").exit_code == expected_exit_code
