from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(function, thread_count):
    """Call `function` from `thread_count` threads at once and return the results."""
    barrier = Barrier(thread_count)

    def call_function(_):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(call_function, range(thread_count)))
