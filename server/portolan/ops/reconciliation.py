import click
from flask.cli import with_appcontext

from portolan.core.database import db
from portolan.ops.command import add_audit_record, json_option, print_result
from portolan.reconciliation.service import run_reconciliation


@click.command("reconcile")
@json_option
@with_appcontext
def reconcile_balances(as_json: bool) -> None:
    """Compare the ledger, stored balances, partner and chains.

    Exits with status 1 if anything differs or could not be compared.
    """
    report = run_reconciliation()
    add_audit_record("reconcile", {}, user=None)
    db.session.commit()
    print_result(report, as_json)
    if report.discrepancies or report.skipped:
        raise click.exceptions.Exit(1)
