"""Int8 products with frozen matrices, which shorten a training step on an AVX2 processor.

PyTorch 2.13 deprecates quantised tensors, so an upgrade may have to replace `_pack_matrix`.
"""

from collections.abc import Callable

import torch
from torch import Tensor
from torch.ao.nn.quantized import dynamic


class QuantizedMatrix:
    def __init__(self, matrix: Tensor) -> None:
        self._forward = _pack_matrix(matrix)
        self._backward = _pack_matrix(matrix.T.contiguous())

    def multiply_inputs(self, inputs: Tensor) -> Tensor:
        return _multiply_rows(self._forward, inputs)

    def multiply_gradients(self, gradients: Tensor) -> Tensor:
        return _multiply_rows(self._backward, gradients)


class _ProductContext(torch.autograd.function.FunctionCtx):
    matrix: QuantizedMatrix


class _QuantizedProduct(torch.autograd.Function):
    """`inputs @ matrix.T`, differentiable with respect to `inputs`."""

    @staticmethod
    def forward(context: _ProductContext, inputs: Tensor, matrix: QuantizedMatrix) -> Tensor:
        context.matrix = matrix
        return matrix.multiply_inputs(inputs)

    @staticmethod
    def backward(context: _ProductContext, gradients: Tensor) -> tuple[Tensor, None]:
        return context.matrix.multiply_gradients(gradients), None


apply_quantized_matrix: Callable[[Tensor, QuantizedMatrix], Tensor] = _QuantizedProduct.apply


def _pack_matrix(matrix: Tensor) -> dynamic.Linear:
    output_width, input_width = matrix.shape
    scales = matrix.abs().amax(dim=1) / 127
    zero_points = torch.zeros(output_width, dtype=torch.long)
    linear = dynamic.Linear(input_width, output_width, bias_=False)
    linear.set_weight_bias(
        torch.quantize_per_channel(matrix, scales, zero_points, 0, torch.qint8), None
    )
    return linear


def _multiply_rows(linear: dynamic.Linear, rows: Tensor) -> Tensor:
    # The kernel has one input scale per call, which would round rows of small values to zero.
    scales = rows.abs().amax(dim=1, keepdim=True).clamp_(min=torch.finfo(rows.dtype).tiny)
    outputs: Tensor = linear(rows / scales)
    return outputs.mul_(scales)
