from uuid import UUID

import click
from flask.cli import AppGroup

from portolan.auth import devices
from portolan.auth.schemas import DeviceSummary
from portolan.ops.command import email_option, register_command
from portolan.users.service import get_user_by_email, lock_user_by_email

group = AppGroup("device", help="The devices on which members have signed in.")


@register_command(group, "list")
@email_option
def list_devices(email: str) -> list[DeviceSummary]:
    """List a member's devices, oldest first."""
    user = get_user_by_email(email)
    return [
        DeviceSummary.model_validate(device) for device in devices.list_devices(user.id)
    ]


@register_command(group, "sign-out")
@email_option
@click.option("--id", "device_id", type=click.UUID, help="Default: every device.")
def revoke_devices(email: str, device_id: UUID | None) -> list[DeviceSummary]:
    """Sign devices out and remove their verification."""
    user = lock_user_by_email(email)
    selected_devices = (
        [devices.get_device(user.id, device_id)]
        if device_id
        else devices.list_devices(user.id)
    )
    for device in selected_devices:
        devices.revoke_device(device)
    return [DeviceSummary.model_validate(device) for device in selected_devices]
