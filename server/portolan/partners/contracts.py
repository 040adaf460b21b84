"""Encodes contract calls and decodes ERC-20 Transfer events."""

from collections.abc import Sequence
from typing import Any

import eth_abi.abi
from eth_abi.exceptions import DecodingError
from eth_utils.address import to_checksum_address
from eth_utils.crypto import keccak

from portolan.partners.chain import BlockId, Call, CallRevertedError, ChainClient, Log

TRANSFER_TOPIC = f"0x{keccak(text='Transfer(address,address,uint256)').hex()}"
MAX_TOPIC_COUNT = 500


def encode_call(contract: str | None, signature: str, *arguments: object) -> Call:
    """Encode a call to a function such as "transfer(address,uint256)"."""
    parameters = signature.removesuffix(")").partition("(")[2]
    types = parameters.split(",") if parameters else []
    data = keccak(text=signature)[:4] + eth_abi.abi.encode(types, arguments)
    return Call(contract, data=f"0x{data.hex()}")


def read_values(
    chain: ChainClient,
    calls: Sequence[Call],
    abi_type: str,
    block_id: BlockId = "latest",
) -> list[Any]:
    results = chain.read_contracts(calls, block_id)
    try:
        return [eth_abi.abi.decode([abi_type], result)[0] for result in results]
    except DecodingError as error:
        raise CallRevertedError(f"a call returned no abi_type={abi_type}") from error


def read_integer(chain: ChainClient, call: Call, block_id: BlockId = "latest") -> int:
    return int(read_values(chain, [call], "uint256", block_id)[0])


def list_transfer_logs(
    chain: ChainClient,
    block_numbers: range,
    contracts: Sequence[str],
    addresses: Sequence[str],
) -> list[Log]:
    """Return the Transfer events from or to one of addresses, in chain order."""
    address_topics = [f"0x{address[2:].lower():0>64}" for address in addresses]
    logs = {}
    for start in range(0, len(address_topics), MAX_TOPIC_COUNT):
        chunk = address_topics[start : start + MAX_TOPIC_COUNT]
        for topics in ([TRANSFER_TOPIC, chunk], [TRANSFER_TOPIC, None, chunk]):
            for log in chain.list_logs(block_numbers, contracts, topics):
                logs[log.block_number, log.log_index] = log
    return [logs[position] for position in sorted(logs)]


def decode_transfer_log(log: Log) -> tuple[str, str, int]:
    """Return the sender, the recipient and the value."""
    sender, recipient = (to_checksum_address(topic[-40:]) for topic in log.topics[1:])
    return sender, recipient, int(log.data, 16)
