"""The Open Graph image. Chat apps print the title beside it, so it needs no CJK font."""

import io
import math
from functools import cache
from itertools import product

from PIL import Image, ImageDraw, ImageFont

from chaekgil.courses.outline import OutlineLeg, Point, Size, project_outline
from chaekgil.courses.schemas import CourseContent

# KakaoTalk crops previews to this size.
IMAGE_SIZE = Size(800, 400)
# Pillow draws shapes without antialiasing, so the canvas is larger and then reduced.
SUPERSAMPLING_FACTOR = 2
CANVAS_SIZE = Size(*(length * SUPERSAMPLING_FACTOR for length in IMAGE_SIZE))

MARGIN = 150
GRID_SPACING = 50
STOP_RADIUS = 52
LINE_WIDTH = 14
DOT_SPACING = 30

LAND_COLOR = "#EEE5D4"
GRID_COLOR = "#D6C8B2"
SURFACE_COLOR = "#FDF9F2"
TEXT_COLOR = "#2F2822"
MUTED_TEXT_COLOR = "#66594B"
PRIMARY_COLOR = "#94501F"

STOP_FONT = ImageFont.load_default(STOP_RADIUS)


def render_preview_image(course: CourseContent) -> bytes:
    outline = project_outline(course, CANVAS_SIZE, MARGIN)
    canvas = _render_background().copy()
    draw = ImageDraw.Draw(canvas)
    for leg in outline.legs:
        _draw_leg(draw, leg)
    for stop in reversed(outline.stops):
        fill_color = PRIMARY_COLOR if stop.is_library else TEXT_COLOR
        draw.circle(stop.point, STOP_RADIUS, fill_color, SURFACE_COLOR, width=8)
        draw.text(stop.point, str(stop.number), SURFACE_COLOR, STOP_FONT, "mm", stroke_width=1)

    output = io.BytesIO()
    # A palette makes the stored file smaller and faster to encode.
    image = canvas.reduce(SUPERSAMPLING_FACTOR).quantize(method=Image.Quantize.FASTOCTREE)
    image.save(output, "PNG")
    return output.getvalue()


@cache
def _render_background() -> Image.Image:
    width, height = CANVAS_SIZE
    canvas = Image.new("RGB", CANVAS_SIZE, LAND_COLOR)
    draw = ImageDraw.Draw(canvas)
    for grid_point in product(*(range(25, length, GRID_SPACING) for length in CANVAS_SIZE)):
        draw.circle(grid_point, 3, GRID_COLOR)
    draw.text((48, height - 44), "Chaekgil", PRIMARY_COLOR, STOP_FONT, "ls", stroke_width=1)
    credit = "© OpenStreetMap contributors"
    draw.text((width - 48, height - 44), credit, MUTED_TEXT_COLOR, ImageFont.load_default(28), "rs")
    return canvas


def _draw_leg(draw: ImageDraw.ImageDraw, leg: OutlineLeg) -> None:
    if not leg.is_estimated:
        draw.line(leg.points, PRIMARY_COLOR, LINE_WIDTH)
        for joint in leg.points:
            draw.circle(joint, (LINE_WIDTH - 1) / 2, PRIMARY_COLOR)
        return
    start, end = leg.points
    dot_count = math.ceil(math.dist(start, end) / DOT_SPACING)
    for index in range(dot_count):
        draw.circle(_interpolate(start, end, index / dot_count), LINE_WIDTH / 2, PRIMARY_COLOR)


def _interpolate(start: Point, end: Point, fraction: float) -> Point:
    return start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction
