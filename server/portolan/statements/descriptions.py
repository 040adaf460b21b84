"""The wording and number formats that documents share."""

from decimal import Decimal

from portolan.ledger.models import EntryType
from portolan.statements.rows import StatementRow
from portolan.transactions.models import TransactionKind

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
    if row.currency == exchange.from_asset:
        amount, asset_id = exchange.amount_out, exchange.to_asset
        is_shares = row.kind == TransactionKind.VAULT_DEPOSIT
    else:
        amount, asset_id = exchange.amount_in, exchange.from_asset
        is_shares = row.kind == TransactionKind.VAULT_WITHDRAW
    text = (
        f"{format_number(amount)} shares"
        if is_shares
        else format_money(amount, asset_id)
    )
    return f"{describe_kind(row)} ({text})"


def join_parts(separator: str, *parts: str | None) -> str:
    return separator.join(part for part in parts if part)
