"""Examples for sign-in, devices, verification and the profile."""

import re
from io import BytesIO

from PIL import Image

from dev.api_examples.member import (
    DEVICE_SECRET,
    IDENTITY,
    ApiMember,
    create_user,
    generate_email,
    sign_in_user,
)
from dev.api_examples.operations import ExampleRequest
from dev.seed.logins import LOGINS
from dev.seed.members import create_invitation_code
from dev.seed.tasks import process_pending_work
from portolan.auth.devices import create_device
from portolan.auth.hashing import hash_password
from portolan.auth.otp import issue_otp
from portolan.auth.schemas import DeviceFields
from portolan.core.database import db
from portolan.mail.service import mail


def receive_otp(member: ApiMember, email: str) -> str:
    issue_otp(email)
    with mail.record_messages() as messages:
        process_pending_work(member.sandbox)
    text = "".join(
        str(message.body) for message in messages if email in message.recipients
    )
    return str(re.findall(r"Your code is (\d{6})", text)[-1])


def prepare_redemption(_member: ApiMember) -> ExampleRequest:
    return ExampleRequest(body={"code": create_invitation_code()})


def prepare_sign_up(_member: ApiMember) -> ExampleRequest:
    body = {
        "invitationCode": create_invitation_code(),
        "email": generate_email(),
        "password": LOGINS.password,
        "type": "business",
        "timeZone": "Europe/Berlin",
    }
    return ExampleRequest(body=body)


def prepare_sign_in(_member: ApiMember) -> ExampleRequest:
    user = create_user(password_hash=hash_password(LOGINS.password))
    return ExampleRequest(body={"email": user.email, "password": LOGINS.password})


def prepare_otp_request(member: ApiMember) -> ExampleRequest:
    return ExampleRequest(body={"email": member.user.email})


def prepare_otp_sign_in(member: ApiMember) -> ExampleRequest:
    email = member.user.email
    return ExampleRequest(
        body={
            "email": email,
            "otp": receive_otp(member, email),
            "deviceId": DEVICE_SECRET,
        }
    )


def prepare_password_reset(member: ApiMember) -> ExampleRequest:
    email = create_user().email
    return ExampleRequest(
        body={
            "email": email,
            "otp": receive_otp(member, email),
            "newPassword": LOGINS.password,
        }
    )


def prepare_password_change(_member: ApiMember) -> ExampleRequest:
    return ExampleRequest(
        sign_in_user(create_user()).access_token, body={"newPassword": LOGINS.password}
    )


def prepare_refresh(member: ApiMember) -> ExampleRequest:
    return ExampleRequest(sign_in_user(member.user).refresh_token)


def prepare_sign_out(member: ApiMember) -> ExampleRequest:
    return ExampleRequest(sign_in_user(member.user).access_token)


def prepare_device_verification(member: ApiMember) -> ExampleRequest:
    return member.build_request(body={"otp": receive_otp(member, member.user.email)})


def prepare_device(member: ApiMember) -> ExampleRequest:
    device = create_device(member.user, DeviceFields())
    db.session.commit()
    return member.build_request(path={"device_id": str(device.id)})


def prepare_kyc_submission(_member: ApiMember) -> ExampleRequest:
    photo = BytesIO()
    Image.linear_gradient("L").resize((1600, 1000)).save(photo, "JPEG")
    return ExampleRequest(
        sign_in_user(create_user()).access_token,
        body=IDENTITY.model_dump(mode="json", by_alias=True),
        files={"photo": photo.getvalue()},
    )


def prepare_profile_update(member: ApiMember) -> ExampleRequest:
    return member.build_request(body={"displayCurrency": "EUR"})
