export const VOCABULARY_SIZE = 24_576;
export const EMBEDDING_WIDTH = 256;
export const MODEL_WIDTH = 640;
export const HEAD_WIDTH = 64;
export const HEAD_COUNT = 10;
/** Decoder self-attention shares each key/value head between two query heads. */
export const CACHE_HEAD_COUNT = 5;
export const MAX_SEQUENCE_LENGTH = 512;
export const CONTROL_BIT_COUNT = 10;

export const ENCODER_LAYER_COUNT = 14;
/** The first encoder layers belong to the source language; all languages share the rest. */
export const PRIVATE_ENCODER_LAYER_COUNT = 4;
/** The decoder reads a mixture of these encoder layers' outputs. */
export const TAP_LAYER_INDICES = [1, 4, 7, 10, 13];

export const DECODER_LAYER_COUNT = 8;
/** All languages share the first decoder layers; the rest belong to the target language. */
export const SHARED_DECODER_LAYER_COUNT = 5;

/** The keys and the values of each decoder layer. */
export const CACHE_TENSOR_COUNT = 2 * DECODER_LAYER_COUNT;

export const PADDING_ID = 0;
export const START_ID = 1;
export const END_ID = 2;

/** Added to a score or logit to give it probability 0. */
export const MASKED_SCORE = -1e9;
