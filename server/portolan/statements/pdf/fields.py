"""The holder, account and date fields that the PDFs share."""

from datetime import date, datetime
from textwrap import wrap
from zoneinfo import ZoneInfo

import pycountry
from sqlalchemy import select

from portolan.accounts.models import FiatAccount
from portolan.assets.networks import MAINNETS
from portolan.core.database import db
from portolan.ledger.models import AccountKind, LedgerAccount
from portolan.statements.descriptions import join_parts
from portolan.statements.pdf.document import Fields
from portolan.users.models import User
from portolan.wallets.models import Wallet


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_timestamp(timestamp: datetime, user: User) -> str:
    local_time = timestamp.astimezone(ZoneInfo(user.time_zone))
    return f"{format_date(local_time)}, {local_time:%H:%M}"


def format_iban(iban: str | None) -> str:
    return " ".join(wrap(iban or "", 4))


def format_address(
    address_line: str | None, city: str | None, country_code: str | None
) -> str:
    names = dict(pycountry.countries.get(alpha_2=country_code or "") or {})
    country = names.get("common_name") or names.get("name") or country_code
    return join_parts(", ", address_line, city, country)


def get_network_name(network_id: str | None) -> str | None:
    return MAINNETS[network_id].name if network_id else None


def build_account_fields(user: User, account: LedgerAccount) -> Fields:
    if account.kind is AccountKind.FIAT:
        return build_fiat_fields(user, account)
    return build_wallet_fields(user, account)


def build_fiat_fields(user: User, account: LedgerAccount) -> Fields:
    details = db.session.get_one(FiatAccount, account.id)
    return {
        "Account holder": details.holder_name,
        "Address": format_address(user.address_line, user.city, user.country),
        "Currency": f"{account.asset.name} ({account.asset_id})",
        "IBAN": format_iban(details.iban),
        "Account number": details.account_number,
        "BIC": details.bic,
        "SWIFT code": details.swift,
    }


def build_wallet_fields(user: User, account: LedgerAccount) -> Fields:
    wallet = get_account_wallet(account)
    # Anyone can watch any address, so a document must not name the user as its holder.
    holder = (
        {"Prepared for": user.holder_name, "Holder": "Not verified (watch-only wallet)"}
        if wallet.proven_at is None
        else {"Holder": user.holder_name}
    )
    asset_label = "Vault" if account.kind is AccountKind.VAULT else "Asset"
    return {
        **holder,
        asset_label: account.asset.name,
        "Network": get_network_name(account.asset.network),
        "Wallet address": wallet.address,
    }


def get_account_wallet(account: LedgerAccount) -> Wallet:
    """Return the wallet that was connected when account was opened. It may be removed."""
    return db.session.scalars(
        select(Wallet)
        .where(
            Wallet.user_id == account.user_id, Wallet.connected_at <= account.created_at
        )
        .order_by(Wallet.connected_at.desc())
        .limit(1)
    ).one()
