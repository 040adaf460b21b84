from datetime import timedelta
from functools import partial

import pytest
import time_machine
from sqlalchemy import select

from portolan.auth.models import AuthSession
from portolan.auth.tasks import delete_expired_credentials
from portolan.core.clock import get_now
from portolan.core.database import db
from tests.support.auth import create_client
from tests.support.concurrency import run_concurrently
from tests.support.credentials import (
    create_session_client,
    is_signed_in,
    refresh_session,
)


@pytest.fixture
def client(user):
    return create_client(user)


def rotate_token(refresh_token):
    return refresh_session(refresh_token).json["refreshToken"]


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Basic YTpi"])
@pytest.mark.parametrize("path", ["/auth/signout", "/auth/refresh"])
def test_malformed_token_returns_401(anonymous_client, path, header):
    response = anonymous_client.post(path, headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "token_invalid")


def test_refresh_token_is_not_an_access_token(client):
    headers = {"Authorization": f"Bearer {client.tokens.refresh_token}"}

    assert client.get("/me", headers=headers).status_code == 401


def test_access_token_is_not_a_refresh_token(client):
    assert refresh_session(client.tokens.access_token).status_code == 401


def test_refresh_replaces_an_expired_access_token(client):
    with time_machine.travel(get_now() + timedelta(minutes=16)):
        response = refresh_session(client.tokens.refresh_token)

        assert not is_signed_in(client)
        assert is_signed_in(create_session_client(response))


def test_refresh_token_expires_after_30_days(client):
    with time_machine.travel(get_now() + timedelta(days=30)):
        assert refresh_session(client.tokens.refresh_token).status_code == 401


@pytest.mark.parametrize("delay", [timedelta(0), timedelta(hours=6)])
def test_refresh_can_be_retried_after_a_lost_response(client, delay):
    refresh_session(client.tokens.refresh_token)

    with time_machine.travel(get_now() + delay):
        successor = rotate_token(client.tokens.refresh_token)

        assert refresh_session(successor).status_code == 200


def test_concurrent_refreshes_all_return_a_valid_token(client):
    successors = run_concurrently(
        [partial(rotate_token, client.tokens.refresh_token)] * 5
    )

    assert [refresh_session(token).status_code for token in successors] == [200] * 5


def test_reuse_after_the_successor_was_used_ends_the_session(client):
    current_token = rotate_token(rotate_token(client.tokens.refresh_token))

    assert refresh_session(client.tokens.refresh_token).status_code == 401
    assert refresh_session(current_token).status_code == 401


def test_second_holder_of_a_refresh_token_ends_the_session(client):
    first_successor = rotate_token(client.tokens.refresh_token)

    with time_machine.travel(get_now() + timedelta(minutes=5)):
        second_successor = rotate_token(client.tokens.refresh_token)

        assert refresh_session(first_successor).status_code == 401
        assert refresh_session(second_successor).status_code == 401


def test_sign_out_revokes_both_tokens(client):
    assert client.post("/auth/signout").status_code == 204

    assert not is_signed_in(client)
    assert refresh_session(client.tokens.refresh_token).status_code == 401


def test_sign_out_keeps_other_sessions(user, client):
    other_client = create_client(user)

    client.post("/auth/signout")

    assert is_signed_in(other_client)


def test_cleanup_deletes_only_expired_sessions(user):
    create_client(user)

    with time_machine.travel(get_now() + timedelta(days=31)):
        active_client = create_client(user)
        delete_expired_credentials.run()

    device_ids = db.session.scalars(select(AuthSession.device_id)).all()
    assert device_ids == [active_client.device_id]
