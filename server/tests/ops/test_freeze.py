import pytest

from tests.support.ops import run_ops
from tests.support.wallets import request_send_quote


@pytest.mark.parametrize("currency", ["USDC:base", "usdc:Base"])
def test_freezing_a_wallet_asset_blocks_its_sends(owner, currency):
    run_ops(f"account freeze --email {owner.user.email} --currency {currency}")

    assert request_send_quote(owner).json["code"] == "account_frozen"
