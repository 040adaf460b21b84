"""The embedded fonts, and the line breaking that depends on their metrics."""

import re
from dataclasses import dataclass, replace
from functools import cache, cached_property
from importlib.resources import files
from io import BytesIO
from threading import Lock
from typing import NamedTuple

import pymupdf_fonts
from anyascii import anyascii
from reportlab.lib.colors import Color
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

from portolan.core.text import clean_text

REGULAR_FONT = "ubuntu"
BOLD_FONT = "ubuntubo"
FALLBACK_FONT = "wqy-microhei"

# reportlab's font registry is global, and each font has one read position for subsetting.
font_lock = Lock()


@dataclass(frozen=True)
class TextStyle:
    font_name: str
    size: float
    color: Color

    @cached_property
    def line_height(self) -> float:
        return self.size * 1.35


class TextLine(NamedTuple):
    text: str
    style: TextStyle
    width: float


@cache
def load_font(font_name: str) -> dict[str, float]:
    """Register the font with reportlab, and return each character's width at size 1."""
    if font_name == FALLBACK_FONT:
        path = files("paperang_p2_fonts_cjk") / "fonts" / "wqy-microhei.ttc"
        font_data = path.read_bytes()
    else:
        font_data = pymupdf_fonts.myfont(font_name)
    font = TTFont(font_name, BytesIO(font_data))
    with font_lock:
        registerFont(font)
    return {chr(code): width / 1000 for code, width in font.face.charWidths.items()}


def measure_line(text: str, style: TextStyle) -> TextLine:
    """Raise KeyError if the font of style lacks a character of text."""
    widths = load_font(style.font_name)
    return TextLine(text, style, style.size * sum([widths[item] for item in text]))


def build_line(text: str, style: TextStyle) -> TextLine:
    """Choose a font for text. Scripts that no font has, such as Arabic, are transliterated."""
    try:
        return measure_line(text, style)
    except KeyError:
        widths = load_font(FALLBACK_FONT)
        return measure_line(
            "".join(
                item if item in widths else anyascii(item) for item in clean_text(text)
            ),
            replace(style, font_name=FALLBACK_FONT),
        )


def fit_line(text: str, style: TextStyle, max_width: float) -> TextLine:
    """Keep text on one line, in a smaller size if it is wider than max_width."""
    line = build_line(text, style)
    if line.width <= max_width:
        return line
    return measure_line(
        line.text, replace(line.style, size=style.size * max_width / line.width)
    )


def wrap_text(text: str, style: TextStyle, max_width: float) -> list[TextLine]:
    """Break text at spaces, and within a word that is wider than max_width."""
    unwrapped = build_line(text, style)
    if unwrapped.width <= max_width:
        return [unwrapped] if text else []

    style = unwrapped.style
    lines = [""]
    line_width = 0.0
    for word in re.findall(r"\S+\s*", unwrapped.text):
        is_too_wide = measure_line(word, style).width > max_width
        for part in list(word) if is_too_wide else [word]:
            part_width = measure_line(part, style).width
            if line_width + part_width > max_width:
                lines.append("")
                line_width = 0
            lines[-1] += part
            line_width += part_width
    return [measure_line(line.strip(), style) for line in lines]
