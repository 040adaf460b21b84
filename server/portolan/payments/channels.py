"""The parts of quoting and confirming that differ between channels."""

from collections.abc import Callable
from dataclasses import dataclass

from portolan.assets.models import Asset, AssetKind
from portolan.bank_transfers.quoting import complete_bank_quote
from portolan.bank_transfers.service import start_bank_transfer
from portolan.conversions.quoting import complete_conversion_quote
from portolan.conversions.service import start_conversion
from portolan.quotes.builder import QuoteContext
from portolan.quotes.models import Quote
from portolan.quotes.schemas import QuoteKind, QuoteRequest
from portolan.transactions.models import Channel, Transaction
from portolan.users.models import User
from portolan.vaults.quoting import complete_vault_quote
from portolan.vaults.settlement import start_vault_transaction
from portolan.wallets.quoting import complete_wallet_quote
from portolan.wallets.steps import start_wallet_transaction


@dataclass(frozen=True)
class ChannelHandler:
    complete_quote: Callable[[QuoteContext, Quote, QuoteRequest], None]
    """Sets a draft's amounts, capability and arrival estimate. May call partners and chains."""
    start_transaction: Callable[[User, Quote, Transaction], None]
    """Stores the transaction and starts its execution. Runs under the user's lock."""


CHANNEL_HANDLERS = {
    Channel.BANK: ChannelHandler(complete_bank_quote, start_bank_transfer),
    Channel.CONVERSION: ChannelHandler(complete_conversion_quote, start_conversion),
    Channel.VAULT: ChannelHandler(complete_vault_quote, start_vault_transaction),
    Channel.WALLET: ChannelHandler(complete_wallet_quote, start_wallet_transaction),
}


def select_channel(kind: QuoteKind, source: Asset, target: Asset) -> Channel:
    if kind in ("vault_deposit", "vault_withdraw"):
        return Channel.VAULT
    if kind == "payment" and target.kind is AssetKind.FIAT:
        return Channel.BANK
    if kind == "onchain_send" or (kind == "payment" and source.id == target.id):
        return Channel.WALLET
    return Channel.CONVERSION
