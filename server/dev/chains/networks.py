"""What the local chains contain."""

from dataclasses import dataclass
from decimal import Decimal

# No public network uses these IDs, so a development signature cannot be replayed.
CHAIN_IDS = {"ethereum": 3133700001, "base": 3133708453}

# The production addresses, so that the assets table is the same everywhere.
TOKEN_ADDRESSES = {
    "ethereum": {
        "USDC": "0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48",
        "USDT": "0xdAC17F958D2ee523a2206206994597C13D831ec7",
        "EURC": "0x1aBaEA1f7C830bD89Acc67eC4af516284b1bC33c",
    },
    "base": {
        "USDC": "0x833589fCD6eDb6E08f4c7C32D4f71b54bdA02913",
        "EURC": "0x60a3E35Cc302bFA44Cb288Bc5a4F316Fdb1adb42",
    },
}
GAS_PRICE_ORACLE_ADDRESS = "0x420000000000000000000000000000000000000F"


@dataclass(frozen=True)
class LocalVault:
    network: str
    asset_symbol: str
    name: str
    share_symbol: str
    apy: Decimal
    address: str


VAULTS = [
    LocalVault(
        "base",
        "USDC",
        "Harbor USDC",
        "hbUSDC",
        Decimal("0.05"),
        "0xc082123c3c0Fdfd380Ea77553115a2517b05D1Cb",
    ),
    LocalVault(
        "base",
        "EURC",
        "Meridian EURC",
        "mdEURC",
        Decimal("0.031"),
        "0xeDD8fEc56B0c357aB8B55f134d0dD8e38E731cad",
    ),
    LocalVault(
        "ethereum",
        "USDC",
        "Compass USDC",
        "cpUSDC",
        Decimal("0.042"),
        "0xc082123c3c0Fdfd380Ea77553115a2517b05D1Cb",
    ),
    LocalVault(
        "ethereum",
        "USDT",
        "Beacon USDT",
        "bcUSDT",
        Decimal("0.064"),
        "0xeDD8fEc56B0c357aB8B55f134d0dD8e38E731cad",
    ),
]
