"""The HTTP contract of docs/partners.md."""

import time
from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

from flask import Blueprint, abort, current_app, request
from pydantic import BaseModel

from dev.sandbox.accounts import AccountRecord, EntryRecord
from dev.sandbox.config import should_inject_fault
from dev.sandbox.context import get_sandbox, parse_body
from dev.sandbox.market import COINGECKO_SYMBOLS, UNITS_PER_USD, PriceRecord
from dev.sandbox.orders import ExpectedDeposit, OrderRecord
from dev.sandbox.transfers import TransferRecord, check_payee
from dev.sandbox.verifications import VerificationRecord
from dev.settings import SANDBOX_API_KEY
from portolan.core.clock import get_now
from portolan.partners import conversion, fiat, verification
from portolan.partners.http import Price

View = Callable[..., BaseModel]

blueprint = Blueprint("partners", __name__)


@blueprint.before_request
def check_request() -> None:
    header = "X-Cg-Pro-Api-Key" if request.path.startswith("/prices/") else "X-Api-Key"
    if request.headers.get(header) != SANDBOX_API_KEY:
        abort(401)
    if should_inject_fault(get_sandbox().config.error_rate):
        abort(503)


def register_route(
    method: str, path: str, response_type: type[BaseModel]
) -> Callable[[View], View]:
    """Run the view in one transaction, and expose only the fields of response_type."""

    def decorate(view: View) -> View:
        @blueprint.route(path, methods=[method])
        @wraps(view)
        def handle_request(**arguments: Any) -> dict[str, Any]:
            sandbox = get_sandbox()
            with sandbox.store.begin_transaction():
                result = view(**arguments)
            if method == "PUT" and should_inject_fault(
                sandbox.config.timeout_after_accept
            ):
                time.sleep(current_app.config["TIMEOUT_DELAY_SECONDS"])
                abort(504)
            response = response_type.model_validate(result, from_attributes=True)
            return response.model_dump(mode="json")

        return view

    return decorate


@register_route("PUT", "/fiat/account-requests/<uuid:key>", fiat.PartnerAccount)
def open_account(key: UUID) -> AccountRecord:
    return get_sandbox().accounts.open_account(key, parse_body(fiat.AccountRequest))


@register_route("GET", "/fiat/accounts/<account_id>", fiat.PartnerAccount)
def get_account(account_id: str) -> AccountRecord:
    return get_sandbox().store.get_record(AccountRecord, account_id)


@register_route("GET", "/fiat/accounts/<account_id>/entries", fiat.AccountEntryPage)
def list_entries(account_id: str) -> fiat.AccountEntryPage:
    return get_sandbox().accounts.list_entries(account_id, request.args.get("after"))


@register_route("POST", "/fiat/entries/<entry_id>/return", fiat.AccountEntry)
def return_deposit(entry_id: str) -> EntryRecord:
    return get_sandbox().accounts.return_deposit(entry_id)


@register_route("POST", "/fiat/prices", Price)
def create_transfer_price() -> PriceRecord:
    return get_sandbox().transfers.create_price(parse_body(fiat.TransferPriceRequest))


@register_route("POST", "/fiat/payee-checks", fiat.PayeeCheckList)
def check_payees() -> fiat.PayeeCheckList:
    payees = parse_body(fiat.PayeeCheckRequest).payees
    return fiat.PayeeCheckList(items=[check_payee(payee) for payee in payees])


@register_route("PUT", "/fiat/transfers/<uuid:key>", fiat.Transfer)
def create_transfer(key: UUID) -> TransferRecord:
    return get_sandbox().transfers.create_transfer(
        key, parse_body(fiat.TransferRequest)
    )


@register_route("GET", "/fiat/transfers/<uuid:key>", fiat.Transfer)
def get_transfer(key: UUID) -> TransferRecord:
    return get_sandbox().store.get_record(TransferRecord, key)


@register_route("POST", "/fiat/transfers/<uuid:key>/void", fiat.Transfer)
def void_transfer(key: UUID) -> TransferRecord:
    return get_sandbox().transfers.void_transfer(
        key, parse_body(fiat.VoidRequest).reason
    )


@register_route("GET", "/fiat/reference-rates", fiat.ReferenceRates)
def get_reference_rates() -> fiat.ReferenceRates:
    market = get_sandbox().market
    prices = {
        code: price for code in UNITS_PER_USD if (price := market.find_usd_price(code))
    }
    return fiat.ReferenceRates(usd_prices=prices)


@register_route(
    "PUT", "/verification/verifications/<uuid:key>", verification.Verification
)
def create_verification(key: UUID) -> VerificationRecord:
    body = parse_body(verification.VerificationRequest)
    return get_sandbox().verifications.create_verification(key, body)


@register_route(
    "GET", "/verification/verifications/<uuid:key>", verification.Verification
)
def get_verification(key: UUID) -> VerificationRecord:
    return get_sandbox().store.get_record(VerificationRecord, key)


@register_route("POST", "/conversion/prices", conversion.ConversionPrice)
def create_conversion_price() -> conversion.ConversionPrice:
    return get_sandbox().orders.create_price(
        parse_body(conversion.ConversionPriceRequest)
    )


@register_route("PUT", "/conversion/orders/<uuid:key>", conversion.Order)
def create_order(key: UUID) -> OrderRecord:
    return get_sandbox().orders.create_order(key, parse_body(conversion.OrderRequest))


@register_route("GET", "/conversion/orders/<uuid:key>", conversion.Order)
def get_order(key: UUID) -> OrderRecord:
    sandbox = get_sandbox()
    if deposit := sandbox.store.find_record(ExpectedDeposit, key):
        sandbox.orders.poll_deposit(deposit)
    return sandbox.store.get_record(OrderRecord, key)


@register_route("POST", "/conversion/orders/<uuid:key>/void", conversion.Order)
def void_order(key: UUID) -> OrderRecord:
    return get_sandbox().orders.void_order(key, parse_body(fiat.VoidRequest).reason)


@blueprint.get("/prices/simple/price")
def get_coin_prices() -> dict[str, dict[str, float]]:
    """Like CoinGecko: JSON numbers, and an empty object for a missing price."""
    updated_at = int(get_now().timestamp())
    coin_prices = {}
    for coin_id in COINGECKO_SYMBOLS.keys() & request.args["ids"].split(","):
        price = get_sandbox().market.find_usd_price(COINGECKO_SYMBOLS[coin_id])
        coin_prices[coin_id] = (
            {"usd": float(price), "last_updated_at": updated_at} if price else {}
        )
    return coin_prices
