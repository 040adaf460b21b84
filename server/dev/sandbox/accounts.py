"""The fiat partner's named accounts, their balances and their incoming entries."""

import secrets
from decimal import Decimal
from uuid import UUID

from schwifty import IBAN
from werkzeug.exceptions import NotFound

from dev.sandbox.errors import RefusalError, check_repeated_request
from dev.sandbox.market import UNITS_PER_USD, check_amount, round_up
from dev.sandbox.store import Record, Store
from dev.sandbox.webhooks import WebhookQueue
from portolan.core.money import ZERO
from portolan.core.schemas import StrictAmount
from portolan.partners.fiat import AccountEntryPage, AccountRequest, Party

ENTRY_PAGE_SIZE = 100
BANK_CODE = "SNDB"
BANK_BIC = "SNDBNL2AXXX"


class AccountRecord(Record):
    request: AccountRequest
    balance: StrictAmount
    number: str
    """The IBAN or the account number, whichever the account has."""
    iban: str | None = None
    bic: str | None = None
    account_number: str | None = None
    swift: str | None = None


class EntryRecord(Record):
    account_id: str
    rail: str
    amount: StrictAmount
    sender: Party
    reference: str
    returned_transfer_key: UUID | None = None
    return_reason: str | None = None
    is_returned: bool = False


class Accounts:
    def __init__(self, store: Store, webhooks: WebhookQueue) -> None:
        self.store = store
        self.webhooks = webhooks

    def open_account(self, key: UUID, request: AccountRequest) -> AccountRecord:
        account_id = f"acct_{key.hex}"
        if account := self.store.find_record(AccountRecord, account_id):
            check_repeated_request(account.request, request)
            return account
        if request.currency not in UNITS_PER_USD:
            raise RefusalError("asset_not_supported")
        account = AccountRecord(
            id=account_id,
            request=request,
            balance=round_up(ZERO, request.currency),
            number=f"8{secrets.randbelow(10**9):09}",
        )
        if request.rail == "SEPA":
            account.number = str(IBAN.generate("NL", BANK_CODE, account.number))
            account.iban, account.bic = account.number, BANK_BIC
        else:
            account.account_number, account.swift = account.number, BANK_BIC
        return self.store.save_record(account)

    def check_currency(self, account_id: str, currency: str) -> None:
        account = self.store.find_record(AccountRecord, account_id)
        if account is None:
            raise RefusalError("account_unknown")
        if account.request.currency != currency:
            raise RefusalError("currency_mismatch")

    def change_balance(self, account_id: str, amount: Decimal) -> None:
        account = self.store.get_record(AccountRecord, account_id)
        account.balance += amount
        if account.balance < 0:
            raise RefusalError("insufficient_funds")
        self.store.save_record(account)

    def get_account_by_number(self, number: str) -> AccountRecord:
        number = "".join(number.split()).upper()
        accounts = self.store.list_records(AccountRecord, "number", number)
        if not accounts:
            raise NotFound(f"no account has number={number}")
        return accounts[0]

    def credit_entry(self, entry: EntryRecord) -> EntryRecord:
        currency = self.store.get_record(
            AccountRecord, entry.account_id
        ).request.currency
        check_amount(entry.amount, currency)
        entry.amount = round_up(entry.amount, currency)
        self.change_balance(entry.account_id, entry.amount)
        self.webhooks.enqueue_webhook("fiat", "account.updated", entry.account_id)
        return self.store.save_record(entry)

    def list_entries(
        self, account_id: str, after_entry_id: str | None
    ) -> AccountEntryPage:
        account = self.store.get_record(AccountRecord, account_id)
        entries = self.store.list_records(
            EntryRecord, "accountId", account.id, after_entry_id, ENTRY_PAGE_SIZE + 1
        )
        page = {
            "items": entries[:ENTRY_PAGE_SIZE],
            "has_more": len(entries) > ENTRY_PAGE_SIZE,
        }
        return AccountEntryPage.model_validate(page, from_attributes=True)

    def return_deposit(self, entry_id: str) -> EntryRecord:
        entry = self.store.get_record(EntryRecord, entry_id)
        if entry.returned_transfer_key:
            raise RefusalError("entry_not_returnable")
        if not entry.is_returned:
            entry.is_returned = True
            self.change_balance(entry.account_id, -entry.amount)
        return self.store.save_record(entry)
