from celery import shared_task

from portolan.assets.networks import get_enabled_networks
from portolan.outbox.tasks import fan_out_handler
from portolan.wallets.broadcast import rebroadcast_steps


@shared_task
def rebroadcast_pending_steps() -> None:
    fan_out_handler(rebroadcast_steps, get_enabled_networks())
