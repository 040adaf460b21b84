"""Sockets connect to a second process, so every sign-out here crosses Redis."""

import json
from contextlib import ExitStack

import pytest
from websockets.sync.client import connect

from portolan.core.events import socketio
from tests.support.api_process import TIMEOUT_SECONDS, run_api_process
from tests.support.auth import create_client
from tests.support.credentials import EMAIL, create_invitation_code, sign_up
from tests.support.ops import run_ops
from tests.support.outbox import process_outbox

# Packet types of the Socket.IO protocol.
CONNECT = "40"
DISCONNECT = "41"
EVENT = "42"
CONNECT_ERROR = "44"

REFUSAL = CONNECT_ERROR + '{"message":"token_invalid"}'
PROFILE_EVENT = EVENT + '["resource.changed",{"tag":"Profile"}]'


@pytest.fixture(scope="module")
def socket_url(app, settings):
    with run_api_process(settings) as api:
        yield f"ws://127.0.0.1:{api.base_url.port}/socket.io/?EIO=4&transport=websocket"


@pytest.fixture
def open_socket(socket_url):
    with ExitStack() as stack:

        def send_connect_packet(auth):
            websocket = stack.enter_context(
                connect(
                    socket_url,
                    open_timeout=TIMEOUT_SECONDS,
                    close_timeout=0,
                    proxy=None,
                )
            )
            receive_packet(websocket)
            websocket.send(CONNECT + json.dumps(auth))
            return websocket

        yield send_connect_packet


@pytest.fixture
def connect_client(open_socket):
    def connect_with_token(client):
        websocket = open_socket({"token": client.tokens.access_token})
        assert receive_packet(websocket).startswith(CONNECT)
        return websocket

    return connect_with_token


def receive_packet(websocket):
    return websocket.recv(TIMEOUT_SECONDS)


@pytest.mark.parametrize("auth", [{}, {"token": 1}, {"token": "a.b.c"}])
def test_socket_without_a_valid_token_is_refused(open_socket, auth):
    assert receive_packet(open_socket(auth)) == REFUSAL


def test_socket_with_a_refresh_token_is_refused(open_socket, user):
    websocket = open_socket({"token": create_client(user).tokens.refresh_token})

    assert receive_packet(websocket) == REFUSAL


def test_socket_of_an_ended_session_is_refused(open_socket, user):
    client = create_client(user)
    client.post("/auth/signout")

    websocket = open_socket({"token": client.tokens.access_token})

    assert receive_packet(websocket) == REFUSAL


def test_socket_receives_only_the_events_of_its_user(connect_client, user):
    client = create_client(user)
    websocket = connect_client(client)

    sign_up(create_invitation_code(), email="other@example.com")
    client.patch("/me", json={"biometricsEnabled": True})

    assert receive_packet(websocket) == PROFILE_EVENT


def test_remote_sign_out_disconnects_every_socket_of_the_device(connect_client, user):
    lost_client = create_client(user)
    websockets = [connect_client(lost_client) for _ in range(2)]

    create_client(user).delete(f"/devices/{lost_client.device_id}")

    assert [receive_packet(websocket) for websocket in websockets] == [DISCONNECT] * 2


def test_sign_out_keeps_the_sockets_of_other_devices(connect_client, user):
    client, other_client = create_client(user), create_client(user)
    websocket = connect_client(client)
    connect_client(other_client)

    other_client.post("/auth/signout")
    client.patch("/me", json={"biometricsEnabled": True})

    assert receive_packet(websocket) == PROFILE_EVENT


def test_suspension_disconnects_the_socket(connect_client, user):
    websocket = connect_client(create_client(user))

    run_ops(f"user suspend --email {EMAIL}")

    assert receive_packet(websocket) == DISCONNECT


def test_outbox_repeats_a_lost_disconnection(connect_client, user, monkeypatch):
    client = create_client(user)
    websocket = connect_client(client)
    with monkeypatch.context() as patch:
        patch.setattr(socketio.server, "disconnect", lambda socket_id: None)
        client.post("/auth/signout")

    process_outbox()

    assert receive_packet(websocket) == DISCONNECT
