"""Turns a clean sample into what line detection crops from a photo."""

from io import BytesIO
from random import Random

import numpy as np
from PIL import Image, ImageDraw, ImageFilter, ImageOps

from render import Sample

MARGIN = 8


def resize_sample(sample: Sample, width: int, height: int) -> Sample:
    source_columns = ((np.arange(width) + 0.5) * sample.ink.width / width).astype(int)
    ink = sample.ink.resize((width, height), Image.Resampling.BILINEAR)
    return Sample(ink, sample.column_classes[source_columns])


def scale_to_height(sample: Sample, height: int, stretch: float = 1) -> Sample:
    width = round(sample.ink.width * stretch * height / sample.ink.height)
    return resize_sample(sample, max(1, width), height)


def distort_geometry(sample: Sample, random: Random) -> Sample:
    """Adds slant and residual skew, and crops the rows to the ink with a narrow margin."""
    ink = ImageOps.expand(sample.ink, MARGIN)
    slant = random.gauss(0, 0.07)
    skew = random.uniform(-1, 1) * min(0.1, MARGIN / ink.width)
    coefficients = (1, slant, -slant * ink.height / 2, skew, 1, -skew * ink.width / 2)
    ink = ink.transform(ink.size, Image.Transform.AFFINE, coefficients, Image.Resampling.BILINEAR)
    _, top, _, bottom = ink.getbbox() or (0, 0, *ink.size)
    return Sample(
        ink.crop((0, top - 1, ink.width, bottom + 1)), np.pad(sample.column_classes, MARGIN)
    )


def add_surroundings(sample: Sample, random: Random) -> Sample:
    """Adds a rule, or the edge of an adjacent line, above or below the text."""
    width, height = sample.ink.size
    extra_height = max(2, round(height * random.uniform(0.06, 0.25)))
    is_above = random.random() < 0.5
    ink = Image.new("L", (width, height + extra_height))
    if random.random() < 0.4:
        y = 0 if is_above else ink.height - 1
        ImageDraw.Draw(ink).line((0, y, width, y), 255, random.randint(1, 4))
    else:
        y = extra_height - height if is_above else height
        ink.paste(sample.ink, (random.randint(-width // 2, width // 2), y))
    ink.paste(255, (0, extra_height if is_above else 0), sample.ink)
    return Sample(ink, sample.column_classes)


def create_shading(width: int, height: int, random: Random) -> np.ndarray:
    """Returns smooth, faint patches, as a picture or a shadow behind the text leaves them."""
    size = (2 + 2 * width // height, 3)
    noise = Image.frombytes("L", size, random.randbytes(size[0] * size[1]))
    levels = np.asarray(noise.resize((width, height), Image.Resampling.BICUBIC)) / 255
    return levels**3 * random.uniform(0.2, 0.6)


def simulate_camera(sample: Sample, random: Random) -> Sample:
    """Applies limited resolution, blur, noise, JPEG compression and contrast stretching."""
    height = max(11, round(sample.ink.height * random.uniform(0.38, 1.1)))
    sample = scale_to_height(sample, height, stretch=random.uniform(0.72, 1.25))
    blurred = sample.ink.filter(ImageFilter.GaussianBlur(random.triangular(0.1, 1.1, 0.3)))
    # The exponent thickens or thins the strokes, as ink spread and overexposure do.
    coverage = (np.asarray(blurred, np.float32) / 255) ** random.uniform(0.65, 1.4)
    if random.random() < 0.12:
        coverage = np.maximum(coverage, create_shading(*sample.ink.size, random))
    noise = np.random.default_rng(random.getrandbits(32)).standard_normal(
        coverage.shape, np.float32
    )
    exposure = 40 + coverage * random.uniform(80, 200) + noise * random.uniform(0, 7)

    buffer = BytesIO()
    photo = Image.fromarray(exposure.clip(0, 255).astype(np.uint8))
    photo.save(buffer, "JPEG", quality=random.randint(40, 95))
    pixels = np.asarray(Image.open(buffer), np.float32)

    ink_level = max(60, 40 + (float(pixels.max()) - 40) * random.uniform(0.6, 1))
    paper_level = 40 + (ink_level - 40) * random.uniform(-0.05, 0.2)
    stretched = ((pixels - paper_level) * 255 / (ink_level - paper_level)).clip(0, 255)
    return Sample(Image.fromarray(stretched.astype(np.uint8)), sample.column_classes)


def degrade_sample(sample: Sample, random: Random) -> Sample:
    sample = distort_geometry(sample, random)
    if random.random() < 0.15:
        sample = add_surroundings(sample, random)
    return simulate_camera(sample, random)
