from typing import Annotated

from fastapi import APIRouter, Header, Response
from fastapi.responses import JSONResponse

from chaekgil.catalog.schemas import Dataset, DatasetVersion
from chaekgil.catalog.store import DatasetNotPublishedError, get_dataset_snapshot
from chaekgil.database import SessionDependency
from chaekgil.errors import DatabaseUnavailableError, declare_errors

router = APIRouter(
    prefix="/data",
    tags=["catalog"],
    responses=declare_errors(DatabaseUnavailableError, DatasetNotPublishedError),
)


@router.get("/version", response_model=DatasetVersion)
def get_dataset_version(session: SessionDependency) -> Response:
    body = DatasetVersion(version=get_dataset_snapshot(session).dataset.version)
    return JSONResponse(body.model_dump(), headers={"Cache-Control": "no-cache"})


@router.get(
    "/libraries",
    response_model=Dataset,
    responses={304: {"description": "If-None-Match names the current dataset."}},
)
def get_dataset(
    session: SessionDependency,
    accept_encoding: Annotated[str, Header(include_in_schema=False)] = "",
    if_none_match: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    snapshot = get_dataset_snapshot(session)
    # The ETag is weak because the gzip and identity representations share it.
    headers = {
        "ETag": f'W/"{snapshot.digest}"',
        "Cache-Control": "no-cache",
        "Vary": "Accept-Encoding",
    }
    if f'"{snapshot.digest}"' in if_none_match:
        return Response(status_code=304, headers=headers)
    if not _is_gzip_accepted(accept_encoding):
        return Response(snapshot.payload, headers=headers, media_type="application/json")
    headers["Content-Encoding"] = "gzip"
    return Response(snapshot.compressed_payload, headers=headers, media_type="application/json")


def _is_gzip_accepted(accept_encoding: str) -> bool:
    for coding in accept_encoding.lower().replace(" ", "").split(","):
        name, _, quality = coding.partition(";q=")
        if name == "gzip":
            return quality not in {"0", "0.", "0.0", "0.00", "0.000"}
    return False
