"""The partner sandbox in this process, and two Anvil nodes that start on first use."""

import socket

import httpx
import pytest
from flask import current_app

from dev.chains.local_chain import LocalChain, build_network_settings
from dev.chains.networks import CHAIN_IDS
from dev.chains.nodes import run_nodes
from dev.sandbox.app import create_sandbox_app
from dev.sandbox.config import SandboxConfig
from dev.sandbox.service import Sandbox
from dev.sandbox.store import Store
from portolan.core.clock import get_now


class InProcessSandbox(Sandbox):
    def update_config(self, **changes):
        self.config.apply_changes(SandboxConfig(**changes))

    def deliver_webhooks(self):
        """Post the pending webhooks to the test app, for process_outbox to handle."""
        client = current_app.test_client()

        def send_webhook(path, body, headers):
            response = client.post(path, data=body, headers=headers)
            assert response.status_code < 300, response.text
            return True

        self.webhooks.deliver_webhooks(send_webhook)

    def reset_state(self):
        self.update_config(**dict(SandboxConfig()))
        with self.store.begin_transaction():
            self.store.delete_all_records()


@pytest.fixture(scope="session")
def reserved_sockets():
    """Holds each node's port, and refuses connections, until the node starts."""
    sockets = {network: socket.socket() for network in CHAIN_IDS}
    for reserved_socket in sockets.values():
        reserved_socket.bind(("127.0.0.1", 0))
    yield sockets
    for reserved_socket in sockets.values():
        reserved_socket.close()


@pytest.fixture(scope="session")
def session_sandbox(reserved_sockets):
    chains = {
        network: LocalChain(network, reserved_socket.getsockname()[1])
        for network, reserved_socket in reserved_sockets.items()
    }
    return InProcessSandbox(Store(":memory:"), chains)


@pytest.fixture(scope="session")
def partner_transport(session_sandbox):
    sandbox_app = create_sandbox_app(session_sandbox)
    sandbox_app.config["PROPAGATE_EXCEPTIONS"] = True
    return httpx.WSGITransport(sandbox_app)


@pytest.fixture(scope="session")
def network_settings(session_sandbox):
    return build_network_settings(session_sandbox.chains)


@pytest.fixture(autouse=True)
def sandbox(app, session_sandbox):
    """Factories reach it as current_app.extensions["sandbox"]."""
    session_sandbox.reset_state()
    app.extensions["sandbox"] = session_sandbox
    return session_sandbox


@pytest.fixture(scope="session")
def running_chains(session_sandbox, reserved_sockets):
    for reserved_socket in reserved_sockets.values():
        reserved_socket.close()
    with run_nodes(session_sandbox.chains.values()):
        yield session_sandbox.chains


@pytest.fixture
def chains(running_chains):
    """LocalChain by network. Mining is instant, and finality needs finalize_blocks."""
    snapshot_ids = {
        chain: chain.call_rpc("evm_snapshot") for chain in running_chains.values()
    }
    for chain in running_chains.values():
        chain.set_time(get_now())
        chain.finalize_blocks()
    yield running_chains
    for chain, snapshot_id in snapshot_ids.items():
        chain.call_rpc("anvil_dropAllTransactions")
        chain.call_rpc("evm_revert", snapshot_id)
        chain.set_automine(True)
