from uuid import uuid4

from flask import current_app

from portolan.auth.models import AuthSession, Device
from portolan.auth.tokens import create_tokens
from portolan.core.clock import get_now
from portolan.core.database import db


def create_client(user, is_device_verified=True):
    """Commit a session on a new device, and return a test client with its token.

    The client has the attributes device_id and tokens.
    """
    db.session.flush()
    device = Device(
        user_id=user.id,
        secret_hash=uuid4().hex,
        verified_at=get_now() if is_device_verified else None,
    )
    db.session.add(device)
    db.session.flush()
    session = AuthSession(device_id=device.id)
    db.session.add(session)
    db.session.commit()

    client = create_token_client(create_tokens(user.id, session))
    client.device_id = device.id
    return client


def create_token_client(tokens):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {tokens.access_token}"
    client.tokens = tokens
    return client
