"""Default locations, and the command-line options that override them."""

import os
from argparse import ArgumentParser
from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
CONTENT_DIRECTORY = REPOSITORY_DIRECTORY / "content"
DATA_DIRECTORY = REPOSITORY_DIRECTORY / "training/data"
EVALUATION_PATH = REPOSITORY_DIRECTORY / "server/evaluation/sentences.tsv"
ADAPTER_PATH = REPOSITORY_DIRECTORY / "server/adapter/translation.safetensors"
# The environment variable is the server's: absolute, or relative to server/.
MODEL_DIRECTORY = (
    REPOSITORY_DIRECTORY / "server" / os.environ.get("MODEL_DIRECTORY", "models") / "translation"
)
RUN_DIRECTORY = REPOSITORY_DIRECTORY / "training/runs/main"


def add_model_option(parser: ArgumentParser) -> None:
    parser.add_argument("--model-directory", type=Path, default=MODEL_DIRECTORY)


def add_run_option(parser: ArgumentParser) -> None:
    parser.add_argument("--run-directory", type=Path, default=RUN_DIRECTORY)
