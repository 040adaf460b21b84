from datetime import timedelta
from unittest.mock import Mock

import time_machine
from PIL import Image

from portolan.core.clock import get_now
from portolan.kyc.tasks import poll_verifications
from portolan.partners.http import PartnerRejectedError
from portolan.partners.registry import get_partners
from tests.support.credentials import EMAIL
from tests.support.kyc import deliver_decision, submit_kyc
from tests.support.ops import invoke_ops, run_ops
from tests.support.outbox import process_outbox, run_periodic_task


def get_decision(client):
    profile = client.get("/me").json
    return profile["kycStatus"], profile["kycReason"]


def test_webhook_verifies_the_user(client, sandbox):
    submit_kyc(client)

    deliver_decision(sandbox, EMAIL, "verified")

    assert get_decision(client) == ("verified", None)


def test_rejection_has_the_reason_of_the_partner(client, sandbox):
    submit_kyc(client)

    deliver_decision(sandbox, EMAIL, "rejected", "document_expired")

    assert get_decision(client) == ("rejected", "document_expired")


def test_decision_is_published_to_the_app(client, user, sandbox, published_events):
    submit_kyc(client)
    published_events.clear()

    deliver_decision(sandbox, EMAIL, "verified")

    assert (
        f"user:{user.id}",
        "resource.changed",
        {"tag": "Profile"},
    ) in published_events


def test_verification_opens_the_enabled_accounts(client, sandbox):
    run_ops(
        f"capability set --email {EMAIL} --rail SEPA --currency EUR --direction both "
        "--per-tx-limit 1000 --daily-limit 5000"
    )
    submit_kyc(client)

    deliver_decision(sandbox, EMAIL, "verified")

    [account] = client.get("/accounts").json["items"]
    assert account["holderName"] == "Keller Trading GmbH"


def test_later_pending_state_does_not_undo_the_decision(client, sandbox):
    submit_kyc(client)
    deliver_decision(sandbox, EMAIL, "verified")

    deliver_decision(sandbox, EMAIL, "pending")

    assert get_decision(client) == ("verified", None)


def test_slow_read_of_pending_does_not_undo_the_decision(client, sandbox, monkeypatch):
    submit_kyc(client)
    process_outbox()
    partner = get_partners().verification

    def return_stale_state(key):
        monkeypatch.undo()
        stale_state = partner.get_verification(key)
        deliver_decision(sandbox, EMAIL, "verified")
        return stale_state

    monkeypatch.setattr(partner, "get_verification", return_stale_state)
    run_periodic_task(poll_verifications)

    assert get_decision(client) == ("verified", None)


def test_periodic_read_replaces_a_lost_webhook(client, sandbox):
    submit_kyc(client)
    process_outbox()
    sandbox.set_verification_status(EMAIL, "verified")

    run_periodic_task(poll_verifications)

    assert get_decision(client) == ("verified", None)


def test_dispatch_is_retried_after_a_timeout(client, sandbox):
    submit_kyc(client)
    sandbox.update_config(timeout_after_accept=True)
    process_outbox(allow_failures=True)
    sandbox.update_config(timeout_after_accept=False)
    sandbox.set_verification_status(EMAIL, "verified")

    with time_machine.travel(get_now() + timedelta(minutes=1)):
        process_outbox()

    assert get_decision(client) == ("verified", None)


def test_refused_dispatch_rejects_the_submission(client, monkeypatch):
    refusal = Mock(side_effect=PartnerRejectedError("document_unreadable"))
    monkeypatch.setattr(get_partners().verification, "create_verification", refusal)
    submit_kyc(client)

    process_outbox()

    assert get_decision(client) == ("rejected", "document_unreadable")


def test_operations_override_a_rejection(client, sandbox):
    submit_kyc(client)
    deliver_decision(sandbox, EMAIL, "rejected")

    run_ops(f"verification review --email {EMAIL} --status verified")

    assert get_decision(client) == ("verified", None)


def test_partner_cannot_override_operations(client, sandbox):
    submit_kyc(client)
    process_outbox()
    run_ops(f"verification review --email {EMAIL} --status rejected --reason Blurred")

    deliver_decision(sandbox, EMAIL, "verified")

    assert get_decision(client) == ("rejected", "Blurred")


def test_rejection_by_operations_requires_a_reason(client):
    submit_kyc(client)

    result = invoke_ops(f"verification review --email {EMAIL} --status rejected")

    assert "requires --reason" in result.output
    assert get_decision(client) == ("pending", None)


def test_operations_list_pending_submissions(client):
    submit_kyc(client)

    assert [item["email"] for item in run_ops("verification list")] == [EMAIL]


def test_operations_export_the_photo(client, tmp_path):
    submit_kyc(client)
    photo_path = tmp_path / "id.jpg"

    run_ops(f"verification show --email {EMAIL} --photo-output {photo_path}")

    assert Image.open(photo_path).size == (640, 400)
