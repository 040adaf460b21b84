from functools import partial

import pytest

from tests.support.auth import create_client
from tests.support.concurrency import run_concurrently
from tests.support.credentials import (
    EMAIL,
    OTHER_DEVICE,
    SIGN_UP_DEVICE,
    create_invitation_code,
    create_session_client,
    get_incorrect_otp,
    is_signed_in,
    read_otp,
    refresh_session,
    sign_in,
    sign_up,
    verify_device,
)
from tests.support.ops import run_ops
from tests.support.outbox import process_outbox

pytestmark = pytest.mark.usefixtures("user")


def list_devices(client):
    return client.get("/devices").json["items"]


def get_current_device(client):
    return next(device for device in list_devices(client) if device["isCurrent"])


@pytest.mark.parametrize(
    ("device", "expected"), [(SIGN_UP_DEVICE, True), (OTHER_DEVICE, False), ({}, False)]
)
def test_password_sign_in_is_verified_only_on_a_verified_device(device, expected):
    client = create_session_client(sign_in(**device))

    assert client.get("/me").json["isDeviceVerified"] is expected


def test_device_stays_verified_after_sign_out():
    client = create_session_client(sign_in(**OTHER_DEVICE))
    verify_device(client)
    client.post("/auth/signout")

    next_client = create_session_client(sign_in(**OTHER_DEVICE))

    assert get_current_device(next_client)["isVerified"]


def test_device_is_verified_per_user():
    response = sign_up(
        create_invitation_code(), email="other@example.com", **SIGN_UP_DEVICE
    )

    assert not get_current_device(create_session_client(response))["isVerified"]


def test_incorrect_otp_is_a_field_error(user):
    client = create_client(user, is_device_verified=False)
    client.post("/devices/current/otp")

    response = client.post(
        "/devices/current/verify", json={"otp": get_incorrect_otp(read_otp())}
    )

    assert response.json["details"]["fields"] == {"otp": "otp_invalid"}
    assert not get_current_device(client)["isVerified"]


def test_new_device_sends_one_mail_under_concurrency(sent_mail):
    run_concurrently([partial(sign_in, **OTHER_DEVICE)] * 3)
    process_outbox()

    [message] = sent_mail
    assert message.recipients == [EMAIL]
    assert "Device: iPhone 17" in message.body


def test_known_device_sends_no_mail(sent_mail):
    sign_in(**SIGN_UP_DEVICE)
    process_outbox()

    assert sent_mail == []


def test_list_marks_the_current_device():
    client = create_session_client(sign_in(**OTHER_DEVICE))

    devices = [(device["name"], device["isCurrent"]) for device in list_devices(client)]

    assert devices == [("iPhone 17", True), ("Pixel 9", False)]


def test_list_is_paginated(user):
    client = create_client(user)
    cursor = client.get("/devices?limit=1").json["nextCursor"]

    page = client.get(f"/devices?limit=1&cursor={cursor}").json

    assert [device["name"] for device in page["items"]] == ["Pixel 9"]
    assert page["nextCursor"] is None


def test_remote_sign_out_revokes_both_tokens(user):
    client, lost_client = create_client(user), create_client(user)

    assert client.delete(f"/devices/{lost_client.device_id}").status_code == 204

    assert not is_signed_in(lost_client)
    assert refresh_session(lost_client.tokens.refresh_token).status_code == 401


def test_remote_sign_out_removes_the_verification(user):
    lost_device = get_current_device(create_session_client(sign_in(**SIGN_UP_DEVICE)))

    create_client(user).delete(f"/devices/{lost_device['id']}")

    next_client = create_session_client(sign_in(**SIGN_UP_DEVICE))
    assert not get_current_device(next_client)["isVerified"]


def test_unverified_device_cannot_sign_out_another(user):
    owner_client = create_client(user)
    unverified_client = create_client(user, is_device_verified=False)

    response = unverified_client.delete(f"/devices/{owner_client.device_id}")

    assert (response.status_code, response.json["code"]) == (403, "device_not_verified")
    assert is_signed_in(owner_client)


def test_device_of_another_user_returns_404(user):
    response = sign_up(create_invitation_code(), email="other@example.com")
    other_device = get_current_device(create_session_client(response))

    response = create_client(user).delete(f"/devices/{other_device['id']}")

    assert response.status_code == 404


def test_operations_sign_out_one_device(user):
    client, lost_client = create_client(user), create_client(user)

    run_ops(f"device sign-out --email {EMAIL} --id {lost_client.device_id}")

    assert (is_signed_in(client), is_signed_in(lost_client)) == (True, False)


def test_operations_sign_out_every_device(user):
    client = create_client(user)

    run_ops(f"device sign-out --email {EMAIL}")

    assert not is_signed_in(client)
    assert run_ops(f"device list --email {EMAIL}") == []
