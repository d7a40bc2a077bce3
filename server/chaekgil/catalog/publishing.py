"""Writes content and imported programs to the published dataset. The caller commits."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from chaekgil.catalog.content.loader import Content
from chaekgil.catalog.models import ProgramRecord, PublishedDatasetRecord
from chaekgil.catalog.programs import ProgramRow, build_programs
from chaekgil.catalog.schemas import Dataset
from chaekgil.catalog.store import compute_digest, get_published_dataset, save_dataset
from chaekgil.catalog.versions import get_content_version, get_next_revision
from chaekgil.errors import CommandError
from chaekgil.events.schemas import EventRow
from chaekgil.imports.models import CONTENT_ORIGIN
from chaekgil.imports.records import lock_content, replace_rows
from chaekgil.places.schemas import PlaceRow


def publish_content(session: Session, content: Content) -> int:
    """Store content if its version permits that. Return the published dataset's version."""
    lock_content(session)
    if published := _get_published_record(session):
        published_version = get_content_version(published.version)
        is_newer = get_content_version(content.dataset.version) > published_version
        if not is_newer and compute_digest(content.dataset) != published.content_digest:
            raise CommandError(
                f"The content differs from published version {published_version}. "
                f"Set `version` in dataset.yaml to {published_version + 1} or higher."
            )
    return store_content(session, content)


def store_content(session: Session, content: Content) -> int:
    """Replace the previous content; imported records stay. Return the dataset's version."""
    lock_content(session)
    replace_rows(session, ProgramRow, content.program_rows, CONTENT_ORIGIN)
    replace_rows(session, EventRow, content.event_rows, CONTENT_ORIGIN)
    replace_rows(session, PlaceRow, content.place_rows, CONTENT_ORIGIN)

    dataset = _replace_programs(session, content.dataset)
    published = _get_published_record(session)
    if published and published.version >= dataset.version:
        dataset = _revise_if_changed(dataset, published.version, published.payload_digest)
    else:
        # Revision 0 must equal the bundle, or a phone with that bundle would miss the difference.
        dataset = _revise_if_changed(dataset, dataset.version, compute_digest(content.dataset))
    save_dataset(session, dataset, compute_digest(content.dataset))
    return dataset.version


def refresh_programs(session: Session) -> int:
    """Copy the programs table into the published dataset. Return the dataset's version."""
    lock_content(session)
    dataset = _replace_programs(session, get_published_dataset(session))
    published = session.scalars(select(PublishedDatasetRecord)).one()
    dataset = _revise_if_changed(dataset, published.version, published.payload_digest)
    save_dataset(session, dataset, published.content_digest)
    return dataset.version


def _get_published_record(session: Session) -> PublishedDatasetRecord | None:
    return session.scalar(select(PublishedDatasetRecord))


def _replace_programs(session: Session, dataset: Dataset) -> Dataset:
    query = select(ProgramRecord.__table__).where(
        ~ProgramRecord.is_cancelled,
        ProgramRecord.library_id.in_([library.id for library in dataset.libraries]),
    )
    rows = map(ProgramRow.model_validate, session.execute(query).mappings())
    return dataset.model_copy(update={"programs": build_programs(rows)})


def _revise_if_changed(dataset: Dataset, version: int, digest: str) -> Dataset:
    """Number dataset as version if it then has that version's digest, else as the next revision."""
    candidate = dataset.model_copy(update={"version": version})
    if compute_digest(candidate) == digest:
        return candidate
    return dataset.model_copy(update={"version": get_next_revision(version)})
