"""The Celery application and its periodic tasks."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from portolan.accounts.tasks import poll_account_entries
from portolan.auth.tasks import delete_expired_credentials
from portolan.bank_transfers.tasks import poll_bank_transfers
from portolan.conversions.tasks import cancel_unfunded_conversions, poll_conversions
from portolan.core.settings import Settings
from portolan.indexer.tasks import index_networks
from portolan.kyc.tasks import poll_verifications
from portolan.outbox.service import handlers
from portolan.outbox.tasks import RETRY_INTERVAL_SECONDS, process_due_messages
from portolan.rates.tasks import refresh_coin_prices, refresh_reference_rates
from portolan.reconciliation.tasks import reconcile_balances
from portolan.vaults.tasks import sample_vaults
from portolan.wallets.tasks import rebroadcast_pending_steps

TASK_INTERVAL_SECONDS = [
    (process_due_messages, RETRY_INTERVAL_SECONDS),
    (poll_bank_transfers, 30),
    (poll_conversions, 30),
    (cancel_unfunded_conversions, 10),
    (index_networks, 2),
    (rebroadcast_pending_steps, 15),
    (sample_vaults, 60),
    (poll_account_entries, 60),
    (poll_verifications, 30),
    (delete_expired_credentials, 3600),
    (reconcile_balances, 3600),
    (refresh_coin_prices, 60),
    (refresh_reference_rates, 60),
]


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class FlaskTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=FlaskTask)
    celery_app.set_default()
    celery_app.conf.update(
        broker_url=settings.redis_url.get_secret_value(),
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:"},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # A worker reads the default queue and those of fan_out_handler in round-robin order.
        task_queues={name: {} for name in ("celery", *handlers)},
        # A run that is still queued when the next one is due would only repeat its work.
        beat_schedule={
            task.name: {
                "task": task.name,
                "schedule": interval,
                "options": {"expires": interval},
            }
            for task, interval in TASK_INTERVAL_SECONDS
        },
    )
    return celery_app
