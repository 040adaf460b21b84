"""The supplier rules that span several fields or depend on the enabled assets and rails."""

from sqlalchemy import select

from portolan.assets.models import AssetKind
from portolan.assets.service import get_enabled_assets
from portolan.capabilities.models import Rail, RailType
from portolan.core.database import db
from portolan.core.errors import FieldError, ValidationFailedError
from portolan.core.text import fold_text
from portolan.suppliers.bank_details import MAX_NAME_LENGTH, transliterate_text
from portolan.suppliers.models import PaymentMethod
from portolan.suppliers.schemas import SupplierDetails

DEFAULT_STABLECOINS = {"USD": "USDC", "EUR": "EURC"}


class SupplierValidator:
    """Loads the reference data once, so that an import validates its rows without queries."""

    def __init__(self) -> None:
        self.assets = get_enabled_assets()
        self.local_rails = db.session.scalars(
            select(Rail).where(Rail.type == RailType.LOCAL)
        ).all()
        self.fiat_currencies = {
            asset.symbol: asset.peg_currency or asset.id
            for asset in self.assets.values()
            if asset.kind is AssetKind.FIAT or asset.peg_currency
        }

    def build_columns(self, details: SupplierDetails) -> dict[str, object]:
        """Return the Supplier columns for details, or raise an error for each invalid field."""
        fiat_currency = self.fiat_currencies.get(details.currency)
        if fiat_currency is None:
            raise FieldError(
                "currency",
                "currency_unsupported",
                f"{details.currency} is not a currency or a stablecoin",
            )
        has_bank = (
            details.method is PaymentMethod.BANK
            or details.iban
            or details.account_number
        )
        has_wallet = details.method is PaymentMethod.CRYPTO or details.address
        stablecoin = details.stablecoin or DEFAULT_STABLECOINS.get(
            details.currency, details.currency
        )

        errors = self.find_bank_errors(details, fiat_currency) if has_bank else {}
        if has_wallet:
            errors |= self.find_wallet_errors(details, fiat_currency, stablecoin)
        if errors:
            raise ValidationFailedError(f"invalid supplier fields: {errors}", errors)
        return {
            field: getattr(details, field) for field in SupplierDetails.model_fields
        } | {
            "search_text": fold_text(details.name),
            "bank_asset_id": fiat_currency if has_bank else None,
            "network": details.network if has_wallet else None,
            "stablecoin": stablecoin if has_wallet else None,
        }

    def find_bank_errors(
        self, details: SupplierDetails, fiat_currency: str
    ) -> dict[str, str]:
        errors = {}
        bank_name = transliterate_text(details.name)
        if not 0 < len(bank_name) <= MAX_NAME_LENGTH:
            errors["name"] = "too_long" if bank_name else "required"
        if not details.iban and not details.account_number:
            return errors | {"iban": "required"}
        if details.iban and details.account_number:
            errors["accountNumber"] = "conflicts_with_iban"
        if not any(
            rail.supports_currency(fiat_currency) and rail.reaches_iban(details.iban)
            for rail in self.local_rails
        ):
            errors |= {
                field: "required"
                for field in ("swift", "city")
                if not getattr(details, field)
            }
        return errors

    def find_wallet_errors(
        self, details: SupplierDetails, fiat_currency: str, stablecoin: str
    ) -> dict[str, str]:
        if not details.address or not details.network:
            return {
                field: "required"
                for field in ("address", "network")
                if not getattr(details, field)
            }
        if any(asset.contract == details.address for asset in self.assets.values()):
            return {"address": "address_is_contract"}
        if all(asset.network != details.network for asset in self.assets.values()):
            return {"network": "network_unsupported"}
        if (
            self.fiat_currencies.get(stablecoin) != fiat_currency
            or stablecoin == fiat_currency
        ):
            field = "stablecoin" if details.stablecoin else "currency"
            return {field: "stablecoin_mismatch"}
        if f"{stablecoin}:{details.network}" not in self.assets:
            return {"network": "stablecoin_not_on_network"}
        return {}
