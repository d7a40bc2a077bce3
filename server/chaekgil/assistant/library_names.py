"""Finds the libraries that a question names, in full or in part."""

import re

from chaekgil.assistant.catalog_index import CatalogIndex
from chaekgil.assistant.date_parser import DAY_CATEGORIES
from chaekgil.assistant.negation import LOCATION_CATEGORIES
from chaekgil.assistant.scanner import (
    Sentence,
    Token,
    find_longest_matches,
    has_category,
    scan_sentence,
)
from chaekgil.assistant.vocabulary import compile_occurring_terms

NAME_PART_CATEGORIES = {"kind", "children", "amenity", "unknown", "unsupported"}
NAME_CONTINUATION = re.compile(r" of [A-Z]")


def scan_with_library_names(sentence: Sentence, index: CatalogIndex) -> list[Token]:
    """Scan sentence, with a "name" token for one library and "nameFragment" for several."""
    text = sentence.text
    tokens = scan_sentence(sentence, compile_occurring_terms(text, index.district_terms))
    matches = find_longest_matches(text, compile_occurring_terms(text, index.name_terms))
    for start, (match, meanings) in sorted(matches.items()):
        name = Token("name", meanings[0].value, start, match.end())
        if _refers_to_library(sentence, name, tokens, index):
            tokens = _replace_span(tokens, name)
    for token in list(tokens):
        if token in tokens and (name_token := _match_name_fragment(sentence, token, tokens, index)):
            tokens = _replace_span(tokens, name_token)
    return tokens


def _refers_to_library(
    sentence: Sentence, name: Token, tokens: list[Token], index: CatalogIndex
) -> bool:
    """Some names are ordinary phrases too: 서울 도서관 may mean the libraries of Seoul."""
    inside = [token for token in tokens if _overlaps(token, name)]
    outside = [token for token in tokens if not _overlaps(token, name)]
    if has_category(inside, "name") or any(token.start < name.start for token in inside):
        return False
    if has_category(inside, "unknown", "unsupported"):
        return True
    if not has_category(inside, *LOCATION_CATEGORIES):
        # "Children's library" describes a kind; a name with fillers, such as "National", does not.
        covered_length = sum(len(sentence.get_phrase(token).replace(" ", "")) for token in inside)
        has_fillers = covered_length < len(sentence.get_phrase(name).replace(" ", ""))
        return has_fillers and not has_category(inside, "kind", "children")
    is_exact = sentence.get_phrase(name) in index.names_by_id[name.value]
    if is_exact and _is_next_to_negation(name, outside):
        return True
    if has_category(outside, "listRequest", "venue", "library"):
        return False
    if has_category(outside, "topic", "when"):
        return True
    is_subject = all(
        token.start > name.start or token.category in {"separator", *DAY_CATEGORIES}
        for token in outside
    )
    return is_subject and (is_exact or has_category(inside, "kind", "children"))


def _is_next_to_negation(name: Token, tokens: list[Token]) -> bool:
    return any(
        (token.category == "negatesNext" and 0 <= name.start - token.end <= 1)
        or (token.category == "negatesPrevious" and 0 <= token.start - name.end <= 1)
        for token in tokens
    )


def _match_name_fragment(
    sentence: Sentence, token: Token, tokens: list[Token], index: CatalogIndex
) -> Token | None:
    """Match a word such as 정독 that precedes "library" or that a fact is asked about."""
    if token.category != "unknown":
        return None
    name_end = _find_name_end(sentence, token, tokens)
    is_asked_about = has_category(tokens, "topic", "when", "open", "closed", "parking")
    has_other_subject = has_category(tokens, "name", "library", "venue", "listRequest", "reference")
    if name_end is None and (has_other_subject or not is_asked_about):
        return None
    # With a second unknown word, as in 国立中央図書館, one matching word does not identify a name.
    if name_end and _continues_name(sentence, token, name_end, tokens):
        return None

    phrase = sentence.get_phrase(token)
    # The last syllable of a Korean word that stands alone may be a particle.
    fragments = [phrase] if name_end or phrase.isascii() else [phrase, phrase[:-1]]
    locations = {item.value for item in tokens if item.category in LOCATION_CATEGORIES}
    for fragment in fragments:
        library_ids = [
            library.id
            for library in index.find_libraries_by_name_fragment(fragment)
            if not locations or locations & {library.region, library.district_i18n.ko}
        ]
        if len(library_ids) == 1:
            return Token("name", library_ids[0], token.start, name_end or token.end)
        if library_ids:
            return Token("nameFragment", fragment, token.start, token.end)
    return None


def _find_name_end(sentence: Sentence, first: Token, tokens: list[Token]) -> int | None:
    """Return the end of "library" if only words that can be part of a name lead up to it."""
    end = first.end
    for token in tokens[tokens.index(first) + 1 :]:
        if sentence.text[end : token.start].strip():
            return None
        if token.category == "library":
            return token.end
        if token.category not in NAME_PART_CATEGORIES:
            return None
        end = token.end
    return None


def _continues_name(sentence: Sentence, first: Token, name_end: int, tokens: list[Token]) -> bool:
    unknown_tokens = [token for token in tokens if token.category == "unknown"]
    return bool(NAME_CONTINUATION.match(sentence.text, name_end)) or any(
        first.end <= token.start < name_end or 0 <= first.start - token.end <= len(" ")
        for token in unknown_tokens
    )


def _replace_span(tokens: list[Token], replacement: Token) -> list[Token]:
    kept = [token for token in tokens if not _overlaps(token, replacement)]
    return sorted([*kept, replacement], key=lambda token: token.start)


def _overlaps(first: Token, second: Token) -> bool:
    return first.start < second.end and second.start < first.end
