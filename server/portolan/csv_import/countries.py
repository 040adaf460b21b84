"""Countries as people write them: by code, or by name in one of the app's languages."""

import gettext
import re
from functools import cache

import pycountry

from portolan.core.countries import COUNTRY_CODES
from portolan.core.text import fold_text

TRANSLATED_LANGUAGES = ("de", "es")

# Names in common use that ISO 3166-1 does not list.
COUNTRY_ALIASES = {
    "AE": ["UAE"],
    "CI": ["Ivory Coast"],
    "GB": ["UK", "Great Britain", "Großbritannien", "England", "Scotland", "Wales"],
    "KR": ["Corea del Sur"],
    "MO": ["Macau"],
    "NL": ["The Netherlands", "Holland"],
    "RU": ["Russia", "Russland", "Rusia"],
    "TR": ["Turkey"],
    "XK": ["Kosovo"],
}


def find_country_code(text: str) -> str | None:
    return build_country_index().get(normalize_name(text))


def normalize_name(name: str) -> str:
    """Ignore case, accents and punctuation. The slash stays, so that N/A is not Namibia."""
    return re.sub(r"[^a-z0-9/]", "", fold_text(name))


@cache
def build_country_index() -> dict[str, str]:
    translations = [
        gettext.translation("iso3166-1", pycountry.LOCALES_DIR, [language])
        for language in TRANSLATED_LANGUAGES
    ]
    labels = {code: [code, *COUNTRY_ALIASES.get(code, [])] for code in COUNTRY_CODES}
    for country in pycountry.countries:
        for field in ("alpha_3", "name", "common_name", "official_name"):
            name = dict(country).get(field, country.name)
            labels[country.alpha_2] += [
                name,
                *(translation.gettext(name) for translation in translations),
            ]
    return {normalize_name(label): code for code in labels for label in labels[code]}
