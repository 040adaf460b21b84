from decimal import Decimal

from dev.chains.local_chain import PARTNER_ADDRESS
from portolan.core.database import db
from portolan.transactions.models import Transaction
from tests.support.factories import (
    create_supplier,
    fetch_transaction,
    get_balance,
    process_webhooks,
    request_quote,
)
from tests.support.outbox import process_outbox
from tests.support.wallets import (
    CRYPTO_SUPPLIER,
    RECIPIENT,
    complete_transaction,
    create_crypto_member,
    fetch_activity,
    fetch_external_balances,
    finalize_and_index,
    get_ledger_balances,
    run_indexer,
    sign_transactions,
    start_conversion,
    start_transaction,
)


def start_supplier_payment(member):
    supplier = create_supplier(member.client, CRYPTO_SUPPLIER)
    return start_transaction(
        member, request_quote(member.client, supplier, "250", to="USDC:base")
    )


def test_payout_that_is_final_before_its_webhook_is_counted_once(owner, sandbox):
    start_conversion(owner, "EUR", "USDC:base")
    sandbox.complete_pending()

    finalize_and_index()
    process_webhooks()

    assert [row["status"] for row in fetch_activity(owner)] == ["completed"]
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_payout_that_replaces_the_reported_one_completes_the_order(owner, sandbox):
    conversion = start_conversion(owner, "EUR", "USDC:base")
    db.session.get_one(Transaction, conversion["id"]).payout_tx_hash = f"0x{'1' * 64}"
    db.session.commit()
    sandbox.complete_pending()

    finalize_and_index()

    assert [row["status"] for row in fetch_activity(owner)] == ["completed"]


def test_reported_payout_completes_nothing_before_it_is_final(owner, sandbox):
    conversion = start_conversion(owner, "EUR", "USDC:base")
    sandbox.complete_pending()

    process_webhooks()
    run_indexer()

    assert fetch_transaction(owner.client, conversion)["status"] == "processing"


def test_equal_transfer_with_another_hash_is_not_the_payout(owner, chains):
    conversion = start_conversion(owner, "EUR", "USDC:base")
    chains["base"].send_asset(
        owner.address, "USDC", conversion["amountOut"], PARTNER_ADDRESS
    )

    finalize_and_index()

    assert [(row["kind"], row["status"]) for row in fetch_activity(owner)] == [
        ("onchain_receive", "completed"),
        ("conversion", "processing"),
    ]


def test_equal_conversions_each_get_their_own_payout(owner, sandbox):
    conversions = [start_conversion(owner, "EUR", "USDC:base") for _ in range(2)]
    sandbox.set_transfer_status(conversions[1]["id"], "completed")

    finalize_and_index()

    assert [
        fetch_transaction(owner.client, item)["status"] for item in conversions
    ] == ["processing", "completed"]


def test_payout_indexed_before_the_deposit_counts_once_on_home(owner, chains, sandbox):
    conversion = start_conversion(owner, "USDC:base", "EUR", amountIn="1000")
    sign_transactions(owner, conversion)
    process_outbox()
    chains["base"].finalize_blocks()
    sandbox.complete_pending()
    process_webhooks()
    assert fetch_transaction(owner.client, conversion)["status"] == "processing"
    pending_total = Decimal(owner.client.get("/overview").json["totalValue"])

    run_indexer()

    assert fetch_transaction(owner.client, conversion)["status"] == "completed"
    # The totals differ by the unused part of the reserved gas.
    assert (
        abs(Decimal(owner.client.get("/overview").json["totalValue"]) - pending_total)
        < 1
    )


def test_supplier_is_paid_in_stablecoins_from_fiat_without_a_wallet(chains):
    member = create_crypto_member()
    run_indexer()

    payment = complete_transaction(member, start_supplier_payment(member))

    assert (payment["status"], payment["direction"]) == ("completed", "out")
    assert chains["base"].get_balance(RECIPIENT, "USDC") == 250
    assert get_balance(member.user) == 1000 - Decimal(payment["total"])


def test_supplier_who_is_a_member_receives_the_payout(chains):
    payer, payee = create_crypto_member(), create_crypto_member()
    payee.client.post("/wallet/watch-only", json={"address": RECIPIENT})
    run_indexer()

    payment = complete_transaction(payer, start_supplier_payment(payer))

    assert payment["status"] == "completed"
    assert [(row["kind"], row["amount"]) for row in fetch_activity(payee)] == [
        ("onchain_receive", "250.000000")
    ]
