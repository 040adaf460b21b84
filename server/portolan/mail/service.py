"""Plain-text mail, sent by SMTP through the outbox."""

from flask_mail import Mail, Message

from portolan.core.encryption import get_cipher
from portolan.outbox.service import enqueue_message, register_handler

mail = Mail()


def enqueue_mail(recipient: str, subject: str, text: str) -> None:
    # text can contain a one-time code, which must not be readable in the database.
    encrypted_text = get_cipher().encrypt(text.encode()).decode()
    enqueue_message(send_mail, recipient, subject, encrypted_text)


@register_handler
def send_mail(recipient: str, subject: str, encrypted_text: str) -> None:
    text = get_cipher().decrypt(encrypted_text).decode()
    mail.send(Message(subject=subject, recipients=[recipient], body=text))
