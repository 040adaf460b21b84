"""The `flask ops` command group."""

from flask.cli import AppGroup

from portolan.ops import assets

ops_group = AppGroup(
    "ops", help="Back-office commands. Each one writes an audit record."
)
ops_group.add_command(assets.group)
