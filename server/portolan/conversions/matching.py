"""Recognizes the partner's payouts and refunds among finalized transfers."""

import logging
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple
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
from portolan.partners.http import PartnerError
from portolan.partners.registry import get_partners
from portolan.transactions.models import Channel, Transaction
from portolan.users.models import User
from portolan.wallets.models import Wallet
from portolan.wallets.transfers import Transfer, build_transfer_transaction

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class OrderMatch:
    order_id: UUID
    user_id: UUID
    is_refund: bool
    partner_order: Order | None
    """Set if the stored order did not have the hash yet."""


class MatchResult(NamedTuple):
    matches: dict[Transfer, OrderMatch]
    deferred_transfers: list[Transfer]
    """The candidates of orders whose hash could not be read from the partner."""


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


def match_transfers(
    transfers: Sequence[Transfer], recipients: Iterable[str]
) -> MatchResult:
    """Match each transfer to at most one order. May call the partner, so it takes no lock.

    recipients holds every address that was paid in the same blocks, because a deposit that
    is not posted yet can reopen the order of a deposit address.
    """
    candidates = find_candidates(transfers, recipients)
    # A transfer can be final before the webhook with its hash, or its replacement's, arrives.
    outdated_ids = [
        order.id
        for order in candidates
        if not match_order(order, None, candidates[order])
    ]
    partner_orders = fetch_partner_orders(outdated_ids)
    unread_ids = set(outdated_ids) - partner_orders.keys()

    matches: dict[Transfer, OrderMatch] = {}
    unidentified: set[Transfer] = set()
    for order in candidates:
        unmatched = [item for item in candidates[order] if item not in matches]
        if order.id in unread_ids:
            unidentified.update(unmatched)
        else:
            matches |= match_order(order, partner_orders.get(order.id), unmatched)
    return MatchResult(
        matches,
        [item for item in transfers if item in unidentified and item not in matches],
    )


def find_candidates(
    transfers: Sequence[Transfer], recipients: Iterable[str]
) -> dict[ConversionOrder, list[Transfer]]:
    """Return, by open order, the transfers that resemble its payout or its refund."""
    if not transfers:
        return {}
    by_recipient: defaultdict[str, list[Transfer]] = defaultdict(list)
    for transfer in transfers:
        by_recipient[transfer.recipient].append(transfer)
    candidates: defaultdict[ConversionOrder, list[Transfer]] = defaultdict(list)
    for order in db.session.scalars(select_open_orders(recipients)).all():
        for address in {order.destination, order.source}:
            for transfer in by_recipient[address]:
                if resembles_payout(order, transfer) or resembles_refund(
                    order, transfer
                ):
                    candidates[order].append(transfer)
    return candidates


def fetch_partner_orders(order_ids: Iterable[UUID]) -> dict[UUID, Order]:
    """Stop at the first failure, because each further call could take a whole timeout."""
    partner_orders = {}
    for order_id in order_ids:
        try:
            partner_orders[order_id] = get_partners().conversion.get_order(order_id)
        except PartnerError as error:
            logger.warning("cannot read order_id=%s: %s", order_id, error)
            break
    return partner_orders


def resembles_payout(order: ConversionOrder, transfer: Transfer) -> bool:
    transaction = order.transaction
    return (
        transfer.recipient == order.destination
        and transfer.asset_id == transaction.currency_out
        and transfer.amount == transaction.amount_out
    )


def resembles_refund(order: ConversionOrder, transfer: Transfer) -> bool:
    return (
        transfer.recipient == order.source
        and transfer.asset_id == order.transaction.currency
        and transfer.sender.lower() == (order.sender_address or "").lower()
    )


def match_order(
    order: ConversionOrder, partner_order: Order | None, candidates: Sequence[Transfer]
) -> dict[Transfer, OrderMatch]:
    """Match the first of candidates that has the hash which the partner reports for order."""
    payout_tx_hash = (partner_order or order.transaction).payout_tx_hash
    is_refund = payout_tx_hash is None
    tx_hash = payout_tx_hash or (partner_order or order).refund_tx_hash
    resembles_leg = resembles_refund if is_refund else resembles_payout
    for transfer in candidates:
        if transfer.tx_hash == tx_hash and resembles_leg(order, transfer):
            user_id = order.transaction.user_id
            return {transfer: OrderMatch(order.id, user_id, is_refund, partner_order)}
    return {}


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
