import { computeLabFlag, type LabFlag } from '@tildes/domain/lab/labFlag';
import type { LabToken } from './labTokens';
import type { RangedRecord } from './selectRange';

/** Line heights. */
const MARK_COLUMN_TOLERANCE = 2.5;
const MIN_MARKED_ROW_COUNT = 3;
const MIN_MARKED_FRACTION = 0.8;

/** Returns the records whose computed flag disagrees with the laboratory's arrow or letter. */
export function findMarkConflicts(records: RangedRecord[]): RangedRecord[] {
  const markedRecords = records.filter(
    (record) => getPrintedFlag(record) && computeLabFlag(record.reading),
  );
  const agreeingRecords = markedRecords.filter(
    (record) => getPrintedFlag(record) === computeLabFlag(record.reading),
  );
  const contradictions = markedRecords.filter(
    (record) => !agreeingRecords.includes(record) && isInMarkColumn(record, agreeingRecords),
  );
  // When most marks contradict their rows, the columns were joined one row apart.
  if (contradictions.length >= Math.max(MIN_MARKED_ROW_COUNT, agreeingRecords.length))
    return records;
  return [...contradictions, ...findMissingMarks(records)];
}

export function getPrintedFlag(record: RangedRecord): LabFlag | undefined {
  const mark = findMark(record);
  return mark && readMark(mark);
}

function findMark({ tokens, value }: RangedRecord): LabToken | undefined {
  return tokens.find((token) => token !== value && readMark(token));
}

function readMark({ kind, text, span }: LabToken): LabFlag | undefined {
  const mark = kind === 'mark' ? text : (span[0].possibleArrow ?? '');
  if (/[↑H高]/.test(mark)) return 'high';
  return /[↓L低]/.test(mark) ? 'low' : undefined;
}

/** A stroke that is not where this report prints its marks is a rule or the edge of the paper. */
function isInMarkColumn(record: RangedRecord, agreeingRecords: RangedRecord[]): boolean {
  const getOffset = (row: RangedRecord): number =>
    (findMark(row)?.left ?? 0) - (row.value?.left ?? 0);
  if (agreeingRecords.length > 0) {
    return agreeingRecords.some(
      (other) => Math.abs(getOffset(other) - getOffset(record)) < MARK_COLUMN_TOLERANCE,
    );
  }
  const mark = findMark(record);
  if (!mark?.span[0].possibleArrow) return true;
  return record.tokens.some(
    (token) => token !== mark && mark.left - token.right < MARK_COLUMN_TOLERANCE,
  );
}

/**
 * On a report that marks its other abnormal values, an unmarked one is probably misread. If it ends
 * in 1, that digit may be the mark itself, so less evidence is needed.
 */
function findMissingMarks(records: RangedRecord[]): RangedRecord[] {
  const abnormalRecords = records.filter(
    ({ reading }) => (computeLabFlag(reading) ?? 'normal') !== 'normal',
  );
  const unmarkedRecords = abnormalRecords.filter((record) => !hasMarkLikeToken(record));
  const markedCount = abnormalRecords.length - unmarkedRecords.length;
  return markedCount >= Math.max(MIN_MARKED_ROW_COUNT, MIN_MARKED_FRACTION * abnormalRecords.length)
    ? unmarkedRecords
    : unmarkedRecords.filter(({ reading }) => markedCount > 0 && reading.value.endsWith('1'));
}

/** An arrow whose direction is illegible still shows that the laboratory marked the row. */
function hasMarkLikeToken({ tokens, value }: RangedRecord): boolean {
  return tokens.some(
    (token) =>
      token.kind === 'mark' ||
      (token !== value && token.kind !== 'unit' && token.text.length === 1),
  );
}
