"""A small chart of one test's results on a true time axis, over its reference range."""

from reportlab.graphics.shapes import Circle, Drawing, PolyLine, Rect
from reportlab.lib.colors import HexColor

from markwell.results import pdf_layout as layout
from markwell.results.draw_pdf import get_flag_style
from markwell.results.schemas import ResultItem

WIDTH = 58
HEIGHT = 24
PADDING = 3
RANGE_COLOR = HexColor("#D1FAE5")


def build_sparkline(items: list[ResultItem]) -> Drawing:
    """Draw `items`, which are oldest first, share a unit and have at least one value."""
    latest = items[-1]
    samples = [
        (item.collected_on.toordinal(), item.value) for item in items if item.value is not None
    ]
    days = [day for day, _ in samples]
    bounds = [bound for bound in (latest.ref_low, latest.ref_high) if bound is not None]
    levels = [value for _, value in samples] + bounds
    points = [
        (_scale_value(day, days[0], days[-1], WIDTH), _scale_level(value, levels))
        for day, value in samples
    ]

    drawing = Drawing(WIDTH, HEIGHT)
    if bounds:
        bottom = 0 if latest.ref_low is None else _scale_level(latest.ref_low, levels)
        top = HEIGHT if latest.ref_high is None else _scale_level(latest.ref_high, levels)
        drawing.add(Rect(0, bottom, WIDTH, top - bottom, fillColor=RANGE_COLOR, strokeColor=None))
    coordinates = [coordinate for point in points for coordinate in point]
    drawing.add(PolyLine(coordinates, strokeColor=layout.MUTED_COLOR, strokeWidth=0.8))
    for x, y in points[:-1]:
        drawing.add(Circle(x, y, 1.3, fillColor=layout.MUTED_COLOR, strokeColor=None))
    x, y = points[-1]
    drawing.add(Circle(x, y, 2.3, fillColor=get_flag_style(latest).textColor, strokeColor=None))
    return drawing


def _scale_level(level: float, levels: list[float]) -> float:
    return _scale_value(level, min(levels), max(levels), HEIGHT)


def _scale_value(value: float, low: float, high: float, length: float) -> float:
    share = (value - low) / (high - low) if high > low else 0.5
    return PADDING + share * (length - 2 * PADDING)
