"""Decodes the signed bytes of an EIP-1559 transaction."""

from dataclasses import dataclass

from eth_account import Account
from eth_account.typed_transactions.dynamic_fee_transaction import DynamicFeeTransaction
from eth_keys.exceptions import BadSignature
from eth_utils.address import to_checksum_address
from eth_utils.crypto import keccak
from eth_utils.exceptions import ValidationError
from hexbytes import HexBytes
from rlp.exceptions import RLPException

from portolan.partners.chain import Call
from portolan.wallets.errors import SignatureMismatchError


@dataclass(frozen=True)
class DecodedTransaction:
    tx_hash: str
    sender: str
    chain_id: int
    nonce: int
    call: Call
    has_access_list: bool
    gas_limit: int
    max_fee_per_gas: int
    max_priority_fee_per_gas: int


def decode_transaction(raw_transaction: str) -> DecodedTransaction:
    raw_bytes = HexBytes(raw_transaction)
    try:
        fields = DynamicFeeTransaction.from_bytes(raw_bytes).as_dict()
        sender = Account.recover_transaction(raw_bytes)
        to = to_checksum_address(fields["to"])
    except (
        BadSignature,
        RLPException,
        TypeError,
        ValidationError,
        ValueError,
    ) as error:
        raise SignatureMismatchError(
            "rawTransaction is not a signed EIP-1559 call", field="rawTransaction"
        ) from error
    return DecodedTransaction(
        tx_hash=f"0x{keccak(raw_bytes).hex()}",
        sender=sender,
        chain_id=fields["chainId"],
        nonce=fields["nonce"],
        call=Call(to, fields["value"], HexBytes(fields["data"]).to_0x_hex()),
        has_access_list=bool(fields["accessList"]),
        gas_limit=fields["gas"],
        max_fee_per_gas=fields["maxFeePerGas"],
        max_priority_fee_per_gas=fields["maxPriorityFeePerGas"],
    )
