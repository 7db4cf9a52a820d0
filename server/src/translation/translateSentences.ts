import type { Direction } from './direction';
import { runBatches, type ModelAccess } from './runBatches';
import type { TranslatedText } from './translationService';

export async function translateSentences(
  texts: string[],
  direction: Direction,
  access: ModelAccess,
): Promise<TranslatedText[]> {
  const sentences = texts.map((text) => ({ text }));
  const task = { ...direction, sentences, beamWidth: 1, adapterScale: 0, isFormal: false };
  const results = await runBatches(task, access);
  return results.map(([{ text, isFinished }]) => ({ text, isUnverified: !isFinished }));
}
