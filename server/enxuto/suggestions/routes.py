from fastapi import APIRouter, Request, Response, status

from enxuto.admin.guard import create_admin_router
from enxuto.dependencies import SessionDependency
from enxuto.errors import (
    NotFoundError,
    RateLimitedError,
    SuggestionAlreadyReviewedError,
    describe_errors,
)
from enxuto.guards.inputs import DeviceHashHeader, IdPath
from enxuto.guards.scope import get_address_key
from enxuto.spots.schemas import SpotFields, SpotResponse
from enxuto.suggestions import review
from enxuto.suggestions.schemas import SuggestionRequest, SuggestionResponse
from enxuto.suggestions.submission import submit_suggestion

REVIEW_ERRORS = describe_errors(NotFoundError, SuggestionAlreadyReviewedError)


router = APIRouter(tags=["suggestions"])
admin_router = create_admin_router()


@router.post(
    "/suggestions",
    status_code=status.HTTP_201_CREATED,
    responses={
        status.HTTP_200_OK: {"model": SuggestionResponse, "description": "Repeated id"},
        **describe_errors(RateLimitedError),
    },
)
def create_suggestion(
    body: SuggestionRequest,
    device_hash: DeviceHashHeader,
    request: Request,
    response: Response,
    session: SessionDependency,
) -> SuggestionResponse:
    """Queue a spot for review. A repeated `id` updates that suggestion while it is pending."""
    suggestion, is_new = submit_suggestion(
        session,
        body,
        device_hash,
        address_key=get_address_key(request.scope),
        address_limiter=request.app.state.suggestion_limiter,
    )
    if not is_new:
        response.status_code = status.HTTP_200_OK
    return SuggestionResponse.model_validate(suggestion)


@admin_router.get("/suggestions")
def list_suggestions(session: SessionDependency) -> list[SuggestionResponse]:
    """List the 200 oldest pending suggestions, oldest first."""
    suggestions = review.list_pending_suggestions(session)
    return [SuggestionResponse.model_validate(suggestion) for suggestion in suggestions]


@admin_router.post("/suggestions/{id}/approve", responses=REVIEW_ERRORS)
def approve_suggestion(
    suggestion_id: IdPath, body: SpotFields, session: SessionDependency
) -> SpotResponse:
    """Create an active spot from the body. A repeat returns that spot unchanged."""
    return SpotResponse.model_validate(review.approve_suggestion(session, suggestion_id, body))


@admin_router.post(
    "/suggestions/{id}/reject", status_code=status.HTTP_204_NO_CONTENT, responses=REVIEW_ERRORS
)
def reject_suggestion(suggestion_id: IdPath, session: SessionDependency) -> None:
    review.reject_suggestion(session, suggestion_id)
