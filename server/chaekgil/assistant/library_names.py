"""Finds the libraries that a question names, in full or in part."""

from chaekgil.assistant.catalog_index import CatalogIndex
from chaekgil.assistant.negation import LOCATION_CATEGORIES
from chaekgil.assistant.scanner import (
    Sentence,
    Token,
    find_longest_matches,
    has_category,
    scan_sentence,
)

NAME_PART_CATEGORIES = {"kind", "children", "amenity", "unknown", "unsupported"}
FRAGMENT_CATEGORIES = {"unknown", "unsupported"}


def scan_with_library_names(sentence: Sentence, index: CatalogIndex) -> list[Token]:
    """Scan sentence, with a "name" token for one library and "nameFragment" for several."""
    tokens = scan_sentence(sentence, index.district_terms)
    matches = find_longest_matches(sentence.text, index.name_terms)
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
    if has_category(inside, *FRAGMENT_CATEGORIES):
        return True
    if not has_category(inside, *LOCATION_CATEGORIES):
        # "Children's library" describes a kind; a name with fillers, such as "National", does not.
        covered_length = sum(len(sentence.get_phrase(token).replace(" ", "")) for token in inside)
        has_fillers = covered_length < len(sentence.get_phrase(name).replace(" ", ""))
        return has_fillers and not has_category(inside, "kind", "children")
    if has_category(outside, "listRequest", "venue", "library"):
        return False
    if has_category(outside, "topic", "when"):
        return True
    is_subject = all(token.start > name.start for token in outside if token.category != "separator")
    is_exact = sentence.get_phrase(name) in index.names_by_id[name.value]
    return is_subject and (is_exact or has_category(inside, "kind", "children"))


def _match_name_fragment(
    sentence: Sentence, token: Token, tokens: list[Token], index: CatalogIndex
) -> Token | None:
    """Match a word such as 정독 that precedes "library" or that a fact is asked about."""
    if token.category not in FRAGMENT_CATEGORIES:
        return None
    name_end = _find_name_end(sentence, token, tokens)
    is_asked_about = token.category == "unknown" and has_category(tokens, "topic", "when")
    if name_end is None and (not is_asked_about or has_category(tokens, "name")):
        return None

    phrase = sentence.get_phrase(token)
    # The last syllable of a Korean word that stands alone may be a particle.
    fragments = [phrase] if name_end or phrase.isascii() else [phrase, phrase[:-1]]
    for fragment in fragments:
        library_ids = index.find_ids_by_name_fragment(fragment)
        if len(library_ids) == 1 and token.category == "unknown":
            return Token("name", min(library_ids), token.start, name_end or token.end)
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


def _replace_span(tokens: list[Token], replacement: Token) -> list[Token]:
    kept = [token for token in tokens if not _overlaps(token, replacement)]
    return sorted([*kept, replacement], key=lambda token: token.start)


def _overlaps(first: Token, second: Token) -> bool:
    return first.start < second.end and second.start < first.end
