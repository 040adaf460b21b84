import re
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from portolan.core.schemas import CleanText, RequestModel, ResponseModel
from portolan.core.text import clean_text
from portolan.users.models import UserType
from portolan.users.schemas import Email, TimeZone


def parse_otp(text: str) -> str:
    otp = clean_text(text).replace(" ", "")
    if not re.fullmatch(r"[0-9]{6}", otp):
        raise PydanticCustomError("otp_invalid", "expected six digits")
    return otp


Otp = Annotated[str, AfterValidator(parse_otp)]
InvitationCode = Annotated[str, StringConstraints(max_length=100)]
Password = Annotated[str, StringConstraints(max_length=128)]
NewPassword = Annotated[str, StringConstraints(min_length=10, max_length=128)]
DeviceSecret = Annotated[str, StringConstraints(min_length=16, max_length=128)]
DeviceName = Annotated[str, StringConstraints(max_length=100), CleanText]


class EmailField(RequestModel):
    email: Email


class DeviceFields(RequestModel):
    device_secret: DeviceSecret | None = Field(
        default=None,
        alias="deviceId",
        description="The installation's random secret. Without it, the device is new.",
    )
    device_name: DeviceName | None = None


class RedeemRequest(RequestModel):
    code: InvitationCode


class OtpRequest(EmailField):
    invitation_code: InvitationCode | None = None


class SignUpRequest(EmailField, DeviceFields):
    invitation_code: InvitationCode
    password: NewPassword | None = None
    otp: Otp | None = None
    type: UserType
    time_zone: TimeZone

    @model_validator(mode="after")
    def check_credential(self) -> Self:
        if (self.password is None) == (self.otp is None):
            raise PydanticCustomError(
                "required", "expected exactly one of password and otp"
            )
        return self


class SignInRequest(EmailField, DeviceFields):
    password: Password


class OtpSignInRequest(EmailField, DeviceFields):
    otp: Otp


class PasswordResetRequest(OtpSignInRequest):
    new_password: NewPassword


class PasswordChangeRequest(RequestModel):
    current_password: Password | None = Field(
        default=None, description="Required if the user has a password."
    )
    new_password: NewPassword


class DeviceVerificationRequest(RequestModel):
    otp: Otp


class RedeemResponse(ResponseModel):
    expires_at: datetime


class OtpResponse(ResponseModel):
    expires_in_seconds: int


class TokenResponse(ResponseModel):
    access_token: str
    refresh_token: str


class DeviceSummary(ResponseModel):
    id: UUID
    name: str | None
    is_verified: bool
    created_at: datetime
    last_active_at: datetime


class DeviceResponse(DeviceSummary):
    is_current: bool


class DevicePage(ResponseModel):
    items: list[DeviceResponse]
    next_cursor: str | None
