from uuid import UUID

from apiflask import APIBlueprint

from portolan.auth import devices, rate_limits, service
from portolan.auth.access import (
    get_current_device_id,
    get_current_user,
    get_current_user_id,
    require_verified_device,
)
from portolan.auth.otp import OTP_LIFETIME, issue_otp
from portolan.auth.schemas import (
    DevicePage,
    DeviceResponse,
    DeviceSummary,
    DeviceVerificationRequest,
    OtpResponse,
)
from portolan.core.database import db
from portolan.core.pagination import PageQuery
from portolan.users.service import lock_user

blueprint = APIBlueprint("devices", __name__, tag="Devices", url_prefix="/devices")


@blueprint.get("")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(DevicePage)
def list_devices(query: PageQuery) -> DevicePage:
    """List the devices that have signed in, newest first."""
    page, next_cursor = devices.get_device_page(get_current_user_id(), query)
    items = [
        DeviceResponse(
            **dict(DeviceSummary.model_validate(device)),
            is_current=device.id == get_current_device_id(),
        )
        for device in page
    ]
    return DevicePage(items=items, next_cursor=next_cursor)


@blueprint.delete("/<uuid:device_id>")
@require_verified_device
@blueprint.output({}, status_code=204)
def revoke_device(device_id: UUID) -> str:
    """Sign a device out and remove its verification."""
    user = lock_user(get_current_user_id())
    devices.revoke_device(devices.get_device(user.id, device_id))
    db.session.commit()
    return ""


@blueprint.post("/current/otp")
@blueprint.output(OtpResponse)
@rate_limits.limit_codes_by_user
def request_device_otp() -> OtpResponse:
    """Mail a one-time code to the signed-in user."""
    issue_otp(get_current_user().email)
    db.session.commit()
    return OtpResponse(expires_in_seconds=OTP_LIFETIME.seconds)


@blueprint.post("/current/verify")
@blueprint.input(DeviceVerificationRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(tags=["Devices", "Profile"])
@rate_limits.limit_attempts_by_user
def verify_device(body: DeviceVerificationRequest) -> str:
    """Verify the current device, and with it the user's email, by a one-time code."""
    service.verify_device(get_current_user(), get_current_device_id(), body.otp)
    db.session.commit()
    return ""
