"""The proof of payment that a user sends to a supplier."""

from uuid import UUID

from portolan.core.errors import ApiError
from portolan.ledger.service import get_ledger_account
from portolan.statements.descriptions import format_money, format_number
from portolan.statements.pdf.document import Fields, PdfDocument
from portolan.statements.pdf.fields import (
    build_account_fields,
    format_address,
    format_date,
    format_iban,
    format_timestamp,
    get_network_name,
)
from portolan.transactions.models import (
    Channel,
    Direction,
    Transaction,
    TransactionStatus,
)
from portolan.transactions.schemas import Counterparty
from portolan.transactions.service import get_transaction
from portolan.users.models import User

# Before "processing" no partner or network has the payment, so there is nothing to prove.
STATUS_TEXTS = {
    TransactionStatus.PROCESSING: (
        "This payment has been sent and is still being processed. "
        "This document does not confirm that it has arrived."
    ),
    TransactionStatus.COMPLETED: "This payment has been completed.",
}
CHARGES_TEXTS = {
    "OUR": "Paid by the sender (OUR)",
    "SHA": "Shared (SHA). Other banks may deduct fees from the amount.",
}


class ProofUnavailableError(ApiError):
    status_code = 409
    code = "proof_unavailable"


def render_payment_proof(user: User, transaction_id: UUID) -> bytes:
    transaction = get_transaction(user.id, transaction_id)
    if (
        transaction.direction is not Direction.OUT
        or transaction.status not in STATUS_TEXTS
    ):
        raise ProofUnavailableError(
            f"transaction_id={transaction_id} has direction={transaction.direction} "
            f"and status={transaction.status}"
        )
    account = get_ledger_account(user.id, transaction.account_id)

    document = PdfDocument(
        "Proof of payment", f"Issued {format_date(user.get_current_date())}"
    )
    document.add_figures(
        {
            "Amount sent": format_money(
                transaction.amount_out, transaction.currency_out
            ),
            "Status": transaction.status.capitalize(),
        }
    )
    document.add_paragraph(STATUS_TEXTS[transaction.status])
    document.add_section("Payment", build_payment_fields(user, transaction))
    document.add_section("Recipient", build_recipient_fields(transaction))
    document.add_section("Sender", build_account_fields(user, account))
    document.add_section("Cost", build_cost_fields(transaction))
    return document.render_pdf()


def build_payment_fields(user: User, transaction: Transaction) -> Fields:
    is_completed = transaction.status is TransactionStatus.COMPLETED
    is_converted = transaction.channel is Channel.CONVERSION
    return {
        "Reference": transaction.reference,
        "Sent": format_timestamp(transaction.created_at, user),
        "Completed": format_timestamp(transaction.updated_at, user)
        if is_completed
        else None,
        "Time zone": user.time_zone,
        "Method": transaction.rail if transaction.channel is Channel.BANK else None,
        "Bank charges": CHARGES_TEXTS.get(transaction.charges or ""),
        "UETR": str(transaction.uetr) if transaction.uetr else None,
        # With a conversion, tx_hash pays the partner and payout_tx_hash pays the recipient.
        "Transaction hash": transaction.payout_tx_hash
        if is_converted
        else transaction.tx_hash,
        "Portolan ID": str(transaction.id),
    }


def build_recipient_fields(transaction: Transaction) -> Fields:
    recipient = Counterparty.model_validate(transaction.counterparty)
    return {
        "Name": recipient.name,
        "Address": format_address(
            recipient.address_line, recipient.city, recipient.country
        ),
        "IBAN": format_iban(recipient.iban),
        "Account number": recipient.account_number,
        "SWIFT code": recipient.swift,
        "Network": get_network_name(recipient.network),
        "Wallet address": recipient.address,
    }


def build_cost_fields(transaction: Transaction) -> Fields:
    fields = {
        "Amount": format_money(transaction.amount, transaction.currency),
        "Fee": format_money(transaction.fee, transaction.currency),
        "Total": format_money(transaction.total, transaction.currency),
    }
    if transaction.rate and transaction.currency != transaction.currency_out:
        fields["Rate"] = format_number(transaction.rate)
    if transaction.network_fee and transaction.network_fee_currency:
        fields["Network fee"] = format_money(
            transaction.network_fee, transaction.network_fee_currency
        )
    return fields
