from typing import Annotated

import pycountry
from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

# Banks use XK for Kosovo, which ISO 3166-1 does not assign.
COUNTRY_CODES = frozenset({country.alpha_2 for country in pycountry.countries} | {"XK"})


def parse_country_code(text: str) -> str:
    country_code = text.strip().upper()
    if country_code not in COUNTRY_CODES:
        raise PydanticCustomError(
            "country_invalid", "expected an ISO 3166-1 alpha-2 code"
        )
    return country_code


CountryCode = Annotated[str, AfterValidator(parse_country_code)]
