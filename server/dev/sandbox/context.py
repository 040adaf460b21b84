"""What the sandbox's routes read from the current request."""

from typing import TypeVar

from flask import current_app, request
from pydantic import BaseModel

from dev.sandbox.service import Sandbox

ModelT = TypeVar("ModelT", bound=BaseModel)


def get_sandbox() -> Sandbox:
    sandbox: Sandbox = current_app.extensions["sandbox"]
    return sandbox


def parse_body(model: type[ModelT]) -> ModelT:
    return model.model_validate(request.get_json())
