"""The frozen base model: each language's tensors and tokenizer."""

import functools
from dataclasses import dataclass, field, replace
from pathlib import Path

from torch import Tensor

from tuning.quantization import QuantizedMatrix
from tuning.tokenizer import Tokenizer
from tuning.weights import read_weight_file

LANGUAGES = ("kk", "zh", "en", "ru")


@dataclass(frozen=True)
class LanguageModel:
    tensors: dict[str, Tensor]
    tokenizer: Tokenizer
    quantized_matrices: dict[str, QuantizedMatrix] = field(default_factory=dict)


type BaseModel = dict[str, LanguageModel]


def load_base_model(model_directory: Path) -> BaseModel:
    """Load every language. The tensors of the core layers are shared, not copied."""
    core = read_weight_file(model_directory / "core.ttpack.gz")
    model: BaseModel = {}
    for language in LANGUAGES:
        vocabulary, encoder, decoder = (
            read_weight_file(model_directory / f"{language}{suffix}.ttpack.gz")
            for suffix in ("", "_in", "_out")
        )
        tensors = core.tensors | vocabulary.tensors | encoder.tensors | decoder.tensors
        model[language] = LanguageModel(tensors, Tokenizer(vocabulary.pieces))
    return model


def quantize_model(model: BaseModel) -> BaseModel:
    """Return a model whose attention and feed-forward products run in int8."""
    # Tensors hash by identity, so the cache quantises each core matrix once.
    quantize_matrix = functools.cache(QuantizedMatrix)
    quantized: BaseModel = {}
    for language, language_model in model.items():
        matrices = {
            name: quantize_matrix(tensor)
            for name, tensor in language_model.tensors.items()
            if name.startswith(("enc_layers.", "dec_layers.")) and len(tensor) > 1
        }
        # Meta tensors keep the shapes and release the float32 values.
        shapes = {name: language_model.tensors[name].to("meta") for name in matrices}
        tensors = language_model.tensors | shapes
        quantized[language] = replace(language_model, tensors=tensors, quantized_matrices=matrices)
    return quantized
