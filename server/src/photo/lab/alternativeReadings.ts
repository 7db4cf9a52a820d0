import type { LabReading } from '@tildes/domain/lab/labFlag';
import { parseReferenceRange } from '@tildes/domain/lab/referenceRange';
import { selectTokens } from './labTokens';
import type { RangedRecord } from './selectRange';

/** Few real upper limits exceed the lower one by this factor. */
const MAX_PLAUSIBLE_LIMIT_RATIO = 50;
const MIN_PLAUSIBLE_FRACTION_OF_LIMIT = 0.25;

/** Lists what the row could say, given the misreadings that both passes tend to share. */
export function listAlternativeReadings(record: RangedRecord): LabReading[] {
  return [
    ...listAlternativeValues(record).map((value) => ({ ...record.reading, value })),
    ...listAlternativeRanges(record).map((range) => ({ ...record.reading, range })),
  ];
}

function listAlternativeValues({
  reading: { value, range },
  value: token,
}: RangedRecord): string[] {
  const { min = null, max = null } = parseReferenceRange(range) ?? {};
  // A comma before three digits is a decimal point or a thousands separator.
  const values = [token?.text.replaceAll(',', '') ?? value];
  if (/^\d\d+$/.test(value) && Number(value) > (max ?? Infinity)) {
    values.push(restoreDecimalPoint(value, range));
    // An arrow that touches the value is read as a final 1.
    const unmarkedValue = value.replace(/1$/, '');
    if (
      min &&
      Number(unmarkedValue) > MIN_PLAUSIBLE_FRACTION_OF_LIMIT * min &&
      Number(unmarkedValue) < min
    )
      values.push(unmarkedValue);
  }
  return values;
}

function listAlternativeRanges({ reading: { range }, tokens }: RangedRecord): string[] {
  const { min = null, max = null } = parseReferenceRange(range) ?? {};
  const isTooWide = min && max && max > MAX_PLAUSIBLE_LIMIT_RATIO * Math.abs(min);
  const ranges = [];
  // A printer that pads the lower limit with zeros gives the upper one decimals too.
  if (isTooWide || /\.\d*0[-~]/.test(range)) {
    ranges.push(range.replace(/(?<=[-~])\d+$/, (digits) => restoreDecimalPoint(digits, range)));
  }
  // A misread unit that touches the range, such as % read as 96, lengthens its upper limit.
  if (isTooWide) ranges.push(range.replace(/(?<=[-~]\d+)\d\d$/, ''));
  // The I of a unit that touches the range, as in 0-34IU/L, is read as a digit.
  if (selectTokens(tokens, 'unit').some(({ text }) => text.startsWith('U'))) {
    ranges.push(range.replace(/(?<=\d\d)1$/, ''));
  }
  return ranges;
}

/** Gives `digits` as many decimals as the range has. */
function restoreDecimalPoint(digits: string, range: string): string {
  return String(Number(digits) / 10 ** (/\.(\d+)/.exec(range)?.[1].length ?? 0));
}
