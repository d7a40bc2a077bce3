from datetime import date

from sqlalchemy.orm import Mapped

from chaekgil.nearby import LocatedRecord, create_location_index


class EventRecord(LocatedRecord):
    __tablename__ = "events"
    __table_args__ = (create_location_index("ix_events_location"),)

    title: Mapped[str]
    kind: Mapped[str]
    venue: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date]
    price: Mapped[str | None]
    url: Mapped[str | None]
    poster_url: Mapped[str | None]
