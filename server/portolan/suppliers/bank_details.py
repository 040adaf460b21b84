"""Formats of bank identifiers and of the text that banks carry."""

import re
from typing import Annotated

from anyascii import anyascii
from pydantic import AfterValidator
from pydantic_core import PydanticCustomError
from schwifty import BIC, IBAN

from portolan.core.text import clean_text

MAX_NAME_LENGTH = 70
MAX_REFERENCE_LENGTH = 140


def remove_separators(text: str) -> str:
    return re.sub(r"[ \-\u2010-\u2015]", "", clean_text(text))


def parse_iban(text: str) -> str:
    iban = re.sub(r"(?i)^IBAN:?", "", remove_separators(text))
    if not (
        iban.isascii() and iban.isalnum() and IBAN(iban, allow_invalid=True).is_valid
    ):
        raise PydanticCustomError(
            "iban_invalid", "the format or the mod-97 checksum is wrong"
        )
    return iban.upper()


def parse_bic(text: str) -> str:
    bic = remove_separators(text)
    if not (bic.isascii() and bic.isalnum() and BIC(bic, allow_invalid=True).is_valid):
        raise PydanticCustomError("bic_invalid", "expected a BIC of 8 or 11 characters")
    return bic.upper()


def parse_account_number(text: str) -> str:
    account_number = remove_separators(text)
    if not re.fullmatch(r"[A-Za-z0-9]{4,34}", account_number):
        raise PydanticCustomError(
            "account_number_invalid", "expected 4 to 34 letters or digits"
        )
    return account_number.upper()


def transliterate_text(text: str) -> str:
    """Reduce text to the characters that SEPA and SWIFT carry."""
    ascii_text = anyascii(text).replace("&", "+").replace('"', "'").replace("_", "-")
    return clean_text(re.sub(r"[^A-Za-z0-9/?:().,'+ -]", " ", ascii_text))


Iban = Annotated[str, AfterValidator(parse_iban)]
Bic = Annotated[str, AfterValidator(parse_bic)]
AccountNumber = Annotated[str, AfterValidator(parse_account_number)]
