from functools import partial

import pytest
from sqlalchemy import func, select

from portolan.core.database import db
from portolan.users.models import User
from tests.support.concurrency import run_concurrently
from tests.support.credentials import (
    EMAIL,
    PASSWORD,
    SIGN_UP_DEVICE,
    create_invitation_code,
    create_password_user,
    create_session_client,
    get_incorrect_otp,
    is_signed_in,
    request_otp,
    reset_password,
    sign_in,
    sign_in_with_otp,
    sign_up,
    sign_up_with_otp,
    verify_device,
)


def count_users():
    return db.session.scalar(select(func.count()).select_from(User))


def test_password_sign_up_leaves_email_and_device_unverified():
    client = create_session_client(sign_up(create_invitation_code()))

    profile = client.get("/me").json
    assert (profile["isEmailVerified"], profile["isDeviceVerified"]) == (False, False)


def test_otp_sign_up_verifies_email_and_device():
    client = create_session_client(sign_up_with_otp())

    profile = client.get("/me").json
    assert (profile["isEmailVerified"], profile["isDeviceVerified"]) == (True, True)


def test_emailed_code_confirms_a_password_sign_up():
    client = create_session_client(sign_up(create_invitation_code()))

    verify_device(client)

    profile = client.get("/me").json
    assert (profile["isEmailVerified"], profile["isDeviceVerified"]) == (True, True)


@pytest.mark.parametrize(
    ("typed_email", "expected"),
    [
        (" Maria@Example.COM\u200b ", EMAIL),
        ("maria@müller.example", "maria@xn--mller-kva.example"),
    ],
)
def test_email_is_normalized(typed_email, expected):
    client = create_session_client(sign_up(create_invitation_code(), email=typed_email))

    assert client.get("/me").json["email"] == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"email": "maria@"}, {"email": "email_invalid"}),
        ({"email": f"{EMAIL}\nBcc: a@example.com"}, {"email": "email_invalid"}),
        ({"password": "too short"}, {"password": "too_short"}),
        ({"password": "x" * 129}, {"password": "too_long"}),
        ({"timeZone": "Europe/Atlantis"}, {"timeZone": "time_zone_invalid"}),
        ({"deviceId": "1234"}, {"deviceId": "too_short"}),
        ({"password": None}, {"body": "required"}),
    ],
)
def test_invalid_field_creates_no_user(fields, expected):
    response = sign_up(create_invitation_code(), **fields)

    assert response.json["details"]["fields"] == expected
    assert count_users() == 0


def test_unknown_invitation_creates_no_user():
    assert sign_up("AAAA-AAAA-AAAA-AAAA").status_code == 404
    assert count_users() == 0


def test_incorrect_otp_keeps_the_invitation_open():
    code = create_invitation_code()
    otp = request_otp(invitationCode=code)

    assert sign_up(code, otp=get_incorrect_otp(otp)).status_code == 401
    assert sign_up(code, otp=otp).status_code == 201


def test_taken_email_keeps_the_invitation_open():
    create_password_user()
    code = create_invitation_code()

    assert sign_up(code).json["details"]["fields"] == {"email": "email_taken"}
    assert sign_up(code, email="other@example.com").status_code == 201


def test_otp_sign_up_cannot_replace_a_user_with_a_verified_email():
    create_password_user()

    assert sign_up_with_otp().json["details"]["fields"] == {"email": "email_taken"}


def test_one_invitation_creates_one_user_under_concurrency():
    code = create_invitation_code()

    responses = run_concurrently(
        [partial(sign_up, code, email=f"user{index}@example.com") for index in range(8)]
    )

    assert sorted(response.status_code for response in responses) == [201] + [404] * 7
    assert count_users() == 1


def test_one_email_creates_one_user_under_concurrency():
    codes = [create_invitation_code() for _ in range(4)]

    responses = run_concurrently([partial(sign_up, code) for code in codes])

    assert sorted(response.status_code for response in responses) == [201] + [422] * 3
    assert count_users() == 1


@pytest.mark.parametrize(
    "prove_mailbox",
    [
        pytest.param(sign_up_with_otp, id="sign-up"),
        pytest.param(lambda: sign_in_with_otp(request_otp()), id="sign-in"),
        pytest.param(lambda: reset_password(request_otp()), id="reset"),
    ],
)
def test_mailbox_owner_revokes_an_unconfirmed_sign_up(prove_mailbox):
    impostor_client = create_session_client(sign_up(create_invitation_code()))

    owner_client = create_session_client(prove_mailbox())

    assert is_signed_in(owner_client)
    assert not is_signed_in(impostor_client)
    assert sign_in(password=PASSWORD).status_code == 401


def test_otp_sign_up_replaces_the_details_of_an_unconfirmed_sign_up():
    sign_up(create_invitation_code())

    response = sign_up_with_otp(type="individual", timeZone="Asia/Tokyo")

    profile = create_session_client(response).get("/me").json
    assert (profile["type"], profile["timeZone"]) == ("individual", "Asia/Tokyo")


def test_otp_sign_in_on_the_sign_up_device_keeps_the_password():
    sign_up(create_invitation_code(), **SIGN_UP_DEVICE)

    create_session_client(sign_in_with_otp(request_otp(), **SIGN_UP_DEVICE))

    assert sign_in().status_code == 200
