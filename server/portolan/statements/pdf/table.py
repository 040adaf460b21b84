from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from portolan.statements.pdf import styles
from portolan.statements.pdf.document import BLOCK_GAP, PdfDocument, measure_height
from portolan.statements.pdf.text import TextLine, TextStyle, fit_line, wrap_text

ROW_PADDING = 4
COLUMN_GAP = 6

Cell = Sequence[tuple[str, TextStyle]]
"""Paragraphs, from top to bottom."""


@dataclass(frozen=True)
class Column:
    title: str
    width: float
    is_numeric: bool = False
    """Numbers align right, and shrink where text would wrap."""


def add_table(
    document: PdfDocument, columns: Sequence[Column], rows: Iterable[Sequence[Cell]]
) -> None:
    """Add rows, with the column titles repeated on each page. No row is split."""
    titles = [
        lay_out_cell([(column.title, styles.COLUMN_TITLE)], column)
        for column in columns
    ]
    draw_row(document, columns, titles)
    for row in rows:
        cells = [
            lay_out_cell(cell, column)
            for cell, column in zip(row, columns, strict=True)
        ]
        if document.ensure_space(measure_row_height(cells)):
            draw_row(document, columns, titles)
        draw_row(document, columns, cells)
    document.y -= BLOCK_GAP


def lay_out_cell(cell: Cell, column: Column) -> list[TextLine]:
    max_width = column.width - COLUMN_GAP
    if column.is_numeric:
        return [fit_line(text, style, max_width) for text, style in cell]
    return [line for text, style in cell for line in wrap_text(text, style, max_width)]


def measure_row_height(cells: Sequence[list[TextLine]]) -> float:
    return max(map(measure_height, cells)) + 2 * ROW_PADDING


def draw_row(
    document: PdfDocument, columns: Sequence[Column], cells: Sequence[list[TextLine]]
) -> None:
    left: float = document.left
    for column, lines in zip(columns, cells, strict=True):
        x = left + column.width if column.is_numeric else left
        document.draw_lines(lines, x, document.y - ROW_PADDING, column.is_numeric)
        left += column.width
    document.y -= measure_row_height(cells)
    document.draw_rule(document.y)
