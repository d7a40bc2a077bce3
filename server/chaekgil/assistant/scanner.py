"""Splits a text into tokens, taking the longest term at each position."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass, field

from chaekgil.assistant.vocabulary import Meaning, Term, Vocabulary, get_vocabulary
from chaekgil.catalog.enums import Language

KANA = re.compile(r"[\u3040-\u30ff]")
HANGUL_WORD_END = re.compile(r"[가-힣]*$")
CLAUSE_SEPARATORS = ",.;!?。、"
# One Latin or Korean word, a kanji with its inflection, or any other single letter.
UNKNOWN_WORD = re.compile(
    r"[a-zA-Z0-9][a-zA-Z0-9']*|[가-힣]+?(?=도서관|[^가-힣]|$)"
    r"|[\u4e00-\u9fff][いきくけしすせちってびぶべまみむめらりるれ]+|[^\W_]"
)
# NFKC expands some ligatures to 18 characters. No ordinary question comes near this length.
MAX_NORMALIZED_LENGTH = 1200
IGNORED_CATEGORIES = {"filler", "particle"}
# The context patterns of a vocabulary see the unknown phrase between these marks.
PHRASE_START, PHRASE_END = "‹", "›"


@dataclass(frozen=True)
class Token:
    category: str
    value: str
    start: int
    end: int
    groups: dict[str, str] = field(default_factory=dict)
    is_negated: bool = False


class UnresolvableTokenError(Exception):
    """A token states a condition that has no query, such as February 30."""

    def __init__(self, token: Token) -> None:
        self.token = token


@dataclass(frozen=True)
class Sentence:
    """A normalized text with the vocabulary of its script."""

    text: str
    vocabulary: Vocabulary

    def get_phrase(self, token: Token) -> str:
        return self.text[token.start : token.end]

    def parse_number(self, text: str) -> int:
        return self.vocabulary.numbers.get(text.casefold()) or int(text)

    def matches_context(self, token: Token, patterns: list[re.Pattern[str]]) -> bool:
        before, after = self.text[: token.start], self.text[token.end :]
        marked_text = f"{before}{PHRASE_START}{self.get_phrase(token)}{PHRASE_END}{after}"
        return any(pattern.search(marked_text) for pattern in patterns)


def normalize_text(text: str) -> str:
    text = unicodedata.normalize("NFKC", text)[:MAX_NORMALIZED_LENGTH].replace("’", "'")
    return " ".join(re.sub(f"[{PHRASE_START}{PHRASE_END}]", " ", text).split())


def create_sentence(text: str, language: Language) -> Sentence:
    text = normalize_text(text)
    is_japanese = bool(KANA.search(text)) or language == Language.JA
    vocabulary = get_vocabulary(Language.JA if is_japanese else Language.ZH)
    return Sentence(text.translate(vocabulary.character_variants), vocabulary)


def scan_sentence(sentence: Sentence, catalog_terms: Iterable[Term]) -> list[Token]:
    """Return the tokens without fillers. A word in no table has the category "unknown"."""
    text = sentence.text
    matches = find_longest_matches(text, [*sentence.vocabulary.terms, *catalog_terms])
    tokens: list[Token] = []
    position = 0
    while position < len(text):
        if position in matches:
            match, meanings = matches[position]
            groups = {name: value for name, value in match.groupdict().items() if value}
            tokens += [
                Token(meaning.category, meaning.value, position, match.end(), groups)
                for meaning in meanings
            ]
            position = match.end()
        elif word := UNKNOWN_WORD.match(text, position):
            _append_unknown_word(tokens, text, word)
            position = word.end()
        else:
            if text[position] in CLAUSE_SEPARATORS:
                tokens.append(Token("separator", text[position], position, position + 1))
            position += 1
    return [token for token in tokens if token.category not in IGNORED_CATEGORIES]


def find_longest_matches(
    text: str, terms: Iterable[Term]
) -> dict[int, tuple[re.Match[str], tuple[Meaning, ...]]]:
    """Map each start position to its longest match. The earlier term wins a tie."""
    matches: dict[int, tuple[re.Match[str], tuple[Meaning, ...]]] = {}
    for term in terms:
        for match in term.pattern.finditer(text):
            rival = matches.get(match.start())
            if match.end() > (rival[0].end() if rival else match.start()):
                matches[match.start()] = (match, term.meanings)
    return matches


def _append_unknown_word(tokens: list[Token], text: str, word: re.Match[str]) -> None:
    start = word.start()
    # A Korean word with an unknown ending is unknown as a whole: 경기장 is not the region 경기.
    if "가" <= text[start] <= "힣" and (prefix := HANGUL_WORD_END.search(text, 0, start)):
        while tokens and tokens[-1].end > prefix.start() and tokens[-1].category != "library":
            start = tokens.pop().start
    if tokens and tokens[-1].category == "unknown" and tokens[-1].end == start:
        start = tokens.pop().start
    tokens.append(Token("unknown", "", start, word.end()))


def list_values(tokens: Iterable[Token], category: str, *, is_negated: bool = False) -> list[str]:
    """The distinct values of one category, in the order of the text."""
    return list(
        dict.fromkeys(
            token.value
            for token in tokens
            if token.category == category and token.is_negated == is_negated
        )
    )


def has_category(tokens: Iterable[Token], *categories: str) -> bool:
    return any(token.category in categories for token in tokens)
