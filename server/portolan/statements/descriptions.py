"""The wording and number formats that documents share."""

from decimal import Decimal

from portolan.ledger.models import EntryType
from portolan.statements.rows import StatementRow

KIND_LABELS = {
    "incoming": "Incoming transfer",
    "payment": "Payment",
    "conversion": "Conversion",
    "onchain_send": "Sent on-chain",
    "onchain_receive": "Received on-chain",
    "vault_deposit": "Vault deposit",
    "vault_withdraw": "Vault withdrawal",
    "reversal": "Reversal",
    "network_fee": "Network fee",
    "opening_balance": "Balance when connected",
    "wallet_removal": "Balance when removed",
    "adjustment": "Adjustment to the on-chain balance",
}


def format_number(value: Decimal, min_decimals: int = 0) -> str:
    """Group thousands and drop trailing zeros beyond min_decimals. Never rounds."""
    integer, _, fraction = f"{value:,f}".partition(".")
    fraction = fraction.rstrip("0").ljust(min_decimals, "0")
    return f"{integer}.{fraction}" if fraction else integer


def format_money(amount: Decimal, asset_id: str) -> str:
    symbol, _, network = asset_id.partition(":")
    return f"{format_number(amount, 2) if network else format(amount, ',f')} {symbol}"


def describe_kind(row: StatementRow) -> str:
    if row.entry_type is EntryType.RETURN:
        return "Returned payment"
    if row.entry_type is EntryType.REFUND:
        return "Refund"
    return KIND_LABELS[row.kind]


def describe_row(row: StatementRow) -> str:
    """Return the row's kind and, for an exchange, the amount in the other asset."""
    exchange = row.exchange
    if exchange is None:
        return describe_kind(row)
    share_assets = {
        "vault_deposit": exchange.to_asset,
        "vault_withdraw": exchange.from_asset,
    }
    if exchange.other_asset == share_assets.get(row.kind):
        other_side = f"{format_number(exchange.other_amount)} shares"
    else:
        other_side = format_money(exchange.other_amount, exchange.other_asset)
    return f"{describe_kind(row)} ({other_side})"


def join_parts(separator: str, *parts: str | None) -> str:
    return separator.join(part for part in parts if part)
