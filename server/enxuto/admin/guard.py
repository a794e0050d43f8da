"""Bearer authentication for every route under /admin."""

import secrets
from collections.abc import Callable, Coroutine
from datetime import timedelta
from typing import Any

from fastapi import APIRouter, Request, Response, Security
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from pydantic import SecretStr

from enxuto.dependencies import get_settings
from enxuto.errors import RateLimitedError, UnauthorizedError, describe_errors
from enxuto.guards.rate_limit import RateLimiter
from enxuto.guards.scope import get_address_key

MAX_FAILURES_PER_ADDRESS = 20
FAILURE_WINDOW = timedelta(minutes=15)

bearer_scheme = HTTPBearer(scheme_name="adminSecret", auto_error=False)


def create_admin_failure_limiter() -> RateLimiter:
    return RateLimiter(MAX_FAILURES_PER_ADDRESS, FAILURE_WINDOW)


def _is_admin_secret(token: str, admin_secret: SecretStr) -> bool:
    # Starlette decodes headers as Latin-1, so encoding `token` again restores the bytes sent.
    return secrets.compare_digest(token.encode("latin-1"), admin_secret.get_secret_value().encode())


async def _authenticate_request(request: Request) -> None:
    credentials = await bearer_scheme(request)
    settings = get_settings(request)
    if credentials is not None:
        failure_limiter: RateLimiter = request.app.state.admin_failure_limiter
        address_key = get_address_key(request.scope)
        # The limit precedes the comparison. Otherwise a throttled address could keep guessing.
        failure_limiter.check_limit(address_key)
        if _is_admin_secret(credentials.credentials, settings.admin_secret):
            return
        failure_limiter.count_event(address_key)
    raise UnauthorizedError(
        "Authorization must carry ADMIN_SECRET as a bearer token",
        headers={"WWW-Authenticate": "Bearer"},
    )


class AdminRoute(APIRoute):
    """Authenticates before the body is read. A dependency would run after JSON parsing."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_admin_request(request: Request) -> Response:
            await _authenticate_request(request)
            return await handle_request(request)

        return handle_admin_request


def create_admin_router() -> APIRouter:
    """Create a router with the /admin prefix whose routes all require ADMIN_SECRET."""
    return APIRouter(
        prefix="/admin",
        tags=["admin"],
        route_class=AdminRoute,
        # Declares the scheme in the OpenAPI document; AdminRoute enforces it.
        dependencies=[Security(bearer_scheme)],
        responses=describe_errors(UnauthorizedError, RateLimitedError),
    )
