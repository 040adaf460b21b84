"""Creates wallets and drives their transactions. Callers need the chains fixture."""

from dataclasses import dataclass
from decimal import Decimal
from itertools import count
from unittest.mock import patch

import httpx
from eth_account import Account
from eth_account.messages import encode_defunct
from eth_account.signers.local import LocalAccount
from eth_utils import keccak
from flask import current_app

from dev.chains.signer import sign_step
from portolan.core.database import db
from portolan.core.money import from_minor_units
from portolan.indexer.tasks import index_networks
from portolan.ledger.service import get_open_accounts
from portolan.partners.registry import get_chain
from tests.support.factories import (
    Member,
    confirm_quote,
    create_member,
    fetch_transaction,
    get_fiat_account,
    grant_capability,
    process_webhooks,
)
from tests.support.outbox import process_outbox, run_periodic_task

RECIPIENT = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed"
CRYPTO_SUPPLIER = {
    "name": "Pixel Forge",
    "country": "US",
    "method": "crypto",
    "currency": "USD",
    "address": RECIPIENT,
    "network": "base",
}
DEFAULT_BALANCES = {"ETH:base": "1", "USDC:base": "5000"}

key_indexes = count()


@dataclass
class WalletMember(Member):
    key: LocalAccount

    @property
    def address(self):
        return self.key.address


def create_key():
    return Account.from_key(keccak(text=f"test key {next(key_indexes)}"))


def get_sandbox():
    return current_app.extensions["sandbox"]


def create_crypto_member(**member_fields):
    """Create a member with ONCHAIN and RAMP capabilities, and no wallet."""
    member = create_member(**member_fields)
    grant_capability(member.user, "ONCHAIN", "USD")
    grant_capability(member.user, "RAMP", "EUR")
    return member


def create_wallet_member(balances=DEFAULT_BALANCES, key=None, **member_fields):
    """Create a member with a proven wallet whose opening balances are balances."""
    member = create_crypto_member(**member_fields)
    key = key or create_key()
    for asset_id, amount in balances.items():
        get_sandbox().send_from_faucet(key.address, asset_id, amount)
    finalize_and_index()
    response = connect_wallet(member.client, key)
    assert response.status_code == 201, response.json
    run_indexer()
    return WalletMember(member.user, member.client, key)


def sign_challenge(client, key, address=None):
    """Return the body for POST /wallet, from the EIP-4361 message that the app builds."""
    address = address or key.address
    challenge = client.post("/wallet/challenge", json={"address": address}).json
    lines = [
        f"{challenge['domain']} wants you to sign in with your Ethereum account:",
        address,
        "",
        "Connect this wallet to my Portolan account.",
        "",
        f"URI: {challenge['uri']}",
        "Version: 1",
        f"Chain ID: {challenge['chainId']}",
        f"Nonce: {challenge['nonce']}",
        f"Issued At: {challenge['issuedAt'].replace('Z', '.000Z')}",
        f"Expiration Time: {challenge['expiresAt'].replace('Z', '.000Z')}",
    ]
    signature = key.sign_message(encode_defunct(text="\n".join(lines))).signature
    return {"address": address, "signature": signature.to_0x_hex()}


def connect_wallet(client, key):
    return client.post("/wallet", json=sign_challenge(client, key))


def run_indexer():
    run_periodic_task(index_networks)
    process_outbox()


def finalize_and_index():
    """Broadcast what is signed, finalize both chains, and run the indexer."""
    process_outbox()
    for chain in get_sandbox().chains.values():
        chain.finalize_blocks()
    run_indexer()


def request_send_quote(member, amount="100", asset="USDC:base", **fields):
    """Request a quote for a send to RECIPIENT. An amount of None sends the maximum."""
    body = {"kind": "onchain_send", "from": asset, "to": asset, "address": RECIPIENT}
    body |= {"amountIn": amount} if amount else {"isMax": True}
    return member.client.post("/quotes", json=body | fields)


def request_conversion_quote(member, from_asset, to_asset, **amount_fields):
    body = {"kind": "conversion", "from": from_asset, "to": to_asset}
    return member.client.post(
        "/quotes", json=body | (amount_fields or {"amountIn": "100"})
    )


