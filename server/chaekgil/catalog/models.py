from datetime import date

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chaekgil.database import Base
from chaekgil.imports.models import ImportedRecord


class PublishedDatasetRecord(Base):
    """The only row holds the serialized dataset, which is always read and replaced whole."""

    __tablename__ = "published_dataset"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=1)
    version: Mapped[int] = mapped_column(BigInteger)
    payload: Mapped[bytes] = mapped_column(deferred=True)
    payload_digest: Mapped[str]
    # Digest of the dataset as exported from server/content, without later program imports.
    content_digest: Mapped[str]


class ProgramRecord(ImportedRecord):
    __tablename__ = "programs"

    library_id: Mapped[str]
    title: Mapped[str]
    title_en: Mapped[str | None]
    title_ja: Mapped[str | None]
    title_zh: Mapped[str | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    audience: Mapped[str]
    schedule: Mapped[str | None]
    sign_up_url: Mapped[str | None]
