"""The request body size limit.

Starlette's RequestBodyLimitMiddleware responds in plain text, not in the API's error shape.
"""

from collections.abc import Mapping
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from enxuto.errors import BodyTooLargeError, render_api_error
from enxuto.guards.scope import get_route_path

DEFAULT_MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Refuses a body by its Content-Length or, if chunked, at the first chunk past the limit."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        max_bytes = self.max_bytes_by_path.get(get_route_path(scope), DEFAULT_MAX_BODY_BYTES)
        error_message = f"request body must be at most {max_bytes} bytes"
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            return await render_api_error(BodyTooLargeError(error_message))(scope, receive, send)

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                # FastAPI's body parser converts every other exception type to status 400.
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, error_message)
            return message

        await self.app(scope, receive_within_limit, send)
