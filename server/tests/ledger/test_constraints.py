from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

import pytest
import time_machine
from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError, NoResultFound

from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.ledger.models import EntryType, LedgerEntry, SystemAccount
from portolan.ledger.service import post_ledger_entries
from tests.support.factories import (
    get_fiat_account,
    submit_payment,
)


@pytest.mark.parametrize(
    "statement", [update(LedgerEntry).values(amount=0), delete(LedgerEntry)]
)
def test_entries_cannot_change(member, statement):
    with pytest.raises(IntegrityError, match="append-only"):
        db.session.execute(statement)


def test_unbalanced_posting_is_rejected():
    db.session.add(
        LedgerEntry(
            posting_id=uuid4(),
            type=EntryType.CREDIT,
            system_account=SystemAccount.FEES,
            asset_id="EUR",
            amount=1,
            fee=0,
            booking_date=get_now().date(),
        )
    )

    with pytest.raises(IntegrityError, match="does not sum to zero"):
        db.session.flush()


def test_overdraft_is_rejected(member):
    account = get_fiat_account(member.user)

    with pytest.raises(IntegrityError, match="no_overdraft"):
        post_ledger_entries(
            member.user, account.id, EntryType.DEBIT, Decimal("-1000.01")
        )


def test_second_debit_of_a_transaction_is_rejected(member, supplier):
    payment_id = UUID(submit_payment(member.client, supplier)["id"])
    account = get_fiat_account(member.user)

    with pytest.raises(IntegrityError, match="transaction_id_type"):
        post_ledger_entries(
            member.user,
            account.id,
            EntryType.DEBIT,
            Decimal(-1),
            transaction_id=payment_id,
        )


def test_payment_splits_into_clearing_and_fees(member, supplier):
    payment = submit_payment(member.client, supplier, "100.00")

    entries = db.session.scalars(
        select(LedgerEntry).filter_by(transaction_id=UUID(payment["id"]))
    )

    assert {entry.system_account: str(entry.amount) for entry in entries} == {
        None: "-100.35",
        "clearing": "100.00",
        "fees": "0.35",
    }


def test_posting_to_an_unknown_account_is_rejected(member):
    with pytest.raises(NoResultFound):
        post_ledger_entries(member.user, uuid4(), EntryType.CREDIT, Decimal(1))


def test_posting_updates_a_loaded_account(member):
    account = get_fiat_account(member.user).ledger_account

    post_ledger_entries(member.user, account.id, EntryType.CREDIT, Decimal("0.01"))

    assert account.balance == Decimal("1000.01")


def test_booking_date_does_not_precede_an_earlier_entry(member):
    account = get_fiat_account(member.user)
    expected_date = account.ledger_account.last_booking_date

    with time_machine.travel(-timedelta(days=1)):
        post_ledger_entries(member.user, account.id, EntryType.CREDIT, Decimal(1))

    assert set(db.session.scalars(select(LedgerEntry.booking_date))) == {expected_date}
