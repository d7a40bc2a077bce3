"""Loads a content directory, and reports all of its problems at once."""

from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter, ValidationError

from chaekgil.catalog.content.sources import DatasetSource, LibrarySource, TransitStopSource
from chaekgil.catalog.content.yaml_files import read_yaml_file
from chaekgil.catalog.enums import Region
from chaekgil.catalog.holiday_calendar import build_public_holidays
from chaekgil.catalog.programs import ProgramRow, build_programs, skip_unknown_libraries
from chaekgil.catalog.schemas import Dataset, Library
from chaekgil.catalog.versions import get_base_version
from chaekgil.errors import CommandError
from chaekgil.events.schemas import EventRow
from chaekgil.imports.cells import describe_error
from chaekgil.imports.rows import ParsedFile, RowStatus, RowT, parse_file
from chaekgil.places.schemas import PlaceRow

T = TypeVar("T")

DATASET_ADAPTER = TypeAdapter(DatasetSource)
LIBRARY_ADAPTER = TypeAdapter(LibrarySource)
TRANSIT_ADAPTER = TypeAdapter(dict[str, list[TransitStopSource]])


@dataclass(frozen=True)
class Content:
    dataset: Dataset
    program_rows: list[ProgramRow]
    event_rows: list[EventRow]
    place_rows: list[PlaceRow]


class ContentError(CommandError):
    def __init__(self, problems: list[str]) -> None:
        super().__init__("\n".join(problems))


def load_content(directory: Path) -> Content:
    """The result depends only on the files: not on the date, and not on a database."""
    dataset_path = directory / "dataset.yaml"
    source = _validate(DATASET_ADAPTER, read_yaml_file(dataset_path), str(dataset_path))
    libraries = _load_libraries(directory, source.years)

    programs = parse_file(directory / "programs.csv", ProgramRow)
    skip_unknown_libraries(programs, libraries)
    events = parse_file(directory / "events.csv", EventRow)
    places = parse_file(directory / "places.csv", PlaceRow)
    problems = [
        *_describe_problems(directory / "programs.csv", programs),
        *_describe_problems(directory / "events.csv", events),
        *_describe_problems(directory / "places.csv", places),
    ]
    if problems:
        raise ContentError(problems)

    program_rows = _get_active_rows(programs)
    additions = [holiday.build_holiday() for holiday in source.additional_holidays]
    dataset = Dataset(
        version=get_base_version(source.version),
        libraries=libraries,
        programs=build_programs(program_rows),
        public_holidays=build_public_holidays(source.years, additions),
    )
    return Content(dataset, program_rows, _get_active_rows(events), _get_active_rows(places))


def _load_libraries(directory: Path, years: range) -> list[Library]:
    sources = _read_library_sources(directory / "libraries")

    transit_path = directory / "transit.yaml"
    transit = _validate(TRANSIT_ADAPTER, read_yaml_file(transit_path) or {}, str(transit_path))
    if unknown_ids := sorted(transit.keys() - sources.keys()):
        raise ContentError([f"{transit_path}: {id_}: not in the catalog" for id_ in unknown_ids])

    libraries = []
    for library_id, (region, source) in sorted(sources.items()):
        stops = [stop.build_stop() for stop in transit.get(library_id, [])]
        libraries.append(source.build_library(region, years, stops))
    return libraries


def _read_library_sources(directory: Path) -> dict[str, tuple[Region, LibrarySource]]:
    sources: dict[str, tuple[Region, LibrarySource]] = {}
    problems = []
    # Every file that is not hidden counts, so that a misnamed file cannot drop its libraries.
    for path in sorted(directory.glob("[!.]*")):
        try:
            region, entries = _read_region_file(path)
        except CommandError as error:
            problems.append(str(error))
            continue
        for position, entry in enumerate(entries, start=1):
            library_id = entry.get("id") if isinstance(entry, dict) else None
            location = f"{path}: {library_id or f'entry {position}'}"
            try:
                source = _validate(LIBRARY_ADAPTER, entry, location)
            except ContentError as error:
                problems.append(str(error))
                continue
            if source.id in sources:
                problems.append(f"{location}: id: already used in {sources[source.id][0]}.yaml")
            sources[source.id] = (region, source)

    if problems or not sources:
        raise ContentError(problems or [f"{directory}: there is no library"])
    return sources


def _read_region_file(path: Path) -> tuple[Region, list[object]]:
    if path.name not in {f"{region}.yaml" for region in Region}:
        raise CommandError(f"{path}: expected <region>.yaml, with one of: {', '.join(Region)}")
    entries = read_yaml_file(path)
    if not isinstance(entries, list):
        raise CommandError(f"{path}: expected a list of libraries, each starting with '- id:'")
    return Region(path.stem), entries


def _validate(adapter: TypeAdapter[T], value: object, location: str) -> T:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        problems = [f"{location}: {describe_error(item)}" for item in error.errors()]
        raise ContentError(problems) from error


def _describe_problems(path: Path, parsed: ParsedFile[RowT]) -> list[str]:
    return [
        *(f"{path}: unknown column {column!r}" for column in parsed.unknown_columns),
        *(f"{path}: {skipped_row}" for skipped_row in parsed.skipped_rows),
    ]


def _get_active_rows(parsed: ParsedFile[RowT]) -> list[RowT]:
    return [row for row in parsed.rows_by_line.values() if row.status == RowStatus.ACTIVE]
