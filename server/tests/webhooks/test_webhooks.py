import json
from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import func, select

from dev.sandbox.webhooks import build_signed_headers
from portolan.core.database import db
from portolan.outbox.models import OutboxMessage
from portolan.webhooks.models import WebhookEvent
from tests.support.outbox import process_outbox

BODY = json.dumps({"type": "transfer.updated", "data": {"id": str(UUID(int=1))}})


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def test_repeated_webhook_is_acknowledged_and_queued_once(anonymous_client):
    headers = build_signed_headers("event-1", BODY)

    responses = [
        anonymous_client.post("/webhooks/fiat", data=BODY, headers=headers)
        for _ in range(2)
    ]

    assert [response.status_code for response in responses] == [204, 204]
    assert count_rows(OutboxMessage) == 1


@pytest.mark.parametrize("body", [BODY + " ", b"\xff"])
def test_body_that_differs_from_the_signed_one_is_refused(anonymous_client, body):
    response = anonymous_client.post(
        "/webhooks/fiat", data=body, headers=build_signed_headers("event-1", BODY)
    )

    assert response.status_code == 400
    assert count_rows(WebhookEvent) == 0


def test_unsigned_webhook_is_refused(anonymous_client):
    assert anonymous_client.post("/webhooks/fiat", data=BODY).status_code == 400


def test_old_signature_is_refused(anonymous_client):
    headers = build_signed_headers("event-1", BODY)

    with time_machine.travel(timedelta(minutes=10)):
        response = anonymous_client.post("/webhooks/fiat", data=BODY, headers=headers)

    assert response.status_code == 400


@pytest.mark.parametrize(
    "body",
    [
        BODY,
        BODY.replace(str(UUID(int=1)), "tr_1"),
        BODY.replace("transfer.updated", "card.issued"),
    ],
)
def test_event_for_an_unknown_resource_or_type_is_not_retried(anonymous_client, body):
    anonymous_client.post(
        "/webhooks/fiat", data=body, headers=build_signed_headers("event-1", body)
    )

    process_outbox()

    assert db.session.scalars(select(WebhookEvent.processed_at)).one() is not None
