"""Sample photos: flat silhouettes under a gradient sky, like the app's cover illustrations."""

import math
from dataclasses import dataclass
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageOps

# Drawn at twice the output size, because ImageDraw does not antialias.
WIDTH, HEIGHT = 1600, 1200


@dataclass(frozen=True)
class Palette:
    sky_top: str
    sky_middle: str
    horizon: str
    light: str
    far: str
    middle: str
    near: str


PALETTES = [
    Palette("#1B2B57", "#C8607A", "#FFC06B", "#FFE9B8", "#6B4A78", "#27345F", "#0D1530"),
    Palette("#0E3B43", "#3E8E87", "#CFE8C4", "#FFF6D8", "#4E9488", "#24655F", "#0B2B2E"),
    Palette("#150F3A", "#5A2B8C", "#F0558F", "#FFC2CF", "#7A2F86", "#3A1B63", "#120C2E"),
    Palette("#7A2A1E", "#E2683A", "#FFD08A", "#FFF3CF", "#D9733F", "#9C3D22", "#3F150F"),
    Palette("#060B22", "#16306B", "#4F86C6", "#F2F1EC", "#2C5494", "#162E5E", "#060C1F"),
    Palette("#3F6FA8", "#A9C6DD", "#FCE3C4", "#FFFFFF", "#8AA6C4", "#51719A", "#1C2C47"),
    Palette("#3B2A4D", "#B0727F", "#F7D08A", "#FFF1C9", "#96735F", "#56503F", "#1F2018"),
]


@dataclass(frozen=True)
class Canvas:
    draw: ImageDraw.ImageDraw
    palette: Palette
    random: Random


def _draw_hill(canvas: Canvas, top: int, amplitude: int, color: str) -> None:
    phase, wavelength = canvas.random.uniform(0, math.tau), canvas.random.randint(220, 340)
    outline = [
        (x, top + amplitude * math.sin(phase + x / wavelength)) for x in range(0, WIDTH + 1, 16)
    ]
    canvas.draw.polygon([*outline, (WIDTH, HEIGHT), (0, HEIGHT)], color)


def _draw_person(canvas: Canvas, x: int, top: int) -> None:
    draw, color = canvas.draw, canvas.palette.near
    draw.circle((x, top + 30), 30, color)
    draw.rounded_rectangle((x - 44, top + 64, x + 44, top + 220), 30, color)
    for side in (-1, 1):
        draw.line((x + side * 20, top + 190, x + side * 32, top + 400), color, 34)


def _draw_tripod(canvas: Canvas, x: int, top: int) -> None:
    canvas.draw.line((x, top, x, 1040), canvas.palette.near, 12)
    canvas.draw.line((x - 95, 1040, x, 820, x + 95, 1040), canvas.palette.near, 11)


def _draw_camera_crew(canvas: Canvas) -> None:
    draw, palette = canvas.draw, canvas.palette
    _draw_hill(canvas, 860, 36, palette.far)
    _draw_hill(canvas, 1000, 10, palette.near)
    _draw_tripod(canvas, 700, 760)
    draw.rounded_rectangle((630, 690, 780, 780), 12, palette.near)
    draw.polygon([(775, 735), (850, 690), (850, 780)], palette.near)
    for x in (668, 744):
        draw.circle((x, 655), 40, palette.near)
    _draw_person(canvas, 540, 640)
    draw.line((560, 730, 610, 790, 670, 770), palette.near, 24, "curve")
    _draw_person(canvas, 1200, 640)
    draw.line((1290, 700, 930, 440), palette.near, 9)
    draw.line((1176, 730, 1130, 680, 1150, 600), palette.near, 24, "curve")
    draw.line((1224, 730, 1270, 750, 1276, 690), palette.near, 24, "curve")
    draw.rounded_rectangle((870, 425, 980, 470), 22, palette.near)


def _draw_lighting_setup(canvas: Canvas) -> None:
    draw, palette = canvas.draw, canvas.palette
    _draw_hill(canvas, 760, 60, palette.far)
    _draw_hill(canvas, 880, 40, palette.middle)
    draw.polygon([(470, 440), (WIDTH, 560), (WIDTH, 1180), (470, 530)], f"{palette.light}55")
    _draw_hill(canvas, 1010, 10, palette.near)
    _draw_tripod(canvas, 400, 520)
    draw.rounded_rectangle((330, 425, 470, 545), 26, palette.near)
    draw.line((530, 390, 465, 432, 465, 540, 520, 600), palette.near, 12)
    draw.ellipse((456, 438, 490, 534), palette.light)
    _draw_person(canvas, 1040, 660)
    _draw_person(canvas, 1170, 690)


