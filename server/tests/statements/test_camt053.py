from decimal import Decimal
from xml.etree import ElementTree

import pytest

from tests.support.factories import (
    SWIFT_SUPPLIER,
    create_supplier,
    finish_payment,
    get_fiat_account,
    receive_deposit,
    submit_payment,
)
from tests.support.statements import export_statement

NAMESPACES = {"": "urn:iso:std:iso:20022:tech:xsd:camt.053.001.08"}


def export_document(member, **options):
    return ElementTree.fromstring(export_statement(member, "camt053", **options))


def list_texts(document, path):
    return [element.text for element in document.iterfind(f".//{path}", NAMESPACES)]


@pytest.fixture
def document(member, supplier):
    """A deposit of 1,000.00, a payment of 100.00 with a fee of 0.35, and its reversal."""
    finish_payment(submit_payment(member.client, supplier, "100.00"), "failed")
    return export_document(member)


def test_entries_have_unsigned_totals_and_a_direction(document):
    assert list_texts(document, "Ntry/Amt") == ["1000.00", "100.35", "100.35"]
    assert list_texts(document, "Ntry/CdtDbtInd") == ["CRDT", "DBIT", "CRDT"]


def test_opening_and_closing_balances(document):
    assert list_texts(document, "Bal//Cd") == ["OPBD", "CLBD"]
    assert list_texts(document, "Bal/Amt") == ["0.00", "1000.00"]


def test_fee_is_charged_and_reversed(document):
    assert list_texts(document, "Chrgs/Rcrd/Amt") == ["0.35", "0.35"]
    assert list_texts(document, "Chrgs/Rcrd/CdtDbtInd") == ["DBIT", "CRDT"]


def test_only_the_reversal_is_marked(document):
    assert list_texts(document, "Ntry[RvslInd='true']/AddtlNtryInf") == ["Reversal"]


def test_each_entry_has_a_unique_reference(document):
    assert len(set(list_texts(document, "Ntry/AcctSvcrRef"))) == 3


def test_supplier_is_the_creditor(document, supplier):
    assert set(list_texts(document, "CdtrAcct/Id/IBAN")) == {supplier["iban"]}


def test_period_has_the_users_utc_offsets(member):
    document = export_document(member, period=("2026-03-01", "2026-03-31"))

    assert list_texts(document, "FrToDt/*") == [
        "2026-03-01T00:00:00+01:00",
        "2026-03-31T23:59:59+02:00",
    ]


def test_account_without_an_iban_has_its_number(member):
    account = get_fiat_account(member.user, "USD")

    document = export_document(member, account=account)

    assert list_texts(document, "Acct/Id/Othr/Id") == [account.account_number]


def test_rate_has_at_most_eleven_digits(member):
    payment = submit_payment(
        member.client, create_supplier(member.client, SWIFT_SUPPLIER)
    )

    (rate,) = list_texts(export_document(member), "XchgRate")

    assert Decimal(rate) == round(Decimal(payment["rate"]), 10)


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("<b>深圳 & Co</b>", "<b>深圳 & Co</b>"),
        ("A\uffffB", "A B"),
        ("N" * 150, "N" * 140),
    ],
)
def test_sender_name_becomes_valid_text(member, name, expected_name):
    receive_deposit(member.user, "5.00", sender_name=name)

    assert list_texts(export_document(member), "Dbtr/Pty/Nm")[-1] == expected_name
