from datetime import timedelta

import pytest
import time_machine

from portolan.core.clock import get_now
from tests.support.credentials import (
    EMAIL,
    create_invitation_code,
    create_session_client,
    is_signed_in,
    request_otp,
    sign_in,
    sign_in_with_otp,
    sign_up,
)
from tests.support.kyc import create_photo, deliver_decision, submit_kyc
from tests.support.ops import invoke_ops, run_ops
from tests.support.outbox import process_outbox

NEW_EMAIL = "maria@keller.example"
REFUSAL = "no unused, successful re-verification"


@pytest.fixture(autouse=True)
def verified_identity(client, sandbox):
    submit_kyc(client)
    deliver_decision(sandbox, EMAIL, "verified")


@pytest.fixture
def reverify_user(sandbox, tmp_path):
    def submit_and_decide(status):
        photo_path = tmp_path / "id.jpg"
        photo_path.write_bytes(create_photo())
        run_ops(f"verification repeat --email {EMAIL} --photo {photo_path}")
        deliver_decision(sandbox, EMAIL, status)

    return submit_and_decide


def change_email(email=EMAIL, new_email=NEW_EMAIL):
    return invoke_ops(f"user change-email --email {email} --new-email {new_email}")


def test_first_verification_does_not_allow_a_change():
    assert REFUSAL in change_email().output


@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_unsuccessful_reverification_does_not_allow_a_change(reverify_user, status):
    reverify_user(status)

    assert REFUSAL in change_email().output


def test_rejected_reverification_keeps_the_user_verified(client, reverify_user):
    reverify_user("rejected")

    assert client.get("/me").json["kycStatus"] == "verified"


def test_reverification_expires_after_seven_days(reverify_user):
    reverify_user("verified")

    with time_machine.travel(get_now() + timedelta(days=7)):
        assert REFUSAL in change_email().output


def test_reverification_allows_one_change(reverify_user):
    reverify_user("verified")
    change_email()

    assert REFUSAL in change_email(NEW_EMAIL, "third@example.com").output


def test_new_email_signs_in_to_the_same_user(user, reverify_user):
    reverify_user("verified")

    change_email()

    response = sign_in_with_otp(request_otp(NEW_EMAIL), email=NEW_EMAIL)
    assert create_session_client(response).get("/me").json["id"] == str(user.id)


def test_change_revokes_every_earlier_credential(client, reverify_user):
    reverify_user("verified")
    otp = request_otp()

    change_email()

    assert not is_signed_in(client)
    assert sign_in_with_otp(otp).status_code == 401
    assert sign_in(email=NEW_EMAIL).status_code == 401


def test_change_notifies_both_addresses(reverify_user, sent_mail):
    reverify_user("verified")

    change_email()
    process_outbox()

    assert {message.recipients[0] for message in sent_mail} == {EMAIL, NEW_EMAIL}


def test_email_of_another_user_is_refused(reverify_user):
    reverify_user("verified")
    sign_up(create_invitation_code(), email=NEW_EMAIL)

    assert "another user has this address" in change_email().output
