"""Generates photo-degraded lines in the fonts of one split.

The training split is written as one array of concatenated lines. The tuning and test splits are
written as dark-on-light PNG crops with a labels.json, for evaluateCommand.ts.
"""

import json
from argparse import ArgumentParser
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from random import Random

import numpy as np
from PIL import ImageOps, features

from degrade import degrade_sample, scale_to_height
from fonts import FAMILY_PATTERNS, LATIN_PATTERNS, find_families, load_font, load_subsets
from labels import INPUT_HEIGHT, OUTSIDE_CLASS
from render import Sample, render_clutter, render_tokens
from text import TextGenerator

CLUTTER_SHARE = 0.06
FALLBACK_FONT_PATH = "usr/share/fonts/truetype/dejavu/DejaVuSans.ttf"
CROP_TEXT_HEIGHT = 40
CROP_PADDING = 4


@dataclass(frozen=True)
class Line:
    sample: Sample
    family: str
    numbers: list[str]
    """The Arabic-Indic numbers from left to right."""


def find_number_spans(sample: Sample) -> list[list[int]]:
    is_inside = np.pad(sample.column_classes != OUTSIDE_CLASS, 1)
    return np.flatnonzero(np.diff(is_inside)).reshape(-1, 2).tolist()


def generate_lines(assets_directory: Path, split: str, random: Random) -> Iterator[Line]:
    families = find_families(assets_directory, FAMILY_PATTERNS[split])
    latin_families = find_families(assets_directory, LATIN_PATTERNS)
    fallback_font = load_font(assets_directory / FALLBACK_FONT_PATH)
    text_generator = TextGenerator(assets_directory, random)
    while True:
        if random.random() < CLUTTER_SHARE:
            yield Line(degrade_sample(render_clutter(random), random), "No text", [])
            continue
        family = random.choice(families)
        arabic_font, latin_font = load_subsets(random.choice(family))
        fonts = [arabic_font, latin_font, fallback_font]
        if split == "train" and random.random() < 0.5:
            other_latin_font = load_font(random.choice(random.choice(latin_families)))
            fonts.insert(0, other_latin_font)
        tokens = text_generator.create_line()
        sample = degrade_sample(render_tokens(tokens, fonts, random), random)
        numbers = [token.text for token in reversed(tokens) if token.is_arabic_indic_number]
        yield Line(sample, load_font(family[0]).face.getname()[0], numbers)


def write_training_data(lines: Iterable[Line], output_path: Path, random: Random) -> None:
    columns: list[np.ndarray] = []
    column_classes: list[np.ndarray] = []
    for line in lines:
        height = random.randint(INPUT_HEIGHT - 6, INPUT_HEIGHT)
        sample = scale_to_height(line.sample, height)
        top, gap_width = random.randint(0, INPUT_HEIGHT - height), random.choice([16, 20, 28, 56])
        padding = ((0, gap_width), (top, INPUT_HEIGHT - height - top))
        columns.append(np.pad(np.asarray(sample.ink).T, padding))
        column_classes.append(np.pad(sample.column_classes, (0, gap_width)))
    np.savez(output_path, columns=np.concatenate(columns), classes=np.concatenate(column_classes))


def write_crops(lines: Iterable[Line], output_directory: Path) -> None:
    records = []
    for index, line in enumerate(lines):
        sample = scale_to_height(line.sample, CROP_TEXT_HEIGHT)
        crop = ImageOps.invert(ImageOps.expand(sample.ink, (0, CROP_PADDING)))
        crop.save(output_directory / f"{index}.png")
        numbers = [
            {"left": left, "right": right, "text": text}
            for (left, right), text in zip(find_number_spans(sample), line.numbers, strict=True)
        ]
        records.append({"file": f"{index}.png", "family": line.family, "numbers": numbers})
    (output_directory / "labels.json").write_text(json.dumps(records))


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("split", choices=FAMILY_PATTERNS)
    parser.add_argument("assets_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--line-count", type=int, required=True)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()
    if not features.check("raqm"):
        raise SystemExit("Pillow is built without raqm and cannot shape Arabic text.")

    random = Random(f"{arguments.split}-{arguments.seed}")
    all_lines = generate_lines(arguments.assets_directory, arguments.split, random)
    lines = islice(all_lines, arguments.line_count)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    if arguments.split == "train":
        write_training_data(lines, arguments.output_directory / f"{arguments.seed}.npz", random)
    else:
        write_crops(lines, arguments.output_directory)


if __name__ == "__main__":
    main()
