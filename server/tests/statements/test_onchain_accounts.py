"""Statements of transactions that ran on the local chains."""

from decimal import Decimal

import pytest

from portolan.ledger.service import get_open_accounts
from tests.support.statements import (
    export_rows,
    export_statement,
    extract_page_texts,
    get_cells,
)
from tests.support.vaults import add_vault, deposit_assets, withdraw_assets
from tests.support.wallets import (
    complete_transaction,
    fetch_external_balances,
    start_conversion,
    start_send,
)


def get_account(member, asset_id):
    return get_open_accounts(member.user.id)[asset_id]


@pytest.fixture
def vault_account(owner):
    vault = add_vault()
    deposit_assets(owner, vault, "1000")
    withdraw_assets(owner, vault, "250")
    return get_account(owner, vault["shareAsset"])


def test_gas_of_a_token_transfer_is_a_row_of_the_gas_asset(owner):
    send = complete_transaction(owner, start_send(owner))

    _, row = export_rows(owner, account=get_account(owner, "ETH:base"))

    assert get_cells(row, "id", "kind", "fee") == [
        send["id"],
        "network_fee",
        send["networkFee"],
    ]


def test_conversion_cost_appears_only_in_the_source_account(owner):
    conversion = complete_transaction(
        owner, start_conversion(owner, "EUR", "USDC:base")
    )

    source_row = export_rows(owner)[-1]
    target_row = export_rows(owner, account=get_account(owner, "USDC:base"))[-1]

    assert source_row["conversion_cost"] == conversion["conversionCost"]
    assert get_cells(target_row, "rate", "conversion_cost") == [
        conversion["rate"],
        "0.000000",
    ]


def test_vault_statement_ends_with_the_shares_on_chain(owner, vault_account):
    rows = export_rows(owner, account=vault_account)

    assert [row["kind"] for row in rows] == ["vault_deposit", "vault_withdraw"]
    assert (
        Decimal(rows[-1]["balance"])
        == fetch_external_balances(owner)[vault_account.asset_id]
    )


def test_vault_pdf_names_the_amounts_in_the_asset(owner, vault_account):
    (text,) = extract_page_texts(export_statement(owner, "pdf", account=vault_account))

    assert "Vault deposit (1,000.00 USDC)" in text
    assert "Vault withdrawal (250.00 USDC)" in text
