from celery import shared_task

from portolan.kyc.decisions import sync_verification
from portolan.kyc.service import list_current_submissions
from portolan.outbox.tasks import fan_out_handler
from portolan.users.models import KycStatus


@shared_task
def poll_verifications() -> None:
    """Read the results whose webhooks never arrived."""
    submissions = list_current_submissions(KycStatus.PENDING)
    fan_out_handler(
        sync_verification,
        [submission.id for submission in submissions if submission.is_dispatched],
    )
