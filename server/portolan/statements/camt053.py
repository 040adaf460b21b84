"""ISO 20022 camt.053.001.08. The schema fixes the order of the elements."""

import re
from datetime import date, timedelta
from decimal import Context, Decimal
from typing import BinaryIO
from xml.etree.ElementTree import Element, SubElement, tostring

from portolan.accounts.models import FiatAccount
from portolan.assets.models import Asset
from portolan.core.database import db
from portolan.core.money import format_decimal, round_amount
from portolan.ledger.models import EntryType
from portolan.statements.content import StatementContent
from portolan.statements.descriptions import describe_row
from portolan.statements.rows import Exchange, StatementRow
from portolan.transactions.models import TransactionKind

NAMESPACE = "urn:iso:std:iso:20022:tech:xsd:camt.053.001.08"
MAX_TEXT_LENGTH = 140
MAX_ACCOUNT_NUMBER_LENGTH = 34
RATE_CONTEXT = Context(prec=11)
RATE_DECIMALS = 10

# A sender's details come from its bank, and one malformed value would invalidate the file.
IBAN_PATTERN = re.compile(r"[A-Z]{2}[0-9]{2}[A-Za-z0-9]{1,30}")
INVALID_XML_PATTERN = re.compile(r"[\x00-\x1f\ufffe\uffff]")

RAIL_SUB_FAMILIES = {"SEPA": "ESCT", "SWIFT": "XBCT"}
RETURN_ENTRY_TYPES = (EntryType.REVERSAL, EntryType.RETURN, EntryType.REFUND)


def write_camt053(content: StatementContent, file: BinaryIO) -> None:
    """Serialize one entry at a time, so that memory does not grow with the row count."""
    file.write(b'<?xml version="1.0" encoding="UTF-8"?>\n')
    file.write(f'<Document xmlns="{NAMESPACE}"><BkToCstmrStmt>\n'.encode())
    write_element(file, build_group_header(content))
    file.write(b"<Stmt>\n")
    for element in build_statement_header(content):
        write_element(file, element)
    for row in content.rows:
        write_element(file, build_entry(row, content.statement.account.asset))
    file.write(b"</Stmt></BkToCstmrStmt></Document>\n")


def write_element(file: BinaryIO, element: Element) -> None:
    file.write(f"{tostring(element, encoding='unicode')}\n".encode())


def add_element(parent: Element, path: str, text: str = "") -> Element:
    """Append a chain of new elements such as "Sts/Cd", and return the innermost."""
    for tag in path.split("/"):
        parent = SubElement(parent, tag)
    parent.text = INVALID_XML_PATTERN.sub(" ", text)[:MAX_TEXT_LENGTH]
    return parent


def add_amount(parent: Element, amount: Decimal, currency: Asset) -> None:
    text = format_decimal(currency.round_amount(abs(amount)))
    add_element(parent, "Amt", text).set("Ccy", currency.id)
    add_element(parent, "CdtDbtInd", "DBIT" if amount < 0 else "CRDT")


def add_account(parent: Element, tag: str, identifier: str) -> Element:
    account = add_element(parent, tag)
    if IBAN_PATTERN.fullmatch(identifier):
        add_element(account, "Id/IBAN", identifier)
    else:
        add_element(account, "Id/Othr/Id", identifier[:MAX_ACCOUNT_NUMBER_LENGTH])
    return account


def build_group_header(content: StatementContent) -> Element:
    header = Element("GrpHdr")
    add_element(header, "MsgId", content.statement.id.hex)
    add_element(
        header, "CreDtTm", content.statement.created_at.isoformat(timespec="seconds")
    )
    return header


def build_statement_header(content: StatementContent) -> Element:
    statement, user, summary = content.statement, content.user, content.summary
    header = Element("Stmt")
    add_element(header, "Id", statement.id.hex)
    add_element(header, "CreDtTm", statement.created_at.isoformat(timespec="seconds"))

    period = add_element(header, "FrToDt")
    next_day_start = user.get_start_of_day(statement.to_date + timedelta(days=1))
    add_element(
        period, "FrDtTm", user.get_start_of_day(statement.from_date).isoformat()
    )
    add_element(period, "ToDtTm", (next_day_start - timedelta(seconds=1)).isoformat())

    details = db.session.get_one(FiatAccount, statement.account_id)
    account = add_account(header, "Acct", details.iban or details.account_number or "")
    add_element(account, "Ccy", details.currency)
    add_element(account, "Ownr/Nm", details.holder_name)
    if bic := details.bic or details.swift:
        add_element(account, "Svcr/FinInstnId/BICFI", bic)

    currency = statement.account.asset
    header.append(
        build_balance("OPBD", summary.opening_balance, currency, statement.from_date)
    )
    header.append(
        build_balance("CLBD", summary.closing_balance, currency, statement.to_date)
    )
    return header


