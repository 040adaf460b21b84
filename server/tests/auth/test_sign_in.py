import threading
import unicodedata

import pytest

from portolan.auth.hashing import hash_password
from tests.support.auth import create_client
from tests.support.credentials import (
    EMAIL,
    PASSWORD,
    create_invitation_code,
    create_session_client,
    is_signed_in,
    request_otp,
    reset_password,
    sign_in,
    sign_in_with_otp,
    sign_up,
    sign_up_with_otp,
)
from tests.support.ops import run_ops


@pytest.mark.usefixtures("user")
def test_password_signs_in():
    client = create_session_client(sign_in(email=EMAIL.upper()))

    assert client.get("/me").json["email"] == EMAIL


@pytest.mark.usefixtures("user")
def test_incorrect_password_has_the_same_response_as_an_unknown_email():
    known = sign_in(password="incorrect")
    unknown = sign_in(email="unknown@example.com")

    assert (known.status_code, known.json["code"]) == (401, "invalid_credentials")
    assert unknown.json == known.json


def test_user_without_a_password_cannot_sign_in_with_an_empty_one():
    sign_up_with_otp()

    assert sign_in(password="").status_code == 401


def test_password_matches_in_any_unicode_normalization_form():
    password = "größe-mañana-42"
    sign_up(create_invitation_code(), password=unicodedata.normalize("NFC", password))

    assert sign_in(password=unicodedata.normalize("NFD", password)).status_code == 200


def test_hashing_runs_outside_the_request_thread(monkeypatch):
    monkeypatch.setattr(
        "portolan.auth.hashing.generate_password_hash",
        lambda password: threading.get_ident(),
    )

    assert hash_password(PASSWORD) != threading.get_ident()


def test_suspension_ends_every_session(user):
    client = create_client(user)

    run_ops(f"user suspend --email {EMAIL}")
    run_ops(f"user unsuspend --email {EMAIL}")

    assert not is_signed_in(client)


@pytest.mark.usefixtures("user")
@pytest.mark.parametrize(
    "authenticate",
    [
        pytest.param(sign_in, id="password"),
        pytest.param(lambda: sign_in_with_otp(request_otp()), id="otp"),
        pytest.param(lambda: reset_password(request_otp()), id="reset"),
    ],
)
def test_suspended_user_cannot_sign_in(authenticate):
    run_ops(f"user suspend --email {EMAIL}")

    response = authenticate()

    assert (response.status_code, response.json["code"]) == (403, "user_suspended")


@pytest.mark.usefixtures("user")
def test_incorrect_password_does_not_reveal_a_suspension():
    run_ops(f"user suspend --email {EMAIL}")

    assert sign_in(password="incorrect").json["code"] == "invalid_credentials"


@pytest.mark.usefixtures("user")
def test_unsuspended_user_can_sign_in():
    run_ops(f"user suspend --email {EMAIL}")

    run_ops(f"user unsuspend --email {EMAIL}")

    assert sign_in().status_code == 200
