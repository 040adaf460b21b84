"""The commands behind npm run dev, dev:server, dev:reset, dev:fund and test:stack."""

import logging
import sys
import time
from contextlib import ExitStack

import click

from dev import processes, stack_data
from dev.prerequisites import check_free_ports, check_services
from dev.seed.logins import LOGINS
from dev.seed.members import create_invitation_code, fund_member
from dev.stack import Stack, create_test_settings, run_server, run_stack
from dev.stack_settings import StackSettings
from portolan.app import create_app
from portolan.partners.registry import create_partners
from portolan.users.models import KycStatus
from portolan.users.service import find_user_by_email


@click.group()
def cli() -> None:
    processes.exit_on_signals()
    logging.basicConfig(format="%(message)s")


@cli.command("start")
@click.option(
    "--expo", "has_expo", is_flag=True, help="Also start Expo, in the foreground."
)
def start_dev_stack(has_expo: bool) -> None:
    """Run the development stack until Ctrl-C."""
    settings = StackSettings()
    check_services(settings)
    with ExitStack() as exit_stack:
        stack = exit_stack.enter_context(run_stack(settings, has_sample_members=True))
        stack.sandbox.config.auto_advance = True
        logging.getLogger("dev.sandbox").setLevel(logging.INFO)
        children = exit_stack.enter_context(run_server(stack))
        print_instructions(stack)
        if has_expo:
            children.append(exit_stack.enter_context(processes.run_expo(settings)))
        wait_for_first_exit(children)


@cli.command("test", context_settings={"allow_interspersed_args": False})
@click.option(
    "--expo", "has_expo", is_flag=True, help="Also serve the preview at APP_URL."
)
@click.option(
    "--seed", "has_sample_members", is_flag=True, help="Add the sample members."
)
@click.option(
    "--port", type=int, help="The API's port. The sandbox takes the next one."
)
@click.argument("command", nargs=-1)
def start_test_stack(
    has_expo: bool, has_sample_members: bool, port: int | None, command: tuple[str, ...]
) -> None:
    """Run COMMAND against a temporary stack. Without COMMAND, wait for Ctrl-C."""
    ports = {"api_port": port, "sandbox_port": port + 1} if port else {}
    with ExitStack() as exit_stack:
        settings = exit_stack.enter_context(create_test_settings(**ports))
        stack = exit_stack.enter_context(
            run_stack(settings, has_sample_members=has_sample_members)
        )
        children = exit_stack.enter_context(run_server(stack))
        if has_expo:
            expo = exit_stack.enter_context(processes.run_expo(settings))
            processes.wait_for_response(expo, f"{settings.preview_url}/status")
        if command:
            with processes.run_process(
                command, settings.build_environment(), is_foreground=True
            ) as process:
                sys.exit(process.wait())
        click.echo(
            f"export API_URL={settings.api_url} SANDBOX_URL={settings.sandbox_url}"
        )
        wait_for_first_exit(children)


@cli.command("reset")
def reset_dev_stack() -> None:
    """Delete the development database, sandbox and chains."""
    settings = StackSettings()
    check_services(settings)
    check_free_ports(settings)
    stack_data.delete_data(settings)
    click.echo("Deleted the development data. The next start seeds it again.")


@cli.command("fund")
@click.argument("email")
def fund_dev_member(email: str) -> None:
    """Give a verified member capabilities, deposits and, with a wallet, gas and tokens."""
    settings = StackSettings()
    if not processes.is_responding(settings.sandbox_url):
        sys.exit("The sandbox is not running. Start it with: npm run dev")
    server_settings = settings.create_server_settings()
    with create_app(server_settings, create_partners(server_settings)).app_context():
        user = find_user_by_email(email)
        if user is None or user.kyc_status is not KycStatus.VERIFIED:
            sys.exit(
                f"{email} is not a verified member. Complete Verification in the app first."
            )
        amounts = fund_member(user, settings.sandbox_url)
    click.echo(f"Enabled every rail for {email} and sent {', '.join(amounts)}.")


def print_instructions(stack: Stack) -> None:
    with stack.app.app_context():
        invitation_code = create_invitation_code()
    click.echo(f"""
API                 {stack.settings.api_url}
Partner sandbox     {stack.settings.sandbox_url}
Test logins         {LOGINS.business.email}, {LOGINS.individual.email}, {LOGINS.pending.email}
Password            {LOGINS.password}
Open invitation     {invitation_code}
Revoked invitation  {LOGINS.revoked_invitation_code}
Emailed codes appear below. Ctrl-C stops everything.
""")


def wait_for_first_exit(children: list[processes.Process]) -> None:
    while all(child.poll() is None for child in children):
        time.sleep(0.5)
    sys.exit(any(child.returncode for child in children))


if __name__ == "__main__":
    cli()
