"""The sandbox's Flask application."""

from flask import Flask
from flask.typing import ResponseReturnValue
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException

from dev.sandbox import control_routes, partner_routes
from dev.sandbox.errors import RefusalError
from dev.sandbox.service import Sandbox


def create_sandbox_app(sandbox: Sandbox, timeout_delay_seconds: float = 0) -> Flask:
    """timeout_delay_seconds is how long timeoutAfterAccept delays its 504 response."""
    app = Flask(__name__)
    app.config["TIMEOUT_DELAY_SECONDS"] = timeout_delay_seconds
    app.extensions["sandbox"] = sandbox
    app.register_blueprint(partner_routes.blueprint)
    app.register_blueprint(control_routes.blueprint)

    @app.errorhandler(RefusalError)
    def handle_refusal(error: RefusalError) -> ResponseReturnValue:
        return {"code": error.code}, 422

    @app.errorhandler(ValidationError)
    def handle_validation_error(error: ValidationError) -> ResponseReturnValue:
        return {"code": "request_invalid", "message": str(error)}, 422

    @app.errorhandler(HTTPException)
    def handle_http_error(error: HTTPException) -> ResponseReturnValue:
        code = error.name.lower().replace(" ", "_")
        return {"code": code, "message": error.description}, error.code or 500

    return app
