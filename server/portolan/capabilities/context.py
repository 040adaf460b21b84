from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from functools import cached_property

from portolan.assets.models import Asset, AssetKind
from portolan.assets.service import get_enabled_assets
from portolan.capabilities.limits import DailyUsage, load_daily_usage
from portolan.capabilities.models import Capability
from portolan.capabilities.service import list_capabilities
from portolan.ledger.models import LedgerAccount
from portolan.ledger.service import get_open_accounts
from portolan.rates.service import PriceTable, load_price_table
from portolan.transactions.reservations import get_reserved_amounts
from portolan.users.models import User


class MemberContext:
    """What decides what a user may do, each part loaded once, on first use.

    It is a snapshot: after lock_user, create a new one.
    """

    def __init__(self, user: User) -> None:
        self.user = user

    @cached_property
    def assets(self) -> dict[str, Asset]:
        return get_enabled_assets()

    @cached_property
    def prices(self) -> PriceTable:
        return load_price_table()

    @cached_property
    def accounts(self) -> dict[str, LedgerAccount]:
        return get_open_accounts(self.user.id)

    @cached_property
    def capabilities(self) -> Sequence[Capability]:
        return list_capabilities(self.user.id)

    @cached_property
    def daily_usage(self) -> DailyUsage:
        return load_daily_usage(self.user)

    @cached_property
    def reserved_amounts(self) -> defaultdict[str, Decimal]:
        return get_reserved_amounts(self.user.id)

    def list_held_assets(self, kind: AssetKind) -> list[Asset]:
        return [
            account.asset
            for account in self.accounts.values()
            if account.asset.kind is kind
        ]

    def is_asset_available(self, asset_id: str) -> bool:
        """Return whether the user's country may buy the asset or pay in it."""
        account = self.accounts.get(asset_id)
        asset = account.asset if account else self.assets[asset_id]
        return self.user.country not in asset.disabled_countries

    def get_spendable_balance(self, asset_id: str) -> Decimal:
        account = self.accounts.get(asset_id)
        if account is None:
            return Decimal(0)
        # A fiat account is debited at confirmation, so nothing reserves it.
        if account.asset.kind is AssetKind.FIAT:
            return account.balance
        return account.balance - self.reserved_amounts[asset_id]

    def find_capability(
        self, rail: str | None, currency: str | None
    ) -> Capability | None:
        return next(
            (
                item
                for item in self.capabilities
                if (item.rail_code, item.currency) == (rail, currency)
            ),
            None,
        )

    def find_crypto_capability(self, rail: str, *assets: Asset) -> Capability | None:
        """Find an outgoing capability that names one of assets, or else one in a fiat currency."""
        currencies = [asset.symbol for asset in assets]
        currencies += [
            asset.id for asset in self.assets.values() if asset.kind is AssetKind.FIAT
        ]
        candidates = (self.find_capability(rail, currency) for currency in currencies)
        return next((item for item in candidates if item and item.is_outgoing), None)
