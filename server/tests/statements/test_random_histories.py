"""Seeded random histories, created through the API and the partner sandbox."""

from datetime import date, timedelta
from decimal import Decimal
from random import Random

import pytest
import time_machine

from portolan.statements.models import Statement
from portolan.statements.rows import summarize_period
from tests.support.auth import create_client
from tests.support.factories import (
    SEPA_SUPPLIER,
    SWIFT_SUPPLIER,
    create_member,
    create_supplier,
    finish_payment,
    get_fiat_account,
    receive_deposit,
    refresh_prices,
    submit_payment,
)
from tests.support.outbox import process_outbox
from tests.support.statements import export_rows
from tests.support.wallets import start_conversion

# The period includes a change to daylight saving time and the end of a month.
DATES = [date(2026, 3, 28) + timedelta(days=index) for index in range(6)]
EVENTS_PER_DAY = 7
CURRENCIES = ("EUR", "USD")
SEEDS = range(3)


class HistoryGenerator:
    def __init__(self, seed):
        self.random = Random(seed)
        with time_machine.travel(f"{DATES[0]}T08:00Z"):
            self.member = create_member("50000.00")
            receive_deposit(self.member.user, "50000.00", "USD")
            self.suppliers = [
                create_supplier(self.member.client, details)
                for details in (SEPA_SUPPLIER, SWIFT_SUPPLIER)
            ]
        self.pending_transactions = []
        self.completed_payments = []

    def generate_day(self, booking_date):
        weights = {
            self.add_deposit: 1,
            self.add_payment: 2,
            self.add_conversion: 2,
            self.resolve_transaction: 4,
            self.return_payment: 2,
        }
        events = self.random.choices(list(weights), weights.values(), k=EVENTS_PER_DAY)
        with time_machine.travel(f"{booking_date}T12:00Z"):
            refresh_prices()
            self.member.client = create_client(self.member.user)
            for add_event in events:
                add_event()
        self.member.client = create_client(self.member.user)

    def choose_amount(self, max_amount="900.00"):
        cents = self.random.randint(1000, int(Decimal(max_amount) * 100))
        return str(Decimal(cents).scaleb(-2))

    def add_deposit(self):
        receive_deposit(
            self.member.user, self.choose_amount(), self.random.choice(CURRENCIES)
        )

    def add_payment(self):
        supplier = self.random.choice(self.suppliers)
        self.pending_transactions.append(
            submit_payment(self.member.client, supplier, self.choose_amount())
        )
        process_outbox()

    def add_conversion(self):
        currencies = self.random.sample(CURRENCIES, k=2)
        self.pending_transactions.append(
            start_conversion(self.member, *currencies, amountIn=self.choose_amount())
        )

    def resolve_transaction(self):
        if self.pending_transactions:
            transaction = self.pending_transactions.pop(0)
            status = self.random.choice(["completed", "failed"])
            finish_payment(transaction, status)
            if status == "completed" and transaction["kind"] == "payment":
                self.completed_payments.append(transaction)

    def return_payment(self):
        if self.completed_payments:
            payment = self.completed_payments.pop(0)
            finish_payment(
                payment, "returned", amount=self.choose_amount(payment["amount"])
            )


def export_period(member, currency, from_date, to_date):
    """Return the summary and the CSV rows, without the status, which can still change."""
    account = get_fiat_account(member.user, currency)
    rows = export_rows(member, period=(from_date, to_date), account=account)
    statement = Statement(account_id=account.id, from_date=from_date, to_date=to_date)
    return summarize_period(statement), [row | {"status": None} for row in rows]


def generate_history(seed):
    generator = HistoryGenerator(seed)
    for booking_date in DATES:
        generator.generate_day(booking_date)
    return generator.member


def test_histories_have_every_kind_of_event():
    rows = [
        row
        for seed in SEEDS
        for row in export_rows(generate_history(seed), period=(DATES[0], DATES[-1]))
    ]

    assert {(row["kind"], row["status"]) for row in rows} >= {
        ("payment", "failed"),
        ("payment", "returned"),
        ("conversion", "completed"),
        ("conversion", "failed"),
    }


@pytest.mark.parametrize("seed", SEEDS)
def test_opening_balance_plus_rows_equals_closing_balance(seed):
    member = generate_history(seed)
    random = Random(seed)

    for currency in CURRENCIES * 4:
        summary, rows = export_period(
            member, currency, *sorted(random.choices(DATES, k=2))
        )
        balance = summary.opening_balance
        for row in rows:
            balance += Decimal(row["amount"]) - Decimal(row["fee"])
            assert Decimal(row["balance"]) == balance
        assert balance == summary.closing_balance


@pytest.mark.parametrize("seed", SEEDS)
def test_rows_add_up_to_the_partners_balance(seed, sandbox):
    member = generate_history(seed)

    _, rows = export_period(member, "EUR", DATES[0], DATES[-1])

    expected_balance = sandbox.get_balance(get_fiat_account(member.user).iban)
    assert sum(Decimal(row["total"]) for row in rows) == expected_balance


@pytest.mark.parametrize("seed", SEEDS)
def test_later_events_never_change_a_past_period(seed):
    generator = HistoryGenerator(seed)
    first_exports = {}
    for booking_date in DATES:
        generator.generate_day(booking_date)
        first_exports[booking_date] = export_period(
            generator.member, "EUR", DATES[0], booking_date
        )

    for booking_date, first_export in first_exports.items():
        assert (
            export_period(generator.member, "EUR", DATES[0], booking_date)
            == first_export
        )
