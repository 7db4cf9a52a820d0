"""Batched greedy search."""

from dataclasses import dataclass

import torch

from tuning.layers import AttentionCache
from tuning.network import FIRST_OUTPUT_ID, Network
from tuning.tokenizer import END_ID, START_ID


@dataclass(frozen=True)
class Translation:
    text: str
    mean_log_probability: float
    is_finished: bool


@torch.inference_mode()
def translate_texts(network: Network, texts: list[str]) -> list[Translation]:
    memory = network.encode_sources(texts)
    step_limit = int(2.2 * memory.mask.shape[1]) + 32
    outputs = [[START_ID] for _ in texts]
    totals = torch.zeros(len(texts))
    active = torch.arange(len(texts))
    cache: AttentionCache = {}
    for position in range(step_limit):
        last_tokens = [outputs[index][-1:] for index in active.tolist()]
        best = network.compute_logits(last_tokens, memory, cache, position).log_softmax(1).max(1)
        token_ids = best.indices + FIRST_OUTPUT_ID
        totals[active] += best.values
        for index, token_id in zip(active.tolist(), token_ids.tolist(), strict=True):
            outputs[index].append(token_id)
        unfinished = token_ids != END_ID
        if not unfinished.any():
            break
        if not unfinished.all():
            active, memory = active[unfinished], memory.select_sentences(unfinished)
            cache = {name: entry.select_sentences(unfinished) for name, entry in cache.items()}
    return [
        Translation(
            text=network.target_tokenizer.decode_ids(output),
            mean_log_probability=total / (len(output) - 1),
            is_finished=output[-1] == END_ID,
        )
        for output, total in zip(outputs, totals.tolist(), strict=True)
    ]
