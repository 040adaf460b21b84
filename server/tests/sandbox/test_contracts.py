from datetime import timedelta

import pytest
from web3.exceptions import ContractLogicError

from dev.chains.local_chain import FAUCET_ADDRESS
from portolan.assets.service import get_enabled_assets
from portolan.core.clock import get_now

RECIPIENT = "0x1111111111111111111111111111111111111111"


@pytest.fixture
def base(chains):
    """Base, on which the faucet has deposited 1,000 USDC in the 5% vault."""
    base = chains["base"]
    vault = base.get_vault("USDC")
    base.send_call(base.get_token("USDC"), "approve", vault.address, 10**9)
    base.send_call(vault, "deposit", 10**9, FAUCET_ADDRESS)
    return base


def redeem_all_shares(chain):
    vault = chain.get_vault("USDC")
    shares = vault.functions.balanceOf(FAUCET_ADDRESS).call()
    chain.send_call(vault, "redeem", shares, RECIPIENT, FAUCET_ADDRESS)
    return round(chain.get_balance(RECIPIENT, "USDC"), 2)


def test_every_listed_token_exists_at_its_production_address(chains):
    tokens = [asset for asset in get_enabled_assets().values() if asset.contract]

    contracts = [
        chains[token.network].get_contract("USDC", token.contract) for token in tokens
    ]

    symbols = [contract.functions.symbol().call() for contract in contracts]
    assert symbols == ["EURC", "EURC", "USDC", "USDC", "USDT"]


def test_usdt_refuses_to_change_a_non_zero_allowance(chains):
    ethereum = chains["ethereum"]
    ethereum.send_call(ethereum.get_token("USDT"), "approve", RECIPIENT, 50)

    with pytest.raises(ContractLogicError):
        ethereum.send_call(ethereum.get_token("USDT"), "approve", RECIPIENT, 200)


def test_vault_pays_its_apy_after_a_year(base):
    base.set_time(get_now() + timedelta(days=365))
    base.mine_blocks()

    assert redeem_all_shares(base) == 1050


def test_vault_loss_reduces_the_withdrawal(base):
    base.take_vault_loss("USDC", basis_points=1000)

    assert redeem_all_shares(base) == 900


def test_vault_refuses_a_withdrawal_beyond_its_liquidity(base):
    base.set_vault_liquidity("USDC", "500")

    with pytest.raises(ContractLogicError):
        redeem_all_shares(base)
