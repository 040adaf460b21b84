"""The page frame and the blocks of every PDF, laid out from top to bottom.

Drawing on the canvas takes rows as they are read. A reportlab table would need all of
them first, and measures the remaining rows again on each page.
"""

from collections.abc import Mapping, Sequence
from io import BytesIO

from reportlab import rl_config
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from portolan.statements.pdf import styles
from portolan.statements.pdf.mark import draw_mark
from portolan.statements.pdf.text import (
    TextLine,
    TextStyle,
    build_line,
    fit_line,
    font_lock,
    wrap_text,
)

# ASCII85 encoding only makes the compressed streams larger and slower to write.
rl_config.useA85 = 0

MARGIN = 40
MARK_SIZE = 28
HEADER_HEIGHT = 46
FOOTER_TOP = 56
PAGE_NUMBER_WIDTH = 80
BLOCK_GAP = 14
FIELD_GAP = 3
LABEL_WIDTH = 120
PANEL_HEIGHT = 52
PANEL_PADDING = 12

LEGAL_NOTICE = (
    "Portolan is not a bank, broker, adviser or payment provider. Fiat services come from "
    "outside infrastructure partners. Digital assets are volatile, are not deposits and are "
    "not insured. Nothing in this document is financial, legal or tax advice."
)

Fields = Mapping[str, str | None]
"""Values by label. Fields without a value are omitted."""


def measure_height(lines: Sequence[TextLine]) -> float:
    return sum(line.style.line_height for line in lines)


class PdfDocument:
    def __init__(
        self, title: str, subtitle: str, page_size: tuple[float, float] = A4
    ) -> None:
        self.title = title
        self.subtitle = subtitle
        self.left = MARGIN
        self.right = page_size[0] - MARGIN
        self.top = page_size[1] - MARGIN
        self.width = self.right - self.left
        self.buffer = BytesIO()
        self.canvas = Canvas(self.buffer, pagesize=page_size, lang="en")
        self.canvas.setTitle(f"{title}, {subtitle}")
        self.canvas.setSubject(title)
        self.canvas.setAuthor("Portolan")
        self.canvas.setCreator("Portolan")
        self.start_page()

    def start_page(self) -> None:
        # All text of a page goes into one text object, which is drawn above its shapes.
        self.page_text = self.canvas.beginText()
        self.current_style: TextStyle | None = None
        self.canvas.setStrokeColor(styles.OUTLINE_COLOR)
        self.canvas.setLineWidth(0.5)

        draw_mark(self.canvas, self.left, self.top - MARK_SIZE, MARK_SIZE)
        wordmark = build_line("Portolan", styles.WORDMARK)
        self.draw_lines([wordmark], self.left + MARK_SIZE + 8, self.top - 3.5)
        titles = [
            build_line(self.title, styles.TITLE),
            build_line(self.subtitle, styles.CAPTION),
        ]
        self.draw_lines(titles, self.right, self.top, is_right_aligned=True)
        self.y = self.top - HEADER_HEIGHT

    def finish_page(self) -> None:
        self.draw_rule(FOOTER_TOP)
        notice = wrap_text(LEGAL_NOTICE, styles.CAPTION, self.width - PAGE_NUMBER_WIDTH)
        self.draw_lines(notice, self.left, FOOTER_TOP - 5)
        self.canvas.drawText(self.page_text)
        # The page count is unknown until render_pdf, which defines this form.
        self.canvas.doForm(f"page{self.canvas.getPageNumber()}")
        self.canvas.showPage()

    def ensure_space(self, height: float) -> bool:
        """Start a new page if height does not fit on this one, and return whether it did."""
        if self.y - height >= FOOTER_TOP + BLOCK_GAP:
            return False
        self.finish_page()
        self.start_page()
        return True

    def draw_lines(
        self,
        lines: Sequence[TextLine],
        x: float,
        top: float,
        is_right_aligned: bool = False,
    ) -> None:
        for line in lines:
            style = line.style
            if style is not self.current_style:
                self.set_style(style)
            left = x - line.width if is_right_aligned else x
            self.page_text.setTextOrigin(left, top - style.size)
            self.page_text.textLine(line.text)
            top -= style.line_height

    def set_style(self, style: TextStyle) -> None:
        """Write only what differs from the current style: a table changes it on every row."""
        current = self.current_style
        if not current or (current.font_name, current.size) != (
            style.font_name,
            style.size,
        ):
            self.page_text.setFont(style.font_name, style.size)
        if not current or current.color is not style.color:
            self.page_text.setFillColor(style.color)
        self.current_style = style

    def draw_rule(self, y: float) -> None:
        self.canvas.line(self.left, y, self.right, y)

    def add_paragraph(
        self, text: str, style: TextStyle = styles.BODY, gap: float = BLOCK_GAP
    ) -> None:
        lines = wrap_text(text, style, self.width)
        self.ensure_space(measure_height(lines))
        self.draw_lines(lines, self.left, self.y)
        self.y -= measure_height(lines) + gap

    def add_section(self, heading: str, fields: Fields) -> None:
        self.add_paragraph(heading, styles.HEADING, gap=FIELD_GAP)
        self.draw_rule(self.y)
        self.y -= 2 * FIELD_GAP
        self.add_fields(fields)

    def add_fields(self, fields: Fields) -> None:
        for label, value in fields.items():
            if value:
                lines = wrap_text(value, styles.BODY, self.width - LABEL_WIDTH)
                self.ensure_space(measure_height(lines))
                self.draw_lines([build_line(label, styles.LABEL)], self.left, self.y)
                self.draw_lines(lines, self.left + LABEL_WIDTH, self.y)
                self.y -= measure_height(lines) + FIELD_GAP
        self.y -= BLOCK_GAP

    def add_figures(self, figures: Mapping[str, str]) -> None:
        """Add a tinted panel with the figures side by side, each under its label."""
        self.ensure_space(PANEL_HEIGHT)
        self.canvas.setFillColor(styles.PRIMARY_TINT_COLOR)
        self.canvas.roundRect(
            self.left,
            self.y - PANEL_HEIGHT,
            self.width,
            PANEL_HEIGHT,
            12,
            stroke=0,
            fill=1,
        )
        column_width = (self.width - PANEL_PADDING) / len(figures)
        for index, (label, value) in enumerate(figures.items()):
            lines = [
                build_line(label, styles.LABEL),
                fit_line(value, styles.FIGURE, column_width - PANEL_PADDING),
            ]
            left = self.left + PANEL_PADDING + index * column_width
            self.draw_lines(lines, left, self.y - PANEL_PADDING)
        self.y -= PANEL_HEIGHT + BLOCK_GAP

    def render_pdf(self) -> bytes:
        page_count = self.canvas.getPageNumber()
        self.finish_page()
        for page_number in range(1, page_count + 1):
            self.canvas.beginForm(f"page{page_number}")
            self.canvas.setFont(styles.CAPTION.font_name, styles.CAPTION.size)
            self.canvas.setFillColor(styles.CAPTION.color)
            self.canvas.drawRightString(
                self.right,
                FOOTER_TOP - 5 - styles.CAPTION.size,
                f"Page {page_number} of {page_count}",
            )
            self.canvas.endForm()
        with font_lock:
            self.canvas.save()
        return self.buffer.getvalue()
