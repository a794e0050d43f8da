from fastapi import status

from enxuto.admin.guard import create_admin_router
from enxuto.admin.schemas import ProviderStatusResponse
from enxuto.dependencies import SessionDependency
from enxuto.providers.status import list_provider_statuses

router = create_admin_router()


@router.get("/session", status_code=status.HTTP_204_NO_CONTENT)
async def check_admin_secret() -> None:
    """Answer 204 if the bearer token is the admin secret."""


@router.get("/providers")
def list_providers(session: SessionDependency) -> list[ProviderStatusResponse]:
    """List every provider. All times are null for one that was never called."""
    return [ProviderStatusResponse.model_validate(row) for row in list_provider_statuses(session)]
