"""The development server, `python -m dev`: the stand-ins, the worker and the API in one process."""

import json
import os
import signal
import socket
from contextlib import ExitStack, suppress
from typing import Annotated, NoReturn

import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url

from dev import translation_stand_in
from dev.background_server import LOOPBACK_HOST, serve_in_background
from dev.database import (
    LAUNCH_SPOTS_PATH,
    SERVER_DIRECTORY,
    create_database_if_missing,
    drop_database,
    get_database_url,
    migrate_database,
)
from dev.weather.reset import WEATHER_SETTINGS, delete_demo_weather
from dev.weather.stand_in import WeatherStandIn
from enxuto.__main__ import configure_logging
from enxuto.database import create_database_engine, create_session_factory
from enxuto.main import create_app
from enxuto.spots.csv_import import import_spots
from enxuto.worker import JobLock, create_scheduler, hold_job_lock, run_refresh_job

ADMIN_SECRET_PATH = SERVER_DIRECTORY.parent / "dev" / "admin-secret.json"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
# The demo front leaves the region within hours, after which every spot would be dry.
SCENARIO_RESTART_MINUTES = 30
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def run_dev_server(
    host: Annotated[str, typer.Option(help="The address that the API listens on.")] = LOOPBACK_HOST,
    port: Annotated[int, typer.Option(envvar="API_PORT", min=0, max=65535)] = 8000,
    test_database: Annotated[
        str | None,
        typer.Option(help="Drop and recreate this database, and compute estimates only once."),
    ] = None,
    spots: Annotated[bool, typer.Option(help="Import the launch spots.")] = True,
) -> None:
    configure_logging()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, raise_interrupt_once)
    with suppress(KeyboardInterrupt), ExitStack() as stack:
        # A port in use stops a second server before it touches the first one's database.
        listener = stack.enter_context(open_listener(host, port))
        os.environ["DATABASE_URL"] = prepare_database(test_database, should_import_spots=spots)

        stand_in = WeatherStandIn()
        origin = stack.enter_context(
            serve_in_background(stand_in.router, translation_stand_in.router)
        )
        demo_setting_names = [name for name in WEATHER_SETTINGS if not os.environ.get(name)]
        set_default_variables(origin)
        app = create_app()
        session_factory, settings = app.state.session_factory, app.state.settings

        def restart_demo_weather() -> None:
            with hold_job_lock(session_factory, JobLock.REFRESH):
                stand_in.restart_scenario()
                delete_demo_weather(session_factory, demo_setting_names)
            run_refresh_job(session_factory, settings)

        # A later run with live providers must not replay demo rain.
        stack.callback(delete_demo_weather, session_factory, demo_setting_names)
        restart_demo_weather()
        if test_database is None:
            scheduler = create_scheduler(session_factory, settings)
            scheduler.add_job(restart_demo_weather, "interval", minutes=SCENARIO_RESTART_MINUTES)
            scheduler.start()
            stack.callback(scheduler.shutdown)

        if demo_setting_names:
            typer.echo(f"Demo weather: set {', '.join(demo_setting_names)} for live data.")
        typer.echo(f"API: http://{host}:{listener.getsockname()[1]}")
        serve_api(app, listener)


def raise_interrupt_once(*_: object) -> NoReturn:
    """Under `npm run dev`, Ctrl-C arrives as several signals; none may abort the cleanup."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise KeyboardInterrupt


def open_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        raise SystemExit(
            f"Cannot listen on {host}:{port}: {error.strerror}. "
            "Stop the other server, or set API_PORT to a free port."
        ) from None


def prepare_database(test_database: str | None, *, should_import_spots: bool) -> str:
    """Create and migrate the development or test database, and return its URL."""
    database_name = make_url(get_database_url()).database
    if test_database:
        if test_database == database_name:
            raise SystemExit(f"--test-database would drop {database_name}: choose another name.")
        database_name = test_database
        drop_database(database_name)
    if not database_name:
        raise SystemExit("DATABASE_URL names no database: end it with a name such as /enxuto_dev.")

    create_database_if_missing(database_name)
    database_url = get_database_url(database_name)
    engine = create_database_engine(database_url)
    migrate_database(engine)
    if should_import_spots:
        with create_session_factory(engine)() as session:
            import_spots(session, LAUNCH_SPOTS_PATH)
    engine.dispose()
    return database_url


def set_default_variables(stand_in_origin: str) -> None:
    defaults = dict.fromkeys([*WEATHER_SETTINGS, "TRANSLATION_API_URL"], stand_in_origin)
    defaults["ADMIN_SECRET"] = json.loads(ADMIN_SECRET_PATH.read_bytes())["adminSecret"]
    for name, value in defaults.items():
        os.environ[name] = os.environ.get(name) or value


def serve_api(app: FastAPI, listener: socket.socket) -> None:
    """Serve `app` until SIGINT or SIGTERM, with CORS for the browser preview."""
    cors_app = CORSMiddleware(
        app,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    # A second SIGINT cancels Uvicorn's lifespan task with a traceback, and `app` has no lifespan.
    config = uvicorn.Config(
        cors_app, log_level="warning", lifespan="off", timeout_graceful_shutdown=2
    )
    uvicorn.Server(config).run([listener])


if __name__ == "__main__":
    typer.run(run_dev_server)
