from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chaekgil.database import Base


class SharedCourseRecord(Base):
    """An immutable copy of a course. Nothing in it identifies the sender."""

    __tablename__ = "shared_courses"

    share_id: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # Both are derived from content when the row is inserted.
    page_data_json: Mapped[str]
    preview_png: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(index=True)
