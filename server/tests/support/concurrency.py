from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app


def run_concurrently(functions):
    """Start every function at once, each with its own database session, and return the results."""
    barrier = Barrier(len(functions))

    def run_function(function, app_context):
        with app_context:
            barrier.wait()
            return function()

    app_contexts = [current_app.app_context() for _ in functions]
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions, app_contexts))
