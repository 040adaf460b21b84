from collections.abc import Callable
from typing import TypeVar

import gevent

ResultT = TypeVar("ResultT")


def run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    """Run CPU-bound work in gevent's thread pool, so that other requests continue."""
    return gevent.get_hub().threadpool.apply(function)
