from sqlalchemy.orm import Mapped

from chaekgil.nearby import LocatedRecord, create_location_index


class PlaceRecord(LocatedRecord):
    """`id` is the place's external id."""

    __tablename__ = "places"
    __table_args__ = (create_location_index("ix_places_location"),)

    name: Mapped[str]
    category: Mapped[str]
    address: Mapped[str]
