"""Serves the sandbox from threads of the current process."""

import logging
import random
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from datetime import timedelta
from threading import Event, Thread

import httpx
from aiosmtpd.controller import Controller
from flask import Flask
from werkzeug.serving import make_server

from dev.sandbox.inbox import InboxHandler
from dev.sandbox.service import Sandbox

logger = logging.getLogger(__name__)

AUTO_ADVANCE_DELAY = timedelta(seconds=3)


@contextmanager
def serve_sandbox(app: Flask, http_port: int, smtp_port: int) -> Iterator[None]:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    http_server = make_server("127.0.0.1", http_port, app, threaded=True)
    inbox_handler = InboxHandler(app.extensions["sandbox"].store)
    smtp_server = Controller(inbox_handler, "127.0.0.1", smtp_port, ready_timeout=60)
    Thread(target=http_server.serve_forever, daemon=True).start()
    smtp_server.start()
    try:
        yield
    finally:
        smtp_server.stop()
        http_server.shutdown()


@contextmanager
def run_periodically(
    function: Callable[[], None], interval_seconds: float
) -> Iterator[None]:
    stop_event = Event()

    def run_loop() -> None:
        while not stop_event.wait(interval_seconds):
            try:
                function()
            except Exception as error:
                logger.error("%s raised %r", function.__name__, error)

    thread = Thread(target=run_loop)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()


@contextmanager
def run_background_jobs(sandbox: Sandbox, api_urls: Sequence[str]) -> Iterator[None]:
    """Mine a block each second, advance pending work, and send webhooks to any of api_urls."""

    def mine_blocks() -> None:
        for chain in sandbox.chains.values():
            chain.mine_blocks()

    def advance_pending() -> None:
        if sandbox.config.auto_advance:
            sandbox.complete_pending(AUTO_ADVANCE_DELAY)
        else:
            sandbox.poll_deposits()

    def send_webhook(path: str, body: str, headers: dict[str, str]) -> bool:
        try:
            url = random.choice(api_urls) + path
            return client.post(url, content=body, headers=headers).is_success
        except httpx.TransportError:
            return False

    def deliver_webhooks() -> None:
        sandbox.webhooks.deliver_webhooks(send_webhook)

    with (
        httpx.Client() as client,
        run_periodically(mine_blocks, 1),
        run_periodically(advance_pending, 1),
        run_periodically(deliver_webhooks, 0.1),
    ):
        yield
