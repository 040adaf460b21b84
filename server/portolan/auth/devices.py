"""A user's devices. The caller of a function that takes a User holds its lock."""

import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from portolan.auth.hashing import hash_random_secret
from portolan.auth.hold import start_hold
from portolan.auth.models import Device
from portolan.auth.notifications import enqueue_new_device_mail
from portolan.auth.schemas import DeviceFields
from portolan.auth.sessions import end_device_sessions
from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.core.errors import NotFoundError
from portolan.core.events import publish_change
from portolan.core.pagination import PageQuery, select_page, split_page
from portolan.users.models import User


def build_device_filter(user_id: UUID) -> ColumnElement[bool]:
    return and_(Device.user_id == user_id, Device.revoked_at.is_(None))


def find_device(user_id: UUID, device_secret: str) -> Device | None:
    return db.session.scalar(
        select(Device).where(
            build_device_filter(user_id),
            Device.secret_hash == hash_random_secret(device_secret),
        )
    )


def get_device(user_id: UUID, device_id: UUID) -> Device:
    device = db.session.scalar(
        select(Device).where(build_device_filter(user_id), Device.id == device_id)
    )
    if device is None:
        raise NotFoundError("device", device_id)
    return device


def list_devices(user_id: UUID) -> Sequence[Device]:
    return db.session.scalars(
        select(Device).where(build_device_filter(user_id)).order_by(Device.created_at)
    ).all()


def get_device_page(
    user_id: UUID, page: PageQuery
) -> tuple[Sequence[Device], str | None]:
    query = select_page(
        select(Device).where(build_device_filter(user_id)), Device, page
    )
    return split_page(db.session.scalars(query).all(), page.limit)


def create_device(
    user: User, fields: DeviceFields, *, is_sign_up_device: bool = False
) -> Device:
    device = Device(
        user_id=user.id,
        secret_hash=hash_random_secret(fields.device_secret or secrets.token_hex()),
        name=fields.device_name or None,
        is_sign_up_device=is_sign_up_device,
    )
    db.session.add(device)
    db.session.flush()
    publish_change(user.id, "Devices")
    return device


def register_device(user: User, fields: DeviceFields) -> Device:
    """Return the device that signs in. If it is new, create it and notify the user."""
    if fields.device_secret and (device := find_device(user.id, fields.device_secret)):
        return device
    device = create_device(user, fields)
    enqueue_new_device_mail(user, device)
    return device


def mark_device_verified(user: User, device: Device) -> None:
    """Record that device has passed a code that was sent to the user's email."""
    if device.is_verified:
        return
    device.verified_at = get_now()
    user.email_verified_at = user.email_verified_at or device.verified_at
    if not device.is_sign_up_device:
        start_hold(user)
    publish_change(user.id, "Devices")


def revoke_device(device: Device) -> None:
    """Sign device out. At its next sign-in, it counts as new and unverified."""
    device.revoked_at = get_now()
    end_device_sessions(device.id)
    publish_change(device.user_id, "Devices")


def revoke_devices(user: User, except_device_id: UUID | None = None) -> None:
    for device in list_devices(user.id):
        if device.id != except_device_id:
            revoke_device(device)
