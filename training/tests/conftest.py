import json

import pytest
import torch

from tuning.model import load_base_model
from tuning.paths import MODEL_DIRECTORY, REPOSITORY_DIRECTORY

torch.set_num_threads(1)


@pytest.fixture(scope="session")
def model():
    if not MODEL_DIRECTORY.exists():
        pytest.skip(f"{MODEL_DIRECTORY} does not exist; set MODEL_DIRECTORY")
    return load_base_model(MODEL_DIRECTORY)


@pytest.fixture(scope="session")
def vectors():
    path = REPOSITORY_DIRECTORY / "server/test/models/translation-vectors.json"
    return json.loads(path.read_text("utf-8"))
