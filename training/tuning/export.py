"""Write a run's adapter as float16 safetensors, with --scale folded into the `up` factors."""

from argparse import ArgumentParser
from pathlib import Path

from safetensors.torch import save

from tuning.adapter import Adapter, scale_adapter
from tuning.checkpoint import load_checkpoint
from tuning.paths import ADAPTER_PATH, add_run_option


def export_adapter(adapter: Adapter, output_path: Path) -> None:
    """Replace `output_path` atomically, because a server may be reading it."""
    tensors = {
        f"{stack_name}.{matrix_name}.{factor_name}": factor.half()
        for stack_name, stack in adapter.items()
        for matrix_name, factors in stack.items()
        for factor_name, factor in factors._asdict().items()
    }
    output_path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = output_path.with_suffix(".tmp")
    temporary_path.write_bytes(save(tensors))
    temporary_path.replace(output_path)


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    add_run_option(parser)
    parser.add_argument("--scale", type=float, default=1.0)
    parser.add_argument("--output-path", type=Path, default=ADAPTER_PATH)
    options = parser.parse_args()
    adapter = load_checkpoint(options.run_directory)["adapter"]
    export_adapter(scale_adapter(adapter, options.scale), options.output_path)


if __name__ == "__main__":
    main()
