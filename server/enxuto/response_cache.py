"""Compressed JSON responses with an ETag, cached in the process and validated on each request."""

import asyncio
import gzip
import hashlib
from collections.abc import Callable
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func
from sqlalchemy.orm import Session

from enxuto.database import SessionFactory


class JsonBody:
    def __init__(self, content: bytes) -> None:
        self._content = content
        self._compressed_content = gzip.compress(content, mtime=0)
        self._entity_tag = f'"{hashlib.sha256(content).hexdigest()[:32]}"'

    def create_response(self, request: Request) -> Response:
        headers = {
            # The tag is weak because both encodings share it.
            "ETag": f"W/{self._entity_tag}",
            # A cache may store the response, but must revalidate it before each use.
            "Cache-Control": "no-cache",
            "Vary": "Accept-Encoding",
        }
        if self._entity_tag in request.headers.get("If-None-Match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        if "gzip" not in request.headers.get("Accept-Encoding", ""):
            return Response(self._content, headers=headers, media_type="application/json")
        headers["Content-Encoding"] = "gzip"
        return Response(self._compressed_content, headers=headers, media_type="application/json")


class ResponseCache:
    """Holds one body. Its version is read from the database, so no process serves a stale one."""

    def __init__(self) -> None:
        self._bodies_by_version: dict[str, JsonBody] = {}
        self._lock = asyncio.Lock()
        self._latest_validation: asyncio.Task[JsonBody] | None = None

    async def load_body(
        self,
        session_factory: SessionFactory,
        load_version: Callable[[Session], str],
        load_json: Callable[[Session], bytes],
    ) -> JsonBody:
        """Return the result of a validation that started after this call.

        Concurrent calls share one validation, and each still sees every earlier commit.
        """
        earlier_validation = self._latest_validation
        async with self._lock:
            if self._latest_validation is None or self._latest_validation is earlier_validation:
                self._latest_validation = asyncio.create_task(
                    run_in_threadpool(self._validate_body, session_factory, load_version, load_json)
                )
            return await asyncio.shield(self._latest_validation)

    def _validate_body(
        self,
        session_factory: SessionFactory,
        load_version: Callable[[Session], str],
        load_json: Callable[[Session], bytes],
    ) -> JsonBody:
        with session_factory() as session:
            # One snapshot, so the body is stored under the version that describes it.
            session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            version = load_version(session)
            body = self._bodies_by_version.get(version) or JsonBody(load_json(session))
        self._bodies_by_version = {version: body}
        return body


def aggregate_version(
    row_version: SQLColumnExpression[str], order_by: SQLColumnExpression[Any]
) -> ColumnElement[str]:
    """Return an SQL aggregate that hashes `row_version` over all selected rows."""
    row_versions = func.aggregate_strings(row_version, ",").aggregate_order_by(order_by)
    return func.md5(func.coalesce(row_versions, ""), type_=Text)
