name: tildes-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12.15
  - pytorch-cpu=2.13.0
  - numpy=2.5.4
  - safetensors=0.8.0
  - sacrebleu=2.6.0
  - mypy=1.20.0
  - pytest=9.1.1
  - ruff=0.16.9
