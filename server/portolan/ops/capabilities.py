from typing import Any

import click
from flask.cli import AppGroup

from portolan.accounts.opening import request_missing_accounts
from portolan.capabilities import service
from portolan.capabilities.schemas import (
    CapabilityRequest,
    CapabilityResponse,
    RailRequest,
    RailResponse,
)
from portolan.ops.command import email_option, register_command
from portolan.users.service import get_user_by_email, lock_user_by_email

group = AppGroup("capability", help="What a member may send and receive.")
rail_group = AppGroup("rail", help="The bank rails that capabilities can name.")


def split_codes(text: str) -> list[str]:
    return text.replace(",", " ").split()


@register_command(group, "set")
@email_option
@click.option(
    "--rail", required=True, help="SEPA, SWIFT, ONCHAIN, RAMP or an added rail."
)
@click.option("--currency", required=True, help="The currency of the limits.")
@click.option("--direction", required=True, type=click.Choice(["in", "out", "both"]))
@click.option("--per-tx-limit", required=True)
@click.option("--daily-limit", required=True)
@click.option("--corridors", default="", help="Supplier countries, such as US,CN.")
@click.option("--legacy", is_flag=True)
def set_capability(
    email: str, corridors: str, **options: Any
) -> list[CapabilityResponse]:
    """Create or replace a capability. An incoming bank capability opens its account."""
    request = CapabilityRequest(corridors=split_codes(corridors), **options)
    user = lock_user_by_email(email)
    service.set_capability(user, request)
    request_missing_accounts(user)
    return service.describe_capabilities(user)


@register_command(group, "list")
@email_option
def list_capabilities(email: str) -> list[CapabilityResponse]:
    """List a member's capabilities."""
    return service.describe_capabilities(get_user_by_email(email))


@register_command(group, "remove")
@email_option
@click.option("--rail", required=True)
@click.option("--currency", required=True)
def remove_capability(email: str, rail: str, currency: str) -> list[CapabilityResponse]:
    """Remove a capability. Its account and balance stay."""
    user = lock_user_by_email(email)
    service.remove_capability(user, rail.upper(), currency.upper())
    return service.describe_capabilities(user)


@register_command(rail_group, "set")
@click.option("--code", required=True)
@click.option("--type", required=True, type=click.Choice(["local", "international"]))
@click.option("--settlement-days", required=True, type=int)
@click.option("--currencies", default="", help="Omit if the rail carries any currency.")
@click.option(
    "--countries", default="", help="The IBAN countries that a local rail reaches."
)
def set_rail(currencies: str, countries: str, **options: Any) -> RailResponse:
    """Create or replace a bank rail that the fiat partner supports."""
    request = RailRequest(
        currencies=split_codes(currencies), countries=split_codes(countries), **options
    )
    return RailResponse.model_validate(service.set_rail(request))
