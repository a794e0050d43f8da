import time

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


def wait_until(predicate):
    """Poll `predicate`, which observes another process, until it returns a true value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
