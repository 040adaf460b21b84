"""The production fiat client against the sandbox."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
import time_machine
from standardwebhooks import Webhook

from dev.settings import WEBHOOK_SECRET
from portolan.core.clock import get_now
from portolan.partners.fiat import (
    AccountRequest,
    Party,
    TransferPriceRequest,
    TransferRequest,
)
from portolan.partners.http import PartnerRejectedError, PartnerUnavailableError
from portolan.partners.registry import get_partners

IBAN = "DE89370400440532013000"


@pytest.fixture
def fiat():
    return get_partners().fiat


@pytest.fixture
def account(fiat, sandbox):
    request = AccountRequest(holder=Party(name="Holder"), currency="EUR", rail="SEPA")
    account = fiat.open_account(uuid4(), request)
    sandbox.create_deposit(account.iban, "1000", "Marketplace")
    return account


@pytest.fixture
def transfer_request(fiat, account):
    price = fiat.get_price(
        TransferPriceRequest(
            from_currency="EUR", to_currency="EUR", rail="SEPA", charges=None
        )
    )
    return TransferRequest(
        account_id=account.id,
        price_id=price.id,
        amount_in="100.00",
        fee="0.35",
        amount_out="100.00",
        beneficiary=Party(name="Supplier", iban=IBAN),
        reference="INV-1",
    )


def test_repeated_transfer_debits_once(fiat, account, transfer_request):
    key = uuid4()

    fiat.create_transfer(key, transfer_request)
    fiat.create_transfer(key, transfer_request)

    assert fiat.get_account(account.id).balance == Decimal("899.65")


def test_key_with_another_body_is_refused(fiat, transfer_request):
    key = uuid4()
    fiat.create_transfer(key, transfer_request)

    with pytest.raises(PartnerRejectedError, match="key_reused"):
        fiat.create_transfer(
            key, transfer_request.model_copy(update={"reference": "INV-2"})
        )


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [
        ({"amount_out": Decimal("100.01")}, "amount_mismatch"),
        ({"fee": Decimal("0.34")}, "fee_mismatch"),
        ({"amount_in": Decimal("100.001")}, "amount_invalid"),
        ({"amount_in": Decimal("999.66")}, "insufficient_funds"),
        ({"reference": "Größe"}, "reference_invalid"),
    ],
)
def test_invalid_transfer_is_refused(fiat, transfer_request, changes, expected_reason):
    with pytest.raises(PartnerRejectedError, match=expected_reason):
        fiat.create_transfer(uuid4(), transfer_request.model_copy(update=changes))


def test_price_expires_after_15_minutes(fiat, transfer_request):
    with (
        time_machine.travel(get_now() + timedelta(minutes=15, seconds=1)),
        pytest.raises(PartnerRejectedError, match="price_expired"),
    ):
        fiat.create_transfer(uuid4(), transfer_request)


def test_voided_key_never_executes(fiat, account, transfer_request):
    key = uuid4()
    fiat.void_transfer(key, "account_frozen")

    assert fiat.create_transfer(key, transfer_request).status == "failed"
    assert fiat.get_account(account.id).balance == 1000


def test_timeout_after_accept_keeps_the_transfer(fiat, sandbox, transfer_request):
    key = uuid4()
    sandbox.update_config(timeout_after_accept=True)

    with pytest.raises(PartnerUnavailableError):
        fiat.create_transfer(key, transfer_request)

    assert fiat.get_transfer(key).status == "processing"


def test_return_is_listed_after_the_cursor(fiat, sandbox, account, transfer_request):
    key = uuid4()
    [deposit] = fiat.list_entries(account.id, None).items
    fiat.create_transfer(key, transfer_request)

    sandbox.set_transfer_status(key, "returned", amount="75.00")

    [entry] = fiat.list_entries(account.id, deposit.id).items
    assert (entry.returned_transfer_key, entry.amount) == (key, 75)


def test_payee_check_gives_each_result(fiat):
    names = ["Acme", "Acme Typo", "Acme Mismatch", "Acme Unverifiable"]

    checks = fiat.check_payees([Party(name=name, iban=IBAN) for name in names])

    assert [check.result for check in checks] == [
        "match",
        "close_match",
        "no_match",
        "not_possible",
    ]


def test_unacknowledged_webhook_is_sent_again_with_a_valid_signature(sandbox, account):
    events = []

    def reject_webhook(path, body, headers):
        events.append(Webhook(WEBHOOK_SECRET).verify(body, headers))
        return False

    sandbox.webhooks.deliver_webhooks(reject_webhook)
    sandbox.webhooks.deliver_webhooks(reject_webhook)

    assert events == [{"type": "account.updated", "data": {"id": account.id}}] * 2


def test_euro_coin_has_the_reference_rate_of_the_euro(fiat):
    coin_prices = get_partners().prices.get_coin_prices(["euro-coin"])

    assert coin_prices["euro-coin"].usd == fiat.get_reference_rates().usd_prices["EUR"]
