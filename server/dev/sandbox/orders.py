"""The conversion partner. Its crypto legs are real transfers on the local chains."""

import secrets
from collections.abc import Mapping
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from pydantic import AwareDatetime
from web3 import Web3

from dev.chains.local_chain import PARTNER_ADDRESS, LocalChain
from dev.sandbox.accounts import Accounts
from dev.sandbox.errors import RefusalError, check_repeated_request
from dev.sandbox.market import Market, get_network, get_symbol
from dev.sandbox.store import Record, Store
from dev.sandbox.webhooks import WebhookQueue
from portolan.core.clock import get_now
from portolan.core.money import ZERO
from portolan.partners.conversion import (
    ConversionPrice,
    ConversionPriceRequest,
    OrderRequest,
    OrderStatus,
)

FEE_RATE = Decimal("0.001")
PAYOUT_FEES_USD = {"ethereum": Decimal("1.50"), "base": Decimal("0.05")}
FUNDING_PERIOD = timedelta(minutes=10)
LATE_DEPOSIT_PERIOD = timedelta(days=1)


class OrderRecord(Record):
    key: UUID
    status: OrderStatus
    request: OrderRequest | None = None
    """None for a voided key."""
    from_asset: str = ""
    to_asset: str = ""
    reason: str | None = None
    deposit_address: str | None = None
    funding_deadline: AwareDatetime | None = None
    sender_address: str | None = None
    payout_tx_hash: str | None = None
    refund_tx_hash: str | None = None
    planned_outcome: tuple[OrderStatus, str | None] | None = None
    """The status and reason to apply when the deposit arrives."""


class ExpectedDeposit(Record):
    """A deposit address that the partner polls. The ID is the order's."""

    address: str
    from_block: int
    deadline: AwareDatetime
    amount: Decimal
    status: str = "pending"


