import pytest

from tests.support.auth import create_client
from tests.support.credentials import create_password_user


@pytest.fixture
def user():
    return create_password_user()


@pytest.fixture
def client(user):
    return create_client(user)
