import type { Language } from '@tildes/domain/languages';
import { distance } from 'fastest-levenshtein';

export interface TranscriptPair {
  reference: string;
  hypothesis: string;
}

/** Returns characters for Chinese and words otherwise, without case and punctuation. */
export function splitUnits(text: string, language: Language): string[] {
  const pattern = language === 'zh' ? /[\p{L}\p{N}]/gu : /[\p{L}\p{N}]+/gu;
  return text.toLowerCase().replaceAll('ё', 'е').match(pattern) ?? [];
}

/** `distance` compares strings, so each distinct unit is encoded as one character. */
function countEdits(left: string[], right: string[]): number {
  const units = [...left, ...right];
  const encodeUnits = (sequence: string[]): string =>
    String.fromCharCode(...sequence.map((unit) => units.indexOf(unit)));
  return distance(encodeUnits(left), encodeUnits(right));
}

/** Returns the character (Chinese) or word error rate of all `pairs` together, in percent. */
export function computeErrorRate(pairs: TranscriptPair[], language: Language): number {
  let editCount = 0;
  let unitCount = 0;
  for (const { reference, hypothesis } of pairs) {
    const referenceUnits = splitUnits(reference, language);
    editCount += countEdits(referenceUnits, splitUnits(hypothesis, language));
    unitCount += referenceUnits.length;
  }
  return (100 * editCount) / unitCount;
}
