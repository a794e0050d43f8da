"""The reachability route, which load balancers and the app's offline detection poll."""

from fastapi import APIRouter, status

router = APIRouter(tags=["health"])


@router.get("/health", status_code=status.HTTP_204_NO_CONTENT)
@router.head("/health", status_code=status.HTTP_204_NO_CONTENT, include_in_schema=False)
async def check_health() -> None:
    return None
