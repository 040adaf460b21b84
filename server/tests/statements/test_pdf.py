from decimal import Decimal

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from portolan.core.database import db
from portolan.ledger.models import EntryType
from portolan.ledger.service import post_ledger_entries
from portolan.statements.pdf.styles import CELL
from portolan.statements.pdf.text import build_line, fit_line, wrap_text
from tests.support.factories import get_fiat_account, receive_deposit, submit_payment
from tests.support.statements import (
    WALLET_ADDRESS,
    export_statement,
    extract_page_texts,
    open_wallet_account,
)


def export_pages(member, **options):
    return extract_page_texts(export_statement(member, "pdf", **options))


@pytest.fixture
def two_pages(member):
    account = get_fiat_account(member.user)
    for _ in range(40):
        post_ledger_entries(member.user, account.id, EntryType.CREDIT, Decimal("7.77"))
    db.session.commit()
    return export_pages(member)


def test_statement_identifies_holder_account_and_period(member):
    (text,) = export_pages(member, period=("2026-03-01", "2026-03-31"))

    assert "Account holder Keller Goods GmbH" in text
    assert get_fiat_account(member.user).iban in text.replace(" ", "")
    assert "Period 1 Mar 2026 to 31 Mar 2026 Time zone Europe/Berlin" in text


def test_statement_has_opening_and_closing_balances(member, supplier):
    submit_payment(member.client, supplier, "100.00")

    (text,) = export_pages(member)

    assert "Opening balance 0.00 EUR" in text
    assert "Closing balance 899.65 EUR" in text


def test_every_row_has_rate_and_fee(member, supplier):
    submit_payment(member.client, supplier, "100.00")

    (text,) = export_pages(member)

    assert "1 1,000.00 0.00 1,000.00 1,000.00" in text
    assert "1 -100.00 0.35 -100.35 899.65" in text


def test_empty_period_is_stated(member):
    (text,) = export_pages(member, period=("2026-03-01", "2026-03-31"))

    assert "No transactions in this period." in text


def test_every_page_has_titles_number_and_legal_notice(two_pages):
    for page_number, text in enumerate(two_pages, start=1):
        assert "Date Details Rate Amount Fee Total Balance" in text
        assert f"Page {page_number} of 2" in text
        assert "Portolan is not a bank" in text


def test_page_break_loses_no_row(two_pages):
    assert " ".join(two_pages).count("7.77 0.00 7.77") == 40


@pytest.mark.parametrize(
    "name",
    [
        'Größe, Maß "Nord" GmbH',
        "深圳贸易",
        "서울무역",
        "Łódź Şirket",
        "Nguyễn Thị",
        "Київ",
        "<b>A & (B\\",
    ],
)
def test_counterparty_keeps_every_character(member, name):
    receive_deposit(member.user, "5.00", sender_name=name)

    assert name in export_pages(member)[0]


def test_wallet_statement_has_the_address_and_all_decimals(member):
    account = open_wallet_account(member.user, "ETH:base", "1234.123456789012345678")

    (text,) = export_pages(member, account=account)

    assert WALLET_ADDRESS in text
    assert "Closing balance 1,234.123456789012345678 ETH" in text


def test_watch_only_wallet_has_no_verified_holder(member):
    account = open_wallet_account(member.user, "ETH:base", "1", is_watch_only=True)

    assert "Holder Not verified" in export_pages(member, account=account)[0]


def test_script_without_a_font_is_transliterated():
    assert build_line("Co مصر", CELL).text == "Co msr"


@pytest.mark.parametrize("text", ["word " * 30, "W" * 140, "深圳贸易" * 35])
def test_wrapped_text_fits_and_is_complete(text):
    lines = wrap_text(text, CELL, max_width=100)

    assert max(line.width for line in lines) <= 100
    assert "".join(line.text for line in lines).replace(" ", "") == text.replace(
        " ", ""
    )


@given(st.text())
@example("".join(map(chr, range(256))))
def test_any_text_can_be_wrapped(text):
    assert all(line.width <= 100 for line in wrap_text(text, CELL, max_width=100))


def test_wide_number_shrinks_to_fit():
    assert fit_line("9" * 40, CELL, max_width=100).width == pytest.approx(100)
