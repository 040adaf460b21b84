"""Sends payments as the app does: a request without a response is repeated unchanged."""

import asyncio
import random
from collections import Counter, defaultdict
from dataclasses import dataclass

import httpx

from dev.chains.signer import sign_step
from dev.seed.logins import LOGINS
from tests.faults.members import Member

CONNECTION_COUNT = 8
REQUEST_TIMEOUT_SECONDS = 10
MAX_ATTEMPT_COUNT = 600
RETRY_DELAY_SECONDS = 0.25
DOUBLE_CONFIRMATION_PROBABILITY = 0.1
FAULT_ROUND_COUNT = 20
MIN_FAULT_INTERVAL = 50

# (kind, from, to) by route name. A payment goes to the member's supplier for "to".
ROUTES = {
    "sepa": ("payment", "EUR", "EUR"),
    "swift": ("payment", "USD", "USD"),
    "cross-currency": ("payment", "EUR", "USD"),
    "conversion": ("conversion", "USD", "EUR"),
    "on-ramp": ("conversion", "EUR", "USDC:base"),
    "off-ramp": ("conversion", "USDC:base", "EUR"),
    "wallet": ("payment", "USDC:base", "USDC:base"),
}
ROUTE_WEIGHTS = [35, 15, 15, 12, 5, 3, 15]


@dataclass
class Payment:
    member: Member
    route: str
    amount: str
    reference: str
    transaction_id: str | None = None


def plan_payments(members, payment_count, generator):
    return [
        Payment(
            member=generator.choice(members),
            route=generator.choices(list(ROUTES), ROUTE_WEIGHTS)[0],
            amount=f"{generator.randrange(20, 90)}.{generator.randrange(100):02}",
            reference=f"INV-{index}",
        )
        for index in range(payment_count)
    ]


def parse_success(response):
    assert response.is_success, f"{response.request.url.path}: {response.text}"
    return response.json()


class Workload:
    def __init__(self, cluster):
        self.cluster = cluster
        self.client = httpx.AsyncClient(
            timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        )
        self.signing_locks = defaultdict(asyncio.Lock)
        self.event_counts = Counter()

    async def send_payments(self, payments):
        fault_interval = max(MIN_FAULT_INTERVAL, len(payments) // FAULT_ROUND_COUNT)
        numbered_payments = enumerate(payments, start=1)

        async def run_connection():
            for number, payment in numbered_payments:
                transaction = await self.confirm_payment(payment)
                payment.transaction_id = transaction["id"]
                if payment.route in ("wallet", "off-ramp"):
                    tasks.create_task(self.sign_transaction(payment))
                if number % fault_interval == 0:
                    self.cluster.kill_next_service()
                    print(f"Confirmed {number} payments.", flush=True)
                if number % fault_interval == fault_interval // 2:
                    self.cluster.flush_redis()

        async with self.client, asyncio.TaskGroup() as tasks:
            for _ in range(CONNECTION_COUNT):
                tasks.create_task(run_connection())

    async def send_request(self, member, method, path, body=None):
        for _ in range(MAX_ATTEMPT_COUNT):
            url = random.choice(self.cluster.api_urls) + path
            headers = {"Authorization": f"Bearer {member.access_token}"}
            try:
                response = await self.client.request(
                    method, url, json=body, headers=headers
                )
            except httpx.TransportError as error:
                self.event_counts[type(error).__name__] += 1
            else:
                if response.status_code not in (401, 503):
                    return response
                self.event_counts[f"status {response.status_code}"] += 1
                if response.status_code == 401:
                    await self.renew_token(member)
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed {MAX_ATTEMPT_COUNT} times")

    async def post_json(self, member, path, body):
        return parse_success(await self.send_request(member, "POST", path, body))

    async def renew_token(self, member):
        body = {
            "email": member.email,
            "password": LOGINS.password,
            "deviceId": LOGINS.device_id,
        }
        tokens = await self.post_json(member, "/auth/signin", body)
        member.access_token = tokens["accessToken"]

    async def create_quote(self, payment):
        kind, from_asset, to_asset = ROUTES[payment.route]
        body = {
            "kind": kind,
            "from": from_asset,
            "to": to_asset,
            "amountIn": payment.amount,
        }
        if kind == "payment":
            body["supplierId"] = payment.member.supplier_ids[to_asset]
        return await self.post_json(payment.member, "/quotes", body)

    async def confirm_payment(self, payment):
        """Return the transaction. Only quote_expired proves that a quote was not used."""
        quote = await self.create_quote(payment)
        body = {"quoteId": quote["id"], "reference": payment.reference}
        request_count = 2 if random.random() < DOUBLE_CONFIRMATION_PROBABILITY else 1
        responses = await asyncio.gather(
            *(
                self.send_request(payment.member, "POST", "/payments", body)
                for _ in range(request_count)
            )
        )
        for response in responses:
            if response.json().get("code") != "quote_expired":
                return parse_success(response)
        self.event_counts["quote expired"] += 1
        return await self.confirm_payment(payment)

    async def fetch_status(self, payment):
        path = f"/transactions/{payment.transaction_id}"
        return parse_success(await self.send_request(payment.member, "GET", path))[
            "status"
        ]

    async def sign_transaction(self, payment):
        member, transaction_id = payment.member, payment.transaction_id
        # A conversion stays a draft until the partner has accepted its order.
        while (status := await self.fetch_status(payment)) == "draft":
            await asyncio.sleep(1)
        if status != "awaiting_signature":
            return
        # One plan at a time, as on a phone: two plans would have the same nonce.
        async with self.signing_locks[member.email]:
            plan = await self.post_json(
                member, "/signing-plans", {"transactionIds": [transaction_id]}
            )
            for step in plan["steps"]:
                signature = sign_step(member.wallet_key, step)
                await self.post_json(
                    member, f"/transactions/{transaction_id}/signed", signature
                )
