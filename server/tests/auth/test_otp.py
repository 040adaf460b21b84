from datetime import timedelta
from functools import partial

import pytest
import time_machine
from sqlalchemy import select

from portolan.auth.models import OneTimeCode
from portolan.auth.tasks import delete_expired_credentials
from portolan.core.clock import get_now
from portolan.core.database import db
from tests.support.concurrency import run_concurrently
from tests.support.credentials import (
    EMAIL,
    create_invitation_code,
    create_session_client,
    get_incorrect_otp,
    post_anonymously,
    request_otp,
    sign_in_with_otp,
)
from tests.support.outbox import process_outbox

UNKNOWN_EMAIL = "unknown@example.com"

pytestmark = pytest.mark.usefixtures("user")


def test_otp_signs_in_on_a_verified_device():
    client = create_session_client(sign_in_with_otp(request_otp()))

    assert client.get("/me").json["isDeviceVerified"]


def test_pasted_otp_may_contain_spaces():
    otp = request_otp()

    assert sign_in_with_otp(f" {otp[:3]}\u00a0{otp[3:]}\n").status_code == 200


def test_request_has_the_same_response_for_an_unknown_email():
    known = post_anonymously("/auth/otp/request", {"email": EMAIL})
    unknown = post_anonymously("/auth/otp/request", {"email": UNKNOWN_EMAIL})

    assert (unknown.status_code, unknown.json) == (known.status_code, known.json)


def test_request_sends_no_mail_to_an_unknown_email(sent_mail):
    post_anonymously("/auth/otp/request", {"email": UNKNOWN_EMAIL})
    process_outbox()

    assert sent_mail == []


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_request_with_an_invalid_invitation_returns_404(email):
    body = {"email": email, "invitationCode": "AAAA"}

    assert post_anonymously("/auth/otp/request", body).status_code == 404


def test_incorrect_otp_has_the_same_response_for_an_unknown_email():
    incorrect_otp = get_incorrect_otp(request_otp())

    known = sign_in_with_otp(incorrect_otp)
    unknown = sign_in_with_otp(incorrect_otp, email=UNKNOWN_EMAIL)

    assert (known.status_code, known.json["code"]) == (401, "otp_invalid")
    assert unknown.json == known.json


def test_otp_of_an_invitee_does_not_sign_in():
    otp = request_otp(UNKNOWN_EMAIL, invitationCode=create_invitation_code())

    assert sign_in_with_otp(otp, email=UNKNOWN_EMAIL).status_code == 401


def test_otp_is_stored_as_a_scrypt_hash():
    request_otp()

    assert db.session.scalar(select(OneTimeCode.code_hash)).startswith("scrypt:")


def test_otp_expires_after_ten_minutes():
    otp = request_otp()

    with time_machine.travel(get_now() + timedelta(minutes=10)):
        assert sign_in_with_otp(otp).status_code == 401


def test_otp_works_once_under_concurrency():
    otp = request_otp()

    responses = run_concurrently([partial(sign_in_with_otp, otp)] * 4)

    assert sorted(response.status_code for response in responses) == [200] + [401] * 3


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_otp_allows_five_attempts(failure_count, expected_status):
    otp = request_otp()
    for _ in range(failure_count):
        sign_in_with_otp(get_incorrect_otp(otp))

    assert sign_in_with_otp(otp).status_code == expected_status


def test_concurrent_attempts_get_five_comparisons(monkeypatch):
    otp = request_otp()
    compared_otps = []
    monkeypatch.setattr(
        "portolan.auth.hashing.check_password_hash",
        lambda code_hash, candidate: compared_otps.append(candidate),
    )

    run_concurrently([partial(sign_in_with_otp, get_incorrect_otp(otp))] * 9)

    assert len(compared_otps) == 5


def test_new_request_invalidates_the_previous_otp(monkeypatch):
    values = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(values))
    previous_otp = request_otp()
    current_otp = request_otp()

    assert sign_in_with_otp(previous_otp).status_code == 401
    assert sign_in_with_otp(current_otp).status_code == 200


def test_cleanup_deletes_only_expired_otps():
    request_otp()

    with time_machine.travel(get_now() + timedelta(minutes=10)):
        request_otp(UNKNOWN_EMAIL, invitationCode=create_invitation_code())
        delete_expired_credentials.run()

    assert db.session.scalars(select(OneTimeCode.email)).all() == [UNKNOWN_EMAIL]
