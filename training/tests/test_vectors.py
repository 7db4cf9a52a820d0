"""The PyTorch model must match the test vectors that the server's graphs match."""

import pytest

from tuning.data import Direction
from tuning.network import FIRST_OUTPUT_ID, Network
from tuning.search import translate_texts
from tuning.tokenizer import normalize_text


@pytest.fixture
def sentence(vectors):
    return next(sentence for sentence in vectors["sentences"] if sentence["control_mask"] == 0)


@pytest.fixture
def network(model, sentence):
    return Network(model, Direction(sentence["source_language"], sentence["target_language"]), {})


def test_dequantizes_every_storage_type(model, vectors):
    for expected in vectors["weights"]:
        language = "kk" if expected["file"].startswith("core") else expected["file"][:2]
        values = model[language].tensors[expected["name"].removesuffix(".weight")].flatten()
        tolerance = vectors["tolerances"]["weights"]["error_over_rms"] * expected["rms"]
        actual = values[:8].tolist() + values[-8:].tolist()
        assert actual == pytest.approx(expected["first_8"] + expected["last_8"], abs=tolerance)


def test_normalizes_text(vectors):
    for case in vectors["preprocessing"]:
        assert normalize_text(case["text"], case["source_language"]) == case["normalized_text"]


def test_encodes_text(model, vectors):
    for case in vectors["tokenizer"]:
        assert model[case["language"]].tokenizer.encode_text(case["text"]) == case["ids"]


def test_decodes_ids(model, vectors):
    for case in vectors["tokenizer"]:
        assert model[case["language"]].tokenizer.decode_ids(case["ids"]) == case["text"]


def test_computes_logits_in_a_batch_with_a_longer_sentence(network, sentence, vectors):
    steps = sentence["decoder_steps"]
    input_ids = [step["input_id"] for step in steps]
    memory = network.encode_sources([sentence["text"], sentence["text"] * 3])
    logits = network.compute_logits([input_ids, input_ids * 3], memory)
    tolerance = vectors["tolerances"]["float32"]["logit_absolute_error"]
    for step in steps:
        for expected in step["top_5"]:
            actual = logits[step["position"], expected["id"] - FIRST_OUTPUT_ID].item()
            assert actual == pytest.approx(expected["logit"], abs=tolerance)


def test_greedy_search_finds_the_expected_translation(network, sentence, vectors):
    expected = sentence["greedy"]
    translation = translate_texts(network, ["好", sentence["text"], "我明天早上八点去医院。"])[1]
    log_probability = translation.mean_log_probability * (len(expected["ids"]) + 1)
    tolerance = vectors["tolerances"]["float32"]["sequence_score_absolute_error"]
    assert translation.text == expected["text"]
    assert log_probability == pytest.approx(expected["log_probability"], abs=tolerance)
