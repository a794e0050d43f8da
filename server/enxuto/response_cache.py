"""Compressed JSON responses with an ETag, cached in the process and validated on each request."""

import gzip
import hashlib
from collections.abc import Callable
from http import HTTPStatus
from threading import Lock
from typing import Any

from fastapi import Request, Response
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
        self._rebuild_lock = Lock()

    def load_body(
        self,
        session_factory: SessionFactory,
        load_version: Callable[[Session], str],
        load_json: Callable[[Session], bytes],
    ) -> JsonBody:
        with session_factory() as session:
            # Autocommit saves the BEGIN and ROLLBACK round trips.
            session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
            version = load_version(session)
        if body := self._bodies_by_version.get(version):
            return body

        with self._rebuild_lock, session_factory() as session:
            # One snapshot, so the body is stored under the version that describes it.
            session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            version = load_version(session)
            if version not in self._bodies_by_version:
                self._bodies_by_version = {version: JsonBody(load_json(session))}
            return self._bodies_by_version[version]


def aggregate_version(
    row_version: SQLColumnExpression[str], order_by: SQLColumnExpression[Any]
) -> ColumnElement[str]:
    """Return an SQL aggregate that hashes `row_version` over all selected rows."""
    row_versions = func.aggregate_strings(row_version, ",").aggregate_order_by(order_by)
    return func.md5(func.coalesce(row_versions, ""), type_=Text)
