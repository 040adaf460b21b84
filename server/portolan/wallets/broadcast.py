"""Sends signed steps to the chain. Only the indexer decides their outcome."""

import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from portolan.core.database import db
from portolan.outbox.service import register_handler
from portolan.partners.registry import get_chain
from portolan.transactions.models import TransactionStatus
from portolan.transactions.service import set_status
from portolan.users.service import lock_user
from portolan.wallets.models import SignedTransaction, Step, StepStatus

logger = logging.getLogger(__name__)


@register_handler
def broadcast_step(step_id: UUID) -> None:
    step = db.session.get_one(Step, step_id)
    if step.status is not StepStatus.PENDING:
        return
    send_transactions(
        step.network, [db.session.get_one(SignedTransaction, step.tx_hash)]
    )
    transaction = step.transaction
    user = lock_user(transaction.user_id)
    if transaction.status is TransactionStatus.SUBMITTED:
        set_status(user, transaction, TransactionStatus.PROCESSING)


@register_handler
def rebroadcast_steps(network_id: str) -> None:
    """Send every unmined step again: a node may have dropped it, or a reorg undone it."""
    pending_transactions = db.session.scalars(
        select(SignedTransaction)
        .join(Step, Step.tx_hash == SignedTransaction.tx_hash)
        .options(contains_eager(SignedTransaction.step))
        .where(Step.network == network_id, Step.status == StepStatus.PENDING)
        .order_by(Step.nonce)
    ).all()
    senders = list({item.step.sender for item in pending_transactions})
    chain_nonces = get_chain(network_id).get_nonces(senders, "latest")
    send_transactions(
        network_id,
        [
            item
            for item in pending_transactions
            if not item.step.is_nonce_used(chain_nonces[item.step.sender])
        ],
    )


def send_transactions(
    network_id: str, signed_transactions: Sequence[SignedTransaction]
) -> None:
    error_messages = get_chain(network_id).send_raw_transactions(
        [item.raw_transaction for item in signed_transactions]
    )
    # A refusal is not a failure: the node may already have the bytes, or accept them later.
    for item, error_message in zip(signed_transactions, error_messages, strict=True):
        if error_message:
            logger.info(
                "network=%s refused tx_hash=%s: %s",
                network_id,
                item.tx_hash,
                error_message,
            )
