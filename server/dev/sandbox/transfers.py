"""The fiat partner's prices, payee checks and outgoing transfers."""

import re
from decimal import Decimal
from uuid import UUID, uuid4

from dev.sandbox.accounts import Accounts, EntryRecord
from dev.sandbox.errors import RefusalError, check_repeated_request
from dev.sandbox.market import Market, PriceRecord
from dev.sandbox.store import Record, Store
from dev.sandbox.webhooks import WebhookQueue
from portolan.partners.fiat import (
    Party,
    PayeeCheck,
    PayeeCheckResult,
    TransferPriceRequest,
    TransferRequest,
    TransferStatus,
)

LOCAL_FEE_EUR = Decimal("0.35")
SWIFT_FEES_USD = {"SHA": Decimal(12), "OUR": Decimal(28)}
BANK_CHARACTER = r"[a-zA-Z0-9/\-?:().,'+ ]"
NEXT_STATUSES = {
    TransferStatus.PROCESSING: {
        TransferStatus.COMPLETED,
        TransferStatus.FAILED,
        TransferStatus.RETURNED,
    },
    TransferStatus.COMPLETED: {TransferStatus.RETURNED},
}


class TransferRecord(Record):
    key: UUID
    status: TransferStatus
    request: TransferRequest | None = None
    """None for a voided key."""
    rail: str | None = None
    reason: str | None = None
    uetr: UUID | None = None


def check_payee(payee: Party) -> PayeeCheck:
    """The last word of the name selects a result other than a match."""
    actual_name, _, last_word = payee.name.rpartition(" ")
    if last_word == "Typo":
        return PayeeCheck(result=PayeeCheckResult.CLOSE_MATCH, actual_name=actual_name)
    if last_word == "Mismatch":
        return PayeeCheck(result=PayeeCheckResult.NO_MATCH)
    if last_word == "Unverifiable" or not payee.iban:
        return PayeeCheck(result=PayeeCheckResult.NOT_POSSIBLE)
    return PayeeCheck(result=PayeeCheckResult.MATCH)


def check_message_format(request: TransferRequest, rail: str | None) -> None:
    payee = request.beneficiary
    if not re.fullmatch(BANK_CHARACTER + "{0,140}", request.reference):
        raise RefusalError("reference_invalid")
    if not re.fullmatch(BANK_CHARACTER + "{1,70}", payee.name):
        raise RefusalError("beneficiary_name_invalid")
    required_values = [
        payee.iban if rail == "SEPA" else payee.iban or payee.account_number
    ]
    if rail == "SWIFT":
        required_values += [payee.swift, payee.city, payee.country]
    if not all(required_values):
        raise RefusalError("beneficiary_incomplete")


class Transfers:
    def __init__(
        self, store: Store, webhooks: WebhookQueue, market: Market, accounts: Accounts
    ) -> None:
        self.store = store
        self.webhooks = webhooks
        self.market = market
        self.accounts = accounts

    def create_price(self, request: TransferPriceRequest) -> PriceRecord:
        if request.rail == "SEPA" and request.to_currency != "EUR":
            raise RefusalError("asset_not_supported")
        if request.rail == "SWIFT":
            fee, fee_currency = SWIFT_FEES_USD[request.charges or "SHA"], "USD"
        else:
            fee, fee_currency = LOCAL_FEE_EUR, "EUR"
        fixed_fee = fee * self.market.get_mid_rate(fee_currency, request.from_currency)
        return self.market.create_price(
            request.from_currency, request.to_currency, fixed_fee, rail=request.rail
        )

    def create_transfer(self, key: UUID, request: TransferRequest) -> TransferRecord:
        if transfer := self.store.find_record(TransferRecord, key):
            check_repeated_request(transfer.request, request)
            return transfer
        price = self.market.check_terms(request)
        check_message_format(request, price.rail)
        self.accounts.check_currency(request.account_id, price.from_asset)
        self.accounts.change_balance(
            request.account_id, -request.amount_in - request.fee
        )
        transfer = TransferRecord(
            id=str(key),
            key=key,
            status=TransferStatus.PROCESSING,
            request=request,
            rail=price.rail,
            uetr=uuid4() if price.rail == "SWIFT" else None,
        )
        return self.publish_transfer(transfer)

    def void_transfer(self, key: UUID, reason: str) -> TransferRecord:
        return self.store.find_record(TransferRecord, key) or self.store.save_record(
            TransferRecord(
                id=str(key), key=key, status=TransferStatus.FAILED, reason=reason
            )
        )

    def set_status(
        self,
        transfer: TransferRecord,
        status: TransferStatus,
        returned_amount: Decimal | None = None,
        reason: str | None = None,
    ) -> TransferRecord:
        """Change the status. Setting the current status only repeats the webhook."""
        request = transfer.request
        if status == transfer.status:
            return self.publish_transfer(transfer)
        if request is None or status not in NEXT_STATUSES.get(transfer.status, ()):
            raise RefusalError("transition_invalid")
        transfer.status = status
        if status == TransferStatus.FAILED:
            transfer.reason = reason or "beneficiary_bank_rejected"
            self.accounts.change_balance(
                request.account_id, request.amount_in + request.fee
            )
        if status == TransferStatus.RETURNED:
            transfer.reason = reason or "account_closed"
            self.accounts.credit_entry(
                EntryRecord(
                    account_id=request.account_id,
                    rail=transfer.rail,
                    amount=request.amount_in
                    if returned_amount is None
                    else returned_amount,
                    sender=request.beneficiary,
                    reference=request.reference,
                    returned_transfer_key=transfer.key,
                    return_reason=transfer.reason,
                )
            )
        return self.publish_transfer(transfer)

    def publish_transfer(self, transfer: TransferRecord) -> TransferRecord:
        self.webhooks.enqueue_webhook("fiat", "transfer.updated", transfer.id)
        return self.store.save_record(transfer)
