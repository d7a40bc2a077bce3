"""Turns a model's reply into an answer, without trusting it."""

from chaekgil.assistant.catalog_index import CatalogIndex
from chaekgil.assistant.condition_text import describe_dates
from chaekgil.assistant.conditions import ScheduleCondition, meets_schedule
from chaekgil.assistant.library_names import scan_with_library_names
from chaekgil.assistant.model_client import ModelReply
from chaekgil.assistant.phrasebook import Phrasebook
from chaekgil.assistant.query import Query
from chaekgil.assistant.question import Question
from chaekgil.assistant.scanner import create_sentence
from chaekgil.assistant.schemas import AssistantAnswer

MAX_TEXT_LENGTH = 1000


def check_model_reply(reply: ModelReply, query: Query) -> AssistantAnswer:
    """Drop ids that are unknown, closed or outside a follow-up's scope, and then the text too."""
    question, context = query.question, query.context
    index, phrasebook = query.index, query.phrasebook
    schedule = _choose_schedule(reply, question)
    allowed_ids = set(context.library_ids if question.refers_to_context else index.libraries_by_id)
    holidays = index.dataset.public_holidays
    proposed_ids = list(dict.fromkeys(reply.library_ids))
    library_ids = [
        library_id
        for library_id in proposed_ids
        if library_id in allowed_ids
        and (not schedule or meets_schedule(index.libraries_by_id[library_id], schedule, holidays))
    ]

    text = reply.text.strip()
    if library_ids != proposed_ids or not _is_acceptable_text(text, index, phrasebook):
        key = "some" if library_ids else "none"
        if schedule and not schedule.expects_closed:
            dates = describe_dates(schedule, phrasebook)
            text = phrasebook.format_phrase(f"checkedModelAnswer.{key}Open", dates=dates)
        else:
            text = phrasebook.format_phrase(f"checkedModelAnswer.{key}")

    inherited_date = context.target_date if question.refers_to_context else None
    return AssistantAnswer(
        text=text,
        library_ids=library_ids,
        target_date=schedule.target_date if schedule else inherited_date,
    )


def _choose_schedule(reply: ModelReply, question: Question) -> ScheduleCondition | None:
    """The server's reading of the day wins when it understood the whole question."""
    parsed = question.conditions.schedule
    is_fully_understood = not (question.refusal or question.unchecked_phrases)
    if parsed and is_fully_understood and not question.named_ids:
        return parsed
    return ScheduleCondition((reply.target_date,)) if reply.target_date else None


def _is_acceptable_text(text: str, index: CatalogIndex, phrasebook: Phrasebook) -> bool:
    if not 0 < len(text) <= MAX_TEXT_LENGTH:
        return False
    sentence = create_sentence(text, phrasebook.language)
    names_unknown_library = any(
        token.category == "unknown"
        and sentence.matches_context(token, sentence.vocabulary.name_patterns)
        for token in scan_with_library_names(sentence, index)
    )
    return not names_unknown_library
