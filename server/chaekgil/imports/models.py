from sqlalchemy.orm import Mapped, mapped_column

from chaekgil.database import Base

CONTENT_ORIGIN = "content"
IMPORT_ORIGIN = "import"


class ImportedRecord(Base):
    """The columns shared by the tables that staff fill from CSV files."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True)
    # The writer that owns the record. Publishing replaces only the records of CONTENT_ORIGIN.
    origin: Mapped[str]
    # A cancelled record is kept so that publishing its unchanged CSV row does not restore it.
    is_cancelled: Mapped[bool]
