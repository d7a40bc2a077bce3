from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from chaekgil.clock import NowDependency
from chaekgil.courses.schemas import CourseContent, CourseShare
from chaekgil.courses.store import CourseNotFoundError, load_content_json, save_shared_course
from chaekgil.database import SessionDependency
from chaekgil.errors import declare_errors
from chaekgil.rate_limit import RateLimit, RateLimitExceededError, enforce_rate_limit

# Fits ten stops whose legs all have the longest path that GET /route returns.
MAX_COURSE_BODY_BYTES = 128 * 1024
# Mobile carriers put many phones behind one address, so the limit is generous.
SHARE_RATE_LIMIT = RateLimit("course-share", 60, timedelta(hours=1))

router = APIRouter(prefix="/courses", tags=["courses"])


@router.post(
    "",
    status_code=201,
    max_body_size=MAX_COURSE_BODY_BYTES,
    responses={
        **declare_errors(RateLimitExceededError),
        413: {"description": f"The body is larger than {MAX_COURSE_BODY_BYTES} bytes."},
    },
)
def share_course(
    content: CourseContent, request: Request, session: SessionDependency, now: NowDependency
) -> CourseShare:
    client_address = request.client.host if request.client else ""
    enforce_rate_limit(session, SHARE_RATE_LIMIT, client_address, now)
    share_id = save_shared_course(session, content, now)
    session.commit()
    return CourseShare(share_id=share_id)


@router.get(
    "/{shareId}", response_model=CourseContent, responses=declare_errors(CourseNotFoundError)
)
def get_shared_course(
    share_id: Annotated[str, Path(alias="shareId")],
    session: SessionDependency,
    now: NowDependency,
) -> Response:
    # The content was validated when it was stored.
    return Response(
        load_content_json(session, share_id, now),
        headers={"Cache-Control": "no-store"},
        media_type="application/json",
    )
