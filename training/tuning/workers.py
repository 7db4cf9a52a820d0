"""Single-thread worker processes that update the adapter asynchronously.

Threads that split one matrix product wait for the slowest of them, so their throughput collapses
when other programs compete for the cores. Independent processes do not wait for each other.
"""

import itertools
import multiprocessing
import queue
import signal
import time
from dataclasses import dataclass

import torch
from torch import Tensor

from tuning.adapter import Adapter, get_stack_names
from tuning.data import Pair
from tuning.model import BaseModel
from tuning.network import Network
from tuning.optimizer import StackOptimizer
from tuning.sampler import Batch

LABEL_SMOOTHING = 0.05
MICRO_BATCH_SIZE = 9
POLL_SECONDS = 5
# Forked workers share the frozen weights without copying them.
CONTEXT = multiprocessing.get_context("fork")


@dataclass(frozen=True)
class StepResult:
    batch: Batch
    loss: float
    cpu_seconds: float


def compute_gradients(
    network: Network, pairs: list[Pair], parameters: list[Tensor]
) -> tuple[float, list[Tensor]]:
    """Return the mean loss and its gradients. Sorted micro-batches limit memory and padding."""
    token_counts = {
        pair: len(network.target_tokenizer.encode_text(pair.target)) + 1 for pair in pairs
    }
    total_token_count = sum(token_counts[pair] for pair in pairs)
    mean_loss = 0.0
    totals = [torch.zeros_like(parameter) for parameter in parameters]
    sorted_pairs = sorted(pairs, key=lambda pair: token_counts[pair])
    for micro_batch in itertools.batched(sorted_pairs, MICRO_BATCH_SIZE):
        weight = sum(token_counts[pair] for pair in micro_batch) / total_token_count
        loss = weight * network.compute_loss(list(micro_batch), LABEL_SMOOTHING)
        mean_loss += loss.item()
        for total, gradient in zip(totals, torch.autograd.grad(loss, parameters), strict=True):
            total.add_(gradient)
    return mean_loss, totals


class WorkerPool:
    def __init__(
        self, model: BaseModel, adapter: Adapter, states: dict[str, dict[str, Tensor]]
    ) -> None:
        self._model = model
        self._adapter = adapter
        self._optimizers = {name: StackOptimizer(stack) for name, stack in adapter.items()}
        for name, state in states.items():
            for key, tensor in self._optimizers[name].get_shared_state().items():
                tensor.copy_(state[key])
        self._lock = CONTEXT.Lock()
        self._tasks: multiprocessing.Queue[tuple[Batch, float]] = CONTEXT.Queue()
        self._results: multiprocessing.Queue[StepResult] = CONTEXT.Queue()
        self._processes: list[multiprocessing.process.BaseProcess] = []

    def start_workers(self, worker_count: int) -> None:
        for _ in range(worker_count):
            process = CONTEXT.Process(target=self._run_worker, daemon=True)
            process.start()
            self._processes.append(process)

    def submit_batch(self, batch: Batch, learning_rate: float) -> None:
        self._tasks.put((batch, learning_rate))

    def wait_for_result(self) -> StepResult:
        while all(process.is_alive() for process in self._processes):
            try:
                return self._results.get(timeout=POLL_SECONDS)
            except queue.Empty:
                continue
        exit_codes = [process.exitcode for process in self._processes]
        raise RuntimeError(f"A worker process exited; exit_codes={exit_codes}")

    def capture_state(self) -> dict[str, dict[str, Tensor]]:
        """Update this process's adapter in place, and return a copy of the optimizer states."""
        states = {}
        with self._lock:
            for name, optimizer in self._optimizers.items():
                optimizer.refresh_local_parameters()
                states[name] = {
                    key: tensor.clone() for key, tensor in optimizer.get_shared_state().items()
                }
        return states

    def _run_worker(self) -> None:
        # Ctrl-C reaches the whole process group. The parent saves, then ends the workers.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        while True:
            self._results.put(self._run_step(*self._tasks.get()))

    def _run_step(self, batch: Batch, learning_rate: float) -> StepResult:
        start_time = time.process_time()
        encoder, decoder = (self._optimizers[name] for name in get_stack_names(batch.direction))
        with self._lock:
            encoder_parameters = encoder.refresh_local_parameters()
            parameters = encoder_parameters + decoder.refresh_local_parameters()
        for parameter in parameters:
            parameter.requires_grad_()
        network = Network(self._model, batch.direction, self._adapter)
        loss, gradients = compute_gradients(network, batch.pairs, parameters)
        with self._lock:
            encoder.apply_gradients(gradients[: len(encoder_parameters)], learning_rate)
            decoder.apply_gradients(gradients[len(encoder_parameters) :], learning_rate)
        return StepResult(batch, loss, time.process_time() - start_time)
