"""Opens an account at the partner for each incoming bank capability of a verified user."""

from uuid import UUID, uuid5

from portolan.accounts.models import FiatAccount
from portolan.assets.service import get_asset
from portolan.capabilities.models import RailType
from portolan.capabilities.service import list_capabilities
from portolan.core.database import db
from portolan.core.events import publish_change
from portolan.ledger.models import AccountKind
from portolan.ledger.service import get_open_accounts, open_ledger_account
from portolan.outbox.service import enqueue_message, register_handler
from portolan.partners.fiat import AccountRequest, Party
from portolan.partners.registry import get_partners
from portolan.users.models import KycStatus, User
from portolan.users.service import get_user, lock_user


def request_missing_accounts(user: User) -> None:
    if user.kyc_status is not KycStatus.VERIFIED:
        return
    currencies = set(get_open_accounts(user.id))
    capabilities = [
        item
        for item in list_capabilities(user.id)
        if item.is_incoming and item.rail.type is not RailType.CRYPTO
    ]
    # A currency has one account. A local rail has priority, because it needs an IBAN.
    capabilities.sort(key=lambda item: item.rail.type is not RailType.LOCAL)
    for item in capabilities:
        if item.currency not in currencies:
            currencies.add(item.currency)
            enqueue_message(open_fiat_account, user.id, item.currency, item.rail_code)


def is_account_needed(user: User, currency: str) -> bool:
    return not user.deleted_at and currency not in get_open_accounts(user.id)


@register_handler
def open_fiat_account(user_id: UUID, currency: str, rail: str) -> None:
    user = get_user(user_id)
    if not is_account_needed(user, currency):
        return
    holder = Party(
        name=user.holder_name,
        country=user.country,
        city=user.city,
        address_line=user.address_line,
    )
    partner_account = get_partners().fiat.open_account(
        uuid5(user_id, currency),
        AccountRequest(holder=holder, currency=currency, rail=rail),
    )

    if not is_account_needed(lock_user(user_id), currency):
        return
    db.session.add(
        FiatAccount(
            ledger_account=open_ledger_account(
                user_id, AccountKind.FIAT, get_asset(currency)
            ),
            user_id=user_id,
            currency=currency,
            rail=rail,
            holder_name=holder.name,
            iban=partner_account.iban,
            bic=partner_account.bic,
            account_number=partner_account.account_number,
            swift=partner_account.swift,
            partner_ref=partner_account.id,
        )
    )
    publish_change(user_id, "Accounts", "Overview", "Profile", "Suppliers")
