"""`npm run test:faults`: mixed payments while the partner, processes and Redis fail."""

import asyncio
import sys
import time
from contextlib import ExitStack
from random import Random

import click

from dev import processes
from dev.sandbox.config import SandboxConfig
from dev.sandbox.server import run_background_jobs, run_periodically
from dev.stack import create_test_settings, run_stack
from tests.faults import checks
from tests.faults.cluster import run_cluster, run_redis
from tests.faults.members import create_members
from tests.faults.outcomes import PartnerOutcomes
from tests.faults.workload import Workload, plan_payments

PARTNER_FAULTS = SandboxConfig(
    duplicate_webhooks=0.3,
    reorder_webhooks=0.5,
    drop_webhooks=0.2,
    timeout_after_accept=0.03,
    error_rate=0.02,
)
PAYMENTS_PER_MEMBER = 100
SUBMISSION_TIMEOUT_SECONDS = 1800


@click.command()
@click.option("--count", "payment_count", type=click.IntRange(50, 20_000), default=2000)
@click.option("--seed", default=1, help="Selects the payments. Timing still varies.")
def run_fault_test(payment_count, seed):
    processes.exit_on_signals()
    with ExitStack() as exit_stack:
        redis_url = exit_stack.enter_context(run_redis())
        settings = exit_stack.enter_context(create_test_settings(redis_url=redis_url))
        stack = exit_stack.enter_context(run_stack(settings, has_sample_members=False))
        members = create_members(stack, max(2, payment_count // PAYMENTS_PER_MEMBER))
        payments = plan_payments(members, payment_count, Random(seed))

        cluster = exit_stack.enter_context(run_cluster(settings))
        exit_stack.enter_context(run_background_jobs(stack.sandbox, cluster.api_urls))
        outcomes = PartnerOutcomes(stack.sandbox)
        exit_stack.enter_context(run_periodically(outcomes.advance_records, 1))
        stack.sandbox.config.apply_changes(PARTNER_FAULTS)

        start_time = time.monotonic()
        workload = Workload(cluster)
        asyncio.run(
            asyncio.wait_for(
                workload.send_payments(payments), SUBMISSION_TIMEOUT_SECONDS
            )
        )
        checks.wait_until_final(stack)
        duration_seconds = time.monotonic() - start_time

        # An injected 503 would make the reconciliation skip an account.
        stack.sandbox.config.error_rate = 0.0
        failures = checks.list_failures(stack, payments)
        click.echo(checks.format_status_counts(stack, payments))
    click.echo(f"Faults: {dict(cluster.fault_counts)}")
    click.echo(f"Client: {dict(workload.event_counts)}")
    click.echo(f"{payment_count} payments took {duration_seconds:.0f} s.")
    if failures:
        sys.exit("\n".join(failures))
    click.echo("No payment was lost or duplicated, all are final, and nothing differs.")


if __name__ == "__main__":
    run_fault_test()
