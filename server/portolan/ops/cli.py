"""The `flask ops` command group."""

from flask.cli import AppGroup

from portolan.ops import (
    accounts,
    assets,
    audit,
    capabilities,
    deletions,
    devices,
    invitations,
    networks,
    outbox,
    reconciliation,
    transactions,
    users,
    vaults,
    verifications,
    webhooks,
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
ops_group.add_command(deletions.group)
ops_group.add_command(verifications.group)
ops_group.add_command(audit.group)
ops_group.add_command(outbox.group)
ops_group.add_command(reconciliation.reconcile_balances)
ops_group.add_command(transactions.group)
ops_group.add_command(webhooks.group)
ops_group.add_command(networks.group)
ops_group.add_command(vaults.group)
