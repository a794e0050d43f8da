"""The steps of a multipart upload that must precede FastAPI's form parsing."""

from collections.abc import Callable, Coroutine
from datetime import UTC, datetime
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from python_multipart.multipart import parse_options_header
from starlette.requests import ClientDisconnect

from enxuto.errors import InvalidRequestError


async def _is_body_truncated(request: Request) -> bool:
    """Detect a missing closing boundary, which python-multipart accepts, losing the last field."""
    _, options = parse_options_header(request.headers.get("Content-Type"))
    boundary = options.get(b"boundary")
    try:
        return boundary is not None and b"--%b--" % boundary not in await request.body()
    except ClientDisconnect:
        return True


class UploadRoute(APIRoute):
    """Sets `request.state.received_at` before the body arrives, and refuses a truncated body."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            request.state.received_at = datetime.now(UTC)
            if await _is_body_truncated(request):
                raise InvalidRequestError("body has no closing multipart boundary", field="body")
            return await handle_request(request)

        return handle_upload
