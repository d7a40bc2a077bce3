"""Program rows in CSV files and their form in the dataset."""

from collections.abc import Iterable
from typing import Annotated

from chaekgil.catalog.enums import Audience
from chaekgil.catalog.models import ProgramRecord
from chaekgil.catalog.schemas import Library, LocalizedText, Program
from chaekgil.imports.cells import Text, WebUrl, accept_synonyms
from chaekgil.imports.rows import DatedCsvRow, ParsedFile, hash_identity

AUDIENCE_SYNONYMS = {
    "누구나": Audience.ALL,
    "전체": Audience.ALL,
    "영유아": Audience.INFANT,
    "유아": Audience.INFANT,
    "어린이": Audience.CHILD,
    "청소년": Audience.TEEN,
    "성인": Audience.ADULT,
    "가족": Audience.FAMILY,
    "어르신": Audience.SENIOR,
}


class ProgramRow(DatedCsvRow):
    record_type = ProgramRecord

    library_id: Text
    title: Text
    title_en: Text | None = None
    title_ja: Text | None = None
    title_zh: Text | None = None
    audience: Annotated[Audience, accept_synonyms(AUDIENCE_SYNONYMS)] = Audience.UNSPECIFIED
    schedule: Text | None = None
    sign_up_url: WebUrl | None = None

    def get_id(self) -> str:
        return hash_identity(self.library_id, self.title, self.start_date)


def skip_unknown_libraries(parsed: ParsedFile[ProgramRow], libraries: Iterable[Library]) -> None:
    library_ids = {library.id for library in libraries}
    parsed.skip_rows(
        lambda row: (
            None
            if row.library_id in library_ids
            else f"library_id: {row.library_id!r} is not in the catalog"
        )
    )


def build_programs(rows: Iterable[ProgramRow]) -> list[Program]:
    """Return the programs in a fixed order, so that equal rows give an equal dataset."""
    programs = [
        Program(
            id=row.get_id(),
            library_id=row.library_id,
            title=LocalizedText(ko=row.title, en=row.title_en, ja=row.title_ja, zh=row.title_zh),
            start_date=row.start_date,
            end_date=row.end_date,
            audience=row.audience,
            schedule=row.schedule,
            sign_up_url=row.sign_up_url,
        )
        for row in rows
    ]
    return sorted(
        programs, key=lambda program: (program.library_id, program.start_date, program.id)
    )
