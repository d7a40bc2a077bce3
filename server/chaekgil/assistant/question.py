"""Interprets a question as a catalog query."""

from dataclasses import dataclass, field, replace
from datetime import date, datetime
from typing import Literal

from chaekgil.assistant.attribute_parser import parse_attributes
from chaekgil.assistant.catalog_index import CatalogIndex
from chaekgil.assistant.conditions import Conditions
from chaekgil.assistant.date_parser import DAY_CATEGORIES
from chaekgil.assistant.library_names import scan_with_library_names
from chaekgil.assistant.negation import apply_negations
from chaekgil.assistant.scanner import (
    Sentence,
    Token,
    UnresolvableTokenError,
    create_sentence,
    has_category,
    list_values,
)
from chaekgil.assistant.schedule_parser import TIME_CATEGORIES, parse_schedule
from chaekgil.catalog.enums import Language

UNCHECKED_CATEGORIES = {"unknown", "unsupported", "offTopic"}
LIBRARY_CATEGORIES = ("library", "name", "nameFragment", "reference", "ordinal")
NEW_SEARCH_CATEGORIES = ("library", "name", "nameFragment", "region", "district", "kind", "nearby")

Refusal = Literal["notUnderstood", "unknownLocation", "unsupportedCondition", "greeting"]


@dataclass(frozen=True)
class Context:
    """The libraries of the previous answer, in the order shown, and the day it was about."""

    library_ids: tuple[str, ...] = ()
    target_date: date | None = None


@dataclass(frozen=True)
class Question:
    """With a refusal, no library is returned and unchecked_phrases holds the cause."""

    conditions: Conditions = field(default_factory=Conditions)
    named_ids: tuple[str, ...] = ()
    name_fragment: str | None = None
    topics: tuple[str, ...] = ()
    is_follow_up: bool = False
    refers_to_context: bool = False
    asks_for_nearby: bool = False
    unchecked_phrases: tuple[str, ...] = ()
    refusal: Refusal | None = None

    @property
    def is_fully_understood(self) -> bool:
        return not (self.refusal or self.unchecked_phrases)


def parse_question(
    text: str, language: Language, index: CatalogIndex, now: datetime, context: Context
) -> Question:
    """now is in Korean time."""
    sentence = create_sentence(text, language)
    tokens = apply_negations(scan_with_library_names(sentence, index))
    refers_to_context = bool(context.library_ids) and _has_context_reference(tokens)
    is_follow_up = refers_to_context or (
        bool(context.library_ids) and not has_category(tokens, *NEW_SEARCH_CATEGORIES)
    )
    named_ids = _find_named_ids(tokens, context if is_follow_up else Context())
    topics = _parse_topics(tokens, is_about_named_library=bool(named_ids))
    unchecked = _merge_adjacent(sentence, _list_unchecked_tokens(tokens, bool(named_ids)))
    question = Question(
        named_ids=named_ids,
        name_fragment=next(iter(list_values(tokens, "nameFragment")), None),
        topics=topics,
        is_follow_up=is_follow_up,
        refers_to_context=refers_to_context,
        asks_for_nearby=has_category(tokens, "nearby"),
        unchecked_phrases=tuple(dict.fromkeys(map(sentence.get_phrase, unchecked))),
    )

    try:
        # In "When is it closed?", "closed" belongs to the topic and is not a condition.
        has_schedule = not topics or has_category(tokens, *DAY_CATEGORIES, *TIME_CATEGORIES)
        schedule = parse_schedule(
            tokens if has_schedule else [],
            sentence,
            now,
            context.target_date if is_follow_up else None,
            index.dataset.public_holidays,
        )
    except UnresolvableTokenError as error:
        # A named library's weekly hours answer the question whatever its day was.
        phrases = (sentence.get_phrase(error.token),)
        refusal: Refusal | None = None if named_ids else "unsupportedCondition"
        return replace(question, unchecked_phrases=phrases, refusal=refusal)
    question = replace(question, conditions=replace(parse_attributes(tokens), schedule=schedule))
    return _check_answerable(question, sentence, tokens, unchecked)


