/** A number, or one word of it, in case-folded text. */
export interface NumberSpan {
  value: number;
  start: number;
  end: number;
  /** False for a word that often is no number, such as бір ("a"), 十分 ("very") or "second". */
  isDefinite: boolean;
  /** Written wholly in digits. */
  isDigits?: boolean;
  /** The digits of a phone or ID number, whose leading zeros or last digits `value` loses. */
  identifier?: string;
  /** An ordinal or a word with a case suffix, which no further number word can continue. */
  isClosed?: boolean;
  /** Other lists of numbers that say the same, such as [3, 30] and [3.5] for 15:30. */
  alternatives?: number[][];
}

export type NumberReading = Omit<NumberSpan, 'start' | 'end'>;

/** A double keeps 15 digits. Two digits with a leading zero are a day or a month. */
export function matchIdentifier(digits: string): string | undefined {
  return /^(?:0\d{2,}|\d{16,})$/.exec(digits)?.[0];
}

/** Reads every match of the global `pattern`, and skips those for which `readMatch` finds none. */
export function findSpans(
  text: string,
  pattern: RegExp,
  readMatch: (match: RegExpExecArray) => NumberReading | undefined,
): NumberSpan[] {
  return Array.from(text.matchAll(pattern)).flatMap((match) => {
    const reading = readMatch(match);
    return reading ? { ...reading, start: match.index, end: match.index + match[0].length } : [];
  });
}
