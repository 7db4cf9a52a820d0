import { capitalizeWord } from '@tildes/domain/script/convertScript';
import type { Hypothesis } from '../../inference/translation/translator';
import { findFaults, isMinorFault } from '../checks/findFaults';
import { createSentence } from '../checks/sentence';
import type { Direction } from '../direction';

export interface Candidate {
  text: string;
  majorFaultCount: number;
  minorFaultCount: number;
}

/** When the model gives no complete output, the source is shown, so that no text is dropped. */
export function createFallback(sourceText: string): Candidate {
  return { text: sourceText, majorFaultCount: Number.MAX_SAFE_INTEGER, minorFaultCount: 0 };
}

/** The model may start a sentence with a glossary term in lower case. pH keeps its case. */
function capitalizeSentence(text: string): string {
  return /^\p{Ll}{2}.*[.?!]$/u.test(text) ? capitalizeWord(text) : text;
}

export function checkHypothesis(
  sourceText: string,
  hypothesis: Hypothesis,
  direction: Direction,
): Candidate {
  const { text, isFinished } = hypothesis;
  if (!isFinished || text === '') return createFallback(sourceText);
  const faults = findFaults(
    createSentence(sourceText, direction.source),
    createSentence(text, direction.target),
  );
  const minorFaultCount = faults.filter(isMinorFault).length;
  return {
    text: capitalizeSentence(text),
    majorFaultCount: faults.length - minorFaultCount,
    minorFaultCount,
  };
}

export function isFaultless({ majorFaultCount, minorFaultCount }: Candidate): boolean {
  return majorFaultCount + minorFaultCount === 0;
}

export function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    first.majorFaultCount - second.majorFaultCount || first.minorFaultCount - second.minorFaultCount
  );
}
