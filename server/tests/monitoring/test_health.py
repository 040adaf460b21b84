import socket
from unittest.mock import patch

from pydantic import SecretStr
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError


def patch_database_outage():
    error = OperationalError("SELECT 1", None, ConnectionRefusedError())
    return patch.object(Engine, "connect", side_effect=error)


def test_readiness_reports_both_services(anonymous_client):
    response = anonymous_client.get("/health/ready")

    assert response.status_code == 200
    assert response.json == {"database": True, "redis": True}


def test_readiness_fails_without_the_database(anonymous_client):
    with patch_database_outage():
        response = anonymous_client.get("/health/ready")

    assert response.status_code == 503
    assert response.json == {"database": False, "redis": True}


def test_readiness_fails_without_redis(anonymous_client, settings):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{refusing_socket.getsockname()[1]}"
        with patch.object(settings, "redis_url", SecretStr(redis_url)):
            response = anonymous_client.get("/health/ready")

    assert response.status_code == 503
    assert response.json == {"database": True, "redis": False}


def test_liveness_does_not_depend_on_the_database(anonymous_client):
    with patch_database_outage():
        assert anonymous_client.get("/health/live").status_code == 204
