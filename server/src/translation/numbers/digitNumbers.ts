import type { SpokenLanguage } from '@tildes/domain/languages';
import { findSpans, matchIdentifier, type NumberReading, type NumberSpan } from './numberSpan';

const CLOCK_TIME = String.raw`(?<hour>[01]?\d|2[0-4]):(?<minute>[0-5]\d)`;
const POINT_NUMBER = String.raw`(?<whole>[1-9]\d{0,2}(?:[ ,]\d{3})+|\d+)(?:\.(?<fraction>\d+))?`;
/** A comma is the decimal mark, except in 1,250,000 and 2,500, which no one writes as decimals. */
const COMMA_NUMBER = String.raw`(?<whole>[1-9]\d{0,2}(?:(?: \d{3})+|(?:,\d{3}){2,}|,\d00)|\d+)(?:[.,](?<fraction>\d+))?`;

const POINT_PATTERN = new RegExp(String.raw`(?:${CLOCK_TIME}|${POINT_NUMBER})(?!\d)`, 'g');
const COMMA_PATTERN = new RegExp(String.raw`(?:${CLOCK_TIME}|${COMMA_NUMBER})(?!\d)`, 'g');
/** Kazakh and Russian text often has the Cyrillic letters х and і in Roman numerals. */
const ROMAN_NUMERAL = /(?<![a-z\u0400-\u04FF])(?!i[ '])[xviхі]{1,6}(?![a-z\u0400-\u04FF])/g;
const ROMAN_DIGITS: Record<string, number> = { x: 10, х: 10, v: 5, i: 1, і: 1 };

function readClockTime(hour: number, minute: number): NumberReading {
  const hours = [hour, hour % 12 || 12];
  const alternatives = hours.flatMap((spokenHour) =>
    minute === 0 ? [[spokenHour]] : [[spokenHour, minute], [spokenHour + minute / 60]],
  );
  return { value: hour + minute / 60, isDefinite: true, isClosed: true, alternatives };
}

function readDigits({ 0: digits, groups = {} }: RegExpExecArray): NumberReading {
  if (groups.hour) return readClockTime(Number(groups.hour), Number(groups.minute));
  const value = Number(`${groups.whole.replace(/\D/g, '')}.${groups.fraction ?? 0}`);
  return { value, isDefinite: true, isDigits: true, identifier: matchIdentifier(digits) };
}

function readRomanNumeral([numeral]: RegExpExecArray): NumberReading {
  const digits = Array.from(numeral, (letter) => ROMAN_DIGITS[letter]);
  const value = digits.reduce(
    (sum, digit, index) => (digit < digits[index + 1] ? sum - digit : sum + digit),
    0,
  );
  return { value, isDefinite: false, isClosed: true };
}

export function findDigitNumbers(text: string, language: SpokenLanguage): NumberSpan[] {
  const pattern = language === 'kk' || language === 'ru' ? COMMA_PATTERN : POINT_PATTERN;
  return [
    ...findSpans(text, pattern, readDigits),
    ...findSpans(text, ROMAN_NUMERAL, readRomanNumeral),
    ...findSpans(text, /½/g, () => ({ value: 0.5, isDefinite: true })),
  ];
}
