"""gunicorn loads this file from its working directory."""

import gc

# At Python's default, the objects of concurrent requests survive into the oldest
# generation, whose collection pauses every request of the process.
GC_ALLOCATION_THRESHOLD = 50_000


def post_worker_init(_worker: object) -> None:
    # Modules and models live until the process ends, so no collection needs to visit them.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
