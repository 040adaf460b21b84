from celery import shared_task

from portolan.auth.otp import delete_expired_otps
from portolan.auth.sessions import end_expired_sessions
from portolan.core.database import db


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_otps()
    end_expired_sessions()
    db.session.commit()
