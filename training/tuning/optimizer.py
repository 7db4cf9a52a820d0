"""AdamW on parameters and moments in shared memory, for use by forked worker processes."""

import torch
from torch import Tensor
from torch.nn.utils import clip_grad_norm_, parameters_to_vector, vector_to_parameters

from tuning.adapter import Factors, list_parameters

BETAS = (0.85, 0.99)
WEIGHT_DECAY = 0.05
MAX_GRADIENT_NORM = 1.0
WARMUP_STEP_COUNT = 20


class StackOptimizer:
    """Holds one stack's parameters as a flat vector. Callers serialise access with a lock."""

    def __init__(self, stack: dict[str, Factors]) -> None:
        self._local_parameters = list_parameters(stack)
        self._vector = parameters_to_vector(self._local_parameters).share_memory_()
        self._adam = torch.optim.AdamW(
            [self._vector], betas=BETAS, weight_decay=WEIGHT_DECAY, fused=True
        )
        # AdamW would create its state on the first step, privately in each worker.
        self._adam.state[self._vector] = {
            "step": torch.zeros(()).share_memory_(),
            "exp_avg": torch.zeros_like(self._vector).share_memory_(),
            "exp_avg_sq": torch.zeros_like(self._vector).share_memory_(),
        }

    def get_shared_state(self) -> dict[str, Tensor]:
        return {"parameters": self._vector, **self._adam.state[self._vector]}

    def refresh_local_parameters(self) -> list[Tensor]:
        """Copy the shared vector into this process's factors, and return them."""
        vector_to_parameters(self._vector.clone(), self._local_parameters)
        return self._local_parameters

    def apply_gradients(self, gradients: list[Tensor], learning_rate: float) -> None:
        step_count = float(self._adam.state[self._vector]["step"])
        self._adam.param_groups[0]["lr"] = learning_rate * min(
            1, (step_count + 1) / WARMUP_STEP_COUNT
        )
        self._vector.grad = torch.cat([gradient.flatten() for gradient in gradients])
        clip_grad_norm_(self._vector, MAX_GRADIENT_NORM)
        self._adam.step()
        self._adam.zero_grad()
