"""Request rate limits, counted in Redis so that they hold across processes."""

import time
from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

from flask import Flask, g
from flask.typing import ResponseReturnValue
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address
from werkzeug.middleware.proxy_fix import ProxyFix

from portolan.auth.access import get_current_user_id, is_token_required
from portolan.auth.schemas import EmailField
from portolan.core.schemas import ErrorBody
from portolan.core.settings import RateLimitSettings, Settings, get_settings

View = Callable[..., Any]

REDIS_TIMEOUT_SECONDS = 0.5


def get_limits() -> RateLimitSettings:
    return get_settings().rate_limits


limiter = Limiter(
    key_func=lambda: str(get_current_user_id()),
    application_limits=[lambda: get_limits().member],
    application_limits_exempt_when=lambda: not is_token_required(),
    # While Redis is unreachable, each process counts in its own memory.
    in_memory_fallback_enabled=True,
    swallow_errors=True,
)


def create_email_limit(get_limit: Callable[[], str]) -> Callable[[View], View]:
    """Return a decorator that counts by body.email. It goes below @blueprint.input."""

    def decorate(view: View) -> View:
        limited_view = limiter.limit(get_limit, key_func=lambda: g.email)(view)

        @wraps(limited_view)
        def store_email(body: EmailField) -> Any:
            g.email = body.email
            return limited_view(body)

        return store_email

    return decorate


limit_by_address = limiter.shared_limit(
    lambda: get_limits().address, scope="auth", key_func=get_remote_address
)
limit_attempts_by_email = create_email_limit(lambda: get_limits().attempts)
limit_attempts_by_user = limiter.limit(lambda: get_limits().attempts)
limit_codes_by_email = create_email_limit(lambda: get_limits().codes)
limit_codes_by_user = limiter.limit(lambda: get_limits().codes)


def handle_rate_limit_error(error: RateLimitExceeded) -> ResponseReturnValue:
    assert limiter.current_limit is not None
    retry_after_seconds = max(1, limiter.current_limit.reset_at - int(time.time()))
    body = ErrorBody(
        code="rate_limited",
        message=f"the request exceeds limit={error.description}",
        details={"retryAfterSeconds": retry_after_seconds},
    )
    headers = {"Retry-After": str(retry_after_seconds)}
    return body.model_dump(mode="json"), HTTPStatus.TOO_MANY_REQUESTS, headers


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    """Call this after configure_authentication: the member limit needs the user ID."""
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url.get_secret_value()
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "key_prefix": f"{settings.redis_key_prefix}:limits",
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit_error)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
