import ssl
from datetime import timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.controller import Controller
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from sqlalchemy import select

from dev.processes import find_free_ports
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.mail.service import enqueue_mail
from portolan.outbox.models import OutboxMessage
from tests.support.outbox import process_outbox

HOST = "127.0.0.1"


class RecordingHandler:
    def __init__(self):
        self.recipients = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for HOST, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1)
        .not_valid_before(get_now() - timedelta(days=1))
        .not_valid_after(get_now() + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), False
        )
        .sign(key, hashes.SHA256())
    )
    encoding = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        encoding, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path = tmp_path / "smtp.pem"
    path.write_bytes(certificate.public_bytes(encoding) + key_bytes)
    return path


@pytest.fixture
def smtp_handler(app, certificate_path, monkeypatch):
    [port] = find_free_ports(1)
    for name, value in {
        "server": HOST,
        "port": port,
        "use_tls": True,
        "suppress": False,
    }.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)
    server = Controller(
        RecordingHandler(), HOST, port, tls_context=tls_context, ready_timeout=60
    )
    server.start()
    yield server.handler
    server.stop()


def send_mail():
    enqueue_mail("maria@example.com", "Your code", "123456")
    db.session.commit()
    process_outbox(allow_failures=True)


def test_mail_reaches_a_trusted_server(smtp_handler, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_mail()

    assert smtp_handler.recipients == ["maria@example.com"]


def test_mail_stays_queued_for_an_untrusted_server(smtp_handler):
    send_mail()

    assert smtp_handler.recipients == []
    assert "SSLCertVerificationError" in db.session.scalar(
        select(OutboxMessage.last_error)
    )


@pytest.mark.parametrize(
    ("reply", "expected_message_count"),
    [("550 No such user", 0), ("451 Try again later", 1)],
)
def test_only_a_temporarily_refused_recipient_is_retried(
    smtp_handler, certificate_path, monkeypatch, reply, expected_message_count
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    smtp_handler.recipient_reply = reply

    send_mail()

    assert (
        len(db.session.scalars(select(OutboxMessage)).all()) == expected_message_count
    )
