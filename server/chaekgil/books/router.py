from fastapi import APIRouter, Response

from chaekgil.books.ranking import get_ranking_payload
from chaekgil.books.schemas import AgeGroup, BookRanking
from chaekgil.catalog.enums import Region
from chaekgil.catalog.store import DatasetNotPublishedError
from chaekgil.database import SessionDependency
from chaekgil.errors import DatabaseUnavailableError, declare_errors

router = APIRouter(tags=["books"])


@router.get(
    "/books",
    response_model=BookRanking,
    responses=declare_errors(DatabaseUnavailableError, DatasetNotPublishedError),
)
def get_book_ranking(session: SessionDependency, region: Region, age: AgeGroup) -> Response:
    """The 50 most borrowed books of a region and age group, and the libraries that hold them."""
    return Response(get_ranking_payload(session, region, age), media_type="application/json")
