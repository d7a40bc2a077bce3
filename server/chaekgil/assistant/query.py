"""A request with everything that answering it needs."""

from dataclasses import dataclass
from datetime import datetime

from chaekgil.assistant.catalog_index import CatalogIndex, get_catalog_index
from chaekgil.assistant.phrasebook import Phrasebook
from chaekgil.assistant.question import Context, Question, parse_question
from chaekgil.assistant.schemas import AssistantRequest
from chaekgil.catalog.schemas import Dataset
from chaekgil.clock import KOREAN_TIME_ZONE


@dataclass(frozen=True)
class Query:
    text: str
    question: Question
    context: Context
    index: CatalogIndex
    phrasebook: Phrasebook


def build_query(request: AssistantRequest, dataset: Dataset, now: datetime) -> Query:
    """The day comes from the request, so that it matches the app's; the time of day from now."""
    index = get_catalog_index(dataset)
    context_ids = [item for item in request.context_library_ids if item in index.libraries_by_id]
    context = Context(tuple(dict.fromkeys(context_ids)), request.context_target_date)
    moment = datetime.combine(request.date, now.astimezone(KOREAN_TIME_ZONE).timetz())
    question = parse_question(request.text, request.language, index, moment, context)
    return Query(request.text, question, context, index, Phrasebook(request.language, request.date))
