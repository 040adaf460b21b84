"""Signs in through the /auth routes, with real passwords and emailed codes."""

import re
from functools import cache

from flask import current_app

from portolan.auth import devices
from portolan.auth.hashing import hash_password
from portolan.auth.invitations import create_invitation, generate_invitation_code
from portolan.auth.schemas import DeviceFields
from portolan.auth.tokens import TokenPair
from portolan.core.database import db
from portolan.mail.service import mail
from portolan.users.models import User, UserType
from tests.support.auth import create_token_client
from tests.support.outbox import process_outbox

EMAIL = "maria@example.com"
PASSWORD = "harbour-lights-42"
NEW_PASSWORD = "northern-passage-7"
SIGN_UP_DEVICE = {"deviceId": "sign-up-device-secret", "deviceName": "Pixel 9"}
OTHER_DEVICE = {"deviceId": "second-device-secret", "deviceName": "iPhone 17"}


@cache
def get_password_hash():
    return hash_password(PASSWORD)


def create_password_user(user_type=UserType.BUSINESS):
    """Commit a user with EMAIL and PASSWORD, who has verified SIGN_UP_DEVICE."""
    user = User(
        email=EMAIL,
        type=user_type,
        time_zone="Europe/Berlin",
        password_hash=get_password_hash(),
    )
    db.session.add(user)
    db.session.flush()
    device = devices.create_device(
        user, DeviceFields(**SIGN_UP_DEVICE), is_sign_up_device=True
    )
    devices.mark_device_verified(user, device)
    db.session.commit()
    return user


def create_invitation_code():
    code = generate_invitation_code()
    create_invitation(code)
    db.session.commit()
    return code


def post_anonymously(path, body, **options):
    return current_app.test_client().post(path, json=body, **options)


def read_otp(email=EMAIL):
    """Send the queued mail and return the latest code for email."""
    with mail.record_messages() as messages:
        process_outbox()
    text = "".join(message.body for message in messages if email in message.recipients)
    return re.findall(r"Your code is (\d{6})", text)[-1]


def request_otp(email=EMAIL, **fields):
    response = post_anonymously("/auth/otp/request", {"email": email, **fields})
    assert response.status_code == 200, response.json
    return read_otp(email)


def get_incorrect_otp(otp):
    return f"{(int(otp) + 1) % 1_000_000:06}"


def sign_up(invitation_code, **fields):
    credential = {} if "otp" in fields else {"password": PASSWORD}
    body = {
        "invitationCode": invitation_code,
        "email": EMAIL,
        "type": "business",
        "timeZone": "Europe/Berlin",
    }
    return post_anonymously("/auth/signup", body | credential | fields)


def sign_up_with_otp(**fields):
    code = create_invitation_code()
    return sign_up(code, otp=request_otp(invitationCode=code), **fields)


def sign_in(**fields):
    body = {"email": EMAIL, "password": PASSWORD, **fields}
    return post_anonymously("/auth/signin", body)


def sign_in_with_otp(otp, **fields):
    return post_anonymously("/auth/otp/verify", {"email": EMAIL, "otp": otp, **fields})


def reset_password(otp, **fields):
    body = {"email": EMAIL, "otp": otp, "newPassword": NEW_PASSWORD, **fields}
    return post_anonymously("/auth/password/reset", body)


def refresh_session(refresh_token):
    headers = {"Authorization": f"Bearer {refresh_token}"}
    return post_anonymously("/auth/refresh", None, headers=headers)


def create_session_client(response):
    """Return a test client with the tokens in response."""
    assert response.status_code in (200, 201), response.json
    return create_token_client(
        TokenPair(response.json["accessToken"], response.json["refreshToken"])
    )


def verify_device(client):
    client.post("/devices/current/otp")
    return client.post("/devices/current/verify", json={"otp": read_otp()})


def is_signed_in(client):
    status_code = client.get("/me").status_code
    assert status_code in (200, 401)
    return status_code == 200
