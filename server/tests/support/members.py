"""Fixtures for tests that need a funded member."""

import pytest

from tests.support.factories import create_member, create_supplier
from tests.support.wallets import create_wallet_member


@pytest.fixture
def member(sandbox):
    return create_member()


@pytest.fixture
def supplier(member):
    return create_supplier(member.client)


@pytest.fixture
def owner(chains):
    """A member whose proven wallet holds 1 ETH and 5,000 USDC on Base."""
    return create_wallet_member()