def _has_context_reference(tokens: list[Token]) -> bool:
    """In "Libraries in Busan, are they open?", "they" is not the previous answer."""
    for token in tokens:
        if token.category in {"reference", "ordinal"}:
            return True
        if token.category in {"region", "district", "name"} and has_category(tokens, "library"):
            return False
    return False


def _check_answerable(
    question: Question, sentence: Sentence, tokens: list[Token], unchecked: list[Token]
) -> Question:
    is_about_libraries = has_category(tokens, *LIBRARY_CATEGORIES)
    if not is_about_libraries and _is_off_topic(question, tokens):
        return replace(question, refusal="notUnderstood")

    # Ignoring a place name would return libraries from the wrong place, so it is refused.
    location_tokens = [
        token
        for token in tokens
        if token.category == "unknown"
        and sentence.matches_context(token, sentence.vocabulary.location_patterns)
    ]
    if location_tokens and not question.named_ids:
        phrase = next(item for item in unchecked if item.end >= location_tokens[0].end)
        phrases = (sentence.get_phrase(phrase),)
        return replace(question, unchecked_phrases=phrases, refusal="unknownLocation")

    has_query = question.conditions != Conditions() or question.asks_for_nearby
    if has_query or question.named_ids or question.name_fragment:
        return question
    if question.topics and question.is_follow_up:
        return question
    if unchecked:
        return replace(question, refusal="unsupportedCondition")
    if has_category(tokens, "library") and not question.topics:
        return question
    is_greeting = has_category(tokens, "greeting")
    return replace(question, refusal="greeting" if is_greeting else "notUnderstood")


def _is_off_topic(question: Question, tokens: list[Token]) -> bool:
    """Judge a question that never says "library", such as "Will it rain in Seoul today?"."""
    if has_category(tokens, "offTopic"):
        return True
    has_library_condition = has_category(
        tokens, "open", "closed", "period", "kind", "children", "parking"
    )
    if has_category(tokens, "unknown"):
        is_looking_for_venue = has_category(tokens, "venue", "where") or question.is_follow_up
        return not (has_library_condition and is_looking_for_venue)
    # "Cafés in Busan" is not about libraries, but "With a café?" after an answer is.
    asks_for_business = has_category(tokens, "amenity", "unsupported") and not has_library_condition
    return asks_for_business and not (question.is_follow_up or has_category(tokens, "venue"))


def _find_named_ids(tokens: list[Token], context: Context) -> tuple[str, ...]:
    if named_ids := list_values(tokens, "name"):
        return tuple(named_ids)
    if len(context.library_ids) == 1:
        return context.library_ids
    positions = [int(value) for value in list_values(tokens, "ordinal")]
    return tuple(
        library_id
        for position, library_id in enumerate(context.library_ids, start=1)
        if position in positions
    )


def _parse_topics(tokens: list[Token], *, is_about_named_library: bool) -> tuple[str, ...]:
    topics = list_values(tokens, "topic")
    has_day = has_category(tokens, *DAY_CATEGORIES)
    asks_about_closing = has_category(tokens, "closed") and not has_day
    if not topics and (is_about_named_library or has_category(tokens, "when")):
        if asks_about_closing:
            topics.append("closingDays")
        elif has_category(tokens, "when", "open", *TIME_CATEGORIES):
            topics.append("hours")
    if is_about_named_library:
        if has_day and "closingDays" not in topics:
            topics.append("hours")
        if has_category(tokens, "parking", "car"):
            topics.append("parking")
        if has_category(tokens, "where") and not topics:
            topics.append("address")
    return tuple(dict.fromkeys(topics))


def _list_unchecked_tokens(tokens: list[Token], is_about_named_library: bool) -> list[Token]:
    # "Near Seoul" is read as "in Seoul", but there is no query for "near this library".
    categories = UNCHECKED_CATEGORIES | ({"near"} if is_about_named_library else set())
    return [token for token in tokens if token.category in categories]


def _merge_adjacent(sentence: Sentence, tokens: list[Token]) -> list[Token]:
    merged: list[Token] = []
    for token in tokens:
        if merged and not sentence.text[merged[-1].end : token.start].strip(" -"):
            merged[-1] = replace(merged[-1], end=token.end)
        else:
            merged.append(token)
    return merged
