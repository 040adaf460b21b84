from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine

from portolan.statements import generation
from portolan.statements.models import StatementFormat
from portolan.statements.service import MAX_PENDING_COUNT
from tests.support.factories import create_member, get_fiat_account, receive_deposit
from tests.support.outbox import process_outbox
from tests.support.statements import open_wallet_account, request_statement


@pytest.fixture
def statement(member):
    return request_statement(member).json


def fetch_statement(member, statement):
    return member.client.get(f"/statements/{statement['id']}").json


def test_new_statement_is_pending(member):
    response = request_statement(member)

    assert (response.status_code, response.json["status"]) == (202, "pending")


def test_worker_completes_the_statement(member, statement):
    process_outbox()

    result = fetch_statement(member, statement)
    assert (result["status"], result["progressPercent"], result["rowCount"]) == (
        "ready",
        100,
        1,
    )


def test_completion_reaches_the_users_room(member, statement, published_events):
    process_outbox()

    assert published_events == [
        (f"user:{member.user.id}", "resource.changed", {"tag": "Statements"})
    ]


def test_progress_is_visible_while_the_file_is_written(member, monkeypatch):
    for _ in range(3):
        receive_deposit(member.user, "1.00")
    statement = request_statement(member).json
    percentages = []

    def record_progress(content, _file):
        for _ in content.rows:
            percentages.append(fetch_statement(member, statement)["progressPercent"])

    monkeypatch.setattr(generation, "PROGRESS_ROW_INTERVAL", 1)
    monkeypatch.setitem(generation.WRITERS, StatementFormat.CSV, record_progress)
    process_outbox()

    assert percentages == [0, 25, 50, 75]


@pytest.mark.parametrize(
    ("failure_count", "expected_status"), [(2, "ready"), (3, "failed")]
)
def test_generation_has_three_attempts(
    member, statement, monkeypatch, failure_count, expected_status
):
    writer = Mock(
        side_effect=[OSError("storage is unavailable")] * failure_count + [None]
    )
    monkeypatch.setitem(generation.WRITERS, StatementFormat.CSV, writer)

    for attempt_index in range(4):
        with time_machine.travel(timedelta(seconds=20 * attempt_index)):
            process_outbox(allow_failures=True)

    assert fetch_statement(member, statement)["status"] == expected_status


def test_pending_statement_has_no_file(member, statement):
    response = member.client.get(f"/statements/{statement['id']}/file")

    assert (response.status_code, response.json["code"]) == (409, "statement_not_ready")


def test_file_is_named_after_its_account_and_period(member):
    statement = request_statement(member, "xero", ("2026-03-01", "2026-03-31")).json
    process_outbox()

    response = member.client.get(f"/statements/{statement['id']}/file", buffered=True)

    assert response.headers["Content-Disposition"] == (
        'attachment; filename="portolan-statement-EUR-2026-03-01-to-2026-03-31-xero.csv"'
    )


def test_list_is_paginated_newest_first(member):
    ids = [request_statement(member).json["id"] for _ in range(3)]

    first_page = member.client.get("/statements?limit=2").json
    second_page = member.client.get(
        f"/statements?cursor={first_page['nextCursor']}"
    ).json

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == ids[
        ::-1
    ]


def test_future_end_date_becomes_today(member):
    today = member.user.get_current_date()

    response = request_statement(member, period=(today, today + timedelta(days=30)))

    assert response.json["to"] == str(today)


@pytest.mark.parametrize(
    ("period", "expected_fields"),
    [
        (("2026-03-02", "2026-03-01"), {"from": "date_range_invalid"}),
        (("2999-01-01", "2999-01-31"), {"from": "date_range_invalid"}),
    ],
)
def test_invalid_period_is_a_field_error(member, period, expected_fields):
    response = request_statement(member, period=period)

    assert response.json["details"]["fields"] == expected_fields


def test_camt053_is_refused_for_a_wallet_asset(member):
    account = open_wallet_account(member.user, "USDC:base", "5")

    response = request_statement(member, "camt053", account=account)

    assert response.json["details"]["fields"] == {"format": "format_unsupported"}


def test_only_fiat_accounts_offer_camt053(member):
    open_wallet_account(member.user, "USDC:base", "5")

    items = member.client.get("/statements/accounts").json["items"]

    assert [(item["asset"]["id"], "camt053" in item["formats"]) for item in items] == [
        ("EUR", True),
        ("USD", True),
        ("USDC:base", False),
    ]


def test_pending_statements_are_limited(member):
    for _ in range(MAX_PENDING_COUNT):
        request_statement(member)

    response = request_statement(member)

    assert (response.status_code, response.json["code"]) == (429, "too_many_statements")


def test_another_users_account_is_not_found(member):
    response = request_statement(create_member(), account=get_fiat_account(member.user))

    assert response.status_code == 404


@pytest.mark.parametrize("suffix", ["", "/file"])
def test_another_users_statement_is_not_found(statement, suffix):
    process_outbox()

    response = create_member().client.get(f"/statements/{statement['id']}{suffix}")

    assert response.status_code == 404
