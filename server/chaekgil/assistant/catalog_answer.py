"""Answers a question by querying the catalog, with no model."""

from chaekgil.assistant.condition_text import describe_conditions
from chaekgil.assistant.conditions import meets_conditions
from chaekgil.assistant.library_facts import describe_library
from chaekgil.assistant.phrasebook import Phrasebook
from chaekgil.assistant.query import Query
from chaekgil.assistant.schemas import AssistantAnswer
from chaekgil.catalog.schemas import Library

MAX_DESCRIBED_LIBRARY_COUNT = 3
MAX_QUOTED_PHRASE_COUNT = 5
MAX_QUOTED_PHRASE_LENGTH = 40


def answer_from_catalog(query: Query) -> AssistantAnswer:
    question, phrasebook = query.question, query.phrasebook
    phrases = _quote_phrases(question.unchecked_phrases, phrasebook)
    if question.refusal:
        reason = phrasebook.format_phrase(f"refusals.{question.refusal}", phrases=phrases)
        capabilities = phrasebook.format_phrase("capabilities")
        return AssistantAnswer(text=f"{reason}\n\n{capabilities}", library_ids=[])

    if question.named_ids:
        libraries = [query.index.libraries_by_id[library_id] for library_id in question.named_ids]
        paragraphs = _describe_libraries(libraries, query)
    else:
        libraries = _search_libraries(query)
        paragraphs = [_describe_result(len(libraries), query)]
        if question.topics:
            paragraphs += _describe_libraries(libraries, query)
        if question.asks_for_nearby and libraries:
            paragraphs.append(phrasebook.format_phrase("results.nearby"))
    if phrases:
        paragraphs.append(phrasebook.format_phrase("unchecked", phrases=phrases))

    schedule = question.conditions.schedule
    inherited_date = query.context.target_date if question.is_follow_up else None
    return AssistantAnswer(
        text="\n\n".join(paragraphs),
        library_ids=[library.id for library in libraries],
        target_date=schedule.target_date if schedule else inherited_date,
    )


def _search_libraries(query: Query) -> list[Library]:
    question, context, index = query.question, query.context, query.index
    candidate_ids = set(context.library_ids if question.is_follow_up else index.libraries_by_id)
    if question.name_fragment:
        named_libraries = index.find_libraries_by_name_fragment(question.name_fragment)
        candidate_ids &= {library.id for library in named_libraries}
    return [
        library
        for library in index.dataset.libraries
        if library.id in candidate_ids
        and meets_conditions(library, question.conditions, index.dataset.public_holidays)
    ]


def _describe_result(count: int, query: Query) -> str:
    conditions = describe_conditions(query)
    group = "followUp" if query.question.is_follow_up else "results"
    key = {0: "none", 1: "one"}.get(count, "many") if conditions else "unfiltered"
    return query.phrasebook.format_phrase(
        f"{group}.{key}", count=count, total=len(query.context.library_ids), conditions=conditions
    )


def _describe_libraries(libraries: list[Library], query: Query) -> list[str]:
    question, phrasebook = query.question, query.phrasebook
    if len(libraries) > MAX_DESCRIBED_LIBRARY_COUNT:
        return [phrasebook.format_phrase("results.openCard")]
    holidays = query.index.dataset.public_holidays
    return [
        describe_library(library, question.topics, question.conditions, holidays, phrasebook)
        for library in libraries
    ]


def _quote_phrases(phrases: tuple[str, ...], phrasebook: Phrasebook) -> str:
    quoted = [
        phrasebook.format_phrase("quote", text=_truncate_phrase(phrase))
        for phrase in phrases[:MAX_QUOTED_PHRASE_COUNT]
    ]
    if len(phrases) > MAX_QUOTED_PHRASE_COUNT:
        quoted.append("…")
    return phrasebook.join_items("list", quoted)


def _truncate_phrase(phrase: str) -> str:
    is_too_long = len(phrase) > MAX_QUOTED_PHRASE_LENGTH
    return f"{phrase[:MAX_QUOTED_PHRASE_LENGTH]}…" if is_too_long else phrase
