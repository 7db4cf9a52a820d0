"""Chooses the direction and the pairs of each training batch."""

import random
import re
from collections import Counter
from dataclasses import dataclass

import torch

from tuning.data import (
    DIRECTIONS,
    Direction,
    Pair,
    Row,
    create_pairs,
    is_used_for_direction,
    is_validation_row,
)
from tuning.model import LANGUAGES
from tuning.overlap import OverlapIndex

DIRECTION_WEIGHTS = {"zh-kk": 37, "kk-zh": 39, "ru-kk": 6, "kk-ru": 6, "en-kk": 6, "kk-en": 6}
PAIRS_PER_BATCH = {"corpus": 20, "glossary": 2, "words": 1, "spontaneous": 2, "general": 4}
# A pair's sampling weight is (1 + times seen) to this power, so added rows catch up.
SEEN_COUNT_EXPONENT = -4.0
INFORMAL_TYPING_PROBABILITY = 0.15
# Final full stops, and commas that are not inside a number.
OPTIONAL_PUNCTUATION = re.compile(r"[.!。！]$|，|,(?= )")


@dataclass(frozen=True)
class Batch:
    direction: Direction
    pairs: list[Pair]


def select_training_rows(
    datasets: dict[str, list[Row]], evaluation_index: OverlapIndex
) -> dict[str, list[Row]]:
    """Remove validation rows, and rows that resemble an evaluation text in any language."""
    return {
        dataset: [
            row
            for row in rows
            if not is_validation_row(dataset, row)
            and not any(
                evaluation_index.has_near_duplicate(row.get(language, "")) for language in LANGUAGES
            )
        ]
        for dataset, rows in datasets.items()
    }


def imitate_informal_typing(pair: Pair) -> Pair:
    """Drop the source's initial capital, commas and full stop. Abbreviations keep their case."""
    source = OPTIONAL_PUNCTUATION.sub("", pair.source)
    if source[1:2].islower():
        source = source[0].lower() + source[1:]
    return Pair(source, pair.target)


class Sampler:
    def __init__(self, datasets: dict[str, list[Row]], seen_counts: Counter[str]) -> None:
        """`seen_counts` is keyed by the tab-joined pair and is updated in place."""
        self._seen_counts = seen_counts
        self._pools = {
            (direction, dataset): create_pairs(datasets.get(dataset, []), direction)
            for direction in DIRECTIONS.values()
            for dataset in PAIRS_PER_BATCH
            if is_used_for_direction(dataset, direction)
        }

    def sample_batch(self) -> Batch:
        [name] = random.choices(list(DIRECTION_WEIGHTS), list(DIRECTION_WEIGHTS.values()))
        direction = DIRECTIONS[name]
        pairs = [
            imitate_informal_typing(pair) if random.random() < INFORMAL_TYPING_PROBABILITY else pair
            for dataset, pair_count in PAIRS_PER_BATCH.items()
            for pair in self._sample_pairs(self._pools.get((direction, dataset), []), pair_count)
        ]
        return Batch(direction, pairs)

    def _sample_pairs(self, pool: list[Pair], pair_count: int) -> list[Pair]:
        if not pool:
            return []
        counts = torch.tensor([self._seen_counts["\t".join(pair)] for pair in pool])
        indices = torch.multinomial(
            (1.0 + counts) ** SEEN_COUNT_EXPONENT, min(pair_count, len(pool))
        )
        pairs = [pool[index] for index in indices.tolist()]
        self._seen_counts.update("\t".join(pair) for pair in pairs)
        return pairs
