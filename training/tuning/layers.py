"""The operations that the encoder and the decoder have in common."""

from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from tuning.adapter import Factors
from tuning.model import LanguageModel
from tuning.packing import HEAD_WIDTH, Packing
from tuning.quantization import apply_quantized_matrix

MODEL_WIDTH = 640
NORM_EPSILON = 1e-6


class KeyValues(NamedTuple):
    keys: Tensor
    values: Tensor

    def select_sentences(self, selection: Tensor) -> "KeyValues":
        return KeyValues(self.keys[selection], self.values[selection])


type AttentionCache = dict[str, KeyValues]


class Layers:
    """One language's frozen `model` with the adapter's `factors`, keyed by tensor name."""

    def __init__(self, model: LanguageModel, factors: dict[str, Factors]) -> None:
        self.tensors = model.tensors
        self._quantized_matrices = model.quantized_matrices
        self._factors = factors

    def apply_matrix(self, name: str, inputs: Tensor) -> Tensor:
        if name in self._quantized_matrices:
            outputs = apply_quantized_matrix(inputs, self._quantized_matrices[name])
        else:
            outputs = functional.linear(inputs, self.tensors[name])
        if name in self._factors:
            down, up = self._factors[name]
            outputs.addmm_(functional.linear(inputs, down), up.T)
        return outputs

    def apply_norm(self, name: str, inputs: Tensor) -> Tensor:
        gains = self.tensors[name][0]
        return functional.rms_norm(inputs, [len(gains)], gains, NORM_EPSILON)

    def embed_tokens(self, sentences: list[list[int]]) -> Tensor:
        token_ids = torch.tensor([token_id for sentence in sentences for token_id in sentence])
        return self.apply_matrix(
            "emb_in_proj", self.tensors["token_emb"][token_ids] * MODEL_WIDTH**0.5
        )

    def project_heads(self, name: str, inputs: Tensor) -> Tensor:
        return self.apply_matrix(name, inputs).view(len(inputs), -1, HEAD_WIDTH)

    def project_normalized_heads(self, prefix: str, inputs: Tensor) -> Tensor:
        return self.apply_norm(f"{prefix}_norm", self.project_heads(f"{prefix}_proj", inputs))

    def apply_self_attention(
        self,
        name: str,
        inputs: Tensor,
        packing: Packing,
        *,
        is_causal: bool,
        cache: AttentionCache | None = None,
    ) -> Tensor:
        """With a `cache`, `inputs` is one position per sentence and is appended to the cache."""
        queries, keys = (
            packing.pad_heads(packing.rotate_heads(self.project_normalized_heads(prefix, inputs)))
            for prefix in (f"{name}.q", f"{name}.k")
        )
        values = packing.pad_heads(self.project_heads(f"{name}.v_proj", inputs))
        if cache is not None:
            if name in cache:
                keys = torch.cat([cache[name].keys, keys], dim=2)
                values = torch.cat([cache[name].values, values], dim=2)
            cache[name] = KeyValues(keys, values)
        context = functional.scaled_dot_product_attention(
            queries,
            keys,
            values,
            attn_mask=None if is_causal else packing.mask[:, None, None],
            is_causal=is_causal and cache is None,
            enable_gqa=True,
        )
        return self.apply_matrix(f"{name}.o_proj", packing.merge_heads(context))

    def apply_feed_forward(self, name: str, inputs: Tensor) -> Tensor:
        gates = functional.silu(self.apply_matrix(f"{name}.w_gate", inputs))
        hidden = gates * self.apply_matrix(f"{name}.w_up", inputs)
        return self.apply_matrix(f"{name}.w_down", hidden)

    def apply_bottleneck(self, name: str, inputs: Tensor) -> Tensor:
        """Apply the base model's frozen per-language module that follows each core layer."""
        hidden = self.apply_matrix(f"{name}.down", self.apply_norm(f"{name}.norm", inputs))
        return self.apply_matrix(f"{name}.up", functional.silu(hidden))
