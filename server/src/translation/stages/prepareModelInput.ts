import type { SpokenLanguage } from '@tildes/domain/languages';
import type { NumberSpan } from '../numbers/numberSpan';
import { parseNumbers } from '../numbers/parseNumbers';
import { foldCase } from '../wordPattern';

/** The model miscounts the zeros of larger numbers. */
const MAX_DIGIT_VALUE = 999_999;

export function formatNumber(value: number, language: SpokenLanguage): string {
  return String(value).replace('.', language === 'kk' || language === 'ru' ? ',' : '.');
}

/** Excludes inflected numerals, halves (also clock times) and 三块五, whose unit is inside it. */
function isPlainCompound(
  { value, start, end, isDefinite, isDigits, isClosed }: NumberSpan,
  text: string,
): boolean {
  const isCompound = (value > 10 || !Number.isInteger(value)) && value <= MAX_DIGIT_VALUE;
  const hasSpecialForm =
    /[块元度米半]|жар|пол|half/.test(text.slice(start, end)) || text.endsWith('分之', start);
  return isCompound && isDefinite && !isDigits && !isClosed && !hasSpecialForm;
}

/** The model copies digits reliably, but often misreads a number of several words. */
function writeNumbersInDigits(text: string, language: SpokenLanguage): string {
  const foldedText = foldCase(text);
  // Lower-casing İ adds a code unit, after which the offsets would not fit `text`.
  if (foldedText.length !== text.length) return text;
  const numbers = parseNumbers(foldedText, language);
  // 三四十 ("thirty or forty") must not become 三40.
  const isIsolated = ({ start, end }: NumberSpan): boolean =>
    numbers.every((other) => other.end !== start && other.start !== end);
  return numbers
    .filter((number) => isPlainCompound(number, foldedText) && isIsolated(number))
    .reduceRight(
      (result, { value, start, end }) =>
        result.slice(0, start) + formatNumber(value, language) + result.slice(end),
      text,
    );
}

/** With 您 in place of 你, the model addresses the listener politely in Kazakh and Russian. */
export function prepareModelInput(text: string, language: SpokenLanguage): string {
  return writeNumbersInDigits(text, language).replace(/(?<!迷)你(?!们)/g, '您');
}
