"""Matches the recipients of imported rows to suppliers. It never changes a saved supplier."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID, uuid4

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.error_handlers import convert_validation_error
from portolan.core.errors import FieldError, ValidationFailedError
from portolan.core.events import publish_change
from portolan.core.text import fold_text
from portolan.suppliers.models import PaymentMethod, Supplier
from portolan.suppliers.schemas import Destination, SupplierDetails
from portolan.suppliers.service import get_address_ends, select_suppliers
from portolan.suppliers.validation import SupplierValidator

Recipient = Mapping[str, str]
"""The unvalidated fields of RecipientFields."""

FIAT_CODE_LENGTH = 3


class SupplierMatcher:
    def __init__(self, user_id: UUID) -> None:
        self.user_id = user_id
        self.validator = SupplierValidator()
        self.saved_by_id = {
            item.id: item for item in db.session.scalars(select_suppliers(user_id))
        }
        self.saved_by_name: defaultdict[str, list[Supplier]] = defaultdict(list)
        self.saved_addresses: defaultdict[str, set[str]] = defaultdict(set)
        for supplier in self.saved_by_id.values():
            self.saved_by_name[supplier.search_text].append(supplier)
            if supplier.address:
                self.saved_addresses[get_address_ends(supplier.address)].add(
                    supplier.address
                )
        self.new_suppliers: dict[tuple[object, ...], Supplier] = {}

    def resolve_supplier(
        self, recipient: Recipient, supplier_id: UUID | None = None
    ) -> Supplier:
        """Return the saved supplier or an unsaved new one, or raise ValidationFailedError."""
        if supplier_id:
            return self.get_selected_supplier(supplier_id, recipient["currency"])
        try:
            destination = Destination(
                **{field: recipient[field] for field in Destination.model_fields}
            )
            if not (
                destination.iban or destination.account_number or destination.address
            ):
                return self.get_supplier_by_name(recipient)
            return self.find_saved_supplier(
                recipient, destination
            ) or self.build_supplier(recipient, destination)
        except ValidationError as error:
            raise convert_validation_error(error) from error

    def is_new(self, supplier: Supplier) -> bool:
        return supplier.id not in self.saved_by_id

    def save_new_suppliers(self) -> None:
        db.session.add_all(self.new_suppliers.values())
        db.session.flush()
        publish_change(self.user_id, "Suppliers")

    def get_selected_supplier(self, supplier_id: UUID, currency: str) -> Supplier:
        supplier = self.saved_by_id.get(supplier_id)
        if supplier is None:
            raise FieldError(
                "name", "supplier_unknown", f"supplier_id={supplier_id} is deleted"
            )
        if not self.accepts_currency(supplier, currency):
            raise FieldError(
                "currency",
                "differs_from_saved",
                f"supplier_id={supplier_id} takes {supplier.currency}",
            )
        return supplier

    def get_supplier_by_name(self, recipient: Recipient) -> Supplier:
        suppliers = (
            self.list_candidates(recipient)
            or self.saved_by_name[fold_text(recipient["name"])]
        )
        if len(suppliers) != 1:
            raise FieldError(
                "name",
                "supplier_ambiguous" if suppliers else "supplier_unknown",
                f"the row has no account, and {len(suppliers)} suppliers have its name",
            )
        return self.get_selected_supplier(suppliers[0].id, recipient["currency"])

    def find_saved_supplier(
        self, recipient: Recipient, destination: Destination
    ) -> Supplier | None:
        """A known name with another account is the pattern of invoice fraud, so it is an error."""
        differing_fields: list[str] = []
        for supplier in self.list_candidates(recipient):
            differing_fields = list_differing_fields(supplier, destination)
            if not differing_fields:
                return supplier
        if differing_fields:
            raise ValidationFailedError(
                f"fields={differing_fields} differ from the saved supplier",
                {to_camel(field): "differs_from_saved" for field in differing_fields},
            )
        return None

    def list_candidates(self, recipient: Recipient) -> list[Supplier]:
        return [
            supplier
            for supplier in self.saved_by_name[fold_text(recipient["name"])]
            if self.accepts_currency(supplier, recipient["currency"])
        ]

    def accepts_currency(self, supplier: Supplier, currency: str) -> bool:
        fiat_currency = self.validator.fiat_currencies.get(supplier.currency)
        return currency in ("", supplier.currency, supplier.stablecoin, fiat_currency)

    def build_supplier(
        self, recipient: Recipient, destination: Destination
    ) -> Supplier:
        """Rows with the same name, currency and destination share one new supplier."""
        details = SupplierDetails.model_validate(
            {field: value for field, value in recipient.items() if value}
            | {"method": infer_method(recipient) or PaymentMethod.BANK}
        )
        columns = self.validator.build_columns(details)
        if details.address:
            self.check_no_similar_address(details.address)
        key = (columns["search_text"], details.currency, *dict(destination).values())
        if key not in self.new_suppliers:
            self.new_suppliers[key] = Supplier(
                id=uuid4(),
                user_id=self.user_id,
                version=1,
                updated_at=get_now(),
                **columns,
            )
        return self.new_suppliers[key]

    def check_no_similar_address(self, address: str) -> None:
        if self.saved_addresses[get_address_ends(address)] - {address}:
            raise FieldError(
                "address", "similar_address", f"{address} resembles a saved address"
            )


def list_differing_fields(supplier: Supplier, destination: Destination) -> list[str]:
    # An IBAN alone identifies an account, and files write the BIC with or without its branch.
    ignored_field = "swift" if destination.iban else None
    return [
        field
        for field, value in destination
        if value and field != ignored_field and value != getattr(supplier, field)
    ]


def infer_method(recipient: Recipient) -> PaymentMethod | None:
    """Return the method that the row's own fields require, if they require one."""
    has_bank_account = bool(recipient["iban"] or recipient["account_number"])
    if not recipient["address"]:
        return PaymentMethod.BANK if has_bank_account else None
    is_stablecoin = len(recipient["currency"]) > FIAT_CODE_LENGTH
    return PaymentMethod.CRYPTO if is_stablecoin or not has_bank_account else None
