"""Reader for the translation model's TTPACK03 weight files."""

import gzip
import io
import struct
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor

SIGNATURE = b"TTPACK03"
GROUP_SIZE = 64
# Four 32-bit and twelve 16-bit dimensions, which are the same in every file.
DIMENSIONS_BYTE_COUNT = 40
HALF_PRECISION, FOUR_BIT, THREE_BIT, TWO_BIT = 1, 3, 4, 5

type Bytes = NDArray[np.uint8]
type Floats = NDArray[np.float32]


@dataclass(frozen=True)
class Piece:
    text: str
    score: float


@dataclass(frozen=True)
class WeightFile:
    pieces: list[Piece]
    tensors: dict[str, Tensor]


def read_weight_file(path: Path) -> WeightFile:
    """Return the vocabulary and the float32 tensors, named without the `.weight` suffix."""
    stream = io.BytesIO(gzip.decompress(path.read_bytes()))
    if stream.read(len(SIGNATURE)) != SIGNATURE:
        raise ValueError(f"{path} does not start with the signature {SIGNATURE!r}")
    _kind, _flags, language_length = stream.read(3)
    stream.seek(language_length + DIMENSIONS_BYTE_COUNT, io.SEEK_CUR)
    piece_count, tensor_count = struct.unpack("<II", stream.read(8))
    pieces = [_read_piece(stream) for _ in range(piece_count)]
    return WeightFile(pieces, dict(_read_tensor(stream) for _ in range(tensor_count)))


def _read_string(stream: io.BytesIO) -> str:
    (length,) = struct.unpack("<H", stream.read(2))
    return stream.read(length).decode()


def _read_piece(stream: io.BytesIO) -> Piece:
    text = _read_string(stream)
    (score,) = struct.unpack("<f", stream.read(4))
    return Piece(text, score)


def _read_tensor(stream: io.BytesIO) -> tuple[str, Tensor]:
    name = _read_string(stream).removesuffix(".weight")
    storage_type, _, row_count, column_count, length = struct.unpack("<BHIIQ", stream.read(19))
    values = _dequantize_payload(
        storage_type, np.frombuffer(stream.read(length), np.uint8), row_count * column_count
    )
    return name, torch.tensor(values).reshape(row_count, column_count)


def _dequantize_payload(storage_type: int, payload: Bytes, element_count: int) -> Floats:
    if storage_type == HALF_PRECISION:
        return _decode_halves(payload)
    scales_start = 2 if storage_type == TWO_BIT else 0
    scales_end = scales_start + 2 * element_count // GROUP_SIZE
    # The scale block holds every low byte and then every high byte.
    scales = _decode_halves(payload[scales_start:scales_end].reshape(2, -1).T)
    levels = _decode_levels(storage_type, payload[:scales_start], payload[scales_end:])
    return levels.reshape(-1, GROUP_SIZE) * scales[:, None]


def _decode_halves(payload: Bytes) -> Floats:
    return np.frombuffer(payload.tobytes(), "<f2").astype(np.float32)


def _decode_levels(storage_type: int, prefix: Bytes, codes: Bytes) -> Floats:
    if storage_type == FOUR_BIT:
        levels = [float(level) for level in range(-7, 9)]
        indices = np.stack([codes & 15, codes >> 4], axis=1)
    elif storage_type == THREE_BIT:
        levels = [-0.5, -1.5, -2.5, -3.5, 0.5, 1.5, 2.5, 3.5]
        sign, low, high = np.unpackbits(codes, bitorder="little").reshape(3, -1)
        indices = 4 * sign + 2 * high + low
    elif storage_type == TWO_BIT:
        inner_level = float(_decode_halves(prefix)[0])
        levels = [-1, -inner_level, inner_level, 1]
        indices = np.stack([(codes >> shift) & 3 for shift in (0, 2, 4, 6)], axis=1)
    else:
        raise ValueError(f"Unsupported storage_type {storage_type}")
    return np.array(levels, np.float32)[indices]