class Orders:
    def __init__(
        self,
        store: Store,
        webhooks: WebhookQueue,
        market: Market,
        accounts: Accounts,
        chains: Mapping[str, LocalChain],
    ) -> None:
        self.store = store
        self.webhooks = webhooks
        self.market = market
        self.accounts = accounts
        self.chains = chains

    def create_price(self, request: ConversionPriceRequest) -> ConversionPrice:
        source, destination = request.from_asset, request.to_asset
        crypto_assets = {asset for asset in (source, destination) if get_network(asset)}
        listed_assets = {
            asset for chain in self.chains.values() for asset in chain.asset_ids
        }
        if source == destination or not crypto_assets <= listed_assets:
            raise RefusalError("asset_not_supported")
        payout_fee = PAYOUT_FEES_USD.get(get_network(destination), ZERO)
        fixed_fee = payout_fee * self.market.get_mid_rate("USD", source)
        price = self.market.create_price(source, destination, fixed_fee, FEE_RATE)
        return ConversionPrice(
            **dict(price), duration_seconds=120 if crypto_assets else 10
        )

    def create_order(self, key: UUID, request: OrderRequest) -> OrderRecord:
        if order := self.store.find_record(OrderRecord, key):
            check_repeated_request(order.request, request)
            return order
        price = self.market.check_terms(request)
        self.check_endpoint(request.source, price.from_asset)
        self.check_endpoint(request.destination, price.to_asset)
        order = OrderRecord(
            id=str(key),
            key=key,
            status=OrderStatus.PROCESSING,
            request=request,
            from_asset=price.from_asset,
            to_asset=price.to_asset,
        )
        if get_network(price.from_asset) or get_network(price.to_asset):
            order.sender_address = PARTNER_ADDRESS
        if get_network(price.from_asset):
            self.expect_deposit(order, request.amount_in + request.fee)
        else:
            self.accounts.change_balance(
                request.source, -request.amount_in - request.fee
            )
        return self.store.save_record(order)

    def check_endpoint(self, account_id_or_address: str, asset_id: str) -> None:
        if not get_network(asset_id):
            self.accounts.check_currency(account_id_or_address, asset_id)
        elif not Web3.is_checksum_address(account_id_or_address):
            raise RefusalError("address_invalid")

    def expect_deposit(self, order: OrderRecord, amount: Decimal) -> None:
        deposit = ExpectedDeposit(
            id=order.id,
            address=Web3.to_checksum_address(secrets.token_bytes(20)),
            from_block=self.chains[get_network(order.from_asset)].web3.eth.block_number,
            deadline=get_now() + FUNDING_PERIOD,
            amount=amount,
        )
        self.store.save_record(deposit)
        order.status = OrderStatus.AWAITING_DEPOSIT
        order.deposit_address = deposit.address
        order.funding_deadline = deposit.deadline

    def void_order(self, key: UUID, reason: str) -> OrderRecord:
        return self.store.find_record(OrderRecord, key) or self.store.save_record(
            OrderRecord(id=str(key), key=key, status=OrderStatus.FAILED, reason=reason)
        )

    def poll_deposit(self, expected: ExpectedDeposit) -> None:
        """Accept or refund a finalized deposit, or fail an overdue order."""
        order = self.store.get_record(OrderRecord, expected.id)
        chain = self.chains[get_network(order.from_asset)]
        finalized_block = chain.web3.eth.get_block("finalized")
        transfers = chain.list_incoming_transfers(
            expected.address,
            get_symbol(order.from_asset),
            range(expected.from_block, finalized_block["number"] + 1),
        )
        if not transfers:
            overdue_seconds = (
                finalized_block["timestamp"] - expected.deadline.timestamp()
            )
            if overdue_seconds > 0 and order.status == OrderStatus.AWAITING_DEPOSIT:
                self.fail_order(order, "funding_expired", ZERO)
            if overdue_seconds > LATE_DEPOSIT_PERIOD.total_seconds():
                self.store.delete_record(expected)
            return

        self.store.delete_record(expected)
        amount = sum((transfer.amount for transfer in transfers), ZERO)
        if transfers[-1].timestamp > expected.deadline.timestamp():
            self.fail_order(order, "deposit_late", amount)
        elif amount != expected.amount:
            reason = (
                "deposit_short" if amount < expected.amount else "deposit_excessive"
            )
            self.fail_order(order, reason, amount)
        else:
            order.status = OrderStatus.PROCESSING
            self.publish_order(order)
            if order.planned_outcome:
                self.set_status(order, *order.planned_outcome)

    def set_status(
        self, order: OrderRecord, status: OrderStatus, reason: str | None = None
    ) -> OrderRecord:
        """Pay out or refund the order, now or as soon as it is funded."""
        request = order.request
        if status == order.status:
            return self.publish_order(order)
        if request is None or status not in (OrderStatus.COMPLETED, OrderStatus.FAILED):
            raise RefusalError("transition_invalid")
        if order.status == OrderStatus.AWAITING_DEPOSIT:
            order.planned_outcome = (status, reason)
            return self.store.save_record(order)
        if order.status != OrderStatus.PROCESSING:
            raise RefusalError("transition_invalid")
        if status == OrderStatus.FAILED:
            refund = request.amount_in + request.fee
            return self.fail_order(order, reason or "conversion_failed", refund)
        order.status = status
        order.payout_tx_hash = self.send_funds(
            request.destination, order.to_asset, request.amount_out
        )
        return self.publish_order(order)

    def fail_order(
        self, order: OrderRecord, reason: str, refund: Decimal
    ) -> OrderRecord:
        order.status, order.reason = OrderStatus.FAILED, reason
        if order.request and refund:
            order.refund_tx_hash = self.send_funds(
                order.request.source, order.from_asset, refund
            )
        return self.publish_order(order)

    def send_funds(
        self, account_id_or_address: str, asset_id: str, amount: Decimal
    ) -> str | None:
        """Return the hash of an on-chain transfer.

        The store stays locked until the order holds that hash, so a client that has
        seen the transfer on the chain can never read the order without it.
        """
        if network := get_network(asset_id):
            return self.chains[network].send_asset(
                account_id_or_address, get_symbol(asset_id), amount, PARTNER_ADDRESS
            )
        self.accounts.change_balance(account_id_or_address, amount)
        return None

    def publish_order(self, order: OrderRecord) -> OrderRecord:
        self.webhooks.enqueue_webhook("conversion", "order.updated", order.id)
        return self.store.save_record(order)