def build_balance(
    type_code: str, amount: Decimal, currency: Asset, balance_date: date
) -> Element:
    balance = Element("Bal")
    add_element(balance, "Tp/CdOrPrtry/Cd", type_code)
    add_amount(balance, amount, currency)
    add_element(balance, "Dt/Dt", balance_date.isoformat())
    return balance


def build_entry(row: StatementRow, currency: Asset) -> Element:
    entry = Element("Ntry")
    add_amount(entry, row.total, currency)
    if row.entry_type is EntryType.REVERSAL:
        add_element(entry, "RvslInd", "true")
    add_element(entry, "Sts/Cd", "BOOK")
    add_element(entry, "BookgDt/Dt", row.booking_date.isoformat())
    add_element(entry, "ValDt/Dt", row.booking_date.isoformat())
    # Importers skip a repeated AcctSvcrRef, so a reversal must not reuse its payment's.
    add_element(entry, "AcctSvcrRef", row.posting_id.hex)
    add_transaction_code(entry, row)
    add_element(entry, "NtryDtls").append(build_transaction_details(row, currency))
    add_element(entry, "AddtlNtryInf", describe_row(row))
    return entry


def add_transaction_code(entry: Element, row: StatementRow) -> None:
    """Classify row as a received or issued credit transfer."""
    if row.entry_type in RETURN_ENTRY_TYPES:
        sub_family = "RRTN"
    elif row.kind == TransactionKind.CONVERSION:
        sub_family = "BOOK"
    else:
        sub_family = RAIL_SUB_FAMILIES.get(row.rail or "", "OTHR")
    domain = add_element(entry, "BkTxCd/Domn")
    add_element(domain, "Cd", "PMNT")
    family = add_element(domain, "Fmly")
    add_element(family, "Cd", "RCDT" if row.entry_type is EntryType.CREDIT else "ICDT")
    add_element(family, "SubFmlyCd", sub_family)


def build_transaction_details(row: StatementRow, currency: Asset) -> Element:
    details = Element("TxDtls")
    references = add_element(details, "Refs")
    add_element(references, "AcctSvcrRef", row.posting_id.hex)
    if row.uetr:
        add_element(references, "UETR", str(row.uetr))
    add_element(references, "TxId", row.id.hex)
    add_amount(details, row.total, currency)
    if row.exchange:
        add_exchange(details, row.exchange, row.rate)
    if row.fee:
        charge = add_element(details, "Chrgs/Rcrd")
        add_amount(charge, -row.fee, currency)
        add_element(charge, "ChrgInclInd", "true")
    if row.counterparty_name:
        add_counterparty(details, row)
    if row.reference:
        add_element(details, "RmtInf/Ustrd", row.reference)
    return details


def add_exchange(details: Element, exchange: Exchange, rate: Decimal) -> None:
    # A digital asset has no ISO 4217 code. AddtlNtryInf names its amount instead.
    if ":" in exchange.from_asset + exchange.to_asset:
        return
    amount = add_element(details, "AmtDtls/InstdAmt")
    add_element(amount, "Amt", format_decimal(exchange.other_amount)).set(
        "Ccy", exchange.other_asset
    )
    terms = add_element(amount, "CcyXchg")
    add_element(terms, "SrcCcy", exchange.from_asset)
    add_element(terms, "TrgtCcy", exchange.to_asset)
    add_element(terms, "UnitCcy", exchange.from_asset)
    rounded_rate = round_amount(rate, RATE_DECIMALS).normalize(RATE_CONTEXT)
    add_element(terms, "XchgRate", format_decimal(rounded_rate))


def add_counterparty(details: Element, row: StatementRow) -> None:
    # A reversal or return keeps the roles of the original payment.
    role = "Dbtr" if row.entry_type is EntryType.CREDIT else "Cdtr"
    parties = add_element(details, "RltdPties")
    add_element(parties, f"{role}/Pty/Nm", row.counterparty_name)
    if identifier := row.counterparty.get("iban") or row.counterparty.get(
        "account_number"
    ):
        add_account(parties, f"{role}Acct", identifier)
