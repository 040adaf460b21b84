"""Field types of a user's details."""

from typing import Annotated
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from portolan.core.text import clean_text

TIME_ZONES = available_timezones()


def parse_email(text: str) -> str:
    """Return the address in lower-case ASCII, which every SMTP server accepts."""
    try:
        address = validate_email(
            clean_text(text), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError as error:
        raise PydanticCustomError(
            "email_invalid", "expected an email address"
        ) from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


def parse_time_zone(name: str) -> str:
    if name not in TIME_ZONES:
        raise PydanticCustomError("time_zone_invalid", "expected an IANA time zone")
    return name


Email = Annotated[str, StringConstraints(max_length=254), AfterValidator(parse_email)]
TimeZone = Annotated[str, AfterValidator(parse_time_zone)]
