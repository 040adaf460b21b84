"""The verification partner. It keeps a digest of each request, not the ID photo."""

import hashlib
import logging
from uuid import UUID

from werkzeug.exceptions import NotFound

from dev.sandbox.errors import RefusalError
from dev.sandbox.store import Record, Store
from dev.sandbox.webhooks import WebhookQueue
from portolan.partners.verification import VerificationRequest, VerificationStatus

logger = logging.getLogger(__name__)

JPEG_BASE64_PREFIX = "/9j/"


class VerificationRecord(Record):
    key: UUID
    email: str
    request_digest: str
    status: VerificationStatus = VerificationStatus.PENDING
    reason: str | None = None


class Verifications:
    def __init__(self, store: Store, webhooks: WebhookQueue) -> None:
        self.store = store
        self.webhooks = webhooks

    def create_verification(
        self, key: UUID, request: VerificationRequest
    ) -> VerificationRecord:
        digest = hashlib.sha256(request.model_dump_json().encode()).hexdigest()
        if verification := self.store.find_record(VerificationRecord, key):
            if verification.request_digest != digest:
                raise RefusalError("key_reused")
            return verification
        if not request.photo_base64.startswith(JPEG_BASE64_PREFIX):
            raise RefusalError("document_unreadable")
        return self.store.save_record(
            VerificationRecord(
                id=str(key), key=key, email=request.email.lower(), request_digest=digest
            )
        )

    def get_latest_verification(self, email: str) -> VerificationRecord:
        verifications = self.store.list_records(
            VerificationRecord, "email", email.lower()
        )
        if not verifications:
            raise NotFound(f"no verification has email={email}")
        return verifications[-1]

    def set_status(
        self,
        verification: VerificationRecord,
        status: VerificationStatus,
        reason: str | None = None,
    ) -> VerificationRecord:
        if status == VerificationStatus.VERIFIED:
            logger.info(
                "Verified. To add money, run: npm run dev:fund -- %s",
                verification.email,
            )
        verification.status = status
        is_rejected = status == VerificationStatus.REJECTED
        verification.reason = (reason or "document_unreadable") if is_rejected else None
        self.webhooks.enqueue_webhook(
            "verification", "verification.updated", verification.id
        )
        return self.store.save_record(verification)
