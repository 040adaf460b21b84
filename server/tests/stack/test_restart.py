"""`npm run dev:server`, on a temporary stack."""

import signal
import sys
from contextlib import contextmanager

import httpx
import pytest

from dev import processes
from dev.polling import wait_until
from dev.seed.logins import LOGINS
from dev.stack import create_test_settings

TIMEOUT_SECONDS = 600


@contextmanager
def run_dev_server(stack_settings):
    command = [sys.executable, "-m", "dev.cli", "start"]
    url = f"{stack_settings.api_url}/health/ready"
    with processes.run_process(command, stack_settings.build_environment()) as process:
        wait_until(
            lambda: process.poll() is not None or processes.is_responding(url),
            "seeding and starting the stack",
            TIMEOUT_SECONDS,
            interval_seconds=1,
        )
        yield
        process.send_signal(signal.SIGINT)
        process.wait(TIMEOUT_SECONDS)


def fetch_as_business(stack_settings, path):
    login = {
        "email": LOGINS.business.email,
        "password": LOGINS.password,
        "deviceId": LOGINS.device_id,
    }
    with httpx.Client(
        base_url=stack_settings.api_url, timeout=TIMEOUT_SECONDS
    ) as client:
        token = client.post("/auth/signin", json=login).json()["accessToken"]
        return client.get(path, headers={"Authorization": f"Bearer {token}"}).json()


@pytest.fixture(scope="module")
def stack_settings():
    with create_test_settings() as stack_settings:
        yield stack_settings


def test_database_sandbox_and_chains_agree_after_a_restart(stack_settings):
    with run_dev_server(stack_settings):
        wallet = fetch_as_business(stack_settings, "/wallet")["wallet"]

    with run_dev_server(stack_settings):
        restarted_wallet = fetch_as_business(stack_settings, "/wallet")["wallet"]
        report = httpx.post(
            f"{stack_settings.sandbox_url}/control/ops",
            json={"args": ["reconcile"]},
            timeout=TIMEOUT_SECONDS,
        ).json()

    assert restarted_wallet["id"] == wallet["id"]
    assert report == {"discrepancies": [], "skipped": []}
