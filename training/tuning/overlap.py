"""Near-duplicate detection, which keeps held-out sentences out of training."""

from collections import Counter, defaultdict
from collections.abc import Iterable

from tuning.data import fold_text

MIN_DICE_COEFFICIENT = 0.8
# Two Han characters or three Cyrillic letters in UTF-8.
GRAM_BYTE_COUNT = 6


class OverlapIndex:
    def __init__(self, texts: Iterable[str]) -> None:
        self._gram_sets = [_extract_grams(text) for text in set(texts)]
        # Training rereads its data during a run, so most texts are queried many times.
        self._results: dict[str, bool] = {}
        self._postings: defaultdict[bytes, list[int]] = defaultdict(list)
        for index, grams in enumerate(self._gram_sets):
            for gram in grams:
                self._postings[gram].append(index)

    def has_near_duplicate(self, text: str) -> bool:
        if text not in self._results:
            self._results[text] = self._search_postings(text)
        return self._results[text]

    def _search_postings(self, text: str) -> bool:
        grams = _extract_grams(text)
        shared_counts: Counter[int] = Counter()
        for gram in grams & self._postings.keys():
            shared_counts.update(self._postings[gram])
        return any(
            2 * count >= MIN_DICE_COEFFICIENT * (len(grams) + len(self._gram_sets[index]))
            for index, count in shared_counts.items()
        )


def _extract_grams(text: str) -> set[bytes]:
    folded = fold_text(text)
    return {folded[start:].encode()[:GRAM_BYTE_COUNT] for start in range(len(folded))}
