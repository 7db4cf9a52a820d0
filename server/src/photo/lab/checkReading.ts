import { computeLabFlag, type LabFlag, type LabReading } from '@tildes/domain/lab/labFlag';
import { parseLabValue, parseReferenceRange } from '@tildes/domain/lab/referenceRange';
import { computeGap, isDisputed } from '../layout/textSpan';
import type { LabRecord } from './assignValues';
import { selectTokens, type LabToken } from './labTokens';
import type { PrintedRange } from './selectRange';

// Lengths are in line heights.
const MAX_ROW_OFFSET = 0.5;
const MIN_NUMBER_GAP = 0.6;
const MIN_MARKED_ROW_COUNT = 3;
const MIN_MARKED_FRACTION = 0.8;
/** A number this many times its neighbour has probably lost its decimal point. */
const SUSPICIOUS_VALUE_RATIO = 4;
const SUSPICIOUS_LIMIT_RATIO = 10;

export interface RangedRecord extends LabRecord {
  range: PrintedRange;
  reading: LabReading;
}

/** Returns the records whose value or range may be misread, and which must therefore get no flag. */
export function findUncertainRecords(records: RangedRecord[]): RangedRecord[] {
  const abnormalRecords = records.filter(
    ({ reading }) => (computeLabFlag(reading) ?? 'normal') !== 'normal',
  );
  const unmarkedRecords = abnormalRecords.filter((record) => !hasMarkLikeToken(record));
  const markedCount = abnormalRecords.length - unmarkedRecords.length;
  const isMarkExpected =
    markedCount >= Math.max(MIN_MARKED_ROW_COUNT, MIN_MARKED_FRACTION * abnormalRecords.length);
  // When most marks contradict their rows, the columns were joined one row apart.
  const contradictionCount = records.filter(contradictsMark).length;
  if (
    contradictionCount >= Math.max(MIN_MARKED_ROW_COUNT, records.filter(getPrintedFlag).length / 2)
  )
    return records;
  return records.filter(
    (record) =>
      isIllegible(record) ||
      contradictsMark(record) ||
      isAmbiguous(record) ||
      (isMarkExpected && unmarkedRecords.includes(record)),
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
  if (
    [value, ...range.tokens].some(
      ({ span, text }) => isDisputed(span) || /(?<![\d.])0\d/.test(text),
    )
  )
    return true;
  if (value.kind !== 'number') return false;
  const hasOneRange = range.tokens.length === 1 && range.tokens[0].kind !== 'qualitative';
  const isFragment = (token: LabToken): boolean =>
    token !== value && !token.span[0].possibleArrow && computeGap(token, value) < MIN_NUMBER_GAP;
  return (
    parseLabValue(reading.value) === null ||
    (hasOneRange && parseReferenceRange(range.text) === null) ||
    (hasOneRange &&
      continuation.length === 0 &&
      Math.abs(range.tokens[0].y - value.y) > MAX_ROW_OFFSET) ||
    selectTokens(tokens, 'number').some(isFragment)
  );
}

function getPrintedFlag({ tokens, value }: RangedRecord): LabFlag | undefined {
  const marks = tokens
    .filter((token) => token !== value)
    .map(({ kind, text, span }) => (kind === 'mark' ? text : (span[0].possibleArrow ?? '')))
    .join('');
  if (/[↑H高]/.test(marks)) return 'high';
  return /[↓L低]/.test(marks) ? 'low' : undefined;
}

/** An arrow whose direction is illegible still shows that the laboratory marked the row. */
function hasMarkLikeToken({ tokens, value }: RangedRecord): boolean {
  return tokens.some(
    (token) =>
      token.kind === 'mark' ||
      (token !== value && token.kind !== 'unit' && token.text.length === 1),
  );
}

function contradictsMark(record: RangedRecord): boolean {
  const [flag, printedFlag] = [computeLabFlag(record.reading), getPrintedFlag(record)];
  return flag !== null && printedFlag !== undefined && flag !== printedFlag;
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
