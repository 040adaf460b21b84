from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine

from portolan.core.clock import get_now
from tests.support.auth import create_client
from tests.support.factories import (
    create_member,
)
from tests.support.ops import invoke_ops, run_ops
from tests.support.vaults import (
    add_vault,
    advance_vault_time,
    fetch_vault,
)
from tests.support.wallets import (
    RECIPIENT,
)


@pytest.fixture
def vault(chains):
    return add_vault()


def test_vault_is_listed_from_its_contract(member, vault):
    [item] = member.client.get("/vaults").json["items"]

    assert (item["name"], item["asset"], item["network"]) == (
        "Harbor USDC",
        "USDC:base",
        "base",
    )


def test_vault_cannot_be_listed_twice(vault):
    result = invoke_ops(f"vault add --network base --contract {vault['contract']}")

    assert "is already listed" in result.output


def test_address_without_code_is_not_listed(chains):
    result = invoke_ops(f"vault add --network base --contract {RECIPIENT}")

    assert "is not an ERC-4626 vault" in result.output


def test_token_contract_is_not_listed(chains):
    token = chains["base"].deploy_contract("USDT")

    result = invoke_ops(f"vault add --network base --contract {token.address}")

    assert "is not an ERC-4626 vault" in result.output


def test_vault_of_an_unlisted_token_is_not_listed(chains):
    token = chains["base"].deploy_contract("USDT")
    contract = chains["base"].deploy_contract(
        "YieldVault", token.address, "Other", "oUSD", 10**27
    )

    result = invoke_ops(f"vault add --network base --contract {contract.address}")

    assert "is not a listed token" in result.output


def test_share_cannot_take_the_symbol_of_a_currency(chains):
    address = chains["base"].vaults["USDC"].address

    result = invoke_ops(f"vault add --network base --contract {address} --symbol USDT")

    assert "USDT conflicts with" in result.output


def test_new_vault_has_no_apy_and_no_projection(member, vault):
    details = fetch_vault(member, vault)

    assert (details["apy"], details["projection"]) == (None, [])


def test_apy_comes_from_sampled_share_prices(member, chains, vault):
    advance_vault_time(chains["base"], timedelta(days=1))

    details = fetch_vault(member, vault)

    assert (details["apy"], details["isApyStale"]) == ("0.0500", False)


def test_projection_compounds_the_apy(member, chains, vault):
    advance_vault_time(chains["base"], timedelta(days=1))

    points = fetch_vault(member, vault)["projection"]

    values = [
        f"{1000 * Decimal(points[months]['growthFactor']):.2f}" for months in (1, 6, 12)
    ]
    assert values == ["1004.07", "1024.70", "1050.00"]


def test_apy_is_stale_after_24_hours_without_a_sample(member, chains, vault):
    advance_vault_time(chains["base"], timedelta(days=1))

    with time_machine.travel(get_now() + timedelta(days=2, minutes=5)):
        member.client = create_client(member.user)
        assert fetch_vault(member, vault)["isApyStale"]


def test_apy_covers_the_last_seven_days(member, chains, vault):
    chains["base"].take_vault_loss("USDC", 100)
    advance_vault_time(chains["base"], timedelta(days=1))
    assert Decimal(fetch_vault(member, vault)["apy"]) < 0

    advance_vault_time(chains["base"], timedelta(days=8))

    assert fetch_vault(member, vault)["apy"] == "0.0500"


def test_total_loss_projects_zero(member, chains, vault):
    chains["base"].take_vault_loss("USDC", 10_000)
    advance_vault_time(chains["base"], timedelta(days=1))

    assert Decimal(fetch_vault(member, vault)["projection"][12]["growthFactor"]) == 0


def test_disabled_vault_is_hidden_only_in_that_country(member, vault):
    run_ops(f"vault disable --id {vault['id']} --country DE")

    assert member.client.get("/vaults").json["items"] == []
    assert len(create_member(country="FR").client.get("/vaults").json["items"]) == 1
