"""Creates members, accounts, suppliers and payments. Every function commits."""

from dataclasses import dataclass

import factory
from flask import current_app
from flask.testing import FlaskClient
from sqlalchemy import select

from portolan.accounts.models import FiatAccount
from portolan.accounts.opening import request_missing_accounts
from portolan.capabilities.schemas import CapabilityRequest
from portolan.capabilities.service import set_capability
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.rates.tasks import refresh_coin_prices, refresh_reference_rates
from portolan.users.models import KycStatus, User, UserType
from tests.support.auth import create_client
from tests.support.outbox import process_outbox

SEPA_SUPPLIER = {
    "name": "Linden Textiles",
    "country": "DE",
    "method": "bank",
    "currency": "EUR",
    "iban": "DE89370400440532013000",
}
SWIFT_SUPPLIER = {
    "name": "Harbor Packaging",
    "country": "US",
    "city": "Newark",
    "method": "bank",
    "currency": "USD",
    "accountNumber": "483920174410",
    "swift": "CHASUS33",
}


class UserFactory(factory.alchemy.SQLAlchemyModelFactory):
    """A verified business without capabilities."""

    class Meta:
        model = User
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"

    email = factory.Sequence(lambda index: f"member{index}@example.com")
    email_verified_at = factory.LazyFunction(get_now)
    type = UserType.BUSINESS
    time_zone = "Europe/Berlin"
    kyc_status = KycStatus.VERIFIED
    legal_name = "Mara Keller"
    company_name = "Keller Goods GmbH"
    country = "DE"
    city = "Hamburg"
    address_line = "Hafenstrasse 12"


@dataclass
class Member:
    user: User
    client: FlaskClient


def create_member(eur_balance="1000.00", **user_fields):
    """Create a signed-in user with a EUR account on SEPA and an empty USD account on SWIFT."""
    user = UserFactory(**user_fields)
    refresh_prices()
    grant_capability(user, "SEPA", "EUR")
    grant_capability(user, "SWIFT", "USD", corridors=["US"])
    if eur_balance:
        receive_deposit(user, eur_balance)
    return Member(user, create_client(user))


def refresh_prices():
    refresh_reference_rates.run()
    refresh_coin_prices.run()


def grant_capability(user, rail, currency, **fields):
    defaults = {"direction": "both", "per_tx_limit": "10000", "daily_limit": "50000"}
    set_capability(
        user, CapabilityRequest(rail=rail, currency=currency, **defaults | fields)
    )
    request_missing_accounts(user)
    db.session.commit()
    process_outbox()


def get_fiat_account(user, currency="EUR"):
    return db.session.scalars(
        select(FiatAccount).filter_by(user_id=user.id, currency=currency)
    ).one()


def get_balance(user, currency="EUR"):
    db.session.expire_all()
    return get_fiat_account(user, currency).ledger_account.balance


def process_webhooks():
    current_app.extensions["sandbox"].deliver_webhooks()
    process_outbox()


def receive_deposit(user, amount, currency="EUR", sender_name=None, reference=""):
    account = get_fiat_account(user, currency)
    current_app.extensions["sandbox"].create_deposit(
        account.iban or account.account_number,
        amount,
        sender_name or user.holder_name,
        reference,
    )
    process_webhooks()


def create_supplier(client, details=SEPA_SUPPLIER, **fields):
    response = client.post("/suppliers", json=details | fields)
    assert response.status_code == 201, response.json
    return response.json


def request_quote(client, supplier, amount="100.00", **fields):
    """Request a quote that pays supplier amount from EUR, and return the response."""
    body = {
        "kind": "payment",
        "supplierId": supplier["id"],
        "from": "EUR",
        "to": supplier["currency"],
        "amountOut": amount,
    }
    return client.post("/quotes", json=body | fields)


def create_quote(client, supplier, amount="100.00", **fields):
    response = request_quote(client, supplier, amount, **fields)
    assert response.status_code == 201, response.json
    return response.json


def confirm_quote(client, quote, reference="INV-1"):
    return client.post(
        "/payments", json={"quoteId": quote["id"], "reference": reference}
    )


def submit_payment(client, supplier, amount="100.00", reference="INV-1", **fields):
    """Confirm a payment that the worker has not dispatched yet."""
    response = confirm_quote(
        client, create_quote(client, supplier, amount, **fields), reference
    )
    assert response.status_code == 201, response.json
    return response.json


def finish_payment(payment, status="completed", **fields):
    """Dispatch payment, let the partner set its status, and process the webhooks."""
    process_outbox()
    current_app.extensions["sandbox"].set_transfer_status(
        payment["id"], status, **fields
    )
    process_webhooks()


def fetch_transaction(client, transaction):
    return client.get(f"/transactions/{transaction['id']}").json
