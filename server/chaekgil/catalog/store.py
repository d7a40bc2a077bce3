"""Storage of the published dataset, with a per-worker cache."""

import gzip
import hashlib
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from chaekgil.catalog.models import PublishedDatasetRecord
from chaekgil.catalog.schemas import Dataset
from chaekgil.errors import ApiError


class DatasetNotPublishedError(ApiError):
    status_code = 503
    code = "datasetNotPublished"
    description = "No dataset is published. Run `chaekgil catalog publish`."


@dataclass(frozen=True)
class DatasetSnapshot:
    digest: str
    dataset: Dataset
    payload: bytes
    compressed_payload: bytes


_DIGEST_QUERY = select(PublishedDatasetRecord.payload_digest)

_cached_snapshot: DatasetSnapshot | None = None


def compute_digest(dataset: Dataset) -> str:
    return hashlib.sha256(dataset.model_dump_json().encode()).hexdigest()


def save_dataset(session: Session, dataset: Dataset, content_digest: str) -> None:
    session.merge(
        PublishedDatasetRecord(
            id=1,
            version=dataset.version,
            payload=dataset.model_dump_json().encode(),
            payload_digest=compute_digest(dataset),
            content_digest=content_digest,
        )
    )
    session.flush()


def get_dataset_snapshot(session: Session) -> DatasetSnapshot:
    """Every call compares the stored digest, so a publish reaches all workers at once."""
    global _cached_snapshot

    digest = session.connection().scalar(_DIGEST_QUERY)
    if digest is None:
        raise DatasetNotPublishedError
    snapshot = _cached_snapshot
    if snapshot is None or snapshot.digest != digest:
        snapshot = _cached_snapshot = _load_snapshot(session)
    return snapshot


def get_published_dataset(session: Session) -> Dataset:
    """Return the shared cached instance, which callers must not modify."""
    return get_dataset_snapshot(session).dataset


def _load_snapshot(session: Session) -> DatasetSnapshot:
    digest, payload = session.execute(
        select(PublishedDatasetRecord.payload_digest, PublishedDatasetRecord.payload)
    ).one()
    return DatasetSnapshot(
        digest=digest,
        dataset=Dataset.model_validate_json(payload),
        payload=payload,
        compressed_payload=gzip.compress(payload, mtime=0),
    )
