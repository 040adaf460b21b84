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
    accounts = get_open_accounts(user.id)
    for capability in list_capabilities(user.id):
        is_bank_rail = capability.rail.type is not RailType.CRYPTO
        if (
            is_bank_rail
            and capability.is_incoming
            and capability.currency not in accounts
        ):
            enqueue_message(
                open_fiat_account, user.id, capability.currency, capability.rail_code
            )


@register_handler
def open_fiat_account(user_id: UUID, currency: str, rail: str) -> None:
    user = get_user(user_id)
    if user.deleted_at:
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

    lock_user(user_id)
    if user.deleted_at or currency in get_open_accounts(user_id):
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
