"""Reads a block range for all addresses at once."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal

from portolan.assets.models import Asset
from portolan.assets.networks import Network
from portolan.core.money import from_minor_units
from portolan.partners.chain import ChainTransaction, Receipt
from portolan.partners.contracts import decode_transfer_log, list_transfer_logs
from portolan.partners.registry import get_chain
from portolan.wallets.models import GAS_ASSET_DECIMALS
from portolan.wallets.transfers import Transfer


@dataclass(frozen=True)
class Execution:
    transaction: ChainTransaction
    receipt: Receipt

    @property
    def network_fee(self) -> Decimal:
        return from_minor_units(self.receipt.network_fee, GAS_ASSET_DECIMALS)


@dataclass
class ChainEvent:
    """What one finalized chain transaction did to the scanned addresses."""

    execution: Execution | None = None
    """None if the addresses appear only in its logs."""
    transfers: list[Transfer] = field(default_factory=list)

    @property
    def sender(self) -> str | None:
        return self.execution.transaction.sender if self.execution else None

    @property
    def addresses(self) -> set[str]:
        addresses = {
            address
            for item in self.transfers
            for address in (item.sender, item.recipient)
        }
        if self.sender:
            addresses.add(self.sender)
        return addresses

    def add_transfer(self, transfer: Transfer) -> None:
        """Skip what changes no balance. Anyone can emit a zero transfer from any address."""
        if transfer.amount and transfer.sender != transfer.recipient:
            self.transfers.append(transfer)


def scan_blocks(
    network: Network,
    block_numbers: range,
    assets: Sequence[Asset],
    addresses: Sequence[str],
) -> list[ChainEvent]:
    """Return the events in chain order."""
    if not block_numbers or not addresses:
        return []
    chain = get_chain(network.id)
    events: defaultdict[tuple[int, int], ChainEvent] = defaultdict(ChainEvent)

    transactions = chain.list_transactions(block_numbers, addresses)
    receipts = chain.get_receipts([transaction.hash for transaction in transactions])
    for transaction, receipt in zip(transactions, receipts, strict=True):
        event = events[transaction.block_number, transaction.transaction_index]
        event.execution = Execution(transaction, receipt)
        if receipt.is_successful and transaction.to:
            amount = from_minor_units(transaction.value, GAS_ASSET_DECIMALS)
            event.add_transfer(
                Transfer(
                    transaction.hash,
                    None,
                    network.gas_asset_id,
                    transaction.sender,
                    transaction.to,
                    amount,
                )
            )

    tokens = {asset.contract: asset for asset in assets if asset.contract}
    for log in list_transfer_logs(chain, block_numbers, list(tokens), addresses):
        token = tokens[log.address]
        sender, recipient, value = decode_transfer_log(log)
        amount = from_minor_units(value, token.decimals)
        events[log.block_number, log.transaction_index].add_transfer(
            Transfer(
                log.transaction_hash, log.log_index, token.id, sender, recipient, amount
            )
        )
    return [events[position] for position in sorted(events)]
