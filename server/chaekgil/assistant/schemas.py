import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from chaekgil.catalog.enums import Language
from chaekgil.schemas import Omittable, Schema

MAX_QUESTION_LENGTH = 500
MAX_CONTEXT_LIBRARY_COUNT = 2000

# The bounds keep date arithmetic clear of overflow.
CalendarDate = Annotated[
    datetime.date, Field(ge=datetime.date(2000, 1, 1), lt=datetime.date(2100, 1, 1))
]
Identifier = Annotated[str, StringConstraints(min_length=1, max_length=100)]


class AssistantRequest(Schema):
    """`date` is today in Korea. The context fields repeat the previous answer's values."""

    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
    ]
    language: Language
    date: CalendarDate
    device_id: Identifier
    context_library_ids: list[Identifier] = Field(
        default_factory=list, max_length=MAX_CONTEXT_LIBRARY_COUNT
    )
    context_target_date: Omittable[CalendarDate] = None


class AssistantAnswer(Schema):
    """`targetDate` is the day that the question is about, for the hours on the cards."""

    text: str
    library_ids: list[str]
    target_date: Omittable[datetime.date] = None