def _draw_coast(canvas: Canvas) -> None:
    draw, palette = canvas.draw, canvas.palette
    draw.rectangle((0, 790, WIDTH, HEIGHT), palette.middle)
    for y in range(830, 1100, 44):
        x = canvas.random.randint(200, 520)
        draw.line((x, y, x + canvas.random.randint(90, 280), y), f"{palette.horizon}99", 9)
    draw.polygon([(1110, 385), (0, 180), (0, 520)], f"{palette.light}33")
    cliff = [(720, HEIGHT), (900, 830), (1010, 745), (1290, 720), (WIDTH, 800), (WIDTH, HEIGHT)]
    draw.polygon(cliff, palette.near)
    draw.polygon([(1060, 760), (1078, 350), (1110, 305), (1142, 350), (1160, 760)], palette.near)
    draw.rectangle((1086, 362, 1134, 410), palette.light)


def _draw_city(canvas: Canvas) -> None:
    draw, palette, random = canvas.draw, canvas.palette, canvas.random
    for x in range(0, WIDTH, 130):
        draw.rectangle((x, random.randint(600, 820), x + 130, HEIGHT), palette.far)
    for x in range(-60, WIDTH, 190):
        top = random.randint(560, 980)
        draw.rectangle((x, top, x + 190, HEIGHT), palette.near)
        for y in range(top + 50, HEIGHT - 120, 85):
            left = x + random.choice([30, 80, 130])
            draw.rectangle((left, y, left + 28, y + 30), "#FFD47E")


def _draw_mountains(canvas: Canvas) -> None:
    palette, random = canvas.palette, canvas.random
    for base, color in [(780, palette.far), (940, palette.middle), (1120, palette.near)]:
        outline = [
            (x + random.randint(-70, 70), base - index % 2 * random.randint(110, 280))
            for index, x in enumerate(range(random.randint(-500, -100), WIDTH + 400, 250))
        ]
        canvas.draw.polygon([*outline, (WIDTH, HEIGHT), (0, HEIGHT)], color)


def _draw_forest(canvas: Canvas) -> None:
    palette, random = canvas.palette, canvas.random
    _draw_hill(canvas, 740, 60, palette.far)
    for base, spacing, color in [(920, 130, palette.middle), (1100, 290, palette.near)]:
        _draw_hill(canvas, base - 20, 16, color)
        for x in range(random.randint(0, 90), WIDTH, spacing):
            size = spacing * random.uniform(0.32, 0.52)
            for tier in range(3):
                y, radius = base - tier * size * 0.8, size * (1 - tier * 0.22)
                canvas.draw.polygon([(x - radius, y), (x, y - size * 1.6), (x + radius, y)], color)


# The two lengths are coprime, so 42 consecutive indexes give 42 different combinations.
SCENES = [
    _draw_lighting_setup,
    _draw_mountains,
    _draw_city,
    _draw_camera_crew,
    _draw_coast,
    _draw_forest,
]


def render_image(index: int) -> bytes:
    """Return an 800 × 600 JPEG, always the same for one `index`."""
    palette, random = PALETTES[index % len(PALETTES)], Random(index)
    sky_column = ImageOps.colorize(
        Image.linear_gradient("L").resize((1, HEIGHT)),
        black=palette.sky_top,
        mid=palette.sky_middle,
        white=palette.horizon,
        midpoint=90,
        whitepoint=180,
    )
    image = sky_column.resize((WIDTH, HEIGHT), Image.Resampling.NEAREST)
    draw = ImageDraw.Draw(image, "RGBA")
    sun_center = (random.randint(640, 940), random.randint(300, 620))
    draw.circle(sun_center, random.randint(80, 170), palette.light)
    SCENES[index % len(SCENES)](Canvas(draw, palette, random))
    output = BytesIO()
    image.reduce(2).save(output, "JPEG", quality=92)
    return output.getvalue()
