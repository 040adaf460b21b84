import pytest

from portolan.accounts.opening import request_missing_accounts
from portolan.core.database import db
from portolan.users.models import KycStatus, UserType
from tests.support.auth import create_client
from tests.support.factories import (
    UserFactory,
    create_member,
    create_supplier,
    fetch_transaction,
    finish_payment,
    grant_capability,
    receive_deposit,
    submit_payment,
)
from tests.support.ops import run_ops
from tests.support.outbox import process_outbox


def list_accounts(user):
    return create_client(user).get("/accounts").json["items"]


@pytest.mark.parametrize(
    ("user_type", "expected_name"),
    [(UserType.BUSINESS, "Keller Goods GmbH"), (UserType.INDIVIDUAL, "Mara Keller")],
)
def test_incoming_capability_opens_an_account_in_the_users_name(
    user_type, expected_name
):
    user = UserFactory(type=user_type)

    grant_capability(user, "SEPA", "EUR", direction="in")

    [account] = list_accounts(user)
    assert account["holderName"] == expected_name
    assert (account["incomingRails"], account["outgoingRails"]) == (["SEPA"], [])


def test_unverified_user_gets_no_account():
    user = UserFactory(kyc_status=KycStatus.PENDING)

    grant_capability(user, "SEPA", "EUR")

    assert list_accounts(user) == []


def test_second_rail_in_a_currency_shares_its_account():
    user = UserFactory()

    grant_capability(user, "SEPA", "EUR")
    grant_capability(user, "SWIFT", "EUR")

    assert [account["incomingRails"] for account in list_accounts(user)] == [
        ["SEPA", "SWIFT"]
    ]


@pytest.mark.parametrize("rails", [("SEPA", "SWIFT"), ("SWIFT", "SEPA")])
def test_two_rails_granted_before_verification_open_one_account_with_an_iban(rails):
    user = UserFactory(kyc_status=KycStatus.PENDING)
    for rail in rails:
        grant_capability(user, rail, "EUR")

    user.kyc_status = KycStatus.VERIFIED
    request_missing_accounts(user)
    db.session.commit()
    process_outbox()

    [account] = list_accounts(user)
    assert account["iban"] is not None


def test_new_currency_and_rail_need_only_commands(member):
    run_ops("asset add-currency --code=GBP --name=Pound --decimals=2")
    run_ops(
        "rail set --code=FPS --type=local --settlement-days=0 "
        "--currencies=GBP --countries=GB"
    )
    run_ops(
        f"capability set --email={member.user.email} --rail=FPS --currency=GBP "
        "--direction=both --per-tx-limit=500 --daily-limit=500"
    )
    process_outbox()
    receive_deposit(member.user, "200.00", "GBP")
    supplier = create_supplier(
        member.client, country="GB", currency="GBP", iban="GB29NWBK60161331926819"
    )

    payment = submit_payment(member.client, supplier, **{"from": "GBP"})
    finish_payment(payment)

    transaction = fetch_transaction(member.client, payment)
    assert (transaction["rail"], transaction["status"]) == ("FPS", "completed")


def test_capability_list_shows_the_remaining_daily_limit(member, supplier):
    submit_payment(member.client, supplier, "100.00")

    capabilities = member.client.get("/capabilities").json["items"]

    assert {item["rail"]: item["remainingDailyLimit"] for item in capabilities} == {
        "SEPA": "49900.00",
        "SWIFT": "50000",
    }


def test_capability_list_shows_that_an_individual_cannot_send_swift():
    member = create_member(type=UserType.INDIVIDUAL)

    capabilities = member.client.get("/capabilities").json["items"]

    assert {item["rail"]: item["canSend"] for item in capabilities} == {
        "SEPA": True,
        "SWIFT": False,
    }
