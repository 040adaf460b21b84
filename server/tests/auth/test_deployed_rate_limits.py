"""Rate limits in a second process, which has its own settings."""

import socket

import pytest

from tests.support.api_process import run_api_process
from tests.support.auth import create_client

RATE_LIMITS = {"member": "1/minute", "address": "1/minute"}


@pytest.fixture(scope="module")
def proxied_api(app, settings):
    with run_api_process(
        settings, rate_limits=RATE_LIMITS, trusted_proxy_count=1
    ) as api:
        yield api


def get_profile_status(api, client):
    headers = {"Authorization": f"Bearer {client.tokens.access_token}"}
    return api.get("/me", headers=headers).status_code


def get_redeem_status(api, forwarded_for):
    headers = {"X-Forwarded-For": forwarded_for}
    return api.post("/auth/redeem", json={"code": "AAAA"}, headers=headers).status_code


def test_processes_share_one_counter(proxied_api, set_limits, user):
    set_limits(**RATE_LIMITS)
    client = create_client(user)
    client.get("/me")

    assert get_profile_status(proxied_api, client) == 429


def test_clients_behind_the_proxy_are_counted_separately(proxied_api):
    get_redeem_status(proxied_api, "192.0.2.1")

    assert get_redeem_status(proxied_api, "192.0.2.2") == 404


def test_only_the_address_that_the_proxy_appended_counts(proxied_api):
    get_redeem_status(proxied_api, "198.51.100.1, 192.0.2.1")

    assert get_redeem_status(proxied_api, "198.51.100.2, 192.0.2.1") == 429


def test_requests_are_served_and_limited_without_redis(settings, user):
    client = create_client(user)
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{closed_port.getsockname()[1]}"
        with run_api_process(
            settings, rate_limits=RATE_LIMITS, redis_url=redis_url
        ) as api:
            status_codes = [get_profile_status(api, client) for _ in range(2)]

    assert status_codes == [200, 429]
