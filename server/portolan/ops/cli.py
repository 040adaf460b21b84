"""The `flask ops` command group."""

from flask.cli import AppGroup

from portolan.ops import (
    accounts,
    assets,
    capabilities,
    devices,
    invitations,
    users,
    verifications,
)

ops_group = AppGroup(
    "ops", help="Back-office commands. Each one writes an audit record."
)
ops_group.add_command(assets.group)
ops_group.add_command(accounts.group)
ops_group.add_command(accounts.sender_group)
ops_group.add_command(capabilities.group)
ops_group.add_command(capabilities.rail_group)
ops_group.add_command(invitations.group)
ops_group.add_command(users.group)
ops_group.add_command(devices.group)
ops_group.add_command(verifications.group)
