"""Pydantic types for the values that staff type into CSV cells and YAML fields."""

import re
import time
import unicodedata
from collections.abc import Mapping
from contextlib import suppress
from datetime import date
from enum import StrEnum
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, BeforeValidator, StringConstraints
from pydantic_core import ErrorDetails

from chaekgil.geo import Latitude, Longitude

MIN_YEAR = 1900
MAX_URL_LENGTH = 2000
MONTH_NAME_FORMATS = ("%d %b %Y", "%d-%b-%Y", "%d %B %Y", "%b %d, %Y", "%B %d, %Y")
SPREADSHEET_ERRORS = {"#DIV/0!", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!"}

_YEAR_FIRST_DATE = re.compile(
    r"""
    (?: (\d{4}) \s*[-./년]\s* (\d{1,2}) \s*[-./월]\s* (\d{1,2}) \s*[.일]? | (\d{4})(\d\d)(\d\d) )
    (?: \s*\([월화수목금토일]\) | \s*[월화수목금토일]요일 )?
    (?: [T\s]+ (?:오전|오후)?\s* \d{1,2}:\d\d (?::\d\d(?:\.\d+)?)? \s*(?:[AP]M)? )?
    """,
    re.VERBOSE,
)


def parse_date(value: object) -> object:
    """Parse a date that starts with its year or names its month. 01/02/2027 is ambiguous."""
    if not isinstance(value, str):
        return value
    match = _YEAR_FIRST_DATE.fullmatch(unicodedata.normalize("NFKC", value))
    if match is None:
        for date_format in MONTH_NAME_FORMATS:
            with suppress(ValueError):
                return date(*time.strptime(value, date_format)[:3])
        raise ValueError("expected a date that starts with its 4-digit year, such as 2027-03-01")
    year, month, day = (int(group) for group in match.groups() if group)
    if year < MIN_YEAR:
        raise ValueError(f"the year must be {MIN_YEAR} or later")
    return date(year, month, day)


def parse_decimal(value: object) -> object:
    # A coordinate has no thousands separator, so a comma is a decimal comma.
    if isinstance(value, str):
        return unicodedata.normalize("NFKC", value).replace(",", ".")
    return value


def clean_text(value: object) -> object:
    """Collapse whitespace, including line breaks within a cell, and refuse control characters."""
    if not isinstance(value, str):
        return value
    text = " ".join(re.sub("[\u200b\ufeff]", "", value).split())
    if re.search("[\x00-\x1f\x7f-\x9f\ufffd]", text):
        raise ValueError("the text contains a control character or U+FFFD")
    if text in SPREADSHEET_ERRORS:
        raise ValueError("the cell contains a spreadsheet formula error")
    return text


def check_web_url(value: str) -> str:
    parts = urlsplit(value)
    if parts.scheme not in {"http", "https"} or not parts.hostname or " " in value:
        raise ValueError("expected an http:// or https:// URL without spaces")
    return value


def accept_synonyms(synonyms: Mapping[str, StrEnum]) -> BeforeValidator:
    """Validate an enum cell case-insensitively, and also accept the keys of synonyms."""

    def resolve_synonym(value: object) -> object:
        if not isinstance(value, str):
            return value
        name = unicodedata.normalize("NFKC", value).casefold()
        return synonyms.get(name, name)

    return BeforeValidator(resolve_synonym)


def describe_error(error: ErrorDetails) -> str:
    """Format a validation error as `field: cause (got value)`."""
    field = ".".join(str(part) for part in error["loc"])
    message = error["msg"].removeprefix("Value error, ")
    if error["type"] == "extra_forbidden":
        message = "unknown key"
        if error["input"] is None:
            message += "; inside { }, quote a value that contains a comma"
    elif error["type"] == "missing":
        message = "a value is required"
    elif isinstance(error["input"], str):
        message += f" (got {error['input'][:60]!r})"
    return f"{field}: {message}" if field else message


Text = Annotated[str, StringConstraints(min_length=1, max_length=500), BeforeValidator(clean_text)]
WebUrl = Annotated[
    str,
    StringConstraints(max_length=MAX_URL_LENGTH),
    BeforeValidator(clean_text),
    AfterValidator(check_web_url),
]
DateCell = Annotated[date, BeforeValidator(parse_date)]
LatitudeCell = Annotated[Latitude, BeforeValidator(parse_decimal)]
LongitudeCell = Annotated[Longitude, BeforeValidator(parse_decimal)]
