"""Erases a user's data, except financial records. Callers hold the user's lock."""

from uuid import UUID

from sqlalchemy import delete, select, update

from portolan.accounts.models import PermittedSender
from portolan.auth.credentials import suspend_user
from portolan.auth.models import Device, Invitation, OneTimeCode
from portolan.batches.service import delete_all_batches
from portolan.capabilities.models import Capability
from portolan.core.database import db
from portolan.core.storage import delete_files
from portolan.kyc.models import KycSubmission
from portolan.outbox.service import enqueue_message, register_handler
from portolan.quotes.models import Quote
from portolan.statements.models import Statement
from portolan.suppliers.models import Supplier
from portolan.users.models import KycStatus, User
from portolan.vaults.models import RiskAcknowledgement
from portolan.wallets.models import WalletChallenge, WalletProof

# In foreign key order. A transaction has its own copy of its terms and its counterparty.
ERASED_MODELS = (
    Quote,
    Supplier,
    PermittedSender,
    Capability,
    KycSubmission,
    RiskAcknowledgement,
    Statement,
)


def erase_personal_data(user: User) -> None:
    delete_credentials(user)
    delete_all_batches(user.id)
    for model in ERASED_MODELS:
        db.session.execute(delete(model).filter_by(user_id=user.id))
    db.session.execute(update(Invitation).filter_by(used_by=user.id).values(note=None))
    anonymize_user(user)
    enqueue_message(delete_user_files, user.id)


def delete_credentials(user: User) -> None:
    suspend_user(user)
    user.password_hash = None
    db.session.execute(delete(OneTimeCode).filter_by(email=user.email))
    device_ids = select(Device.id).filter_by(user_id=user.id)
    for model in (WalletChallenge, WalletProof):
        db.session.execute(delete(model).where(model.device_id.in_(device_ids)))
    db.session.execute(delete(Device).filter_by(user_id=user.id))


def anonymize_user(user: User) -> None:
    # The column is unique. No request accepts an address in the reserved .invalid domain.
    user.email = f"{user.id}@deleted.invalid"
    user.email_verified_at = None
    user.kyc_status = KycStatus.NONE
    user.kyc_reason = None
    user.legal_name = None
    user.company_name = None
    user.country = None
    user.city = None
    user.address_line = None


@register_handler
def delete_user_files(user_id: UUID) -> None:
    delete_files(f"users/{user_id}")
