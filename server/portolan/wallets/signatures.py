"""Checks signed bytes against their step, and stores them before any broadcast."""

from sqlalchemy import func, select

from portolan.assets.networks import get_asset_network
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.money import ZERO
from portolan.ledger.service import get_ledger_account
from portolan.outbox.service import enqueue_message
from portolan.partners.registry import get_chain
from portolan.quotes.checks import check_verification
from portolan.transactions.models import Transaction, TransactionStatus
from portolan.transactions.service import (
    StatusConflictError,
    publish_transaction,
    set_status,
)
from portolan.users.models import User
from portolan.users.service import lock_user
from portolan.wallets import errors
from portolan.wallets.broadcast import broadcast_step
from portolan.wallets.calls import build_step_call
from portolan.wallets.decoding import DecodedTransaction, decode_transaction
from portolan.wallets.models import (
    SignedTransaction,
    Step,
    StepStatus,
    calculate_max_network_fee,
)
from portolan.wallets.service import check_not_frozen
from portolan.wallets.steps import (
    calculate_replacement_fee,
    check_additional_fee,
    check_order_is_fundable,
    get_next_nonce,
    list_steps,
)

MAX_GAS_LIMIT = 2**24
"""The cap of EIP-7825. A transaction above it would block its nonce forever."""
MAX_FEE_PER_GAS = 10**15


def accept_signature(
    transaction: Transaction, tx_hash: str, raw_transaction: str
) -> None:
    """Accept the next unsigned step or a replacement. Repeating the call changes nothing."""
    decoded = decode_transaction(raw_transaction)
    check_field("txHash", decoded.tx_hash, tx_hash)
    if is_already_accepted(transaction, tx_hash):
        return
    steps = list_steps(transaction)
    if not steps:
        raise create_status_conflict(transaction)
    chain_nonce = get_chain(steps[0].network).get_nonce(steps[0].sender)

    user = lock_user(transaction.user_id)
    if is_already_accepted(transaction, tx_hash):
        return
    steps = list_steps(transaction)
    pending_steps = {
        item.nonce: item for item in steps if item.status is StepStatus.PENDING
    }
    if step := pending_steps.get(decoded.nonce):
        check_call(step, decoded)
        check_replacement_fees(step, decoded)
    else:
        check_can_sign(user, transaction)
        step = next(item for item in steps if item.status is StepStatus.UNSIGNED)
        check_call(step, decoded)
        check_nonce(step, decoded.nonce, chain_nonce)
    check_fees(user, step, decoded)

    store_signature(step, decoded, raw_transaction)
    transaction.max_network_fee = sum((item.max_network_fee for item in steps), ZERO)
    if step.is_last:
        transaction.tx_hash = tx_hash
    if step.is_last and transaction.status is TransactionStatus.AWAITING_SIGNATURE:
        set_status(user, transaction, TransactionStatus.SUBMITTED)
    else:
        publish_transaction(transaction)


def is_already_accepted(transaction: Transaction, tx_hash: str) -> bool:
    signed_transaction = db.session.get(SignedTransaction, tx_hash)
    if signed_transaction and signed_transaction.step.transaction_id != transaction.id:
        raise errors.HashUsedError(f"tx_hash={tx_hash} belongs to another transaction")
    return signed_transaction is not None


def create_status_conflict(transaction: Transaction) -> StatusConflictError:
    return StatusConflictError(
        f"transaction_id={transaction.id} with status={transaction.status} takes no signature",
        status=transaction.status,
    )


def check_can_sign(user: User, transaction: Transaction) -> None:
    check_order_is_fundable(transaction)
    if transaction.status is not TransactionStatus.AWAITING_SIGNATURE:
        raise create_status_conflict(transaction)
    check_verification(user)
    check_not_frozen(get_ledger_account(user.id, transaction.account_id))


def check_call(step: Step, decoded: DecodedTransaction) -> None:
    expected_call = build_step_call(step)
    check_field("chainId", decoded.chain_id, get_asset_network(step.asset).chain_id)
    check_field("from", decoded.sender, step.sender)
    check_field("to", decoded.call.to, expected_call.to)
    check_field("value", decoded.call.value, expected_call.value)
    check_field("data", decoded.call.data, expected_call.data)
    check_field("accessList", decoded.has_access_list, False)


def check_field(field: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise errors.SignatureMismatchError(
            f"rawTransaction has {field}={actual}, expected {expected}", field=field
        )


def check_range(field: str, actual: int, minimum: int, maximum: int) -> None:
    if not minimum <= actual <= maximum:
        raise errors.SignatureMismatchError(
            f"rawTransaction has {field}={actual}, expected {minimum} to {maximum}",
            field=field,
        )


def check_nonce(step: Step, nonce: int, chain_nonce: int) -> None:
    # The user's lock does not cover another user who imported the same phrase.
    db.session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(step.sender, 0)))
    )
    expected_nonce = get_next_nonce(step.network, step.sender, chain_nonce)
    if nonce != expected_nonce:
        raise errors.NonceConflictError(
            f"rawTransaction has nonce={nonce}, expected {expected_nonce}"
        )


def check_replacement_fees(step: Step, decoded: DecodedTransaction) -> None:
    for fee, previous_fee in (
        (decoded.max_fee_per_gas, step.max_fee_per_gas),
        (decoded.max_priority_fee_per_gas, step.max_priority_fee_per_gas),
    ):
        if fee < calculate_replacement_fee(previous_fee):
            raise errors.ReplacementUnderpricedError(
                f"fee_per_gas={fee} is not over 10% above previous_fee={previous_fee}"
            )


def check_fees(user: User, step: Step, decoded: DecodedTransaction) -> None:
    """Allow any fee caps that a node accepts and that the wallet can pay."""
    check_range("gas", decoded.gas_limit, step.gas_limit, MAX_GAS_LIMIT)
    check_range(
        "maxFeePerGas",
        decoded.max_fee_per_gas,
        decoded.max_priority_fee_per_gas,
        MAX_FEE_PER_GAS,
    )
    max_network_fee = calculate_max_network_fee(
        decoded.gas_limit, decoded.max_fee_per_gas, step.max_l1_fee
    )
    check_additional_fee(user, step.network, max_network_fee - step.max_network_fee)


def store_signature(
    step: Step, decoded: DecodedTransaction, raw_transaction: str
) -> None:
    step.status = StepStatus.PENDING
    step.nonce = decoded.nonce
    step.tx_hash = decoded.tx_hash
    step.signed_at = get_now()
    step.gas_limit = decoded.gas_limit
    step.max_fee_per_gas = decoded.max_fee_per_gas
    step.max_priority_fee_per_gas = decoded.max_priority_fee_per_gas
    db.session.add(
        SignedTransaction(
            tx_hash=decoded.tx_hash, step_id=step.id, raw_transaction=raw_transaction
        )
    )
    enqueue_message(broadcast_step, step.id)
