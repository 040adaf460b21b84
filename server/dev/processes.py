"""The child processes of a local stack."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import AbstractContextManager, ExitStack, contextmanager

import httpx

from dev.paths import NODE_BIN_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY
from dev.polling import wait_until
from dev.stack_settings import StackSettings

Process = subprocess.Popen[bytes]

STOP_TIMEOUT_SECONDS = 10
CELERY_COMMAND = [
    sys.executable,
    "-m",
    "celery",
    "--quiet",
    "--app=dev.wsgi:celery_app",
]
WORKER_COMMAND = [
    *CELERY_COMMAND,
    *["worker", "--pool=threads", "--concurrency=8"],
    *["--without-gossip", "--without-heartbeat", "--without-mingle"],
]


def build_beat_command(settings: StackSettings) -> list[str]:
    return [*CELERY_COMMAND, "beat", f"--schedule={settings.state_directory / 'beat'}"]


def build_api_command(
    host: str, port: int, app_name: str = "dev.wsgi:app"
) -> list[str]:
    options = [
        "--worker-class=gevent",
        "--graceful-timeout=3",
        "--log-level=warning",
        "--no-control-socket",
        "--keep-alive=75",
    ]
    return [
        sys.executable,
        "-m",
        "gunicorn",
        *options,
        f"--bind={host}:{port}",
        app_name,
    ]


def run_expo(settings: StackSettings) -> AbstractContextManager[Process]:
    host_option = "--localhost" if settings.dev_host == "127.0.0.1" else "--lan"
    port_option = f"--port={settings.preview_port}"
    command = [
        str(NODE_BIN_DIRECTORY / "expo"),
        "start",
        "dev",
        host_option,
        port_option,
    ]
    environment = {"EXPO_PUBLIC_API_PORT": str(settings.api_port)}
    if settings.is_test_stack:
        # Expo then neither reads the terminal nor watches files.
        environment["CI"] = "1"
    return run_process(command, environment, is_foreground=True)


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as exit_stack:
        servers = [
            exit_stack.enter_context(socket.create_server(("127.0.0.1", 0)))
            for _ in range(port_count)
        ]
        return [server.getsockname()[1] for server in servers]


@contextmanager
def run_process(
    command: Sequence[str],
    environment: dict[str, str],
    *,
    is_foreground: bool = False,
) -> Iterator[Process]:
    """Run a foreground command in the repository's root, and any other in server/.

    Ctrl-C reaches only foreground commands, so that the others stop in reverse order.
    """
    process = subprocess.Popen(
        command,
        env=os.environ | environment,
        cwd=ROOT_DIRECTORY if is_foreground else SERVER_DIRECTORY,
        process_group=None if is_foreground else 0,
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def is_responding(url: str) -> bool:
    try:
        return httpx.get(url).is_success
    except httpx.TransportError:
        return False


def wait_for_response(process: Process, url: str) -> None:
    wait_until(
        lambda: process.poll() is not None or is_responding(url),
        f"waiting for {url}",
        interval_seconds=0.3,
    )
    if process.returncode is not None:
        sys.exit(f"The server for {url} exited with status {process.returncode}.")


def exit_on_signals() -> None:
    """Make the first signal unwind every context manager, and ignore further ones."""
    signal_numbers = [signal.SIGINT, signal.SIGTERM, signal.SIGHUP]

    def handle_signal(signal_number: int, _frame: object) -> None:
        for number in signal_numbers:
            signal.signal(number, signal.SIG_IGN)
        sys.exit(128 + signal_number)

    for number in signal_numbers:
        signal.signal(number, handle_signal)
