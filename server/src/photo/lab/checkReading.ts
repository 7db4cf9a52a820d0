import { computeLabFlag, type LabReading } from '@tildes/domain/lab/labFlag';
import { parseLabValue, parseReferenceRange } from '@tildes/domain/lab/referenceRange';
import { computeGap, isDisputed } from '../layout/textSpan';
import { selectTokens, type LabToken } from './labTokens';
import { findMarkConflicts, getPrintedFlag } from './printedMarks';
import type { RangedRecord } from './selectRange';

// Lengths are in line heights.
const MAX_ROW_OFFSET = 0.5;
const MIN_NUMBER_GAP = 0.6;
/** 10^9/L, 10^12/L and %, when they are read as digits. */
const MISREAD_UNIT = /^(?:109?|1012|96)$/;
/** A number this many times its neighbour has probably lost its decimal point. */
const SUSPICIOUS_VALUE_RATIO = 4;
const SUSPICIOUS_LIMIT_RATIO = 10;

/** Returns the records whose value or range may be misread, and which must therefore get no flag. */
export function findUncertainRecords(records: RangedRecord[]): RangedRecord[] {
  const conflictingRecords = findMarkConflicts(records);
  return records.filter(
    (record) => conflictingRecords.includes(record) || isIllegible(record) || isAmbiguous(record),
  );
}

function isIllegible({
  value,
  range,
  tokens,
  reading,
  continuation,
  isInValueColumn,
}: RangedRecord): boolean {
  if (!value || !isInValueColumn) return true;
  const readTokens = [value, ...range.tokens];
  if (readTokens.some(({ span, text }) => isDisputed(span) || /(?<![\d.])0\d/.test(text)))
    return true;
  if (value.kind !== 'number') return false;
  const hasOneRange = range.tokens.length === 1 && range.tokens[0].kind !== 'qualitative';
  const isFragment = (token: LabToken): boolean =>
    !readTokens.includes(token) &&
    !token.span[0].possibleArrow &&
    (MISREAD_UNIT.test(token.text) ? [value] : readTokens).some(
      (other) => computeGap(token, other) < MIN_NUMBER_GAP,
    );
  return (
    parseLabValue(reading.value) === null ||
    (hasOneRange && parseReferenceRange(range.text) === null) ||
    (hasOneRange &&
      continuation.length === 0 &&
      Math.abs(range.tokens[0].y - value.y) > MAX_ROW_OFFSET) ||
    selectTokens(tokens, 'number').some(isFragment)
  );
}

/** True when a likely misreading that both passes could share would change the flag. */
function isAmbiguous(record: RangedRecord): boolean {
  const flag = computeLabFlag(record.reading);
  if (flag === null || flag === getPrintedFlag(record)) return false;
  return listAlternativeReadings(record).some(
    (reading) => (computeLabFlag(reading) ?? flag) !== flag,
  );
}

function listAlternativeReadings({
  reading,
  tokens,
  value: valueToken,
}: RangedRecord): LabReading[] {
  const { value, range } = reading;
  const alternatives = [{ range, value: valueToken?.text.replaceAll(',', '') ?? value }];
  const decimalCount = /\.(\d+)/.exec(range)?.[1].length ?? 0;
  const restorePoint = (digits: string): string => String(Number(digits) / 10 ** decimalCount);
  const { min = null, max = null } = parseReferenceRange(range) ?? {};
  if (/^\d+$/.test(value) && max !== null && Number(value) > SUSPICIOUS_VALUE_RATIO * max) {
    alternatives.push(
      { range, value: restorePoint(value) },
      { range, value: String(Number(value) / 10) },
    );
  }
  if (min && max && max > SUSPICIOUS_LIMIT_RATIO * min) {
    alternatives.push({ value, range: range.replace(/(?<=[-~])\d+$/, restorePoint) });
  }
  // A misread unit that touches the range, such as % read as 96, lengthens its upper limit.
  if (min && max && max > SUSPICIOUS_LIMIT_RATIO ** 2 * min) {
    alternatives.push({ value, range: range.slice(0, -2) }, { value, range: range.slice(0, -3) });
  }
  // The I of a unit that touches the range, as in 0-34IU/L, is read as a digit.
  if (selectTokens(tokens, 'unit').some(({ text }) => text.startsWith('U'))) {
    alternatives.push({ value, range: range.replace(/(?<=\d\d)1$/, '') });
  }
  return alternatives;
}
