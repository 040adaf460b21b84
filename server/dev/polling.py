import time
from collections.abc import Callable


def wait_until(
    condition: Callable[[], object],
    description: str,
    timeout_seconds: float = 120,
    interval_seconds: float = 0.05,
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(
                f"{description} exceeded timeout_seconds={timeout_seconds}"
            )
        time.sleep(interval_seconds)
