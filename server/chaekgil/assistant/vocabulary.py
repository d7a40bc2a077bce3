"""Loads the vocabulary tables, which map regular expressions to meanings."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

import yaml

from chaekgil.catalog.enums import Language

DATA_DIRECTORY = Path(__file__).parent / "data"

FRAGMENT_REFERENCE = re.compile(r"(?<!P)<([a-z]+)>")
OPTIONAL_SEPARATOR = r"[\s-]*"
# A term neither starts nor ends inside a Latin word or a number.
TERM_BOUNDARY = r"(?!(?<=[a-z])[a-z])(?!(?<=\d)\d)"


@dataclass(frozen=True)
class Meaning:
    """`region.seoul` in a table is the category "region" with the value "seoul"."""

    category: str
    value: str = ""


@dataclass(frozen=True)
class Term:
    pattern: re.Pattern[str]
    meanings: tuple[Meaning, ...]


@dataclass(frozen=True)
class LiteralTerm:
    """A name from the catalog, in lower case without spaces and punctuation."""

    key: str
    meaning: Meaning


@dataclass(frozen=True)
class Vocabulary:
    terms: list[Term]
    numbers: dict[str, int]
    character_variants: dict[int, str]
    location_patterns: list[re.Pattern[str]]
    name_patterns: list[re.Pattern[str]]
    range_patterns: list[re.Pattern[str]]


def read_data_file(relative_path: str) -> dict[str, Any]:
    content: dict[str, Any] = yaml.load(
        (DATA_DIRECTORY / relative_path).read_bytes(), yaml.CSafeLoader
    )
    return content


def create_literal_term(text: str, meaning: Meaning) -> LiteralTerm:
    return LiteralTerm(_remove_punctuation(text), meaning)


def compile_occurring_terms(text: str, literal_terms: Iterable[LiteralTerm]) -> list[Term]:
    """Return patterns that ignore spacing and punctuation, for the terms that occur in text.

    Compiling every name of the catalog would take seconds after each publish.
    """
    letters = _remove_punctuation(text)
    return [
        Term(_compile_term(r"\W*".join(term.key)), (term.meaning,))
        for term in literal_terms
        if term.key in letters
    ]


def preload_vocabularies() -> None:
    """Compile the tables, so that a worker's first question does not wait for that."""
    get_vocabulary(Language.JA)
    get_vocabulary(Language.ZH)


@cache
def get_vocabulary(han_language: Language) -> Vocabulary:
    """Merge the English and Korean tables with either the Japanese or the Chinese one.

    Those two share characters with different meanings, so only one applies to a question.
    """
    languages = (Language.EN, Language.KO, han_language)
    tables = [_read_table(language) for language in languages]
    variant_pairs = tables[-1].get("character_variants", "").split()
    return Vocabulary(
        terms=[term for language in languages for term in _compile_terms(language)],
        numbers={word: number for table in tables for word, number in table["numbers"].items()},
        character_variants={ord(variant): standard for variant, standard in variant_pairs},
        location_patterns=_compile_context_patterns(tables, "location_patterns"),
        name_patterns=_compile_context_patterns(tables, "name_patterns"),
        range_patterns=_compile_context_patterns(tables, "range_patterns"),
    )


@cache
def _read_table(language: Language) -> dict[str, Any]:
    return read_data_file(f"vocabulary/{language}.yaml")


@cache
def _compile_terms(language: Language) -> list[Term]:
    table = _read_table(language)
    terms = []
    for key, sources in table["terms"].items():
        meanings = tuple(Meaning(*part.split(".")) for part in key.split("+"))
        for source in re.split(r",\s+", sources.strip()):
            expanded = FRAGMENT_REFERENCE.sub(lambda match: table["fragments"][match[1]], source)
            terms.append(Term(_compile_term(expanded.replace(" ", OPTIONAL_SEPARATOR)), meanings))
    return terms


def _remove_punctuation(text: str) -> str:
    return "".join(filter(str.isalnum, text.lower()))


def _compile_term(source: str) -> re.Pattern[str]:
    return re.compile(f"{TERM_BOUNDARY}(?:{source}){TERM_BOUNDARY}", re.IGNORECASE)


def _compile_context_patterns(tables: list[dict[str, Any]], key: str) -> list[re.Pattern[str]]:
    return [
        re.compile(source.replace(" ", OPTIONAL_SEPARATOR), re.IGNORECASE)
        for table in tables
        for source in table[key]
    ]
