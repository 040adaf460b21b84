import pytest

from portolan.auth import service
from portolan.core.database import db
from tests.support.auth import create_client
from tests.support.credentials import (
    NEW_PASSWORD,
    OTHER_DEVICE,
    PASSWORD,
    SIGN_UP_DEVICE,
    create_session_client,
    get_incorrect_otp,
    is_signed_in,
    request_otp,
    reset_password,
    sign_in,
)
from tests.support.outbox import process_outbox

pytestmark = pytest.mark.usefixtures("user")


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password/change", json=body)


def list_valid_passwords():
    return [
        password
        for password in (PASSWORD, NEW_PASSWORD)
        if sign_in(password=password).status_code == 200
    ]


def test_reset_replaces_the_password():
    reset_password(request_otp())

    assert list_valid_passwords() == [NEW_PASSWORD]


def test_reset_with_an_incorrect_otp_keeps_the_password():
    response = reset_password(get_incorrect_otp(request_otp()))

    assert response.status_code == 401
    assert list_valid_passwords() == [PASSWORD]


def test_reset_with_a_short_password_keeps_the_otp():
    otp = request_otp()

    assert reset_password(otp, newPassword="short").status_code == 422
    assert reset_password(otp).status_code == 200


@pytest.mark.parametrize("device", [SIGN_UP_DEVICE, OTHER_DEVICE])
def test_reset_ends_every_earlier_session(device):
    earlier_client = create_session_client(sign_in(**device))

    client = create_session_client(reset_password(request_otp(), **SIGN_UP_DEVICE))

    assert (is_signed_in(client), is_signed_in(earlier_client)) == (True, False)


def test_reset_during_hashing_refuses_the_sign_in(monkeypatch):
    otp = request_otp()
    is_password_correct = service.is_password_correct

    def reset_then_compare(password, password_hash):
        reset_password(otp)
        return is_password_correct(password, password_hash)

    monkeypatch.setattr(service, "is_password_correct", reset_then_compare)

    assert sign_in().status_code == 401


def test_change_replaces_the_password(user):
    assert change_password(create_client(user)).status_code == 204

    assert list_valid_passwords() == [NEW_PASSWORD]


@pytest.mark.parametrize("device", [SIGN_UP_DEVICE, OTHER_DEVICE])
def test_change_ends_every_other_session(device):
    other_client = create_session_client(sign_in(**device))
    client = create_session_client(sign_in(**SIGN_UP_DEVICE))

    change_password(client)

    assert (is_signed_in(client), is_signed_in(other_client)) == (True, False)


@pytest.mark.parametrize("current_password", ["incorrect", None])
def test_change_requires_the_current_password(user, current_password):
    response = change_password(create_client(user), current_password)

    assert response.status_code == 422
    assert response.json["details"]["fields"] == {
        "currentPassword": "password_incorrect"
    }


def test_change_requires_a_verified_device(user):
    response = change_password(create_client(user, is_device_verified=False))

    assert response.json["code"] == "device_not_verified"


def test_user_without_a_password_can_set_one(user):
    user.password_hash = None
    db.session.commit()

    change_password(create_client(user), current_password=None)

    assert list_valid_passwords() == [NEW_PASSWORD]


def test_change_notifies_the_user(user, sent_mail):
    change_password(create_client(user))
    process_outbox()

    subjects = [message.subject for message in sent_mail]
    assert subjects == ["Your Portolan password was changed"]
