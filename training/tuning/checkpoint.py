"""The state that a run needs in order to resume."""

from collections import Counter
from pathlib import Path
from typing import TypedDict

import torch
from torch import Tensor

from tuning.adapter import Adapter, Factors

CHECKPOINT_NAME = "checkpoint.pt"


class Progress(TypedDict):
    elapsed_seconds: float
    cpu_seconds: float
    step_count: int
    example_counts: Counter[str]


class Checkpoint(TypedDict):
    adapter: Adapter
    optimizer_states: dict[str, dict[str, Tensor]]
    progress: Progress
    seen_counts: Counter[str]


def save_checkpoint(checkpoint: Checkpoint, run_directory: Path) -> None:
    temporary_path = run_directory / f"{CHECKPOINT_NAME}.tmp"
    torch.save(checkpoint, temporary_path)
    temporary_path.replace(run_directory / CHECKPOINT_NAME)


def load_checkpoint(run_directory: Path) -> Checkpoint:
    with torch.serialization.safe_globals([Factors]):
        checkpoint: Checkpoint = torch.load(run_directory / CHECKPOINT_NAME)
    return checkpoint
