"""Compares what the clients sent with the database, the partner and the chain."""

import subprocess
import sys
from collections import Counter
from decimal import Decimal

from sqlalchemy import exists, select

from dev.paths import SERVER_DIRECTORY
from dev.polling import wait_until
from portolan.core.database import db
from portolan.outbox.models import OutboxMessage
from portolan.transactions.models import Transaction
from tests.faults.members import SUPPLIERS
from tests.faults.workload import ROUTES

FINALITY_TIMEOUT_SECONDS = 600


def load_transactions(stack):
    """Return the transactions that a client confirmed."""
    query = select(Transaction.id, Transaction.reference, Transaction.status)
    with stack.app.app_context():
        return db.session.execute(query.where(Transaction.quote_id.is_not(None))).all()


def load_statuses(stack):
    return {str(row.id): str(row.status) for row in load_transactions(stack)}


def load_partner_statuses(sandbox):
    statuses = {item.id: str(item.status) for item in sandbox.list_transfers()}
    for order in sandbox.list_orders():
        # A failed order whose deposit came back on chain is a returned conversion.
        statuses[order.id] = "returned" if order.refund_tx_hash else str(order.status)
    return statuses


def is_everything_final(stack):
    has_pending_work = exists().where(Transaction.is_pending) | exists(OutboxMessage)
    with stack.app.app_context():
        if db.session.scalar(select(has_pending_work)):
            return False
    # A completed payment can still have a return that only the next poll finds.
    return load_partner_statuses(stack.sandbox).items() <= load_statuses(stack).items()


def wait_until_final(stack):
    try:
        wait_until(
            lambda: is_everything_final(stack),
            "waiting for final statuses",
            FINALITY_TIMEOUT_SECONDS,
            interval_seconds=1,
        )
    except TimeoutError as error:
        print(error)


def list_failures(stack, payments):
    return [
        *check_transactions(stack, payments),
        *check_remaining_work(stack),
        *check_partner(stack, payments),
        *check_payee_balance(stack, payments),
        *check_reconciliation(stack),
    ]


def check_transactions(stack, payments):
    expected = {(payment.reference, payment.transaction_id) for payment in payments}
    actual = {(row.reference, str(row.id)) for row in load_transactions(stack)}
    for reference, transaction_id in expected - actual:
        yield f"{reference} was lost: transaction_id={transaction_id}"
    for reference, transaction_id in actual - expected:
        yield f"{reference} was duplicated: transaction_id={transaction_id}"


def check_remaining_work(stack):
    with stack.app.app_context():
        for transaction in db.session.scalars(
            select(Transaction).where(Transaction.is_pending)
        ):
            yield f"transaction_id={transaction.id} has status={transaction.status}"
        for message in db.session.scalars(select(OutboxMessage)):
            yield f"{message.handler_name} is in the outbox with {message.last_error}"


def check_partner(stack, payments):
    """The partner has one record per payment, with the same status, and no other."""
    statuses = load_statuses(stack)
    expected = {
        payment.transaction_id: statuses.get(payment.transaction_id)
        for payment in payments
        if payment.route != "wallet"
    }
    actual = load_partner_statuses(stack.sandbox)
    for key in expected | actual:
        if expected.get(key) != actual.get(key):
            yield f"key={key} is {expected.get(key)} here and {actual.get(key)} at the partner"


def check_payee_balance(stack, payments):
    expected = sum(
        Decimal(payment.amount) for payment in payments if payment.route == "wallet"
    )
    actual = stack.sandbox.chains["base"].get_balance(
        SUPPLIERS["USDC:base"].address, "USDC"
    )
    if actual != expected:
        yield f"the wallet payee has {actual} USDC, expected {expected}"


def check_reconciliation(stack):
    result = subprocess.run(
        [sys.executable, "-m", "flask", "--app=dev.wsgi", "ops", "reconcile", "--json"],
        cwd=SERVER_DIRECTORY,
        env=stack.settings.build_environment(),
    )
    if result.returncode:
        yield f"flask ops reconcile exited with status={result.returncode}"


def format_status_counts(stack, payments):
    statuses = load_statuses(stack)
    counts = {route: Counter() for route in ROUTES}
    for payment in payments:
        counts[payment.route][statuses.get(payment.transaction_id)] += 1
    return "\n".join(f"{route}: {dict(counts[route])}" for route in ROUTES)
