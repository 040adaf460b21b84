"""Insert the currencies, crypto assets and rails."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CURRENCY_NAMES = {"EUR": "Euro", "USD": "US dollar"}
COINS = {
    "ETH": {"kind": "gas", "name": "Ether", "decimals": 18, "coingecko_id": "ethereum"},
    "POL": {
        "kind": "gas",
        "name": "POL",
        "decimals": 18,
        "coingecko_id": "polygon-ecosystem-token",
    },
    "USDC": {
        "kind": "token",
        "name": "USD Coin",
        "decimals": 6,
        "coingecko_id": "usd-coin",
        "peg_currency": "USD",
    },
    "USDT": {
        "kind": "token",
        "name": "Tether USD",
        "decimals": 6,
        "coingecko_id": "tether",
        "peg_currency": "USD",
    },
    "EURC": {
        "kind": "token",
        "name": "Euro Coin",
        "decimals": 6,
        "coingecko_id": "euro-coin",
        "peg_currency": "EUR",
    },
}
CONTRACTS = {
    "ETH:ethereum": None,
    "ETH:base": None,
    "ETH:arbitrum": None,
    "POL:polygon": None,
    "USDC:ethereum": "0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48",
    "USDT:ethereum": "0xdAC17F958D2ee523a2206206994597C13D831ec7",
    "EURC:ethereum": "0x1aBaEA1f7C830bD89Acc67eC4af516284b1bC33c",
    "USDC:base": "0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913",
    "EURC:base": "0x60a3E35Cc302bFA44Cb288Bc5a4F316Fdb1adb42",
    "USDC:arbitrum": "0xaf88d065e77c8cC2239327C5EDb3A432268e5831",
    "USDT:arbitrum": "0xFd086bC7CD5C481DCC9C85ebE478A1C0b69FCbb9",
    "USDC:polygon": "0x3c499c542cEF5E3811e1192ce70d8cC03d5c3359",
    "USDT:polygon": "0xc2132D05D31c914a87C6611C10748AEb04B58e8F",
}
# The 41 SEPA countries, and Gibraltar, which has its own IBAN prefix.
SEPA_COUNTRIES = """
    AD AL AT BE BG CH CY CZ DE DK EE ES FI FR GB GI GR HR HU IE IS
    IT LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS SE SI SK SM VA
"""
RAILS = [
    ("SEPA", "local", ["EUR"], SEPA_COUNTRIES.split(), 1),
    ("SWIFT", "international", [], [], 3),
    ("ONCHAIN", "crypto", [], [], 0),
    ("RAMP", "crypto", [], [], 0),
]


def upgrade() -> None:
    metadata = sa.MetaData()
    assets = sa.Table("assets", metadata, autoload_with=op.get_bind())
    rails = sa.Table("rails", metadata, autoload_with=op.get_bind())
    for code, name in CURRENCY_NAMES.items():
        op.execute(
            assets.insert().values(
                id=code, kind="fiat", symbol=code, name=name, decimals=2
            )
        )
    for asset_id, contract in CONTRACTS.items():
        symbol, network = asset_id.split(":")
        op.execute(
            assets.insert().values(
                id=asset_id,
                symbol=symbol,
                network=network,
                contract=contract,
                **COINS[symbol],
            )
        )
    op.execute(rails.insert().values(RAILS))


def downgrade() -> None:
    op.execute("DELETE FROM rails; DELETE FROM assets")
