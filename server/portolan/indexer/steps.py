"""Decides the outcome of a step once a finalized block has used its nonce."""

from collections.abc import Sequence

from portolan.assets.networks import get_asset_network
from portolan.conversions.settlement import record_deposit
from portolan.indexer.scanning import Execution
from portolan.transactions.models import Channel, TransactionStatus
from portolan.transactions.postings import post_debit, post_network_fee
from portolan.transactions.service import publish_transaction, set_status
from portolan.users.models import User
from portolan.vaults.settlement import complete_vault_transaction, find_vault_transfers
from portolan.wallets.models import Step, StepStatus
from portolan.wallets.service import get_or_open_account
from portolan.wallets.transfers import Transfer


def record_step(
    user: User, step: Step, execution: Execution, transfers: Sequence[Transfer]
) -> list[Transfer]:
    """Post the execution of step's call, and return the transfers that this explains."""
    transaction = step.transaction
    step.tx_hash = execution.transaction.hash
    if step.is_last:
        transaction.tx_hash = step.tx_hash
    gas_account = get_or_open_account(
        user.id, get_asset_network(step.asset).gas_asset_id
    )
    post_network_fee(user, transaction, gas_account.id, execution.network_fee)

    if not execution.receipt.is_successful:
        fail_step(user, step, "reverted")
    elif not step.is_last:
        step.status = StepStatus.SUCCEEDED
        publish_transaction(transaction)
    elif expected_transfers := find_expected_transfers(step, transfers):
        complete_last_step(user, step, expected_transfers)
        return expected_transfers
    else:
        # ERC-20 allows a token to return false instead of reverting.
        fail_step(user, step, "transfer_missing")
    return []


def find_expected_transfers(
    step: Step, transfers: Sequence[Transfer]
) -> list[Transfer]:
    if step.transaction.channel is Channel.VAULT:
        return find_vault_transfers(step.transaction, step.sender, transfers)
    expected = (step.asset_id, step.sender, step.recipient, step.amount)
    return [
        item
        for item in transfers
        if (item.asset_id, item.sender, item.recipient, item.amount) == expected
    ][:1]


def complete_last_step(user: User, step: Step, transfers: Sequence[Transfer]) -> None:
    transaction = step.transaction
    step.status = StepStatus.SUCCEEDED
    if transaction.channel is Channel.VAULT:
        complete_vault_transaction(user, transaction, transfers)
    elif transaction.channel is Channel.CONVERSION:
        record_deposit(user, transaction)
    else:
        post_debit(user, transaction)
        set_status(user, transaction, TransactionStatus.COMPLETED)


def fail_step(user: User, step: Step, reason: str) -> None:
    """Fail the transaction too, unless its last step is signed and can still move money."""
    transaction = step.transaction
    step.status = StepStatus.FAILED
    if step.is_last or transaction.status is TransactionStatus.AWAITING_SIGNATURE:
        set_status(user, transaction, TransactionStatus.FAILED, reason)
    else:
        publish_transaction(transaction)
