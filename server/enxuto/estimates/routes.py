from datetime import UTC, datetime
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from pydantic import BeforeValidator

from enxuto.dependencies import SessionFactoryDependency
from enxuto.estimates.queries import load_estimates_json, load_estimates_version
from enxuto.estimates.schemas import EstimateResponse
from enxuto.response_cache import JsonBody, ResponseCache

MAX_SPOT_ID_COUNT = 500

router = APIRouter(tags=["estimates"])
cache = ResponseCache()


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


@router.get("/estimates", response_model=list[EstimateResponse])
def list_estimates(
    request: Request, session_factory: SessionFactoryDependency, spot_ids: SpotIdsQuery = ()
) -> Response:
    now = datetime.now(UTC)
    if spot_ids:
        with session_factory() as session:
            body = JsonBody(load_estimates_json(session, now, spot_ids))
    else:
        body = cache.load_body(
            session_factory,
            partial(load_estimates_version, now=now),
            partial(load_estimates_json, now=now),
        )
    return body.create_response(request)
