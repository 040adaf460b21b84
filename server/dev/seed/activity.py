"""What a sample member does with bank accounts, through the server's services."""

from typing import Any
from uuid import UUID

from dev.sandbox.service import Sandbox
from dev.seed import members
from dev.seed.sample_data import IDENTITIES
from dev.seed.tasks import process_pending_work
from portolan.auth.devices import list_devices
from portolan.payments.quoting import create_quote
from portolan.payments.service import create_payment
from portolan.quotes.builder import QuoteContext
from portolan.quotes.schemas import QuoteRequest
from portolan.suppliers.schemas import SupplierRequest
from portolan.suppliers.service import create_supplier
from portolan.users.models import UserType


class SampleMember:
    def __init__(self, sandbox: Sandbox, email: str, user_type: UserType) -> None:
        self.sandbox = sandbox
        self.user, _ = members.sign_up_member(email, user_type)
        self.device_id = list_devices(self.user.id)[0].id
        self.supplier_ids: dict[str, UUID] = {}
        members.submit_identity(self.user, IDENTITIES[user_type])
        members.approve_member(self.user)
        members.enable_all_rails(self.user)

    def add_supplier(self, supplier: SupplierRequest) -> None:
        self.supplier_ids[supplier.name] = create_supplier(self.user.id, supplier).id

    def receive_deposit(
        self, amount: str, currency: str, sender_name: str, reference: str
    ) -> None:
        account = members.get_fiat_account(self.user, currency)
        number = str(account.iban or account.account_number)
        self.sandbox.create_deposit(number, amount, sender_name, reference)
        process_pending_work(self.sandbox)

    def confirm_quote(self, **quote_fields: Any) -> UUID:
        """Quote, confirm and dispatch a transaction, and return its ID."""
        quote = create_quote(
            QuoteContext(self.user, self.device_id), QuoteRequest(**quote_fields)
        )
        transaction = create_payment(self.user.id, quote.id)
        process_pending_work(self.sandbox)
        return transaction.id

    def set_outcome(
        self, transaction_id: UUID, status: str, amount: str | None = None
    ) -> None:
        self.sandbox.set_transfer_status(transaction_id, status, amount)
        process_pending_work(self.sandbox)

    def start_payment(
        self,
        supplier: SupplierRequest,
        amount: str,
        reference: str,
        source: str | None = None,
    ) -> UUID:
        return self.confirm_quote(
            kind="payment",
            from_asset=source or supplier.currency,
            to_asset=supplier.currency,
            amount_out=amount,
            supplier_id=self.supplier_ids[supplier.name],
            reference=reference,
        )

    def pay_supplier(
        self,
        supplier: SupplierRequest,
        amount: str,
        reference: str,
        source: str | None = None,
    ) -> UUID:
        transaction_id = self.start_payment(supplier, amount, reference, source)
        self.set_outcome(transaction_id, "completed")
        return transaction_id

    def convert_currency(self, amount: str, source: str, target: str) -> None:
        transaction_id = self.confirm_quote(
            kind="conversion", from_asset=source, to_asset=target, amount_in=amount
        )
        self.set_outcome(transaction_id, "completed")
