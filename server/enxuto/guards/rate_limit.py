"""In-memory rate limits. Each API process counts on its own."""

from collections import OrderedDict
from datetime import timedelta
from threading import RLock

from pyrate_limiter import InMemoryBucket, Rate, RateItem
from pyrate_limiter.clocks import WallClock
from starlette.types import ASGIApp, Receive, Scope, Send

from enxuto.errors import RateLimitedError, render_api_error
from enxuto.guards.scope import get_address_key, get_route_path

MAX_KEY_COUNT = 10_000

# Mobile carriers put many subscribers behind one address.
MAX_WRITES_PER_ADDRESS = 600
WRITE_WINDOW = timedelta(minutes=10)


class RateLimiter:
    """A thread-safe sliding window of `limit` events per key.

    Beyond `max_key_count` keys, the least recently counted key is evicted.
    """

    def __init__(self, limit: int, window: timedelta, max_key_count: int = MAX_KEY_COUNT) -> None:
        self._rate = Rate(limit, window // timedelta(milliseconds=1))
        self._max_key_count = max_key_count
        self._buckets: OrderedDict[str, InMemoryBucket] = OrderedDict()
        self._clock = WallClock()
        self._lock = RLock()

    def check_limit(self, key: str) -> None:
        """Raise RateLimitedError if `key` has reached the limit. Counts no event."""
        with self._lock:
            bucket = self._buckets.get(key)
            if bucket is None:
                return
            now_ms = self._clock.now()
            bucket.leak(now_ms)
            if oldest_event := bucket.peek(self._rate.limit - 1):
                raise RateLimitedError(
                    f"at most {self._rate.limit} requests are allowed "
                    f"in {self._rate.interval // 1000} seconds",
                    retry_after=timedelta(
                        milliseconds=oldest_event.timestamp + self._rate.interval - now_ms
                    ),
                )

    def count_event(self, key: str) -> None:
        """Count one event for `key`, or raise RateLimitedError if it has reached the limit."""
        with self._lock:
            self.check_limit(key)
            bucket = self._buckets.pop(key, None) or InMemoryBucket([self._rate])
            bucket.put(RateItem("event", self._clock.now()))
            self._buckets[key] = bucket
            self._evict_buckets()

    def _evict_buckets(self) -> None:
        while self._buckets:
            oldest_bucket = next(iter(self._buckets.values()))
            oldest_bucket.leak(self._clock.now())
            if oldest_bucket.count() and len(self._buckets) <= self._max_key_count:
                return
            self._buckets.popitem(last=False)


def create_write_limiter() -> RateLimiter:
    return RateLimiter(MAX_WRITES_PER_ADDRESS, WRITE_WINDOW)


def _is_public_write(scope: Scope) -> bool:
    return (
        scope["type"] == "http"
        and scope["method"] not in ("GET", "HEAD", "OPTIONS")
        and not get_route_path(scope).startswith("/admin/")
    )


class WriteRateLimitMiddleware:
    """Limits public writes per client address, before the request body is read."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if _is_public_write(scope):
            write_limiter: RateLimiter = scope["app"].state.write_limiter
            try:
                write_limiter.count_event(get_address_key(scope))
            except RateLimitedError as error:
                return await render_api_error(error)(scope, receive, send)
        await self.app(scope, receive, send)
