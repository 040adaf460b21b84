"""Signs as the app's wallet does, for seed data and tests."""

from decimal import Decimal
from functools import cache
from typing import Any

from eth_account.signers.local import LocalAccount
from web3 import Web3

from dev.chains.contracts import load_contracts
from portolan.core.money import to_minor_units


@cache
def get_vault_interface() -> Any:
    """The vault's ABI includes the ERC-20 functions."""
    return Web3().eth.contract(abi=load_contracts()["YieldVault"]["abi"])


def encode_step(step: dict[str, Any], owner: str) -> dict[str, Any]:
    action, recipient, token = step["action"], step["recipient"], step["token"]
    value = to_minor_units(Decimal(step["amount"]), step["decimals"])
    if token is None:
        return {"to": recipient, "value": value}
    contract, function_name, arguments = {
        "transfer": (token, "transfer", [recipient, value]),
        "reset_approval": (token, "approve", [recipient, 0]),
        "approve": (token, "approve", [recipient, value]),
        "deposit": (recipient, "deposit", [value, owner]),
        "withdraw": (recipient, "withdraw", [value, owner, owner]),
        "redeem": (recipient, "redeem", [value, owner, owner]),
    }[action]
    return {
        "to": contract,
        "data": get_vault_interface().encode_abi(function_name, arguments),
    }


def sign_step(account: LocalAccount, step: dict[str, Any]) -> dict[str, str]:
    """Sign a step of a signing plan's JSON, and return the body for /signed."""
    fields: Any = {
        "type": 2,
        "chainId": step["chainId"],
        "nonce": step["nonce"],
        "gas": int(step["gasLimit"]),
        "maxFeePerGas": int(step["maxFeePerGas"]),
        "maxPriorityFeePerGas": int(step["maxPriorityFeePerGas"]),
        **encode_step(step, account.address),
    }
    signed = account.sign_transaction(fields)
    return {
        "txHash": signed.hash.to_0x_hex(),
        "rawTransaction": signed.raw_transaction.to_0x_hex(),
    }
