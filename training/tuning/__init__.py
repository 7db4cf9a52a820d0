"""Low-rank adapter training for the translation model."""
