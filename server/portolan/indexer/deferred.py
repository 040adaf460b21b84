"""Finalized transfers that may be a payout or a refund, which only the partner can tell.

While it is unreachable they are stored with the cursor and left out of the ledger, so that
indexing continues and no money is counted twice.
"""

from collections.abc import Iterable
from decimal import Decimal
from typing import Any

from pydantic import TypeAdapter

from portolan.wallets.transfers import Transfer

TRANSFER_ADAPTER = TypeAdapter(Transfer)


def serialize_transfers(transfers: Iterable[Transfer]) -> list[dict[str, Any]]:
    return [TRANSFER_ADAPTER.dump_python(item, mode="json") for item in transfers]


def deserialize_transfers(values: Iterable[dict[str, Any]]) -> list[Transfer]:
    return [TRANSFER_ADAPTER.validate_python(item) for item in values]


def exclude_transfers(
    balances: dict[str, Decimal], transfers: Iterable[Transfer]
) -> dict[str, Decimal]:
    """Return balances, which are by address, as they would be without transfers."""
    result = dict(balances)
    for transfer in transfers:
        if transfer.sender in result:
            result[transfer.sender] += transfer.amount
        if transfer.recipient in result:
            result[transfer.recipient] -= transfer.amount
    return result
