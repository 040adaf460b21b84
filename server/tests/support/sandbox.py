import pytest


@pytest.fixture(scope="session")
def partner_transport():
    return None


@pytest.fixture(scope="session")
def network_settings():
    return {}
