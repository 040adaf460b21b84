"""Queues webhooks, and signs them by the Standard Webhooks specification."""

import json
from collections.abc import Callable

from standardwebhooks import Webhook

from dev.sandbox.config import SandboxConfig, should_inject_fault
from dev.sandbox.store import Record, Store
from dev.settings import WEBHOOK_SECRET
from portolan.core.clock import get_now

WebhookSender = Callable[[str, str, dict[str, str]], bool]
"""Posts (path, body, headers) and returns whether the server acknowledged them."""


class WebhookRecord(Record):
    partner: str
    body: str
    status: str = "pending"


def build_signed_headers(webhook_id: str, body: str) -> dict[str, str]:
    now = get_now()
    return {
        "content-type": "application/json",
        "webhook-id": webhook_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(WEBHOOK_SECRET).sign(webhook_id, now, body),
    }


class WebhookQueue:
    def __init__(self, store: Store, config: SandboxConfig) -> None:
        self.store = store
        self.config = config

    def enqueue_webhook(self, partner: str, event_type: str, object_id: str) -> None:
        if not should_inject_fault(self.config.drop_webhooks):
            body = json.dumps({"type": event_type, "data": {"id": object_id}})
            self.store.save_record(WebhookRecord(partner=partner, body=body))

    def deliver_webhooks(self, send_webhook: WebhookSender) -> None:
        """Send the queue, up to the first webhook that is not acknowledged."""
        with self.store.begin_transaction():
            webhooks = self.store.list_records(WebhookRecord, "status", "pending")
        if should_inject_fault(self.config.reorder_webhooks):
            webhooks.reverse()
        for webhook in webhooks:
            path = f"/webhooks/{webhook.partner}"
            headers = build_signed_headers(webhook.id, webhook.body)
            if should_inject_fault(self.config.duplicate_webhooks):
                send_webhook(path, webhook.body, headers)
            if not send_webhook(path, webhook.body, headers):
                return
            with self.store.begin_transaction():
                self.store.delete_record(webhook)
