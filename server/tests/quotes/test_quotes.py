from datetime import UTC, datetime, timedelta
from decimal import Decimal
from unittest.mock import patch

import pytest
import time_machine
from sqlalchemy import select

from portolan.core.database import db
from portolan.partners.http import PartnerRejectedError, PartnerUnavailableError
from portolan.partners.registry import get_partners
from portolan.quotes.models import Quote
from tests.support.auth import create_client
from tests.support.factories import (
    SWIFT_SUPPLIER,
    confirm_quote,
    create_member,
    create_quote,
    create_supplier,
    refresh_prices,
    request_quote,
    submit_payment,
)


@pytest.fixture
def swift_supplier(member, sandbox):
    sandbox.update_config(
        usd_prices={"EUR": "1.25"}, spread="0.01", fixed_fee="10", fee_rate="0"
    )
    refresh_prices()
    return create_supplier(member.client, SWIFT_SUPPLIER)


def test_fixed_amount_out_rounds_amount_in_up(member, swift_supplier):
    quote = create_quote(member.client, swift_supplier, "100.00")

    assert (quote["amountIn"], quote["amountOut"], quote["total"]) == (
        "80.81",
        "100.00",
        "90.81",
    )


def test_fixed_amount_in_rounds_amount_out_down(member, swift_supplier):
    quote = create_quote(member.client, swift_supplier, None, amountIn="99.99")

    assert (quote["amountIn"], quote["amountOut"]) == ("99.99", "123.73")


def test_conversion_cost_is_fee_plus_spread(member, swift_supplier):
    quote = create_quote(member.client, swift_supplier, None, amountIn="500")

    assert (quote["midRate"], quote["conversionCost"]) == ("1.25", "15.00")


def test_max_debits_the_whole_balance(member, supplier):
    assert create_quote(member.client, supplier, None, isMax=True)["total"] == "1000.00"


def test_our_charges_cost_more_than_shared_charges(member):
    supplier = create_supplier(member.client, SWIFT_SUPPLIER)

    shared_fee, our_fee = (
        Decimal(create_quote(member.client, supplier, charges=charges)["fee"])
        for charges in ("SHA", "OUR")
    )

    assert shared_fee < our_fee


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [
        ("10.005", "too_many_decimals"),
        (10.5, "amount_invalid"),
        ("1e2", "amount_invalid"),
        ("-5", "amount_invalid"),
        ("NaN", "amount_invalid"),
        ("9" * 40, "amount_invalid"),
        ("0.00", "too_small"),
    ],
)
def test_invalid_amount_gets_a_field_error_and_stores_nothing(
    member, supplier, amount, expected_code
):
    response = request_quote(member.client, supplier, amount)

    assert response.status_code == 422
    assert response.json["details"]["fields"] == {"amountOut": expected_code}
    assert db.session.scalars(select(Quote)).all() == []


def test_quote_with_both_amounts_is_refused(member, supplier):
    assert request_quote(member.client, supplier, amountIn="100.00").status_code == 422


def test_quote_shows_the_transliterated_reference(member, supplier):
    quote = create_quote(member.client, supplier, reference="Größe 12 €")

    assert quote["reference"] == "Grosse 12 EUR"


@pytest.mark.parametrize("reference", ["x" * 141, "ß" * 71])
def test_reference_over_140_bank_characters_gets_a_field_error(
    member, supplier, reference
):
    response = confirm_quote(
        member.client, create_quote(member.client, supplier), reference
    )

    assert response.json["details"]["fields"] == {"reference": "too_long"}


def test_close_payee_match_includes_the_actual_name(member):
    supplier = create_supplier(member.client, name="Linden Typo")

    payee_check = create_quote(member.client, supplier)["payeeCheck"]

    assert payee_check["result"] == "close_match"
    assert payee_check["actualName"].startswith("Linden")


@pytest.mark.parametrize("error_type", [PartnerUnavailableError, PartnerRejectedError])
def test_failed_payee_check_does_not_block_the_quote(member, supplier, error_type):
    with patch.object(get_partners().fiat, "check_payees", side_effect=error_type("")):
        quote = create_quote(member.client, supplier)

    assert quote["payeeCheck"]["result"] == "not_possible"


def test_stale_price_blocks_a_cross_currency_quote(member, swift_supplier):
    with time_machine.travel(timedelta(hours=2)):
        response = request_quote(create_client(member.user), swift_supplier)

    assert response.json["code"] == "price_unavailable"


@time_machine.travel(datetime(2026, 4, 2, 10, tzinfo=UTC))
def test_arrival_estimate_skips_easter():
    member = create_member()

    quote = create_quote(member.client, create_supplier(member.client))

    assert quote["arrivalEstimate"].startswith("2026-04-07")


def test_repeated_supplier_amount_and_reference_gets_a_warning(member, supplier):
    payment = submit_payment(member.client, supplier, "100.00", "INV-7")

    quote = create_quote(member.client, supplier, "100", reference="inv-7")

    assert quote["duplicatePayment"]["id"] == payment["id"]


def test_another_reference_gets_no_duplicate_warning(member, supplier):
    submit_payment(member.client, supplier, "100.00", "INV-7")

    assert (
        create_quote(member.client, supplier, reference="INV-8")["duplicatePayment"]
        is None
    )


def test_payment_older_than_30_days_gets_no_duplicate_warning(member, supplier):
    submit_payment(member.client, supplier, "100.00", "INV-7")

    with time_machine.travel(timedelta(days=31)):
        quote = create_quote(create_client(member.user), supplier, reference="INV-7")

    assert quote["duplicatePayment"] is None
