"""FastAPI dependencies that all routers share."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from enxuto.database import SessionFactory
from enxuto.settings import Settings


def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def _get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


SessionFactoryDependency = Annotated[SessionFactory, Depends(_get_session_factory)]


def _open_session(session_factory: SessionFactoryDependency) -> Iterator[Session]:
    """Yield the request's session. Services commit; uncommitted changes are rolled back."""
    with session_factory() as session:
        yield session


SessionDependency = Annotated[Session, Depends(_open_session, scope="function")]
