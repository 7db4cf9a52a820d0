import { readTable } from './files';

/** Texts are near-duplicates from this Dice coefficient of their character n-grams upwards. */
const MIN_SIMILARITY = 0.8;

export function readEvaluationTexts(): string[] {
  const rows = readTable<{ source: string; reference: string }>(
    '../server/evaluation/sentences.tsv',
  );
  return rows.flatMap((row) => [row.source, row.reference]);
}

/** Bigrams of Chinese and trigrams of other text. Digits are ignored, so amounts may differ. */
function extractNgrams(text: string): Set<string> {
  const letters = text.toLowerCase().replace(/\P{L}/gu, '');
  const size = /\p{Script=Han}/u.test(letters) ? 2 : 3;
  return new Set(
    Array.from({ length: letters.length - size + 1 }, (_, start) =>
      letters.slice(start, start + size),
    ),
  );
}

/** Returns a function that tells whether a text is a near-duplicate of one of `heldOutTexts`. */
export function createOverlapDetector(heldOutTexts: string[]): (text: string) => boolean {
  const textsByNgram = new Map<string, Set<string>[]>();
  for (const ngrams of heldOutTexts.map(extractNgrams)) {
    for (const ngram of ngrams)
      textsByNgram.set(ngram, [...(textsByNgram.get(ngram) ?? []), ngrams]);
  }
  return (text) => {
    const ngrams = extractNgrams(text);
    const sharedCounts = new Map<Set<string>, number>();
    for (const heldOut of [...ngrams].flatMap((ngram) => textsByNgram.get(ngram) ?? [])) {
      sharedCounts.set(heldOut, (sharedCounts.get(heldOut) ?? 0) + 1);
    }
    return [...sharedCounts].some(
      ([heldOut, count]) => 2 * count >= MIN_SIMILARITY * (ngrams.size + heldOut.size),
    );
  };
}
