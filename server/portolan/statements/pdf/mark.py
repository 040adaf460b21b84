from reportlab.lib.colors import white
from reportlab.pdfgen.canvas import Canvas

from portolan.statements.pdf.styles import GRADIENT_COLORS

# The compass star in a square of 100 units.
STAR_POINTS = [
    (50, 16),
    (57.5, 42.5),
    (84, 50),
    (57.5, 57.5),
    (50, 84),
    (42.5, 57.5),
    (16, 50),
    (42.5, 42.5),
]


def draw_mark(canvas: Canvas, left: float, bottom: float, size: float) -> None:
    canvas.saveState()
    canvas.translate(left, bottom)
    canvas.scale(size / 100, size / 100)

    background = canvas.beginPath()
    background.roundRect(0, 0, 100, 100, 28)
    canvas.clipPath(background, stroke=0)
    canvas.linearGradient(0, 100, 100, 0, GRADIENT_COLORS)

    star = canvas.beginPath()
    star.moveTo(*STAR_POINTS[0])
    for point in STAR_POINTS[1:]:
        star.lineTo(*point)
    canvas.setFillColor(white)
    canvas.drawPath(star, stroke=0, fill=1)
    canvas.restoreState()
