"""Admits Socket.IO connections to their user's room, and disconnects them."""

from uuid import UUID

import flask
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room
from jwt import PyJWTError
from pydantic import BaseModel, ValidationError
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy import func, update

from portolan.auth.models import AuthSession
from portolan.auth.tokens import InvalidTokenError
from portolan.core.database import call_after_commit, db
from portolan.core.events import get_user_room, socketio
from portolan.outbox.service import enqueue_message, register_handler


class SocketCredentials(BaseModel):
    token: str


def get_socket_id() -> str:
    socket_id: str = flask.request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds it.
    return socket_id


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    try:
        claims = decode_token(SocketCredentials.model_validate(auth).token)
    except (ValidationError, JWTExtendedException, PyJWTError) as error:
        raise ConnectionRefusedError(InvalidTokenError.code) from error
    # The row lock makes a concurrent sign-out either see this socket or refuse it.
    session = db.session.get(AuthSession, UUID(claims["sid"]), with_for_update=True)
    if session is None or claims["type"] != "access":
        raise ConnectionRefusedError(InvalidTokenError.code)
    session.socket_ids = [*session.socket_ids, get_socket_id()]
    flask.session["auth_session_id"] = session.id
    join_room(get_user_room(UUID(claims["sub"])))
    db.session.commit()


@socketio.on("disconnect")
def unregister_socket(reason: str) -> None:
    # The server disconnects a socket only after it has deleted the session.
    if reason == socketio.reason.SERVER_DISCONNECT:
        return
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.id == flask.session["auth_session_id"])
        .values(socket_ids=func.array_remove(AuthSession.socket_ids, get_socket_id()))
    )
    db.session.commit()


def schedule_disconnection(socket_ids: list[str]) -> None:
    call_after_commit(lambda: disconnect_sockets(socket_ids))
    # The outbox repeats the call, in case Redis is unreachable at the commit.
    enqueue_message(disconnect_sockets, socket_ids)


@register_handler
def disconnect_sockets(socket_ids: list[str]) -> None:
    """Disconnect each socket through Redis, in whichever process holds it."""
    for socket_id in socket_ids:
        socketio.server.disconnect(socket_id)  # type: ignore[attr-defined]  # Missing in the stubs.