def start_transaction(member, quote_response):
    """Confirm a quote, let the worker run, and return the transaction."""
    assert quote_response.status_code == 201, quote_response.json
    response = confirm_quote(member.client, quote_response.json)
    assert response.status_code == 201, response.json
    process_outbox()
    return fetch_transaction(member.client, response.json)


def start_send(member, *args, **fields):
    return start_transaction(member, request_send_quote(member, *args, **fields))


def start_conversion(member, *args, **fields):
    return start_transaction(member, request_conversion_quote(member, *args, **fields))


def request_plan(member, *transactions):
    transaction_ids = [transaction["id"] for transaction in transactions]
    return member.client.post(
        "/signing-plans", json={"transactionIds": transaction_ids}
    )


def fetch_plan_steps(member, *transactions):
    response = request_plan(member, *transactions)
    assert response.status_code == 200, response.json
    return response.json["steps"]


def submit_step(member, step, **changes):
    """Sign step with changes applied, and return the response of /signed."""
    return member.client.post(
        f"/transactions/{step['transactionId']}/signed",
        json=sign_step(member.key, step | changes),
    )


def sign_transactions(member, *transactions):
    """Sign and submit every step, without running the broadcasts. Return the steps."""
    steps = fetch_plan_steps(member, *transactions)
    for step in steps:
        response = submit_step(member, step)
        assert response.status_code == 200, response.json
    return steps


def complete_transaction(member, transaction):
    """Sign transaction if it needs that, run every leg to its end, and return it."""
    if transaction["status"] == "awaiting_signature":
        sign_transactions(member, transaction)
        finalize_and_index()
    if transaction["channel"] == "conversion":
        get_sandbox().complete_pending()
        process_webhooks()
        finalize_and_index()
    return fetch_transaction(member.client, transaction)


def broadcast_externally(member, step, **changes):
    """Send step with changes applied straight to the node, as another wallet app would."""
    raw_transaction = sign_step(member.key, step | changes)["rawTransaction"]
    return (
        get_sandbox()
        .chains[step["network"]]
        .call_rpc("eth_sendRawTransaction", raw_transaction)
    )


def call_externally(key, chain, function):
    """Sign and send a bound web3 contract function, as another wallet app would."""
    nonce = chain.web3.eth.get_transaction_count(key.address)
    signed = key.sign_transaction(
        function.build_transaction({"from": key.address, "nonce": nonce})
    )
    tx_hash = chain.web3.eth.send_raw_transaction(signed.raw_transaction)
    return chain.web3.eth.wait_for_transaction_receipt(tx_hash, poll_latency=0.01)


def fetch_activity(member):
    """Return the member's transactions, newest first, without the initial EUR deposit."""
    items = member.client.get("/transactions").json["items"]
    return [item for item in items if item["rail"] != "SEPA"]


def fetch_spendable_balance(member, asset_id):
    assets = member.client.get("/wallet").json["wallet"]["assets"]
    return next(
        Decimal(item["balance"]) for item in assets if item["asset"]["id"] == asset_id
    )


def get_ledger_balances(member):
    db.session.expire_all()
    return {
        asset_id: account.balance
        for asset_id, account in get_open_accounts(member.user.id).items()
    }


def fetch_external_balances(member):
    """Return what the sandbox and the chains hold, with the keys of get_ledger_balances."""
    return {
        asset_id: fetch_external_balance(member, account.asset)
        for asset_id, account in get_open_accounts(member.user.id).items()
    }


def fetch_external_balance(member, asset):
    if asset.network is None:
        account = get_fiat_account(member.user, asset.id)
        return get_sandbox().get_balance(account.iban or account.account_number)
    chain = get_sandbox().chains[asset.network]
    if asset.contract is None:
        return chain.get_balance(member.address, asset.symbol)
    token = chain.get_contract("USDC", asset.contract)
    return from_minor_units(
        token.functions.balanceOf(member.address).call(), asset.decimals
    )


def simulate_rpc_outage(network):
    """Return a context in which the server's JSON-RPC requests to network get a 503."""
    transport = httpx.MockTransport(lambda request: httpx.Response(503))
    return patch.object(
        get_chain(network), "http_client", httpx.Client(transport=transport)
    )


def record_rpc_batches(network):
    """Return a context whose mock records each HTTP request to network."""
    chain = get_chain(network)
    return patch.object(chain, "send_batch", wraps=chain.send_batch)
