"""Print loss and greedy-search chrF on the held-out rows, by dataset, direction and scale."""

import itertools
from argparse import ArgumentParser

import torch
from sacrebleu.metrics.chrf import CHRF

from tuning.adapter import scale_adapter
from tuning.checkpoint import load_checkpoint
from tuning.data import (
    DIRECTIONS,
    VALIDATION_MODULI,
    Pair,
    create_pairs,
    hash_row,
    is_used_for_direction,
    is_validation_row,
    read_datasets,
)
from tuning.model import load_base_model
from tuning.network import Network
from tuning.paths import add_model_option, add_run_option
from tuning.search import translate_texts


@torch.inference_mode()
def measure_pairs(network: Network, pairs: list[Pair]) -> str:
    loss = network.compute_loss(pairs).item()
    translations = translate_texts(network, [pair.source for pair in pairs])
    hypotheses = [translation.text for translation in translations]
    chrf = CHRF().corpus_score(hypotheses, [[pair.target for pair in pairs]]).score
    unfinished_count = sum(not translation.is_finished for translation in translations)
    return f"pairs={len(pairs)} loss={loss:.3f} chrF={chrf:.1f} unfinished={unfinished_count}"


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    add_model_option(parser)
    add_run_option(parser)
    parser.add_argument("--scales", type=float, nargs="+", default=[0, 1], help="0 is untuned")
    parser.add_argument("--directions", nargs="+", choices=DIRECTIONS, default=list(DIRECTIONS))
    parser.add_argument("--pair-count", type=int, default=100)
    options = parser.parse_args()
    torch.set_num_threads(1)
    model = load_base_model(options.model_directory)
    adapter = load_checkpoint(options.run_directory)["adapter"]
    datasets = read_datasets()
    for name, dataset, scale in itertools.product(
        options.directions, VALIDATION_MODULI, options.scales
    ):
        if not is_used_for_direction(dataset, DIRECTIONS[name]):
            continue
        rows = sorted(
            (row for row in datasets[dataset] if is_validation_row(dataset, row)), key=hash_row
        )
        pairs = create_pairs(rows, DIRECTIONS[name])[: options.pair_count]
        network = Network(model, DIRECTIONS[name], scale_adapter(adapter, scale))
        print(f"{name} {dataset:<11} scale={scale:.2f} {measure_pairs(network, pairs)}", flush=True)


if __name__ == "__main__":
    main()
