"""Fixtures for tests that need a funded member."""

import pytest

from tests.support.factories import create_member, create_supplier


@pytest.fixture
def member(sandbox):
    return create_member()


@pytest.fixture
def supplier(member):
    return create_supplier(member.client)
