from datetime import timedelta
from decimal import Decimal

import time_machine

from tests.support.factories import (
    confirm_quote,
    create_quote,
    get_balance,
    submit_payment,
)


def test_payment_debits_amount_and_fee(member, supplier):
    payment = submit_payment(member.client, supplier, "100.00")

    assert payment["status"] == "submitted"
    assert get_balance(member.user) == Decimal("899.65")


def test_repeated_request_returns_the_original_transaction(member, supplier):
    quote = create_quote(member.client, supplier, "100.00")
    first_response = confirm_quote(member.client, quote)

    second_response = confirm_quote(member.client, quote)

    assert second_response.json["id"] == first_response.json["id"]
    assert get_balance(member.user) == Decimal("899.65")


def test_repeated_request_succeeds_after_the_quote_expires(member, supplier):
    quote = create_quote(member.client, supplier)
    first_response = confirm_quote(member.client, quote)

    with time_machine.travel(timedelta(minutes=5)):
        second_response = confirm_quote(member.client, quote)

    assert second_response.json["id"] == first_response.json["id"]


def test_used_quote_with_another_reference_returns_409(member, supplier):
    quote = create_quote(member.client, supplier)
    confirm_quote(member.client, quote, "INV-1")

    response = confirm_quote(member.client, quote, "INV-2")

    assert (response.status_code, response.json["code"]) == (409, "quote_used")


def test_expired_quote_returns_409_and_debits_nothing(member, supplier):
    quote = create_quote(member.client, supplier)

    with time_machine.travel(timedelta(seconds=31)):
        response = confirm_quote(member.client, quote)

    assert (response.status_code, response.json["code"]) == (409, "quote_expired")
    assert get_balance(member.user) == 1000
