"""What every operations command shares: --json, the audit record and the commit."""

import getpass
import json
from collections.abc import Callable, Sequence
from functools import wraps
from typing import Any

import click
from flask.cli import AppGroup
from pydantic import ValidationError
from pydantic_core import to_jsonable_python

from portolan.core.database import db
from portolan.core.error_handlers import convert_validation_error
from portolan.core.errors import ApiError
from portolan.core.schemas import ResponseModel
from portolan.ops.models import AuditRecord
from portolan.users.models import User
from portolan.users.service import find_user_by_email

CommandResult = ResponseModel | Sequence[ResponseModel]
CommandFunction = Callable[..., CommandResult]

email_option = click.option("--email", required=True, help="The member's email.")
json_option = click.option(
    "--json", "as_json", is_flag=True, help="Print the result as JSON."
)
limit_option = click.option(
    "--limit", type=click.IntRange(1, 10_000), default=100, show_default=True
)


def register_command(
    group: AppGroup, name: str
) -> Callable[[CommandFunction], click.Command]:
    """Add a command to group. The decorated function returns the result to print."""

    def decorate(function: CommandFunction) -> click.Command:
        @json_option
        @wraps(function)
        def run_command(as_json: bool, **arguments: Any) -> None:
            # The command can change the email, so this lookup comes first.
            user = (
                find_user_by_email(email) if (email := arguments.get("email")) else None
            )
            try:
                result = function(**arguments)
            except ValidationError as error:
                raise click.UsageError(str(convert_validation_error(error))) from error
            except ApiError as error:
                raise click.ClickException(str(error)) from error
            add_audit_record(f"{group.name} {name}", arguments, user)
            db.session.commit()
            print_result(result, as_json)

        command: click.Command = group.command(name)(run_command)
        return command

    return decorate


def add_audit_record(
    command: str, arguments: dict[str, Any], user: User | None
) -> None:
    db.session.add(
        AuditRecord(
            operator=getpass.getuser(),
            command=command,
            arguments=to_jsonable_python(arguments),
            user_id=user.id if user else None,
        )
    )


def print_result(result: CommandResult, as_json: bool) -> None:
    click.echo(
        json.dumps(to_jsonable_python(result)) if as_json else format_result(result)
    )


def format_result(result: CommandResult) -> str:
    if not isinstance(result, ResponseModel):
        return "\n\n".join(format_result(item) for item in result) or "No results."
    return "\n".join(
        f"{field}: {value}" for field, value in result.model_dump(mode="json").items()
    )
