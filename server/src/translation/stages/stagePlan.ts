import { createSentence } from '../checks/sentence';
import { findTerms } from '../checks/termCheck';
import type { Direction } from '../direction';
import { estimateTokenCount } from '../searchCost';
import { hasSpeechMarker } from './hasSpeechMarker';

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
const HALF_TUNED: Stage = { ...BASE, adapterScale: 0.5 };
const MOSTLY_TUNED: Stage = { ...BASE, adapterScale: 0.75 };
const TUNED: Stage = { ...BASE, adapterScale: 1 };

const MAX_SHORT_TOKEN_COUNT = 16;
const MAX_MEDIUM_TOKEN_COUNT = 24;

/** The more a sentence resembles the adapter's short spoken sentences, the higher its scale. */
function selectFirstStage(text: string, { source, target }: Direction): Stage {
  const sentence = createSentence(text, source);
  const tokenCount = estimateTokenCount(text, source);
  const isShort = tokenCount <= MAX_SHORT_TOKEN_COUNT;
  const isSpoken = hasSpeechMarker(sentence);
  const hasTerm = findTerms(sentence).some(([term]) => term.category !== 'place');
  if ((isSpoken || hasTerm) && tokenCount <= MAX_MEDIUM_TOKEN_COUNT) {
    return isShort || source !== 'zh' ? TUNED : MOSTLY_TUNED;
  }
  if (isSpoken) return MOSTLY_TUNED;
  if ([source, target].includes('zh')) return isShort ? MOSTLY_TUNED : PIVOT;
  return isShort || source === 'kk' ? HALF_TUNED : BASE;
}

/** Returns the best single-pass substitute for `stage`. */
export function removePivot(stage: Stage): Stage {
  return stage.usesPivot ? { ...HALF_TUNED, beamWidth: stage.beamWidth } : stage;
}

function addConstrainedRetry(stage: Stage): Stage[] {
  return [stage, { ...stage, beamWidth: 8, isConstrained: true }];
}

/** Returns the stages to try for a sentence, in order. */
export function planStages(text: string, direction: Direction): Stage[] {
  if (![direction.source, direction.target].includes('kk')) return addConstrainedRetry(BASE);
  const firstStage = selectFirstStage(text, direction);
  const stages = addConstrainedRetry(firstStage);
  return firstStage === TUNED ? stages : [...stages, TUNED];
}
