import pytest

from portolan.core.settings import RateLimitSettings
from tests.support.credentials import create_password_user


@pytest.fixture
def user():
    return create_password_user()


@pytest.fixture
def set_limits(settings, monkeypatch):
    def replace_limits(**limits):
        monkeypatch.setattr(settings, "rate_limits", RateLimitSettings(**limits))

    return replace_limits
