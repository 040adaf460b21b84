"""Authenticates every request to a route that is not marked allow_anonymous."""

from collections.abc import Callable
from functools import wraps
from typing import NamedTuple, ParamSpec, TypeVar
from uuid import UUID

from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager, get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import Key, PyJWTError
from sqlalchemy import bindparam, select

from portolan.auth.models import AuthSession, Device
from portolan.auth.tokens import InvalidTokenError
from portolan.core.database import db
from portolan.core.errors import ApiError
from portolan.core.public_routes import is_public
from portolan.core.settings import Settings
from portolan.users.models import User
from portolan.users.service import get_user

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")

REFRESH_ENDPOINT = "auth.refresh_session"

# Built once, because it runs on every request.
PRINCIPAL_QUERY = (
    select(Device.user_id, Device.id, AuthSession.id, Device.verified_at.is_not(None))
    .join_from(AuthSession, Device)
    .join(User)
    .where(AuthSession.id == bindparam("session_id"), User.suspended_at.is_(None))
)


class DeviceNotVerifiedError(ApiError):
    status_code = 403
    code = "device_not_verified"


class Principal(NamedTuple):
    user_id: UUID
    device_id: UUID
    session_id: UUID
    is_device_verified: bool


def configure_authentication(app: Flask, settings: Settings) -> None:
    secret = settings.jwt_secret.get_secret_value()
    app.config["JWT_SECRET_KEY"] = Key.load(secret, "HS256")
    JWTManager(app)
    app.before_request(authenticate_request)


def is_token_required() -> bool:
    if request.endpoint is None or request.method == "OPTIONS":
        return False
    return not is_public(current_app.view_functions[request.endpoint])


def authenticate_request() -> None:
    if not is_token_required():
        return
    try:
        verify_jwt_in_request(refresh=request.endpoint == REFRESH_ENDPOINT)
    except (JWTExtendedException, PyJWTError) as error:
        raise InvalidTokenError(f"bearer token: {error}") from error
    g.principal = load_principal(UUID(get_jwt()["sid"]))


def load_principal(session_id: UUID) -> Principal:
    connection = db.session.connection()
    row = connection.execute(PRINCIPAL_QUERY, {"session_id": session_id}).first()
    if row is None:
        raise InvalidTokenError(f"session_id={session_id} is revoked")
    return Principal(*row)


def get_principal() -> Principal:
    principal: Principal = g.principal
    return principal


def get_current_user_id() -> UUID:
    return get_principal().user_id


def get_current_user() -> User:
    """Load the signed-in user. get_current_user_id needs no query."""
    return get_user(get_current_user_id())


def get_current_device_id() -> UUID:
    return get_principal().device_id


def require_verified_device(
    view: Callable[Params, ResultT],
) -> Callable[Params, ResultT]:
    """Refuse the request unless its device has passed an emailed code."""

    @wraps(view)
    def check_device(*args: Params.args, **kwargs: Params.kwargs) -> ResultT:
        if not get_principal().is_device_verified:
            raise DeviceNotVerifiedError(
                f"device_id={get_current_device_id()} is not verified"
            )
        return view(*args, **kwargs)

    return check_device
