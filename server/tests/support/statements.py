"""Generates and parses statements, and posts the entries that they show."""

import csv
import io
from decimal import Decimal

from pypdf import PdfReader

from portolan.assets.service import get_asset
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.ledger.models import AccountKind, EntryType
from portolan.ledger.service import open_ledger_account, post_ledger_entries
from portolan.transactions.models import (
    Channel,
    Direction,
    Transaction,
    TransactionKind,
)
from portolan.transactions.service import add_debited_transaction
from portolan.wallets.models import Wallet
from tests.support.factories import get_fiat_account
from tests.support.outbox import process_outbox

WALLET_ADDRESS = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed"
RECIPIENT_ADDRESS = "0xfB6916095ca1df60bB79Ce92cE3Ea74c37c5d359"
TX_HASH = "0x" + "ab12" * 16


def request_statement(member, file_format="csv", period=None, account=None):
    """Return the response. The defaults are today and the EUR account."""
    from_date, to_date = period or [member.user.get_current_date()] * 2
    body = {
        "accountId": (account or get_fiat_account(member.user)).id,
        "from": str(from_date),
        "to": str(to_date),
        "format": file_format,
    }
    return member.client.post("/statements", json=body)


def export_statement(member, file_format, **options):
    response = request_statement(member, file_format, **options)
    assert response.status_code == 202, response.json
    process_outbox()
    return member.client.get(f"/statements/{response.json['id']}/file").data


def export_rows(member, file_format="csv", **options):
    text = export_statement(member, file_format, **options).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


def get_cells(row, *columns):
    return [row[column] for column in columns]


def extract_page_texts(pdf_data):
    pages = PdfReader(io.BytesIO(pdf_data)).pages
    return [" ".join(page.extract_text().split()) for page in pages]


def open_wallet_account(user, asset_id, balance, is_watch_only=False):
    """Connect a wallet that holds balance, without a chain."""
    proven_at = None if is_watch_only else get_now()
    db.session.add(Wallet(user_id=user.id, address=WALLET_ADDRESS, proven_at=proven_at))
    db.session.flush()
    account = open_ledger_account(user.id, AccountKind.WALLET, get_asset(asset_id))
    post_ledger_entries(user, account.id, EntryType.OPENING_BALANCE, Decimal(balance))
    db.session.commit()
    return account


def post_wallet_send(user, account, amount):
    transaction = Transaction(
        kind=TransactionKind.ONCHAIN_SEND,
        direction=Direction.OUT,
        channel=Channel.WALLET,
        account_id=account.id,
        amount=Decimal(amount),
        currency=account.asset_id,
        amount_out=Decimal(amount),
        currency_out=account.asset_id,
        counterparty={"address": RECIPIENT_ADDRESS, "network": account.asset.network},
        reference="",
        tx_hash=TX_HASH,
    )
    add_debited_transaction(user, transaction)
    db.session.commit()
    return transaction
