from cryptography.fernet import Fernet

from portolan.core.settings import get_settings


def get_cipher() -> Fernet:
    return Fernet(get_settings().encryption_key.get_secret_value())
