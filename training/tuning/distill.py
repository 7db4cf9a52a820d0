"""Pair general Kazakh text with the base model's translations, appending to --general-path."""

import itertools
import random
import re
from argparse import ArgumentParser
from pathlib import Path

import torch

from tuning.data import Direction, read_rows
from tuning.model import BaseModel, load_base_model, quantize_model
from tuning.network import Network
from tuning.paths import add_input_options
from tuning.search import Translation, translate_texts
from tuning.tokenizer import normalize_text

COLUMNS = ("kk", "en", "ru", "zh", "zh-kk", "en-kk")
BATCH_SIZE = 48
SORT_WINDOW_SIZE = 6 * BATCH_SIZE
# Shorter sentences are mostly proverbs, which the base model mistranslates.
SENTENCE_LENGTHS = range(45, 200)
MIN_MEAN_LOG_PROBABILITY = -0.65
DIGIT = re.compile("[0-9]")


def is_reliable_translation(source: str, translation: Translation) -> bool:
    """Require a finished, confident translation with the digits of `source`, if it has any."""
    source_digits = sorted(DIGIT.findall(source))
    return (
        translation.is_finished
        and translation.mean_log_probability >= MIN_MEAN_LOG_PROBABILITY
        and (not source_digits or source_digits == sorted(DIGIT.findall(translation.text)))
    )


def translate_column(model: BaseModel, direction: Direction, texts: list[str]) -> list[str]:
    """Return one cell per text, empty where the text is empty or its translation unreliable."""
    sources = [text for text in texts if text]
    translations = translate_texts(Network(model, direction, {}), sources) if sources else []
    cells = {
        source: normalize_text(translation.text, direction.target)
        for source, translation in zip(sources, translations, strict=True)
        if is_reliable_translation(source, translation)
    }
    return [cells.get(text, "") for text in texts]


def create_lines(model: BaseModel, kazakh: list[str]) -> list[str]:
    english = translate_column(model, Direction("kk", "en"), kazakh)
    russian = translate_column(model, Direction("kk", "ru"), kazakh)
    chinese = translate_column(model, Direction("en", "zh"), english)
    # The original Kazakh says things that the English lost. As a target it would teach the
    # adapter to invent content, so the target is translated from the English too.
    round_trip = translate_column(model, Direction("en", "kk"), english)
    rows = zip(kazakh, english, russian, chinese, round_trip, round_trip, strict=True)
    return ["\t".join(row) + "\n" for row in rows]


def select_sentences(text_path: Path, sentence_count: int) -> list[str]:
    lines = [normalize_text(line, "kk") for line in text_path.read_text("utf-8").splitlines()]
    sentences = [line for line in lines if len(line) in SENTENCE_LENGTHS]
    random.Random(0).shuffle(sentences)
    return sentences[:sentence_count]


def append_rows(model: BaseModel, sentences: list[str], general_path: Path) -> None:
    if not general_path.exists():
        general_path.parent.mkdir(parents=True, exist_ok=True)
        general_path.write_text("\t".join(COLUMNS) + "\n", "utf-8")
    existing = {row["kk"] for row in read_rows([general_path])}
    pending = [sentence for sentence in sentences if sentence not in existing]
    for window in itertools.batched(pending, SORT_WINDOW_SIZE):
        for batch in itertools.batched(sorted(window, key=len), BATCH_SIZE):
            lines = create_lines(model, list(batch))
            with general_path.open("a", encoding="utf-8") as file:
                file.write("".join(lines))


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("text_path", type=Path, help="Cyrillic Kazakh, one sentence per line")
    parser.add_argument("--sentence-count", type=int, default=2304)
    add_input_options(parser)
    options = parser.parse_args()
    torch.set_num_threads(1)
    sentences = select_sentences(options.text_path, options.sentence_count)
    model = quantize_model(load_base_model(options.model_directory))
    append_rows(model, sentences, options.general_path)


if __name__ == "__main__":
    main()
