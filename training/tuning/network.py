"""The encoder-decoder Transformer for one direction, with control mask 0."""

from dataclasses import dataclass

import torch
from torch import Tensor
from torch.nn import functional

from tuning.adapter import Adapter, get_stack_names
from tuning.data import Direction, Pair
from tuning.layers import AttentionCache, KeyValues, Layers
from tuning.model import BaseModel
from tuning.packing import Packing
from tuning.tokenizer import END_ID, START_ID

ENCODER_LAYER_COUNT = 14
PRIVATE_ENCODER_LAYER_COUNT = 4
DECODER_LAYER_COUNT = 8
CORE_DECODER_LAYER_COUNT = 5
TAP_LAYERS = (1, 4, 7, 10, 13)
# The padding id 0 has no logit, so logit index i belongs to token id i + 1.
FIRST_OUTPUT_ID = 1


@dataclass(frozen=True)
class Memory:
    """The cross-attention keys and values of each decoder layer, and the source mask."""

    layers: list[KeyValues]
    mask: Tensor

    def select_sentences(self, selection: Tensor) -> "Memory":
        layers = [layer.select_sentences(selection) for layer in self.layers]
        return Memory(layers, self.mask[selection])


class Network:
    def __init__(self, model: BaseModel, direction: Direction, adapter: Adapter) -> None:
        """An empty `adapter` gives the base model."""
        source, target = model[direction.source], model[direction.target]
        encoder_name, decoder_name = get_stack_names(direction)
        self._encoder = Layers(source, adapter.get(encoder_name, {}))
        self._decoder = Layers(target, adapter.get(decoder_name, {}))
        self._source_tokenizer = source.tokenizer
        self.target_tokenizer = target.tokenizer

    def encode_sources(self, texts: list[str]) -> Memory:
        sentences = [
            [START_ID, *self._source_tokenizer.encode_text(text), END_ID] for text in texts
        ]
        packing = Packing([len(sentence) for sentence in sentences])
        states = self._encoder.embed_tokens(sentences)
        taps = []
        for index in range(ENCODER_LAYER_COUNT):
            states = self._apply_encoder_layer(index, states, packing)
            if index in TAP_LAYERS:
                taps.append(self._encoder.apply_norm("enc_final_norm", states))
        return self._project_memory(torch.stack(taps), packing)

    def compute_logits(
        self,
        sentences: list[list[int]],
        memory: Memory,
        cache: AttentionCache | None = None,
        first_position: int = 0,
    ) -> Tensor:
        """Return the packed logits of the token that follows each token of `sentences`."""
        decoder = self._decoder
        packing = Packing([len(sentence) for sentence in sentences], first_position)
        states = decoder.embed_tokens(sentences)
        for index in range(DECODER_LAYER_COUNT):
            states = self._apply_decoder_layer(index, states, packing, memory, cache)
        outputs = decoder.apply_matrix("emb_out_proj", decoder.apply_norm("dec_final_norm", states))
        return functional.linear(outputs, decoder.tensors["token_emb"][FIRST_OUTPUT_ID:])

    def compute_loss(self, pairs: list[Pair], label_smoothing: float = 0.0) -> Tensor:
        """Return the mean cross-entropy per target token."""
        targets = [self.target_tokenizer.encode_text(pair.target) for pair in pairs]
        memory = self.encode_sources([pair.source for pair in pairs])
        logits = self.compute_logits([[START_ID, *target] for target in targets], memory)
        labels = torch.tensor([token_id for target in targets for token_id in (*target, END_ID)])
        return functional.cross_entropy(
            logits, labels - FIRST_OUTPUT_ID, label_smoothing=label_smoothing
        )

    def _apply_encoder_layer(self, index: int, states: Tensor, packing: Packing) -> Tensor:
        encoder, name = self._encoder, f"enc_layers.{index}"
        core_index = index - PRIVATE_ENCODER_LAYER_COUNT
        is_core = core_index >= 0
        norms = [
            f"enc_lang_norms.{core_index}.{n}" if is_core else f"{name}.norm{n + 1}"
            for n in range(2)
        ]
        inputs = encoder.apply_norm(norms[0], states)
        states = states + encoder.apply_self_attention(
            f"{name}.self_attn", inputs, packing, is_causal=False
        )
        inputs = encoder.apply_norm(norms[1], states)
        states = states + encoder.apply_feed_forward(f"{name}.ffn", inputs)
        if is_core:
            states = states + encoder.apply_bottleneck(f"enc_lang_loras.{core_index}", states)
        return states

    def _project_memory(self, taps: Tensor, packing: Packing) -> Memory:
        decoder = self._decoder
        mixtures = torch.tensordot(decoder.tensors["depth_logits"].softmax(dim=1), taps, dims=1)
        layers = []
        for index, mixture in enumerate(mixtures.unbind()):
            name = f"dec_layers.{index}.cross_attn"
            keys = decoder.project_normalized_heads(f"{name}.k", mixture)
            values = decoder.project_heads(f"{name}.v_proj", mixture)
            layers.append(KeyValues(packing.pad_heads(keys), packing.pad_heads(values)))
        return Memory(layers, packing.mask)

    def _apply_decoder_layer(
        self,
        index: int,
        states: Tensor,
        packing: Packing,
        memory: Memory,
        cache: AttentionCache | None,
    ) -> Tensor:
        decoder, name = self._decoder, f"dec_layers.{index}"
        is_core = index < CORE_DECODER_LAYER_COUNT
        norms = [
            f"dec_lang_norms.{index}.{n}" if is_core else f"{name}.norm{n + 1}" for n in range(3)
        ]
        inputs = decoder.apply_norm(norms[0], states)
        states = states + decoder.apply_self_attention(
            f"{name}.self_attn", inputs, packing, is_causal=True, cache=cache
        )
        inputs = decoder.apply_norm(norms[1], states)
        states = states + self._apply_cross_attention(index, inputs, packing, memory)
        inputs = decoder.apply_norm(norms[2], states)
        states = states + decoder.apply_feed_forward(f"{name}.ffn", inputs)
        if is_core:
            states = states + decoder.apply_bottleneck(f"dec_lang_loras.{index}", states)
        return states

    def _apply_cross_attention(
        self, index: int, inputs: Tensor, packing: Packing, memory: Memory
    ) -> Tensor:
        name = f"dec_layers.{index}.cross_attn"
        queries = packing.pad_heads(self._decoder.project_normalized_heads(f"{name}.q", inputs))
        keys, values = memory.layers[index]
        context = functional.scaled_dot_product_attention(
            queries, keys, values, attn_mask=memory.mask[:, None, None]
        )
        return self._decoder.apply_matrix(f"{name}.o_proj", packing.merge_heads(context))
