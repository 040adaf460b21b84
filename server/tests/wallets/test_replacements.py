from datetime import timedelta

import pytest
import time_machine

from dev.chains.signer import sign_step
from portolan.core.clock import get_now
from portolan.wallets.tasks import rebroadcast_pending_steps
from tests.support.factories import (
    fetch_transaction,
)
from tests.support.outbox import process_outbox, run_periodic_task
from tests.support.wallets import (
    RECIPIENT,
    broadcast_externally,
    fetch_activity,
    fetch_external_balances,
    finalize_and_index,
    get_ledger_balances,
    sign_transactions,
    start_send,
    submit_step,
)

HIGHER_FEES = {"maxFeePerGas": 10**10, "maxPriorityFeePerGas": 10**10}


@pytest.fixture
def send(owner):
    return start_send(owner)


@pytest.fixture
def step(owner, chains, send):
    """The step of send, which is broadcast and in no block."""
    chains["base"].set_automine(False)
    [step] = sign_transactions(owner, send)
    process_outbox()
    return step


def request_replacement(member, transaction):
    return member.client.post(f"/transactions/{transaction['id']}/replacement")


def can_replace(member, transaction):
    return member.client.get(f"/transactions/{transaction['id']}/steps").json[
        "canReplace"
    ]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(0, False), (61, True)])
def test_replacement_is_offered_after_the_inclusion_timeout(
    owner, send, step, elapsed_seconds, expected
):
    with time_machine.travel(get_now() + timedelta(seconds=elapsed_seconds)):
        assert can_replace(owner, send) == expected


def test_mined_step_cannot_be_replaced(owner, chains, send, step):
    chains["base"].mine_blocks()

    assert request_replacement(owner, send).json["code"] == "not_replaceable"


def test_replacement_completes_a_send_priced_below_the_base_fee(
    owner, chains, send, step
):
    chains["base"].call_rpc("anvil_setNextBlockBaseFeePerGas", 100 * 10**9)
    finalize_and_index()
    assert fetch_transaction(owner.client, send)["status"] == "processing"

    [replacement] = request_replacement(owner, send).json["steps"]
    submit_step(owner, replacement)
    finalize_and_index()

    send = fetch_transaction(owner.client, send)
    assert (send["status"], send["txHash"]) == (
        "completed",
        sign_step(owner.key, replacement)["txHash"],
    )
    assert chains["base"].get_balance(RECIPIENT, "USDC") == 100


def test_original_mined_before_its_replacement_completes_once(
    owner, chains, send, step
):
    [replacement] = request_replacement(owner, send).json["steps"]
    assert submit_step(owner, replacement).status_code == 200
    chains["base"].mine_blocks()

    finalize_and_index()

    send = fetch_transaction(owner.client, send)
    assert (send["status"], send["txHash"]) == (
        "completed",
        sign_step(owner.key, step)["txHash"],
    )
    assert chains["base"].get_balance(RECIPIENT, "USDC") == 100


def test_underpriced_replacement_is_refused(owner, step):
    response = submit_step(owner, step, maxFeePerGas=int(step["maxFeePerGas"]) + 1)

    assert response.json["code"] == "replacement_underpriced"


def test_replacement_beyond_the_gas_balance_is_refused(owner, step):
    response = submit_step(
        owner, step, maxFeePerGas=10**14, maxPriorityFeePerGas=10**14
    )

    assert response.json["code"] == "insufficient_gas"


def test_replacement_with_another_amount_is_refused(owner, step):
    assert (
        submit_step(owner, step, amount="1", **HIGHER_FEES).json["code"]
        == "signature_mismatch"
    )


def test_dropped_transaction_is_rebroadcast(owner, chains, send, step):
    chains["base"].drop_transaction(sign_step(owner.key, step)["txHash"])
    finalize_and_index()
    assert fetch_transaction(owner.client, send)["status"] == "processing"

    run_periodic_task(rebroadcast_pending_steps)
    finalize_and_index()

    assert fetch_transaction(owner.client, send)["status"] == "completed"


def test_same_transfer_from_another_app_completes_with_its_hash(owner, send, step):
    tx_hash = broadcast_externally(owner, step, **HIGHER_FEES)
    finalize_and_index()

    send = fetch_transaction(owner.client, send)
    assert (send["status"], send["txHash"]) == ("completed", tx_hash)
    assert len(fetch_activity(owner)) == 1


def test_cancellation_from_another_app_fails_the_send(owner, send, step):
    broadcast_externally(
        owner, step, token=None, recipient=owner.address, amount="0", **HIGHER_FEES
    )
    finalize_and_index()

    [row] = fetch_activity(owner)
    assert (row["id"], row["status"], row["failureReason"]) == (
        send["id"],
        "failed",
        "replaced",
    )
    assert get_ledger_balances(owner) == fetch_external_balances(owner)


def test_other_transfer_with_the_same_nonce_gets_its_own_row(owner, step):
    broadcast_externally(owner, step, amount="30", **HIGHER_FEES)
    finalize_and_index()

    assert [(row["amount"], row["status"]) for row in fetch_activity(owner)] == [
        ("30.000000", "completed"),
        ("100.000000", "failed"),
    ]


def test_nonce_used_without_a_transaction_fails_the_send(owner, chains, send, step):
    chains["base"].drop_transaction(sign_step(owner.key, step)["txHash"])
    chains["base"].call_rpc("anvil_setNonce", owner.address, 1)

    finalize_and_index()

    assert fetch_transaction(owner.client, send)["failureReason"] == "replaced"
