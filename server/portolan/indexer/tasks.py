from celery import shared_task

from portolan.assets.networks import get_enabled_networks
from portolan.indexer.service import index_network
from portolan.outbox.tasks import fan_out_handler


@shared_task
def index_networks() -> None:
    """Give each network its own task, so that a failing one does not stop the others."""
    fan_out_handler(index_network, get_enabled_networks())
