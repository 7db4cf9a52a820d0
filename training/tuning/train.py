"""Train the adapter for --budget-minutes in all, resuming from the run directory's checkpoint."""

import logging
import signal
import statistics
import threading
import time
from argparse import ArgumentParser
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import torch

from tuning.adapter import create_adapter, load_adapter
from tuning.checkpoint import (
    CHECKPOINT_NAME,
    Checkpoint,
    Progress,
    load_checkpoint,
    save_checkpoint,
)
from tuning.data import read_datasets, read_evaluation_texts
from tuning.export import export_adapter
from tuning.model import BaseModel, load_base_model, quantize_model
from tuning.overlap import OverlapIndex
from tuning.paths import EVALUATION_PATH, add_model_option, add_run_option
from tuning.sampler import Sampler, select_training_rows
from tuning.workers import StepResult, WorkerPool

SNAPSHOT_NAME = "translation.safetensors"
CHECKPOINT_INTERVAL_SECONDS = 180
DECAY_SHARE = 0.6

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Options:
    model_directory: Path
    initial_adapter: Path | None
    run_directory: Path
    budget_minutes: float
    peak_learning_rate: float
    worker_count: int


def compute_learning_rate(peak_learning_rate: float, elapsed_share: float) -> float:
    """Constant, then linear to zero over the last DECAY_SHARE of the time budget."""
    return peak_learning_rate * max(0, min(1, (1 - elapsed_share) / DECAY_SHARE))


def load_or_create_checkpoint(
    model: BaseModel, run_directory: Path, initial_adapter: Path | None = None
) -> Checkpoint:
    if (run_directory / CHECKPOINT_NAME).exists():
        return load_checkpoint(run_directory)
    run_directory.mkdir(parents=True, exist_ok=True)
    progress = Progress(elapsed_seconds=0, cpu_seconds=0, step_count=0, example_counts=Counter())
    adapter = load_adapter(model, initial_adapter) if initial_adapter else create_adapter(model)
    return Checkpoint(
        adapter=adapter, optimizer_states={}, progress=progress, seen_counts=Counter()
    )


class Trainer:
    def __init__(self, options: Options) -> None:
        model = quantize_model(load_base_model(options.model_directory))
        self._options = options
        self._checkpoint = load_or_create_checkpoint(
            model, options.run_directory, options.initial_adapter
        )
        self._progress = self._checkpoint["progress"]
        self._pool = WorkerPool(
            model, self._checkpoint["adapter"], self._checkpoint["optimizer_states"]
        )
        self._start_time = time.monotonic() - self._progress["elapsed_seconds"]
        self._stop_event = threading.Event()
        self._evaluation_index = OverlapIndex(read_evaluation_texts(EVALUATION_PATH))
        self._datasets = read_datasets()
        self._sampler = self._create_sampler()

    def run_training(self) -> None:
        self._pool.start_workers(self._options.worker_count)
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, lambda *_: self._stop_event.set())
        for _ in range(2 * self._options.worker_count):
            self._submit_batch()
        while not self._is_finished():
            mean_loss = self._run_interval()
            self._save_run()
            logger.info("loss=%.3f %s", mean_loss, format_progress(self._progress))
            self._reload_datasets()
        logger.info("Stopped at %.0f%% of the time budget", 100 * self._get_elapsed_share())

    def _run_interval(self) -> float:
        """Train until the next checkpoint is due, and return the mean loss."""
        end_time = time.monotonic() + CHECKPOINT_INTERVAL_SECONDS
        losses = []
        while True:
            result = self._pool.wait_for_result()
            self._submit_batch()
            self._record_step(result)
            losses.append(result.loss)
            if time.monotonic() >= end_time or self._is_finished():
                return statistics.fmean(losses)

    def _get_elapsed_share(self) -> float:
        return (time.monotonic() - self._start_time) / (60 * self._options.budget_minutes)

    def _is_finished(self) -> bool:
        return self._stop_event.is_set() or self._get_elapsed_share() >= 1

    def _submit_batch(self) -> None:
        learning_rate = compute_learning_rate(
            self._options.peak_learning_rate, self._get_elapsed_share()
        )
        self._pool.submit_batch(self._sampler.sample_batch(), learning_rate)

    def _record_step(self, result: StepResult) -> None:
        self._progress["elapsed_seconds"] = time.monotonic() - self._start_time
        self._progress["cpu_seconds"] += result.cpu_seconds
        self._progress["step_count"] += 1
        self._progress["example_counts"][str(result.batch.direction)] += len(result.batch.pairs)

    def _save_run(self) -> None:
        self._checkpoint["optimizer_states"] = self._pool.capture_state()
        save_checkpoint(self._checkpoint, self._options.run_directory)
        export_adapter(self._checkpoint["adapter"], self._options.run_directory / SNAPSHOT_NAME)

    def _reload_datasets(self) -> None:
        datasets = read_datasets()
        if datasets != self._datasets:
            self._datasets = datasets
            self._sampler = self._create_sampler()

    def _create_sampler(self) -> Sampler:
        datasets = select_training_rows(self._datasets, self._evaluation_index)
        logger.info("row_counts=%s", {dataset: len(rows) for dataset, rows in datasets.items()})
        return Sampler(datasets, self._checkpoint["seen_counts"])


def format_progress(progress: Progress) -> str:
    return (
        f"minutes={progress['elapsed_seconds'] / 60:.1f} "
        f"cpu_minutes={progress['cpu_seconds'] / 60:.1f} "
        f"steps={progress['step_count']} examples={dict(progress['example_counts'].most_common())}"
    )


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    add_model_option(parser)
    add_run_option(parser)
    parser.add_argument("--initial-adapter", type=Path, help="an exported adapter to start from")
    parser.add_argument("--budget-minutes", type=float, default=240)
    parser.add_argument("--peak-learning-rate", type=float, default=0.001)
    parser.add_argument("--worker-count", type=int, default=4)
    options = Options(**vars(parser.parse_args()))
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s", datefmt="%X")
    torch.set_num_threads(1)
    Trainer(options).run_training()


if __name__ == "__main__":
    main()
