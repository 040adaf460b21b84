from functools import partial

import pytest

from dev.chains.networks import CHAIN_IDS, TOKEN_ADDRESSES
from dev.chains.signer import sign_step
from portolan.accounts.service import set_account_status
from portolan.core.database import db
from portolan.ledger.models import AccountStatus
from portolan.partners.registry import get_chain
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_supplier,
    fetch_transaction,
    submit_payment,
)
from tests.support.wallets import (
    RECIPIENT,
    broadcast_externally,
    complete_transaction,
    create_key,
    create_wallet_member,
    fetch_plan_steps,
    finalize_and_index,
    request_plan,
    sign_transactions,
    start_send,
    submit_step,
)


def post_signature(member, transaction, body):
    return member.client.post(f"/transactions/{transaction['id']}/signed", json=body)


def cancel_transaction(member, transaction):
    return member.client.post(f"/transactions/{transaction['id']}/cancel")


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"recipient": "0xfB6916095ca1df60bB79Ce92cE3Ea74c37c5d359"}, "data"),
        ({"amount": "100.000001"}, "data"),
        ({"chainId": CHAIN_IDS["ethereum"]}, "chainId"),
        ({"token": TOKEN_ADDRESSES["base"]["EURC"]}, "to"),
        ({"gasLimit": 21000}, "gas"),
        ({"maxFeePerGas": 2**70}, "maxFeePerGas"),
    ],
)
def test_signed_bytes_that_differ_from_the_step_are_refused(
    owner, chains, changes, expected_field
):
    send = start_send(owner)
    [step] = fetch_plan_steps(owner, send)

    error = submit_step(owner, step, **changes).json
    finalize_and_index()

    assert (error["code"], error["details"]) == (
        "signature_mismatch",
        {"field": expected_field},
    )
    assert chains["base"].web3.eth.get_transaction_count(owner.address) == 0


def test_signature_of_another_key_is_refused(owner):
    send = start_send(owner)
    [step] = fetch_plan_steps(owner, send)

    response = post_signature(owner, send, sign_step(create_key(), step))

    assert response.json["details"] == {"field": "from"}


def test_hash_of_other_bytes_is_refused(owner):
    send = start_send(owner)
    [step] = fetch_plan_steps(owner, send)
    body = sign_step(owner.key, step) | {"txHash": "0x" + "ab" * 32}

    assert post_signature(owner, send, body).json["details"] == {"field": "txHash"}


def test_corrupted_bytes_are_refused(owner):
    send = start_send(owner)
    [step] = fetch_plan_steps(owner, send)
    body = sign_step(owner.key, step)
    raw = body["rawTransaction"]
    offsets = range(4, len(raw), 2)
    variants = [raw[:offset] for offset in offsets[::10]]
    variants += [raw[:offset] + "c0" + raw[offset + 2 :] for offset in offsets]

    codes = {
        post_signature(owner, send, body | {"rawTransaction": variant}).json["code"]
        for variant in variants
        if variant != raw
    }

    assert codes == {"signature_mismatch"}


def test_repeated_signature_returns_the_same_transaction(owner):
    [step] = sign_transactions(owner, start_send(owner))
    finalize_and_index()

    response = submit_step(owner, step)

    assert (response.status_code, response.json["status"]) == (200, "completed")


def test_hash_cannot_complete_a_second_transaction(owner):
    first, second = start_send(owner), start_send(owner)
    [step] = sign_transactions(owner, first)

    response = post_signature(owner, second, sign_step(owner.key, step))
    finalize_and_index()

    assert response.json["code"] == "tx_hash_used"
    assert fetch_transaction(owner.client, second)["status"] == "awaiting_signature"


def test_transfer_mined_earlier_cannot_complete_a_transaction(owner):
    [step] = fetch_plan_steps(owner, start_send(owner))
    broadcast_externally(owner, step)
    finalize_and_index()

    assert submit_step(owner, step).json["code"] == "nonce_conflict"


