"""Plain-text mail, sent by SMTP through the outbox."""

import logging
import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail, Message

from portolan.core.encryption import get_cipher
from portolan.outbox.service import enqueue_message, register_handler

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 20
MIN_PERMANENT_ERROR_CODE = 500

mail = Mail()


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any TLS certificate and has no timeout."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(
            self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS
        )
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def enqueue_mail(recipient: str, subject: str, text: str) -> None:
    # text can contain a one-time code, which must not be readable in the database.
    encrypted_text = get_cipher().encrypt(text.encode()).decode()
    enqueue_message(send_mail, recipient, subject, encrypted_text)


@register_handler
def send_mail(recipient: str, subject: str, encrypted_text: str) -> None:
    text = get_cipher().decrypt(encrypted_text).decode()
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        try:
            connection.send(Message(subject=subject, recipients=[recipient], body=text))
        except smtplib.SMTPRecipientsRefused as error:
            [(reply_code, _)] = error.recipients.values()
            if reply_code < MIN_PERMANENT_ERROR_CODE:
                raise
            # The outbox would otherwise retry a mistyped address forever.
            logger.error("SMTP refused a recipient with reply_code=%s", reply_code)
