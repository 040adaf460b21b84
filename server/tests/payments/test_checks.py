from datetime import UTC, datetime, timedelta

import time_machine

from portolan.core.clock import get_now
from portolan.core.database import db
from portolan.users.models import KycStatus, UserType
from tests.support.auth import create_client
from tests.support.factories import (
    SEPA_SUPPLIER,
    SWIFT_SUPPLIER,
    confirm_quote,
    create_member,
    create_quote,
    create_supplier,
    finish_payment,
    grant_capability,
    request_quote,
    submit_payment,
)
from tests.support.ops import run_ops


def test_unverified_user_cannot_quote(member, supplier):
    member.user.kyc_status = KycStatus.PENDING
    db.session.commit()

    assert (
        request_quote(member.client, supplier).json["code"] == "verification_required"
    )


def test_amount_above_the_per_transaction_limit_returns_the_limit(member, supplier):
    response = request_quote(member.client, supplier, "12000.00")

    assert (response.status_code, response.json["code"]) == (422, "limit_exceeded")
    assert response.json["details"] == {
        "limitType": "per_transaction",
        "limit": "10000",
        "remaining": "10000",
        "currency": "EUR",
    }


def test_fee_does_not_count_against_limits(member, supplier):
    grant_capability(member.user, "SEPA", "EUR", per_tx_limit="100", daily_limit="100")

    assert (
        create_quote(member.client, supplier, "100.00")["remainingDailyLimit"] == "0.00"
    )


def test_daily_limit_error_states_what_remains(member, supplier):
    grant_capability(member.user, "SEPA", "EUR", daily_limit="150")
    submit_payment(member.client, supplier, "100.00")

    details = request_quote(member.client, supplier, "50.01").json["details"]

    assert (details["limitType"], details["remaining"]) == ("daily", "50.00")


def test_failed_payment_releases_the_daily_limit(member, supplier):
    grant_capability(member.user, "SEPA", "EUR", daily_limit="100")
    finish_payment(submit_payment(member.client, supplier, "100.00"), "failed")

    assert request_quote(member.client, supplier, "100.00").status_code == 201


def test_daily_limit_resets_at_midnight_in_the_users_time_zone():
    with time_machine.travel(datetime(2026, 3, 31, 21, 55, tzinfo=UTC)) as clock:
        member = create_member()
        supplier = create_supplier(member.client)
        grant_capability(member.user, "SEPA", "EUR", daily_limit="100")
        submit_payment(member.client, supplier, "100.00")

        clock.shift(timedelta(minutes=10))

        assert request_quote(member.client, supplier, "100.00").status_code == 201


def test_insufficient_funds_error_states_the_missing_amount(member, supplier):
    response = request_quote(member.client, supplier, "1000.00")

    assert response.json["details"] == {"currency": "EUR", "missingAmount": "0.35"}


def test_account_frozen_after_quoting_blocks_confirmation(member, supplier):
    quote = create_quote(member.client, supplier)
    run_ops(f"account freeze --email {member.user.email} --currency EUR")

    assert confirm_quote(member.client, quote).json["code"] == "account_frozen"


def test_frozen_account_is_not_the_default_source(member, supplier):
    run_ops(f"account freeze --email {member.user.email} --currency EUR")

    options = member.client.get(f"/suppliers/{supplier['id']}").json["paymentOptions"]

    assert [option["fromAsset"] for option in options] == ["USD", "EUR"]


def test_unfrozen_account_can_pay_again(member, supplier):
    for command in ("freeze", "unfreeze"):
        run_ops(f"account {command} --email {member.user.email} --currency EUR")

    assert submit_payment(member.client, supplier)["status"] == "submitted"


def test_capability_removed_after_quoting_blocks_confirmation(member, supplier):
    quote = create_quote(member.client, supplier)
    run_ops(f"capability remove --email={member.user.email} --rail=SEPA --currency=EUR")

    assert confirm_quote(member.client, quote).json["code"] == "capability_missing"


def test_corridor_removed_after_quoting_blocks_confirmation(member):
    quote = create_quote(member.client, create_supplier(member.client, SWIFT_SUPPLIER))
    grant_capability(member.user, "SWIFT", "USD", corridors=["CN"])

    assert confirm_quote(member.client, quote).json["code"] == "capability_missing"


def test_individual_cannot_quote_swift():
    member = create_member(type=UserType.INDIVIDUAL)
    supplier = create_supplier(member.client, SWIFT_SUPPLIER)

    assert request_quote(member.client, supplier).json["code"] == "capability_missing"


def test_editing_the_supplier_invalidates_its_quote(member, supplier):
    quote = create_quote(member.client, supplier)
    member.client.put(
        f"/suppliers/{supplier['id']}",
        json=SEPA_SUPPLIER | {"iban": "NL91ABNA0417164300"},
    )

    response = confirm_quote(member.client, quote)

    assert (response.status_code, response.json["code"]) == (409, "supplier_changed")


def test_deleting_the_supplier_invalidates_its_quote(member, supplier):
    quote = create_quote(member.client, supplier)
    member.client.delete(f"/suppliers/{supplier['id']}")

    assert confirm_quote(member.client, quote).json["code"] == "supplier_changed"


def test_unverified_device_cannot_confirm(member, supplier):
    quote = create_quote(member.client, supplier)
    client = create_client(member.user, is_device_verified=False)

    assert confirm_quote(client, quote).json["code"] == "device_not_verified"


def start_hold(user, duration):
    user.hold_started_at = get_now()
    user.hold_ends_at = get_now() + duration
    db.session.commit()


def test_hold_blocks_a_supplier_added_during_it(member):
    start_hold(member.user, timedelta(hours=24))

    response = request_quote(member.client, create_supplier(member.client))

    assert response.json["code"] == "security_hold"
    assert (
        datetime.fromisoformat(response.json["details"]["endsAt"])
        == member.user.hold_ends_at
    )


def test_hold_blocks_a_supplier_edited_during_it(member, supplier):
    start_hold(member.user, timedelta(hours=24))
    member.client.put(
        f"/suppliers/{supplier['id']}",
        json=SEPA_SUPPLIER | {"iban": "NL91ABNA0417164300"},
    )

    assert request_quote(member.client, supplier).json["code"] == "security_hold"


def test_hold_allows_an_earlier_supplier(member, supplier):
    start_hold(member.user, timedelta(hours=24))

    assert request_quote(member.client, supplier).status_code == 201


def test_expired_hold_blocks_nothing(member):
    start_hold(member.user, timedelta(minutes=1))
    supplier = create_supplier(member.client)

    with time_machine.travel(timedelta(minutes=2)):
        assert request_quote(member.client, supplier).status_code == 201
