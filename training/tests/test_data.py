from collections import Counter

import torch

from tuning.data import Direction, Pair, create_pairs, is_validation_row, read_rows
from tuning.model import LANGUAGES
from tuning.overlap import OverlapIndex
from tuning.sampler import Sampler, imitate_informal_typing, select_training_rows

HEADACHE = {
    "kk": "Кешеден бері басым қатты ауырып тұр.",
    "zh": "我从昨天开始头很疼。",
    "en": "I have had a bad headache since yesterday.",
    "ru": "У меня со вчерашнего дня сильно болит голова.",
}


def create_rows(prefix, row_count):
    return [dict.fromkeys(LANGUAGES, f"{prefix} {index}") for index in range(row_count)]


def test_skips_a_partly_written_row(tmp_path):
    path = tmp_path / "rows.tsv"
    path.write_text('kk\tzh\n"Иә"\t是\nЖоқ', "utf-8")
    assert read_rows([path]) == [{"kk": '"Иә"', "zh": "是"}]


def test_skips_a_row_without_the_target_language():
    rows = [{"kk": "Иә.", "zh": "是。"}, {"kk": "Жоқ.", "zh": "不。", "en": "No."}]
    assert create_pairs(rows, Direction("kk", "en")) == [Pair("Жоқ.", "No.")]


def test_uses_spontaneous_kazakh_only_as_a_source():
    sampler = Sampler({"spontaneous": create_rows("row", 10)}, Counter())
    batches = [sampler.sample_batch() for _ in range(100)]
    assert {batch.direction.source for batch in batches if batch.pairs} == {"kk"}


def test_excludes_validation_rows_from_training():
    rows = create_rows("row", 500)
    training_rows = select_training_rows({"corpus": rows}, OverlapIndex([]))["corpus"]
    assert 0 < len(training_rows) < len(rows)
    assert not any(is_validation_row("corpus", row) for row in training_rows)


def test_excludes_a_near_duplicate_of_an_evaluation_text():
    index = OverlapIndex(["从昨天开始头很疼！"])
    assert select_training_rows({"corpus": [HEADACHE]}, index) == {"corpus": []}


def test_keeps_a_row_that_only_shares_words_with_an_evaluation_text():
    datasets = {"corpus": [HEADACHE]}
    index = OverlapIndex(["我头很疼，还发烧。", "Тісім ауырып тұр."])
    assert select_training_rows(datasets, index) == datasets


def test_informal_typing_keeps_question_marks_and_abbreviations():
    assert imitate_informal_typing(Pair("Басым ауырады.", "头疼。")) == Pair(
        "басым ауырады", "头疼。"
    )
    assert imitate_informal_typing(Pair("МРТ қайда?", "")).source == "МРТ қайда?"


def test_informal_typing_drops_commas_except_in_numbers():
    assert imitate_informal_typing(Pair("Иә, 2,5 мл.", "")).source == "иә 2,5 мл"


def test_prefers_the_pairs_seen_least():
    torch.manual_seed(0)
    seen_counts = Counter({f"old {index}\told {index}": 100 for index in range(100)})
    rows = create_rows("old", 100) + create_rows("new", 100)
    batch = Sampler({"corpus": rows}, seen_counts).sample_batch()
    assert {pair.source.split()[0] for pair in batch.pairs} == {"new"}
