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
const PARTLY_TUNED: Stage = { ...BASE, adapterScale: 0.5 };
const TUNED: Stage = { ...BASE, adapterScale: 1 };

const MAX_TOKENS_WITH_TERM = 24;
const MAX_SHORT_SENTENCE_TOKENS = 16;

/** Whether `text` resembles the hospital and everyday speech that the adapter was trained on. */
function isConversational(text: string, { source, target }: Direction): boolean {
  const sentence = createSentence(text, source);
  if (hasSpeechMarker(sentence)) return true;
  const tokenCount = estimateTokenCount(text, source);
  const hasTerm = findTerms(sentence).some(([term]) => term.category !== 'place');
  if (hasTerm) return tokenCount <= MAX_TOKENS_WITH_TERM;
  return [source, target].includes('zh') && tokenCount <= MAX_SHORT_SENTENCE_TOKENS;
}

/** On general text, the base model is better from Chinese (through English) and on long Russian. */
function selectGeneralStage(text: string, { source }: Direction): Stage {
  if (source === 'zh') return PIVOT;
  const isLong = estimateTokenCount(text, source) > MAX_SHORT_SENTENCE_TOKENS;
  return source === 'ru' && isLong ? BASE : PARTLY_TUNED;
}

/** Returns the best single-pass substitute for `stage`. */
export function removePivot(stage: Stage): Stage {
  return stage.usesPivot ? { ...PARTLY_TUNED, beamWidth: stage.beamWidth } : stage;
}

function addConstrainedRetry(stage: Stage): Stage[] {
  return [stage, { ...stage, beamWidth: 8, isConstrained: true }];
}

/** Returns the stages to try for a sentence, in order. */
export function planStages(text: string, direction: Direction): Stage[] {
  if (![direction.source, direction.target].includes('kk')) return addConstrainedRetry(BASE);
  if (isConversational(text, direction)) return addConstrainedRetry(TUNED);
  return [...addConstrainedRetry(selectGeneralStage(text, direction)), TUNED];
}
