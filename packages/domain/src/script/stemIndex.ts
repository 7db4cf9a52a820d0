import { convertCyrillicToSkeleton } from './skeleton';

/** Cyrillic stems by skeleton, preferred stem first. A name keeps its capital letter. */
export type StemIndex = Map<string, string[]>;

/** A final voiceless stop is voiced before a vowel: кітап, кітабы. */
const VOICED_CONSONANTS: Record<string, string> = { п: 'б', к: 'г', қ: 'ғ' };

export function createStemIndex(stems: readonly string[]): StemIndex {
  const index: StemIndex = new Map();
  for (const stem of stems) addStem(index, stem);
  return index;
}

/** Adds `stem` with priority over earlier stems that have the same skeleton. */
export function addStem(index: StemIndex, stem: string): void {
  const skeleton = convertCyrillicToSkeleton(stem.toLowerCase());
  index.set(skeleton, [stem, ...(index.get(skeleton) ?? [])]);
}

/** The stems that can spell `prefix` when `suffix` follows it. Both are skeletons. */
export function findStems(index: StemIndex, prefix: string, suffix: string): string[] {
  // In бактериялар and бактериялық, л starts the suffix and does not end the stem бактериал.
  if (prefix.endsWith('йал') && /^(?:а|ы[қғ])/.test(suffix)) return [];
  const stems = index.get(prefix) ?? [];
  if (/^[аеоуй]/.test(suffix)) return stems.filter((stem) => !/(?:ь|ий)$/.test(stem));
  return suffix.startsWith('ы') ? [...stems, ...findVoicedStems(index, prefix)] : stems;
}

function findVoicedStems(index: StemIndex, prefix: string): string[] {
  const pair = Object.entries(VOICED_CONSONANTS).find(([, voiced]) => prefix.endsWith(voiced));
  if (!pair) return [];
  const [voiceless, voiced] = pair;
  const stems = index.get(prefix.slice(0, -1) + voiceless) ?? [];
  return stems.map((stem) => stem.slice(0, -1) + voiced);
}
