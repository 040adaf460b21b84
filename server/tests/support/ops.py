import json

from flask import current_app

from portolan.core.database import db


def invoke_ops(arguments):
    """Run `flask ops ARGUMENTS` with its own database session, and return Click's result."""
    with current_app.app_context():
        result = current_app.test_cli_runner().invoke(
            args=f"ops {arguments}", catch_exceptions=False
        )
    db.session.expire_all()
    return result


def run_ops(arguments):
    """Run a command that must succeed, and return its JSON output."""
    result = invoke_ops(f"{arguments} --json")
    assert result.exit_code == 0, result.output
    return json.loads(result.stdout)
