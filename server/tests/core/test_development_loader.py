import subprocess
import sys

from chaekgil.catalog.store import get_published_dataset
from chaekgil.settings import SERVER_DIRECTORY

LOADER_PATH = SERVER_DIRECTORY.parent / "dev/sample_content/load.py"


def load_dataset(session_factory):
    subprocess.run([sys.executable, LOADER_PATH], check=True)
    with session_factory() as session:
        return get_published_dataset(session)


def test_repeated_load_gives_every_library_programs_once(isolated_session_factory):
    first = load_dataset(isolated_session_factory)
    second = load_dataset(isolated_session_factory)

    assert len(second.programs) == len(first.programs)
    assert {program.library_id for program in second.programs} == {
        library.id for library in second.libraries
    }
