"""Bearer authentication for every route under /admin."""

import secrets
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response, Security
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from enxuto.dependencies import get_settings
from enxuto.errors import UnauthorizedError, describe_errors

bearer_scheme = HTTPBearer(scheme_name="adminSecret", auto_error=False)


async def has_admin_secret(request: Request) -> bool:
    credentials = await bearer_scheme(request)
    settings = await get_settings(request)
    # Starlette decodes headers as Latin-1, so encoding them again restores the bytes sent.
    return credentials is not None and secrets.compare_digest(
        credentials.credentials.encode("latin-1"), settings.admin_secret.get_secret_value().encode()
    )


async def authenticate_request(request: Request) -> None:
    if not await has_admin_secret(request):
        raise UnauthorizedError(
            "Authorization must carry ADMIN_SECRET as a bearer token",
            headers={"WWW-Authenticate": "Bearer"},
        )


class AdminRoute(APIRoute):
    """Authenticates before the body is read. A dependency would run after JSON parsing."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_admin_request(request: Request) -> Response:
            await authenticate_request(request)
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
        responses=describe_errors(UnauthorizedError),
    )
