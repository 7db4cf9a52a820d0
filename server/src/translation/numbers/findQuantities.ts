import type { SpokenLanguage } from '@tildes/domain/languages';
import { findCalendarWords } from './calendarWords';
import type { NumberSpan } from './numberSpan';
import { parseNumbers } from './parseNumbers';
import { rewriteIdioms } from './rewriteIdioms';
import type { Unit } from './unit';
import { UNITS } from './units';

export interface Quantity extends NumberSpan {
  unit?: Unit;
}

/** What may stand between a number and its unit: 两个多小时, "half a tablet", "3-day". */
const UNIT_GAP = /[ -]?(?:[个多来余]{1,2}|(?:more|of an?) |(?<=half )an? )?/y;
const MULTIPLICATIVE_ADVERB = /^(?:once|twice|дважды|трижды)$/;

function findUnit(
  { start, end, isClosed, isDefinite }: NumberSpan,
  text: string,
  language: SpokenLanguage,
): Unit | undefined {
  if (MULTIPLICATIVE_ADVERB.test(text.slice(start, end))) {
    return UNITS.find(({ dimension }) => dimension === 'repetition');
  }
  // "The first days" is no duration.
  if (isClosed && !isDefinite) return undefined;
  UNIT_GAP.lastIndex = end;
  const unitOffset = end + (UNIT_GAP.exec(text)?.[0].length ?? 0);
  return UNITS.find(({ suffixPatterns }) => {
    suffixPatterns[language].lastIndex = unitOffset;
    return suffixPatterns[language].test(text);
  });
}

/** In "2-3 thousand" and 三四十, the first number shares the multiplier of the second. */
function listRangeReadings(
  number: NumberSpan,
  next: NumberSpan | undefined,
  text: string,
): number[][] {
  if (!next || !/^ ?(?:[-–—~到至]|to|or|до|или)? ?$/.test(text.slice(number.end, next.start)))
    return [];
  const scale = 10 ** Math.floor(Math.log10(next.value / number.value));
  return scale >= 10 && !next.isDigits ? [[number.value * scale]] : [];
}

/** Finds the numbers of case-folded text with their units, and its months and weekdays. */
export function findQuantities(foldedText: string, language: SpokenLanguage): Quantity[] {
  const text = rewriteIdioms(foldedText, language);
  const calendarWords = findCalendarWords(text, language);
  const remainingText = calendarWords.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + '_'.repeat(end - start) + result.slice(end),
    text,
  );
  const quantities = parseNumbers(remainingText, language).map((number, index, numbers) => ({
    ...number,
    unit: findUnit(number, remainingText, language),
    alternatives: number.alternatives ?? listRangeReadings(number, numbers.at(index + 1), text),
  }));
  return [...quantities, ...calendarWords];
}
