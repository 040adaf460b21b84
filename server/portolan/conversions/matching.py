"""Recognizes the partner's payouts and refunds among finalized transfers."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select, union

from portolan.conversions.models import ConversionOrder
from portolan.conversions.service import apply_partner_order
from portolan.conversions.settlement import (
    can_complete,
    mark_paid_out,
    record_payout,
    record_refund,
)
from portolan.core.database import db
from portolan.partners.conversion import Order
from portolan.partners.registry import get_partners
from portolan.transactions.models import Channel, Transaction
from portolan.users.models import User
from portolan.wallets.models import Wallet
from portolan.wallets.transfers import Transfer, build_transfer_transaction


@dataclass(frozen=True)
class OrderMatch:
    order_id: UUID
    user_id: UUID
    is_refund: bool
    partner_order: Order | None
    """Set if the stored order did not have the hash yet."""


def select_open_orders(
    deposit_addresses: Iterable[str] = (),
) -> Select[ConversionOrder]:
    """Select the orders that may still pay out or refund, and those of deposit_addresses."""
    order_ids = union(
        select(Transaction.id).where(
            Transaction.is_pending, Transaction.channel == Channel.CONVERSION
        ),
        select(ConversionOrder.id).where(ConversionOrder.open_deposit_id.is_not(None)),
        select(ConversionOrder.id).where(
            ConversionOrder.deposit_address.in_(deposit_addresses)
        ),
    )
    return select(ConversionOrder).where(
        ConversionOrder.id.in_(order_ids), ~ConversionOrder.is_paid_out
    )


def list_payout_addresses(asset_ids: Iterable[str]) -> set[str]:
    """Return the addresses, suppliers' included, that await a payout in one of asset_ids."""
    return set(
        db.session.scalars(
            select(ConversionOrder.destination)
            .join(ConversionOrder.transaction)
            .where(Transaction.is_pending, Transaction.currency_out.in_(asset_ids))
        )
    )


def match_transfers(transfers: Sequence[Transfer]) -> dict[Transfer, OrderMatch]:
    """Match each transfer to at most one order. May call the partner, so it takes no lock."""
    if not transfers:
        return {}
    unmatched: defaultdict[str, list[Transfer]] = defaultdict(list)
    for transfer in transfers:
        unmatched[transfer.recipient].append(transfer)
    matches = {}
    for order in db.session.scalars(select_open_orders(list(unmatched))).all():
        payouts = [
            item
            for item in unmatched[order.destination]
            if resembles_payout(order, item)
        ]
        refunds = [
            item for item in unmatched[order.source] if resembles_refund(order, item)
        ]
        if result := match_order(order, payouts, refunds):
            transfer, match = result
            matches[transfer] = match
            unmatched[transfer.recipient].remove(transfer)
    return matches


def resembles_payout(order: ConversionOrder, transfer: Transfer) -> bool:
    transaction = order.transaction
    return (
        transfer.asset_id == transaction.currency_out
        and transfer.amount == transaction.amount_out
    )


def resembles_refund(order: ConversionOrder, transfer: Transfer) -> bool:
    return (
        transfer.asset_id == order.transaction.currency
        and transfer.sender.lower() == (order.sender_address or "").lower()
    )


def match_order(
    order: ConversionOrder, payouts: list[Transfer], refunds: list[Transfer]
) -> tuple[Transfer, OrderMatch] | None:
    """Return the candidate whose hash the partner reports for order."""
    payout_tx_hash, refund_tx_hash = (
        order.transaction.payout_tx_hash,
        order.refund_tx_hash,
    )
    partner_order = None
    # A transfer can be final before its webhook arrives.
    if (payouts or refunds) and not (payout_tx_hash or refund_tx_hash):
        partner_order = get_partners().conversion.get_order(order.id)
        payout_tx_hash, refund_tx_hash = (
            partner_order.payout_tx_hash,
            partner_order.refund_tx_hash,
        )
    is_refund = payout_tx_hash is None
    tx_hash, candidates = (
        (refund_tx_hash, refunds) if is_refund else (payout_tx_hash, payouts)
    )
    for transfer in candidates:
        if transfer.tx_hash == tx_hash:
            return transfer, OrderMatch(
                order.id, order.transaction.user_id, is_refund, partner_order
            )
    return None


def record_match(
    user: User, wallet: Wallet | None, transfer: Transfer, match: OrderMatch
) -> bool:
    """Post transfer as a leg of its order. Return False if it is an ordinary receipt instead."""
    order = db.session.get_one(ConversionOrder, match.order_id)
    if match.partner_order:
        apply_partner_order(user, order, match.partner_order)
    if match.is_refund:
        if (
            wallet is None
            or wallet.address != order.source
            or order.open_deposit_id is None
        ):
            return False
        record_refund(user, order, build_transfer_transaction(wallet, transfer))
        return True
    if not can_complete(order):
        mark_paid_out(order)
        return False
    record_payout(user, order)
    return True
