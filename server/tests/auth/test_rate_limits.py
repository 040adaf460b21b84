import pytest

from tests.support.auth import create_client
from tests.support.credentials import (
    EMAIL,
    create_invitation_code,
    create_session_client,
    post_anonymously,
    request_otp,
    sign_in,
    sign_in_with_otp,
    sign_up,
)


def redeem_from(address, forwarded_for=""):
    response = post_anonymously(
        "/auth/redeem",
        {"code": "AAAA"},
        environ_base={"REMOTE_ADDR": address},
        headers={"X-Forwarded-For": forwarded_for},
    )
    return response.status_code


def test_breach_says_when_to_retry(set_limits):
    set_limits(attempts="1/minute")
    sign_in()

    response = sign_in()

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    retry_after_seconds = response.json["details"]["retryAfterSeconds"]
    assert 1 <= retry_after_seconds <= 61
    assert response.headers["Retry-After"] == str(retry_after_seconds)


def test_attempts_are_counted_by_normalized_email(set_limits):
    set_limits(attempts="2/minute")
    emails = [EMAIL, EMAIL.upper(), f" {EMAIL}", "other@example.com"]

    status_codes = [sign_in(email=email).status_code for email in emails]

    assert status_codes == [401, 401, 429, 401]


@pytest.mark.usefixtures("user")
def test_password_attempts_do_not_block_otp_sign_in(set_limits):
    set_limits(attempts="1/minute")
    sign_in(password="incorrect")

    assert sign_in_with_otp(request_otp()).status_code == 200


def test_code_requests_are_limited_for_an_unknown_email(set_limits):
    set_limits(codes="1/minute")
    body = {"email": "unknown@example.com"}

    responses = [post_anonymously("/auth/otp/request", body) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]


def test_address_limit_is_shared_by_the_auth_routes(set_limits):
    set_limits(address="2/minute")

    status_codes = [
        sign_in().status_code,
        redeem_from("127.0.0.1"),
        sign_in().status_code,
    ]

    assert status_codes == [401, 404, 429]


def test_addresses_are_counted_separately(set_limits):
    set_limits(address="1/minute")
    redeem_from("192.0.2.1")

    assert redeem_from("192.0.2.2") == 404


def test_forwarded_address_is_ignored_without_a_trusted_proxy(set_limits):
    set_limits(address="1/minute")
    redeem_from("192.0.2.1", forwarded_for="198.51.100.1")

    assert redeem_from("192.0.2.1", forwarded_for="198.51.100.2") == 429


def test_member_limit_is_shared_by_routes_and_devices(set_limits, user):
    set_limits(member="1/minute")

    assert create_client(user).get("/me").status_code == 200
    assert create_client(user).get("/devices").status_code == 429


def test_members_are_counted_separately(set_limits, user):
    response = sign_up(create_invitation_code(), email="other@example.com")
    set_limits(member="1/minute")
    create_client(user).get("/me")

    assert create_session_client(response).get("/me").status_code == 200
