"""Draws tokens and clutter as ink coverage, with the class of every column."""

from dataclasses import dataclass
from functools import lru_cache
from random import Random

import numpy as np
from PIL import Image, ImageDraw

from fonts import FONT_SIZE, Font
from labels import GAP_CLASS, OUTSIDE_CLASS, get_class
from text import Token

CANVAS_HEIGHT = 3 * FONT_SIZE
BASELINE = round(1.8 * FONT_SIZE)
CANVAS_MARGIN = FONT_SIZE
CENTER_WIDTH_RATIO = 0.5


@dataclass(frozen=True)
class Sample:
    ink: Image.Image
    """0 is paper and 255 is ink."""
    column_classes: np.ndarray


@dataclass(frozen=True)
class Bitmap:
    pixels: np.ndarray
    left_bearing: int
    advance: float


@lru_cache(maxsize=20_000)
def rasterize_text(text: str, font: Font) -> Bitmap:
    advance = font.face.getlength(text)
    image = Image.new("L", (round(advance) + 2 * CANVAS_MARGIN, CANVAS_HEIGHT))
    ImageDraw.Draw(image).text((CANVAS_MARGIN, BASELINE), text, 255, font.face, anchor="ls")
    left, _, right, _ = image.getbbox() or (CANVAS_MARGIN, 0, CANVAS_MARGIN + 1, 0)
    return Bitmap(np.asarray(image)[:, left:right].copy(), left - CANVAS_MARGIN, advance)


def select_bitmap(text: str, fonts: list[Font]) -> Bitmap:
    """Uses the first of `fonts` that has every character of `text`, or else the last."""
    font = next((font for font in fonts if font.characters.issuperset(text)), fonts[-1])
    return rasterize_text(text, font)


def render_tokens(tokens: list[Token], fonts: list[Font], random: Random) -> Sample:
    """Draws `tokens` from right to left. Numbers are drawn character by character to label them."""
    space_width = FONT_SIZE * random.uniform(0.18, 0.42)
    tracking = FONT_SIZE * random.uniform(-0.02, 0.04)
    # Proportional figures are simulated by setting each digit at a fixed distance from the last.
    proportional_gap = FONT_SIZE * random.uniform(0.02, 0.15) if random.random() < 0.35 else None

    canvas_width = 2 * FONT_SIZE * sum(len(token.text) + 1 for token in tokens) + CANVAS_MARGIN
    canvas = np.zeros((CANVAS_HEIGHT, canvas_width), np.uint8)
    column_classes = np.full(canvas_width, OUTSIDE_CLASS, np.uint8)
    pen_x = float(CANVAS_MARGIN)

    def draw_bitmap(bitmap: Bitmap) -> tuple[int, int]:
        nonlocal pen_x
        left = round(pen_x + bitmap.left_bearing)
        right = left + bitmap.pixels.shape[1]
        np.maximum(canvas[:, left:right], bitmap.pixels, out=canvas[:, left:right])
        pen_x += bitmap.advance + tracking
        return left, right

    def draw_number(number: str) -> None:
        previous_right = canvas_width
        for character in number:
            bitmap = select_bitmap(character, fonts)
            if proportional_gap is not None:
                advance = bitmap.pixels.shape[1] + proportional_gap
                bitmap = Bitmap(bitmap.pixels, round(proportional_gap / 2), advance)
            left, right = draw_bitmap(bitmap)
            center_width = min(right - left, CENTER_WIDTH_RATIO * bitmap.advance)
            inset = round((right - left - center_width) / 2)
            column_classes[min(previous_right, left - 1) : right + 1] = GAP_CLASS
            column_classes[left + inset : right - inset] = get_class(character)
            previous_right = right

    for token in reversed(tokens):
        if token.is_arabic_indic_number:
            draw_number(token.text)
        else:
            draw_bitmap(select_bitmap(token.text, fonts))
        if token.is_attached:
            pen_x += FONT_SIZE * random.uniform(0, 0.06)
        else:
            pen_x += space_width * (random.uniform(1, 3) if random.random() < 0.1 else 1)

    image = Image.fromarray(canvas[:, : round(pen_x) + CANVAS_MARGIN])
    left, top, right, bottom = image.getbbox() or (0, 0, *image.size)
    return Sample(image.crop((left, top, right, bottom)), column_classes[left:right])


def render_clutter(random: Random) -> Sample:
    """Draws texture or strokes, as in the candidates that line detection finds outside text."""
    width, height = random.randint(30, 200), 40
    if random.random() < 0.6:
        size = (max(2, width // random.randint(3, 14)), max(2, height // random.randint(3, 20)))
        noise = Image.frombytes("L", size, random.randbytes(size[0] * size[1]))
        threshold, gain = random.randint(90, 170), random.uniform(2, 8)
        image = noise.resize((width, height), Image.Resampling.BICUBIC).point(
            lambda value: min(255, max(0, round((value - threshold) * gain)))
        )
    else:
        image = Image.new("L", (width, height))
        draw = ImageDraw.Draw(image)
        for _ in range(random.randint(2, 7)):
            left, top = random.randrange(width), random.randint(-20, 20)
            box = (left, top, left + random.choice([2, 5, 20, 60]), top + random.randint(10, 70))
            shape = random.choice([draw.rectangle, draw.ellipse])
            shape(box, outline=random.randint(120, 255), width=random.randint(1, 7))
    return Sample(image, np.full(width, OUTSIDE_CLASS, np.uint8))
