"""The production entry point under gunicorn, on the test's database and Redis prefix."""

import json
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx
from pydantic import SecretStr

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


def format_setting(value):
    if isinstance(value, dict):
        return json.dumps(value, default=SecretStr.get_secret_value)
    return value.get_secret_value() if isinstance(value, SecretStr) else str(value)


def build_environment(settings, **overrides):
    values = settings.model_dump(exclude_none=True) | overrides
    return {name.upper(): format_setting(value) for name, value in values.items()}


@contextmanager
def run_api_process(settings, **overrides):
    """Yield an HTTP client. Its first request waits until the process has started."""
    environment = build_environment(settings, **overrides)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = [
            "--worker-class=gevent",
            "--workers=1",
            f"--bind=fd://{listener.fileno()}",
        ]
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [
                sys.executable,
                "-m",
                "gunicorn",
                *options,
                "--graceful-timeout=1",
                "--no-control-socket",
                "wsgi:app",
            ],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
        )
    try:
        with httpx.Client(
            base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client:
            yield client
    finally:
        process.terminate()
        process.wait()
