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
    # A free-form question also lacks the words of a new search, so is_follow_up is not enough.
    is_narrowing = question.refers_to_context or (
        question.is_follow_up and question.is_fully_understood
    )
    allowed_ids = set(context.library_ids if is_narrowing else index.libraries_by_id)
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

    inherited_date = context.target_date if is_narrowing else None
    return AssistantAnswer(
        text=text,
        library_ids=library_ids,
        target_date=schedule.target_date if schedule else inherited_date,
    )


def _choose_schedule(reply: ModelReply, question: Question) -> ScheduleCondition | None:
    """The model's date applies only where the server's own reading is missing or incomplete."""
    parsed = None if question.named_ids else question.conditions.schedule
    if reply.target_date and not (parsed and question.is_fully_understood):
        return ScheduleCondition((reply.target_date,))
    return parsed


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
