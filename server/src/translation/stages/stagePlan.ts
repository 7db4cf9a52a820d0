import { createSentence } from '../checks/sentence';
import { findTerms } from '../checks/termCheck';
import type { Direction } from '../direction';
import { estimateTokenCount } from '../searchCost';

/** One way to obtain hypotheses. */
export interface Stage {
  /** Translates into English first. */
  usesPivot: boolean;
  adapterScale: number;
  beamWidth: number;
  isConstrained: boolean;
}

const BASE: Stage = { usesPivot: false, adapterScale: 0, beamWidth: 4, isConstrained: false };
const PIVOT: Stage = { ...BASE, usesPivot: true };
const TUNED: Stage = { ...BASE, adapterScale: 1 };

const MAX_TOKENS_WITH_TERM = 24;
const MAX_TOKENS_WITHOUT_TERM = 16;

/**
 * The tuned model is better on short hospital and everyday sentences, and worse on general text.
 * Its gain with English and Russian is small, so there a sentence must also have a glossary term.
 */
function prefersTunedModel(text: string, { source, target }: Direction): boolean {
  const tokenCount = estimateTokenCount(text, source);
  const hasTerm = findTerms(createSentence(text, source)).some(
    ([term]) => term.category !== 'place',
  );
  if (hasTerm) return tokenCount <= MAX_TOKENS_WITH_TERM;
  return [source, target].includes('zh') && tokenCount <= MAX_TOKENS_WITHOUT_TERM;
}

function addConstrainedRetry(stage: Stage): Stage[] {
  return [stage, { ...stage, beamWidth: 8, isConstrained: true }];
}

/** Returns the stages to try for a sentence, in order. */
export function planStages(text: string, direction: Direction): Stage[] {
  const languages = [direction.source, direction.target];
  if (!languages.includes('kk')) return addConstrainedRetry(BASE);
  const untuned = languages.includes('zh') ? PIVOT : BASE;
  return prefersTunedModel(text, direction)
    ? [...addConstrainedRetry(TUNED), untuned]
    : [...addConstrainedRetry(untuned), TUNED];
}
