"""All simulated partners, and the controls that the control API and the tests share."""

from collections.abc import Mapping
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from dev.chains.local_chain import LocalChain
from dev.sandbox.accounts import Accounts, EntryRecord
from dev.sandbox.config import SandboxConfig
from dev.sandbox.errors import RefusalError
from dev.sandbox.market import Market, check_amount, get_network, get_symbol
from dev.sandbox.orders import ExpectedDeposit, OrderRecord, Orders
from dev.sandbox.store import Record, RecordT, Store
from dev.sandbox.transfers import TransferRecord, Transfers
from dev.sandbox.verifications import VerificationRecord, Verifications
from dev.sandbox.webhooks import WebhookQueue
from portolan.core.clock import get_now
from portolan.partners.conversion import OrderStatus
from portolan.partners.fiat import Party, TransferStatus
from portolan.partners.verification import VerificationStatus


class HoldRecord(Record):
    """Excludes the record with this ID from complete_pending."""


class Sandbox:
    def __init__(self, store: Store, chains: Mapping[str, LocalChain]) -> None:
        self.store = store
        self.chains = chains
        self.config = SandboxConfig()
        self.webhooks = WebhookQueue(store, self.config)
        self.market = Market(store, self.config)
        self.accounts = Accounts(store, self.webhooks)
        self.transfers = Transfers(store, self.webhooks, self.market, self.accounts)
        self.verifications = Verifications(store, self.webhooks)
        self.orders = Orders(store, self.webhooks, self.market, self.accounts, chains)

    def set_verification_status(
        self, email: str, status: str, reason: str | None = None
    ) -> VerificationRecord:
        with self.store.begin_transaction():
            verification = self.verifications.get_latest_verification(email)
            return self.verifications.set_status(
                verification, VerificationStatus(status), reason
            )

    def create_deposit(
        self,
        account: str,
        amount: Decimal | str,
        sender_name: str,
        reference: str = "",
        rail: str | None = None,
    ) -> EntryRecord:
        """Credit the account with this IBAN or account number."""
        with self.store.begin_transaction():
            account_record = self.accounts.get_account_by_number(account)
            entry = EntryRecord(
                account_id=account_record.id,
                rail=rail or account_record.request.rail,
                amount=Decimal(amount),
                sender=Party(name=sender_name),
                reference=reference,
            )
            return self.accounts.credit_entry(entry)

    def get_balance(self, account: str) -> Decimal:
        """Return the balance of the account with this IBAN or account number."""
        with self.store.begin_transaction():
            return self.accounts.get_account_by_number(account).balance

    def set_transfer_status(
        self,
        transaction_id: UUID | str,
        status: str,
        amount: Decimal | str | None = None,
        reason: str | None = None,
    ) -> TransferRecord | OrderRecord:
        """Set the status of a transfer or an order. amount applies to a return."""
        self.poll_deposits()
        with self.store.begin_transaction():
            if order := self.store.find_record(OrderRecord, transaction_id):
                if status == TransferStatus.RETURNED:
                    raise RefusalError("transition_invalid")
                return self.orders.set_status(order, OrderStatus(status), reason)
            transfer = self.store.get_record(TransferRecord, transaction_id)
            amount = None if amount is None else Decimal(amount)
            return self.transfers.set_status(
                transfer, TransferStatus(status), amount, reason
            )

    def list_transfers(self) -> list[TransferRecord]:
        """Return every bank transfer and voided key, grouped by status."""
        with self.store.begin_transaction():
            return [
                transfer
                for status in TransferStatus
                for transfer in self.store.list_records(
                    TransferRecord, "status", status
                )
            ]

    def list_orders(self) -> list[OrderRecord]:
        """Return every conversion order and voided key, grouped by status."""
        with self.store.begin_transaction():
            return [
                order
                for status in OrderStatus
                for order in self.store.list_records(OrderRecord, "status", status)
            ]

    def send_from_faucet(self, address: str, asset: str, amount: Decimal | str) -> str:
        """Return the hash of the transfer."""
        chain = self.chains.get(get_network(asset))
        if chain is None or asset not in chain.asset_ids:
            raise RefusalError("asset_not_supported")
        check_amount(Decimal(amount), asset)
        return chain.send_asset(address, get_symbol(asset), amount)

    def poll_deposits(self) -> None:
        with self.store.begin_transaction():
            for deposit in self.store.list_records(
                ExpectedDeposit, "status", "pending"
            ):
                self.orders.poll_deposit(deposit)
                # A later error must not roll back the record of an on-chain refund.
                self.store.connection.commit()

    def hold_record(self, record_id: UUID | str) -> None:
        """Keep a verification, transfer or order pending until its status is set."""
        with self.store.begin_transaction():
            self.store.save_record(HoldRecord(id=str(record_id)))

    def complete_pending(self, min_age: timedelta = timedelta(0)) -> None:
        """Complete the pending verifications, transfers and funded orders."""
        self.poll_deposits()
        with self.store.begin_transaction():
            for verification in self.list_due_records(
                VerificationRecord, "pending", min_age
            ):
                self.verifications.set_status(verification, VerificationStatus.VERIFIED)
            for transfer in self.list_due_records(
                TransferRecord, "processing", min_age
            ):
                self.transfers.set_status(transfer, TransferStatus.COMPLETED)
            for order in self.list_due_records(OrderRecord, "processing", min_age):
                self.orders.set_status(order, OrderStatus.COMPLETED)
                self.store.connection.commit()

    def list_due_records(
        self, record_type: type[RecordT], status: str, min_age: timedelta
    ) -> list[RecordT]:
        return [
            record
            for record in self.store.list_records(record_type, "status", status)
            if get_now() - record.created_at >= min_age
            and not self.store.find_record(HoldRecord, record.id)
        ]
