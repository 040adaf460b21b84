from portolan.accounts.schemas import AccountBalance
from portolan.assets.schemas import AssetResponse
from portolan.assets.service import get_asset
from portolan.core.money import ZERO
from portolan.ledger.service import get_open_accounts
from portolan.rates.service import PriceTable
from portolan.transactions.reservations import get_reserved_amounts
from portolan.users.models import User


def list_balances(user: User, prices: PriceTable) -> list[AccountBalance]:
    """Return the spendable balance and value of every fiat, wallet and vault account."""
    display_currency = get_asset(user.display_currency)
    reserved_amounts = get_reserved_amounts(user.id)
    balances = []
    for asset_id, account in get_open_accounts(user.id).items():
        balance = account.asset.round_amount(
            max(account.balance - reserved_amounts[asset_id], ZERO)
        )
        balances.append(
            AccountBalance(
                id=account.id,
                kind=account.kind,
                status=account.status,
                asset=AssetResponse.model_validate(account.asset),
                balance=balance,
                value=prices.convert_amount(balance, asset_id, display_currency),
                is_price_stale=prices.is_stale(asset_id, display_currency.id),
            )
        )
    return balances
