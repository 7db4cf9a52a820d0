import { computeLabFlag } from '@tildes/domain/lab/labFlag';
import { parseReferenceRange } from '@tildes/domain/lab/referenceRange';
import { computeGap, isDisputed } from '../layout/textSpan';
import { findTermByCode } from '../names/glossaryIndex';
import { listAlternativeReadings } from './alternativeReadings';
import { selectTokens, type LabToken } from './labTokens';
import { findMarkConflicts, getPrintedFlag } from './printedMarks';
import type { RangedRecord } from './selectRange';

// Lengths are in line heights.
const MAX_ROW_OFFSET = 0.5;
const MIN_NUMBER_GAP = 0.6;
/** 10^9/L, 10^12/L and %, when they are read as digits. */
const MISREAD_UNIT = /^(?:109?|1012|96)$/;
const MIN_BLURRED_ROW_COUNT = 4;
const BLURRED_ROW_FRACTION = 0.35;
const MIN_ELEMENT_CONFIDENCE = 0.6;

/** Returns the records whose value or range may be misread, and which must therefore get no flag. */
export function findUncertainRecords(records: RangedRecord[]): RangedRecord[] {
  const disputedCount = records.filter(hasDisputedNumber).length;
  // On a blurred photo, two readings that agree are often wrong in the same way.
  if (disputedCount >= Math.max(MIN_BLURRED_ROW_COUNT, BLURRED_ROW_FRACTION * records.length))
    return records;
  const conflictingRecords = findMarkConflicts(records);
  return records.filter(
    (record) =>
      conflictingRecords.includes(record) ||
      hasDisputedNumber(record) ||
      hasUncertainElement(record) ||
      isIllegible(record) ||
      isAmbiguous(record),
  );
}

function hasDisputedNumber({ value, range }: RangedRecord): boolean {
  return [value, ...range.tokens].some((token) => token && isDisputed(token.span));
}

/** 钾, 钠 and 锌 look alike, and a one-character name has no context to correct it. */
function hasUncertainElement({ name, tokens }: RangedRecord): boolean {
  if (name.span.length > 1) return false;
  const codeNames = selectTokens(tokens, 'code').flatMap(
    ({ text }) => findTermByCode(text)?.zh ?? [],
  );
  return (
    name.span[0].confidence < MIN_ELEMENT_CONFIDENCE ||
    codeNames.some((zh) => zh.length === 1 && zh !== name.text)
  );
}

function isIllegible(record: RangedRecord): boolean {
  const { value, range, reading, continuation, isInValueColumn } = record;
  if (!value || !isInValueColumn || /\.\d+\./.test(reading.value)) return true;
  if ([value, ...range.tokens].some(({ text }) => /(?<![\d.Ee+])0\d/.test(text))) return true;
  if (value.kind !== 'number') return false;
  if (hasSplitNumber(record, value) || endsInUnitLetter(record, value)) return true;
  if (range.tokens.length !== 1 || range.tokens[0].kind === 'qualitative') return false;
  const isOffRow =
    continuation.length === 0 && Math.abs(range.tokens[0].y - value.y) > MAX_ROW_OFFSET;
  return isOffRow || parseReferenceRange(range.text) === null;
}

/** Digits close to the value or the range may be part of it, unless both limits have equal decimals. */
function hasSplitNumber({ range, tokens }: RangedRecord, value: LabToken): boolean {
  const [minDecimals, maxDecimals] = range.text.match(/\.\d+/g) ?? [];
  const isRangeComplete = maxDecimals !== undefined && maxDecimals.length === minDecimals?.length;
  const readTokens = [value, ...range.tokens];
  return selectTokens(tokens, 'number')
    .filter((token) => !readTokens.includes(token) && !token.span[0].possibleArrow)
    .some((token) =>
      (isRangeComplete || MISREAD_UNIT.test(token.text) ? [value] : readTokens).some(
        (other) => computeGap(token, other) < MIN_NUMBER_GAP,
      ),
    );
}

/** 44.1IU/ml is read as 44.11U/ml. */
function endsInUnitLetter({ tokens }: RangedRecord, value: LabToken): boolean {
  const unit = selectTokens(tokens, 'unit').find((token) => computeGap(token, value) <= 0);
  return /\d1$/.test(value.text) && unit?.text[0] === 'U';
}

/** True when a likely misreading that both passes could share would change the flag. */
function isAmbiguous(record: RangedRecord): boolean {
  const flag = computeLabFlag(record.reading);
  if (flag === null || flag === getPrintedFlag(record)) return false;
  return listAlternativeReadings(record).some(
    (reading) => (computeLabFlag(reading) ?? flag) !== flag,
  );
}
