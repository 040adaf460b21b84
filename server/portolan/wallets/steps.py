"""Stores a transaction's steps, and holds the rules that plans and signatures share."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import func, select

from portolan.assets.networks import get_enabled_networks
from portolan.capabilities.context import MemberContext
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.quotes.errors import InsufficientGasError
from portolan.quotes.models import Quote
from portolan.transactions.models import Transaction, TransactionStatus
from portolan.transactions.service import add_transaction
from portolan.users.models import User
from portolan.wallets.errors import FundingExpiredError, OrderPendingError
from portolan.wallets.fees import PlannedStep
from portolan.wallets.models import Step, Wallet


def start_wallet_transaction(
    user: User, quote: Quote, transaction: Transaction
) -> None:
    add_transaction(user, transaction, TransactionStatus.AWAITING_SIGNATURE)
    add_steps(quote, transaction)


def add_steps(quote: Quote, transaction: Transaction) -> None:
    wallet = db.session.get_one(Wallet, quote.wallet_id)
    db.session.add_all(
        Step(
            transaction_id=transaction.id,
            step_number=step_number,
            step_count=len(quote.planned_steps),
            wallet_id=wallet.id,
            sender=wallet.address,
            **dict(PlannedStep.model_validate(planned_step)),
        )
        for step_number, planned_step in enumerate(quote.planned_steps, start=1)
    )


def list_steps(transaction: Transaction) -> Sequence[Step]:
    return db.session.scalars(
        select(Step)
        .where(Step.transaction_id == transaction.id)
        .order_by(Step.step_number)
    ).all()


def get_next_nonce(network_id: str, sender: str, chain_nonce: int) -> int:
    """Return the first nonce that neither a block nor a signed step has used."""
    last_signed_nonce = db.session.scalar(
        select(func.max(Step.nonce)).where(
            Step.network == network_id, Step.sender == sender
        )
    )
    if last_signed_nonce is None:
        return chain_nonce
    return max(chain_nonce, last_signed_nonce + 1)


def calculate_replacement_fee(fee_per_gas: int) -> int:
    """Nodes accept a replacement only if it raises both fee caps by at least 10%."""
    return fee_per_gas + fee_per_gas // 10 + 1


def check_order_is_fundable(transaction: Transaction) -> None:
    if transaction.status is TransactionStatus.DRAFT:
        raise OrderPendingError(
            f"transaction_id={transaction.id} has no deposit address yet"
        )
    deadline = transaction.funding_deadline
    if deadline and deadline <= get_now():
        raise FundingExpiredError(f"funding_deadline={deadline.isoformat()} has passed")


def check_additional_fee(user: User, network_id: str, additional_fee: Decimal) -> None:
    """Check that the wallet covers a network fee beyond what its transactions reserve."""
    if additional_fee <= 0:
        return
    asset_id = get_enabled_networks()[network_id].gas_asset_id
    balance = MemberContext(user).get_spendable_balance(asset_id)
    if additional_fee > balance:
        raise InsufficientGasError(
            f"additional_fee={additional_fee:f} exceeds balance={balance:f} {asset_id}",
            currency=asset_id,
            missing_amount=additional_fee - balance,
        )
