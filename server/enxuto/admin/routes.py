from fastapi import status

from enxuto.admin.guard import create_admin_router

router = create_admin_router()


@router.get("/session", status_code=status.HTTP_204_NO_CONTENT)
async def check_admin_secret() -> None:
    """Answer 204 if the bearer token is the admin secret."""
