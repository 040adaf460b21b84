import pytest

from portolan.assets.service import get_asset
from portolan.core.database import db
from tests.support.ops import invoke_ops, run_ops
from tests.support.wallets import (
    RECIPIENT,
)

pytestmark = pytest.mark.usefixtures("chains")


def test_verify_lists_the_tokens_that_match_the_chain():
    assert [token["id"] for token in run_ops("network verify")] == [
        "EURC:base",
        "EURC:ethereum",
        "USDC:base",
        "USDC:ethereum",
        "USDT:ethereum",
    ]


@pytest.mark.parametrize(
    ("column", "value", "expected_message"),
    [
        ("decimals", 18, "decimals=6, expected 18"),
        ("contract", RECIPIENT, "has no code"),
    ],
)
def test_verify_fails_for_a_token_that_differs(column, value, expected_message):
    setattr(get_asset("USDC:base"), column, value)
    db.session.commit()

    result = invoke_ops("network verify")

    assert result.exit_code == 1
    assert expected_message in result.output


def test_verify_fails_for_another_chain_id(settings, monkeypatch):
    monkeypatch.setattr(settings.networks["base"], "chain_id", None)

    assert "expected 8453" in invoke_ops("network verify").output
