from functools import partial
from unittest.mock import patch

import pytest

from portolan.accounts.entries import sync_account_entries
from portolan.accounts.tasks import poll_account_entries
from portolan.core.database import db
from portolan.partners.fiat import AccountEntryPage
from portolan.partners.registry import get_partners
from tests.support.concurrency import run_concurrently
from tests.support.factories import get_balance, get_fiat_account, receive_deposit
from tests.support.ops import run_ops
from tests.support.outbox import run_periodic_task


def test_deposit_sends_mail(member, sent_mail):
    receive_deposit(member.user, "1250.00", sender_name="Marketplace")

    assert [message.subject for message in sent_mail] == ["You received 1,250.00 EUR"]


def test_polling_finds_a_deposit_without_a_webhook(member, sandbox):
    sandbox.create_deposit(get_fiat_account(member.user).iban, "50.00", "Marketplace")

    run_periodic_task(poll_account_entries)

    assert get_balance(member.user) == 1050


def test_concurrent_reads_credit_a_deposit_once(member, sandbox):
    account = get_fiat_account(member.user)
    sandbox.create_deposit(account.iban, "50.00", "Marketplace")

    def sync_and_commit(partner_ref):
        sync_account_entries(partner_ref)
        db.session.commit()

    run_concurrently([partial(sync_and_commit, account.partner_ref)] * 8)

    assert get_balance(member.user) == 1050


@pytest.mark.parametrize(
    "fields",
    [{"amount": "50.0000"}, {"sender": {"name": "Marketplace", "city": "Paris\x00"}}],
    ids=["trailing_zeros", "control_character"],
)
def test_unusually_formatted_entry_is_credited(member, fields):
    entry = {
        "id": "entry-2",
        "rail": "SEPA",
        "amount": "50.00",
        "sender": {"name": "Marketplace"},
        "reference": "",
    }
    page = AccountEntryPage(items=[entry | fields], has_more=False)

    with patch.object(get_partners().fiat, "list_entries", return_value=page):
        sync_account_entries(get_fiat_account(member.user).partner_ref)

    assert str(get_balance(member.user)) == "1050.00"


def test_swift_from_the_users_own_account_is_credited(member):
    receive_deposit(member.user, "70.00", "USD", sender_name="KELLER GOODS G.M.B.H.")

    assert get_balance(member.user, "USD") == 70


@pytest.mark.parametrize(
    "sender_name",
    ["MUELLER + SOEHNE GMBH", "MUELLER UND SOEHNE GMBH", "MULLER AND SOHNE GMBH"],
)
def test_swift_from_the_holders_transliterated_name_is_credited(member, sender_name):
    member.user.company_name = "Müller & Söhne GmbH"
    db.session.commit()

    receive_deposit(member.user, "70.00", "USD", sender_name=sender_name)

    assert get_balance(member.user, "USD") == 70


def test_swift_from_a_permitted_sender_is_credited(member):
    run_ops(f"sender permit --email {member.user.email} --name 'Market, Inc.'")

    receive_deposit(member.user, "70.00", "USD", sender_name="MARKET INC")

    assert get_balance(member.user, "USD") == 70


def test_swift_from_another_sender_goes_back(member, sandbox):
    receive_deposit(member.user, "70.00", "USD", sender_name="Unknown Ltd")

    transaction = member.client.get("/transactions").json["items"][0]
    assert (transaction["status"], transaction["failureReason"]) == (
        "returned",
        "sender_not_permitted",
    )
    assert get_balance(member.user, "USD") == 0
    assert sandbox.get_balance(get_fiat_account(member.user, "USD").account_number) == 0
