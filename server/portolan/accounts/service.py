from collections.abc import Sequence

from sqlalchemy import select

from portolan.accounts.models import FiatAccount
from portolan.accounts.schemas import AccountBalance, BankDetails, FiatAccountResponse
from portolan.capabilities.models import RailType
from portolan.capabilities.service import can_send, list_capabilities
from portolan.core.database import db
from portolan.core.errors import NotFoundError
from portolan.core.events import publish_change
from portolan.ledger.models import AccountStatus, LedgerAccount
from portolan.ledger.service import get_open_accounts
from portolan.users.models import User


def describe_fiat_accounts(
    user: User, balances: Sequence[AccountBalance]
) -> list[FiatAccountResponse]:
    """Add bank details and rails to the fiat accounts among balances."""
    fiat_accounts = db.session.scalars(
        select(FiatAccount).where(FiatAccount.user_id == user.id)
    )
    bank_details = {
        account.id: BankDetails.model_validate(account) for account in fiat_accounts
    }
    bank_capabilities = [
        item
        for item in list_capabilities(user.id)
        if item.rail.type is not RailType.CRYPTO
    ]
    responses = []
    for balance in balances:
        if balance.id in bank_details:
            capabilities = [
                item for item in bank_capabilities if item.currency == balance.asset.id
            ]
            responses.append(
                FiatAccountResponse(
                    **dict(balance),
                    **dict(bank_details[balance.id]),
                    incoming_rails=[
                        item.rail_code for item in capabilities if item.is_incoming
                    ],
                    outgoing_rails=[
                        item.rail_code for item in capabilities if can_send(user, item)
                    ],
                )
            )
    return responses


def set_account_status(
    user: User, asset_id: str, status: AccountStatus
) -> LedgerAccount:
    """Freeze or unfreeze an account. The caller holds the user's lock."""
    accounts = {key.lower(): item for key, item in get_open_accounts(user.id).items()}
    account = accounts.get(asset_id.lower())
    if account is None:
        raise NotFoundError("account", asset_id)
    account.status = status
    publish_change(user.id, "Accounts", "Overview")
    return account
