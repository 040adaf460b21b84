"""Runs the worker's tasks in this process, where time-machine controls the clock."""

from flask import current_app
from sqlalchemy import select

from dev.sandbox.service import Sandbox
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.outbox.models import OutboxMessage
from portolan.outbox.tasks import list_due_message_ids, process_due_messages
from portolan.rates.tasks import refresh_coin_prices, refresh_reference_rates


def refresh_market_data(sandbox: Sandbox) -> None:
    """Move the chains to the current time, and store the current prices."""
    for chain in sandbox.chains.values():
        chain.set_time(get_now())
        chain.finalize_blocks()
    refresh_reference_rates.run()
    refresh_coin_prices.run()


def process_pending_work(sandbox: Sandbox) -> None:
    """Commit, deliver the sandbox's webhooks and empty the outbox."""
    db.session.commit()
    with current_app.app_context():
        sandbox.webhooks.deliver_webhooks(send_webhook)
        while list_due_message_ids():
            process_due_messages.run()
    db.session.expire_all()
    if message := db.session.scalar(select(OutboxMessage)):
        raise RuntimeError(
            f"handler_name={message.handler_name} raised {message.last_error}"
        )


def send_webhook(path: str, body: str, headers: dict[str, str]) -> bool:
    return (
        current_app.test_client().post(path, data=body, headers=headers).status_code
        < 300
    )
