"""Sample programs and events for the libraries that have no current ones."""

from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from chaekgil.catalog.enums import Audience
from chaekgil.catalog.models import ProgramRecord
from chaekgil.catalog.programs import ProgramRow
from chaekgil.catalog.publishing import refresh_programs
from chaekgil.catalog.schemas import Library
from chaekgil.events.models import EventRecord
from chaekgil.events.router import NEARBY_EVENTS_QUERY
from chaekgil.events.schemas import EventKind, EventRow
from chaekgil.imports.records import replace_rows
from chaekgil.nearby import get_circle_parameters

SAMPLE_ORIGIN = "sample"
EVENT_RADIUS_METERS = 2000


def build_sample_programs(library: Library, today: date) -> list[ProgramRow]:
    return [
        ProgramRow(
            library_id=library.id,
            title="[샘플] 그림책 읽어주는 시간",
            title_en="[Sample] Picture-book story time",
            title_ja="[サンプル] 絵本の読み聞かせ",
            title_zh="[示例] 绘本故事会",
            start_date=today - timedelta(days=7),
            end_date=today + timedelta(days=21),
            audience=Audience.CHILD,
            schedule="11:00~11:40",
        ),
        ProgramRow(
            library_id=library.id,
            title="[샘플] 작가와의 만남",
            title_en="[Sample] Meet the author",
            title_ja="[サンプル] 作家トーク",
            title_zh="[示例] 作家见面会",
            start_date=today + timedelta(days=6),
            end_date=today + timedelta(days=6),
            audience=Audience.ADULT,
            schedule="14:00~16:00",
            sign_up_url="https://example.com/sample-program",
        ),
    ]


def build_sample_events(library: Library, today: date) -> list[EventRow]:
    return [
        EventRow(
            title="[샘플] 동네 풍경 사진전",
            kind=EventKind.EXHIBITION,
            venue=f"샘플 갤러리 ({library.name_i18n.ko} 근처)",
            lat=library.lat + 0.002,
            lng=library.lng + 0.001,
            start_date=today - timedelta(days=10),
            end_date=today + timedelta(days=30),
            price="무료",
        ),
        EventRow(
            title="[샘플] 현악 사중주 음악회",
            kind=EventKind.PERFORMANCE,
            venue=f"샘플 아트홀 ({library.name_i18n.ko} 근처)",
            lat=library.lat - 0.003,
            lng=library.lng - 0.004,
            start_date=today + timedelta(days=5),
            end_date=today + timedelta(days=6),
            price="10,000원",
            url="https://example.com/sample-event",
        ),
    ]


def replace_sample_programs(session: Session, libraries: list[Library], today: date) -> None:
    query = select(ProgramRecord.library_id).where(
        ProgramRecord.origin != SAMPLE_ORIGIN,
        ProgramRecord.end_date >= today,
        ~ProgramRecord.is_cancelled,
    )
    covered_library_ids = set(session.scalars(query))
    rows = [
        row
        for library in libraries
        if library.id not in covered_library_ids
        for row in build_sample_programs(library, today)
    ]
    replace_rows(session, ProgramRow, rows, SAMPLE_ORIGIN)
    refresh_programs(session)


def replace_sample_events(session: Session, libraries: list[Library], today: date) -> None:
    query = NEARBY_EVENTS_QUERY.where(EventRecord.origin != SAMPLE_ORIGIN)
    rows = []
    for library in libraries:
        circle = get_circle_parameters(library.lat, library.lng, EVENT_RADIUS_METERS)
        if session.execute(query, {**circle, "today": today}).first() is None:
            rows += build_sample_events(library, today)
    replace_rows(session, EventRow, rows, SAMPLE_ORIGIN)
