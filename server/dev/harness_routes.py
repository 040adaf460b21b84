"""Set-up routes for the acceptance tests. Only a test stack's sandbox port serves them."""

from threading import Lock
from typing import Any, Literal
from uuid import uuid4

from flask import Blueprint, Flask
from flask.typing import ResponseReturnValue
from pydantic import Field

from dev.sandbox.context import parse_body
from dev.seed import members
from dev.seed.logins import LOGINS
from dev.seed.sample_data import IDENTITIES
from portolan.core.schemas import RequestModel
from portolan.users.models import UserType


class OpsRequest(RequestModel):
    args: list[str]


class MemberRequest(RequestModel):
    email: str = Field(default_factory=lambda: f"{uuid4().hex[:12]}@portolan.example")
    type: UserType = UserType.BUSINESS
    device_id: str = LOGINS.device_id
    state: Literal["new", "pending", "verified", "funded"] = "funded"


def create_harness_blueprint(server_app: Flask, sandbox_url: str) -> Blueprint:
    blueprint = Blueprint("harness", __name__)
    # Click's runner replaces sys.stdout, so only one command can run at a time.
    runner_lock = Lock()

    @blueprint.post("/control/ops")
    def run_ops_command() -> ResponseReturnValue:
        """Run `flask ops ARGS --json` without the start-up time of a process."""
        arguments = ["ops", *parse_body(OpsRequest).args, "--json"]
        with runner_lock, server_app.app_context():
            result = server_app.test_cli_runner().invoke(
                args=arguments, catch_exceptions=False
            )
        if result.exit_code:
            return {"code": "command_failed", "message": result.output}, 422
        return result.stdout, {"Content-Type": "application/json"}

    @blueprint.post("/control/members")
    def create_member() -> dict[str, Any]:
        body = parse_body(MemberRequest)
        with server_app.app_context():
            user, tokens = members.sign_up_member(body.email, body.type, body.device_id)
            if body.state != "new":
                members.submit_identity(user, IDENTITIES[body.type])
            if body.state in ("verified", "funded"):
                members.approve_member(user)
            if body.state == "funded":
                members.fund_member(user, sandbox_url)
            return {
                "id": user.id,
                "email": user.email,
                "holderName": user.holder_name,
                "password": LOGINS.password,
                "deviceId": body.device_id,
                "accessToken": tokens.access_token,
                "refreshToken": tokens.refresh_token,
            }

    return blueprint
