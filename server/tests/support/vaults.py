"""Lists the local vaults and moves assets in and out. Callers need the chains fixture."""

from portolan.vaults.tasks import sample_vaults
from tests.support.ops import run_ops
from tests.support.outbox import run_periodic_task
from tests.support.wallets import complete_transaction, get_sandbox, start_transaction


def add_vault(network="base", symbol="USDC"):
    address = get_sandbox().chains[network].vaults[symbol].address
    return run_ops(f"vault add --network {network} --contract {address}")


def advance_vault_time(chain, duration):
    """Let share prices grow for duration, and sample them."""
    chain.call_rpc("evm_increaseTime", int(duration.total_seconds()))
    chain.mine_blocks()
    run_periodic_task(sample_vaults)


def fetch_vault(member, vault):
    return member.client.get(f"/vaults/{vault['id']}").json


def request_deposit_quote(member, vault, amount="1000", is_acknowledged=True):
    if is_acknowledged:
        member.client.post(f"/vaults/{vault['id']}/risk-acknowledgement")
    body = {"kind": "vault_deposit", "from": vault["asset"], "to": vault["shareAsset"]}
    return member.client.post("/quotes", json=body | {"amountIn": amount})


def request_withdrawal_quote(member, vault, amount=None):
    """An amount of None withdraws everything."""
    body = {"kind": "vault_withdraw", "from": vault["shareAsset"], "to": vault["asset"]}
    body |= {"amountOut": amount} if amount else {"isMax": True}
    return member.client.post("/quotes", json=body)


def start_deposit(member, vault, amount="1000"):
    return start_transaction(member, request_deposit_quote(member, vault, amount))


def deposit_assets(member, vault, amount="1000"):
    return complete_transaction(member, start_deposit(member, vault, amount))


def withdraw_assets(member, vault, amount=None):
    quote_response = request_withdrawal_quote(member, vault, amount)
    return complete_transaction(member, start_transaction(member, quote_response))
