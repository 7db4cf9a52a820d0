import type { SpokenLanguage } from '@tildes/domain/languages';
import type { ByLanguage } from '../wordPattern';
import { findChineseNumerals, MEASURE_WORD } from './chineseNumerals';
import { findDigitNumbers } from './digitNumbers';
import { findEnglishNumerals } from './englishNumerals';
import { findKazakhNumerals } from './kazakhNumerals';
import type { NumberSpan } from './numberSpan';
import { findRussianNumerals } from './russianNumerals';

interface PartialNumber extends NumberSpan {
  /** The digits read so far after a spoken decimal mark. */
  fractionDigits?: string;
}

const NUMERAL_FINDERS: ByLanguage<(text: string) => NumberSpan[]> = {
  kk: findKazakhNumerals,
  zh: findChineseNumerals,
  en: findEnglishNumerals,
  ru: findRussianNumerals,
};

const MULTIPLIER = /^(?:[十百千万亿]|жүз|мың|милли|мл|тыс|hundred|thousand|[mb]illion)/;
/** Matches the text from the end of a number to the end of "and a half". */
const ADDED_HALF =
  /^(?: жарым.*| с половиной|[ -]and[ -]a[ -]half|[个点片粒天年岁斤米升度块杯勺袋倍]半|公斤半| ?½)$/;
const DECIMAL_MARK = /^ (?:point|бүтін(?: оннан| жүзден)?|үтір|нүкте|цел(?:ых|ая)|запятая|точка) $/;

function isDecimalMark(number: NumberSpan, next: NumberSpan, text: string): boolean {
  const gap = text.slice(number.end, next.start);
  if (DECIMAL_MARK.test(gap)) return true;
  if (next.value >= 10 || !Number.isInteger(next.value)) return false;
  // Body temperature: тридцать восемь и пять.
  if (gap === ' и ') return number.value >= 34 && number.value <= 42;
  const after = text.slice(next.end);
  // 八点二十 is the time 8:20, and 一点一点 is "bit by bit".
  if (gap === '点') return !/^[十分刻点]|^.分/.test(after);
  return /^[块元度米]$/.test(gap) && isSubunit(next.value, after);
}

/** 三块五 is 3.5 yuan, but 五块一斤 is 5 yuan for one jin. */
function isSubunit(digit: number, after: string): boolean {
  if (/^[毛角]/.test(after)) return true;
  return digit === 1
    ? !/^\p{L}/u.test(after)
    : !MEASURE_WORD.test(after) && !/^[十百千]/.test(after);
}

function isAdjacent(number: NumberSpan, next: NumberSpan, text: string): boolean {
  const gap = text.slice(number.end, next.start);
  // A hyphen marks a range, except in English "twenty-five".
  if (gap === '-') return text.endsWith('ty', number.end);
  return /^[ 零]?$/.test(gap) || (gap === ' and ' && number.value >= 100 && !number.isDigits);
}

function appendFraction(number: PartialNumber, next: NumberSpan, text: string): string | undefined {
  const { fractionDigits } = number;
  if (fractionDigits === undefined) {
    if (!Number.isInteger(number.value) || !isDecimalMark(number, next, text)) return undefined;
    return String(next.value).padStart(text.endsWith('жүзден ', next.start) ? 2 : 1, '0');
  }
  const isDigit = isAdjacent(number, next, text) && /^\d$/.test(String(next.value));
  // In 两块八一斤, the 一 belongs to "for one jin".
  if (!isDigit || /[块元].一$/.test(text.slice(0, next.end))) return undefined;
  return fractionDigits.replace(/(?<=^[1-9])0$/, '') + next.value;
}

/** Returns the value of `number` continued by `next`, if `next` continues it. */
function combineValues(number: NumberSpan, next: NumberSpan, text: string): number | undefined {
  if (ADDED_HALF.test(text.slice(number.end, next.end))) return number.value + 0.5;
  if (number.isClosed || !isAdjacent(number, next, text)) return undefined;
  if (MULTIPLIER.test(text.slice(next.start))) {
    // In "two thousand three hundred", only the three is multiplied.
    const factor = number.value % next.value;
    if (factor > 0) return number.value - factor + factor * next.value;
  }
  const nextMagnitude = 10 ** String(next.value).length;
  const hasZeroLowDigits = number.value > 0 && number.value % nextMagnitude === 0;
  return !number.isDigits && hasZeroLowDigits && next.value >= 1
    ? number.value + next.value
    : undefined;
}

function extendNumber(
  number: PartialNumber,
  next: NumberSpan,
  text: string,
): PartialNumber | undefined {
  const fractionDigits = appendFraction(number, next, text);
  const value = fractionDigits
    ? Number(`${Math.trunc(number.value)}.${fractionDigits}`)
    : combineValues(number, next, text);
  if (value === undefined) return undefined;
  return {
    start: number.start,
    end: next.end,
    isClosed: next.isClosed,
    // Rounding removes binary error such as that of 1.1 × 10,000.
    value: Number(value.toPrecision(15)),
    isDefinite: number.isDefinite || next.isDefinite || !Number.isInteger(value),
    fractionDigits,
  };
}

/** Finds the numbers of case-folded text, whether in digits, in words or in both. */
export function parseNumbers(text: string, language: SpokenLanguage): NumberSpan[] {
  const spans = [...findDigitNumbers(text, language), ...NUMERAL_FINDERS[language](text)];
  const numbers: PartialNumber[] = [];
  for (const span of spans.sort((first, second) => first.start - second.start)) {
    const previous = numbers.at(-1);
    const extended = previous && extendNumber(previous, span, text);
    if (extended) numbers.pop();
    numbers.push(extended ?? span);
  }
  return numbers;
}
