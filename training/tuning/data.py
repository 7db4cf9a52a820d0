"""Sentence pairs from tab-separated files, and the validation split."""

import csv
import re
import zlib
from collections.abc import Iterable
from pathlib import Path
from typing import NamedTuple

from tuning.paths import CONTENT_DIRECTORY, DATA_DIRECTORY
from tuning.tokenizer import normalize_text

# One row in this many is held out. Terms and words are never held out.
VALIDATION_MODULI = {"corpus": 64, "spontaneous": 32, "general": 32}
NON_WORD = re.compile(r"\W+")

# Column name to text.
type Row = dict[str, str]


class Direction(NamedTuple):
    source: str
    target: str

    def __str__(self) -> str:
        return f"{self.source}-{self.target}"


class Pair(NamedTuple):
    source: str
    target: str


DIRECTIONS = {
    str(direction): direction
    for language in ("zh", "ru", "en")
    for direction in (Direction(language, "kk"), Direction("kk", language))
}


def read_rows(paths: Iterable[Path]) -> list[Row]:
    """Skip rows whose cell count differs from the header's."""
    rows: list[Row] = []
    for path in sorted(paths):
        with path.open(encoding="utf-8", newline="") as file:
            reader = csv.reader(file, delimiter="\t", quoting=csv.QUOTE_NONE)
            header = next(reader, [])
            rows += [
                dict(zip(header, cells, strict=True))
                for cells in reader
                if len(cells) == len(header)
            ]
    return rows


def read_datasets() -> dict[str, list[Row]]:
    return {
        "corpus": read_rows(
            [*CONTENT_DIRECTORY.glob("corpus/*.tsv"), *DATA_DIRECTORY.glob("conversation/*.tsv")]
        ),
        "glossary": read_rows([CONTENT_DIRECTORY / "glossary.tsv"]),
        "words": read_rows(CONTENT_DIRECTORY.glob("words/*.tsv")),
        "spontaneous": read_rows(DATA_DIRECTORY.glob("spontaneous/*.tsv")),
        "general": read_rows(DATA_DIRECTORY.glob("general/*.tsv")),
    }


def is_used_for_direction(dataset: str, direction: Direction) -> bool:
    """Spontaneous Kazakh has fillers and Russian words, which the model must not produce."""
    return dataset != "spontaneous" or direction.source == "kk"


def read_evaluation_texts(evaluation_path: Path) -> list[str]:
    return [
        row[column] for row in read_rows([evaluation_path]) for column in ("source", "reference")
    ]


def create_pairs(rows: list[Row], direction: Direction) -> list[Pair]:
    """Return the distinct normalised pairs of the `rows` that have both texts."""
    source, target = direction
    pairs = (
        Pair(
            normalize_text(row.get(source, ""), source),
            normalize_text(row.get(target, ""), target),
        )
        for row in rows
    )
    return list(dict.fromkeys(pair for pair in pairs if pair.source and pair.target))


def fold_text(text: str) -> str:
    """Remove case, spaces and punctuation."""
    return NON_WORD.sub("", text.casefold())


def hash_row(row: Row) -> int:
    return zlib.crc32(fold_text(row["kk"]).encode())


def is_validation_row(dataset: str, row: Row) -> bool:
    modulus = VALIDATION_MODULI.get(dataset)
    return modulus is not None and hash_row(row) % modulus == 0
