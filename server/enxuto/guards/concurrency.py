"""Limits the number of requests that hold a database session at the same time.

FastAPI validates a synchronous route's response in a second thread pool task, while the session
still holds its connection. In an unlimited burst, all threads wait for a connection and all
connections wait for a thread, until the pool times out.
"""

from collections.abc import AsyncIterator

from anyio import Semaphore
from fastapi import params

# Less than SQLAlchemy's 15 pooled connections, which leaves some for the cached routes.
MAX_CONCURRENT_REQUESTS = 10


def create_concurrency_limit() -> params.Depends:
    """Create a dependency at which further requests wait without occupying a thread."""
    semaphore = Semaphore(MAX_CONCURRENT_REQUESTS)

    async def hold_semaphore() -> AsyncIterator[None]:
        async with semaphore:
            yield

    return params.Depends(hold_semaphore, scope="function")
