"""Writes validated rows to their table. The caller commits."""

from collections import Counter
from collections.abc import Callable, Collection, Sequence
from typing import Any, Literal

from sqlalchemy import delete, insert, select, update
from sqlalchemy.orm import Session

from chaekgil.database import match_any
from chaekgil.imports.models import IMPORT_ORIGIN, ImportedRecord
from chaekgil.imports.rows import CsvRow, ParsedFile, RowStatus, RowT
from chaekgil.locks import acquire_lock

BATCH_SIZE = 1000

Outcome = Literal["added", "updated", "cancelled", "unchanged"]
ColumnValues = dict[str, Any]


def lock_content(session: Session) -> None:
    """Serialize publishes and imports, which read and then write the same rows."""
    acquire_lock(session, "content")


def import_rows(
    session: Session,
    row_type: type[RowT],
    parsed: ParsedFile[RowT],
    report_progress: Callable[[int, int], None],
) -> Counter[Outcome]:
    """Add, update or cancel the record of each row, and leave all other records as they are."""
    record_type = row_type.record_type
    ids = [row.get_id() for row in parsed.rows_by_line.values()]
    stored = _load_records(session, record_type, ids)
    parsed.skip_rows(
        lambda row: (
            "status is cancelled, but no stored record matches this row"
            if row.status == RowStatus.CANCELLED and row.get_id() not in stored
            else None
        )
    )

    records = []
    for row in parsed.rows_by_line.values():
        origin = stored.get(row.get_id(), {}).get("origin", IMPORT_ORIGIN)
        is_cancelled = row.status == RowStatus.CANCELLED
        records.append(row.get_column_values() | {"origin": origin, "is_cancelled": is_cancelled})

    outcomes: Counter[Outcome] = Counter()
    for start in range(0, len(records), BATCH_SIZE):
        batch = records[start : start + BATCH_SIZE]
        outcomes += _write_records(session, record_type, batch, stored)
        report_progress(start + len(batch), len(records))
    return outcomes


def replace_rows(
    session: Session, row_type: type[CsvRow], rows: Sequence[CsvRow], origin: str
) -> None:
    """Make rows the only records of origin. A record that an import cancelled stays cancelled."""
    record_type = row_type.record_type
    ids = {row.get_id() for row in rows}
    stored = _load_records(session, record_type, ids)
    records = []
    for row in rows:
        is_cancelled = stored.get(row.get_id(), {}).get("is_cancelled", False)
        records.append(row.get_column_values() | {"origin": origin, "is_cancelled": is_cancelled})
    _write_records(session, record_type, records, stored)

    owned_ids = session.scalars(select(record_type.id).where(record_type.origin == origin))
    session.execute(delete(record_type).where(match_any(record_type.id, set(owned_ids) - ids)))


def _load_records(
    session: Session, record_type: type[ImportedRecord], ids: Collection[str]
) -> dict[str, ColumnValues]:
    result = session.execute(select(record_type.__table__).where(match_any(record_type.id, ids)))
    return {record["id"]: dict(record) for record in result.mappings()}


def _write_records(
    session: Session,
    record_type: type[ImportedRecord],
    records: Sequence[ColumnValues],
    stored: dict[str, ColumnValues],
) -> Counter[Outcome]:
    added = [record for record in records if record["id"] not in stored]
    changed = [record for record in records if stored.get(record["id"], record) != record]
    if added:
        session.execute(insert(record_type).execution_options(render_nulls=True), added)
    if changed:
        session.execute(update(record_type), changed)

    cancelled_count = sum(record["is_cancelled"] for record in changed)
    return Counter(
        {
            "added": len(added),
            "updated": len(changed) - cancelled_count,
            "cancelled": cancelled_count,
            "unchanged": len(records) - len(added) - len(changed),
        }
    )
