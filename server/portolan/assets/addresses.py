"""The format of wallet addresses on the supported networks."""

import re
from typing import Annotated

from eth_utils.address import to_checksum_address
from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from portolan.core.text import clean_text

UNSUPPORTED_ADDRESS_PATTERN = re.compile(
    r"[1-9A-HJ-NP-Za-km-z]{26,44}|(?i:bc1[a-z0-9]{11,71})"
)
"""Base58 (Tron, Solana, Bitcoin) and Bech32 (Bitcoin) addresses."""


def parse_address(text: str) -> str:
    """Return the EIP-55 form of text. Mixed-case input must have a valid checksum."""
    address = clean_text(text).replace(" ", "")
    if UNSUPPORTED_ADDRESS_PATTERN.fullmatch(address):
        raise PydanticCustomError(
            "network_unsupported", "expected an address on an EVM network"
        )
    if not re.fullmatch(r"0[xX][0-9a-fA-F]{40}", address) or int(address, 16) == 0:
        raise PydanticCustomError(
            "address_invalid", "expected 0x and 40 hexadecimal digits, not all zero"
        )
    digits = address[2:]
    checksum_address = to_checksum_address(digits)
    if digits not in (digits.lower(), digits.upper(), checksum_address[2:]):
        raise PydanticCustomError(
            "address_checksum", "the EIP-55 checksum does not match"
        )
    return checksum_address


Address = Annotated[str, AfterValidator(parse_address)]
