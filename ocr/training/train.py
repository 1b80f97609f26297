"""Trains the column classifier on the output of generate.py and writes its weights as JSON."""

import json
from argparse import ArgumentParser
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from labels import INPUT_HEIGHT
from network import ColumnClassifier, export_model

BATCH_SIZE = 8
WINDOW_WIDTH = 640
# Columns at the ends of a window lack context and are excluded from the loss.
WINDOW_MARGIN = 16
MAX_LEARNING_RATE = 5e-3
WEIGHT_DECAY = 0.05
# Inference skips zero activations, so a sparser network is faster.
DENSITY_PENALTY = 0.08
WARP_CELL_SIZE = 8
WARP_DEVIATION_PIXELS = 0.6
LOG_INTERVAL = 1000


def load_training_data(data_directory: Path) -> tuple[Tensor, Tensor]:
    archives = [np.load(path) for path in sorted(data_directory.glob("*.npz"))]
    columns = np.concatenate([archive["columns"] for archive in archives])
    classes = np.concatenate([archive["classes"] for archive in archives])
    return torch.from_numpy(columns), torch.from_numpy(classes)


def warp_randomly(ink: Tensor) -> Tensor:
    """Applies an elastic distortion, which varies glyph shapes beyond the available fonts."""
    coarse_shifts = torch.randn(
        1, 2, INPUT_HEIGHT // WARP_CELL_SIZE, WINDOW_WIDTH // WARP_CELL_SIZE
    )
    shifts = functional.interpolate(coarse_shifts, ink.shape[2:], mode="bilinear")
    pixel_size = torch.tensor([2 / WINDOW_WIDTH, 2 / INPUT_HEIGHT])
    identity = functional.affine_grid(torch.eye(2, 3)[None], [1, *ink.shape[1:]], False)
    grid = identity + shifts.permute(0, 2, 3, 1) * pixel_size * WARP_DEVIATION_PIXELS
    return functional.grid_sample(ink.transpose(0, 1), grid, align_corners=False).transpose(0, 1)


def sample_batch(columns: Tensor, classes: Tensor) -> tuple[Tensor, Tensor]:
    starts = torch.randint(len(columns) - WINDOW_WIDTH, (BATCH_SIZE,)).tolist()
    windows = [slice(start, start + WINDOW_WIDTH) for start in starts]
    ink = torch.stack([columns[window].T for window in windows])[:, None] / 255
    return warp_randomly(ink), torch.stack([classes[window] for window in windows]).long()


def estimate_density(features: Tensor) -> Tensor:
    """Returns a differentiable estimate of the nonzero fraction: the Hoyer-square measure."""
    channels = features.transpose(0, 1).flatten(1)
    return (channels.mean(dim=1).square() / (channels.square().mean(dim=1) + 1e-4)).mean()


def train_model(columns: Tensor, classes: Tensor, step_count: int, output_path: Path) -> None:
    model = ColumnClassifier().to(memory_format=torch.channels_last)
    optimizer = torch.optim.AdamW(model.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, MAX_LEARNING_RATE, step_count, pct_start=0.05, anneal_strategy="linear"
    )
    scored_columns = slice(WINDOW_MARGIN, -WINDOW_MARGIN)
    loss_sum = 0.0
    for step in range(1, step_count + 1):
        ink, targets = sample_batch(columns, classes)
        logits, activations = model(ink)
        loss = functional.cross_entropy(
            logits[:, scored_columns].flatten(0, 1), targets[:, scored_columns].flatten()
        )
        density = torch.stack([estimate_density(features[:1]) for features in activations]).mean()
        optimizer.zero_grad()
        (loss + DENSITY_PENALTY * density).backward()
        optimizer.step()
        schedule.step()
        loss_sum += loss.item()
        if step % LOG_INTERVAL == 0:
            print(
                f"step={step} loss={loss_sum / LOG_INTERVAL:.4f} density={density:.2f}", flush=True
            )
            loss_sum = 0.0
        if step % LOG_INTERVAL == 0 or step == step_count:
            output_path.write_text(json.dumps(export_model(model), ensure_ascii=False), "utf-8")


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--step-count", type=int, required=True)
    parser.add_argument("--seed", type=int, default=1)
    arguments = parser.parse_args()

    torch.manual_seed(arguments.seed)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    columns, classes = load_training_data(arguments.data_directory)
    train_model(columns, classes, arguments.step_count, arguments.output_path)


if __name__ == "__main__":
    main()
