"""Text normalisation and the unigram tokenizer with byte fallback."""

import functools
import math
import re
import unicodedata

from tuning.weights import Piece

START_ID = 1
END_ID = 2
FIRST_TAG_ID = 4
FIRST_BYTE_ID = 119
FIRST_ORDINARY_ID = 375
MAX_PIECE_LENGTH = 16
BYTE_FALLBACK_SCORE = -100.0
SPACE_MARKER = "\u2581"
FULL_WIDTH_OFFSET = 0xFEE0

INVISIBLE = re.compile(r"[\u00ad\u034f\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
FULL_WIDTH = re.compile(r"[\uff01-\uff5e]")
FULL_WIDTH_ALPHANUMERIC = re.compile(r"[\uff10-\uff19\uff21-\uff3a\uff41-\uff5a]")
LATIN_APOSTROPHE = re.compile(r"(?<=[A-Za-z])[\u2018\u2019\u02bc`\u00b4](?=[A-Za-z])")


@functools.cache
def normalize_text(text: str, language: str) -> str:
    text = unicodedata.normalize("NFC", INVISIBLE.sub("", text))
    full_width = FULL_WIDTH_ALPHANUMERIC if language == "zh" else FULL_WIDTH
    text = full_width.sub(lambda match: chr(ord(match[0]) - FULL_WIDTH_OFFSET), text)
    return " ".join(LATIN_APOSTROPHE.sub("'", text).split())


class Tokenizer:
    def __init__(self, pieces: list[Piece]) -> None:
        self._pieces = pieces
        self._ids = {piece.text: token_id for token_id, piece in enumerate(pieces)}
        self._scores = {piece.text: piece.score for piece in pieces[FIRST_ORDINARY_ID:]}
        tags = "|".join(re.escape(piece.text) for piece in pieces[FIRST_TAG_ID:FIRST_BYTE_ID])
        self._tag_pattern = re.compile(f"({tags})")

    def encode_text(self, text: str) -> list[int]:
        """Return the token ids of `text`, without START_ID and END_ID."""
        if not text:
            return []
        spans = self._tag_pattern.split(SPACE_MARKER + text.replace(" ", SPACE_MARKER))
        token_ids: list[int] = []
        for index, span in enumerate(spans):
            is_tag = index % 2 == 1
            token_ids += [self._ids[span]] if is_tag else self._encode_span(span)
        return token_ids

    def decode_ids(self, token_ids: list[int]) -> str:
        encoded = b"".join(
            self._get_bytes(token_id) for token_id in token_ids if token_id >= FIRST_TAG_ID
        )
        return encoded.decode(errors="replace").replace(SPACE_MARKER, " ").removeprefix(" ")

    def _get_bytes(self, token_id: int) -> bytes:
        if FIRST_BYTE_ID <= token_id < FIRST_ORDINARY_ID:
            return bytes([token_id - FIRST_BYTE_ID])
        return self._pieces[token_id].text.encode()

    def _encode_span(self, span: str) -> list[int]:
        starts = self._find_piece_starts(span)
        token_ids: list[int] = []
        end = len(span)
        while end > 0:
            piece = span[starts[end] : end]
            if piece in self._scores:
                token_ids.insert(0, self._ids[piece])
            else:
                token_ids[:0] = [FIRST_BYTE_ID + byte for byte in piece.encode()]
            end = starts[end]
        return token_ids

    def _find_piece_starts(self, span: str) -> list[int]:
        """Viterbi search: the start offset of the last piece, for each prefix of `span`."""
        totals = [0.0] + [-math.inf] * len(span)
        starts = [0] * (len(span) + 1)
        for end in range(1, len(span) + 1):
            for start in range(max(0, end - MAX_PIECE_LENGTH), end):
                fallback = BYTE_FALLBACK_SCORE if end - start == 1 else -math.inf
                total = totals[start] + self._scores.get(span[start:end], fallback)
                if total > totals[end]:
                    totals[end], starts[end] = total, start
        return starts
