"""Serves stand-in routes from a background thread."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

import uvicorn
from fastapi import APIRouter, FastAPI

LOOPBACK_HOST = "127.0.0.1"


@contextmanager
def serve_in_background(*routers: APIRouter) -> Iterator[str]:
    """Serve `routers` on a free loopback port, and yield the origin."""
    app = FastAPI(openapi_url=None)
    for router in routers:
        app.include_router(router)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, lifespan="off"))
    # The socket is listening from here on, so an early request waits instead of failing.
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        origin = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        try:
            yield origin
        finally:
            server.should_exit = True
            thread.join()
