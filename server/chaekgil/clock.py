"""The current time as a dependency, and Korean calendar dates."""

from datetime import UTC, date, datetime, timedelta, timezone
from typing import Annotated

from fastapi import Depends

KOREAN_TIME_ZONE = timezone(timedelta(hours=9), "KST")


def get_korean_date(moment: datetime) -> date:
    return moment.astimezone(KOREAN_TIME_ZONE).date()


async def get_now() -> datetime:
    return datetime.now(UTC)


NowDependency = Annotated[datetime, Depends(get_now)]


async def get_korean_today(now: NowDependency) -> date:
    return get_korean_date(now)


TodayDependency = Annotated[date, Depends(get_korean_today)]
