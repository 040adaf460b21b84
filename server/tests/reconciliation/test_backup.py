"""The backup and restore commands of docs/deployment.md."""

import json
import subprocess
import sys

import psycopg
import pytest

from dev.databases import create_database, drop_database, replace_database_name
from dev.paths import SERVER_DIRECTORY
from dev.processes import find_free_ports
from dev.sandbox.app import create_sandbox_app
from dev.sandbox.server import serve_sandbox
from tests.support.api_process import build_environment
from tests.support.factories import finish_payment, submit_payment


@pytest.fixture
def restored_database_url(settings, member, supplier, tmp_path):
    finish_payment(submit_payment(member.client, supplier))
    database_url = settings.database_url.get_secret_value()
    restored_url = replace_database_name(
        database_url, f"{settings.redis_key_prefix}_restored"
    )
    dump_path = tmp_path / "portolan.dump"
    subprocess.run(
        ["pg_dump", "--format=custom", f"--file={dump_path}", database_url], check=True
    )
    create_database(restored_url)
    try:
        options = ["--single-transaction", "--no-owner", f"--dbname={restored_url}"]
        subprocess.run(["pg_restore", *options, dump_path], check=True)
        yield restored_url
    finally:
        drop_database(restored_url)


@pytest.fixture
def reconcile_restored_database(settings, sandbox, restored_database_url):
    def run_command():
        http_port, smtp_port = find_free_ports(2)
        environment = build_environment(settings, database_url=restored_database_url)
        environment["FIAT_PARTNER__URL"] = f"http://127.0.0.1:{http_port}/fiat"
        with serve_sandbox(create_sandbox_app(sandbox), http_port, smtp_port):
            result = subprocess.run(
                [sys.executable, "-m", "flask", "ops", "reconcile", "--json"],
                cwd=SERVER_DIRECTORY,
                env=environment,
                stdout=subprocess.PIPE,
            )
        return json.loads(result.stdout)

    return run_command


def test_restored_backup_reconciles(reconcile_restored_database):
    assert reconcile_restored_database() == {"discrepancies": [], "skipped": []}


def test_payment_after_the_backup_is_a_discrepancy(
    reconcile_restored_database, member, supplier
):
    finish_payment(submit_payment(member.client, supplier))

    [discrepancy] = reconcile_restored_database()["discrepancies"]

    assert (discrepancy["expected"], discrepancy["actual"]) == ("899.65", "799.30")


def test_restored_ledger_is_append_only(restored_database_url):
    with (
        psycopg.connect(restored_database_url) as connection,
        pytest.raises(psycopg.Error, match="append-only"),
    ):
        connection.execute("DELETE FROM ledger_entries")
