"""The partner that holds the named accounts and makes bank transfers."""

from enum import StrEnum, auto
from typing import Literal, Protocol
from uuid import UUID

from portolan.core.schemas import StrictAmount
from portolan.partners.http import PartnerClient, PartnerModel, Price

Charges = Literal["SHA", "OUR"]


class Party(PartnerModel):
    name: str
    country: str | None = None
    city: str | None = None
    address_line: str | None = None
    iban: str | None = None
    account_number: str | None = None
    swift: str | None = None


class AccountRequest(PartnerModel):
    holder: Party
    currency: str
    rail: str


class PartnerAccount(PartnerModel):
    id: str
    balance: StrictAmount
    iban: str | None = None
    bic: str | None = None
    account_number: str | None = None
    swift: str | None = None


class AccountEntry(PartnerModel):
    """Money that arrived from another bank: a deposit, or the return of a transfer."""

    id: str
    rail: str
    amount: StrictAmount
    sender: Party
    reference: str
    returned_transfer_key: UUID | None = None
    return_reason: str | None = None


class AccountEntryPage(PartnerModel):
    items: list[AccountEntry]
    has_more: bool


class TransferPriceRequest(PartnerModel):
    from_currency: str
    to_currency: str
    rail: str
    charges: Charges | None


class PayeeCheckResult(StrEnum):
    MATCH = auto()
    CLOSE_MATCH = auto()
    NO_MATCH = auto()
    NOT_POSSIBLE = auto()


class PayeeCheckRequest(PartnerModel):
    payees: list[Party]


class PayeeCheck(PartnerModel):
    result: PayeeCheckResult
    actual_name: str | None = None


class PayeeCheckList(PartnerModel):
    items: list[PayeeCheck]


class TransferRequest(PartnerModel):
    account_id: str
    price_id: str
    amount_in: StrictAmount
    fee: StrictAmount
    amount_out: StrictAmount
    beneficiary: Party
    reference: str


class TransferStatus(StrEnum):
    PROCESSING = auto()
    COMPLETED = auto()
    FAILED = auto()
    RETURNED = auto()


class Transfer(PartnerModel):
    key: UUID
    status: TransferStatus
    reason: str | None = None
    uetr: UUID | None = None


class VoidRequest(PartnerModel):
    reason: str


class ReferenceRates(PartnerModel):
    usd_prices: dict[str, StrictAmount]


class FiatPartner(Protocol):
    """Every call that takes a key is idempotent by that key."""

    def open_account(self, key: UUID, request: AccountRequest) -> PartnerAccount: ...

    def get_account(self, account_id: str) -> PartnerAccount: ...

    def list_entries(
        self, account_id: str, after_entry_id: str | None
    ) -> AccountEntryPage:
        """Return the entries after after_entry_id, oldest first."""

    def return_deposit(self, entry_id: str) -> AccountEntry:
        """Send a deposit back to its sender, once."""

    def get_price(self, request: TransferPriceRequest) -> Price: ...

    def check_payees(self, payees: list[Party]) -> list[PayeeCheck]:
        """Run Verification of Payee, and return the results in the order of payees."""

    def create_transfer(self, key: UUID, request: TransferRequest) -> Transfer: ...

    def get_transfer(self, key: UUID) -> Transfer: ...

    def void_transfer(self, key: UUID, reason: str) -> Transfer:
        """Return the transfer with this key. If none exists, record the key as failed."""

    def get_reference_rates(self) -> ReferenceRates: ...


class FiatClient(PartnerClient):
    def open_account(self, key: UUID, request: AccountRequest) -> PartnerAccount:
        return self.send_request(
            "PUT", f"/account-requests/{key}", PartnerAccount, request
        )

    def get_account(self, account_id: str) -> PartnerAccount:
        return self.send_request("GET", f"/accounts/{account_id}", PartnerAccount)

    def list_entries(
        self, account_id: str, after_entry_id: str | None
    ) -> AccountEntryPage:
        params = {"after": after_entry_id} if after_entry_id else None
        return self.send_request(
            "GET", f"/accounts/{account_id}/entries", AccountEntryPage, params=params
        )

    def return_deposit(self, entry_id: str) -> AccountEntry:
        return self.send_request("POST", f"/entries/{entry_id}/return", AccountEntry)

    def get_price(self, request: TransferPriceRequest) -> Price:
        return self.send_request("POST", "/prices", Price, request)

    def check_payees(self, payees: list[Party]) -> list[PayeeCheck]:
        request = PayeeCheckRequest(payees=payees)
        return self.send_request("POST", "/payee-checks", PayeeCheckList, request).items

    def create_transfer(self, key: UUID, request: TransferRequest) -> Transfer:
        return self.send_request("PUT", f"/transfers/{key}", Transfer, request)

    def get_transfer(self, key: UUID) -> Transfer:
        return self.send_request("GET", f"/transfers/{key}", Transfer)

    def void_transfer(self, key: UUID, reason: str) -> Transfer:
        return self.send_request(
            "POST", f"/transfers/{key}/void", Transfer, VoidRequest(reason=reason)
        )

    def get_reference_rates(self) -> ReferenceRates:
        return self.send_request("GET", "/reference-rates", ReferenceRates)
