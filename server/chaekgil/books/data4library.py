"""The client of the 도서관 정보나루 API.

The key is a query parameter, and responses echo the request. No error raised here includes a
URL or a response body, and none chains an httpx error, whose message contains the URL.
"""

import json
from collections.abc import Iterator, Mapping
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice
from typing import Any
from xml.etree import ElementTree

import httpx
from pydantic import AliasChoices, BaseModel, ConfigDict, Field, SecretStr, ValidationError

from chaekgil.books.entries import Integer, RankingEntry
from chaekgil.books.quota import DailyQuota
from chaekgil.books.schemas import MAX_RANKED_BOOKS, AgeGroup, LoanPeriod
from chaekgil.catalog.enums import Region
from chaekgil.errors import CommandError

TIMEOUT_SECONDS = 30
# Twice the list's length leaves room for repeated and invalid records.
RANKING_RECORD_COUNT = 2 * MAX_RANKED_BOOKS
HOLDERS_PAGE_SIZE = 200
MAX_PAGE_COUNT = 50
MAX_ERROR_LENGTH = 200

KEY_ERROR_CODES = {"authErr", "vitalizationErr"}
QUOTA_ERROR_CODE = "outOflimit"
MISSING_VALUES = {"", "-"}

REGION_CODES = {
    Region.SEOUL: 11,
    Region.BUSAN: 21,
    Region.DAEGU: 22,
    Region.INCHEON: 23,
    Region.GWANGJU: 24,
    Region.DAEJEON: 25,
    Region.ULSAN: 26,
    Region.SEJONG: 29,
    Region.GYEONGGI: 31,
    Region.GANGWON: 32,
    Region.CHUNGBUK: 33,
    Region.CHUNGNAM: 34,
    Region.JEONBUK: 35,
    Region.JEONNAM: 36,
    Region.GYEONGBUK: 37,
    Region.GYEONGNAM: 38,
    Region.JEJU: 39,
}

# The provider's own `age` codes have other boundaries, so requests use from_age and to_age.
AGE_RANGES = {
    AgeGroup.INFANT: (0, 5),
    AgeGroup.CHILD: (6, 12),
    AgeGroup.TEEN: (13, 18),
    AgeGroup.ADULT: (19, 100),
}

ENTRY_FIELDS = {
    "ranking": "rank",
    "isbn13": "isbn",
    "bookname": "title",
    "authors": "author",
    "vol": "volume",
    "publisher": "publisher",
    "publication_year": "publication_year",
    "bookImageURL": "cover_url",
}

Record = dict[str, Any]


class RequestFailedError(Exception):
    """One request failed. Others may succeed."""


class QuotaExhaustedError(Exception):
    """No call is left until the next Korean day."""


class KeyRejectedError(CommandError):
    """The key is invalid or not activated, so every request would fail."""


class _Response(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    error_code: str | None = Field(default=None, alias="errCode")
    error: str | None = None
    total_count: Integer | None = Field(default=None, alias="numFound")
    # Each item wraps one record: {"doc": {...}} or {"lib": {...}}.
    items: list[dict[str, Record]] | None = Field(
        default=None, validation_alias=AliasChoices("docs", "libs")
    )


@dataclass(frozen=True)
class Data4LibraryClient:
    http_client: httpx.Client
    api_key: SecretStr
    quota: DailyQuota

    def fetch_ranking(
        self, region: Region, age_group: AgeGroup, period: LoanPeriod
    ) -> list[RankingEntry]:
        """Records without a valid rank, ISBN or title are dropped."""
        from_age, to_age = AGE_RANGES[age_group]
        parameters = {
            "startDt": period.start_date.isoformat(),
            "endDt": period.end_date.isoformat(),
            "region": REGION_CODES[region],
            "from_age": from_age,
            "to_age": to_age,
        }
        records = self._iterate_records("loanItemSrch", parameters, RANKING_RECORD_COUNT)
        entries = []
        for record in islice(records, RANKING_RECORD_COUNT):
            with suppress(ValidationError):
                entries.append(_convert_record(record))
        return entries

    def fetch_holder_codes(self, isbn: str, region: Region) -> set[str]:
        """Return the codes of all libraries in region that hold the book."""
        parameters = {"isbn": isbn, "region": REGION_CODES[region]}
        records = list(self._iterate_records("libSrchByBook", parameters, HOLDERS_PAGE_SIZE))
        if not all("libCode" in record for record in records):
            raise RequestFailedError("a library record has no libCode")
        return {str(record["libCode"]).strip() for record in records}

    def _iterate_records(
        self, endpoint: str, parameters: Mapping[str, object], page_size: int
    ) -> Iterator[Record]:
        """Request pages as they are consumed. The provider may return fewer than page_size."""
        record_count = 0
        for page_number in range(1, MAX_PAGE_COUNT + 1):
            paging = {"pageNo": page_number, "pageSize": page_size}
            response = self._request(endpoint, {**parameters, **paging})
            records = [record for item in response.items or [] for record in item.values()]
            yield from records
            record_count += len(records)
            if response.total_count is None:
                if len(records) < page_size:
                    return
            elif record_count >= response.total_count:
                return
            elif not records:
                break
        raise RequestFailedError(f"the list is incomplete after {record_count} records")

    def _request(self, endpoint: str, parameters: Mapping[str, Any]) -> _Response:
        if not self.quota.reserve_call():
            raise QuotaExhaustedError
        api_key = self.api_key.get_secret_value()
        try:
            http_response = self.http_client.get(
                endpoint, params={"authKey": api_key, "format": "json", **parameters}
            )
        except httpx.HTTPError as error:
            raise RequestFailedError(type(error).__name__) from None
        if http_response.status_code != httpx.codes.OK:
            raise RequestFailedError(f"HTTP status {http_response.status_code}")

        response = _parse_response(http_response.content)
        if response.error_code == QUOTA_ERROR_CODE:
            self.quota.mark_exhausted()
            raise QuotaExhaustedError
        if response.error_code in KEY_ERROR_CODES:
            raise KeyRejectedError(
                f"정보나루 rejected DATA4LIBRARY_API_KEY ({response.error_code}). "
                "Check that the key is correct and activated."
            )
        if response.error_code or response.error:
            cause = ": ".join(filter(None, [response.error_code, response.error]))
            raise RequestFailedError(cause.replace(api_key, "<key>")[:MAX_ERROR_LENGTH])
        return response


def _parse_response(content: bytes) -> _Response:
    """An error has status 200, and can be XML although the request asks for JSON."""
    with suppress(ValueError, LookupError, TypeError, ElementTree.ParseError):
        if not content.removeprefix(b"\xef\xbb\xbf").lstrip().startswith(b"<"):
            return _Response.model_validate(json.loads(content)["response"])
        root = ElementTree.fromstring(content.strip())
        fields = {name: root.findtext(name, "").strip() for name in ("errCode", "error")}
        if any(fields.values()):
            return _Response.model_validate(fields)
    raise RequestFailedError("the response is not in the documented format")


def _convert_record(record: Record) -> RankingEntry:
    values = {
        field: str(record[name]).strip()
        for name, field in ENTRY_FIELDS.items()
        if record.get(name) is not None
    }
    return RankingEntry.model_validate(
        {field: value for field, value in values.items() if value not in MISSING_VALUES}
    )
