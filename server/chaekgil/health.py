from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from chaekgil.database import SessionDependency
from chaekgil.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: SessionDependency) -> Health:
    """Succeeds only while the database answers a query."""
    session.execute(text("SELECT 1"))
    return Health(status="ok")
