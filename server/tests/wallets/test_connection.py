from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine

from portolan.core.clock import get_now
from tests.support.auth import create_client
from tests.support.factories import (
    confirm_quote,
)
from tests.support.outbox import process_outbox
from tests.support.wallets import (
    RECIPIENT,
    connect_wallet,
    create_crypto_member,
    create_key,
    fetch_activity,
    fetch_spendable_balance,
    finalize_and_index,
    request_conversion_quote,
    request_send_quote,
    run_indexer,
    sign_challenge,
    start_send,
)


@pytest.fixture
def client():
    return create_crypto_member().client


def fetch_wallet(client):
    return client.get("/wallet").json["wallet"]


def test_signed_challenge_connects_the_wallet(client):
    key = create_key()

    wallet = connect_wallet(client, key).json["wallet"]

    assert wallet["address"] == key.address
    assert wallet["isProvenOnDevice"]
    assert wallet["networks"] == ["ethereum", "base"]


def test_connecting_notifies_the_user(client, sent_mail):
    key = create_key()

    connect_wallet(client, key)
    process_outbox()

    assert key.address in sent_mail[-1].body


def test_signature_of_another_key_is_refused(client):
    body = sign_challenge(client, create_key(), address=RECIPIENT)

    assert client.post("/wallet", json=body).json["code"] == "wallet_proof_invalid"
    assert fetch_wallet(client) is None


@pytest.mark.parametrize(
    "signature", ["0x00", "0x" + "00" * 65, "0x" + "ff" * 65, "0x" + "11" * 65]
)
def test_malformed_signature_is_refused(client, signature):
    body = sign_challenge(client, create_key()) | {"signature": signature}

    assert client.post("/wallet", json=body).json["code"] == "wallet_proof_invalid"


def test_proof_cannot_be_replayed(client):
    body = sign_challenge(client, create_key())
    client.post("/wallet", json=body)
    client.delete("/wallet")

    assert client.post("/wallet", json=body).json["code"] == "wallet_proof_invalid"


def test_expired_challenge_is_refused(client):
    body = sign_challenge(client, create_key())

    with time_machine.travel(get_now() + timedelta(minutes=11)):
        assert client.post("/wallet", json=body).json["code"] == "wallet_proof_invalid"


def test_second_address_is_refused(client):
    connect_wallet(client, create_key())

    assert connect_wallet(client, create_key()).json["code"] == "wallet_exists"


def test_wallet_needs_an_onchain_capability(member):
    assert (
        connect_wallet(member.client, create_key()).json["code"] == "capability_missing"
    )


def test_as_of_is_null_before_the_first_indexer_run(client):
    assert connect_wallet(client, create_key()).json["wallet"]["asOf"] is None


def test_opening_balance_has_no_activity_row(owner):
    assert fetch_spendable_balance(owner, "USDC:base") == 5000
    assert fetch_activity(owner) == []


def test_overview_includes_the_wallet(owner):
    overview = owner.client.get("/overview").json

    assert overview["wallet"]["address"] == owner.address
    assert Decimal(overview["totalValue"]) == 1000 + Decimal(
        fetch_wallet(owner.client)["totalValue"]
    )


def test_watch_only_wallet_shows_balances_and_cannot_send(owner):
    watcher = create_crypto_member()
    watcher.client.post("/wallet/watch-only", json={"address": owner.address.lower()})
    run_indexer()

    assert fetch_spendable_balance(watcher, "USDC:base") == 5000
    assert request_send_quote(watcher).json["code"] == "wallet_watch_only"


def test_new_device_cannot_send(owner):
    owner.client = create_client(owner.user)

    assert request_send_quote(owner).json["code"] == "wallet_watch_only"


def test_new_device_can_send_after_restoring_the_wallet(owner):
    owner.client = create_client(owner.user)

    connect_wallet(owner.client, owner.key)

    assert request_send_quote(owner).status_code == 201


def test_removed_wallet_leaves_the_overview(owner):
    assert owner.client.delete("/wallet").status_code == 204

    overview = owner.client.get("/overview").json
    assert (overview["wallet"], overview["totalValue"]) == (None, "1000.00")


def test_reconnected_wallet_has_its_chain_balances(owner, chains):
    owner.client.delete("/wallet")
    chains["base"].send_asset(owner.address, "USDC", "7")
    finalize_and_index()

    connect_wallet(owner.client, owner.key)
    run_indexer()

    assert fetch_spendable_balance(owner, "USDC:base") == 5007


def test_wallet_with_a_pending_send_cannot_be_removed(owner):
    start_send(owner)

    assert owner.client.delete("/wallet").json["code"] == "wallet_busy"


def test_quote_of_a_replaced_wallet_cannot_be_confirmed(owner):
    quote = request_conversion_quote(owner, "EUR", "USDC:base").json
    owner.client.delete("/wallet")
    connect_wallet(owner.client, create_key())

    assert confirm_quote(owner.client, quote).json["code"] == "account_missing"