def test_two_sends_in_a_row_get_distinct_nonces(owner, chains):
    [first_step] = sign_transactions(owner, start_send(owner))
    [second_step] = sign_transactions(owner, start_send(owner))
    finalize_and_index()

    assert (first_step["nonce"], second_step["nonce"]) == (0, 1)
    assert chains["base"].get_balance(RECIPIENT, "USDC") == 200


def test_cancelling_the_first_of_two_sends_leaves_no_nonce_gap(owner):
    first, second = start_send(owner), start_send(owner)
    _, stale_step = fetch_plan_steps(owner, first, second)
    cancel_transaction(owner, first)

    assert submit_step(owner, stale_step).json["code"] == "nonce_conflict"
    assert complete_transaction(owner, second)["status"] == "completed"


def test_concurrent_signatures_cannot_share_a_nonce(owner):
    other_user = create_wallet_member({}, key=owner.key)
    members = [owner, owner, other_user, other_user]
    submissions = [
        partial(
            submit_step,
            member,
            *fetch_plan_steps(member, start_send(member, str(amount))),
        )
        for amount, member in enumerate(members, start=1)
    ]

    responses = run_concurrently(submissions)

    assert sorted(response.status_code for response in responses) == [
        200,
        409,
        409,
        409,
    ]


def test_cancelled_transaction_is_never_broadcast(owner, chains):
    send = start_send(owner)
    [step] = fetch_plan_steps(owner, send)
    cancel_transaction(owner, send)

    response = submit_step(owner, step)
    finalize_and_index()

    assert response.json["code"] == "status_conflict"
    assert chains["base"].get_balance(RECIPIENT, "USDC") == 0


def test_cancel_during_the_nonce_lookup_of_signed_wins(owner, chains, monkeypatch):
    send = start_send(owner)
    [step] = fetch_plan_steps(owner, send)

    def cancel_and_get_nonce(_address):
        run_concurrently([partial(cancel_transaction, owner, send)])
        return 0

    monkeypatch.setattr(get_chain("base"), "get_nonce", cancel_and_get_nonce)
    response = submit_step(owner, step)
    finalize_and_index()

    assert response.json["details"] == {"status": "cancelled"}
    assert chains["base"].get_balance(RECIPIENT, "USDC") == 0


def test_exactly_one_of_concurrent_cancel_and_signed_succeeds(owner, chains):
    signed_count = 0
    for _ in range(5):
        send = start_send(owner)
        body = sign_step(owner.key, *fetch_plan_steps(owner, send))
        signed, cancelled = run_concurrently(
            [
                partial(post_signature, owner, send, body),
                partial(cancel_transaction, owner, send),
            ]
        )
        assert {signed.status_code, cancelled.status_code} == {200, 409}
        signed_count += signed.status_code == 200
    finalize_and_index()

    assert chains["base"].get_balance(RECIPIENT, "USDC") == 100 * signed_count


def test_account_frozen_after_confirmation_takes_no_signature(owner):
    [step] = fetch_plan_steps(owner, start_send(owner))
    set_account_status(owner.user, "USDC:base", AccountStatus.FROZEN)
    db.session.commit()

    assert submit_step(owner, step).json["code"] == "account_frozen"


def test_plan_omits_signed_and_cancelled_transactions(owner):
    signed, cancelled, unsigned = (start_send(owner) for _ in range(3))
    sign_transactions(owner, signed)
    cancel_transaction(owner, cancelled)

    steps = fetch_plan_steps(owner, signed, cancelled, unsigned)

    assert [(step["transactionId"], step["nonce"]) for step in steps] == [
        (unsigned["id"], 1)
    ]


def test_plan_for_another_users_transaction_returns_404(owner):
    assert request_plan(create_wallet_member({}), start_send(owner)).status_code == 404


def test_bank_payment_takes_no_signature(owner):
    payment = submit_payment(owner.client, create_supplier(owner.client))
    [step] = fetch_plan_steps(owner, start_send(owner))

    assert (
        post_signature(owner, payment, sign_step(owner.key, step)).json["code"]
        == "status_conflict"
    )
