from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
import time_machine
from sqlalchemy import select, update

from portolan.core.database import db
from portolan.transactions.models import Transaction
from portolan.transactions.schemas import TransactionListItem
from tests.support.auth import create_client
from tests.support.factories import (
    SWIFT_SUPPLIER,
    UserFactory,
    create_member,
    create_supplier,
    finish_payment,
    grant_capability,
    receive_deposit,
    refresh_prices,
    submit_payment,
)


def list_references(client, **query):
    return [
        item["reference"]
        for item in client.get("/transactions", query_string=query).json["items"]
    ]


def get_summary(client, **query):
    summary = client.get("/transactions/summary", query_string=query).json
    return summary["moneyIn"], summary["moneyOut"], summary["conversionCost"]


def build_date_range(booking_date):
    return {"from": booking_date, "to": booking_date}


@pytest.fixture
def history_client(sandbox):
    """A client with two deposits and three payments. The fee is 1, and 1 EUR is 2 USD."""
    sandbox.update_config(
        usd_prices={"EUR": "2"}, spread="0", fixed_fee="1", fee_rate="0"
    )
    member = create_member(eur_balance=None)
    receive_deposit(member.user, "1000.00", sender_name="Märkte AG", reference="euros")
    receive_deposit(member.user, "500.00", "USD", reference="dollars")
    supplier = create_supplier(member.client)
    finish_payment(submit_payment(member.client, supplier, "100.00", "paid"))
    finish_payment(
        submit_payment(member.client, supplier, "200.00", "refused"), "failed"
    )
    submit_payment(
        member.client, create_supplier(member.client, SWIFT_SUPPLIER), "80.00", "open"
    )
    return member.client


@pytest.mark.parametrize(
    ("query", "expected_references"),
    [
        ({}, ["open", "refused", "paid", "dollars", "euros"]),
        ({"direction": "in"}, ["dollars", "euros"]),
        ({"status": "failed"}, ["refused"]),
        ({"status": "pending"}, ["open"]),
        ({"currency": "USD"}, ["open", "dollars"]),
        ({"search": "MARKTE"}, ["euros"]),
        ({"search": "paid linden"}, ["paid"]),
        ({"search": "%"}, []),
        ({"search": "pai_"}, []),
        ({"search": "paid\\"}, []),
    ],
)
def test_list_applies_filters(history_client, query, expected_references):
    assert list_references(history_client, **query) == expected_references


@pytest.mark.parametrize(
    ("query", "expected_summary"),
    [
        ({}, ("1250.00", "142.00", "2.00")),
        ({"direction": "out"}, ("0.00", "142.00", "2.00")),
        ({"status": "completed"}, ("1250.00", "101.00", "1.00")),
        ({"status": "pending"}, ("0.00", "41.00", "1.00")),
        ({"status": "failed"}, ("0.00", "0.00", "0.00")),
        ({"currency": "USD"}, ("250.00", "41.00", "1.00")),
        ({"search": "linden"}, ("0.00", "101.00", "1.00")),
    ],
)
def test_summary_applies_filters(history_client, query, expected_summary):
    assert get_summary(history_client, **query) == expected_summary


def test_list_items_equal_the_serialized_model(history_client):
    transactions = db.session.scalars(
        select(Transaction).order_by(Transaction.created_at.desc())
    )
    expected_items = [
        TransactionListItem.model_validate(item).model_dump(mode="json")
        for item in transactions
    ]

    assert history_client.get("/transactions").json["items"] == expected_items


def test_list_formats_a_small_amount_without_an_exponent(member):
    db.session.execute(update(Transaction).values(amount=Decimal("1E-18")))
    db.session.commit()

    [item] = member.client.get("/transactions").json["items"]

    assert item["amount"] == "0.000000000000000001"


def test_account_filter_excludes_payments_from_other_accounts(history_client):
    usd_account = history_client.get("/accounts").json["items"][1]

    assert list_references(history_client, accountId=usd_account["id"]) == ["dollars"]


def test_cursor_continues_after_the_previous_page(history_client):
    cursor = history_client.get("/transactions?limit=2").json["nextCursor"]

    assert list_references(history_client, cursor=cursor) == [
        "paid",
        "dollars",
        "euros",
    ]


def test_other_users_transactions_are_not_listed(history_client):
    assert list_references(create_client(UserFactory())) == []


@pytest.mark.parametrize(
    "query",
    ["cursor=abc", "limit=101", "from=2026-02-01&to=2026-01-01", "to=9999-12-31"],
)
def test_invalid_query_returns_422(member, query):
    assert member.client.get(f"/transactions?{query}").status_code == 422


def test_dates_follow_the_users_time_zone():
    with time_machine.travel(datetime(2026, 3, 31, 21, 30, tzinfo=UTC)) as clock:
        user = create_member(eur_balance=None).user
        receive_deposit(user, "10.00", reference="March")
        clock.shift(timedelta(hours=1))
        receive_deposit(user, "20.00", reference="April")
    client = create_client(user)

    assert list_references(client, **build_date_range("2026-03-31")) == ["March"]
    assert list_references(client, **build_date_range("2026-04-01")) == ["April"]


def test_return_reduces_money_out_on_its_own_date():
    with time_machine.travel(datetime(2026, 5, 4, 9, tzinfo=UTC)) as clock:
        member = create_member()
        payment = submit_payment(
            member.client, create_supplier(member.client), "900.00"
        )
        finish_payment(payment)
        clock.shift(timedelta(days=1))
        finish_payment(payment, "returned", amount="875.00")
    client = create_client(member.user)

    assert get_summary(client, **build_date_range("2026-05-04")) == (
        "1000.00",
        "900.35",
        "0.35",
    )
    assert get_summary(client, **build_date_range("2026-05-05")) == (
        "0.00",
        "-875.00",
        "0.00",
    )


def test_summary_converts_at_the_rate_of_each_booking_date(sandbox):
    sandbox.update_config(usd_prices={"EUR": "2"})
    with time_machine.travel(-timedelta(days=10)):
        user = create_member(eur_balance=None).user
        receive_deposit(user, "100.00", "USD")
    sandbox.update_config(usd_prices={"EUR": "1"})
    refresh_prices()
    receive_deposit(user, "100.00", "USD")

    assert get_summary(create_client(user))[0] == "150.00"


def test_sum_without_a_price_is_null():
    user = UserFactory()
    grant_capability(user, "SWIFT", "USD")
    receive_deposit(user, "100.00", "USD")

    assert get_summary(create_client(user)) == (None, "0.00", "0.00")
