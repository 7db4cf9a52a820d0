import type { Direction } from '../direction';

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
const CONSTRAINED: Stage = { ...TUNED, beamWidth: 8, isConstrained: true };

/** The adapter was trained on short spoken sentences, and the base model is better on long ones. */
const MAX_CONVERSATIONAL_TOKENS = 18;

/** Returns the stages to try for a sentence, in order. */
export function planStages(tokenCount: number, { source, target }: Direction): Stage[] {
  const languages = [source, target];
  if (!languages.includes('kk')) return [BASE, CONSTRAINED];
  const untuned = languages.includes('zh') ? PIVOT : BASE;
  return tokenCount <= MAX_CONVERSATIONAL_TOKENS
    ? [TUNED, CONSTRAINED]
    : [untuned, TUNED, CONSTRAINED];
}
