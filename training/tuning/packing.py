"""Packed batches: the tokens of all sentences in one matrix, so that projections skip padding."""

import torch
from torch import Tensor

HEAD_WIDTH = 64
ROTARY_FREQUENCIES = 10000.0 ** (-torch.arange(0, HEAD_WIDTH, 2) / HEAD_WIDTH)


class Packing:
    """Maps between packed [token, head, 64] and padded [sentence, head, position, 64] tensors."""

    def __init__(self, lengths: list[int], first_position: int = 0) -> None:
        self.mask = torch.arange(max(lengths)) < torch.tensor(lengths)[:, None]
        self._indices = self.mask.flatten().nonzero()[:, 0]
        positions = self._indices % max(lengths) + first_position
        angles = positions[:, None, None] * ROTARY_FREQUENCIES
        self._cosines = torch.cat([angles.cos(), angles.cos()], dim=-1)
        self._signed_sines = torch.cat([-angles.sin(), angles.sin()], dim=-1)

    def rotate_heads(self, packed: Tensor) -> Tensor:
        return packed * self._cosines + packed.roll(HEAD_WIDTH // 2, -1) * self._signed_sines

    def pad_heads(self, packed: Tensor) -> Tensor:
        padded = packed.new_zeros(self.mask.numel(), *packed.shape[1:])
        padded.index_copy_(0, self._indices, packed)
        return padded.view(*self.mask.shape, -1, HEAD_WIDTH).transpose(1, 2)

    def merge_heads(self, padded: Tensor) -> Tensor:
        """Return the packed [token, head * 64] rows of `padded`."""
        return padded.transpose(1, 2).reshape(self.mask.numel(), -1).index_select(0, self._indices)
