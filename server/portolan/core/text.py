"""Normalization of text that users type or paste."""

import unicodedata

from anyascii import anyascii


def clean_text(text: str) -> str:
    """Compose accents, collapse white space and remove control and format characters."""
    visible_text = "".join(
        character
        for character in unicodedata.normalize("NFC", text)
        if character.isspace()
        or unicodedata.category(character) not in ("Cc", "Cf", "Cs")
    )
    return " ".join(visible_text.split())


def fold_text(text: str) -> str:
    """Return a form of text for comparisons that ignore case and accents."""
    return anyascii(text).lower()
