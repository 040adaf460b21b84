from functools import partial

import httpx
import pytest
from werkzeug import Response
from werkzeug.security import generate_password_hash

from dev.api_examples.member import create_funded_member
from portolan.core.settings import RateLimitSettings
from tests.support.factories import refresh_prices


@pytest.fixture(scope="session")
def wsgi_app(app):
    """Gives each request its own database session, as in production."""

    def handle_request(environ, start_response):
        with app.app_context():
            response = Response.from_app(app, environ, buffered=True)
        return response(environ, start_response)

    return handle_request


@pytest.fixture(autouse=True)
def fast_password_hashing(monkeypatch):
    hash_function = partial(generate_password_hash, method="pbkdf2:sha256:1")
    monkeypatch.setattr("portolan.auth.hashing.generate_password_hash", hash_function)


@pytest.fixture
def http_client(wsgi_app, settings, monkeypatch):
    limits = dict.fromkeys(RateLimitSettings.model_fields, "100000/minute")
    monkeypatch.setattr(settings, "rate_limits", RateLimitSettings(**limits))
    transport = httpx.WSGITransport(wsgi_app)
    with httpx.Client(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
def member(http_client, sandbox, chains):
    refresh_prices()
    return create_funded_member(http_client, sandbox)
