from datetime import UTC, datetime
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from pydantic import BeforeValidator

from enxuto.database import SessionFactory
from enxuto.dependencies import SessionFactoryDependency
from enxuto.estimates.queries import load_estimates_json, load_estimates_version
from enxuto.estimates.schemas import EstimateResponse
from enxuto.response_cache import JsonBody, ResponseCache

MAX_SPOT_ID_COUNT = 500

router = APIRouter(tags=["estimates"])


def _split_commas(values: list[str]) -> list[str]:
    return [part for value in values for part in value.split(",") if part]


SpotIdsQuery = Annotated[
    tuple[UUID, ...],
    Query(
        alias="spotIds",
        max_length=MAX_SPOT_ID_COUNT,
        description="Comma-separated or repeated. All active spots when omitted.",
    ),
    BeforeValidator(_split_commas),
]


def load_selected_estimates(
    session_factory: SessionFactory, now: datetime, spot_ids: tuple[UUID, ...]
) -> JsonBody:
    with session_factory() as session:
        return JsonBody(load_estimates_json(session, now, spot_ids))


@router.get("/estimates", response_model=list[EstimateResponse])
async def list_estimates(
    request: Request, session_factory: SessionFactoryDependency, spot_ids: SpotIdsQuery = ()
) -> Response:
    now = datetime.now(UTC)
    if spot_ids:
        body = await run_in_threadpool(load_selected_estimates, session_factory, now, spot_ids)
    else:
        cache: ResponseCache = request.app.state.estimates_cache
        body = await cache.load_body(
            session_factory,
            partial(load_estimates_version, now=now),
            partial(load_estimates_json, now=now),
        )
    return body.create_response(request)
