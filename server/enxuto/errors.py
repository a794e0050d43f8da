"""The exception hierarchy and its mapping to the API's single error shape."""

import logging
import math
from collections.abc import Mapping
from datetime import timedelta
from enum import StrEnum
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from enxuto.schemas import Schema

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    SPOT_NOT_FOUND = "spot_not_found"
    BODY_TOO_LARGE = "body_too_large"
    RATE_LIMITED = "rate_limited"
    REPORT_TOO_SOON = "report_too_soon"
    REPORT_TOO_OLD = "report_too_old"
    PHOTO_REJECTED = "photo_rejected"
    PHOTO_EXPIRED = "photo_expired"
    SUGGESTION_ALREADY_REVIEWED = "suggestion_already_reviewed"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: list[str] = Field(description="Names of the request fields that caused the error.")


class ApiError(Exception):
    status_code: ClassVar[int] = HTTPStatus.INTERNAL_SERVER_ERROR
    code: ClassVar[ErrorCode] = ErrorCode.INTERNAL_ERROR

    def __init__(
        self, message: str, *, field: str | None = None, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.fields = [field] if field else []
        self.headers = headers


class InvalidRequestError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_REQUEST


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.UNAUTHORIZED


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND


class SpotNotFoundError(NotFoundError):
    code = ErrorCode.SPOT_NOT_FOUND


class BodyTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.BODY_TOO_LARGE


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.RATE_LIMITED

    def __init__(self, message: str, *, retry_after: timedelta) -> None:
        retry_after_seconds = max(1, math.ceil(retry_after.total_seconds()))
        super().__init__(message, headers={"Retry-After": str(retry_after_seconds)})


class ReportTooSoonError(RateLimitedError):
    code = ErrorCode.REPORT_TOO_SOON


class ReportTooOldError(InvalidRequestError):
    code = ErrorCode.REPORT_TOO_OLD


class PhotoRejectedError(InvalidRequestError):
    code = ErrorCode.PHOTO_REJECTED


class PhotoExpiredError(ApiError):
    status_code = HTTPStatus.GONE
    code = ErrorCode.PHOTO_EXPIRED


class SuggestionAlreadyReviewedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = ErrorCode.SUGGESTION_ALREADY_REVIEWED


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument, which declares its errors in the OpenAPI file."""
    codes_by_status: dict[int, list[str]] = {}
    for error_class in error_classes:
        codes_by_status.setdefault(int(error_class.status_code), []).append(error_class.code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }


def _create_error_response(
    status_code: int,
    code: ErrorCode,
    message: str,
    fields: list[str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, fields=fields or [])
    return JSONResponse(body.model_dump(), status_code, headers)


def render_api_error(error: ApiError) -> JSONResponse:
    return _create_error_response(
        error.status_code, error.code, str(error), error.fields, error.headers
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return render_api_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        messages_by_field = {
            [part for part in issue["loc"] if isinstance(part, str)][-1]: issue["msg"]
            for issue in error.errors()
        }
        return _create_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.INVALID_REQUEST,
            "; ".join(f"{field}: {message}" for field, message in messages_by_field.items()),
            list(messages_by_field),
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return _create_error_response(error.status_code, code, error.detail, headers=error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        # Later lines of the message can quote row values.
        logger.error("Database error: %s", str(error).partition("\n")[0])
        return _create_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable"
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return _create_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "internal server error"
        )
