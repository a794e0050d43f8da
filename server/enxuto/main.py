"""The ASGI application factory."""

import sys

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from enxuto import health
from enxuto.admin import routes as admin_routes
from enxuto.admin.guard import create_admin_failure_limiter
from enxuto.database import SessionFactory, connect_to_database
from enxuto.errors import InvalidRequestError, describe_errors, register_error_handlers
from enxuto.estimates import routes as estimate_routes
from enxuto.guards.access_log import install_access_log_filter
from enxuto.guards.body_limit import BodyLimitMiddleware
from enxuto.guards.cache_control import DefaultCacheControlMiddleware
from enxuto.guards.concurrency import create_concurrency_limit
from enxuto.guards.rate_limit import WriteRateLimitMiddleware, create_write_limiter
from enxuto.photos import routes as photo_routes
from enxuto.radar import routes as radar_routes
from enxuto.reports import admin_routes as report_admin_routes
from enxuto.reports import routes as report_routes
from enxuto.reports.schemas import MAX_REPORT_BODY_BYTES
from enxuto.response_cache import ResponseCache
from enxuto.settings import Settings, load_settings
from enxuto.spots import routes as spot_routes
from enxuto.suggestions import routes as suggestion_routes
from enxuto.suggestions.submission import create_suggestion_limiter
from enxuto.widgets import routes as widget_routes

# With `--workers`, Uvicorn restarts a process forever unless it exits with this status.
STARTUP_FAILURE_STATUS = 3

ROUTERS = [
    health.router,
    spot_routes.router,
    spot_routes.admin_router,
    suggestion_routes.router,
    suggestion_routes.admin_router,
    admin_routes.router,
    estimate_routes.router,
    radar_routes.router,
    report_routes.upload_router,
    report_routes.router,
    report_admin_routes.router,
    photo_routes.router,
    widget_routes.router,
]
# These hold no connection after their handler returns, and must not queue behind uploads.
UNLIMITED_ROUTERS = [health.router, spot_routes.router, estimate_routes.router]


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_api() -> FastAPI:
    """Assemble routes and middleware. Call `initialise_state` before the first request."""
    app = FastAPI(
        title="Enxuto API",
        version="1.0.0",
        generate_unique_id_function=_get_operation_id,
        responses=describe_errors(InvalidRequestError),
    )
    app.state.estimates_cache = ResponseCache()
    app.state.spots_cache = ResponseCache()
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path={"/reports": MAX_REPORT_BODY_BYTES})
    app.add_middleware(WriteRateLimitMiddleware)
    app.add_middleware(DefaultCacheControlMiddleware)
    concurrency_limit = create_concurrency_limit()
    for router in ROUTERS:
        dependencies = [] if router in UNLIMITED_ROUTERS else [concurrency_limit]
        app.include_router(router, dependencies=dependencies)
    return app


def initialize_state(app: FastAPI, settings: Settings, session_factory: SessionFactory) -> None:
    app.state.settings = settings
    app.state.session_factory = session_factory
    app.state.write_limiter = create_write_limiter()
    app.state.suggestion_limiter = create_suggestion_limiter()
    app.state.admin_failure_limiter = create_admin_failure_limiter()


def create_app() -> FastAPI:
    try:
        settings = load_settings(Settings)
        session_factory = connect_to_database(settings.database_url)
    except SystemExit as error:
        print(error, file=sys.stderr)
        raise SystemExit(STARTUP_FAILURE_STATUS) from None
    install_access_log_filter()
    app = build_api()
    initialize_state(app, settings, session_factory)
    return app
