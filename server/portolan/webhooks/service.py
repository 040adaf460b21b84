"""Webhooks arrive twice, out of order or never, so each one only triggers a read."""

from collections.abc import Callable
from uuid import UUID

from pydantic import BaseModel, ValidationError
from sqlalchemy.dialects.postgresql import insert
from standardwebhooks import Webhook, WebhookVerificationError

from portolan.accounts.entries import sync_account_entries
from portolan.bank_transfers.service import sync_bank_transfer
from portolan.conversions.service import sync_conversion
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import ApiError, NotFoundError
from portolan.core.settings import PartnerSettings, get_settings
from portolan.kyc.decisions import sync_verification
from portolan.outbox.service import enqueue_message, register_handler
from portolan.webhooks.models import WebhookEvent

# The events whose resource ID is a key that this server chose.
KEY_EVENT_HANDLERS: dict[tuple[str, str], Callable[[UUID], None]] = {
    ("fiat", "transfer.updated"): sync_bank_transfer,
    ("conversion", "order.updated"): sync_conversion,
    ("verification", "verification.updated"): sync_verification,
}


class InvalidWebhookError(ApiError):
    status_code = 400
    code = "webhook_invalid"


class EventData(BaseModel):
    id: str


class EventBody(BaseModel):
    type: str
    data: EventData


def receive_webhook(partner: str, raw_body: bytes, headers: dict[str, str]) -> None:
    """Verify and store an event. headers has lower-case names."""
    settings: PartnerSettings = getattr(get_settings(), f"{partner}_partner")
    try:
        body = EventBody.model_validate(
            Webhook(settings.webhook_secret.get_secret_value()).verify(
                raw_body, headers
            )
        )
    except (WebhookVerificationError, ValidationError, ValueError) as error:
        raise InvalidWebhookError(
            f"the signature or body from partner={partner} is invalid"
        ) from error
    new_event_id = db.session.scalar(
        insert(WebhookEvent)
        .values(
            partner=partner,
            id=headers["webhook-id"],
            type=body.type,
            resource_id=body.data.id,
        )
        .on_conflict_do_nothing()
        .returning(WebhookEvent.id)
    )
    if new_event_id:
        enqueue_message(process_webhook, partner, new_event_id)


def retry_webhook(partner: str, event_id: str) -> WebhookEvent:
    event = db.session.get(WebhookEvent, (partner, event_id))
    if event is None:
        raise NotFoundError(f"{partner} webhook", event_id)
    enqueue_message(process_webhook, partner, event_id)
    return event


@register_handler
def process_webhook(partner: str, event_id: str) -> None:
    event = db.session.get_one(WebhookEvent, (partner, event_id))
    handler = KEY_EVENT_HANDLERS.get((partner, event.type))
    if handler and (key := parse_key(event.resource_id)):
        handler(key)
    elif (partner, event.type) == ("fiat", "account.updated"):
        sync_account_entries(event.resource_id)
    event.processed_at = get_now()


def parse_key(resource_id: str) -> UUID | None:
    """Return None for a resource that was created elsewhere, such as in the partner's portal."""
    try:
        return UUID(resource_id)
    except ValueError:
        return None
