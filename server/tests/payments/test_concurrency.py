"""Simultaneous confirmations against the production server setup."""

import asyncio
from collections import Counter
from decimal import Decimal

import httpx
import pytest

from tests.support.api_process import TIMEOUT_SECONDS, run_api_process
from tests.support.factories import create_quote, get_balance, grant_capability
from tests.support.outbox import process_outbox


@pytest.fixture(scope="module")
def api_url(app, settings):
    with run_api_process(settings) as client:
        client.get("/accounts")
        yield client.base_url


@pytest.fixture
def confirm_concurrently(api_url, member):
    async def confirm_quotes(quotes):
        async with httpx.AsyncClient(
            base_url=api_url,
            headers={"Authorization": f"Bearer {member.client.tokens.access_token}"},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        ) as client:
            requests = [
                client.post("/payments", json={"quoteId": quote["id"]})
                for quote in quotes
            ]
            return [response.json() for response in await asyncio.gather(*requests)]

    return lambda quotes: asyncio.run(confirm_quotes(quotes))


def count_outcomes(bodies):
    return Counter(body.get("code", "created") for body in bodies)


def test_fifty_confirmations_of_one_quote_make_one_payment(
    confirm_concurrently, member, supplier, sandbox
):
    quote = create_quote(member.client, supplier, "100.00")

    payments = confirm_concurrently([quote] * 50)
    process_outbox()

    assert len({payment["id"] for payment in payments}) == 1
    assert len(sandbox.list_transfers()) == 1
    assert get_balance(member.user) == Decimal("899.65")


def test_payments_never_exceed_the_balance(confirm_concurrently, member, supplier):
    quotes = [create_quote(member.client, supplier, "300.00") for _ in range(20)]

    outcomes = count_outcomes(confirm_concurrently(quotes))

    assert outcomes == {"created": 3, "insufficient_funds": 17}
    assert get_balance(member.user) == Decimal("98.95")


def test_payments_never_exceed_the_daily_limit(confirm_concurrently, member, supplier):
    grant_capability(member.user, "SEPA", "EUR", daily_limit="55")
    quotes = [create_quote(member.client, supplier, "10.00") for _ in range(20)]

    outcomes = count_outcomes(confirm_concurrently(quotes))

    assert outcomes == {"created": 5, "limit_exceeded": 15}
