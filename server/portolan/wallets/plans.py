"""The typed fields that the app's signer encodes and signs. A plan reserves nothing."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import count
from uuid import UUID

from sqlalchemy import select

from portolan.assets.networks import get_asset_network
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import NotFoundError
from portolan.core.money import ZERO
from portolan.partners.chain import ChainUnavailableError
from portolan.partners.registry import get_chain
from portolan.transactions.models import Transaction
from portolan.users.service import get_user
from portolan.wallets.errors import NotReplaceableError, WalletMissingError
from portolan.wallets.fees import FeeCaps, fetch_fee_caps
from portolan.wallets.models import Step, StepStatus, calculate_max_network_fee
from portolan.wallets.schemas import SigningPlan, SigningStep, StepList, StepProgress
from portolan.wallets.service import find_wallet
from portolan.wallets.steps import (
    calculate_replacement_fee,
    check_additional_fee,
    check_order_is_fundable,
    get_next_nonce,
    list_steps,
)

INCLUSION_TIMEOUT = timedelta(minutes=1)


def build_signing_plan(user_id: UUID, transaction_ids: Sequence[UUID]) -> SigningPlan:
    """Give consecutive nonces to the unsigned steps, in the order of transaction_ids."""
    steps = list_unsigned_steps(user_id, transaction_ids)
    wallet = find_wallet(user_id)
    if wallet is None:
        raise WalletMissingError(f"user_id={user_id} has no wallet")
    nonces = {}
    for network_id in {step.network for step in steps}:
        chain_nonce = get_chain(network_id).get_nonce(wallet.address)
        nonces[network_id] = count(
            get_next_nonce(network_id, wallet.address, chain_nonce)
        )
    return SigningPlan(
        address=wallet.address,
        steps=[
            describe_step(
                step,
                next(nonces[step.network]),
                FeeCaps.model_validate(step, from_attributes=True),
            )
            for step in steps
        ],
    )


def list_unsigned_steps(user_id: UUID, transaction_ids: Sequence[UUID]) -> list[Step]:
    indexes = {
        transaction_id: index for index, transaction_id in enumerate(transaction_ids)
    }
    transactions = db.session.scalars(
        select(Transaction).where(
            Transaction.user_id == user_id, Transaction.id.in_(indexes)
        )
    ).all()
    if missing_ids := indexes.keys() - {item.id for item in transactions}:
        raise NotFoundError("transaction", missing_ids.pop())
    pending_ids = [item.id for item in transactions if item.is_pending]
    steps = db.session.scalars(
        select(Step).where(
            Step.transaction_id.in_(pending_ids), Step.status == StepStatus.UNSIGNED
        )
    ).all()
    for step in steps:
        check_order_is_fundable(step.transaction)
    return sorted(
        steps, key=lambda step: (indexes[step.transaction_id], step.step_number)
    )


def build_replacement_plan(transaction: Transaction) -> SigningPlan:
    """Repeat the steps that are in no block yet, with their nonces and higher fee caps."""
    steps = find_replaceable_steps(list_steps(transaction))
    if not steps:
        raise NotReplaceableError(
            f"no step of transaction_id={transaction.id} is next to be mined"
        )
    first_step = steps[min(steps)]
    current_caps = fetch_fee_caps(get_asset_network(first_step.asset))
    replacements = [
        describe_step(step, nonce, raise_fee_caps(step, current_caps))
        for nonce, step in steps.items()
    ]
    additional_fee = sum(
        (
            item.max_network_fee - steps[item.nonce].max_network_fee
            for item in replacements
        ),
        ZERO,
    )
    check_additional_fee(
        get_user(transaction.user_id), first_step.network, additional_fee
    )
    return SigningPlan(address=first_step.sender, steps=replacements)


def find_replaceable_steps(steps: Sequence[Step]) -> dict[int, Step]:
    """Return the unmined steps by nonce, unless an earlier transaction blocks them."""
    pending_steps = {
        step.nonce: step
        for step in steps
        if step.status is StepStatus.PENDING and step.nonce is not None
    }
    if not pending_steps:
        return {}
    chain_nonce = get_chain(steps[0].network).get_nonce(steps[0].sender)
    if chain_nonce not in pending_steps:
        return {}
    return {
        nonce: step for nonce, step in pending_steps.items() if nonce >= chain_nonce
    }


def raise_fee_caps(step: Step, current_caps: FeeCaps) -> FeeCaps:
    return FeeCaps(
        max_fee_per_gas=max(
            current_caps.max_fee_per_gas,
            calculate_replacement_fee(step.max_fee_per_gas),
        ),
        max_priority_fee_per_gas=max(
            current_caps.max_priority_fee_per_gas,
            calculate_replacement_fee(step.max_priority_fee_per_gas),
        ),
        max_l1_fee=step.max_l1_fee,
    )


def describe_step(step: Step, nonce: int, caps: FeeCaps) -> SigningStep:
    network = get_asset_network(step.asset)
    return SigningStep(
        transaction_id=step.transaction_id,
        step_number=step.step_number,
        step_count=step.step_count,
        action=step.action,
        network=network.id,
        chain_id=network.chain_id,
        asset=step.asset_id,
        token=step.asset.contract,
        decimals=step.asset.decimals,
        recipient=step.recipient,
        amount=step.amount,
        nonce=nonce,
        gas_limit=step.gas_limit,
        max_fee_per_gas=caps.max_fee_per_gas,
        max_priority_fee_per_gas=caps.max_priority_fee_per_gas,
        max_network_fee=calculate_max_network_fee(
            step.gas_limit, caps.max_fee_per_gas, caps.max_l1_fee
        ),
        network_fee_currency=network.gas_asset_id,
    )


def describe_steps(transaction: Transaction) -> StepList:
    steps = list_steps(transaction)
    return StepList(
        items=[StepProgress.model_validate(step) for step in steps],
        can_replace=is_timed_out(steps),
    )


def is_timed_out(steps: Sequence[Step]) -> bool:
    signature_times = [step.signed_at for step in steps if step.signed_at]
    if not signature_times or get_now() - max(signature_times) < INCLUSION_TIMEOUT:
        return False
    try:
        return bool(find_replaceable_steps(steps))
    except ChainUnavailableError:
        return False
