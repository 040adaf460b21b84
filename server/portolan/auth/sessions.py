"""Sessions, and the rotation of their refresh tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select

from portolan.auth.models import AuthSession, Device
from portolan.auth.sockets import schedule_disconnection
from portolan.auth.tokens import REFRESH_TOKEN_LIFETIME, TokenPair, create_tokens
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.users.service import lock_user

RETRY_GRACE_PERIOD = timedelta(minutes=1)


def start_session(device: Device) -> TokenPair:
    device.last_active_at = get_now()
    session = AuthSession(device_id=device.id)
    db.session.add(session)
    db.session.flush()
    return create_tokens(device.user_id, session)


def rotate_tokens(user_id: UUID, session_id: UUID, token_id: UUID) -> TokenPair | None:
    """Exchange a refresh token, or end its session and return None if it was reused.

    The previous token stays valid until its successor is used, because the response
    that carried the successor may have been lost.
    """
    lock_user(user_id)
    session = db.session.get(AuthSession, session_id, with_for_update=True)
    if session is None:
        return None
    if token_id not in (session.refresh_token_id, session.previous_refresh_token_id):
        end_session(session_id)
        return None

    now = get_now()
    # A retry can overtake the request that timed out, so both get the same successor.
    # A later retry replaces the successor, which exposes a second holder of the token.
    is_immediate_retry = (
        token_id == session.previous_refresh_token_id
        and now - session.refreshed_at < RETRY_GRACE_PERIOD
    )
    if not is_immediate_retry:
        session.previous_refresh_token_id = token_id
        session.refresh_token_id = uuid4()
        session.refreshed_at = now
    db.session.get_one(Device, session.device_id).last_active_at = now
    return create_tokens(user_id, session)


def end_session(session_id: UUID) -> None:
    delete_sessions(AuthSession.id == session_id)


def end_device_sessions(device_id: UUID) -> None:
    delete_sessions(AuthSession.device_id == device_id)


def end_user_sessions(user_id: UUID, except_session_id: UUID | None = None) -> None:
    delete_sessions(
        AuthSession.device_id.in_(select(Device.id).where(Device.user_id == user_id)),
        AuthSession.id.is_distinct_from(except_session_id),
    )


def end_expired_sessions() -> None:
    delete_sessions(AuthSession.refreshed_at < get_now() - REFRESH_TOKEN_LIFETIME)


def delete_sessions(*conditions: ColumnElement[bool]) -> None:
    socket_id_lists = db.session.scalars(
        delete(AuthSession).where(*conditions).returning(AuthSession.socket_ids)
    ).all()
    for socket_ids in socket_id_lists:
        if socket_ids:
            schedule_disconnection(socket_ids)
