import socket

import pytest
from typer.testing import CliRunner

from chaekgil.cli import app
from tests.content_files import write_content
from tests.databases import reserve_database_url


def run_command(database_url, *arguments):
    return CliRunner().invoke(app, arguments, env={"DATABASE_URL": database_url})


def test_create_and_migrate_are_repeatable():
    with reserve_database_url() as database_url:
        results = [
            run_command(database_url, "database", name) for name in ("create", "migrate") * 2
        ]

    assert [result.exit_code for result in results] == [0, 0, 0, 0]
    assert results[2].stdout == "The database already exists.\n"


def test_missing_database_names_the_fix():
    with reserve_database_url() as database_url:
        result = run_command(database_url, "database", "migrate")

    assert "Run `chaekgil database create`" in result.stderr


def test_missing_schema_names_the_fix(tmp_path):
    with reserve_database_url() as database_url:
        run_command(database_url, "database", "create")
        content_directory = str(write_content(tmp_path))
        result = run_command(database_url, "catalog", "publish", "--content", content_directory)

    assert "Run `chaekgil database migrate`" in result.stderr


def test_unreachable_server_names_the_fix_and_hides_the_password():
    # A socket that is bound but not listening refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        port = closed_socket.getsockname()[1]
        result = run_command(f"postgresql://app:secret@127.0.0.1:{port}/app", "database", "create")

    assert result.exit_code == 1
    assert "Start PostgreSQL, or set DATABASE_URL" in result.stderr
    assert "secret" not in result.output


@pytest.mark.parametrize(
    "database_url", ["localhost", "mysql://localhost/app", "postgresql://localhost:port/app"]
)
def test_invalid_database_url_is_reported(database_url):
    assert "Invalid setting DATABASE_URL" in run_command(database_url, "database", "create").stderr
