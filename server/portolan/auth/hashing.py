"""Hashes of the secrets that users and devices present."""

import hashlib
import unicodedata

from werkzeug.security import check_password_hash, generate_password_hash

from portolan.core.thread_pool import run_in_thread


def hash_random_secret(secret: str) -> str:
    """Return a lookup hash of a secret that has too many bits to be guessed."""
    return hashlib.sha256(secret.encode()).hexdigest()


def normalize_password(password: str) -> str:
    # Keyboards encode the same accented letter in different ways.
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    """Return a salted scrypt hash of a password or a one-time code."""
    return run_in_thread(lambda: generate_password_hash(normalize_password(password)))


def is_password_correct(password: str, password_hash: str | None) -> bool:
    """Take the same time without password_hash, so that timing reveals no member."""
    if password_hash is None:
        hash_password(password)
        return False
    return run_in_thread(
        lambda: check_password_hash(password_hash, normalize_password(password))
    )
