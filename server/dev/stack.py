"""Starts a local stack: the database, the chains and the sandbox, then the server."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

import flask_migrate
from flask import Flask

from dev import processes, stack_data
from dev.chains.nodes import run_nodes
from dev.harness_routes import create_harness_blueprint
from dev.prerequisites import check_free_ports, check_services
from dev.sandbox.app import create_sandbox_app
from dev.sandbox.server import run_background_jobs, serve_sandbox
from dev.sandbox.service import Sandbox
from dev.sandbox.store import Store
from dev.seed.database import seed_database
from dev.seed.tasks import refresh_market_data
from dev.stack_settings import PORT_FIELDS, StackSettings
from portolan.app import create_app
from portolan.partners.http import TIMEOUT_SECONDS
from portolan.partners.registry import create_partners


@dataclass(frozen=True)
class Stack:
    settings: StackSettings
    sandbox: Sandbox
    app: Flask
    """Calls the server's services from this process. It serves no requests."""


@contextmanager
def create_test_settings(**overrides: Any) -> Iterator[StackSettings]:
    """Select a new name and free ports, and delete that stack's data afterwards."""
    port_fields = [*PORT_FIELDS, "preview_port"]
    values: dict[str, Any] = {
        "stack_name": f"stack_{os.getpid()}",
        "is_test_stack": True,
        "dev_host": "127.0.0.1",
        **dict(
            zip(port_fields, processes.find_free_ports(len(port_fields)), strict=True)
        ),
    }
    settings = StackSettings(**values | overrides)
    check_services(settings)
    try:
        yield settings
    finally:
        stack_data.delete_data(settings)


@contextmanager
def run_stack(settings: StackSettings, *, has_sample_members: bool) -> Iterator[Stack]:
    """Run everything that the server depends on, with a migrated and seeded database."""
    check_free_ports(settings)
    is_new = not stack_data.has_complete_data(settings)
    if is_new:
        print("Creating and seeding the database. This can take a minute.", flush=True)
        stack_data.create_empty_data(settings)

    server_settings = settings.create_server_settings()
    app = create_app(server_settings, create_partners(server_settings))
    sandbox = Sandbox(
        Store(settings.state_directory / "sandbox.sqlite"), settings.create_chains()
    )
    sandbox_app = create_sandbox_app(sandbox, timeout_delay_seconds=TIMEOUT_SECONDS + 1)
    if settings.is_test_stack:
        sandbox_app.register_blueprint(
            create_harness_blueprint(app, settings.sandbox_url)
        )

    with (
        run_nodes(sandbox.chains.values(), settings.state_directory),
        serve_sandbox(sandbox_app, settings.sandbox_port, settings.smtp_port),
    ):
        with app.app_context():
            flask_migrate.upgrade()
            if is_new:
                seed_database(sandbox, has_sample_members=has_sample_members)
                # The seed has already run the Celery tasks that it queued.
                stack_data.delete_redis_keys(settings)
                stack_data.mark_data_complete(settings)
            refresh_market_data(sandbox)
        yield Stack(settings, sandbox, app)


@contextmanager
def run_server(stack: Stack) -> Iterator[list[processes.Process]]:
    """Run the API, a Celery worker and beat."""
    settings = stack.settings
    environment = settings.build_environment()
    api_command = processes.build_api_command(settings.dev_host, settings.api_port)
    with (
        processes.run_process(api_command, environment) as api,
        processes.run_process(processes.WORKER_COMMAND, environment) as worker,
        processes.run_process(
            processes.build_beat_command(settings), environment
        ) as beat,
        run_background_jobs(stack.sandbox, [settings.api_url]),
    ):
        processes.wait_for_response(api, f"{settings.api_url}/health/ready")
        yield [api, worker, beat]
