from celery import shared_task

from portolan.outbox.tasks import fan_out_handler
from portolan.vaults.sampling import sample_vault
from portolan.vaults.service import list_enabled_vaults


@shared_task
def sample_vaults() -> None:
    fan_out_handler(sample_vault, [vault.id for vault in list_enabled_vaults()])
