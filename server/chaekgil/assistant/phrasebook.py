"""The assistant's own sentences in one language."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from functools import cache
from typing import Any

from chaekgil.assistant.vocabulary import read_data_file
from chaekgil.catalog.enums import Language
from chaekgil.catalog.schedule import get_weekday
from chaekgil.catalog.schemas import LocalizedText


@dataclass(frozen=True)
class Phrasebook:
    language: Language
    today: date

    def format_phrase(self, key: str, **values: object) -> str:
        return load_phrases(self.language)[key].format(**values)

    def join_items(self, separator_name: str, items: Iterable[str]) -> str:
        return self.format_phrase(f"separators.{separator_name}").join(items)

    def join_phrases(self, separator_name: str, group: str, keys: Iterable[object]) -> str:
        phrases = (self.format_phrase(f"{group}.{key}") for key in keys)
        return self.join_items(separator_name, phrases)

    def localize_text(self, text: LocalizedText) -> str:
        translation: str | None = getattr(text, self.language)
        return translation or text.ko

    def format_date(self, day: date) -> str:
        return self.format_phrase(
            "date" if day.year == self.today.year else "dateWithYear",
            year=day.year,
            month=self.format_phrase(f"months.{day.month}"),
            day=day.day,
            weekday=self.format_phrase(f"weekdays.{get_weekday(day)}"),
        )


@cache
def load_phrases(language: Language) -> dict[str, str]:
    """Return the templates by dotted key, such as "facts.parking.free"."""
    return _flatten_table(read_data_file(f"phrases/{language}.yaml"), "")


def _flatten_table(table: dict[str, Any], prefix: str) -> dict[str, str]:
    phrases: dict[str, str] = {}
    for key, value in table.items():
        if isinstance(value, dict):
            phrases |= _flatten_table(value, f"{prefix}{key}.")
        else:
            phrases[f"{prefix}{key}"] = value
    return phrases
