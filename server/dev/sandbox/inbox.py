"""An SMTP handler that stores every message and logs its one-time code."""

import logging
import re
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.sandbox.store import Record, Store

logger = logging.getLogger(__name__)


class MailRecord(Record):
    email: str
    subject: str
    text: str


class InboxHandler:
    def __init__(self, store: Store) -> None:
        self.store = store

    async def handle_DATA(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        message = message_from_bytes(
            envelope.original_content or b"", policy=policy.default
        )
        body = message.get_body(("plain",))
        subject = str(message["subject"])
        text = body.get_content().replace("\r\n", "\n") if body else ""
        code_match = re.search(r"(?<![\w.,-])\d{6}\b", text) if "code" in text else None
        for recipient in envelope.rcpt_tos:
            with self.store.begin_transaction():
                self.store.save_record(
                    MailRecord(email=recipient.lower(), subject=subject, text=text)
                )
            suffix = f" (code {code_match[0]})" if code_match else ""
            logger.info("Mail to %s: %s%s", recipient, subject, suffix)
        return "250 OK"
