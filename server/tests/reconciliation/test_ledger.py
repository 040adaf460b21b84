import json

from sqlalchemy import delete, text, update

from portolan.core.database import db
from portolan.ledger.models import LedgerAccount, LedgerEntry, SystemAccount
from portolan.reconciliation.ledger import check_daily_totals, check_ledger_sums
from portolan.reconciliation.service import find_latest_run
from portolan.reconciliation.tasks import reconcile_balances
from portolan.transactions.models import DailyTotal
from tests.support.factories import finish_payment, get_fiat_account, submit_payment
from tests.support.ops import invoke_ops, run_ops


def corrupt_eur_balance():
    db.session.execute(
        update(LedgerAccount).filter_by(asset_id="EUR").values(balance="1000.01")
    )
    db.session.commit()


def test_command_finds_nothing_after_every_outcome(member, supplier):
    finish_payment(submit_payment(member.client, supplier), "completed")
    finish_payment(submit_payment(member.client, supplier), "failed")
    finish_payment(submit_payment(member.client, supplier), "returned", amount="85.00")

    assert run_ops("reconcile") == {"discrepancies": [], "skipped": []}


def test_command_fails_for_a_stored_balance_that_is_one_cent_off(member):
    corrupt_eur_balance()

    result = invoke_ops("reconcile --json")

    assert result.exit_code == 1
    assert json.loads(result.stdout)["discrepancies"][0] == {
        "check": "stored_balance",
        "userId": str(member.user.id),
        "accountId": str(get_fiat_account(member.user).id),
        "assetId": "EUR",
        "expected": "1000.00",
        "actual": "1000.01",
        "detail": None,
    }


def test_missing_entry_unbalances_the_ledger(member):
    db.session.execute(text("ALTER TABLE ledger_entries DISABLE TRIGGER USER"))
    db.session.execute(
        delete(LedgerEntry).filter_by(system_account=SystemAccount.CLEARING)
    )

    [discrepancy] = check_ledger_sums()

    assert (discrepancy.asset_id, discrepancy.actual) == ("EUR", 1000)


def test_missing_daily_total_is_reported(member):
    db.session.execute(delete(DailyTotal))

    [discrepancy] = check_daily_totals()

    assert (discrepancy.expected, discrepancy.actual) == (1000, 0)


def test_periodic_task_records_and_logs_discrepancies(member, caplog):
    corrupt_eur_balance()

    reconcile_balances.run()

    assert find_latest_run().discrepancy_count == 2
    assert [record.check for record in caplog.records] == [
        "stored_balance",
        "partner_balance",
    ]


def test_reconciliation_is_scheduled(app):
    assert reconcile_balances.name in app.extensions["celery"].conf.beat_schedule
