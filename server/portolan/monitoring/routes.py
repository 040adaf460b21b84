"""Routes for the orchestrator and Prometheus, outside the app's OpenAPI file."""

import hmac
import logging

from apiflask import APIBlueprint, abort
from flask import Response, request
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4, generate_latest
from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from portolan.core.database import db
from portolan.core.public_routes import allow_anonymous
from portolan.core.settings import get_settings
from portolan.monitoring.metrics import DatabaseCollector

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1

blueprint = APIBlueprint("monitoring", __name__, enable_openapi=False)


@blueprint.get("/health/live")
@allow_anonymous
def get_liveness() -> tuple[str, int]:
    return "", 204


@blueprint.get("/health/ready")
@allow_anonymous
def get_readiness() -> tuple[dict[str, bool], int]:
    checks = {"database": is_database_reachable(), "redis": is_redis_reachable()}
    return checks, 200 if all(checks.values()) else 503


@blueprint.get("/metrics")
@allow_anonymous
def get_metrics() -> Response:
    if not has_metrics_token():
        abort(401)
    body = generate_latest(DatabaseCollector())
    return Response(body, content_type=CONTENT_TYPE_PLAIN_0_0_4)


def has_metrics_token() -> bool:
    token = get_settings().metrics_token
    return token is not None and hmac.compare_digest(
        request.headers.get("Authorization", "").encode(),
        f"Bearer {token.get_secret_value()}".encode(),
    )


def is_database_reachable() -> bool:
    try:
        db.session.execute(select(1))
    except SQLAlchemyError:
        logger.exception("the database is unreachable")
        return False
    return True


def is_redis_reachable() -> bool:
    try:
        with Redis.from_url(
            get_settings().redis_url.get_secret_value(),
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ) as redis:
            redis.ping()
    except RedisError:
        logger.exception("Redis is unreachable")
        return False
    return True
