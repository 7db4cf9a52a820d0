/** The end-of-utterance marker, and two quotation marks that the models often leave unpaired. */
const OMITTED_TOKEN_IDS = new Set([12, 13, 14]);
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;
const SENTENCE_BOUNDARY_PATTERN = /(^|[.?!…。？！])$/;

export function decodeTokens(tokenIds: number[], pieces: string[]): string {
  return tokenIds
    .filter((tokenId) => !OMITTED_TOKEN_IDS.has(tokenId))
    .map((tokenId) => pieces[tokenId])
    .join('')
    .replace(/▁+/g, ' ')
    .trim();
}

/** Omits segments without a letter or digit, and capitalises those that start a sentence. */
export function joinSegmentTexts(segmentTexts: string[], separator: string): string {
  const texts = segmentTexts.filter((text) => ALPHANUMERIC_PATTERN.test(text));
  return texts
    .map((text, index) =>
      SENTENCE_BOUNDARY_PATTERN.test(texts[index - 1] ?? '')
        ? text.replace(ALPHANUMERIC_PATTERN, (character) => character.toUpperCase())
        : text,
    )
    .join(separator);
}
