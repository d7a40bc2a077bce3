"""Sample rankings of invented books, for each region and age group that has no real ranking."""

import random
from datetime import datetime
from itertools import cycle, product

from sqlalchemy import select
from sqlalchemy.orm import Session

from chaekgil.books.backlog import get_previous_month
from chaekgil.books.entries import RankingEntry
from chaekgil.books.models import RankingRecord
from chaekgil.books.schemas import MAX_RANKED_BOOKS, AgeGroup, RankingSource
from chaekgil.books.store import CheckKey, HoldingKey, replace_ranking, save_holdings
from chaekgil.catalog.enums import Region
from chaekgil.catalog.schemas import Library
from chaekgil.clock import get_korean_date

# A title is one word of each list. The lengths are coprime, so cycling gives 56 distinct titles.
TITLE_WORDS = {
    AgeGroup.INFANT: (
        "데굴데굴 폭신폭신 살금살금 동글동글 말랑말랑 뒤뚱뒤뚱 보글보글 꾸벅꾸벅",
        "도토리 아기수달 구름이불 꼬마버스 물방울 양말가족 감자친구",
    ),
    AgeGroup.CHILD: (
        "달빛 구름골 도토리숲 거꾸로 바닷속 한밤중 종이나라 별똥별",
        "우체국 탐정단 등대지기 발명교실 분식집 수리점 기차역",
    ),
    AgeGroup.TEEN: (
        "열일곱의 옥상의 방학의 새벽의 전학생의 수요일의 장마철의 골목의",
        "주파수 오답노트 관측일지 자전거 플레이리스트 좌표 계주",
    ),
    AgeGroup.ADULT: (
        "느린 늦여름의 조용한 변두리의 일요일의 낯선 오래된 퇴근길의",
        "간이역 식물원 제본소 항해일지 산책법 지도첩 부엌",
    ),
}
AUTHORS = (
    "지은이: 김샘플",
    "이샘플 글 ;박예시 그림",
    "최샘플 지음 ;정예시 옮김",
    "글·그림: 한샘플",
)
# GS1 reserves the prefix 200 for private use, so no real book has one of these numbers.
ISBN_PREFIX = "200"
MAX_HOLDER_COUNT = 9

# The positions, from 0, that show each state of the Books screens.
SERIES_POSITIONS = (7, 8, 11)
TIED_POSITIONS = (8, 15, 16)
NOT_HELD_POSITIONS = (4, 20, 35)
UNCHECKED_POSITIONS = (5, *range(45, MAX_RANKED_BOOKS))


def build_sample_entries(region: Region, age_group: AgeGroup) -> list[RankingEntry]:
    generator = random.Random(f"{region} {age_group}")
    word_lists = [words.split() for words in TITLE_WORDS[age_group]]
    word_cycles = [cycle(generator.sample(words, len(words))) for words in word_lists]
    titles = [" ".join(map(next, word_cycles)) for _ in range(MAX_RANKED_BOOKS)]
    list_number = list(product(Region, AgeGroup)).index((region, age_group))

    entries: list[RankingEntry] = []
    for position in range(MAX_RANKED_BOOKS):
        is_series = position in SERIES_POSITIONS
        work_index = SERIES_POSITIONS[0] if is_series else position
        entries.append(
            RankingEntry(
                rank=entries[-1].rank if position in TIED_POSITIONS else position + 1,
                isbn=f"{ISBN_PREFIX}{list_number:05}{position:05}",
                title=titles[work_index] + (" :샘플 도서" if work_index % 6 == 0 else ""),
                author=AUTHORS[work_index % len(AUTHORS)],
                volume=str(SERIES_POSITIONS.index(position) + 1) if is_series else None,
                publisher="샘플출판사",
                publication_year=str(generator.randint(2015, 2026)),
            )
        )
    return entries


def choose_sample_holders(isbn: str, position: int, library_ids: list[str]) -> list[str]:
    if position in NOT_HELD_POSITIONS:
        return []
    generator = random.Random(isbn)
    holder_count = MAX_HOLDER_COUNT - 2 * position if position < 3 else generator.randint(1, 5)
    return generator.sample(library_ids, min(holder_count, len(library_ids)))


def replace_sample_rankings(session: Session, libraries: list[Library], now: datetime) -> None:
    query = select(RankingRecord.region, RankingRecord.age_group).where(
        RankingRecord.source != RankingSource.SAMPLE
    )
    real_keys = {(region, age_group) for region, age_group in session.execute(query)}
    period = get_previous_month(get_korean_date(now))
    is_held_by_key: dict[HoldingKey, bool] = {}
    checked_keys: list[CheckKey] = []

    for region, age_group in product(Region, AgeGroup):
        if (region, age_group) in real_keys:
            continue
        entries = build_sample_entries(region, age_group)
        replace_ranking(
            session, region, age_group, entries, period=period, source=RankingSource.SAMPLE
        )
        library_ids = [library.id for library in libraries if library.region == region]
        for position, entry in enumerate(entries):
            if position not in UNCHECKED_POSITIONS:
                holder_ids = choose_sample_holders(entry.isbn, position, library_ids)
                is_held_by_key |= {(entry.isbn, library_id): True for library_id in holder_ids}
                checked_keys.append((entry.isbn, region))
    save_holdings(session, is_held_by_key, checked_keys, now)
