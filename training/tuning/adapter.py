"""Low-rank factors for each stack. A stack is one language's encoder or decoder."""

from pathlib import Path
from typing import NamedTuple

import torch
from safetensors.torch import load_file
from torch import Tensor

from tuning.data import Direction
from tuning.model import BaseModel

RANKS = {"kk": 16, "zh": 16, "en": 4, "ru": 4}
LAYER_PREFIXES = {"encoder": "enc_layers.", "decoder": "dec_layers."}
ADAPTED_SUFFIXES = ("w_gate", "w_up", "w_down", "v_proj", "o_proj", "cross_attn.q_proj")
# The bound of `down` is this gain / sqrt(rank * input width), which makes the size of the first
# updates independent of both.
INITIAL_GAIN = 8.0


class Factors(NamedTuple):
    """The adapted matrix is `base + up @ down`."""

    down: Tensor
    up: Tensor


# Stack name, then base tensor name.
type Adapter = dict[str, dict[str, Factors]]


def get_stack_names(direction: Direction) -> tuple[str, str]:
    return f"{direction.source}.encoder", f"{direction.target}.decoder"


def create_adapter(model: BaseModel) -> Adapter:
    """Return an adapter whose `up` factors are zero, so that it starts as the base model."""
    return {
        f"{language}.{role}": {
            name: _create_factors(matrix, rank)
            for name, matrix in model[language].tensors.items()
            if name.startswith(prefix) and name.endswith(ADAPTED_SUFFIXES)
        }
        for language, rank in RANKS.items()
        for role, prefix in LAYER_PREFIXES.items()
    }


def load_adapter(model: BaseModel, path: Path) -> Adapter:
    """Read an exported adapter, in the tensor order of `create_adapter`."""
    tensors = {name: tensor.float() for name, tensor in load_file(path).items()}
    return {
        stack_name: {
            name: Factors(tensors[f"{stack_name}.{name}.down"], tensors[f"{stack_name}.{name}.up"])
            for name in stack
        }
        for stack_name, stack in create_adapter(model).items()
    }


def scale_adapter(adapter: Adapter, scale: float) -> Adapter:
    return {
        stack_name: {name: Factors(down, up * scale) for name, (down, up) in stack.items()}
        for stack_name, stack in adapter.items()
    }


def list_parameters(stack: dict[str, Factors]) -> list[Tensor]:
    return [tensor for factors in stack.values() for tensor in factors]


def _create_factors(matrix: Tensor, rank: int) -> Factors:
    output_width, input_width = matrix.shape
    bound = INITIAL_GAIN / (rank * input_width) ** 0.5
    return Factors(
        torch.empty(rank, input_width).uniform_(-bound, bound), torch.zeros(output_width, rank)
    )
